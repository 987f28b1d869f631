import {useMutation} from '@tanstack/react-query';
import type {ConnectionId, VerifyConnection} from '../services/Connections';
import {SOURCE_IDS} from '../types/subtitle';
import {queryClient, REMOTE_QUERY_KEY} from './queryClient';
import {useCore} from './useCore';
import {useRecords} from './useRecords';
import {useSettings} from './useSettings';

export function useConnections() {
  const {verifyConnection} = useCore().services;
  const connections = useRecords(stores => stores.connections);
  const getHost = (id: ConnectionId) =>
    connections.find(connection => connection.id === id)?.host;

  return {
    verifyConnection,
    connectedCount: connections.length,
    getHost,
    isConnected: (id: ConnectionId) =>
      !verifyConnection || getHost(id) !== undefined,
  };
}

/** Returns the sources that are both enabled and connected. */
export function useActiveSourceIds() {
  const {enabledSources} = useSettings().settings;
  const {isConnected} = useConnections();
  return SOURCE_IDS.filter(
    id => enabledSources.includes(id) && isConnected(id),
  );
}

function resetRemoteQueries() {
  queryClient.resetQueries({queryKey: [REMOTE_QUERY_KEY]});
}

export function useSaveConnection(
  id: ConnectionId,
  verifyConnection: VerifyConnection,
) {
  const {stores} = useCore();
  return useMutation({
    async mutationFn(address: string) {
      const connection = await verifyConnection(id, address);
      await stores.connections.putRecord({id, ...connection});
    },
    onSuccess: resetRemoteQueries,
  });
}
