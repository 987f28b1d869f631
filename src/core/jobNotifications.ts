import throttle from 'lodash/throttle';
import {getLanguageName} from '../languages/languages';
import type {Notifications} from '../services/Device';
import {logNonFatalError} from '../services/errors';
import {SETTINGS_ID, type Stores} from '../store/openStores';
import {updateSettings} from '../store/settings';
import {getJobPercent, isJobActive} from './jobProgress';

const UPDATE_INTERVAL_MS = 1000;

function hasAskedPermission(stores: Stores): boolean {
  return stores.settings.findRecord(SETTINGS_ID)?.notifAsked === true;
}

export async function askPermission(
  stores: Stores,
  notifications: Notifications,
): Promise<void> {
  await updateSettings(stores, {notifAsked: true});
  await notifications.requestPermission();
}

/**
 * Mirrors the running job in a notification, and asks for permission when the
 * first job starts. It only observes jobs, so no failure here can affect one.
 */
export function startJobNotifications(
  stores: Stores,
  notifications: Notifications,
): void {
  const showRunningJob = throttle(() => {
    const job = stores.jobs
      .listRecords()
      .find(({status}) => status === 'running');
    const file = job && stores.files.findRecord(job.fileId);
    if (job && file) {
      notifications
        .showProgress({
          title: `Translating ${file.titleName} into ${getLanguageName(job.targetLang)}`,
          body: `${job.doneCues} / ${job.totalCues} cues`,
          percent: getJobPercent(job),
        })
        .catch(logNonFatalError);
    }
  }, UPDATE_INTERVAL_MS);

  let isShowing = false;
  stores.jobs.state.subscribe(jobs => {
    if (jobs.some(({status}) => status === 'running')) {
      showRunningJob();
      if (!isShowing && !hasAskedPermission(stores)) {
        askPermission(stores, notifications).catch(logNonFatalError);
      }
      isShowing = true;
    } else if (isShowing && !jobs.some(isJobActive)) {
      isShowing = false;
      showRunningJob.cancel();
      notifications.hideProgress().catch(logNonFatalError);
    }
  });
}
