import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";

import type { MediaStore } from "./store";

/** Names start with a UUID, so this gives 256 subdirectories. */
const SHARD_PREFIX_LENGTH = 2;
const PRIVATE_FILE_MODE = 0o600;
const PRIVATE_DIRECTORY_MODE = 0o700;

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== "ENOENT") throw error;
  return null;
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await fs.open(directory);
  await handle.sync().finally(() => handle.close());
}

/** Rejects if the parent is missing. A root recreated below an unmounted volume would be hidden by the next mount. */
async function ensureSubdirectory(directory: string): Promise<void> {
  try {
    await fs.mkdir(directory, PRIVATE_DIRECTORY_MODE);
    await syncDirectory(path.dirname(directory));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "EEXIST") throw error;
  }
}

async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  if ((await fs.rename(sourcePath, destinationPath).catch(ignoreMissingFile)) !== null) return;
  await ensureSubdirectory(path.dirname(destinationPath));
  await fs.rename(sourcePath, destinationPath);
}

export function getStoredFilePath(rootDirectory: string, name: string): string {
  return path.join(rootDirectory, name.slice(0, SHARD_PREFIX_LENGTH), name);
}

/**
 * Only `initialize` creates the temporary directory, so it also marks the root as this store. Without it, as below an
 * unmounted volume, every operation rejects: no write is misplaced, and no file passes for missing or removed.
 */
export function createDirectoryStore(rootDirectory: string): MediaStore {
  const temporaryDirectory = path.join(rootDirectory, "tmp");
  const getFilePath = (name: string): string => getStoredFilePath(rootDirectory, name);
  const assertAvailable = (): Promise<void> => fs.access(temporaryDirectory);

  return {
    description: `LOVESPRIG_MEDIA_DIRECTORY (${rootDirectory})`,

    hasFile: async (name) => (await fs.stat(getFilePath(name)).catch(ignoreMissingFile)) !== null,

    async initialize() {
      const createdPath = await fs.mkdir(rootDirectory, { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
      if (createdPath) await syncDirectory(path.dirname(createdPath));
      await fs.access(rootDirectory, fs.constants.W_OK);
      await ensureSubdirectory(temporaryDirectory);
    },

    async writeFile(name, bytes) {
      const filePath = getFilePath(name);
      const temporaryPath = path.join(temporaryDirectory, randomUUID());
      try {
        await fs.writeFile(temporaryPath, bytes, { mode: PRIVATE_FILE_MODE, flush: true });
        await moveFile(temporaryPath, filePath);
      } catch (error) {
        await fs.rm(temporaryPath, { force: true });
        throw error;
      }
      await syncDirectory(path.dirname(filePath));
    },

    async readFile(name) {
      const bytes = await fs.readFile(getFilePath(name)).catch(ignoreMissingFile);
      if (!bytes) await assertAvailable();
      return bytes;
    },

    async removeFiles(names) {
      await Promise.all(names.map((name) => fs.unlink(getFilePath(name)).catch(ignoreMissingFile)));
      await assertAvailable();
    },

    async removeIncompleteWrites(startedBefore) {
      for (const name of (await fs.readdir(temporaryDirectory).catch(ignoreMissingFile)) ?? []) {
        const temporaryPath = path.join(temporaryDirectory, name);
        const stats = await fs.stat(temporaryPath).catch(ignoreMissingFile);
        if (stats && stats.mtime < startedBefore) await fs.rm(temporaryPath, { force: true });
      }
    },
  };
}
