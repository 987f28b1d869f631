import type {InferenceSession} from 'onnxruntime-common';
import type {FileSystem} from '../../services/FileSystem';
import type {
  InferenceRuntime,
  RuntimeSession,
} from '../../services/InferenceRuntime';
import {MarianModel} from './MarianModel';
import {MarianTokenizer} from './MarianTokenizer';
import {ModelError} from './ModelError';
import {
  CONFIG_FILE,
  DECODER_FILE,
  ENCODER_FILE,
  getModelDirectory,
  modelConfigSchema,
  TOKENIZER_FILE,
} from './modelFiles';
import {SelfAttentionCache} from './SelfAttentionCache';

const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  // Without the arena, the temporary tensors of each step fragment the heap.
  enableCpuMemArena: true,
  // The runtime keeps a pattern for each input shape, and the shapes change at every step.
  enableMemPattern: false,
};

/** Loads the downloaded model `lang`. Rejects with ModelError. */
export async function loadModel(
  lang: string,
  fileSystem: FileSystem,
  runtime: InferenceRuntime,
): Promise<MarianModel> {
  const directory = getModelDirectory(lang);
  const readJson = async (name: string) =>
    JSON.parse(await fileSystem.readText(`${directory}/${name}`));
  const createSession = (name: string) =>
    runtime.createSession(`${directory}/${name}`, SESSION_OPTIONS);

  if (!(await fileSystem.hasFile(`${directory}/${CONFIG_FILE}`))) {
    const message = `Model "${lang}" has no ${CONFIG_FILE}.`;
    throw new ModelError('model_not_downloaded', message);
  }

  let decoder: RuntimeSession | undefined;
  try {
    const config = modelConfigSchema.parse(await readJson(CONFIG_FILE));
    const tokenizer = new MarianTokenizer(
      await readJson(TOKENIZER_FILE),
      config.eos_token_id,
    );
    decoder = await createSession(DECODER_FILE);
    const encoder = await createSession(ENCODER_FILE);
    const selfAttentionCache = new SelfAttentionCache(config);
    return new MarianModel(
      {config, encoder, decoder, selfAttentionCache},
      tokenizer,
    );
  } catch (error) {
    await decoder?.release();
    throw new ModelError('load_failed', `Loading "${lang}" failed: ${error}`);
  }
}
