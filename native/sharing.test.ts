import { ImageManipulator } from "expo-image-manipulator";
import { Platform, Share } from "react-native";

import { mediaLibrary, sharingModule } from "@/test/fakes/native";

import { sharing } from "./sharing";

const mockDeleteFile = jest.fn();
jest.mock("expo-file-system", () => ({
  File: function (uri) {
    return { delete: () => mockDeleteFile(uri) };
  },
}));
jest.mock("expo-image-manipulator", () => ({ ImageManipulator: {}, SaveFormat: { PNG: "png" } }));

it("shares text, and treats a dismissed sheet as no error", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.dismissedAction });
  await sharing.shareText("KOI7AB");
  expect(share).toHaveBeenCalledWith({ message: "KOI7AB" });
});

it("shares a file with its type", async () => {
  await sharing.shareFile("file:///cache/notes.zip", "application/zip");
  expect(sharingModule.shareAsync).toHaveBeenCalledWith("file:///cache/notes.zip", { mimeType: "application/zip" });
});

describe("saveToPhotos", () => {
  const NOTE_URI = "file:///cache/note.png";
  beforeEach(() => jest.clearAllMocks());

  it.each([29, 30])("asks for write access only, and not from Android 11 (API level %i)", async (apiLevel) => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
    mediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: false });
    const needsPermission = Platform.OS === "ios" || apiLevel < 30;
    expect(await sharing.saveToPhotos(NOTE_URI)).toBe(!needsPermission);
    expect(mediaLibrary.requestPermissionsAsync.mock.calls.map(([isWriteOnly]) => isWriteOnly)).toEqual(
      needsPermission ? [true] : [],
    );
    expect(mediaLibrary.Asset.create.mock.calls).toEqual(needsPermission ? [] : [[NOTE_URI]]);
  });

  it("saves a WebP image through a temporary PNG copy", async () => {
    const image = { saveAsync: jest.fn(async () => ({ uri: NOTE_URI })), release: jest.fn() };
    ImageManipulator.manipulate = () => ({ renderAsync: async () => image });
    mediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: true });
    expect(await sharing.saveToPhotos("file:///cache/note.webp")).toBe(true);
    expect(image.saveAsync).toHaveBeenCalledWith({ format: "png" });
    expect(mediaLibrary.Asset.create).toHaveBeenCalledWith(NOTE_URI);
    expect(mockDeleteFile).toHaveBeenCalledWith(NOTE_URI);
  });
});
