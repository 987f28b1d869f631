import type {FilteredResults} from '../../hooks/useFilteredResults';
import type {LanguageFilter} from '../../hooks/useLanguageFilter';
import type {SubtitleResults} from '../../hooks/useSubtitleResults';

/** The props that the parts of the Results screen share. */
export interface ResultsState {
  filter: LanguageFilter;
  search: SubtitleResults;
  filtered: FilteredResults;
}
