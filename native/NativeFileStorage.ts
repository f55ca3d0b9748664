import { Directory, File, Paths } from "expo-file-system";
// Only the legacy API writes and deletes off the JavaScript thread.
import { deleteAsync, readAsStringAsync, writeAsStringAsync } from "expo-file-system/legacy";

import { SerialQueue } from "@/services/async/SerialQueue";
import { ApiError, NetworkError } from "@/services/errors/errors";
import type { Bytes, DownloadRequest, FileStorage } from "@/services/platform";

import { runUntilAborted } from "./run-until-aborted";

const PARTIAL_SUFFIX = ".partial";
const BACKUP_SUFFIX = ".backup";
const SUFFIX_PATTERN = /\.(partial|backup)$/;
/** A download task reports the response status only in its error message. */
const HTTP_STATUS_PATTERN = /\bHTTP (\d{3})\b/;

/**
 * The library has no atomic replacement: `write` truncates in place, and `move` deletes its target first.
 * Content is therefore written to a partial file, and the previous file is kept as a backup until the rename is done.
 */
export class NativeFileStorage implements FileStorage {
  private readonly mutationQueue = new SerialQueue();

  constructor(private readonly rootDirectory: Directory) {}

  writeFile(path: string, content: string | Bytes): Promise<void> {
    return this.mutationQueue.runTask(() =>
      this.replaceFile(path, async (file) => {
        if (typeof content === "string") return writeAsStringAsync(file.uri, content);
        // The asynchronous API takes base64, and encoding it would block for longer than this write does.
        file.write(content);
        // Android does not report a short write on a full disk.
        if (file.size !== content.byteLength)
          throw new Error(`Wrote ${file.size} of ${content.byteLength} bytes to ${path}`);
      }),
    );
  }

  async readText(path: string): Promise<string | null> {
    const file = this.findFile(path);
    return file && readAsStringAsync(file.uri);
  }

  async readBytes(path: string): Promise<Bytes | null> {
    return this.findFile(path)?.bytes() ?? null;
  }

  async getFileUri(path: string): Promise<string | null> {
    return this.findFile(path)?.uri ?? null;
  }

  /** Files that a crash left are listed under their target's name, so that `deletePath` removes them. */
  async listDirectory(path: string): Promise<string[]> {
    const directory = new Directory(this.rootDirectory, path);
    if (!directory.exists) return [];
    return [...new Set(directory.list().map(({ name }) => name.replace(SUFFIX_PATTERN, "")))];
  }

  deletePath(path: string): Promise<void> {
    return this.mutationQueue.runTask(async () => {
      // The backup is deleted first, or a crash in between would restore it.
      this.deleteFile(path + BACKUP_SUFFIX);
      this.deleteFile(path + PARTIAL_SUFFIX);
      await deleteAsync(Paths.join(this.rootDirectory, path), { idempotent: true });
    });
  }

  async downloadFile(path: string, { url, headers, signal, onProgress }: DownloadRequest): Promise<void> {
    try {
      await this.replaceFile(path, (file) =>
        runUntilAborted(signal, () =>
          File.createDownloadTask(url, file, {
            headers,
            signal,
            // An iOS background session waits indefinitely for an unreachable server instead of failing.
            sessionType: "foreground",
            onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
          }).downloadAsync(),
        ),
      );
    } catch (error) {
      const status = HTTP_STATUS_PATTERN.exec(String(error))?.[1];
      throw status
        ? new ApiError(Number(status))
        : new NetworkError(`The download to ${path} did not complete`, { cause: error });
    }
  }

  /** Returns a new object on every call, because `moveSync` changes the URI of its receiver. */
  private getFile(path: string): File {
    return new File(this.rootDirectory, path);
  }

  /** Restores the backup of a replacement that was interrupted between its two renames. */
  private findFile(path: string): File | null {
    const file = this.getFile(path);
    if (file.exists) return file;
    const backupFile = this.getFile(path + BACKUP_SUFFIX);
    if (!backupFile.exists) return null;
    backupFile.moveSync(file);
    return file;
  }

  private deleteFile(path: string): void {
    const file = this.getFile(path);
    if (file.exists) file.delete();
  }

  private async replaceFile(path: string, writeContent: (partialFile: File) => Promise<unknown>): Promise<void> {
    const partialFile = this.getFile(path + PARTIAL_SUFFIX);
    partialFile.parentDirectory.create({ intermediates: true, idempotent: true });
    try {
      await writeContent(partialFile);
      // The renames are synchronous, so that no read runs between them.
      this.findFile(path)?.moveSync(this.getFile(path + BACKUP_SUFFIX), { overwrite: true });
      partialFile.moveSync(this.getFile(path));
      this.deleteFile(path + BACKUP_SUFFIX);
    } catch (error) {
      this.deleteFile(path + PARTIAL_SUFFIX);
      throw error;
    }
  }
}
