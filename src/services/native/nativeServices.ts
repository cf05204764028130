import type { Services } from '../services';
import { DateTimePicker } from './DateTimePicker';
import { getFix } from './getFix';
import { hideSplashScreen } from './hideSplashScreen';
import { openSettings } from './openSettings';
import { openUrl } from './openUrl';
import { pickFile } from './pickFile';
import { sendFile } from './sendFile';
import { storage } from './storage';
import { writeCacheFile } from './writeCacheFile';

export const nativeServices: Services = {
  storage,
  getFix,
  writeCacheFile,
  sendFile,
  pickFile,
  openUrl,
  openSettings,
  hideSplashScreen,
  DateTimePicker,
};
