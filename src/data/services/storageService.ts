import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageService } from './types';

/**
 * Neither retries nor reads back. On iOS, retrying a failed read resolves `null`, and reading after a
 * failed write returns the unsaved value, so the first rejection is the only reliable signal.
 */
export const storageService: StorageService = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
