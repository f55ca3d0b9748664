import { SECOND_MS } from "@lovesprig/core";

import { Store } from "@/services/async/Store";

/** A faster upload shows no progress. */
const DISPLAY_DELAY_MS = SECOND_MS;
/** The remainder stands for the socket's buffer and the post that follows the images. */
const IMAGES_PERCENTAGE = 95;

/** The progress of the delivery attempt in flight, once it has lasted `DISPLAY_DELAY_MS`. */
export class UploadProgress extends Store<{ entryId: string; percentage: number } | null> {
  constructor() {
    super(null);
  }

  /** Attempts must not overlap. */
  async trackAttempt<T>(entryId: string, attempt: (onProgress: (fraction: number) => void) => Promise<T>): Promise<T> {
    let percentage = 0;
    const publishProgress = (): void => this.setValue({ entryId, percentage });
    const timer = setTimeout(publishProgress, DISPLAY_DELAY_MS);
    try {
      return await attempt((fraction) => {
        percentage = Math.round(fraction * IMAGES_PERCENTAGE);
        if (this.getValue()?.entryId === entryId) publishProgress();
      });
    } finally {
      clearTimeout(timer);
      this.setValue(null);
    }
  }
}
