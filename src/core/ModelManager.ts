import sumBy from 'lodash/sumBy';
import {AppError, getUserMessage, logNonFatalError} from '../services/errors';
import type {FileSystem} from '../services/FileSystem';
import type {ModelInfo, ModelStore} from '../services/ModelStore';
import type {Collection} from '../store/Collection';
import {formatBytes} from '../text/format';
import type {LanguageModel} from '../types/translation';

const INTERRUPTED_MESSAGE = 'The download was interrupted.';

interface Download {
  controller: AbortController;
  completion: Promise<void>;
}

/** Keeps the model records consistent with ModelStore. */
export class ModelManager {
  private readonly downloadsByLang = new Map<string, Download>();

  constructor(
    private readonly records: Collection<LanguageModel>,
    private readonly modelStore: ModelStore,
    private readonly fileSystem: FileSystem,
  ) {}

  /**
   * Downloads those of `models` that are not ready. Rejects if they cannot be
   * started; a later failure is stored in the model's record.
   */
  async downloadModels(models: readonly ModelInfo[]): Promise<void> {
    const freeBytes = await this.fileSystem.getFreeBytes();
    const missingModels = models.filter(
      ({lang}) =>
        this.records.findRecord(lang)?.status !== 'ready' &&
        !this.downloadsByLang.has(lang),
    );
    const requiredBytes = sumBy(missingModels, model => model.sizeBytes);
    if (freeBytes < requiredBytes) {
      throw new AppError(
        'insufficient_storage',
        `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}.`,
        `Not enough free space. The download needs ${formatBytes(requiredBytes)}, and ${formatBytes(freeBytes)} is free.`,
      );
    }
    await Promise.all(missingModels.map(model => this.startDownload(model)));
  }

  /** Also stops the model's download. */
  async deleteModel(lang: string): Promise<void> {
    const download = this.downloadsByLang.get(lang);
    download?.controller.abort();
    await download?.completion;
    // The record must not say "ready" while the files are incomplete.
    await this.records.patchBestEffort(lang, {status: 'absent', progress: 0});
    await this.modelStore.deleteModel(lang);
    await this.records.deleteRecords([lang]);
  }

  async recoverInterruptedChanges(): Promise<void> {
    for (const {lang, status} of this.records.listRecords()) {
      if (status === 'downloading') {
        await this.records.patchBestEffort(lang, {
          status: 'failed',
          error: INTERRUPTED_MESSAGE,
        });
      } else if (status === 'absent') {
        await this.deleteModel(lang).catch(logNonFatalError);
      }
    }
  }

  private startDownload({lang}: ModelInfo): Promise<void> {
    const controller = new AbortController();
    const completion = this.downloadModel(lang, controller.signal).finally(() =>
      this.downloadsByLang.delete(lang),
    );
    this.downloadsByLang.set(lang, {controller, completion});
    return completion;
  }

  private async downloadModel(lang: string, signal: AbortSignal) {
    const {records, modelStore} = this;
    await records.putRecord({lang, status: 'downloading', progress: 0});
    const reportProgress = (percent: number) =>
      records.patchInMemory(lang, {progress: Math.floor(percent)});
    try {
      const {sizeBytes} = await modelStore.download(
        lang,
        reportProgress,
        signal,
      );
      await records.putRecord({
        lang,
        status: 'ready',
        progress: 100,
        sizeBytes,
      });
    } catch (error) {
      if (!signal.aborted) {
        await records.patchBestEffort(lang, {
          status: 'failed',
          error: getUserMessage(error, INTERRUPTED_MESSAGE),
        });
      }
    }
  }
}
