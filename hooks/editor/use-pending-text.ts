import type { NoteText } from "@lovesprig/core";

import { useStore } from "@/hooks/ui/use-store";
import type { NoteEditor } from "@/services/editor/NoteEditor";
import type { Vector } from "@/services/editor/vector";

export type PendingText = { index: number; text: NoteText; size: Vector };

/** Returns the text that is being typed, where it will be on the note, or null when there is none. */
export function usePendingText({ document, elements, input }: NoteEditor): PendingText | null {
  const index = useStore(document.state).draft.pendingInput?.target;
  useStore(elements.textSizes);
  useStore(elements.maxTextScales);
  const text = input.getPendingText();
  return text && typeof index === "number" ? { index, text, size: elements.getSize({ field: "texts", index }) } : null;
}
