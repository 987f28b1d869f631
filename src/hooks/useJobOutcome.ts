import {useEffect, useEffectEvent} from 'react';
import {isJobActive} from '../core/jobProgress';
import type {TranslationJob} from '../types/translation';
import {useCore} from './useCore';

/** Calls `onFinish` once for each job that ends while the component is mounted. */
export function useJobOutcome(onFinish: (job: TranslationJob) => void): void {
  const {jobs} = useCore().stores;
  const handleFinish = useEffectEvent(onFinish);

  useEffect(
    () =>
      jobs.state.subscribe((_currentJobs, previousJobs) => {
        for (const {id} of previousJobs.filter(isJobActive)) {
          const job = jobs.findRecord(id);
          if (job && !isJobActive(job)) {
            handleFinish(job);
          }
        }
      }),
    [jobs],
  );
}
