import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
} from '@notifee/react-native';
import pLimit from 'p-limit';
import {AppState, Linking, Platform} from 'react-native';
import type {
  Notifications,
  PermissionStatus,
  ProgressNotification,
} from '../src/services/Device';

const NOTIFICATION_ID = 'translation-progress';

/**
 * `stopForegroundService` resolves before the service has stopped. A restart in
 * that interval makes notifee skip `startForeground`, and Android kills the app.
 */
const SERVICE_STOP_DELAY_MS = 500;

const PERMISSION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
  // Android also reports DENIED before the first request.
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
};

/** Runs operations in call order. In parallel, an update could complete after the removal. */
const enqueueOperation = pLimit(1);

async function getPermission(): Promise<PermissionStatus> {
  const settings = await notifee.getNotificationSettings();
  return PERMISSION_STATUSES[settings.authorizationStatus];
}

async function requestPermission(): Promise<PermissionStatus> {
  const settings = await notifee.requestPermission({
    badge: false,
    carPlay: false,
    sound: false,
  });
  return PERMISSION_STATUSES[settings.authorizationStatus];
}

async function displayServiceNotification({
  title,
  body,
  percent,
}: ProgressNotification): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'translation',
    name: 'Translation progress',
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body,
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC,
      ],
      smallIcon: 'ic_notification',
      progress: {current: Math.round(percent), max: 100},
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: {id: 'default'},
    },
  });
}

/** The notification belongs to a foreground service, which keeps the process running. */
function createAndroidNotifications(): Notifications {
  // JavaScript timers run in the background only while `serviceTask` is pending.
  let serviceTask: Promise<void> | undefined;
  let finishServiceTask: () => void;
  notifee.registerForegroundService(async () => serviceTask);

  async function startOrUpdateService(notification: ProgressNotification) {
    serviceTask ??= new Promise(resolve => {
      finishServiceTask = resolve;
    });
    await displayServiceNotification(notification);
  }

  async function stopService() {
    if (!serviceTask) {
      return;
    }
    await notifee.stopForegroundService();
    await new Promise<void>(resolve =>
      setTimeout(resolve, SERVICE_STOP_DELAY_MS),
    );
    finishServiceTask();
    serviceTask = undefined;
  }

  return {
    getPermission,
    requestPermission,
    openSettings: () => notifee.openNotificationSettings(),
    showProgress: notification =>
      enqueueOperation(startOrUpdateService, notification),
    hideProgress: () => enqueueOperation(stopService),
  };
}

/** iOS suspends a background app, so the notification asks the viewer to return. */
function createIosNotifications(): Notifications {
  let latestProgress: ProgressNotification | undefined;

  async function syncNotification() {
    const progress = latestProgress;
    if (!progress || AppState.currentState !== 'background') {
      await notifee.cancelDisplayedNotification(NOTIFICATION_ID);
    } else if ((await getPermission()) === 'granted') {
      await notifee.displayNotification({
        id: NOTIFICATION_ID,
        title: progress.title,
        subtitle: progress.body,
        body: 'Open Cuelight to keep translating.',
        // A passive notification shows no banner and does not wake the screen.
        ios: {interruptionLevel: 'passive'},
      });
    }
  }

  function setProgress(progress: ProgressNotification | undefined) {
    latestProgress = progress;
    return enqueueOperation(syncNotification);
  }

  AppState.addEventListener('change', () => enqueueOperation(syncNotification));
  // Removes the notification of a process that was terminated while suspended.
  enqueueOperation(syncNotification);

  return {
    getPermission,
    requestPermission,
    openSettings: () => Linking.openSettings(),
    showProgress: setProgress,
    hideProgress: () => setProgress(undefined),
  };
}

// notifee requires a handler. A press only opens the app, which needs no code.
notifee.onBackgroundEvent(async () => {});

export const notifications =
  Platform.OS === 'android'
    ? createAndroidNotifications()
    : createIosNotifications();
