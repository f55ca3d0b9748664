import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  type PermissionResponse,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";

import type { PhotoPermissions } from "@/services/platform";

const SCOPED_STORAGE_API_LEVEL = 29;
const WRITE_ONLY = true;

/** Before Android 10, the picker also requires the storage write permission to open the camera. */
function needsStoragePermission(): boolean {
  return Platform.OS === "android" && Platform.Version < SCOPED_STORAGE_API_LEVEL;
}

/** While the system can still prompt, the user does not need the settings. */
function isBlocked({ granted, canAskAgain }: PermissionResponse): boolean {
  return !granted && !canAskAgain;
}

/** The gallery is the system's picker, which runs in another process and needs no permission. */
export const photoPermissions: PhotoPermissions = {
  async isAccessDenied(source) {
    if (source === "gallery") return false;
    if (isBlocked(await getCameraPermissionsAsync())) return true;
    return needsStoragePermission() && isBlocked(await getMediaLibraryPermissionsAsync(WRITE_ONLY));
  },
  async requestAccess(source) {
    if (source === "gallery") return true;
    if (!(await requestCameraPermissionsAsync()).granted) return false;
    return !needsStoragePermission() || (await requestMediaLibraryPermissionsAsync(WRITE_ONLY)).granted;
  },
};
