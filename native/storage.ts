import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../src/services/Device';

/** AsyncStorage binds one SQL variable per key. SQLite allows 999 before Android 12. */
const MAX_KEYS_PER_QUERY = 999;

/** The library excludes this database from iOS backups. */
const database = createAsyncStorage('cuelight');

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_QUERY) {
    batches.push(keys.slice(index, index + MAX_KEYS_PER_QUERY));
  }
  return batches;
}

export const storage: KeyValueStorage = {
  getAllKeys: () => database.getAllKeys(),
  async getMany(keys) {
    const values: Record<string, string | null> = {};
    for (const batch of splitIntoBatches(keys)) {
      Object.assign(values, await database.getMany(batch));
    }
    return values;
  },
  setItem: (key, value) => database.setItem(key, value),
  async removeMany(keys) {
    for (const batch of splitIntoBatches(keys)) {
      await database.removeMany(batch);
    }
  },
};
