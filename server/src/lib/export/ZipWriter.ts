import { once } from "node:events";
import { addAbortSignal, Readable, type Writable } from "node:stream";
import { finished } from "node:stream/promises";
import { ZipFile } from "yazl";

/** A `compressionLevel` of 0 stores the content as it is. */
type EntryOptions = { mtime: Date; compressionLevel: number };

/** Streams a ZIP archive to `destination` one entry at a time, no faster than `destination` drains. */
export class ZipWriter {
  private readonly zipFile = new ZipFile();
  private readonly abortController = new AbortController();
  private currentSource = Readable.from([]);

  constructor(private readonly destination: Writable) {
    if (destination.destroyed) this.abortController.abort();
    destination.once("close", () => this.abortController.abort());
    this.zipFile.on("error", (error) => destination.destroy(error));
    this.zipFile.outputStream.pipe(destination);
  }

  /** Rejects if `content` throws or `destination` closes. */
  async writeEntry(name: string, content: Buffer | AsyncIterable<string>, options: EntryOptions): Promise<void> {
    const { signal } = this.abortController;
    signal.throwIfAborted();
    // `finished` must not receive `signal`: it would remove its error listener, and a later error would end the process.
    this.currentSource = addAbortSignal(signal, Readable.from(content, { objectMode: false }));
    // yazl retains every entry's callback, so the callback must not capture `content`.
    this.zipFile.addReadStreamLazy(name, options, (callback) => callback(null, this.currentSource));
    await finished(this.currentSource);
    if (this.destination.writableNeedDrain) await once(this.destination, "drain", { signal });
  }

  /** Writes the central directory and ends `destination`. */
  end(): void {
    this.zipFile.end();
  }
}
