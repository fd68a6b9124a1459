import AsyncStorage from '@react-native-async-storage/async-storage';
import SqliteStore from 'expo-sqlite/kv-store';

import { apiUrl } from './api-url';
import { confirm } from './confirm';
import type { Device } from './device';
import { keychain } from './keychain';
import { watchNetwork } from './network';
import { shareFile } from './share-sheet';

export const phone: Device = {
  apiUrl,
  keychain,
  storage: AsyncStorage,
  cache: SqliteStore,
  watchNetwork,
  confirm,
  shareFile,
};
