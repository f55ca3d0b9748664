/** Holds immutable files under names that the server generates. Every method rejects when the store fails. */
export type MediaStore = {
  /** Names the store and the variable that selects it, for error messages. */
  description: string;
  /** Works before `initialize`, and changes nothing in the store. */
  hasFile(name: string): Promise<boolean>;
  /** Prepares the store for the methods below. Idempotent. */
  initialize?(): Promise<void>;
  /** Resolves once the file is durable. A reader never observes a partial file. */
  writeFile(name: string, bytes: Buffer): Promise<void>;
  /** Returns null for an unknown `name`. */
  readFile(name: string): Promise<Buffer | null>;
  /** Takes at most 1,000 names, and ignores unknown ones. */
  removeFiles(names: string[]): Promise<void>;
  /** Removes the remains of writes that a crash interrupted, for a store that can have any. */
  removeIncompleteWrites?(startedBefore: Date): Promise<void>;
};
