import {EventEmitter} from 'node:events';
import {vi} from 'vitest';

/** Imports native/notifications.ts with notifee's own JavaScript and a mock of its native module. */
export async function loadNotifications(platform, authorizationStatus = 1) {
  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    cancelDisplayedNotification: vi.fn(async () => {}),
    createChannel: vi.fn(async () => {}),
    displayNotification: vi.fn(async () => {}),
    getNotificationSettings: vi.fn(async () => ({authorizationStatus})),
    openNotificationSettings: vi.fn(async () => {}),
    requestPermission: vi.fn(async () => ({authorizationStatus})),
    stopForegroundService: vi.fn(async () => {}),
  };
  const headlessTasks = new Map();
  const appStateEvents = new EventEmitter();
  const AppState = {
    currentState: 'active',
    addEventListener: (name, listener) => appStateEvents.on(name, listener),
  };
  const Linking = {openSettings: vi.fn()};

  vi.resetModules();
  vi.stubGlobal('__DEV__', true);
  vi.doMock(
    '@notifee/react-native',
    () => import('@notifee/react-native/src/index'),
  );
  vi.doMock('react-native/Libraries/vendor/emitter/EventEmitter', () => ({
    default: EventEmitter,
  }));
  vi.doMock('react-native', () => ({
    AppRegistry: {
      registerHeadlessTask: (name, getTask) => headlessTasks.set(name, getTask),
    },
    AppState,
    Linking,
    NativeEventEmitter: EventEmitter,
    NativeModules: {NotifeeApiModule: nativeModule},
    Platform: {OS: platform},
  }));
  const {notifications} = await import('../../../native/notifications');
  await flushPromises();

  return {
    notifications,
    nativeModule,
    Linking,
    async setAppState(state) {
      AppState.currentState = state;
      appStateEvents.emit('change', state);
      await flushPromises();
    },
    /** Runs the task as Android does after starting the service. */
    runServiceTask() {
      const getTask = headlessTasks.get(
        'app.notifee.foreground-service-headless-task',
      );
      return getTask()({notification: {}});
    },
  };
}

/** Requires fake timers. */
export async function flushPromises() {
  await vi.advanceTimersByTimeAsync(0);
}
