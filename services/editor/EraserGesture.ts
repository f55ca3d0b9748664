import {
  countPoints,
  eraseStrokes,
  MIN_POINT_SPACING_PX,
  StrokeBuilder,
  type EraserSweep,
  type NoteKind,
  type Point,
  type Stroke,
} from "@lovesprig/core";

import { GestureTrace } from "./GestureTrace";
import type { InkGesture } from "./ink-gesture";

/** More ink is too slow to redraw on every frame. A photo allows more, as nothing can mask its ink. */
const MAX_LIVE_POINT_COUNT_BY_KIND: Record<NoteKind, number> = { drawing: 1500, photo: 5000 };

/** The time that one sample may spend cutting masked ink. Later samples, or the end of the gesture, do the rest. */
const CUT_BUDGET_MS = 4;
const BATCH_STROKE_COUNT = 25;

/** Consecutive strokes, after the first `sweepCount` sweeps. */
type Batch = { strokes: Stroke[]; sweepCount: number };

type EraserGestureOptions = {
  kind: NoteKind;
  strokes: Stroke[];
  radiusPx: number;
  zoomFactor: number;
  isProtected: EraserSweep["isProtected"];
  onMove: (position: Point) => void;
  /** Receives the remaining strokes while there is little ink. */
  onStrokesChange: (strokes: Stroke[]) => void;
  /** Otherwise, receives the path that covers the erased area. */
  onPathChange: (path: string) => void;
};

export class EraserGesture implements InkGesture {
  private readonly trace: GestureTrace;
  private readonly sweeps: EraserSweep[] = [];
  private readonly batches: Batch[] = [];
  private hasHit = false;

  constructor(private readonly options: EraserGestureOptions) {
    const { kind, strokes, radiusPx, zoomFactor } = options;
    const isLive = countPoints(strokes) <= MAX_LIVE_POINT_COUNT_BY_KIND[kind];
    for (let index = 0; index < strokes.length; index += BATCH_STROKE_COUNT)
      this.batches.push({ strokes: strokes.slice(index, index + BATCH_STROKE_COUNT), sweepCount: 0 });
    const createBuilder = (): StrokeBuilder => new StrokeBuilder(MIN_POINT_SPACING_PX / zoomFactor);
    this.trace = new GestureTrace(createBuilder, Infinity, (start, end) => {
      this.sweeps.push({ start, end, radiusPx, isProtected: options.isProtected });
      options.onMove(end);
      if (isLive) options.onStrokesChange(this.editStrokes(strokes));
      else {
        options.onPathChange(this.trace.getPath());
        this.applySweeps(performance.now() + CUT_BUDGET_MS);
      }
    });
  }

  addSample(sample: Point): void {
    this.trace.addSample(sample);
  }

  /** Repeats the sweeps when `strokes` changed during the gesture. */
  editStrokes(strokes: Stroke[]): Stroke[] {
    if (strokes !== this.options.strokes) return this.sweeps.reduce(eraseStrokes, strokes);
    this.applySweeps(Infinity);
    return this.hasHit ? this.batches.flatMap((batch) => batch.strokes) : strokes;
  }

  private applySweeps(deadlineMs: number): void {
    for (const batch of this.batches) {
      while (batch.sweepCount < this.sweeps.length) {
        if (performance.now() > deadlineMs) return;
        const remainingStrokes = eraseStrokes(batch.strokes, this.sweeps[batch.sweepCount++]!);
        this.hasHit ||= remainingStrokes !== batch.strokes;
        batch.strokes = remainingStrokes;
      }
    }
  }
}
