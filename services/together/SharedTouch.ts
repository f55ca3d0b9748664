import { getDistancePx, interpolatePoint, type Point } from "@lovesprig/core";

import { Store, type ReadableStore, type Unsubscribe } from "@/services/async/Store";
import type { InkController } from "@/services/editor/InkController";

/** Shorter than the hold that tidies a shape. */
export const REST_DURATION_MS = 400;
const HEART_DURATION_MS = 1600;
const REST_RADIUS_PX = 14;
/** About the width of a fingertip. */
const MEETING_DISTANCE_PX = 80;

/** Shows a heart where both partners rest a finger. */
export class SharedTouch {
  readonly heartPosition = new Store<Point | null>(null);

  private restTimer: ReturnType<typeof setTimeout> | undefined;
  private heartTimer: ReturnType<typeof setTimeout> | undefined;
  private hasOwnFingerMoved = false;

  constructor(
    private readonly ink: InkController,
    private readonly partnerPosition: ReadableStore<Point | null>,
  ) {}

  /** `onMeeting` must tell the partner's device, which may see the finger lift before its own timer fires. */
  observeFingers(onMeeting: (position: Point) => void): Unsubscribe {
    const { activeSample } = this.ink;
    const unsubscribers = [activeSample, this.partnerPosition].map((finger) => {
      let restPosition: Point | null = null;
      return finger.subscribe(() => {
        const position = finger.getValue();
        if (position && restPosition && getDistancePx(position, restPosition) <= REST_RADIUS_PX) return;
        if (finger === activeSample) this.hasOwnFingerMoved = restPosition !== null;
        restPosition = position;
        clearTimeout(this.restTimer);
        if (position) this.restTimer = setTimeout(() => this.detectMeeting(onMeeting), REST_DURATION_MS);
      });
    });
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      clearTimeout(this.restTimer);
      clearTimeout(this.heartTimer);
      this.heartPosition.setValue(null);
    };
  }

  /** A finger that only rested leaves no dot, fill or hole. */
  showHeart(position: Point): void {
    if (this.heartPosition.getValue()) return;
    this.heartPosition.setValue(position);
    this.heartTimer = setTimeout(() => this.heartPosition.setValue(null), HEART_DURATION_MS);
    if (!this.hasOwnFingerMoved) this.ink.cancelGesture();
  }

  private detectMeeting(onMeeting: (position: Point) => void): void {
    const [own, partner] = [this.ink.activeSample.getValue(), this.partnerPosition.getValue()];
    if (!own || !partner || getDistancePx(own, partner) > MEETING_DISTANCE_PX) return;
    const position = interpolatePoint(own, partner, 0.5);
    onMeeting(position);
    this.showHeart(position);
  }
}
