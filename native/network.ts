import NetInfo from '@react-native-community/netinfo';
import type {NetworkState} from '../src/services/Device';

// By default, NetInfo polls a third-party URL on iOS to test reachability.
NetInfo.configure({reachabilityShouldRun: () => false});

export function subscribeToNetwork(
  listener: (state: NetworkState) => void,
): () => void {
  return NetInfo.addEventListener(({isConnected, details}) =>
    listener({
      // `isConnected` is null while the state is unknown, which must not block requests.
      isOnline: isConnected !== false,
      isMetered: details?.isConnectionExpensive ?? false,
    }),
  );
}
