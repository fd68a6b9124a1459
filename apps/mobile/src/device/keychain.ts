import * as SecureStore from 'expo-secure-store';

import type { KeyValueStore } from './key-value-store';

export const keychain: KeyValueStore = {
  getItem: SecureStore.getItemAsync,
  setItem: SecureStore.setItemAsync,
  removeItem: SecureStore.deleteItemAsync,
};
