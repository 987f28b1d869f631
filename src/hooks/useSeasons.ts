import {queryOptions, useMutation, useQuery} from '@tanstack/react-query';
import {getNextEpisode, type KnownSeasons} from '../search/episodes';
import {runWithTimeout} from '../services/abort';
import type {TitleSearch} from '../services/TitleSearch';
import type {EpisodeRef, TitleRef} from '../types/title';
import {queryClient, REMOTE_QUERY_KEY} from './queryClient';
import {useCore} from './useCore';
import {useNetwork} from './useNetwork';

const CACHE_DURATION_MS = 60 * 60 * 1000;

/** After this time, "Next episode" treats the season length as unknown. */
const NEXT_EPISODE_TIMEOUT_MS = 2000;

function getSeasonsQuery(titleSearch: TitleSearch, titleId: string) {
  return queryOptions({
    queryKey: [REMOTE_QUERY_KEY, 'seasons', titleId],
    queryFn: () =>
      runWithTimeout(signal => titleSearch.listSeasons(titleId, signal)),
    staleTime: CACHE_DURATION_MS,
    gcTime: CACHE_DURATION_MS,
  });
}

export function useSeasons(title: TitleRef): KnownSeasons {
  const {titleSearch} = useCore().services;
  const {isOnline} = useNetwork();
  const {data} = useQuery({
    ...getSeasonsQuery(titleSearch, title.id),
    enabled: isOnline && title.kind === 'show',
  });
  return data ?? null;
}

export function useFindNextEpisode(titleId: string) {
  const {titleSearch} = useCore().services;
  return useMutation({
    async mutationFn(current: EpisodeRef) {
      const seasons = await Promise.race([
        queryClient
          .fetchQuery(getSeasonsQuery(titleSearch, titleId))
          .catch(() => null),
        new Promise<null>(resolve =>
          setTimeout(resolve, NEXT_EPISODE_TIMEOUT_MS, null),
        ),
      ]);
      return getNextEpisode(current, seasons);
    },
  });
}
