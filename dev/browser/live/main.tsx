import {App} from '../../../App';
import {createConnectedServices} from '../../../connectors/createConnectedServices';
import {CONNECTION_IDS} from '../../../src/services/Connections';
import {getUserMessage} from '../../../src/services/errors';
import type {CreateServices} from '../../../src/services/Services';
import {openStores} from '../../../src/store/openStores';
import {browserDevice} from '../device';
import {fileSystem, readBlob} from '../fileSystem';
import {createBrowserRuntime} from '../inference/createBrowserRuntime';
import {mountApp} from '../mountApp';

const runtime = createBrowserRuntime(readBlob);
const createServices: CreateServices = getAddress =>
  createConnectedServices({fileSystem, runtime, getAddress});

/** Verifies and saves the address in each CUELIGHT_<ID>_URL variable. */
async function prefillConnections(): Promise<void> {
  const {connections} = await openStores(browserDevice.storage);
  const {verifyConnection} = createServices(() => undefined);
  for (const id of CONNECTION_IDS) {
    const variableName = `CUELIGHT_${id.toUpperCase()}_URL`;
    const address: string | undefined = import.meta.env[variableName];
    if (!address || !verifyConnection) {
      continue;
    }
    try {
      const connection = await verifyConnection(id, address);
      await connections.putRecord({id, ...connection});
    } catch (error) {
      console.warn(`${variableName}: ${getUserMessage(error)}`);
    }
  }
}

await prefillConnections();
mountApp(<App device={browserDevice} createServices={createServices} />);
