import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { SecureStore } from '@/services/device/secureStore';

/** With the default accessibility, an iOS backup would carry the value to another device. */
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  getSecret: (name) => getItemAsync(name, OPTIONS),
  setSecret: (name, value) => setItemAsync(name, value, OPTIONS),
  deleteSecret: (name) => deleteItemAsync(name, OPTIONS),
};
