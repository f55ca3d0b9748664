import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import type { Sharing } from "@/services/platform";

/** From Android 11, an app adds to the media store without a permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

async function requestWriteAccess(): Promise<boolean> {
  if (Platform.OS === "android" && Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
  return (await requestPermissionsAsync(true, [])).granted;
}

/** The iOS photo library does not import every WebP file. */
async function saveAsPng(uri: string): Promise<void> {
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  const copy = await image.saveAsync({ format: SaveFormat.PNG }).finally(() => image.release());
  await Asset.create(copy.uri).finally(() => new File(copy.uri).delete());
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async saveToPhotos(uri) {
    if (!(await requestWriteAccess())) return false;
    await (uri.endsWith(".webp") ? saveAsPng(uri) : Asset.create(uri));
    return true;
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
