import { clamp, countReplaySteps, sliceStrokes, type VisibleContent } from "@lovesprig/core";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { NoteSurface } from "./note-surface";

const STEP_DURATION_MS = 12;
const MIN_STROKES_DURATION_MS = 700;
const MAX_STROKES_DURATION_MS = 1650;
const TEXT_FADE_DURATION_MS = 250;

type NoteReplayProps = { note: VisibleContent; width: number; onFinish: () => void };

/** Draws `note` stroke by stroke on mount, then fades in its texts and stickers. Remount it to play again. */
export function NoteReplay({ note, width, onFinish }: NoteReplayProps): ReactNode {
  const { strokes, texts, stickers } = note;
  const stepCount = countReplaySteps(strokes);
  const strokesDurationMs =
    stepCount && clamp(stepCount * STEP_DURATION_MS, MIN_STROKES_DURATION_MS, MAX_STROKES_DURATION_MS);
  const elapsedMs = useElapsedTime(
    strokesDurationMs + (texts.length + stickers.length && TEXT_FADE_DURATION_MS),
    onFinish,
  );

  const visibleStrokes = elapsedMs < strokesDurationMs ? sliceStrokes(strokes, elapsedMs / strokesDurationMs) : strokes;
  return (
    <NoteSurface
      content={{ ...note, strokes: visibleStrokes }}
      width={width}
      textOpacity={clamp((elapsedMs - strokesDurationMs) / TEXT_FADE_DURATION_MS, 0, 1)}
    />
  );
}

/** Runs from 0 to `durationMs`, one update per frame. Under reduced motion it starts at the end. */
function useElapsedTime(durationMs: number, onFinish: () => void): number {
  const initialMs = useReducedMotion() ? durationMs : 0;
  const [elapsedMs, setElapsedMs] = useState(initialMs);
  const reportFinish = useEffectEvent(onFinish);
  useEffect(() => {
    let startTime: number | undefined;
    let frameId = requestAnimationFrame(function advanceFrame(time) {
      startTime ??= time;
      const nextElapsedMs = initialMs + (time - startTime);
      setElapsedMs(nextElapsedMs);
      if (nextElapsedMs < durationMs) frameId = requestAnimationFrame(advanceFrame);
      else reportFinish();
    });
    return () => cancelAnimationFrame(frameId);
  }, [durationMs, initialMs]);
  return elapsedMs;
}
