import {TEMP_DIRECTORY, type FileSystem} from '../../src/services/FileSystem';
import type {ModelCatalog, ModelStore} from '../../src/services/ModelStore';
import {ModelError} from '../../src/translation/engine/ModelError';
import {scenarioStore} from './scenario';
import {waitForDelay} from './waitForDelay';

const STEP_COUNT = 10;
const INTERRUPTED_STEP = 5;
const STEP_BYTES = 1024;

const getModelPath = (lang: string) => `stand-in-models/${lang}.bin`;

async function simulateStep(step: number, signal?: AbortSignal): Promise<void> {
  await waitForDelay(scenarioStore.getState().modelStepMs, signal);
  const {modelDownload, network} = scenarioStore.getState();
  const isInterrupted =
    modelDownload === 'interrupt' && step >= INTERRUPTED_STEP;
  if (isInterrupted || network === 'offline') {
    throw new ModelError(
      'download_interrupted',
      `Simulated interruption at step ${step} of ${STEP_COUNT}.`,
    );
  }
}

/** Writes a 10 KB dummy model in steps, and reports the size that `catalog` lists. */
export function createModelStoreStandIn(
  fileSystem: FileSystem,
  catalog: ModelCatalog,
): ModelStore {
  return {
    async download(lang, onProgress, signal) {
      const modelPath = getModelPath(lang);
      const partialPath = `${TEMP_DIRECTORY}/${modelPath}`;
      try {
        for (let step = 1; step <= STEP_COUNT; step++) {
          await simulateStep(step, signal);
          await fileSystem.writeText(
            partialPath,
            '0'.repeat(step * STEP_BYTES),
          );
          onProgress((100 * step) / STEP_COUNT);
        }
        await fileSystem.deletePath(modelPath);
        await fileSystem.moveFile(partialPath, modelPath);
      } finally {
        await fileSystem.deletePath(partialPath);
      }
      const model = catalog.findModel(lang);
      return {sizeBytes: model?.sizeBytes ?? STEP_COUNT * STEP_BYTES};
    },

    deleteModel: lang => fileSystem.deletePath(getModelPath(lang)),
  };
}
