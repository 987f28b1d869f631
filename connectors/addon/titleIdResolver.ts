import {isImdbId} from '../../src/search/imdbId';
import {fetchMeta} from './meta';
import type {ContentType} from './resource';

/** Resolves to the title's IMDb id, or to `titleId` when it has none. */
export type ResolveTitleId = (
  titleId: string,
  type: ContentType,
  signal?: AbortSignal,
) => Promise<string>;

/** Subtitle add-ons expect IMDb ids, while a title add-on may use others, such as `tmdb:603`. */
export function createTitleIdResolver(
  requireTitlesAddress: () => string,
): ResolveTitleId {
  const resolvedIds = new Map<string, string>();

  return async (titleId, type, signal) => {
    const cacheKey = `${type}/${titleId}`;
    const knownId = isImdbId(titleId) ? titleId : resolvedIds.get(cacheKey);
    if (knownId) {
      return knownId;
    }
    const meta = await fetchMeta(requireTitlesAddress(), type, titleId, signal);
    if (!meta?.imdb_id) {
      return titleId;
    }
    resolvedIds.set(cacheKey, meta.imdb_id);
    return meta.imdb_id;
  };
}
