import {env, InferenceSession, Tensor} from 'onnxruntime-web/wasm';
import moduleUrl from 'onnxruntime-web/ort-wasm-simd-threaded.mjs?url';
import wasmUrl from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import type {
  InferenceRuntime,
  NamedTensors,
} from '../../../src/services/InferenceRuntime';

/** The worker takes ownership of input buffers, but the engine reuses its tensors. */
function copyTensors(tensors: NamedTensors): NamedTensors {
  return Object.fromEntries(
    Object.entries(tensors).map(([name, {type, data, dims}]) => [
      name,
      new Tensor(type, data.slice(), dims),
    ]),
  );
}

/** Runs models in a web worker. `readFile` resolves a FileSystem path. */
export function createBrowserRuntime(
  readFile: (path: string) => Promise<Blob>,
): InferenceRuntime {
  env.wasm.proxy = true;
  env.wasm.wasmPaths = {mjs: moduleUrl, wasm: wasmUrl};

  return {
    async createSession(path, options) {
      const file = await readFile(path);
      const session = await InferenceSession.create(
        await file.arrayBuffer(),
        options,
      );
      return {
        run: (inputs, outputNames) =>
          session.run(copyTensors(inputs), outputNames),
        release: () => session.release(),
      };
    },
  };
}
