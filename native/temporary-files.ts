import { Directory, File, Paths } from "expo-file-system";

import type { TemporaryFiles } from "@/services/platform";

/** Where expo-image-picker and expo-image-manipulator write, in the cache directory of both platforms. */
const PHOTO_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator"];

/** view-shot returns a path without a scheme on iOS. */
function getFile(uri: string): File {
  return new File(uri.startsWith("/") ? `file://${uri}` : uri);
}

export const temporaryFiles: TemporaryFiles = {
  readBytes: async (uri) => getFile(uri).bytes(),
  async deleteFile(uri) {
    const file = getFile(uri);
    if (file.exists) file.delete();
  },
  async deletePhotos() {
    for (const name of PHOTO_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
