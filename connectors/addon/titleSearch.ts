import {isImdbId} from '../../src/search/imdbId';
import {throwIfAborted} from '../../src/services/abort';
import {ServiceError} from '../../src/services/errors';
import type {TitleSearch} from '../../src/services/TitleSearch';
import type {TitleKindFilter, TitleRef} from '../../src/types/title';
import {fetchManifest, type SearchCatalog} from './manifest';
import {fetchMeta, getSeasons, toTitleRef} from './meta';
import type {ContentType} from './resource';
import {searchCatalog} from './searchCatalog';

const CONTENT_TYPES_BY_KIND: Record<TitleKindFilter, ContentType[]> = {
  movie: ['movie'],
  show: ['series'],
  all: ['movie', 'series'],
};

/** Merges the responses without duplicates. Rejects only when a request failed and the others found nothing. */
async function mergeTitles(
  requests: Promise<TitleRef[]>[],
  signal?: AbortSignal,
): Promise<TitleRef[]> {
  const results = await Promise.allSettled(requests);
  throwIfAborted(signal);
  const titles = results.flatMap(result =>
    result.status === 'fulfilled' ? result.value : [],
  );
  const failure = results.find(result => result.status === 'rejected');
  if (failure && titles.length === 0) {
    throw failure.reason;
  }
  return [...new Map(titles.map(title => [title.id, title])).values()];
}

/** `requireAddress` returns the add-on's current address, or throws ServiceError. */
export function createAddonTitleSearch(
  requireAddress: () => string,
): TitleSearch {
  let cache: {address: string; catalogs: SearchCatalog[]} | undefined;

  async function loadCatalogs(
    address: string,
    signal?: AbortSignal,
  ): Promise<SearchCatalog[]> {
    if (cache?.address !== address) {
      const manifest = await fetchManifest(address, signal);
      if (!manifest?.searchCatalogs.length) {
        throw new ServiceError(
          'unavailable',
          'Manifest is malformed or has no search catalog.',
        );
      }
      cache = {address, catalogs: manifest.searchCatalogs};
    }
    return cache.catalogs;
  }

  return {
    async search(query, kind, signal) {
      const address = requireAddress();
      const types = CONTENT_TYPES_BY_KIND[kind];
      if (isImdbId(query)) {
        const lookups = types.map(async type => {
          const meta = await fetchMeta(address, type, query, signal);
          return meta ? [toTitleRef(meta, type, address)] : [];
        });
        return mergeTitles(lookups, signal);
      }
      const searches = (await loadCatalogs(address, signal))
        .filter(catalog => types.includes(catalog.type))
        .map(catalog => searchCatalog(address, catalog, query, signal));
      return mergeTitles(searches, signal);
    },

    async listSeasons(titleId, signal) {
      const meta = await fetchMeta(requireAddress(), 'series', titleId, signal);
      return meta ? getSeasons(meta) : null;
    },
  };
}
