import type {InferenceSession, Tensor} from 'onnxruntime-common';

export type NamedTensors = Record<string, Tensor>;

/** The subset of ONNX Runtime's session that the engine uses. */
export interface RuntimeSession {
  /** The phone's binding ignores `byteOffset`, so each input must start at offset 0 of its buffer. */
  run(
    inputs: NamedTensors,
    outputNames: readonly string[],
  ): Promise<NamedTensors>;
  release(): Promise<void>;
}

/** ONNX Runtime on one platform. The phone's binding rejects with strings. */
export interface InferenceRuntime {
  /** `path` is the path of an ONNX file in FileSystem. */
  createSession(
    path: string,
    options: InferenceSession.SessionOptions,
  ): Promise<RuntimeSession>;
}
