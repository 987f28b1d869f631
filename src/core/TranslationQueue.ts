import throttle from 'lodash/throttle';
import pLimit from 'p-limit';
import uuid from 'react-native-uuid';
import {toLanguageRef} from '../languages/languages';
import type {Library} from '../library/Library';
import {throwIfAborted} from '../services/abort';
import {AppError, getUserMessage, logNonFatalError} from '../services/errors';
import type {RouteStep} from '../services/ModelStore';
import type {Services} from '../services/Services';
import type {Stores} from '../store/openStores';
import {translateDocument} from '../translation/translateDocument';
import type {SubtitleFile} from '../types/subtitle';
import type {LanguagePair, TranslationJob} from '../types/translation';
import {isJobActive} from './jobProgress';

const PROGRESS_INTERVAL_MS = 100;

interface Execution {
  controller: AbortController;
  /** Never rejects. */
  completion: Promise<void>;
}

/** Runs translation jobs one at a time, in the order in which they were added. */
export class TranslationQueue {
  private readonly commandQueue = pLimit(1);
  private readonly runQueue = pLimit(1);
  private readonly executionsByJobId = new Map<string, Execution>();

  constructor(
    private readonly stores: Stores,
    private readonly services: Services,
    private readonly library: Library,
  ) {}

  /** Replaces a finished job for the same file and target. Does nothing if that job is active. */
  addJob(file: SubtitleFile, pair: LanguagePair): Promise<void> {
    return this.commandQueue(async () => {
      const {jobs} = this.stores;
      const earlierJobs = jobs
        .listRecords()
        .filter(
          job => job.fileId === file.id && job.targetLang === pair.targetLang,
        );
      if (earlierJobs.some(isJobActive)) {
        return;
      }
      const steps = this.getReadyRoute(pair);
      await jobs.deleteRecords(earlierJobs.map(job => job.id));
      const job: TranslationJob = {
        id: uuid.v4(),
        fileId: file.id,
        sourceLang: pair.sourceLang,
        targetLang: pair.targetLang,
        status: 'queued',
        doneCues: 0,
        totalCues: file.cueCount,
        startedAt: new Date().toISOString(),
      };
      await jobs.putRecord(job);

      const controller = new AbortController();
      const completion = this.runQueue(() =>
        this.runJob(job, file, steps, controller.signal),
      );
      this.executionsByJobId.set(job.id, {controller, completion});
    });
  }

  /** Resolves once no matching job can read a file, use a model or save a result. */
  cancelJobs(isMatch: (job: TranslationJob) => boolean): Promise<void> {
    return this.commandQueue(async () => {
      const jobs = this.stores.jobs.listRecords().filter(isJobActive);
      await Promise.all(jobs.filter(isMatch).map(job => this.cancelJob(job)));
    });
  }

  async recoverInterruptedJobs(): Promise<void> {
    const {jobs, files} = this.stores;
    for (const job of jobs.listRecords().filter(isJobActive)) {
      await jobs.patchBestEffort(
        job.id,
        files.findRecord(job.id)
          ? {status: 'done', doneCues: job.totalCues}
          : {
              status: 'failed',
              error: 'Cuelight closed before the translation finished.',
            },
      );
    }
  }

  private async cancelJob(job: TranslationJob): Promise<void> {
    const execution = this.executionsByJobId.get(job.id);
    execution?.controller.abort();
    if (job.status === 'running') {
      await execution?.completion;
    } else {
      await this.stores.jobs.patchBestEffort(job.id, {status: 'cancelled'});
    }
  }

  private getReadyRoute({sourceLang, targetLang}: LanguagePair): RouteStep[] {
    const steps = this.services.modelCatalog.findRoute(sourceLang, targetLang);
    if (!steps || sourceLang === targetLang) {
      throw new AppError(
        'unsupported_pair',
        `No route from sourceLang "${sourceLang}" to targetLang "${targetLang}".`,
        'Choose a different target language.',
      );
    }
    const missingStep = steps.find(
      ({model}) =>
        this.stores.models.findRecord(model.lang)?.status !== 'ready',
    );
    if (missingStep) {
      throw new AppError(
        'model_not_ready',
        `Model "${missingStep.model.lang}" does not have status "ready".`,
        `Download the ${missingStep.model.name} model first.`,
      );
    }
    return steps;
  }

  private async runJob(
    job: TranslationJob,
    file: SubtitleFile,
    steps: RouteStep[],
    signal: AbortSignal,
  ): Promise<void> {
    const updateJob = (changes: Partial<TranslationJob>) =>
      this.stores.jobs.patchBestEffort(job.id, changes);
    try {
      throwIfAborted(signal);
      await updateJob({status: 'running', startedAt: new Date().toISOString()});
      await this.translateFile(job, file, steps, signal);
      await updateJob({status: 'done', doneCues: job.totalCues});
    } catch (error) {
      await updateJob(
        signal.aborted
          ? {status: 'cancelled'}
          : {status: 'failed', error: getUserMessage(error)},
      );
    }
    this.executionsByJobId.delete(job.id);
    if (this.executionsByJobId.size === 0) {
      await this.services.translator.releaseModel().catch(logNonFatalError);
    }
  }

  private async translateFile(
    job: TranslationJob,
    file: SubtitleFile,
    steps: RouteStep[],
    signal: AbortSignal,
  ): Promise<void> {
    const {translator} = this.services;
    const source = await this.library.readDocument(file);
    const onProgress = throttle(
      (doneCues: number) => this.stores.jobs.patchInMemory(job.id, {doneCues}),
      PROGRESS_INTERVAL_MS,
    );
    const document = await translateDocument(source, {
      steps,
      translator,
      signal,
      onProgress,
    }).finally(onProgress.flush);
    throwIfAborted(signal);
    await this.library.saveFile(
      {
        ...file,
        ...toLanguageRef(job.targetLang),
        id: job.id,
        release: `${file.release}.${job.targetLang}`,
        origin: 'translated',
        parentFileId: file.id,
        untranslatedCueCount: document.untranslatedCueCount,
      },
      document,
    );
  }
}
