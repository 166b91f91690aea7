import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { KeyValueStorage } from '../../services/system/KeyValueStorage';

/** Backed by the iOS keychain and the Android keystore. */
export function createDeviceSecretStorage(): KeyValueStorage {
  return { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };
}
