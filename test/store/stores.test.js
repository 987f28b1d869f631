import {beforeEach, describe, expect, test} from 'vitest';
import {openStores} from '../../src/store/openStores';
import {saveRecentTitle, saveSearch} from '../../src/store/searchActivity';
import {
  getDefaultSettings,
  setSourceEnabled,
  updateSettings,
} from '../../src/store/settings';
import {createDisk, createMemoryDevice} from '../support/memoryDevice';

let disk;
let stores;

const loadStores = beforeWrite =>
  openStores(createMemoryDevice(disk, beforeWrite).storage);
const createTitle = index => ({id: `tt${index}`, name: 'Title', kind: 'movie'});
const listRecentIds = () =>
  stores.recents.listRecords().map(recent => recent.titleId);

beforeEach(async () => {
  disk = createDisk();
  stores = await loadStores();
});

test('recents keep the 20 newest titles', async () => {
  for (let index = 1; index <= 22; index++) {
    await saveRecentTitle(stores, createTitle(index));
  }

  expect(listRecentIds().at(-1)).toBe('tt3');
  expect(disk.values.size).toBe(20);
});

test('reusing a recent title moves it to the top', async () => {
  for (const index of [1, 2, 1]) {
    await saveRecentTitle(stores, createTitle(index));
  }
  expect(listRecentIds()).toEqual(['tt1', 'tt2']);
});

test('history keeps the 500 newest entries', async () => {
  for (let index = 1; index <= 502; index++) {
    await saveSearch(stores, {id: String(index), query: 'dune'});
  }

  expect(stores.searches.listRecords().at(-1).id).toBe('3');
  expect(disk.values.size).toBe(500);
});

test('history does not store a poster URL', async () => {
  const title = {...createTitle(1), posterUrl: 'https://a.example/key/1.jpg'};
  await saveSearch(stores, {id: '1', query: 'dune', title});

  expect([...disk.values.values()].join()).not.toContain('a.example');
});

test('concurrent settings changes are all kept', async () => {
  await Promise.all([
    setSourceEnabled(stores, 'hebrew', true),
    setSourceEnabled(stores, 'general1', false),
    updateSettings(stores, {hiFilter: 'hide'}),
  ]);

  expect((await loadStores()).settings.listRecords()).toEqual([
    {enabledSources: ['general2', 'hebrew'], hiFilter: 'hide'},
  ]);
});

test('a record can be deleted before its collection is first read', async () => {
  await saveRecentTitle(stores, createTitle(1));
  await (await loadStores()).recents.deleteRecords(['tt1']);

  expect(disk.values.size).toBe(0);
});

test('a delete keeps the progress that another record makes meanwhile', async () => {
  const device = createMemoryDevice(disk);
  const {models} = await openStores(device.storage);
  for (const lang of ['en-fr', 'en-de']) {
    await models.putRecord({lang, status: 'downloading', progress: 0});
  }
  device.storage.removeMany = async () =>
    models.patchInMemory('en-fr', {progress: 40});
  await models.deleteRecords(['en-de']);

  expect(models.listRecords()).toMatchObject([{lang: 'en-fr', progress: 40}]);
});

test('a failed write rejects and leaves the records unchanged', async () => {
  stores = await loadStores(() => {
    throw new Error('ENOSPC');
  });

  await expect(saveRecentTitle(stores, createTitle(1))).rejects.toMatchObject({
    code: 'write_failed',
  });
  expect(listRecentIds()).toEqual([]);
});

test.each([
  ['he-IL', ['he', 'en']],
  ['en-GB', ['en']],
  ['pt-BR', ['pt-BR', 'en']],
  ['xyz', ['en']],
])('the default languages for locale %s are %j', (locale, expected) => {
  expect(getDefaultSettings(locale).defaultLanguages).toEqual(expected);
});

describe.each([
  ['truncated', value => value.slice(0, 20)],
  ['null', () => 'null'],
  ['invalid', value => value.replace('"movie"', '7')],
  ['newer-version', value => value.replace('"version":1', '"version":2')],
])('a %s record', (_description, changeValue) => {
  let key;
  let value;

  beforeEach(async () => {
    await saveRecentTitle(stores, createTitle(1));
    await saveRecentTitle(stores, createTitle(2));
    [key] = disk.values.keys();
    value = changeValue(disk.values.get(key));
    disk.values.set(key, value);
    stores = await loadStores();
  });

  test('does not affect the other records', () => {
    expect(listRecentIds()).toEqual(['tt2']);
  });

  test('is never overwritten or deleted', async () => {
    await saveRecentTitle(stores, createTitle(1));
    await stores.recents.deleteAllRecords();

    expect([...disk.values]).toEqual([[key, value]]);
  });
});
