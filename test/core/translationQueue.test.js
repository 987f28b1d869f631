import {beforeEach, describe, expect, test, vi} from 'vitest';
import {deleteModel, deleteSubtitle} from '../../src/core/deletions';
import {AppError} from '../../src/services/errors';
import {createDisk} from '../support/memoryDevice';
import {
  downloadModel,
  downloadRelease,
  ENGLISH_TO_FRENCH,
  listSubtitlePaths,
  openTestCore,
  translateFile,
  waitForJobs,
  waitUntil,
} from '../support/testCore';

let disk;
let core;
let file;

beforeEach(async () => {
  disk = createDisk();
  core = await openTestCore(disk);
  file = await downloadRelease(core);
  await downloadModel(core);
});

const listStatuses = () =>
  core.stores.jobs
    .listRecords()
    .map(job => job.status)
    .sort();

/** Starts a job whose translator calls stay pending until the returned function is called. */
async function startBlockedJob() {
  let unblockTranslator;
  const translation = new Promise(resolve => {
    unblockTranslator = () => resolve('Texte.');
  });
  const translate = vi
    .spyOn(core.services.translator, 'translate')
    .mockReturnValue(translation);
  await core.translationQueue.addJob(file, ENGLISH_TO_FRENCH);
  await waitUntil(() => expect(translate).toHaveBeenCalled());
  return unblockTranslator;
}

async function addSecondJob() {
  const secondFile = await downloadRelease(core, 'NTb');
  await core.translationQueue.addJob(secondFile, ENGLISH_TO_FRENCH);
  return secondFile;
}

test('a job saves a translated file with a suffixed name', async () => {
  expect(await translateFile(core, file)).toMatchObject({
    origin: 'translated',
    language: 'fr',
    release: `${file.release}.fr`,
    cueCount: file.cueCount,
    format: file.format,
  });
});

test('a translation does not inherit the variant of its source', async () => {
  const pair = {sourceLang: 'pt-BR', targetLang: 'en'};
  const [{model}] = core.services.modelCatalog.findRoute('pt-BR', 'en');
  await downloadModel(core, model.lang);
  const source = await downloadRelease(core, 'SiGLA');

  expect(source.variant).toBe('pt-BR');
  expect((await translateFile(core, source, pair)).variant).toBeUndefined();
});

test.each([
  ['en', 'unsupported_pair'],
  ['de', 'model_not_ready'],
])('a job into "%s" is refused with %s', async (targetLang, code) => {
  await expect(
    core.translationQueue.addJob(file, {sourceLang: 'en', targetLang}),
  ).rejects.toMatchObject({code});
});

test('a double tap adds one job', async () => {
  await Promise.all([translateFile(core, file), translateFile(core, file)]);
  expect(core.library.listTranslations(file)).toHaveLength(1);
});

test('a second job waits as queued, then runs', async () => {
  const unblockTranslator = await startBlockedJob();
  await addSecondJob();
  expect(listStatuses()).toEqual(['queued', 'running']);

  unblockTranslator();
  await waitForJobs(core);
  expect(listStatuses()).toEqual(['done', 'done']);
});

test('cancelling a queued job leaves the running job alone', async () => {
  await startBlockedJob();
  const secondFile = await addSecondJob();
  await core.translationQueue.cancelJobs(job => job.fileId === secondFile.id);

  expect(listStatuses()).toEqual(['cancelled', 'running']);
});

test('a translator error fails the job with its cause', async () => {
  vi.spyOn(core.services.translator, 'translate').mockRejectedValue(
    new AppError('broken', 'Session failed.', 'The model is damaged.'),
  );
  await translateFile(core, file);

  expect(core.stores.jobs.listRecords()).toMatchObject([
    {status: 'failed', error: 'The model is damaged.'},
  ]);
});

test.each([
  ['no sentence', /^$/, 0],
  ['a short sentence', /ferry/, 1],
  ['part of a sentence that spans three cues', /lighthouse/, 3],
])(
  'untranslatedCueCount is stored when %s fails',
  async (_description, failingText, expected) => {
    vi.spyOn(core.services.translator, 'translate').mockImplementation(
      async text => (failingText.test(text) ? '' : text),
    );
    expect((await translateFile(core, file)).untranslatedCueCount).toBe(
      expected,
    );
  },
);

test('a retry keeps the failed job of another target language', async () => {
  await downloadModel(core, 'en-de');
  const translate = vi
    .spyOn(core.services.translator, 'translate')
    .mockRejectedValue(new Error('Session failed.'));
  await translateFile(core, file, {sourceLang: 'en', targetLang: 'de'});
  await translateFile(core, file);
  translate.mockRestore();
  await translateFile(core, file);

  expect(listStatuses()).toEqual(['done', 'failed']);
});

test('the model is released once, when the queue empties', async () => {
  const releaseModel = vi.spyOn(core.services.translator, 'releaseModel');
  const unblockTranslator = await startBlockedJob();
  await addSecondJob();
  unblockTranslator();
  await waitForJobs(core);

  expect(releaseModel).toHaveBeenCalledOnce();
});

test('a job that was running at shutdown is failed at the next start', async () => {
  await startBlockedJob();
  core = await openTestCore(disk);

  expect(listStatuses()).toEqual(['failed']);
});

describe('deleting', () => {
  test('a file cancels its job and leaves nothing behind', async () => {
    await startBlockedJob();
    await deleteSubtitle(core, file, {includeTranslations: false});

    expect(listStatuses()).toEqual([]);
    expect(listSubtitlePaths(disk)).toEqual([]);
  });

  test('a file while its translation is being saved deletes both', async () => {
    const {fileSystem} = core.device;
    const {writeText} = fileSystem;
    const deletion = new Promise(resolve => {
      fileSystem.writeText = (path, text) => {
        resolve(deleteSubtitle(core, file, {includeTranslations: true}));
        return writeText(path, text);
      };
    });
    await core.translationQueue.addJob(file, ENGLISH_TO_FRENCH);
    await deletion;

    expect(core.stores.files.listRecords()).toEqual([]);
    expect(listSubtitlePaths(disk)).toEqual([]);
  });

  test('a file can keep its translations', async () => {
    const translation = await translateFile(core, file);
    await deleteSubtitle(core, file, {includeTranslations: false});

    expect(listSubtitlePaths(disk)).toEqual([translation.localPath]);
  });

  test('a model cancels the jobs that use it', async () => {
    await startBlockedJob();
    await addSecondJob();
    await deleteModel(core, 'en-fr');

    expect(listStatuses()).toEqual(['cancelled', 'cancelled']);
    expect(core.stores.models.listRecords()).toEqual([]);
  });
});

describe('notifications', () => {
  test('permission is requested for the first job only', async () => {
    await translateFile(core, file);
    await translateFile(core, file);

    expect(core.device.notifications.requestPermission).toHaveBeenCalledOnce();
  });

  test('an unanswered permission prompt does not block the job', async () => {
    core.device.notifications.requestPermission.mockReturnValue(
      new Promise(() => {}),
    );
    expect(await translateFile(core, file)).toBeDefined();
  });

  test('progress is shown until the queue empties', async () => {
    const {showProgress, hideProgress} = core.device.notifications;
    const unblockTranslator = await startBlockedJob();
    await addSecondJob();
    expect(showProgress).toHaveBeenCalledWith({
      title: 'Translating The Matrix into French',
      body: '0 / 8 cues',
      percent: 0,
    });

    unblockTranslator();
    await waitForJobs(core);
    expect(hideProgress).toHaveBeenCalledOnce();
  });
});
