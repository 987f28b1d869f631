import type {Device, NetworkState} from '../../src/services/Device';
import {scenarioStore} from '../standIns/scenario';

const LOW_FREE_BYTES = 20_000_000;

/** Returns `device` with the scenario's network, storage and permission overrides. */
export function applyScenario(device: Device): Device {
  const {fileSystem, notifications} = device;
  const isDenied = () =>
    scenarioStore.getState().notificationPermission === 'deny';

  return {
    ...device,
    fileSystem: {
      ...fileSystem,
      getFreeBytes: async () =>
        scenarioStore.getState().storage === 'low'
          ? LOW_FREE_BYTES
          : fileSystem.getFreeBytes(),
    },
    notifications: {
      ...notifications,
      getPermission: async () =>
        isDenied() ? 'denied' : notifications.getPermission(),
      requestPermission: async () =>
        isDenied() ? 'denied' : notifications.requestPermission(),
      showProgress: async notification =>
        isDenied() ? undefined : notifications.showProgress(notification),
    },
    subscribeToNetwork(listener) {
      let actual: NetworkState = {isOnline: true, isMetered: false};
      function reportState() {
        const {network} = scenarioStore.getState();
        listener({
          isOnline: actual.isOnline && network !== 'offline',
          isMetered: actual.isMetered || network === 'metered',
        });
      }
      const unsubscribeFromScenario = scenarioStore.subscribe(reportState);
      const unsubscribeFromDevice = device.subscribeToNetwork(state => {
        actual = state;
        reportState();
      });
      return () => {
        unsubscribeFromScenario();
        unsubscribeFromDevice();
      };
    },
  };
}
