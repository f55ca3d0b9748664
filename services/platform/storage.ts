export type Bytes = Uint8Array<ArrayBuffer>;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The subset of AsyncStorage that the services use. */
export interface EnumerableStorage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
}

export type DownloadRequest = {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (receivedByteCount: number) => void;
};

/** Paths are relative and `/`-separated, because iOS moves the app's container on every update. */
export interface FileStorage {
  /** Creates parent directories. An interrupted write leaves the previous content readable. */
  writeFile(path: string, content: string | Bytes): Promise<void>;
  /** Resolves to null when the file does not exist, as do `readBytes` and `getFileUri`. */
  readText(path: string): Promise<string | null>;
  readBytes(path: string): Promise<Bytes | null>;
  /** The URI can be passed to image components and the share sheet. It must not be persisted. */
  getFileUri(path: string): Promise<string | null>;
  /** Resolves to the names of the direct children; empty when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Streams to `path`. Rejects with `ApiError` for a non-2xx status, else `NetworkError`, and leaves no partial file. */
  downloadFile(path: string, request: DownloadRequest): Promise<void>;
}

/** Files that the image picker, the image manipulator and view-shot create, addressed by the URI they return. */
export interface TemporaryFiles {
  readBytes(uri: string): Promise<Bytes>;
  deleteFile(uri: string): Promise<void>;
  /** Deletes every picked and cropped photo. One remains whenever the process ends during a crop. */
  deletePhotos(): Promise<void>;
}
