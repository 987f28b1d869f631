import {vi} from 'vitest';
import {zipReader} from '../../dev/zipReader';

/** The data that survives a restart. */
export function createDisk({values = {}, files = {}} = {}) {
  return {
    values: new Map(Object.entries(values)),
    files: new Map(Object.entries(files)),
  };
}

/** `beforeWrite` runs before every change to `disk` and can throw to make it fail. */
export function createMemoryDevice(disk, beforeWrite = () => {}) {
  const {values, files} = disk;

  function readFile(path) {
    if (!files.has(path)) {
      throw new Error(`No file exists at path "${path}".`);
    }
    return files.get(path);
  }

  return {
    storage: {
      getAllKeys: async () => [...values.keys()],
      getMany: async keys =>
        Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
      async setItem(key, value) {
        beforeWrite();
        values.set(key, value);
      },
      async removeMany(keys) {
        beforeWrite();
        keys.forEach(key => values.delete(key));
      },
    },
    fileSystem: {
      readText: async path => readFile(path),
      hasFile: async path => files.has(path),
      getFileSize: async path => Buffer.byteLength(readFile(path)),
      getFreeBytes: vi.fn(async () => 10e9),
      async writeText(path, text) {
        // A file write is not atomic: it can fail with half of the text on disk.
        beforeWrite();
        files.set(path, text.slice(0, text.length / 2));
        beforeWrite();
        files.set(path, text);
      },
      async moveFile(sourcePath, destinationPath) {
        beforeWrite();
        files.set(destinationPath, readFile(sourcePath));
        files.delete(sourcePath);
      },
      async deletePath(path) {
        beforeWrite();
        [...files.keys()]
          .filter(other => other === path || other.startsWith(`${path}/`))
          .forEach(other => files.delete(other));
      },
    },
    zipReader,
    notifications: {
      requestPermission: vi.fn(async () => 'granted'),
      showProgress: vi.fn(async () => {}),
      hideProgress: vi.fn(async () => {}),
    },
    subscribeToNetwork: () => () => {},
  };
}
