import { clamp, MAX_FRAME_POINT_COUNT, TOUCH_STEP_COUNT, type Point, type TouchFrame } from "@lovesprig/core";

import type { Unsubscribe } from "@/services/async/Store";
import type { InkController } from "@/services/editor/InkController";
import { isLineTool } from "@/services/editor/touch-handlers";

/** Samples are sent in one frame per interval, which saves most of the frames' overhead. */
export const TOUCH_FRAME_INTERVAL_MS = 50;

export function encodePoint(point: Point): Point {
  return point.map((coordinate) => Math.round(clamp(coordinate, -1, 2) * TOUCH_STEP_COUNT)) as Point;
}

export function decodePoint([x, y]: Point): Point {
  return [x / TOUCH_STEP_COUNT, y / TOUCH_STEP_COUNT];
}

/** `points` are results of `encodePoint`. */
export function encodeMove(points: Point[]): number[] {
  return points.flat().map((coordinate, index, coordinates) => coordinate - (coordinates[index - 2] ?? 0));
}

export function decodeMove(frame: number[]): Point[] {
  const points: Point[] = [];
  for (let index = 0, x = 0, y = 0; index < frame.length; index += 2)
    points.push(decodePoint([(x += frame[index]!), (y += frame[index + 1]!)]));
  return points;
}

/** Turns the gestures of `ink` into touch frames. */
export function sendTouches(
  ink: InkController,
  getLastEditedId: () => string | undefined,
  sendFrame: (frame: TouchFrame) => void,
): Unsubscribe {
  const queuedPoints: Point[] = [];
  let gesture: { previousEditedId: string | undefined } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushPoints(): void {
    clearTimeout(timer);
    timer = queuedPoints.length > 0 ? setTimeout(flushPoints, TOUCH_FRAME_INTERVAL_MS) : undefined;
    while (queuedPoints.length > 0) sendFrame(encodeMove(queuedPoints.splice(0, MAX_FRAME_POINT_COUNT)));
  }

  const unsubscribe = ink.activeSample.subscribe(() => {
    const sample = ink.activeSample.getValue();
    if (!sample) {
      flushPoints();
      const elementId = getLastEditedId();
      sendFrame({ type: "up", ...(elementId !== gesture?.previousEditedId && { elementId }) });
      gesture = null;
    } else if (gesture) {
      queuedPoints.push(encodePoint(sample));
      if (timer === undefined) flushPoints();
    } else {
      gesture = { previousEditedId: getLastEditedId() };
      const style = isLineTool(ink.tool.getValue()) ? ink.getActivePathStyle() : undefined;
      sendFrame({ type: "down", point: encodePoint(sample), style });
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
