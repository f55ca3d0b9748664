import * as ImagePicker from "expo-image-picker";

import type { PhotoSource } from "@/services/platform";

/** The picker's own crop is always square on iOS, and its compression would be a second lossy step. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"], allowsEditing: false, quality: 1 };

/** A temporary copy of the chosen file. The picker's dimensions are left out, because they can be swapped. */
export type PickedPhoto = { uri: string; mimeType?: string };

function getPickedPhoto({ assets }: ImagePicker.ImagePickerResult): PickedPhoto | null {
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, mimeType: asset.mimeType } : null;
}

/** Resolves to null when the user cancels. */
export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto | null> {
  const launchPicker = source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  return getPickedPhoto(await launchPicker(PICKER_OPTIONS));
}

/** Android can destroy the app's activity while the picker is open. Resolves to the photo chosen then, once. */
export async function takePendingPhoto(): Promise<PickedPhoto | null> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && "assets" in result ? getPickedPhoto(result) : null;
}
