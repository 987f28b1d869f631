import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  MAX_BATCH_TOKENS,
  MAX_BATCH_ROWS,
  planBatches,
} from '../../src/translation/engine/planBatches';

const lengthLists = fc.array(fc.nat(320), {maxLength: 500, size: 'max'});
const planLengths = lengths => planBatches(lengths, length => length);

test('includes every item once', () => {
  fc.assert(
    fc.property(lengthLists, lengths => {
      expect(planLengths(lengths).flat().sort()).toEqual(lengths.toSorted());
    }),
  );
});

test('keeps every batch within the limits', () => {
  fc.assert(
    fc.property(lengthLists, lengths => {
      const oversizedBatches = planLengths(lengths).filter(
        batch =>
          batch.length > MAX_BATCH_ROWS ||
          batch.length * Math.max(...batch) > MAX_BATCH_TOKENS,
      );
      expect(oversizedBatches).toEqual([]);
    }),
  );
});

test('alternates short and long batches, starting from the median', () => {
  const [first, second, third, fourth] = [1, 2, 3, 4].map(
    offset => MAX_BATCH_TOKENS + offset,
  );
  expect(planLengths([third, first, fourth, second])).toEqual([
    [third],
    [second],
    [fourth],
    [first],
  ]);
});

test('leaves the partial batch to the shortest items', () => {
  const [short, medium, long] = [2, 1, 0].map(
    offset => MAX_BATCH_TOKENS / 2 - offset,
  );
  expect(planLengths([short, medium, long])).toContainEqual([short]);
});
