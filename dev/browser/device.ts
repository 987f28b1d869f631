import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Device, Notifications} from '../../src/services/Device';
import {zipReader} from '../zipReader';
import {fileSystem, readBlob} from './fileSystem';

const PERMISSION_KEY = 'cuelight-notification-permission';
const PAGE_TITLE = document.title;

/** Shows progress in the tab's title, which stays visible while the tab is in the background. */
const notifications: Notifications = {
  async getPermission() {
    return localStorage.getItem(PERMISSION_KEY) ? 'granted' : 'undetermined';
  },
  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  async openSettings() {
    console.info('On a phone, this opens the system notification settings.');
  },
  async showProgress({title, percent}) {
    document.title = `${percent}% · ${title}`;
  },
  async hideProgress() {
    document.title = PAGE_TITLE;
  },
};

export const browserDevice: Device = {
  storage: createAsyncStorage('cuelight'),
  fileSystem,
  zipReader,
  notifications,
  getLocale: () => navigator.language,
  hideSplashScreen: () => Promise.resolve(),

  async shareFile({path, fileName}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await readBlob(path));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  subscribeToNetwork(listener) {
    const reportState = () =>
      listener({isOnline: navigator.onLine, isMetered: false});
    const controller = new AbortController();
    window.addEventListener('online', reportState, {signal: controller.signal});
    window.addEventListener('offline', reportState, {
      signal: controller.signal,
    });
    reportState();
    return () => controller.abort();
  },
};
