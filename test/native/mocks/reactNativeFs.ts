import {posix} from 'node:path';
import {vi} from 'vitest';

export const DOCUMENT_DIRECTORY = '/data/files';

/** File contents by absolute path. */
export const files = new Map();
const directories = new Set();

export function resetFileSystem() {
  files.clear();
  directories.clear();
  vi.resetAllMocks();
}

function readFile(path) {
  if (!files.has(path)) {
    throw new Error(`ENOENT: no file at path "${path}".`);
  }
  return files.get(path);
}

function createFile(path, bytes) {
  if (!directories.has(posix.dirname(path))) {
    throw new Error(`ENOENT: no parent directory of path "${path}".`);
  }
  files.set(path, bytes);
}

/** In-memory react-native-fs. Where the platforms differ, it has the stricter behaviour. */
export const reactNativeFs = {
  DocumentDirectoryPath: DOCUMENT_DIRECTORY,
  mkdir: vi.fn(async path => {
    directories.add(posix.resolve(path));
  }),
  exists: async path => files.has(path),
  stat: async path => ({size: readFile(path).length}),
  readFile: async (path, encoding) => readFile(path).toString(encoding),
  async writeFile(path, contents, encoding) {
    createFile(path, Buffer.from(contents, encoding));
  },
  async moveFile(sourcePath, destinationPath) {
    createFile(destinationPath, readFile(sourcePath));
    files.delete(sourcePath);
  },
  unlink: vi.fn(async path => {
    const matches = [...files.keys()].filter(filePath =>
      `${filePath}/`.startsWith(`${path}/`),
    );
    if (matches.length === 0) {
      throw new Error('File does not exist');
    }
    matches.forEach(filePath => files.delete(filePath));
  }),
  getFSInfo: vi.fn(),
  downloadFile: vi.fn(),
  stopDownload: vi.fn(),
};

export default reactNativeFs;
