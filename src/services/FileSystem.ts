/** Holds incomplete files. The app deletes it at every start. */
export const TEMP_DIRECTORY = 'temp';

export interface FileDownloadOptions {
  /** `totalBytes` is undefined when the response has no Content-Length. */
  onProgress(receivedBytes: number, totalBytes: number | undefined): void;
  signal?: AbortSignal;
}

export interface FileDownloadResult {
  statusCode: number;
  /** Content-Length of the response, when present. */
  totalBytes: number | undefined;
}

/**
 * The app's private storage. Paths are relative and use `/`. Methods that
 * create a file also create its parent directories.
 */
export interface FileSystem {
  /** Decodes the file as UTF-8. The result may start with a byte order mark. */
  readText(path: string): Promise<string>;
  /** Encodes `text` as UTF-8 and replaces any existing file. */
  writeText(path: string, text: string): Promise<void>;
  /** Renames a file. `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  /**
   * Streams an HTTP response to `path`. Resolves for every status code, and
   * rejects on a network error or an abort. The caller deletes a partial file.
   */
  downloadFile(
    url: string,
    path: string,
    options: FileDownloadOptions,
  ): Promise<FileDownloadResult>;
}
