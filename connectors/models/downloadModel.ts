import sumBy from 'lodash/sumBy';
import {runWithTimeout, throwIfAborted} from '../../src/services/abort';
import {AppError, ServiceError, StorageError} from '../../src/services/errors';
import {
  TEMP_DIRECTORY,
  type FileDownloadOptions,
  type FileSystem,
} from '../../src/services/FileSystem';
import {ModelError} from '../../src/translation/engine/ModelError';
import {
  CONFIG_FILE,
  DATA_FILES,
  getModelDirectory,
  modelConfigSchema,
  type ModelConfig,
} from '../../src/translation/engine/modelFiles';
import {fetchJson, HttpStatusError} from '../http';

interface DownloadOptions {
  address: string;
  fileSystem: FileSystem;
  /** `fraction` is the share of the model's bytes that is stored, from 0 to 1. */
  onProgress(fraction: number): void;
  signal?: AbortSignal;
}

interface RemoteFile {
  url: string;
  /** Destination in FileSystem. */
  path: string;
  sizeBytes: number;
}

function createStatusError(fileName: string, statusCode: number): ModelError {
  return new ModelError(
    statusCode === 404 ? 'model_not_hosted' : 'download_refused',
    `Request for "${fileName}" returned HTTP ${statusCode}.`,
  );
}

async function fetchConfig(
  modelUrl: string,
  signal?: AbortSignal,
): Promise<ModelConfig> {
  const body = await runWithTimeout(
    requestSignal => fetchJson(`${modelUrl}/${CONFIG_FILE}`, requestSignal),
    signal,
  ).catch((error: unknown) => {
    if (error instanceof HttpStatusError) {
      throw createStatusError(CONFIG_FILE, error.statusCode);
    }
    throw error instanceof ServiceError
      ? new ModelError('download_interrupted', error.message)
      : error;
  });
  const result = modelConfigSchema.safeParse(body);
  if (!result.success) {
    const message = `${CONFIG_FILE} is invalid: ${result.error.message}`;
    throw new ModelError('unexpected_content', message);
  }
  return result.data;
}

async function isDownloaded(
  {path, sizeBytes}: RemoteFile,
  fileSystem: FileSystem,
): Promise<boolean> {
  return (
    (await fileSystem.hasFile(path)) &&
    (await fileSystem.getFileSize(path)) === sizeBytes
  );
}

/** Downloads to TEMP_DIRECTORY and then renames, so a file at `path` is always complete. */
async function downloadFile(
  {url, path, sizeBytes}: RemoteFile,
  fileSystem: FileSystem,
  options: FileDownloadOptions,
): Promise<void> {
  const partialPath = `${TEMP_DIRECTORY}/${path}`;
  try {
    const {statusCode, totalBytes} = await fileSystem
      .downloadFile(url, partialPath, options)
      .catch(() => {
        // The original error is omitted because it may contain the address.
        const message = `Transfer of "${path}" failed.`;
        throw new ModelError('download_interrupted', message);
      });
    if (statusCode !== 200) {
      throw createStatusError(path, statusCode);
    }
    const receivedBytes = await fileSystem.getFileSize(partialPath);
    if (receivedBytes !== sizeBytes) {
      const isWholeResponse = receivedBytes === totalBytes;
      throw new ModelError(
        isWholeResponse ? 'unexpected_content' : 'download_interrupted',
        `"${path}" has ${receivedBytes} bytes, expected ${sizeBytes}.`,
      );
    }
    await fileSystem.deletePath(path);
    await fileSystem.moveFile(partialPath, path);
  } finally {
    await fileSystem.deletePath(partialPath);
  }
}

async function downloadMissingFiles(
  lang: string,
  {address, fileSystem, onProgress, signal}: DownloadOptions,
): Promise<number> {
  const modelUrl = `${address}/opus-mt-${lang}`;
  const directory = getModelDirectory(lang);
  const config = await fetchConfig(modelUrl, signal);
  const files = DATA_FILES.map((name): RemoteFile => ({
    url: `${modelUrl}/${name}`,
    path: `${directory}/${name}`,
    sizeBytes: config.file_sizes[name],
  }));
  const totalBytes = sumBy(files, file => file.sizeBytes);

  let storedBytes = 0;
  for (const file of files) {
    const reportProgress = (receivedBytes: number) => {
      const fileBytes = Math.min(receivedBytes, file.sizeBytes);
      onProgress((storedBytes + fileBytes) / totalBytes);
    };
    if (!(await isDownloaded(file, fileSystem))) {
      await downloadFile(file, fileSystem, {
        onProgress: reportProgress,
        signal,
      });
    }
    storedBytes += file.sizeBytes;
  }
  const configPath = `${directory}/${CONFIG_FILE}`;
  await fileSystem.writeText(configPath, JSON.stringify(config));
  return totalBytes;
}

/**
 * Stores the files of the model `lang` that are not stored yet, and resolves to
 * the model's size in bytes. Rejects with AppError or AbortError.
 */
export async function downloadModel(
  lang: string,
  options: DownloadOptions,
): Promise<number> {
  try {
    return await downloadMissingFiles(lang, options);
  } catch (error) {
    throwIfAborted(options.signal);
    throw error instanceof AppError
      ? error
      : new StorageError(getModelDirectory(lang), error);
  }
}
