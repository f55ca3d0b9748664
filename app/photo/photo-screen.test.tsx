import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { BackHandler, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import { layOutCapture, layOutNote, layOutOverlayCapture, mockCapture } from "@/test/support/editor-actions";
import { renderApp } from "@/test/support/render-app";
import { fillFields, pressButton } from "@/test/support/screen-actions";
import { createPairedDevice } from "@/test/support/test-device";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("expo-image-picker", () => ({ launchCameraAsync: jest.fn(), getPendingResultAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

/** The picker reports the stored size; the decoded image is upright. */
const PICKER_RESULT = { assets: [{ uri: "file:///picked.jpg", mimeType: "image/jpeg", width: 1800, height: 1200 }] };
const UPRIGHT_SIZE = { width: 1200, height: 1800 };

async function startApp() {
  const { device } = await createPairedDevice();
  const { temporaryFiles } = device.platform.state;
  const saveAsync = jest.fn(async () => {
    temporaryFiles.set("file:///cropped.jpg", Uint8Array.of(7));
    return { uri: "file:///cropped.jpg" };
  });
  const image = { ...UPRIGHT_SIZE, saveAsync, release: jest.fn() };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  temporaryFiles.set("file:///picked.jpg", Uint8Array.of(6));
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(PICKER_RESULT);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  jest.spyOn(Image, "loadAsync").mockResolvedValue({ release: jest.fn() });
  jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);
  mockCapture(device);
  await renderApp(device);
  return { device, temporaryFiles, image, context };
}

async function takePhoto() {
  await pressButton("Photo");
  await pressButton("Take a photo");
  await screen.findByRole("button", { name: "Use photo" });
}

/** Crop has a note area too, so this waits for the editor first. */
async function layOutEditorNote() {
  await screen.findByLabelText("Done");
  await layOutNote();
}

/** Resolves to the photo of the surface that waits to be captured. */
async function startSending() {
  await takePhoto();
  await pressButton("Use photo");
  await layOutEditorNote();
  await fillFields({ "Your words": "hi" });
  await pressButton("Done");
  await pressButton("Send");
  return (await layOutCapture()).findByType(Image);
}

it("crops by the decoded size, captures once the photo shows, and frees every file and bitmap", async () => {
  const { device, temporaryFiles, image, context } = await startApp();
  const photo = await startSending();
  expect(context.crop).toHaveBeenCalledWith({ originX: 0, originY: 150, width: 1200, height: 1500 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
  expect(captureRef).not.toHaveBeenCalled();

  fireEvent(photo, "display");
  await layOutOverlayCapture();
  await waitFor(() => expect(device.getData().feed.notes).toMatchObject([{ kind: "photo" }]));
  expect(temporaryFiles.size).toBe(0);
  expect(image.release).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
  expect(context.release).toHaveBeenCalledTimes(2);
});

it("sends no blank render when the photo fails to load", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation();
  const { device } = await startApp();
  fireEvent(await startSending(), "error", { error: "Out of memory" });
  await screen.findByText(/^Couldn’t send/);
  expect(captureRef).not.toHaveBeenCalled();
  expect(await device.getScope().drafts.loadDraft("photo")).toMatchObject({ texts: [{ text: "hi" }] });
  warn.mockRestore();
});

it("continues with a photo that was picked while the app was destroyed", async () => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce(PICKER_RESULT);
  await startApp();
  expect(await screen.findByRole("button", { name: "Use photo" })).toBeOnTheScreen();
});

it("explains a refusal of the camera prompt, and keeps the gallery", async () => {
  const { device } = await startApp();
  await pressButton("Photo");
  jest.spyOn(device.platform.photoPermissions, "requestAccess").mockImplementation(async (source) => {
    device.platform.state.deniedPhotoSources.add(source);
    return false;
  });
  await pressButton("Take a photo");
  await screen.findByText("Camera access is off");
  expect(screen.getByRole("button", { name: "Choose from gallery" })).toBeOnTheScreen();
});

if (Platform.OS === "android")
  it("asks before the back button discards a photo from the camera", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    const { device, temporaryFiles } = await startApp();
    const { drafts } = device.getScope();
    await takePhoto();
    act(() => void addListener.mock.lastCall[1]());
    await pressButton("Keep");
    expect(await drafts.loadPendingCrop()).not.toBeNull();

    act(() => void addListener.mock.lastCall[1]());
    await pressButton("Discard");
    expect(await screen.findByRole("button", { name: "Take a photo" })).toBeOnTheScreen();
    expect(await drafts.loadPendingCrop()).toBeNull();
    expect(temporaryFiles.size).toBe(0);
  });

it("resumes Crop after a link has closed it", async () => {
  const { device } = await startApp();
  await takePhoto();
  await act(async () => device.platform.emitLink("lovesprig://home"));
  expect(screen.queryByRole("button", { name: "Use photo" })).toBeNull();
  await pressButton("Photo");
  await pressButton("Use photo");
  await layOutEditorNote();
  await screen.findByLabelText("Your words");
  expect(await device.getScope().drafts.loadPendingCrop()).toBeNull();
});
