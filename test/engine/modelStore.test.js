import {describe, expect, test, vi} from 'vitest';
import {
  CONFIG_FILE,
  DATA_FILES,
  DECODER_FILE,
  ENCODER_FILE,
  TOKENIZER_FILE,
} from '../../src/translation/engine/modelFiles';
import {createModelFiles} from './fakeModel';
import {setUpModelServices} from './setUpModelServices';

const ERROR_PAGE = '<html>Sign in to use this network.</html>';

const downloadModel = (modelStore, signal) =>
  modelStore.download('en-fr', () => {}, signal);
const sendServerError = response => response.writeHead(503).end();
const closeConnection = response => response.destroy();

function sendPartialBody(response) {
  response.writeHead(200, {'Content-Length': 9});
  response.write('rev', () => response.destroy());
}

function sendShortChunkedBody(response) {
  response.write('rev');
  response.end();
}

describe('a successful download', () => {
  test('resolves to the size of the model files', async () => {
    const {modelStore, server} = await setUpModelServices();
    const content = DATA_FILES.map(name => server.files[name]).join('');
    expect(await downloadModel(modelStore)).toEqual({
      sizeBytes: Buffer.byteLength(content),
    });
  });

  test('reports increasing progress that ends at 100', async () => {
    const {modelStore} = await setUpModelServices();
    const percents = [];
    await modelStore.download('en-fr', percent => percents.push(percent));
    expect(percents).toEqual(percents.toSorted((left, right) => left - right));
    expect(percents.slice(-2)).toEqual([99, 100]);
  });

  test('leaves no model in memory', async () => {
    const {modelStore, runtime} = await setUpModelServices();
    await downloadModel(modelStore);
    expect(runtime.openSessionCount).toBe(0);
  });

  test('replaces a stored file of another export', async () => {
    const {modelStore, fileSystem} = await setUpModelServices();
    const path = `models/en-fr/${DECODER_FILE}`;
    await fileSystem.writeText(path, 'an older decoder');
    await downloadModel(modelStore);
    expect(await fileSystem.readText(path)).toBe('reversing');
  });

  test('is removed completely by deleteModel', async () => {
    const {modelStore, listStoredFiles} = await setUpModelServices();
    await downloadModel(modelStore);
    await modelStore.deleteModel('en-fr');
    expect(await listStoredFiles()).toEqual([]);
  });
});

describe('a failed transfer', () => {
  test.each([
    [CONFIG_FILE, 'is missing', 'model_not_hosted', undefined],
    [CONFIG_FILE, 'is a web page', 'unexpected_content', ERROR_PAGE],
    [CONFIG_FILE, 'has no response', 'download_interrupted', closeConnection],
    [DECODER_FILE, 'returns HTTP 503', 'download_refused', sendServerError],
    [DECODER_FILE, 'is a web page', 'unexpected_content', ERROR_PAGE],
    [DECODER_FILE, 'is truncated', 'download_interrupted', sendPartialBody],
    [
      DECODER_FILE,
      'is truncated without Content-Length',
      'download_interrupted',
      sendShortChunkedBody,
    ],
  ])('%s %s: rejects with %s', async (name, _description, code, response) => {
    const {modelStore, server} = await setUpModelServices();
    server.files[name] = response;
    await expect(downloadModel(modelStore)).rejects.toMatchObject({
      code,
      message: expect.not.stringContaining('127.0.0.1'),
    });
  });

  test('leaves only complete files', async () => {
    const {modelStore, server, listStoredFiles} = await setUpModelServices();
    server.files[DECODER_FILE] = sendPartialBody;
    await Promise.allSettled([downloadModel(modelStore)]);
    expect(await listStoredFiles()).toEqual([
      `models/en-fr/${ENCODER_FILE}`,
      `models/en-fr/${TOKENIZER_FILE}`,
    ]);
  });

  test('requests only the missing files on a retry', async () => {
    const {modelStore, server} = await setUpModelServices();
    server.files[DECODER_FILE] = sendPartialBody;
    await Promise.allSettled([downloadModel(modelStore)]);
    Object.assign(server.files, createModelFiles());
    server.requestedNames.length = 0;

    await downloadModel(modelStore);

    expect(server.requestedNames).toEqual([CONFIG_FILE, DECODER_FILE]);
  });

  test('rejects with AbortError when aborted', async () => {
    const {modelStore, server} = await setUpModelServices();
    const controller = new AbortController();
    server.files[DECODER_FILE] = response =>
      response.write('rev', () => controller.abort());
    await expect(
      downloadModel(modelStore, controller.signal),
    ).rejects.toMatchObject({name: 'AbortError'});
  });

  test('rejects with write_failed when a file cannot be stored', async () => {
    const {modelStore, fileSystem} = await setUpModelServices();
    vi.spyOn(fileSystem, 'moveFile').mockRejectedValue(new Error('EIO'));
    await expect(downloadModel(modelStore)).rejects.toMatchObject({
      code: 'write_failed',
    });
  });

  test('rejects with not_connected when no address is saved', async () => {
    const {modelStore, server} = await setUpModelServices();
    server.address = undefined;
    await expect(downloadModel(modelStore)).rejects.toMatchObject({
      code: 'not_connected',
    });
  });
});

describe.each([
  ['corrupt', 'load_failed'],
  ['looping', 'verification_failed'],
  ['empty', 'verification_failed'],
])('an export whose decoder is %s', (decoderName, code) => {
  test(`rejects with ${code}`, async () => {
    const {modelStore} = await setUpModelServices(decoderName);
    await expect(downloadModel(modelStore)).rejects.toMatchObject({code});
  });

  test('is deleted, so that a retry downloads it again', async () => {
    const {modelStore, listStoredFiles} = await setUpModelServices(decoderName);
    await Promise.allSettled([downloadModel(modelStore)]);
    expect(await listStoredFiles()).toEqual([]);
  });
});

test('a model without its target language token fails verification', async () => {
  const {modelStore} = await setUpModelServices();
  await expect(modelStore.download('en-zh', () => {})).rejects.toThrow(
    '>>cmn_Hans<<',
  );
});

test('a corrupt encoder leaves no session open', async () => {
  const {modelStore, server, runtime} = await setUpModelServices();
  server.files[ENCODER_FILE] = 'corrupt';
  await expect(downloadModel(modelStore)).rejects.toMatchObject({
    code: 'load_failed',
  });
  expect(runtime.openSessionCount).toBe(0);
});
