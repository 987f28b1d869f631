import {beforeEach, expect, test, vi} from 'vitest';
import {storage} from '../../native/storage';

vi.mock('@react-native-async-storage/async-storage', () => {
  const values = new Map();

  function bindKeys(keys) {
    if (keys.length > 999) {
      throw new Error('too many SQL variables');
    }
    return keys;
  }

  return {
    createAsyncStorage: () => ({
      getAllKeys: async () => [...values.keys()],
      getMany: async keys =>
        Object.fromEntries(
          bindKeys(keys).map(key => [key, values.get(key) ?? null]),
        ),
      setItem: async (key, value) => values.set(key, value),
      removeMany: async keys =>
        bindKeys(keys).forEach(key => values.delete(key)),
    }),
  };
});

const ENTRIES = Array.from({length: 2000}, (_, index) => [
  `key${index}`,
  `value${index}`,
]);
const KEYS = ENTRIES.map(([key]) => key);

beforeEach(async () => {
  await Promise.all(ENTRIES.map(([key, value]) => storage.setItem(key, value)));
});

test('reads more keys than one SQLite query accepts', async () => {
  expect(await storage.getMany(KEYS)).toEqual(Object.fromEntries(ENTRIES));
});

test('removes more keys than one SQLite query accepts', async () => {
  await storage.removeMany(KEYS.slice(1));
  expect(await storage.getAllKeys()).toEqual(['key0']);
});
