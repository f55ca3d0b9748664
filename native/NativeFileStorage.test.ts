import "@/test/fakes/native/file-system";

import { Paths } from "expo-file-system";

import { ApiError, NetworkError } from "@/services/errors/errors";
import { FileSystemFile, handleDownload, legacyFileSystem } from "@/test/fakes/native";

import { NativeFileStorage } from "./NativeFileStorage";

const PATH = "drafts/drawing/draft.json";
const files = new NativeFileStorage(Paths.document);

function downloadFile(signal = new AbortController().signal, onProgress = jest.fn()) {
  const headers = { Authorization: "Bearer token" };
  return files.downloadFile("export/notes.zip", {
    url: "https://lovesprig.example/export",
    headers,
    signal,
    onProgress,
  });
}

afterEach(() => jest.restoreAllMocks());

it("round-trips text and bytes, also with a space in the name", async () => {
  await files.writeFile(PATH, "愛してる 👩‍❤️‍👨");
  await files.writeFile("images/Lovesprig note.png", Uint8Array.of(0, 255));

  expect(await files.readText(PATH)).toBe("愛してる 👩‍❤️‍👨");
  expect(await files.readBytes("images/Lovesprig note.png")).toEqual(Uint8Array.of(0, 255));
  expect(await files.getFileUri("images/Lovesprig note.png")).toMatch(/^file:.*\/images\/Lovesprig%20note\.png$/);
  expect(await files.listDirectory("images")).toEqual(["Lovesprig note.png"]);
});

it("reports a missing path without an error", async () => {
  await files.deletePath(PATH);
  expect([await files.readText(PATH), await files.readBytes(PATH), await files.getFileUri(PATH)]).toEqual([
    null,
    null,
    null,
  ]);
  expect(await files.listDirectory("drafts")).toEqual([]);
});

it("applies concurrent writes and deletions in call order", async () => {
  await Promise.all([files.writeFile(PATH, "first"), files.writeFile(PATH, "second")]);
  expect(await files.readText(PATH)).toBe("second");

  await Promise.all([files.writeFile(PATH, "third"), files.deletePath("drafts")]);
  expect(await files.listDirectory("drafts")).toEqual([]);
});

it("keeps the previous content when the disk fills during a text write", async () => {
  await files.writeFile(PATH, "previous");
  jest.spyOn(legacyFileSystem, "writeAsStringAsync").mockImplementationOnce(async (uri, text) => {
    new FileSystemFile(uri).write(text.slice(0, 2));
    throw new Error("ENOSPC");
  });

  await expect(files.writeFile(PATH, "next")).rejects.toThrow("ENOSPC");
  expect(await files.readText(PATH)).toBe("previous");
});

it("rejects a short byte write and leaves no file", async () => {
  const { write } = FileSystemFile.prototype;
  jest.spyOn(FileSystemFile.prototype, "write").mockImplementationOnce(function (this: unknown) {
    write.call(this, Uint8Array.of(1));
  });

  await expect(files.writeFile("outbox/render.png", Uint8Array.of(1, 2))).rejects.toThrow("Wrote 1 of 2 bytes");
  expect(await files.listDirectory("outbox")).toEqual([]);
});

describe.each([
  [0, "previous"],
  [1, "previous"],
  [2, "next"],
])("when the process dies after %i steps of a replacement", (completedStepCount, expectedContent) => {
  beforeEach(async () => {
    await files.writeFile(PATH, "previous");
    let stepCount = 0;
    for (const method of ["moveSync", "delete"]) {
      const runStep = FileSystemFile.prototype[method];
      jest.spyOn(FileSystemFile.prototype, method).mockImplementation(function (this: unknown, ...parameters) {
        if (++stepCount > completedStepCount) throw new Error("SIGKILL");
        runStep.apply(this, parameters);
      });
    }
    await expect(files.writeFile(PATH, "next")).rejects.toThrow("SIGKILL");
    jest.restoreAllMocks();
  });

  it(`reads the complete ${expectedContent} content, and can write again`, async () => {
    expect(await files.listDirectory("drafts/drawing")).toEqual(["draft.json"]);
    expect(await files.readText(PATH)).toBe(expectedContent);
    await files.writeFile(PATH, "later");
    expect(await files.readText(PATH)).toBe("later");
  });

  it("deletes every copy", async () => {
    await files.deletePath(PATH);
    expect(await files.listDirectory("drafts/drawing")).toEqual([]);
  });
});

describe("downloadFile", () => {
  it("sends the headers, reports progress and stores the body", async () => {
    const onProgress = jest.fn();
    handleDownload.mockImplementationOnce(async ({ writeChunk }) => ["PK", "zip"].forEach(writeChunk));
    await downloadFile(undefined, onProgress);

    expect(handleDownload.mock.lastCall?.[0].options.headers).toEqual({ Authorization: "Bearer token" });
    expect(onProgress.mock.calls.slice(0, 2)).toEqual([[2], [5]]);
    expect(await files.readText("export/notes.zip")).toBe("PKzip");
  });

  it.each(["Unable to download a file: server returned HTTP 429", "Unable to download a file: HTTP 429"])(
    "maps %j to an ApiError",
    async (message) => {
      handleDownload.mockRejectedValueOnce(new Error(message));
      await expect(downloadFile()).rejects.toMatchObject({ constructor: ApiError, status: 429 });
    },
  );

  it("leaves no file when the connection drops", async () => {
    handleDownload.mockImplementationOnce(async ({ writeChunk }) => {
      writeChunk("PK");
      throw new Error("Connection reset");
    });
    await expect(downloadFile()).rejects.toBeInstanceOf(NetworkError);
    expect(await files.listDirectory("export")).toEqual([]);
  });

  it("rejects on abort although the native task never settles", async () => {
    const controller = new AbortController();
    handleDownload.mockImplementationOnce(({ writeChunk }) => new Promise(() => writeChunk("PK")));
    const download = downloadFile(controller.signal);
    controller.abort();

    await expect(download).rejects.toBeInstanceOf(NetworkError);
    expect(await files.listDirectory("export")).toEqual([]);
  });
});
