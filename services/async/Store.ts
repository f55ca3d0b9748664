export type Unsubscribe = () => void;

export interface ReadableStore<T> {
  getValue: () => T;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** An observable value, compatible with `useSyncExternalStore`. */
export class Store<T> implements ReadableStore<T> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: T) {}

  readonly getValue = (): T => this.value;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  setValue(value: T): void {
    if (Object.is(value, this.value)) return;
    this.value = value;
    for (const listener of [...this.listeners]) listener();
  }
}
