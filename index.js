import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createConnectedServices} from './connectors/createConnectedServices';
import {device} from './native/device';
import {inferenceRuntime} from './native/inferenceRuntime';

function createServices(getAddress) {
  return createConnectedServices({
    fileSystem: device.fileSystem,
    runtime: inferenceRuntime,
    getAddress,
  });
}

function Root() {
  return <App device={device} createServices={createServices} />;
}

AppRegistry.registerComponent(appName, () => Root);
