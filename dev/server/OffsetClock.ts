import type { Clock } from "../../server/src/lib/context";

/** Runs at real speed, `offsetMs` ahead of real time. */
export class OffsetClock implements Clock {
  constructor(public offsetMs = 0) {}

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}
