import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {flushPromises, loadNotifications} from './mocks/loadNotifications';

const PROGRESS = {title: 'Translating Dune', body: '3 / 8 cues', percent: 37.5};
const DENIED = 0;

async function completeHide(notifications) {
  await Promise.all([notifications.hideProgress(), vi.runAllTimersAsync()]);
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('maps authorization status %i to %s', async (status, expected) => {
  const {notifications} = await loadNotifications('ios', status);
  expect(await notifications.getPermission()).toBe(expected);
});

test.each(['android', 'ios'])(
  'returns the result of a permission request on %s',
  async platform => {
    const {notifications} = await loadNotifications(platform, DENIED);
    expect(await notifications.requestPermission()).toBe('denied');
  },
);

describe('Android', () => {
  test('starts a dataSync foreground service without permission', async () => {
    const {notifications, nativeModule} = await loadNotifications(
      'android',
      DENIED,
    );
    await notifications.showProgress(PROGRESS);
    expect(
      nativeModule.displayNotification.mock.lastCall[0].android,
    ).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [1],
    });
  });

  test('updates the existing notification', async () => {
    const {notifications, nativeModule} = await loadNotifications('android');
    await notifications.showProgress(PROGRESS);
    await notifications.showProgress({...PROGRESS, percent: 100});
    const [[first], [second]] = nativeModule.displayNotification.mock.calls;
    expect(second).toMatchObject({
      id: first.id,
      android: {onlyAlertOnce: true, progress: {current: 100, max: 100}},
    });
  });

  test('keeps the service task pending until progress is hidden', async () => {
    const {notifications, runServiceTask} = await loadNotifications('android');
    const onTaskFinished = vi.fn();
    await notifications.showProgress(PROGRESS);
    runServiceTask().then(onTaskFinished);
    await vi.runAllTimersAsync();
    expect(onTaskFinished).not.toHaveBeenCalled();
    await completeHide(notifications);
    expect(onTaskFinished).toHaveBeenCalled();
  });

  test('finishes a service task that starts after progress is hidden', async () => {
    const {notifications, runServiceTask} = await loadNotifications('android');
    await notifications.showProgress(PROGRESS);
    await completeHide(notifications);
    await expect(runServiceTask()).resolves.toBeUndefined();
  });

  test('stops the service only after a pending start', async () => {
    const {notifications, nativeModule} = await loadNotifications('android');
    notifications.showProgress(PROGRESS);
    await completeHide(notifications);
    expect(nativeModule.stopForegroundService).toHaveBeenCalledAfter(
      nativeModule.displayNotification,
    );
  });

  test('delays a restart while the service is stopping', async () => {
    const {notifications, nativeModule} = await loadNotifications('android');
    notifications.showProgress(PROGRESS);
    notifications.hideProgress();
    notifications.showProgress(PROGRESS);
    await flushPromises();
    expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
    await vi.runAllTimersAsync();
    expect(nativeModule.displayNotification).toHaveBeenCalledTimes(2);
  });

  test('sends no stop command when the service never started', async () => {
    const {notifications, nativeModule} = await loadNotifications('android');
    await notifications.hideProgress();
    expect(nativeModule.stopForegroundService).not.toHaveBeenCalled();
  });

  test('accepts an update after a failed start', async () => {
    const {notifications, nativeModule} = await loadNotifications('android');
    nativeModule.displayNotification.mockRejectedValueOnce(
      new Error('not allowed'),
    );
    await expect(notifications.showProgress(PROGRESS)).rejects.toThrow(
      'not allowed',
    );
    await expect(notifications.showProgress(PROGRESS)).resolves.toBeUndefined();
  });

  test('opens the notification settings', async () => {
    const {notifications, nativeModule} = await loadNotifications('android');
    await notifications.openSettings();
    expect(nativeModule.openNotificationSettings).toHaveBeenCalled();
  });
});

describe('iOS', () => {
  async function showInBackground(authorizationStatus) {
    const context = await loadNotifications('ios', authorizationStatus);
    await context.notifications.showProgress(PROGRESS);
    await context.setAppState('background');
    context.nativeModule.cancelDisplayedNotification.mockClear();
    return context;
  }

  test('displays nothing in the foreground', async () => {
    const {notifications, nativeModule} = await loadNotifications('ios');
    await notifications.showProgress(PROGRESS);
    expect(nativeModule.displayNotification).not.toHaveBeenCalled();
  });

  test('displays a passive notification on entering the background', async () => {
    const {nativeModule} = await showInBackground();
    expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
      title: PROGRESS.title,
      subtitle: PROGRESS.body,
      ios: {interruptionLevel: 'passive'},
    });
  });

  test('displays nothing without permission', async () => {
    const {nativeModule} = await showInBackground(DENIED);
    expect(nativeModule.displayNotification).not.toHaveBeenCalled();
  });

  test('removes the notification on returning to the foreground', async () => {
    const {nativeModule, setAppState} = await showInBackground();
    await setAppState('active');
    expect(nativeModule.cancelDisplayedNotification).toHaveBeenCalled();
  });

  test('removes the notification when progress is hidden', async () => {
    const {notifications, nativeModule} = await showInBackground();
    await notifications.hideProgress();
    expect(nativeModule.cancelDisplayedNotification).toHaveBeenCalled();
  });

  test("removes a previous process's notification at start-up", async () => {
    const {nativeModule} = await loadNotifications('ios');
    expect(nativeModule.cancelDisplayedNotification).toHaveBeenCalled();
  });

  test("opens the app's settings", async () => {
    const {notifications, Linking} = await loadNotifications('ios');
    await notifications.openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
