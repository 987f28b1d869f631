import axios from 'axios';
import {createStore, del, delMany, get, keys, set} from 'idb-keyval';
import type {FileSystem} from '../../src/services/FileSystem';

/** Blobs by path. */
const blobStore = createStore('cuelight-files', 'files');

export async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, blobStore);
  if (!blob) {
    throw new Error(`No file exists at path "${path}".`);
  }
  return blob;
}

function writeBlob(path: string, parts: BlobPart[]): Promise<void> {
  return set(path, new Blob(parts), blobStore);
}

export const fileSystem: FileSystem = {
  readText: async path => (await readBlob(path)).text(),
  writeText: (path, text) => writeBlob(path, [text]),
  hasFile: async path => (await get(path, blobStore)) !== undefined,
  getFileSize: async path => (await readBlob(path)).size,

  async moveFile(sourcePath, destinationPath) {
    await writeBlob(destinationPath, [await readBlob(sourcePath)]);
    await del(sourcePath, blobStore);
  },

  async deletePath(path) {
    const paths = await keys<string>(blobStore);
    await delMany(
      paths.filter(other => other === path || other.startsWith(`${path}/`)),
      blobStore,
    );
  },

  async getFreeBytes() {
    const {quota = 0, usage = 0} = await navigator.storage.estimate();
    return quota - usage;
  },

  async downloadFile(url, path, {onProgress, signal}) {
    const response = await axios.get<Blob>(url, {
      responseType: 'blob',
      validateStatus: null,
      signal,
      onDownloadProgress: event => onProgress(event.loaded, event.total),
    });
    await writeBlob(path, [response.data]);
    return {
      statusCode: response.status,
      totalBytes: Number(response.headers['content-length']) || undefined,
    };
  },
};
