import { apiUrl } from '@/device/api-url';
import type { Device } from '@/device/device';

import { appleId } from './apple-sign-in';
import { camera } from './camera';
import { clipFiles } from './clip-files';
import { csvFiles } from './csv-files';
import { DayPicker } from './day-picker';
import { captureView } from './capture-view';
import { downloadFile } from './download-file';
import { browserStore } from './key-value-store';
import { watchNetwork } from './network';
import { videoFolder } from './video-files';
import { pickVideo } from './video-library';

/** What a browser can offer in place of a phone, so that the screens can be looked at. */
export const browser: Device = {
  // Automated runs share one bundle, and each points it at a server of its own.
  apiUrl: localStorage.getItem('api-url') ?? apiUrl,
  keychain: browserStore('keychain'),
  storage: browserStore('storage'),
  cache: browserStore('cache'),
  watchNetwork,
  keepAwake: () => () => undefined,
  confirm: ({ title, message }) => Promise.resolve(window.confirm(`${title}\n\n${message}`)),
  captureView,
  shareFile: downloadFile,
  csvFiles,
  clipFiles,
  appleId,
  reportError: (error) => console.info('A phone would report this error:', error),
  camera,
  beep: (name) => console.info(`A phone would beep here: ${name}.`),
  pickVideo,
  videoFolder,
  DayPicker,
  celebrate: () => console.info('A phone would buzz here.'),
  openSettings: () => Promise.resolve().then(() => window.alert('A phone would open Settings.')),
};
