import type {InferenceRuntime} from '../src/services/InferenceRuntime';
import {resolveStoragePath} from './fileSystem';

export const inferenceRuntime: InferenceRuntime = {
  async createSession(path, options) {
    // Evaluating this module installs the native library, which start-up does not need.
    const {InferenceSession} = await import('onnxruntime-react-native');
    return InferenceSession.create(resolveStoragePath(path), options);
  },
};
