import type { Point, StrokeStyle, TouchFrame } from "@lovesprig/core";

import { Store } from "@/services/async/Store";
import { LineGesture } from "@/services/editor/LineGesture";

import { decodeMove, decodePoint, TOUCH_FRAME_INTERVAL_MS } from "./touch-frames";

/** Removes a line whose element never arrives, and a finger whose last frames were dropped. */
const SILENCE_TIMEOUT_MS = 10_000;

let nextLineKey = 0;

export type PartnerLine = {
  key: number;
  style: StrokeStyle;
  /** SVG path data. It changes with every frame, so React must not subscribe to it. */
  path: Store<string | null>;
  /** Set once the gesture has finished. */
  elementId?: string;
};

/** Replays the partner's touch frames through the same line tool that the partner's device uses. */
export class PartnerInk {
  /** The line in progress, and the finished ones whose elements have not arrived yet. */
  readonly lines = new Store<readonly PartnerLine[]>([]);
  readonly position = new Store<Point | null>(null);

  private active: { line: PartnerLine; gesture: LineGesture; timeMs: number; path: string | null } | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly hasElement: (elementId: string) => boolean) {}

  receiveFrame(frame: Exclude<TouchFrame, { type: "heart" }>): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.clearLines(), SILENCE_TIMEOUT_MS);
    if (Array.isArray(frame)) return this.addPoints(decodeMove(frame));
    this.finishLine(frame.type === "up" ? frame.elementId : undefined);
    if (frame.type === "up") return;
    if (frame.style) this.beginLine(frame.style);
    this.addPoints([decodePoint(frame.point)]);
  }

  removeArrivedLines(): void {
    this.retainLines(({ elementId }) => elementId === undefined || !this.hasElement(elementId));
  }

  clearLines(): void {
    clearTimeout(this.timer);
    this.finishLine(undefined);
    this.retainLines(() => false);
  }

  private beginLine(style: StrokeStyle): void {
    const line: PartnerLine = { key: nextLineKey++, style, path: new Store<string | null>(null) };
    const gesture = new LineGesture({
      style,
      zoomFactor: 1,
      strokes: [],
      ignoresTap: false,
      onPathChange: (path) => void (active.path = path),
      onShapeChange: (shapeName) => void (shapeName && line.path.setValue(active.path)),
    });
    const active = (this.active = { line, gesture, timeMs: 0, path: null as string | null });
    this.lines.setValue([...this.lines.getValue(), line]);
  }

  private addPoints(points: Point[]): void {
    const { active } = this;
    if (active) {
      for (const point of points)
        active.gesture.addSample(point, { timeMs: (active.timeMs += TOUCH_FRAME_INTERVAL_MS / points.length) });
      active.line.path.setValue(active.path);
    }
    this.position.setValue(points.at(-1)!);
  }

  private finishLine(elementId: string | undefined): void {
    const { active } = this;
    this.active = null;
    this.position.setValue(null);
    if (!active) return;
    active.gesture.stopTimers();
    active.line.elementId = elementId;
    this.retainLines((line) => line.elementId !== undefined && !this.hasElement(line.elementId));
  }

  private retainLines(shouldRetain: (line: PartnerLine) => boolean): void {
    const lines = this.lines.getValue().filter(shouldRetain);
    if (lines.length < this.lines.getValue().length) this.lines.setValue(lines);
  }
}
