import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import yauzl from "yauzl";

/** Returns the content of every entry by path. Rejects for an archive without a central directory. */
export async function readZip(archive: Buffer): Promise<Record<string, Buffer>> {
  const zipFile = await promisify(yauzl.fromBuffer)(archive, { lazyEntries: true });
  const openEntry = promisify(zipFile.openReadStream.bind(zipFile));
  const files: Record<string, Buffer> = {};
  for (let index = 0; index < zipFile.entryCount; index += 1) {
    zipFile.readEntry();
    const [entry] = await once(zipFile, "entry");
    files[entry.fileName] = await buffer(await openEntry(entry));
  }
  return files;
}
