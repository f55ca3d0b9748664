import { isPermanentError } from "@/services/api/errors";
import type { ServiceContext } from "@/services/context";

const PREFETCH_NOTE_COUNT = 30;

/** Downloads the newest thumbnails, so that History has them offline even if it was never opened. */
export async function prefetchThumbnails({ platform, cache, coupleScopes }: ServiceContext): Promise<void> {
  const images = coupleScopes.getValue()?.images;
  for (const note of cache.getData().feed?.notes.slice(0, PREFETCH_NOTE_COUNT) ?? []) {
    // A background task has about 30 s, which the outbox and the widgets need.
    if (!platform.lifecycle.isForeground()) return;
    await images?.getImageUri(note, "thumbnail").catch((error: unknown) => {
      if (!isPermanentError(error)) throw error;
    });
  }
}
