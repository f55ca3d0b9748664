import { once } from "node:events";
import { addAbortSignal, Readable, type Writable } from "node:stream";
import ZipStream, { type FileDataInput } from "zip-stream";

/** At the default level, deflating the stroke coordinates takes longer than the rest of the export. */
const COMPRESSION_LEVEL = 2;
const FIELDS_PER_WRITE = 1024;

/** Streams a ZIP archive to `destination` one entry at a time, no faster than `destination` drains. */
export class ZipWriter {
  private readonly zipStream = new ZipStream({ zlib: { level: COMPRESSION_LEVEL } });
  private readonly abortController = new AbortController();

  constructor(private readonly destination: Writable) {
    if (destination.destroyed) this.abortController.abort();
    destination.once("close", () => this.abortController.abort());
    this.zipStream.on("error", (error) => destination.destroy(error));
    this.zipStream.pipe(destination);
  }

  /**
   * Rejects if `content` throws or `destination` closes. A streaming reader must find the end of each entry without
   * the central directory, so a Buffer is stored with its size in front, and content of unknown size is deflated.
   */
  async writeEntry(name: string, content: Buffer | AsyncIterable<string>, date: Date): Promise<void> {
    const { signal } = this.abortController;
    signal.throwIfAborted();
    const source = Buffer.isBuffer(content)
      ? content
      : addAbortSignal(signal, Readable.from(content, { objectMode: false }));
    await this.appendEntry(source, { name, date, store: Buffer.isBuffer(source) });
    while (this.destination.writableNeedDrain) await once(this.destination, "drain", { signal });
  }

  /** Writes the central directory and ends `destination`. */
  end(): void {
    // zip-stream writes every field of every entry at once, each as a Buffer. Queued singly, they take 6 KB an entry.
    const fields: Buffer[] = [];
    this.zipStream.unpipe();
    this.zipStream.on("data", (field: Buffer) => {
      if (fields.push(field) === FIELDS_PER_WRITE) this.destination.write(Buffer.concat(fields.splice(0)));
    });
    this.zipStream.on("end", () => this.destination.end(Buffer.concat(fields)));
    this.zipStream.resume().finalize();
  }

  private appendEntry(source: Buffer | Readable, options: FileDataInput): Promise<void> {
    return new Promise((resolve, reject) => {
      // The callback waits for the entry's output to be read, which never happens after `destination` has closed.
      if (source instanceof Readable) source.on("error", reject);
      this.zipStream.entry(source, options, (error) => (error ? reject(error) : resolve()));
    });
  }
}
