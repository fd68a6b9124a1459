import { apiUrl } from '@/device/api-url';
import type { Device } from '@/device/device';

import { downloadFile } from './download-file';
import { browserStore } from './key-value-store';
import { watchNetwork } from './network';

/** What a browser can offer in place of a phone, so that the screens can be looked at. */
export const browser: Device = {
  // Automated runs share one bundle, and each points it at a server of its own.
  apiUrl: localStorage.getItem('api-url') ?? apiUrl,
  keychain: browserStore('keychain'),
  storage: browserStore('storage'),
  cache: browserStore('cache'),
  watchNetwork,
  confirm: ({ title, message }) => Promise.resolve(window.confirm(`${title}\n\n${message}`)),
  shareFile: downloadFile,
};
