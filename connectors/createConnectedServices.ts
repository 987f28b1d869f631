import type {GetAddress, VerifyConnection} from '../src/services/Connections';
import type {FileSystem} from '../src/services/FileSystem';
import type {InferenceRuntime} from '../src/services/InferenceRuntime';
import type {Services} from '../src/services/Services';
import {createAddonServices} from './addon/createAddonServices';
import {verifyAddonAddress} from './addon/verifyAddonAddress';
import {createModelServices} from './models/createModelServices';
import {verifyModelAddress} from './models/verifyModelAddress';

interface ConnectedServicesOptions {
  fileSystem: FileSystem;
  runtime: InferenceRuntime;
  getAddress: GetAddress;
}

const verifyConnection: VerifyConnection = (id, address, signal) => {
  if (id === 'models') {
    return verifyModelAddress(address, signal);
  }
  const role = id === 'titles' ? 'titles' : 'subtitles';
  return verifyAddonAddress(address, role, signal);
};

/** Creates the services that use the addresses from Settings → Connections. */
export function createConnectedServices({
  fileSystem,
  runtime,
  getAddress,
}: ConnectedServicesOptions): Services {
  return {
    ...createAddonServices(getAddress),
    ...createModelServices({
      fileSystem,
      runtime,
      getAddress: () => getAddress('models'),
    }),
    verifyConnection,
  };
}
