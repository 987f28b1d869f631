import type {TitleRef} from '../types/title';
import {getNameForms, matchName, MatchTier} from './matchName';
import type {TitleQuery} from './parseTitleQuery';

export interface RankedTitle {
  title: TitleRef;
  /** The title has the queried name or id. Exact titles precede all others. */
  isExact: boolean;
}

/** Compared element by element. Lower sorts first. */
type SortKey = number[];

/** Release years differ between countries, so an adjacent year ranks above the other years. */
const MAX_YEAR_DISTANCE = 2;

function getYearDistance(query: TitleQuery, title: TitleRef): number {
  return query.year && title.year
    ? Math.min(Math.abs(query.year - title.year), MAX_YEAR_DISTANCE)
    : MAX_YEAR_DISTANCE;
}

/** The parser cannot tell "Wonder Woman 1984" or "Open Season 2" from a title with a hint. Returns such readings. */
function listUnsplitNames({text, title, year, season}: TitleQuery): string[] {
  return [
    ...(year === undefined ? [] : [`${title} ${year}`]),
    ...(season === undefined ? [] : [text]),
  ].map(name => getNameForms(name).compact);
}

function compareSortKeys(left: SortKey, right: SortKey): number {
  const differences = left.map((value, index) => value - (right[index] ?? 0));
  return differences.find(difference => difference !== 0) ?? 0;
}

/**
 * Orders `titles`, best match first. Ties keep the service's order. No title is
 * dropped, since the service may have matched another of its names.
 */
export function rankTitles(
  query: TitleQuery,
  titles: readonly TitleRef[],
  pickedTitleIds: ReadonlySet<string>,
): RankedTitle[] {
  const queryForms = getNameForms(query.title);
  const unsplitNames = listUnsplitNames(query);

  function scoreTitle(title: TitleRef): RankedTitle & {sortKey: SortKey} {
    const nameForms = getNameForms(title.name);
    const matchesWholeQuery =
      title.id === query.imdbId || unsplitNames.includes(nameForms.compact);
    const {tier, distance} = matchesWholeQuery
      ? {tier: MatchTier.Exact, distance: 0}
      : matchName(queryForms, nameForms);
    const isExact = tier <= MatchTier.Equivalent;
    const isWrongKind = query.season !== undefined && title.kind !== 'show';
    const sortKey = [
      // Hints outrank the two exact tiers: "batman 2022" means "The Batman".
      isExact ? MatchTier.Exact : tier,
      distance,
      isWrongKind ? 1 : 0,
      matchesWholeQuery ? 0 : getYearDistance(query, title),
      tier,
      pickedTitleIds.has(title.id) ? 0 : 1,
    ];
    return {title, isExact, sortKey};
  }

  return titles
    .map(scoreTitle)
    .sort((left, right) => compareSortKeys(left.sortKey, right.sortKey))
    .map(({title, isExact}) => ({title, isExact}));
}
