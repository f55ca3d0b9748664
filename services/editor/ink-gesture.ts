import type { Point, Stroke } from "@lovesprig/core";

/** `timeMs` defaults to the time of the call. Only a stylus has a `pressure`, from 0 to 1. */
export type SampleDynamics = { timeMs?: number; pressure?: number };

/** One touch of an ink tool. It changes no document: its owner applies the result, or discards it. */
export interface InkGesture {
  addSample(sample: Point, dynamics: SampleDynamics): void;
  /** Returns `strokes` after the gesture; the same array when it has no effect. */
  editStrokes(strokes: Stroke[]): Stroke[];
  stopTimers?(): void;
}
