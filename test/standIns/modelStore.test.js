import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {createNodeFileSystem} from '../../dev/node/fileSystem';
import {createStandInServices} from '../../dev/standIns/createStandInServices';
import {scenarioStore} from '../../dev/standIns/scenario';
import {resetScenario} from './resetScenario';

let rootDirectory;
let modelStore;

beforeEach(async () => {
  resetScenario();
  rootDirectory = await mkdtemp(path.join(tmpdir(), 'model-store-'));
  ({modelStore} = createStandInServices(createNodeFileSystem(rootDirectory)));
});

afterEach(() => rm(rootDirectory, {recursive: true}));

async function listFileNames() {
  const entries = await readdir(rootDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}

test('reports progress in steps up to 100', async () => {
  const onProgress = vi.fn();
  await modelStore.download('en-fr', onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([
    10, 20, 30, 40, 50, 60, 70, 80, 90, 100,
  ]);
});

test('deletes only the named model', async () => {
  await modelStore.download('en-fr', vi.fn());
  await modelStore.download('en-he', vi.fn());
  await modelStore.deleteModel('en-fr');

  expect(await listFileNames()).toEqual(['en-he.bin']);
});

test('leaves no file after an interruption', async () => {
  scenarioStore.setState({modelDownload: 'interrupt'});

  await expect(modelStore.download('en-fr', vi.fn())).rejects.toThrow(
    'interruption',
  );
  expect(await listFileNames()).toEqual([]);
});
