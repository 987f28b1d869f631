import {createHash} from 'node:crypto';
import {resolve} from 'node:path';
import {parseAddress} from '../../connectors/address';
import {createModelServices} from '../../connectors/models/createModelServices';
import type {RouteStep} from '../../src/services/ModelStore';
import type {Translator} from '../../src/services/Translator';
import {ModelError} from '../../src/translation/engine/ModelError';
import type {LanguageTag} from '../../src/types/language';
import {createNodeRuntime} from './createNodeRuntime';
import {createNodeFileSystem} from './fileSystem';

interface NodeTranslatorOptions {
  modelsAddress: string;
  sourceLang: LanguageTag;
  targetLang: LanguageTag;
}

/** Each address has its own directory, since two may host different models for one pair. */
export function getCacheDirectory(modelsAddress: string): string {
  const hash = createHash('sha256').update(modelsAddress).digest('hex');
  return resolve(__dirname, '../../.cache/downloads', hash.slice(0, 16));
}

/** Downloads the route's missing models through the app's connector. Rejects with AppError. */
export async function openNodeTranslator({
  modelsAddress,
  sourceLang,
  targetLang,
}: NodeTranslatorOptions): Promise<{
  translator: Translator;
  steps: RouteStep[];
}> {
  const {address} = parseAddress(modelsAddress);
  const cacheDirectory = getCacheDirectory(modelsAddress);
  const {modelCatalog, modelStore, translator} = createModelServices({
    fileSystem: createNodeFileSystem(cacheDirectory),
    runtime: createNodeRuntime(cacheDirectory),
    getAddress: () => address,
  });
  const steps = modelCatalog.findRoute(sourceLang, targetLang);
  if (!steps) {
    const message = `No route from "${sourceLang}" to "${targetLang}".`;
    throw new ModelError('unsupported_pair', message);
  }
  for (const {model} of steps) {
    await modelStore.download(model.lang, () => {});
  }
  return {translator, steps};
}
