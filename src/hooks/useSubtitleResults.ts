import {useQueries, type UseQueryResult} from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import {useEffect, useMemo, useRef} from 'react';
import {getResultKey, mergeResults} from '../search/results';
import {runWithTimeout} from '../services/abort';
import type {LanguageTag} from '../types/language';
import type {SourceId, SubtitleResult} from '../types/subtitle';
import type {EpisodeRef} from '../types/title';
import {queryClient, REMOTE_QUERY_KEY} from './queryClient';
import {useActiveSourceIds} from './useConnections';
import {useCore} from './useCore';
import {useNetwork} from './useNetwork';

interface SourceResponse {
  results: SubtitleResult[];
  /** Identifies the `languages` argument of the request. */
  languagesKey: string;
}

function combineQueries(queries: UseQueryResult<SourceResponse>[]) {
  return {
    responses: queries.map(query => query.data?.results ?? []),
    states: queries.map(query => ({
      languagesKey: query.data?.languagesKey,
      isFetching: query.isFetching,
      // Unlike `isError`, this stays true during a retry.
      hasFailed: query.errorUpdatedAt > query.dataUpdatedAt,
    })),
  };
}

export type SubtitleResults = ReturnType<typeof useSubtitleResults>;

/**
 * Queries the active sources in parallel. `languages` is not part of the query
 * key: a change refetches in place, so the loaded rows stay on screen.
 */
export function useSubtitleResults(
  titleId: string,
  episodeRef: EpisodeRef | undefined,
  languages: readonly LanguageTag[],
) {
  const {subtitleSources} = useCore().services;
  const {isOnline} = useNetwork();
  const sourceIds = useActiveSourceIds();
  const {season, episode} = episodeRef ?? {};
  const languagesKey = languages.join();
  const baseKey = useMemo(
    () => [REMOTE_QUERY_KEY, 'subtitles', titleId, season, episode],
    [titleId, season, episode],
  );

  async function searchSource(
    sourceId: SourceId,
    querySignal: AbortSignal,
  ): Promise<SourceResponse> {
    const source = subtitleSources[sourceId];
    const rows = await runWithTimeout(
      signal => source.search(titleId, season, episode, languages, signal),
      querySignal,
    );
    // A source may return only `languages`. Earlier rows keep the other chips' counts.
    const previous = queryClient.getQueryData<SourceResponse>([
      ...baseKey,
      sourceId,
    ]);
    return {
      results: uniqBy([...rows, ...(previous?.results ?? [])], getResultKey),
      languagesKey,
    };
  }

  const {responses, states} = useQueries({
    queries: sourceIds.map(sourceId => ({
      queryKey: [...baseKey, sourceId],
      queryFn: ({signal}: {signal: AbortSignal}) =>
        searchSource(sourceId, signal),
      enabled: isOnline,
    })),
    combine: combineQueries,
  });

  const requestedLanguagesKey = useRef(languagesKey);
  useEffect(() => {
    if (isOnline && requestedLanguagesKey.current !== languagesKey) {
      requestedLanguagesKey.current = languagesKey;
      queryClient
        .cancelQueries({queryKey: baseKey})
        .then(() => queryClient.refetchQueries({queryKey: baseKey}));
    }
  }, [baseKey, isOnline, languagesKey]);

  const failedSources = sourceIds.flatMap((sourceId, index) =>
    states[index]?.hasFailed
      ? {sourceId, isRetrying: states[index].isFetching}
      : [],
  );

  const results = useMemo(() => mergeResults(responses), [responses]);

  return {
    results,
    hasActiveSource: sourceIds.length > 0,
    failedSources,
    /** True when every source failed and no earlier response is left to show. */
    hasFailed:
      failedSources.length === sourceIds.length && results.length === 0,
    /** True while a source that has not failed has yet to answer for `languages`. */
    isLoading: states.some(
      state => !state.hasFailed && state.languagesKey !== languagesKey,
    ),
    retrySource: (sourceId: SourceId) =>
      queryClient.refetchQueries({queryKey: [...baseKey, sourceId]}),
  };
}
