import { CancellationError } from "@/services/errors/errors";
import { MAX_THUMBNAIL_DOWNLOAD_COUNT } from "@/services/images/NoteImageCache";
import { createPairedDevice } from "@/test/support/test-device";

import { getNoteImageUri } from "./note-image-uri";

describe("getNoteImageUri", () => {
  it("skips the waiting thumbnail downloads once their signal aborts", async () => {
    // In the background, the sync prefetches no thumbnails.
    const { device, database, user, server } = await createPairedDevice(({ state }) =>
      state.isForeground.setValue(false),
    );
    const controller = new AbortController();
    const notes = Array.from({ length: MAX_THUMBNAIL_DOWNLOAD_COUNT + 4 }, () => database.createNote(user));
    const requests = notes.map((note) => getNoteImageUri(device.getScope(), note, "thumbnail", controller.signal));
    const { cacheFiles } = device.platform;
    const writeFile = cacheFiles.writeFile.bind(cacheFiles);
    cacheFiles.writeFile = (...parameters) => {
      controller.abort();
      return writeFile(...parameters);
    };

    await Promise.allSettled(requests);
    expect(server.countRequests("GET /media/:id")).toBe(MAX_THUMBNAIL_DOWNLOAD_COUNT);
    await expect(requests.at(-1)).rejects.toThrow(CancellationError);
    await expect(getNoteImageUri(device.getScope(), notes.at(-1)!, "thumbnail")).resolves.toMatch(/thumbnail/);
  });
});
