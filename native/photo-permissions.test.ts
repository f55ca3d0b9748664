import { Platform } from "react-native";

import { imagePicker } from "@/test/fakes/native";

import { photoPermissions } from "./photo-permissions";

const GRANTED = { granted: true, canAskAgain: true };
const UNDETERMINED = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };
const getVersion = jest.spyOn(Platform, "Version", "get");

function setCameraPermission(permission: typeof GRANTED) {
  imagePicker.getCameraPermissionsAsync.mockResolvedValue(permission);
  imagePicker.requestCameraPermissionsAsync.mockClear().mockResolvedValue(permission);
}

beforeEach(() => {
  getVersion.mockReturnValue(35);
  imagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue(BLOCKED);
  imagePicker.requestMediaLibraryPermissionsAsync.mockClear().mockResolvedValue(BLOCKED);
});

it("opens the system gallery without any prompt", async () => {
  setCameraPermission(BLOCKED);
  expect(await photoPermissions.isAccessDenied("gallery")).toBe(false);
  expect(await photoPermissions.requestAccess("gallery")).toBe(true);
  expect(imagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  [GRANTED, false],
  [UNDETERMINED, false],
  [BLOCKED, true],
])("maps the camera permission %j to isAccessDenied %s, and prompts only on request", async (permission, isDenied) => {
  setCameraPermission(permission);
  expect(await photoPermissions.isAccessDenied("camera")).toBe(isDenied);
  expect(imagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(await photoPermissions.requestAccess("camera")).toBe(permission.granted);
});

it("requires the storage permission for the camera only up to Android 9", async () => {
  getVersion.mockReturnValue(28);
  setCameraPermission(GRANTED);
  expect(await photoPermissions.isAccessDenied("camera")).toBe(Platform.OS === "android");
  expect(await photoPermissions.requestAccess("camera")).toBe(Platform.OS !== "android");
});
