import {join} from 'node:path';
import {InferenceSession} from 'onnxruntime-node';
import type {InferenceRuntime} from '../../src/services/InferenceRuntime';

/** Loads models under `rootDirectory`. A `threadCount` of 0 uses every physical core. */
export function createNodeRuntime(
  rootDirectory: string,
  threadCount = 0,
): InferenceRuntime {
  return {
    createSession: (path, options) =>
      InferenceSession.create(join(rootDirectory, path), {
        ...options,
        intraOpNumThreads: threadCount,
      }),
  };
}
