import { useSyncExternalStore } from "react";

import type { ReadableStore } from "@/services/async/Store";

export function useStore<T>(store: ReadableStore<T>): T {
  return useSyncExternalStore(store.subscribe, store.getValue);
}
