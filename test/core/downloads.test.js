import {beforeEach, expect, test} from 'vitest';
import {deleteSubtitle} from '../../src/core/deletions';
import {downloadSubtitle, saveDownload} from '../../src/core/downloads';
import {createDisk} from '../support/memoryDevice';
import {
  downloadRelease,
  findResult,
  listSubtitlePaths,
  MATRIX,
  openTestCore,
} from '../support/testCore';

let disk;
let core;

beforeEach(async () => {
  disk = createDisk();
  core = await openTestCore(disk);
});

test('a double tap saves one file and one history entry', async () => {
  await Promise.all([downloadRelease(core), downloadRelease(core)]);

  expect(listSubtitlePaths(disk)).toHaveLength(1);
  expect(core.stores.files.listRecords()).toHaveLength(1);
  expect(core.stores.downloads.listRecords()).toHaveLength(1);
});

test('concurrent downloads are all stored', async () => {
  const groups = ['SPARKS', 'NTb', 'FLUX', 'AMIABLE'];
  await Promise.all(groups.map(group => downloadRelease(core, group)));

  const {stores} = await openTestCore(disk);
  expect(stores.files.listRecords()).toHaveLength(4);
  expect(stores.downloads.listRecords()).toHaveLength(4);
});

test('two files with the same release name get different paths', async () => {
  for (const group of ['SPARKS', 'NTb']) {
    const result = {...(await findResult(core, group)), release: 'Same.Name'};
    await downloadSubtitle(core, {title: MATRIX, result});
  }

  expect(listSubtitlePaths(disk)).toHaveLength(2);
});

test('an archive with several subtitles saves nothing before a choice', async () => {
  const result = await findResult(core, 'DIMENSION');
  const outcome = await downloadSubtitle(core, {title: MATRIX, result});

  expect(outcome.entries).toHaveLength(3);
  expect(disk.files.size).toBe(0);
});

test('each chosen archive entry is saved under its own name', async () => {
  const request = {title: MATRIX, result: await findResult(core, 'DIMENSION')};
  const {archive, entries} = await downloadSubtitle(core, request);
  for (const {path} of entries) {
    await saveDownload(core, request, archive, path);
  }

  const releases = core.stores.files.listRecords().map(file => file.release);
  expect(new Set(releases).size).toBe(3);
});

test('sourceFileId is not stored', async () => {
  const result = await findResult(core, 'SPARKS');
  const bytes = await core.services.subtitleSources.general1.download(
    result.sourceFileId,
  );
  const sourceFileId = 'https://addon.example/personal-key/1.srt';
  await saveDownload(
    core,
    {title: MATRIX, result: {...result, sourceFileId, resultId: sourceFileId}},
    bytes,
  );

  expect([...disk.values.values()].join()).not.toContain('personal-key');
});

test('a deleted file can be downloaded again', async () => {
  const file = await downloadRelease(core);
  await deleteSubtitle(core, file, {includeTranslations: false});

  const {cues} = await core.library.readDocument(await downloadRelease(core));
  expect(cues).toHaveLength(file.cueCount);
});

test('reading a record whose file is missing names the cause', async () => {
  const file = await downloadRelease(core);
  disk.files.delete(file.localPath);

  await expect(core.library.readDocument(file)).rejects.toMatchObject({
    code: 'file_missing',
  });
});
