import pLimit from 'p-limit';
import {AppError, logNonFatalError, StorageError} from '../services/errors';
import type {FileSystem} from '../services/FileSystem';
import type {Stores} from '../store/openStores';
import {serializeSubtitle, type SubtitleDocument} from '../subtitles/document';
import {parseSubtitle} from '../subtitles/parseSubtitle';
import type {SubtitleFile} from '../types/subtitle';
import {createLocalPath} from './fileNames';

type FileMetadata = Omit<
  SubtitleFile,
  'format' | 'localPath' | 'sizeBytes' | 'cueCount' | 'createdAt'
>;

/**
 * Keeps subtitle files and their records consistent. Every change is journaled
 * first, and the write or removal of the record is its commit point: a journaled
 * file without a record is deleted, immediately or at the next start.
 */
export class Library {
  private readonly changeQueue = pLimit(1);

  constructor(
    private readonly stores: Stores,
    private readonly fileSystem: FileSystem,
  ) {}

  /** Returns the existing file, unchanged, when `metadata.id` is already saved. */
  saveFile(
    metadata: FileMetadata,
    document: SubtitleDocument,
  ): Promise<SubtitleFile> {
    return this.changeQueue(async () => {
      const existingFile = this.stores.files.findRecord(metadata.id);
      if (existingFile) {
        return existingFile;
      }
      const {format, cues} = document;
      const localPath = createLocalPath({...metadata, format});
      return this.runJournaled(localPath, async () => {
        await this.fileSystem.writeText(localPath, serializeSubtitle(document));
        const file: SubtitleFile = {
          ...metadata,
          format,
          localPath,
          sizeBytes: await this.fileSystem.getFileSize(localPath),
          cueCount: cues.length,
          createdAt: new Date().toISOString(),
        };
        await this.stores.files.putRecord(file);
        return file;
      });
    });
  }

  deleteFile(file: SubtitleFile): Promise<void> {
    return this.changeQueue(() =>
      this.runJournaled(file.localPath, () =>
        this.stores.files.deleteRecords([file.id]),
      ),
    );
  }

  async readDocument(file: SubtitleFile): Promise<SubtitleDocument> {
    if (!(await this.fileSystem.hasFile(file.localPath))) {
      throw new AppError(
        'file_missing',
        `No file exists at localPath "${file.localPath}".`,
        'This file is no longer on the device. Delete it here, then download it again.',
      );
    }
    return parseSubtitle(await this.fileSystem.readText(file.localPath));
  }

  listTranslations(file: SubtitleFile): SubtitleFile[] {
    return this.stores.files
      .listRecords()
      .filter(candidate => candidate.parentFileId === file.id);
  }

  async recoverInterruptedChanges(): Promise<void> {
    for (const {localPath} of this.stores.fileJournal.listRecords()) {
      await this.closeJournalEntry(localPath);
    }
  }

  private async runJournaled<Result>(
    localPath: string,
    change: () => Promise<Result>,
  ): Promise<Result> {
    await this.stores.fileJournal.putRecord({localPath});
    try {
      return await change();
    } catch (error) {
      throw new StorageError(localPath, error);
    } finally {
      await this.closeJournalEntry(localPath);
    }
  }

  /** A failure leaves `localPath` in the journal for the next start. */
  private async closeJournalEntry(localPath: string): Promise<void> {
    try {
      const files = this.stores.files.listRecords();
      if (!files.some(file => file.localPath === localPath)) {
        await this.fileSystem.deletePath(localPath);
      }
      await this.stores.fileJournal.deleteRecords([localPath]);
    } catch (error) {
      logNonFatalError(error);
    }
  }
}
