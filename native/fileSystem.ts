import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose, utf8toStringLoose} from '@exodus/bytes/utf8.js';
import RNFS from 'react-native-fs';
import {
  AbortError,
  REQUEST_TIMEOUT_MS,
  throwIfAborted,
} from '../src/services/abort';
import type {
  FileDownloadOptions,
  FileDownloadResult,
  FileSystem,
} from '../src/services/FileSystem';

const READ_TIMEOUT_MS = 30_000;
/** Without an interval, Android emits one progress event per 8 KB. */
const PROGRESS_INTERVAL_MS = 250;

/** Converts a FileSystem path to the absolute path that native libraries require. */
export function resolveStoragePath(relativePath: string): string {
  if (relativePath.split('/').includes('..')) {
    throw new Error(`relativePath "${relativePath}" has a ".." segment.`);
  }
  return `${RNFS.DocumentDirectoryPath}/${relativePath}`;
}

/** Every file is created through this function, so iOS backs up none of them. */
async function createParentDirectory(path: string): Promise<void> {
  const parentPath = path.split('/').slice(0, -1).join('/');
  await RNFS.mkdir(resolveStoragePath(parentPath), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

/** Creates or replaces the file at `path`. */
export async function writeFile(
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  await createParentDirectory(path);
  await RNFS.writeFile(resolveStoragePath(path), toBase64(bytes), 'base64');
}

async function getFileSize(path: string): Promise<number> {
  const {size} = await RNFS.stat(resolveStoragePath(path));
  return size;
}

export async function readFile(path: string): Promise<Uint8Array> {
  return fromBase64(await RNFS.readFile(resolveStoragePath(path), 'base64'));
}

async function deletePath(path: string): Promise<void> {
  const absolutePath = resolveStoragePath(path);
  try {
    await RNFS.unlink(absolutePath);
  } catch (error) {
    // Android has no error code for a missing path.
    if (await RNFS.exists(absolutePath)) {
      throw error;
    }
  }
}

async function downloadFile(
  url: string,
  path: string,
  {onProgress, signal}: FileDownloadOptions,
): Promise<FileDownloadResult> {
  await createParentDirectory(path);
  throwIfAborted(signal);

  return new Promise((resolve, reject) => {
    let totalBytes: number | undefined;
    let hasFailed = false;

    const {jobId, promise} = RNFS.downloadFile({
      fromUrl: url,
      toFile: resolveStoragePath(path),
      // Keeps Content-Length equal to the size of the saved file.
      headers: {'Accept-Encoding': 'identity'},
      connectionTimeout: REQUEST_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin({contentLength}) {
        totalBytes = contentLength >= 0 ? contentLength : undefined;
      },
      progress: ({bytesWritten}) => reportProgress(bytesWritten),
      // When an interrupted transfer is resumable, iOS never settles `promise`.
      resumable: () =>
        failDownload(new Error(`Download to path "${path}" was interrupted.`)),
    });

    function reportProgress(receivedBytes: number) {
      if (!hasFailed) {
        onProgress(receivedBytes, totalBytes);
      }
    }

    function failDownload(error: unknown) {
      hasFailed = true;
      signal?.removeEventListener('abort', abortDownload);
      reject(error);
    }

    function abortDownload() {
      RNFS.stopDownload(jobId);
      failDownload(new AbortError());
    }

    signal?.addEventListener('abort', abortDownload);
    promise
      .then(({statusCode, bytesWritten}) => {
        signal?.removeEventListener('abort', abortDownload);
        reportProgress(bytesWritten);
        resolve({statusCode, totalBytes});
      })
      .catch(failDownload);
  });
}

export const fileSystem: FileSystem = {
  // The library's own UTF-8 codec throws on a lone surrogate or an invalid byte.
  readText: async path => utf8toStringLoose(await readFile(path)),
  writeText: (path, text) => writeFile(path, utf8fromStringLoose(text)),
  async moveFile(sourcePath, destinationPath) {
    await createParentDirectory(destinationPath);
    await RNFS.moveFile(
      resolveStoragePath(sourcePath),
      resolveStoragePath(destinationPath),
    );
  },
  deletePath,
  hasFile: async path => RNFS.exists(resolveStoragePath(path)),
  getFileSize,
  async getFreeBytes() {
    const {freeSpace} = await RNFS.getFSInfo();
    return freeSpace;
  },
  downloadFile,
};
