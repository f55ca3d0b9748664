import { SECOND_MS } from "@lovesprig/core";

/** A slow 4G connection. */
export const SLOW_LINK = { roundTripMs: 150, uplinkBitsPerSecond: 750_000, downlinkBitsPerSecond: 1_600_000 };

/** Transfers that wait for each chunk of this size share a channel fairly. */
const CHUNK_BYTES = 4096;

function waitUntil(timeMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, Math.max(0, timeMs - performance.now())));
}

/** One direction of a phone's link. All of the phone's connections share its bandwidth. */
export class LinkChannel {
  transferredBytes = 0;
  private idleTimeMs = 0;
  private lastArrival = Promise.resolve();

  constructor(private readonly bitsPerSecond: number) {}

  /** Calls `onArrival` as each chunk of `bytes` reaches the other end, in order. Resolves when more may be sent. */
  async sendBytes(bytes: Uint8Array, onArrival: (chunk: Uint8Array) => void, signal?: AbortSignal): Promise<void> {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      signal?.throwIfAborted();
      const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
      const startTimeMs = Math.max(performance.now(), this.idleTimeMs);
      this.idleTimeMs = startTimeMs + (chunk.length * 8 * SECOND_MS) / this.bitsPerSecond;
      this.transferredBytes += chunk.length;
      void this.waitForArrival().then(() => signal?.aborted || onArrival(chunk));
      // The next chunk is queued while this one is transmitted, so a late timer does not lower the rate.
      await waitUntil(startTimeMs);
    }
  }

  /** Resolves once everything sent so far has arrived, and no sooner than the one-way latency. */
  waitForArrival(): Promise<void> {
    const arrivalTimeMs = Math.max(performance.now(), this.idleTimeMs) + SLOW_LINK.roundTripMs / 2;
    return (this.lastArrival = this.lastArrival.then(() => waitUntil(arrivalTimeMs)));
  }
}

export type Link = { uplink: LinkChannel; downlink: LinkChannel };

export function createSlowLink(): Link {
  return {
    uplink: new LinkChannel(SLOW_LINK.uplinkBitsPerSecond),
    downlink: new LinkChannel(SLOW_LINK.downlinkBitsPerSecond),
  };
}
