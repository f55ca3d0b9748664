import { reportUnexpectedError } from "@/services/errors/errors";
import type { TemporaryFiles } from "@/services/platform";

/** Never rejects: a leftover file in the cache directory must not fail the operation that used it. */
export function deleteTemporaryFile(files: TemporaryFiles, uri: string): Promise<void> {
  return files.deleteFile(uri).catch(reportUnexpectedError);
}

/** Passes `uri` to `readFile`, then deletes the file whether or not that succeeded. */
export async function consumeTemporaryFile<T>(
  files: TemporaryFiles,
  uri: string,
  readFile: (uri: string) => Promise<T>,
): Promise<T> {
  try {
    return await readFile(uri);
  } finally {
    await deleteTemporaryFile(files, uri);
  }
}
