import {beforeEach, expect, vi} from 'vitest';
import {createStandInServices} from '../../dev/standIns/createStandInServices';
import {scenarioStore} from '../../dev/standIns/scenario';
import {downloadSubtitle} from '../../src/core/downloads';
import {isJobActive} from '../../src/core/jobProgress';
import {openAppCore} from '../../src/core/openAppCore';
import {createDisk, createMemoryDevice} from './memoryDevice';
import {NO_DELAYS} from './noDelays';

export const MATRIX = {id: 'tt0133093', name: 'The Matrix', kind: 'movie'};
export const ENGLISH_TO_FRENCH = {sourceLang: 'en', targetLang: 'fr'};

beforeEach(() => {
  scenarioStore.setState({...scenarioStore.getInitialState(), ...NO_DELAYS});
});

/** Starts the app's core on the stand-in services. Reusing a `disk` is a restart. */
export function openTestCore(disk = createDisk(), beforeWrite) {
  const device = createMemoryDevice(disk, beforeWrite);
  return openAppCore(device, () => createStandInServices(device.fileSystem));
}

export async function findResult(core, releaseGroup) {
  const responses = await Promise.all(
    Object.values(core.services.subtitleSources).map(source =>
      source.search(MATRIX.id, undefined, undefined, []),
    ),
  );
  return responses.flat().find(({release}) => release.endsWith(releaseGroup));
}

export async function downloadRelease(core, releaseGroup = 'SPARKS') {
  const result = await findResult(core, releaseGroup);
  return (await downloadSubtitle(core, {title: MATRIX, result})).file;
}

export function downloadModel(core, lang = 'en-fr') {
  const model = core.services.modelCatalog.findModel(lang);
  return core.modelManager.downloadModels([model]);
}

export function waitUntil(assertCondition) {
  return vi.waitFor(assertCondition, {interval: 2, timeout: 30_000});
}

export function waitForJobs(core) {
  return waitUntil(() =>
    expect(core.stores.jobs.listRecords().filter(isJobActive)).toEqual([]),
  );
}

export async function translateFile(core, file, pair = ENGLISH_TO_FRENCH) {
  await core.translationQueue.addJob(file, pair);
  await waitForJobs(core);
  return core.library.listTranslations(file)[0];
}

export function listSubtitlePaths(disk) {
  return [...disk.files.keys()].filter(path => path.startsWith('subtitles/'));
}
