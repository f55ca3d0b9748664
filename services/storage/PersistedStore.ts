import type * as z from "zod";

import { SerialQueue } from "@/services/async/SerialQueue";
import { Store, type ReadableStore, type Unsubscribe } from "@/services/async/Store";
import type { KeyValueStorage } from "@/services/platform";

import { readJsonItem, writeJsonItem } from "./json-storage";

/** An observable value stored as one JSON item. A change is published only after it is written. */
export class PersistedStore<T> implements ReadableStore<T> {
  private readonly store: Store<T>;
  private readonly queue = new SerialQueue();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: z.ZodType<NonNullable<T>>,
    /** Also replaces an item that does not match `schema`. */
    private readonly defaultValue: T,
  ) {
    this.store = new Store(defaultValue);
  }

  readonly getValue = (): T => this.store.getValue();

  readonly subscribe = (listener: () => void): Unsubscribe => this.store.subscribe(listener);

  restoreValue(): Promise<void> {
    return this.queue.runTask(async () =>
      this.store.setValue((await readJsonItem(this.storage, this.key, this.schema)) ?? this.defaultValue),
    );
  }

  updateValue(update: (value: T) => T): Promise<void> {
    return this.queue.runTask(async () => {
      const value = update(this.getValue());
      const json = JSON.stringify(value);
      if (json === JSON.stringify(this.getValue())) return;
      await writeJsonItem(this.storage, this.key, json === JSON.stringify(this.defaultValue) ? null : value);
      this.store.setValue(value);
    });
  }

  /** Has no effect while the value is null. */
  updateFields(fields: Partial<NonNullable<T>>): Promise<void> {
    return this.updateValue((value) => value && { ...value, ...fields });
  }

  resetValue(): Promise<void> {
    return this.updateValue(() => this.defaultValue);
  }
}
