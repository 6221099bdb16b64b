import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItem,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStore } from '../services/services.ts';

/** Keeps the token out of an iOS backup, which would carry it to another phone. */
const THIS_PHONE_ONLY = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  getItem,
  setItemAsync: (key, value) => setItemAsync(key, value, THIS_PHONE_ONLY),
  deleteItemAsync,
};
