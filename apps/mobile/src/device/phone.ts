import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import SqliteStore from 'expo-sqlite/kv-store';

import { apiUrl } from './api-url';
import { appleId } from './apple-sign-in';
import { beep } from './beeps';
import { camera } from './camera';
import { captureView } from './capture-view';
import { clipFiles } from './clip-files';
import { confirm } from './confirm';
import { startCrashReports } from './crash-reports';
import { csvFiles } from './csv-files';
import { DayPicker } from './day-picker';
import type { Device } from './device';
import { celebrate } from './haptics';
import { keepAwake } from './keep-awake';
import { keychain } from './keychain';
import { watchNetwork } from './network';
import { shareFile } from './share-sheet';
import { videoFolder } from './video-files';
import { pickVideo } from './video-library';

export const phone: Device = {
  apiUrl,
  keychain,
  storage: AsyncStorage,
  cache: SqliteStore,
  watchNetwork,
  keepAwake,
  confirm,
  captureView,
  shareFile,
  csvFiles,
  clipFiles,
  appleId,
  reportError: startCrashReports(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
  camera,
  beep,
  pickVideo,
  videoFolder,
  DayPicker,
  celebrate,
  openSettings,
};
