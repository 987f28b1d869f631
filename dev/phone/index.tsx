import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {device} from '../../native/device';
import {DevApp} from '../panel/DevApp';

function Root() {
  return <DevApp device={device} />;
}

AppRegistry.registerComponent(appName, () => Root);
