import {estimateRemainingMs} from '../../core/jobProgress';
import {
  formatCount,
  formatDuration,
  formatInteger,
  joinDetails,
} from '../../text/format';
import type {TranslationJob} from '../../types/translation';

export function describeJobProgress(job: TranslationJob): string {
  if (job.status === 'queued') {
    return 'Queued behind another translation';
  }
  const remainingMs = estimateRemainingMs(job, Date.now());
  return joinDetails(
    `${formatInteger(job.doneCues)} / ${formatCount(job.totalCues, 'cue')}`,
    remainingMs !== undefined && `about ${formatDuration(remainingMs)} left`,
  );
}
