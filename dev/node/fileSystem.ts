import {createWriteStream, existsSync} from 'node:fs';
import * as fs from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import type {ReadableStream} from 'node:stream/web';
import type {FileSystem} from '../../src/services/FileSystem';

/** Returns a FileSystem whose paths are relative to `rootDirectory`. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const resolvePath = (path: string) => join(rootDirectory, path);

  /** Creates the parent directories of `path` and returns its resolved form. */
  async function prepareDestination(path: string): Promise<string> {
    await fs.mkdir(dirname(resolvePath(path)), {recursive: true});
    return resolvePath(path);
  }

  return {
    readText: path => fs.readFile(resolvePath(path), 'utf8'),
    async writeText(path, text) {
      await fs.writeFile(await prepareDestination(path), text);
    },
    async moveFile(sourcePath, destinationPath) {
      const destination = await prepareDestination(destinationPath);
      await fs.rename(resolvePath(sourcePath), destination);
    },
    deletePath: path =>
      fs.rm(resolvePath(path), {recursive: true, force: true}),
    hasFile: async path => existsSync(resolvePath(path)),
    getFileSize: async path => (await fs.stat(resolvePath(path))).size,
    async getFreeBytes() {
      await fs.mkdir(rootDirectory, {recursive: true});
      const {bavail, bsize} = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    async downloadFile(url, path, {onProgress, signal}) {
      const destination = await prepareDestination(path);
      const {body, headers, status} = await fetch(url, {
        headers: {'Accept-Encoding': 'identity'},
        signal,
      });
      const chunks = Readable.from((body as ReadableStream | null) ?? []);
      const contentLength = headers.get('Content-Length');
      const totalBytes = contentLength ? Number(contentLength) : undefined;
      let receivedBytes = 0;
      chunks.on('data', (chunk: Uint8Array) => {
        receivedBytes += chunk.length;
        onProgress(receivedBytes, totalBytes);
      });
      await pipeline(chunks, createWriteStream(destination));
      return {statusCode: status, totalBytes};
    },
  };
}
