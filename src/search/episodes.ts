import range from 'lodash/range';
import type {EpisodeRef, Season} from '../types/title';

const UNKNOWN_SEASON_COUNT = 50;
const UNKNOWN_EPISODE_COUNT = 200;

/** Null while the seasons are loading or unknown. */
export type KnownSeasons = readonly Season[] | null;

/** Returns undefined for a record of a movie. */
export function getEpisodeRef({season, episode}: Partial<EpisodeRef> = {}):
  EpisodeRef | undefined {
  return season === undefined || episode === undefined
    ? undefined
    : {season, episode};
}

function getEpisodeCount(seasons: KnownSeasons, season: number) {
  return seasons?.find(entry => entry.season === season)?.episodeCount;
}

function getNextSeasonStart({season}: EpisodeRef): EpisodeRef {
  return {season: season + 1, episode: 1};
}

export function getNextEpisode(
  current: EpisodeRef,
  seasons: KnownSeasons,
): EpisodeRef {
  const episodeCount = getEpisodeCount(seasons, current.season) ?? Infinity;
  return current.episode >= episodeCount
    ? getNextSeasonStart(current)
    : {season: current.season, episode: current.episode + 1};
}

/** For an episode without results: returns the next season's start, unless `seasons` rules that out. */
export function suggestNextSeason(
  current: EpisodeRef,
  seasons: KnownSeasons,
): EpisodeRef | undefined {
  const episodeCount = getEpisodeCount(seasons, current.season) ?? 0;
  const hasNextSeason =
    seasons?.some(({season}) => season > current.season) ?? true;
  return current.episode > episodeCount && hasNextSeason
    ? getNextSeasonStart(current)
    : undefined;
}

/** Moves to `season`, keeping the episode number within that season's length. */
export function changeSeason(
  current: EpisodeRef,
  season: number,
  seasons: KnownSeasons,
): EpisodeRef {
  const episodeCount = getEpisodeCount(seasons, season) ?? Infinity;
  return {season, episode: Math.min(current.episode, episodeCount)};
}

/** Returns the selectable numbers in ascending order. They always include `current`. */
export function listEpisodeOptions(
  current: EpisodeRef,
  seasons: KnownSeasons,
): {seasonNumbers: number[]; episodeNumbers: number[]} {
  const episodeCount = getEpisodeCount(seasons, current.season);
  return {
    seasonNumbers: listOptions(
      current.season,
      seasons?.map(entry => entry.season),
      UNKNOWN_SEASON_COUNT,
    ),
    episodeNumbers: listOptions(
      current.episode,
      episodeCount === undefined ? undefined : range(1, episodeCount + 1),
      UNKNOWN_EPISODE_COUNT,
    ),
  };
}

function listOptions(
  current: number,
  knownNumbers: number[] | undefined,
  defaultCount: number,
): number[] {
  const numbers = knownNumbers ?? [
    ...range(1, defaultCount + 1),
    Math.max(1, current - 1),
    current + 1,
  ];
  return [...new Set([...numbers, current])].sort(
    (left, right) => left - right,
  );
}
