import mapValues from 'lodash/mapValues';
import {expect, test} from 'vitest';
import {createDisk} from '../support/memoryDevice';
import {openTestCore} from '../support/testCore';
// Every later release must open this sample. Do not edit it.
import sample from './formatVersion1.json';

function openSample() {
  const values = mapValues(sample.values, value => JSON.stringify(value));
  return openTestCore(createDisk({values, files: sample.files}));
}

test.each(Object.entries(sample.values))(
  'opens %s with all of its fields',
  async (key, {record}) => {
    const {stores} = await openSample();
    const [collectionName] = key.split('/');

    expect(stores[collectionName].listRecords()).toContainEqual(record);
  },
);

test('opens the subtitle files', async () => {
  const {stores, library} = await openSample();
  const documents = await Promise.all(
    stores.files.listRecords().map(file => library.readDocument(file)),
  );

  expect(documents.map(({cues}) => cues[0].text)).toEqual([
    'Boa noite.',
    'Good evening.',
  ]);
});
