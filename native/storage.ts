import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk';
import type {KeyValueStorage} from '../src/services/Device';

/** AsyncStorage binds one SQL variable per key. SQLite allows 999 before Android 12. */
const MAX_KEYS_PER_QUERY = 999;

/** The library excludes this database from iOS backups. */
const database = createAsyncStorage('cuelight');

export const storage: KeyValueStorage = {
  getAllKeys: () => database.getAllKeys(),
  async getMany(keys) {
    const values: Record<string, string | null> = {};
    for (const batch of chunk(keys, MAX_KEYS_PER_QUERY)) {
      Object.assign(values, await database.getMany(batch));
    }
    return values;
  },
  setItem: (key, value) => database.setItem(key, value),
  async removeMany(keys) {
    for (const batch of chunk(keys, MAX_KEYS_PER_QUERY)) {
      await database.removeMany(batch);
    }
  },
};
