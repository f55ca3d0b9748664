import { ApiError, NetworkError } from "@/services/errors/errors";
import type { Bytes, DownloadRequest, EnumerableStorage, Fetch, FileStorage } from "@/services/platform";

export class MemoryStorage implements EnumerableStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }
}

export class MemoryFileStorage implements FileStorage {
  readonly files = new Map<string, Buffer>();

  constructor(
    private readonly name: string,
    private readonly fetch: Fetch,
  ) {}

  async writeFile(path: string, content: string | Bytes) {
    this.files.set(path, Buffer.from(content));
  }

  async readText(path: string) {
    return this.files.get(path)?.toString() ?? null;
  }

  async readBytes(path: string) {
    const content = this.files.get(path);
    return content ? new Uint8Array(content) : null;
  }

  async getFileUri(path: string) {
    return this.files.has(path) ? `file:///${this.name}/${path}` : null;
  }

  async listDirectory(path: string) {
    const descendants = [...this.files.keys()].filter((filePath) => filePath.startsWith(`${path}/`));
    return [...new Set(descendants.map((filePath) => filePath.slice(path.length + 1).replace(/\/.*/, "")))];
  }

  async deletePath(path: string) {
    for (const filePath of [...this.files.keys()]) {
      if (filePath === path || filePath.startsWith(`${path}/`)) this.files.delete(filePath);
    }
  }

  async downloadFile(path: string, { url, headers, signal, onProgress }: DownloadRequest) {
    const response = await this.fetch(url, { method: "GET", headers, signal }).catch((cause: unknown) => {
      throw new NetworkError(`GET ${url} did not complete`, { cause });
    });
    if (response.status >= 300) throw new ApiError(response.status);
    const bytes = new Uint8Array(await response.arrayBuffer());
    onProgress(bytes.length);
    await this.writeFile(path, bytes);
  }
}
