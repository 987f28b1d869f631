import {beforeEach, expect, test, vi} from 'vitest';
import {fileSystem} from '../../native/fileSystem';
import {AbortError} from '../../src/services/abort';
import {reactNativeFs, resetFileSystem} from './mocks/reactNativeFs';

vi.mock('react-native-fs', () => import('./mocks/reactNativeFs'));

const MODEL_URL = 'https://models.example/encoder.onnx';
const PATH = 'temp/encoder.onnx';
const JOB_ID = 7;

/** Resolves once the library has been called. `nativeJob` emits its events and settles its promise. */
function startDownload() {
  return new Promise(resolveStarted => {
    const controller = new AbortController();
    const onProgress = vi.fn();
    const result = fileSystem.downloadFile(MODEL_URL, PATH, {
      onProgress,
      signal: controller.signal,
    });
    reactNativeFs.downloadFile.mockImplementation(options => ({
      jobId: JOB_ID,
      promise: new Promise((resolve, reject) => {
        const nativeJob = {...options, resolve, reject};
        resolveStarted({controller, nativeJob, onProgress, result});
      }),
    }));
  });
}

beforeEach(resetFileSystem);

test.each([
  {contentLength: 100, totalBytes: 100},
  {contentLength: -1, totalBytes: undefined},
])(
  'returns totalBytes $totalBytes for contentLength $contentLength',
  async ({contentLength, totalBytes}) => {
    const {nativeJob, result} = await startDownload();
    nativeJob.begin({contentLength});
    nativeJob.resolve({statusCode: 200, bytesWritten: 100});
    expect(await result).toEqual({statusCode: 200, totalBytes});
  },
);

test('reports the final size after the throttled progress events', async () => {
  const {nativeJob, onProgress, result} = await startDownload();
  nativeJob.begin({contentLength: 100});
  nativeJob.progress({bytesWritten: 40});
  nativeJob.resolve({statusCode: 200, bytesWritten: 100});
  await result;
  expect(onProgress.mock.calls).toEqual([
    [40, 100],
    [100, 100],
  ]);
});

test('resolves with an error status, for which Android emits no begin event', async () => {
  const {nativeJob, result} = await startDownload();
  nativeJob.resolve({statusCode: 404, bytesWritten: 0});
  expect(await result).toEqual({statusCode: 404, totalBytes: undefined});
});

test('rejects on a network error', async () => {
  const {nativeJob, result} = await startDownload();
  nativeJob.reject(new Error('timeout'));
  await expect(result).rejects.toThrow('timeout');
});

test('rejects when iOS reports a resumable interruption', async () => {
  const {nativeJob, result} = await startDownload();
  nativeJob.resumable();
  await expect(result).rejects.toThrow('interrupted');
});

test('stops the native job on abort', async () => {
  const {controller, result} = await startDownload();
  controller.abort();
  await expect(result).rejects.toBeInstanceOf(AbortError);
  expect(reactNativeFs.stopDownload).toHaveBeenCalledWith(JOB_ID);
});

test('ignores a progress event after an abort', async () => {
  const {controller, nativeJob, onProgress, result} = await startDownload();
  controller.abort();
  nativeJob.progress({bytesWritten: 40});
  await Promise.allSettled([result]);
  expect(onProgress).not.toHaveBeenCalled();
});

test('starts no native job with an aborted signal', async () => {
  const result = fileSystem.downloadFile(MODEL_URL, PATH, {
    onProgress: vi.fn(),
    signal: AbortSignal.abort(),
  });
  await expect(result).rejects.toBeInstanceOf(AbortError);
  expect(reactNativeFs.downloadFile).not.toHaveBeenCalled();
});
