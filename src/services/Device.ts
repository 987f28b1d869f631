import type {FileSystem} from './FileSystem';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface ArchiveEntry {
  /** Path inside the archive. Untrusted. */
  path: string;
  /** Uncompressed size declared by the archive. */
  sizeBytes: number;
}

/** Both methods reject when `archive` is corrupt or encrypted. */
export interface ZipReader {
  /** Lists files, without directories, and decompresses nothing. */
  listEntries(archive: Uint8Array): Promise<ArchiveEntry[]>;
  readEntry(archive: Uint8Array, entryPath: string): Promise<Uint8Array>;
}

export interface SharedFile {
  /** Path in FileSystem. */
  path: string;
  /** Name, with extension, under which the receiving app gets the file. */
  fileName: string;
  mimeType: string;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface ProgressNotification {
  title: string;
  body: string;
  percent: number;
}

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
  /**
   * Creates or updates the progress notification. On Android the first call
   * starts the foreground service, which needs the app in the foreground but
   * no permission. Nothing is displayed without permission.
   */
  showProgress(notification: ProgressNotification): Promise<void>;
  /** Removes the notification and stops the foreground service. */
  hideProgress(): Promise<void>;
}

export interface NetworkState {
  isOnline: boolean;
  isMetered: boolean;
}

export interface Device {
  storage: KeyValueStorage;
  fileSystem: FileSystem;
  zipReader: ZipReader;
  notifications: Notifications;
  /** Resolves when the share sheet closes, also if the viewer dismissed it. */
  shareFile(file: SharedFile): Promise<void>;
  /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
  subscribeToNetwork(listener: (state: NetworkState) => void): () => void;
  /** Returns the BCP 47 tag of the device's first language. */
  getLocale(): string;
  hideSplashScreen(): Promise<void>;
}
