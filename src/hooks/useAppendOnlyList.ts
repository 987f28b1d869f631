import union from 'lodash/union';
import {useState} from 'react';

/** Returns every value ever passed, in order of first appearance. */
export function useAppendOnlyList<Value>(values: readonly Value[]): Value[] {
  const [knownValues, setKnownValues] = useState<Value[]>([]);
  const allValues = union(knownValues, values);
  if (allValues.length > knownValues.length) {
    setKnownValues(allValues);
  }
  return knownValues;
}
