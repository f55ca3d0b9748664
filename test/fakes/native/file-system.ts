import { defineExpoModule } from "./module-registry";

jest.unmock("expo-file-system/legacy");

type DownloadHandler = (download: {
  url: string;
  options: { headers: Record<string, string> };
  writeChunk: (text: string) => void;
}) => Promise<void>;

// The library ships an in-memory file system for tests, which its package exports do not list.
const inMemoryFileSystem = jest.requireActual("../../../node_modules/expo-file-system/mocks/FileSystem");
export const { FileSystemFile, FileSystemDirectory } = inMemoryFileSystem;

export const handleDownload = jest.fn<ReturnType<DownloadHandler>, Parameters<DownloadHandler>>();

defineExpoModule("FileSystem", {
  ...inMemoryFileSystem,
  // As on Android, `cancel` does not settle `start`.
  FileSystemDownloadTask: class extends inMemoryFileSystem.FileSystemDownloadTask {
    async start(url: string, file: typeof FileSystemFile, options: { headers: Record<string, string> }) {
      const writeChunk = (text: string) => {
        file.write(text, { append: true });
        this.emit("progress", { bytesWritten: file.size, totalBytes: -1 });
      };
      await handleDownload({ url, options, writeChunk });
      return file.uri;
    }
  },
});

export const legacyFileSystem = defineExpoModule("ExponentFileSystem", {
  readAsStringAsync: (uri: string) => new FileSystemFile(uri).text(),
  writeAsStringAsync: async (uri: string, text: string) => new FileSystemFile(uri).write(text),
  async deleteAsync(uri: string, { idempotent }: { idempotent?: boolean }) {
    const entry = [new FileSystemFile(uri), new FileSystemDirectory(uri)].find(({ exists }) => exists);
    if (!entry && !idempotent) throw new Error(`File ${uri} does not exist`);
    entry?.delete();
  },
});

beforeEach(() => inMemoryFileSystem.__resetMockFileSystem());
