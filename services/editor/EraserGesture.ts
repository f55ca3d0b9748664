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

type EraserGestureOptions = {
  kind: NoteKind;
  strokes: Stroke[];
  radiusPx: number;
  zoomFactor: number;
  onMove: (position: Point) => void;
  /** Receives the remaining strokes while there is little ink. */
  onStrokesChange: (strokes: Stroke[]) => void;
  /** Otherwise, receives the path that covers the erased area. */
  onPathChange: (path: string) => void;
};

export class EraserGesture implements InkGesture {
  private readonly trace: GestureTrace;
  private readonly sweeps: EraserSweep[] = [];
  private remainingStrokes: Stroke[];

  constructor(private readonly options: EraserGestureOptions) {
    const { kind, strokes, radiusPx, zoomFactor } = options;
    const isLive = countPoints(strokes) <= MAX_LIVE_POINT_COUNT_BY_KIND[kind];
    this.remainingStrokes = strokes;
    const createBuilder = (): StrokeBuilder => new StrokeBuilder(MIN_POINT_SPACING_PX / zoomFactor);
    this.trace = new GestureTrace(createBuilder, Infinity, (start, end) => {
      const sweep = { start, end, radiusPx };
      this.sweeps.push(sweep);
      this.remainingStrokes = eraseStrokes(this.remainingStrokes, sweep);
      options.onMove(end);
      if (isLive) options.onStrokesChange(this.remainingStrokes);
      else options.onPathChange(this.trace.getPath());
    });
  }

  addSample(sample: Point): void {
    this.trace.addSample(sample);
  }

  /** Repeats the sweeps when `strokes` changed during the gesture. */
  editStrokes(strokes: Stroke[]): Stroke[] {
    return strokes === this.options.strokes ? this.remainingStrokes : this.sweeps.reduce(eraseStrokes, strokes);
  }
}
