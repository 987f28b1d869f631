import {useMemo} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../App';
import type {Device} from '../../src/services/Device';
import {createStandInServices} from '../standIns/createStandInServices';
import {applyScenario} from './applyScenario';
import {DevPanel} from './DevPanel';

/** The app on stand-in services, with the panel that controls them. */
export function DevApp({device}: {device: Device}) {
  const scenarioDevice = useMemo(() => applyScenario(device), [device]);
  return (
    <SafeAreaProvider>
      <App
        device={scenarioDevice}
        createServices={() => createStandInServices(device.fileSystem)}
      />
      <DevPanel />
    </SafeAreaProvider>
  );
}
