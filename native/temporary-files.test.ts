import "@/test/fakes/native/file-system";

import { Paths } from "expo-file-system";

import { FileSystemFile } from "@/test/fakes/native";

import { NativeFileStorage } from "./NativeFileStorage";
import { temporaryFiles } from "./temporary-files";

it.each(["file:///mock/cache/capture.png", "/mock/cache/capture.png"])("reads and deletes %s", async (uri) => {
  const file = new FileSystemFile("file:///mock/cache/capture.png");
  file.write(Uint8Array.of(1, 2));
  expect(await temporaryFiles.readBytes(uri)).toEqual(Uint8Array.of(1, 2));

  await temporaryFiles.deleteFile(uri);
  expect(file.exists).toBe(false);
  await expect(temporaryFiles.deleteFile(uri)).resolves.toBeUndefined();
});

it("deletes the picker's photos and no other cached file", async () => {
  const cacheFiles = new NativeFileStorage(Paths.cache);
  await cacheFiles.writeFile("ImagePicker/picked.jpg", "photo");
  await cacheFiles.writeFile("couples/note.webp", "note");

  await temporaryFiles.deletePhotos();
  expect(await cacheFiles.readText("ImagePicker/picked.jpg")).toBeNull();
  expect(await cacheFiles.readText("couples/note.webp")).toBe("note");
});
