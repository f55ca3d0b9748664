import type { VisibleContent } from "@lovesprig/core";

import type { ReadableStore } from "@/services/async/Store";
import type { Draft } from "@/services/drafts/DraftStore";

export const MAX_UNDO_STEP_COUNT = 50;

export type EditorDocumentState = {
  draft: Draft;
  undoStack: readonly unknown[];
  redoStack: readonly unknown[];
  /** True while the draft is being sent or deleted, and afterwards. */
  isLocked: boolean;
  hasSaveFailed: boolean;
};

/** What the editor's controllers and views need of the content that they edit. */
export interface EditorDocument {
  readonly state: ReadableStore<EditorDocumentState>;
  /** Whether a stroke, text or sticker of the draft belongs to another author. */
  readonly isReadOnly?: (item: object) => boolean;
  getDraft(): Draft;
  /** Adds an undo step. Consecutive edits of the same `gesture` share one step, and are saved by `finishGesture`. */
  applyEdit(changes: Partial<VisibleContent>, gesture?: object): void;
  finishGesture(): void;
  /** Changes the draft without an undo step. */
  amendDraft(changes: Partial<Draft>): void;
  undoEdit(): void;
  redoEdit(): void;
  /** Locks the document and runs `consumeDraft`. Resolves to false when already locked; a rejection unlocks it. */
  closeDraft(consumeDraft: (draft: Draft) => Promise<unknown>): Promise<boolean>;
}
