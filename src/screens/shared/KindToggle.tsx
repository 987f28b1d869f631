import {SegmentedControl, type Option} from '../../components/SegmentedControl';
import type {TitleKindFilter} from '../../types/title';

const OPTIONS: Option<TitleKindFilter>[] = [
  {value: 'all', label: 'All'},
  {value: 'movie', label: 'Movie'},
  {value: 'show', label: 'TV'},
];

interface KindToggleProps {
  value: TitleKindFilter;
  onChange(kind: TitleKindFilter): void;
  getCount?(kind: TitleKindFilter): number;
}

export function KindToggle({getCount, ...controlProps}: KindToggleProps) {
  const options = OPTIONS.map(({value, label}) => ({
    value,
    label: getCount ? `${label} ${getCount(value)}` : label,
  }));
  return <SegmentedControl label="Type" options={options} {...controlProps} />;
}
