import { type ReadableStore, Store } from "@/services/async/Store";

/** Returns a store that notifies only when the result of `computeValue` changes. */
export function deriveStore<T>(sources: ReadableStore<unknown>[], computeValue: () => T): ReadableStore<T> {
  const store = new Store(computeValue());
  for (const source of sources) source.subscribe(() => store.setValue(computeValue()));
  return store;
}
