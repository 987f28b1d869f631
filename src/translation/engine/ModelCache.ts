import pLimit from 'p-limit';
import {AbortError, throwIfAborted} from '../../services/abort';
import type {MarianModel} from './MarianModel';

/** Keeps at most one model in memory and runs one task on it at a time. */
export class ModelCache {
  private readonly enqueueTask = pLimit(1);
  private entry?: {lang: string; model: MarianModel};

  constructor(
    private readonly loadModel: (lang: string) => Promise<MarianModel>,
  ) {}

  /** Rejects as soon as `signal` aborts, also while `task` is still queued. */
  runWithModel<Result>(
    lang: string,
    task: (model: MarianModel) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const handleAbort = () => reject(new AbortError());
      throwIfAborted(signal);
      signal?.addEventListener('abort', handleAbort);
      this.enqueueTask(async () => {
        throwIfAborted(signal);
        return task(await this.getModel(lang));
      })
        .then(resolve, reject)
        .finally(() => signal?.removeEventListener('abort', handleAbort));
    });
  }

  /** Frees the model after the tasks that are already queued. */
  releaseModel(): Promise<void> {
    return this.enqueueTask(() => this.evictEntry());
  }

  private async getModel(lang: string): Promise<MarianModel> {
    if (this.entry?.lang !== lang) {
      await this.evictEntry();
      this.entry = {lang, model: await this.loadModel(lang)};
    }
    return this.entry.model;
  }

  private async evictEntry(): Promise<void> {
    const model = this.entry?.model;
    this.entry = undefined;
    await model?.releaseSessions();
  }
}
