import {
  BrushBuilder,
  createTaperedWidths,
  getDistancePx,
  getStrokePath,
  MAX_BRUSH_POINT_BYTES,
  MAX_POINT_BYTES,
  MIN_POINT_SPACING_PX,
  type Point,
  recognizeShape,
  type ShapeName,
  type Stroke,
  StrokeBuilder,
  type StrokeStyle,
} from "@lovesprig/core";

import { getRemainingPointCount } from "./drawing-capacity";
import { GestureTrace } from "./GestureTrace";
import type { InkGesture, SampleDynamics } from "./ink-gesture";

const HOLD_DURATION_MS = 550;
/** Samples can arrive in bursts, so a speed spans at least this interval. */
const SPEED_INTERVAL_MS = 30;

// Distances on the screen, in render pixels without zoom.
const HOLD_RADIUS_PX = 8;
/** A finger that moves this far after a hold only paused, and continues its freehand line. */
const RESUME_DISTANCE_PX = 30;
/** Excludes dots and the short strokes of handwriting. */
const MIN_SHAPE_LENGTH_PX = 70;

type LineGestureOptions = {
  style: StrokeStyle;
  zoomFactor: number;
  /** The note's strokes, which limit the length of the line. */
  strokes: readonly Stroke[];
  ignoresTap: boolean;
  onPathChange: (path: string) => void;
  onShapeChange: (shapeName: ShapeName | null) => void;
};

/** Draws with the pen, brush or marker. Holding still replaces the line by the regular shape that it resembles. */
export class LineGesture implements InkGesture {
  private readonly trace: GestureTrace;
  private readonly maxPointCount: number;
  private readonly recentSamples: { point: Point; timeMs: number; distancePx: number }[] = [];
  private holdPosition: Point | null = null;
  private holdTimer: ReturnType<typeof setTimeout> | undefined;
  private tidyStroke: Stroke | null = null;

  constructor(private readonly options: LineGestureOptions) {
    const { style, zoomFactor, strokes } = options;
    const isBrush = style.tool === "brush";
    const spacingPx = MIN_POINT_SPACING_PX / zoomFactor;
    const createBuilder = (): StrokeBuilder =>
      isBrush ? new BrushBuilder(style.width, spacingPx) : new StrokeBuilder(spacingPx);
    this.maxPointCount = getRemainingPointCount(strokes, isBrush ? MAX_BRUSH_POINT_BYTES : MAX_POINT_BYTES);
    this.trace = new GestureTrace(createBuilder, this.maxPointCount, () => {
      if (this.hasInk() && !this.tidyStroke) options.onPathChange(this.trace.getPath());
    });
  }

  addSample(sample: Point, { timeMs = performance.now(), pressure }: SampleDynamics): void {
    this.detectHold(sample);

    this.trace.addSample(sample, { speedPxPerMs: this.measureSpeed(sample, timeMs), pressure });
  }

  editStrokes(strokes: Stroke[]): Stroke[] {
    if (this.tidyStroke) return [...strokes, this.tidyStroke];
    if (!this.hasInk()) return strokes;
    return [...strokes, ...this.trace.listLines().map((line) => ({ ...this.options.style, ...line }))];
  }

  stopTimers(): void {
    clearTimeout(this.holdTimer);
  }

  private hasInk(): boolean {
    return this.trace.pointCount > (this.options.ignoresTap ? 1 : 0);
  }

  private getScreenDistancePx(start: Point, end: Point): number {
    return getDistancePx(start, end) * this.options.zoomFactor;
  }

  private measureSpeed(point: Point, timeMs: number): number | undefined {
    const samples = this.recentSamples;
    const last = samples.at(-1);
    const distancePx = last ? last.distancePx + this.getScreenDistancePx(last.point, point) : 0;
    samples.push({ point, timeMs, distancePx });
    while (samples[1] && timeMs - samples[1].timeMs >= SPEED_INTERVAL_MS) samples.shift();
    const elapsedMs = timeMs - samples[0]!.timeMs;
    return elapsedMs < SPEED_INTERVAL_MS ? undefined : (distancePx - samples[0]!.distancePx) / elapsedMs;
  }

  private detectHold(sample: Point): void {
    const radiusPx = this.tidyStroke ? RESUME_DISTANCE_PX : HOLD_RADIUS_PX;
    if (this.holdPosition && this.getScreenDistancePx(this.holdPosition, sample) <= radiusPx) return;
    this.holdPosition = sample;
    this.tidyStroke = null;
    this.options.onShapeChange(null);
    this.stopTimers();
    this.holdTimer = setTimeout(() => this.tidyLine(), HOLD_DURATION_MS);
  }

  private tidyLine(): void {
    const { style, zoomFactor, onPathChange, onShapeChange } = this.options;
    const [line, ...otherLines] = this.trace.listLines();
    if (!line || otherLines.length > 0) return;
    const shape = recognizeShape(line.points, MIN_SHAPE_LENGTH_PX / zoomFactor);
    if (!shape || shape.points.length > this.maxPointCount) return;
    this.tidyStroke = { ...style, points: shape.points };
    if (line.pointWidths) {
      const meanWidthPx = line.pointWidths.reduce((sum, widthPx) => sum + widthPx) / line.pointWidths.length;
      this.tidyStroke.pointWidths = createTaperedWidths(shape.points, meanWidthPx);
    }
    onPathChange(getStrokePath(this.tidyStroke));
    onShapeChange(shape.name);
  }
}
