import {ServiceError} from '../../src/services/errors';
import type {FileSystem} from '../../src/services/FileSystem';
import type {InferenceRuntime} from '../../src/services/InferenceRuntime';
import type {ModelStore} from '../../src/services/ModelStore';
import type {Services} from '../../src/services/Services';
import {createBatchTranslator} from '../../src/translation/engine/createBatchTranslator';
import {loadModel} from '../../src/translation/engine/loadModel';
import {ModelCache} from '../../src/translation/engine/ModelCache';
import {
  getOpusMtModel,
  opusMtCatalog,
} from '../../src/translation/engine/modelCatalog';
import {ModelError} from '../../src/translation/engine/ModelError';
import {getModelDirectory} from '../../src/translation/engine/modelFiles';
import {verifyModel} from '../../src/translation/engine/verifyModel';
import {downloadModel} from './downloadModel';

/** The remaining percent is reported after verification. */
const TRANSFER_PERCENT = 99;

interface ModelServicesOptions {
  fileSystem: FileSystem;
  runtime: InferenceRuntime;
  /** Returns the saved model address. Only a download needs it. */
  getAddress(): string | undefined;
}

export function createModelServices({
  fileSystem,
  runtime,
  getAddress,
}: ModelServicesOptions): Pick<
  Services,
  'modelCatalog' | 'modelStore' | 'translator'
> {
  const modelCache = new ModelCache(lang =>
    loadModel(lang, fileSystem, runtime),
  );

  const modelStore: ModelStore = {
    async download(lang, onProgress, signal) {
      const model = getOpusMtModel(lang);
      const address = getAddress();
      if (address === undefined) {
        throw new ServiceError('not_connected', 'No model address is saved.');
      }
      const sizeBytes = await downloadModel(lang, {
        address,
        fileSystem,
        onProgress: fraction => onProgress(fraction * TRANSFER_PERCENT),
        signal,
      });
      try {
        await verifyModel(model, modelCache, signal);
      } catch (error) {
        // A retry would otherwise reuse the defective files.
        if (error instanceof ModelError) {
          await modelStore.deleteModel(lang);
        }
        throw error;
      }
      onProgress(100);
      return {sizeBytes};
    },

    deleteModel: lang => fileSystem.deletePath(getModelDirectory(lang)),
  };

  return {
    modelCatalog: opusMtCatalog,
    modelStore,
    translator: createBatchTranslator(modelCache),
  };
}
