import * as SecureStore from "expo-secure-store";

import type { KeyValueStorage } from "@/services/platform";
import { STORAGE_KEYS } from "@/services/storage/storage-keys";

/** Background syncs run while the phone is locked. An update keeps an item's accessibility, so the first write decides it. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives the app. A marker in `appStorage` makes deleting the app sign the user out. */
export function createSecureStorage(appStorage: KeyValueStorage): KeyValueStorage {
  const removeItem = (key: string): Promise<void> => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS);
  return {
    async getItem(key) {
      // The keychain is read first: it rejects before the first unlock, when the marker is unreadable too.
      const value = await SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS);
      if (value === null || (await appStorage.getItem(STORAGE_KEYS.installationMarker)) !== null) return value;
      await removeItem(key);
      return null;
    },
    async setItem(key, value) {
      await appStorage.setItem(STORAGE_KEYS.installationMarker, "true");
      await SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS);
    },
    removeItem,
  };
}
