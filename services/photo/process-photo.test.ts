import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";

import { CENTERED_TRANSFORM } from "./crop-geometry";
import { cropPhoto, measurePhoto } from "./process-photo";

jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn(async () => true) } }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const PHOTO = { uri: "file:///photo.jpg", mimeType: "image/jpeg", width: 16_320, height: 12_240 };
const FILES = { readBytes: async () => Uint8Array.of(7), deleteFile: async () => {}, deletePhotos: async () => {} };

function mockDecoder(isAnimated = false) {
  const source = { isAnimated, release: jest.fn() };
  const image = {
    width: 4000,
    height: 3000,
    saveAsync: jest.fn(async () => ({ uri: "file:///crop.jpg" })),
    release: jest.fn(),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  jest.mocked(Image.loadAsync).mockResolvedValue(source);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { source, image, context };
}

afterEach(() => jest.clearAllMocks());

it("measures and crops a 200-megapixel photo without decoding it at its full size", async () => {
  const { source, context } = mockDecoder();
  expect(await measurePhoto(PHOTO)).toMatchObject({ width: 4000, height: 3000 });
  expect(await cropPhoto(PHOTO, CENTERED_TRANSFORM, FILES, jest.fn())).toEqual(Uint8Array.of(7));

  const expectedCall = [PHOTO.uri, { maxWidth: 4000, maxHeight: 4000 }];
  expect(jest.mocked(Image.loadAsync).mock.calls).toEqual([expectedCall, expectedCall]);
  expect(jest.mocked(ImageManipulator.manipulate).mock.calls).toEqual([[source], [source]]);
  expect(context.crop).toHaveBeenCalledWith({ originX: 800, originY: 0, width: 2400, height: 3000 });
  expect(context.resize).toHaveBeenCalledWith({ width: 1280, height: 1600 });
});

it("releases the bitmaps and the cached copy when saving fails", async () => {
  const { source, image, context } = mockDecoder();
  image.saveAsync.mockRejectedValue(new Error("ENOSPC"));
  await expect(cropPhoto(PHOTO, CENTERED_TRANSFORM, FILES, jest.fn())).rejects.toThrow("ENOSPC");
  expect([source, context, image].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 2]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it("lets the manipulator decode an animated image", async () => {
  mockDecoder(true);
  await measurePhoto(PHOTO);
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(PHOTO.uri);
});
