import { FileSystemFile } from "@/test/fakes/native";

import { temporaryFiles } from "./temporary-files";

it.each(["file:///mock/cache/capture.png", "/mock/cache/capture.png"])("reads and deletes %s", async (uri) => {
  const file = new FileSystemFile("file:///mock/cache/capture.png");
  file.write(Uint8Array.of(1, 2));
  expect(await temporaryFiles.readBytes(uri)).toEqual(Uint8Array.of(1, 2));

  await temporaryFiles.deleteFile(uri);
  expect(file.exists).toBe(false);
  await expect(temporaryFiles.deleteFile(uri)).resolves.toBeUndefined();
});
