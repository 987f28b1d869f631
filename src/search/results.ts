import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import {
  getLanguageName,
  getLanguageTag,
  includesLanguage,
  UNKNOWN_LANGUAGE,
} from '../languages/languages';
import type {LanguageTag} from '../types/language';
import type {HearingImpairedFilter} from '../types/settings';
import {SOURCE_IDS, type SubtitleResult} from '../types/subtitle';

/**
 * Drops duplicates and sorts by downloads, missing counts last. Ties follow
 * SOURCE_IDS and then each source's own order, whatever the order of `responses`.
 */
export function mergeResults(
  responses: readonly (readonly SubtitleResult[])[],
): SubtitleResult[] {
  return uniqBy(responses.flat(), getResultKey).sort(
    (left, right) =>
      (right.downloads ?? -1) - (left.downloads ?? -1) ||
      SOURCE_IDS.indexOf(left.sourceId) - SOURCE_IDS.indexOf(right.sourceId),
  );
}

export function getResultKey(result: SubtitleResult): string {
  return `${result.sourceId}:${result.sourceFileId}`;
}

export function filterByHearingImpaired(
  results: readonly SubtitleResult[],
  hiFilter: HearingImpairedFilter,
): readonly SubtitleResult[] {
  return hiFilter === 'all'
    ? results
    : results.filter(
        result => result.hearingImpaired === (hiFilter === 'only'),
      );
}

/**
 * Keeps the results in `selection` (all, when it is empty) and groups them by
 * language: `defaultLanguages` first, then the rest of `selection`, then any
 * others. The order within a group is unchanged.
 */
export function filterByLanguage(
  results: readonly SubtitleResult[],
  selection: readonly LanguageTag[],
  defaultLanguages: readonly LanguageTag[],
): SubtitleResult[] {
  const isAllSelected = selection.length === 0;
  const orderedTags = isAllSelected
    ? defaultLanguages
    : [
        ...defaultLanguages.filter(tag => selection.includes(tag)),
        ...selection,
      ];
  const groups = orderedTags.map(tag => ({tag, rows: [] as SubtitleResult[]}));
  const unmatchedRows: SubtitleResult[] = [];

  for (const result of results) {
    const group = groups.find(({tag}) => includesLanguage(tag, result));
    (group?.rows ?? unmatchedRows).push(result);
  }
  const matchedRows = groups.flatMap(group => group.rows);
  return isAllSelected ? [...matchedRows, ...unmatchedRows] : matchedRows;
}

export type LanguageCounts = ReadonlyMap<LanguageTag, number>;

/** A variant counts towards both itself and its base language. */
export function countByLanguage(
  results: readonly SubtitleResult[],
): LanguageCounts {
  const counts = new Map<LanguageTag, number>();
  for (const {language, variant} of results) {
    for (const tag of variant ? [language, variant] : [language]) {
      counts.set(tag, (counts.get(tag) ?? 0) + 1);
    }
  }
  return counts;
}

/** Lists the tags that occur in `results`, most frequent first and "Other" last. */
export function listResultLanguages(
  results: readonly SubtitleResult[],
): LanguageTag[] {
  const counts = countByLanguage(results);
  return sortBy(
    [...new Set(results.map(getLanguageTag))],
    [
      tag => tag === UNKNOWN_LANGUAGE.tag,
      tag => -(counts.get(tag) ?? 0),
      getLanguageName,
    ],
  );
}
