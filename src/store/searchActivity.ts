import type {EpisodeRef, TitleRef} from '../types/title';
import type {Stores} from './openStores';

interface Search {
  /** Saving an id again replaces its entry, which is how a pick completes a search. */
  id: string;
  query: string;
  title?: TitleRef;
  episode?: EpisodeRef;
}

export function saveSearch(
  stores: Stores,
  {id, query, title, episode}: Search,
): Promise<void> {
  return stores.searches.putRecord({
    id,
    query,
    titleId: title?.id,
    title,
    ...episode,
    at: new Date().toISOString(),
  });
}

export function saveRecentTitle(
  stores: Stores,
  title: TitleRef,
  episode: EpisodeRef | undefined,
): Promise<void> {
  return stores.recents.putRecord({
    titleId: title.id,
    title,
    ...episode,
    lastUsedAt: new Date().toISOString(),
  });
}
