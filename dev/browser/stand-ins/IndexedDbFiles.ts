import { createStore, delMany, get, promisifyRequest, set, type UseStore } from "idb-keyval";

import { ApiError, NetworkError } from "@/services/errors/errors";
import type { Bytes, DownloadRequest, FileStorage } from "@/services/platform";

import type { BrowserNetwork } from "./BrowserNetwork";

/** Each file is one record, keyed by its path. Directories are implicit. */
export class IndexedDbFiles implements FileStorage {
  private readonly store: UseStore;
  private readonly uriByPath = new Map<string, string>();

  constructor(
    databaseName: string,
    private readonly network: BrowserNetwork,
  ) {
    this.store = createStore(databaseName, "files");
  }

  async writeFile(path: string, content: string | Bytes): Promise<void> {
    await set(path, typeof content === "string" ? new TextEncoder().encode(content) : content, this.store);
    this.uriByPath.delete(path);
  }

  async readText(path: string): Promise<string | null> {
    const bytes = await this.readBytes(path);
    return bytes && new TextDecoder().decode(bytes);
  }

  async readBytes(path: string): Promise<Bytes | null> {
    return (await get<Bytes>(path, this.store)) ?? null;
  }

  async getFileUri(path: string): Promise<string | null> {
    const bytes = this.uriByPath.has(path) ? null : await this.readBytes(path);
    // A concurrent call may have created the URI during the read.
    if (bytes && !this.uriByPath.has(path)) this.uriByPath.set(path, URL.createObjectURL(new Blob([bytes])));
    return this.uriByPath.get(path) ?? null;
  }

  /** Returns the name of the file for which `getFileUri` returned `uri`. */
  findFileName(uri: string): string | undefined {
    const [path] = [...this.uriByPath].find(([, fileUri]) => fileUri === uri) ?? [];
    return path?.split("/").at(-1);
  }

  async listDirectory(path: string): Promise<string[]> {
    const filePaths = await this.listDescendants(path);
    return [...new Set(filePaths.flatMap((filePath) => filePath.slice(path.length + 1).split("/", 1)))];
  }

  async deletePath(path: string): Promise<void> {
    const filePaths = [path, ...(await this.listDescendants(path))];
    await delMany(filePaths, this.store);
    for (const filePath of filePaths) this.uriByPath.delete(filePath);
  }

  async downloadFile(path: string, request: DownloadRequest): Promise<void> {
    const bytes = await this.fetchBytes(request).catch((error: unknown) => {
      throw error instanceof ApiError ? error : new NetworkError(`Download to ${path} failed`, { cause: error });
    });
    await this.writeFile(path, bytes);
  }

  private async fetchBytes({ url, headers, signal, onProgress }: DownloadRequest): Promise<Bytes> {
    const response = await this.network.fetch(url, { headers, signal });
    if (!response.ok) throw new ApiError(response.status, await response.json().catch(() => null));
    let receivedByteCount = 0;
    const progressStream = new TransformStream<Bytes, Bytes>({
      transform: (chunk, controller) => {
        onProgress((receivedByteCount += chunk.length));
        controller.enqueue(chunk);
      },
    });
    return new Response(response.body?.pipeThrough(progressStream)).bytes();
  }

  private async listDescendants(path: string): Promise<string[]> {
    const range = IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
    return (await this.store("readonly", (store) => promisifyRequest(store.getAllKeys(range)))).map(String);
  }
}
