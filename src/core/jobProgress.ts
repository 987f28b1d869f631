import type {TranslationJob} from '../types/translation';

/** Earlier estimates mostly measure the time to load the model. */
const MIN_ELAPSED_MS = 2000;

export function isJobActive(job: TranslationJob): boolean {
  return job.status === 'queued' || job.status === 'running';
}

export function getJobPercent({doneCues, totalCues}: TranslationJob): number {
  return Math.floor((100 * doneCues) / Math.max(totalCues, 1));
}

/** Returns undefined until the job has run long enough for an estimate. */
export function estimateRemainingMs(
  job: TranslationJob,
  nowMs: number,
): number | undefined {
  const elapsedMs = nowMs - Date.parse(job.startedAt);
  if (job.doneCues === 0 || elapsedMs < MIN_ELAPSED_MS) {
    return undefined;
  }
  return (elapsedMs * (job.totalCues - job.doneCues)) / job.doneCues;
}
