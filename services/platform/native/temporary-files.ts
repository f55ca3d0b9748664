import { File } from "expo-file-system";

import type { TemporaryFiles } from "@/services/platform";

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
};
