import { CancellationError } from "@/services/errors/errors";
import type { EnumerableStorage, FileStorage, Platform } from "@/services/platform";

import { STORAGE_KEYS } from "./storage-keys";

const COUPLES_DIRECTORY = "couples";

type StoragePlatform = Pick<Platform, "storage" | "documentFiles" | "cacheFiles">;

function getKeyPrefix(scopeId: string): string {
  return `${STORAGE_KEYS.couplePrefix}${scopeId}.`;
}

/** The keys and files of one user in one couple. After `close`, every operation rejects, so a late response cannot recreate deleted data. */
export class ScopedStorage {
  readonly items: EnumerableStorage;
  readonly documentFiles: FileStorage;
  readonly cacheFiles: FileStorage;
  private readonly controller = new AbortController();
  private readonly pendingOperations = new Set<Promise<unknown>>();

  constructor(
    { storage, documentFiles, cacheFiles }: StoragePlatform,
    readonly scopeId: string,
  ) {
    const prefix = getKeyPrefix(scopeId);
    this.items = {
      getItem: (key) => this.runOperation(() => storage.getItem(prefix + key)),
      setItem: (key, value) => this.runOperation(() => storage.setItem(prefix + key, value)),
      removeItem: (key) => this.runOperation(() => storage.removeItem(prefix + key)),
      getAllKeys: async () =>
        (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
    };
    this.documentFiles = this.createScopedFiles(documentFiles);
    this.cacheFiles = this.createScopedFiles(cacheFiles);
  }

  /** Resolves once no operation is in progress. */
  async close(): Promise<void> {
    this.controller.abort();
    await Promise.allSettled([...this.pendingOperations]);
  }

  private createScopedFiles(files: FileStorage): FileStorage {
    const prefix = `${COUPLES_DIRECTORY}/${this.scopeId}/`;
    return {
      writeFile: (path, content) => this.runOperation(() => files.writeFile(prefix + path, content)),
      readText: (path) => this.runOperation(() => files.readText(prefix + path)),
      readBytes: (path) => this.runOperation(() => files.readBytes(prefix + path)),
      getFileUri: (path) => this.runOperation(() => files.getFileUri(prefix + path)),
      listDirectory: (path) => this.runOperation(() => files.listDirectory(prefix + path)),
      deletePath: (path) => this.runOperation(() => files.deletePath(prefix + path)),
      downloadFile: (path, request) =>
        this.runOperation(() =>
          files.downloadFile(prefix + path, {
            ...request,
            signal: AbortSignal.any([request.signal, this.controller.signal]),
          }),
        ),
    };
  }

  private async runOperation<T>(operation: () => Promise<T>): Promise<T> {
    if (this.controller.signal.aborted) throw new CancellationError(`Storage scope ${this.scopeId} is closed`);
    const result = operation();
    this.pendingOperations.add(result);
    return result.finally(() => this.pendingOperations.delete(result));
  }
}

export async function deleteScopeDirectories(files: FileStorage, retainedScopeId: string | null): Promise<void> {
  for (const scopeId of await files.listDirectory(COUPLES_DIRECTORY)) {
    if (scopeId !== retainedScopeId) await files.deletePath(`${COUPLES_DIRECTORY}/${scopeId}`);
  }
}

export async function deleteOtherScopes(
  { storage, documentFiles, cacheFiles }: StoragePlatform,
  retainedScopeId: string | null,
): Promise<void> {
  for (const key of await storage.getAllKeys()) {
    const isRetained = retainedScopeId !== null && key.startsWith(getKeyPrefix(retainedScopeId));
    if (key.startsWith(STORAGE_KEYS.couplePrefix) && !isRetained) await storage.removeItem(key);
  }
  await deleteScopeDirectories(documentFiles, retainedScopeId);
  await deleteScopeDirectories(cacheFiles, retainedScopeId);
}
