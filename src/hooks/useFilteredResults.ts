import {useMemo} from 'react';
import {
  countByLanguage,
  filterByHearingImpaired,
  filterByLanguage,
  listResultLanguages,
} from '../search/results';
import type {LanguageTag} from '../types/language';
import type {SubtitleResult} from '../types/subtitle';
import {useSettings} from './useSettings';

export type FilteredResults = ReturnType<typeof useFilteredResults>;

export function useFilteredResults(
  results: readonly SubtitleResult[],
  selection: readonly LanguageTag[],
) {
  const {hiFilter, defaultLanguages} = useSettings().settings;

  const languageSummary = useMemo(() => {
    const eligibleResults = filterByHearingImpaired(results, hiFilter);
    return {
      counts: countByLanguage(eligibleResults),
      availableTags: listResultLanguages(eligibleResults),
    };
  }, [results, hiFilter]);

  const rowSummary = useMemo(() => {
    const matches = filterByLanguage(results, selection, defaultLanguages);
    const rows = filterByHearingImpaired(matches, hiFilter);
    return {rows, hiddenCount: matches.length - rows.length};
  }, [results, selection, defaultLanguages, hiFilter]);

  return {...languageSummary, ...rowSummary};
}
