import { Store } from "@/services/async/Store";
import type { KeyValueStorage } from "@/services/platform";

const DEVICE_KEY_PREFIX = "device.";
const SECURE_KEY_PREFIX = "secure.";

/** State of the simulated operating system. It is read synchronously, so that it applies from the app's first call. */
export function createDeviceStore<T extends object>(name: string, defaultValue: T): Store<T> {
  const key = DEVICE_KEY_PREFIX + name;
  const store = new Store<T>({ ...defaultValue, ...JSON.parse(localStorage.getItem(key) ?? "{}") });
  store.subscribe(() => localStorage.setItem(key, JSON.stringify(store.getValue())));
  return store;
}

export const secureStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
};
