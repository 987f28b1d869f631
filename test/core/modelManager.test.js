import {beforeEach, expect, test, vi} from 'vitest';
import {scenarioStore} from '../../dev/standIns/scenario';
import {createDisk} from '../support/memoryDevice';
import {downloadModel, openTestCore, waitUntil} from '../support/testCore';

let disk;
let core;

beforeEach(async () => {
  disk = createDisk();
  core = await openTestCore(disk);
});

const getStatus = () => core.stores.models.findRecord('en-fr')?.status;

test('a download is refused when free space is below the model size', async () => {
  core.device.fileSystem.getFreeBytes.mockResolvedValue(1000);

  await expect(downloadModel(core)).rejects.toMatchObject({
    code: 'insufficient_storage',
  });
  expect(getStatus()).toBeUndefined();
});

test('an interrupted download fails, and a retry completes it', async () => {
  scenarioStore.setState({modelDownload: 'interrupt'});
  await downloadModel(core);
  expect(getStatus()).toBe('failed');

  scenarioStore.setState({modelDownload: 'normal'});
  await downloadModel(core);
  expect(getStatus()).toBe('ready');
});

test('a model is downloaded once', async () => {
  const download = vi.spyOn(core.services.modelStore, 'download');
  await Promise.all([downloadModel(core), downloadModel(core)]);
  await downloadModel(core);

  expect(download).toHaveBeenCalledOnce();
});

test('a download that was running at shutdown fails and leaves no partial file', async () => {
  vi.spyOn(core.services.modelStore, 'download').mockImplementation(() => {
    disk.files.set('temp/en-fr/encoder.onnx', 'partial');
    return new Promise(() => {});
  });
  downloadModel(core);
  await waitUntil(() => expect(disk.files.size).toBe(1));
  core = await openTestCore(disk);

  expect(getStatus()).toBe('failed');
  expect(disk.files.size).toBe(0);
});

test('deleting a model stops its download', async () => {
  scenarioStore.setState({modelStepMs: 60_000});
  const download = downloadModel(core);
  await waitUntil(() => expect(getStatus()).toBe('downloading'));
  await core.modelManager.deleteModel('en-fr');
  await download;

  expect(getStatus()).toBeUndefined();
  expect(disk.files.size).toBe(0);
});
