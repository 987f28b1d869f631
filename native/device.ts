import type {Device} from '../src/services/Device';
import {fileSystem} from './fileSystem';
import {getLocale} from './locale';
import {subscribeToNetwork} from './network';
import {notifications} from './notifications';
import {shareFile} from './shareFile';
import {hideSplashScreen} from './splashScreen';
import {storage} from './storage';
import {zipReader} from './zipReader';

export const device: Device = {
  storage,
  fileSystem,
  zipReader,
  notifications,
  shareFile,
  subscribeToNetwork,
  getLocale,
  hideSplashScreen,
};
