import {keepPreviousData, useQuery} from '@tanstack/react-query';
import type {TitleQuery} from '../search/parseTitleQuery';
import {rankTitles} from '../search/rankTitles';
import {runWithTimeout} from '../services/abort';
import type {Stores} from '../store/openStores';
import {REMOTE_QUERY_KEY} from './queryClient';
import {useCore} from './useCore';
import {useNetwork} from './useNetwork';

function getPickedTitleIds({recents, searches}: Stores): Set<string> {
  const records = [...recents.listRecords(), ...searches.listRecords()];
  return new Set(records.flatMap(record => record.titleId ?? []));
}

/** Ranks once per response, so that picking a title does not reorder the grid. */
export function useTitleMatches(query: TitleQuery) {
  const {services, stores} = useCore();
  const {isOnline} = useNetwork();
  return useQuery({
    queryKey: [REMOTE_QUERY_KEY, 'titles', query],
    async queryFn({signal: querySignal}) {
      const titles = await runWithTimeout(
        signal => services.titleSearch.search(query.title, 'all', signal),
        querySignal,
      );
      return rankTitles(query, titles, getPickedTitleIds(stores));
    },
    placeholderData: keepPreviousData,
    enabled: isOnline,
  });
}
