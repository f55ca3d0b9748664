import {
  countPoints,
  hasRequiredContent,
  pickContentSummary,
  RENDER_HEIGHT_PX,
  RENDER_WIDTH_PX,
  type NoteContent,
} from "@lovesprig/core";
import { useEffect, useRef } from "react";

import { useIsScreenVisible } from "@/hooks/device/use-is-screen-visible";
import { useStore } from "@/hooks/ui/use-store";
import type { NoteEditor } from "@/services/editor/NoteEditor";
import type { NoteCapture } from "@/services/outbox/outbox-entry";

import { useCaptureNote, type CaptureNote } from "./use-capture-note";

/** Longer than the usual pause between two strokes. */
export const EARLY_CAPTURE_DELAY_MS = 700;
/** Capturing a drawing with more points could delay the start of the next stroke. */
const MAX_EARLY_CAPTURE_POINT_COUNT = 2000;

const RENDER_OUTPUT = { widthPx: RENDER_WIDTH_PX, heightPx: RENDER_HEIGHT_PX, format: "png" } as const;

/** `result` resolves to null if the capture failed. */
type EarlyCapture = { content: NoteContent; result: Promise<NoteCapture | null> };

function stringifySummary(content: NoteContent): string {
  return JSON.stringify(pickContentSummary(content));
}

function isSameContent(left: NoteContent, right: NoteContent): boolean {
  return left.strokes === right.strokes && stringifySummary(left) === stringifySummary(right);
}

function canCaptureEarly(content: NoteContent): boolean {
  return hasRequiredContent(content) && countPoints(content.strokes) <= MAX_EARLY_CAPTURE_POINT_COUNT;
}

async function captureImages(
  captureNote: CaptureNote,
  content: NoteContent,
  photoUri: string | null,
  signal?: AbortSignal,
): Promise<NoteCapture> {
  const request = { ...RENDER_OUTPUT, content, signal };
  return {
    render: await captureNote({ ...request, photoUri }),
    overlay: content.kind === "photo" ? await captureNote({ ...request, photoUri: null, isOverlay: true }) : null,
  };
}

/** Returns a function that captures the editor's content. It reuses a capture made while the user paused. */
export function useDraftCapture(editor: NoteEditor): (content: NoteContent) => Promise<NoteCapture> {
  const captureNote = useCaptureNote();
  const isVisible = useIsScreenVisible();
  const photoUri = useStore(editor.photoUri);
  const { draft } = useStore(editor.document.state);
  const summaryJson = stringifySummary(draft);
  const isTyping = draft.pendingInput !== undefined;
  const earlyCaptureRef = useRef<EarlyCapture | null>(null);

  useEffect(() => {
    // On the shared canvas, a capture would stall the partner's line.
    if (!isVisible || isTyping || editor.isShared) return;
    const controller = new AbortController();
    const timer = setTimeout(() => {
      const { draft: content, isLocked } = editor.document.state.getValue();
      if (isLocked || editor.touches.isActive.getValue() || !canCaptureEarly(content)) return;
      const result = captureImages(captureNote, content, photoUri, controller.signal).catch(() => null);
      earlyCaptureRef.current = { content, result };
    }, EARLY_CAPTURE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
      earlyCaptureRef.current = null;
    };
  }, [captureNote, editor, isVisible, isTyping, photoUri, draft.strokes, summaryJson]);

  return async (content) => {
    const earlyCapture = earlyCaptureRef.current;
    const result = earlyCapture && isSameContent(earlyCapture.content, content) ? await earlyCapture.result : null;
    return result ?? captureImages(captureNote, content, photoUri);
  };
}
