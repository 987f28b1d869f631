import {beforeEach, describe, expect, test, vi} from 'vitest';
import {deleteSubtitle} from '../../src/core/deletions';
import {createDisk} from '../support/memoryDevice';
import {
  downloadModel,
  downloadRelease,
  listSubtitlePaths,
  openTestCore,
  translateFile,
} from '../support/testCore';

const OPERATIONS = {
  download: core => downloadRelease(core, 'NTb'),
  translation: (core, file) => translateFile(core, file),
  delete: (core, file) =>
    deleteSubtitle(core, file, {includeTranslations: true}),
};

const FAILURE_MODES = {
  'one write fails': (writeIndex, failureIndex) => writeIndex === failureIndex,
  'the process is killed': (writeIndex, failureIndex) =>
    writeIndex >= failureIndex,
};

beforeEach(() => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});

/** Runs `operation` on a populated disk, failing the writes that `shouldFail` selects. */
async function runWithFailures(operation, shouldFail) {
  const disk = createDisk();
  let beforeWrite;
  const core = await openTestCore(disk, () => beforeWrite?.());
  await downloadModel(core);
  const unrelatedFile = await downloadRelease(core, 'FLUX');
  const file = await downloadRelease(core);
  await translateFile(core, file);

  let writeCount = 0;
  beforeWrite = () => {
    if (shouldFail(writeCount++)) {
      throw new Error('ENOSPC');
    }
  };
  await Promise.allSettled([operation(core, file)]);
  return {disk, unrelatedFile, writeCount};
}

async function expectConsistentAfterRestart({disk, unrelatedFile}) {
  const {stores, library} = await openTestCore(disk);
  const files = stores.files.listRecords();

  expect(files).toContainEqual(unrelatedFile);
  expect(listSubtitlePaths(disk).sort()).toEqual(
    files.map(file => file.localPath).sort(),
  );
  for (const file of files) {
    const {cues} = await library.readDocument(file);
    expect(cues).toHaveLength(file.cueCount);
  }
  for (const job of stores.jobs.listRecords()) {
    expect(job.status).toBe(
      stores.files.findRecord(job.id) ? 'done' : 'failed',
    );
  }
  expect(stores.fileJournal.listRecords()).toEqual([]);
}

describe.each(Object.entries(FAILURE_MODES))('when %s', (_mode, isFailure) => {
  test.each(Object.entries(OPERATIONS))(
    'at each write of a %s, files and records match after a restart',
    async (_name, operation) => {
      const {writeCount} = await runWithFailures(operation, () => false);
      expect(writeCount).toBeGreaterThan(4);

      for (let failureIndex = 0; failureIndex < writeCount; failureIndex++) {
        await expectConsistentAfterRestart(
          await runWithFailures(operation, writeIndex =>
            isFailure(writeIndex, failureIndex),
          ),
        );
      }
    },
  );
});
