import {createStore, type StoreApi} from 'zustand/vanilla';
import {Library} from '../library/Library';
import type {Device, NetworkState} from '../services/Device';
import {logNonFatalError} from '../services/errors';
import {TEMP_DIRECTORY} from '../services/FileSystem';
import type {CreateServices, Services} from '../services/Services';
import {openStores, type Stores} from '../store/openStores';
import type {LanguageTag} from '../types/language';
import {startJobNotifications} from './jobNotifications';
import {ModelManager} from './ModelManager';
import {TranslationQueue} from './TranslationQueue';

/** Everything that outlives a screen. */
export interface AppCore {
  device: Device;
  services: Services;
  stores: Stores;
  library: Library;
  modelManager: ModelManager;
  translationQueue: TranslationQueue;
  network: StoreApi<NetworkState>;
  /** The language filter of Results. Not stored; undefined means the default languages. */
  languageFilter: StoreApi<{selection: LanguageTag[] | undefined}>;
}

/**
 * Loads the stored data and repairs whatever the previous run left unfinished.
 * Call it once per process: it treats every active job as interrupted.
 */
export async function openAppCore(
  device: Device,
  createServices: CreateServices,
): Promise<AppCore> {
  const {fileSystem} = device;
  const stores = await openStores(device.storage);
  const services = createServices(
    id => stores.connections.findRecord(id)?.address,
  );
  const library = new Library(stores, fileSystem);
  const translationQueue = new TranslationQueue(stores, services, library);
  const modelManager = new ModelManager(
    stores.models,
    services.modelStore,
    fileSystem,
  );

  await fileSystem.deletePath(TEMP_DIRECTORY).catch(logNonFatalError);
  await library.recoverInterruptedChanges();
  await modelManager.recoverInterruptedChanges();
  await translationQueue.recoverInterruptedJobs();
  startJobNotifications(stores, device.notifications);

  const network = createStore<NetworkState>(() => ({
    isOnline: true,
    isMetered: false,
  }));
  device.subscribeToNetwork(state => network.setState(state));

  return {
    device,
    services,
    stores,
    library,
    modelManager,
    translationQueue,
    network,
    languageFilter: createStore<{selection: LanguageTag[] | undefined}>(() => ({
      selection: undefined,
    })),
  };
}
