import { pickContentSummary, type VisibleContent } from "@lovesprig/core";

import { Store } from "@/services/async/Store";
import type { Draft, DraftStore } from "@/services/drafts/DraftStore";
import { reportUnexpectedError } from "@/services/errors/errors";

import { MAX_UNDO_STEP_COUNT, type EditorDocument, type EditorDocumentState } from "./editor-document";

/** The fields that undo restores. */
type Snapshot = VisibleContent;

interface DocumentState extends EditorDocumentState {
  undoStack: readonly Snapshot[];
  redoStack: readonly Snapshot[];
}

function getSnapshot(draft: Draft): Snapshot {
  const { description: _description, ...summary } = pickContentSummary(draft);
  return { ...summary, strokes: draft.strokes };
}

/** An open draft with its undo history. Every change is saved, and none is accepted while it is locked. */
export class DraftDocument implements EditorDocument {
  readonly state: Store<DocumentState>;
  private activeGesture: object | undefined;

  constructor(
    draft: Draft,
    private readonly drafts: Pick<DraftStore, "saveDraft">,
  ) {
    this.state = new Store<DocumentState>({
      draft,
      undoStack: [],
      redoStack: [],
      isLocked: false,
      hasSaveFailed: false,
    });
  }

  getDraft(): Draft {
    return this.state.getValue().draft;
  }

  applyEdit(changes: Partial<Snapshot>, gesture?: object): void {
    const { draft, undoStack } = this.state.getValue();
    const isNewStep = !gesture || gesture !== this.activeGesture;
    this.activeGesture = gesture;
    this.updateDraft(changes, {
      undoStack: isNewStep ? [...undoStack, getSnapshot(draft)].slice(-MAX_UNDO_STEP_COUNT) : undoStack,
      redoStack: [],
    });
  }

  finishGesture(): void {
    if (!this.activeGesture) return;
    this.activeGesture = undefined;
    void this.saveDraft();
  }

  amendDraft(changes: Partial<Draft>): void {
    this.updateDraft(changes);
  }

  undoEdit(): void {
    this.restoreSnapshot("undoStack", "redoStack");
  }

  redoEdit(): void {
    this.restoreSnapshot("redoStack", "undoStack");
  }

  /** `consumeDraft` deletes the stored draft. The store runs operations in order, so no save can follow that. */
  async closeDraft(consumeDraft: (draft: Draft) => Promise<unknown>): Promise<boolean> {
    if (this.state.getValue().isLocked) return false;
    this.finishGesture();
    this.updateState({ isLocked: true });
    try {
      await consumeDraft(this.getDraft());
      return true;
    } catch (error) {
      this.updateState({ isLocked: false });
      throw error;
    }
  }

  private restoreSnapshot(source: "undoStack" | "redoStack", destination: "undoStack" | "redoStack"): void {
    const state = this.state.getValue();
    const snapshot = state[source].at(-1);
    if (!snapshot) return;
    this.activeGesture = undefined;
    this.updateDraft(snapshot, {
      [source]: state[source].slice(0, -1),
      [destination]: [...state[destination], getSnapshot(state.draft)],
    });
  }

  private updateDraft(changes: Partial<Draft>, history?: Partial<DocumentState>): void {
    if (this.state.getValue().isLocked) return;
    this.updateState({ ...history, draft: { ...this.getDraft(), ...changes } });
    if (!this.activeGesture) void this.saveDraft();
  }

  private async saveDraft(): Promise<void> {
    if (this.state.getValue().isLocked) return;
    let hasSaveFailed = false;
    try {
      await this.drafts.saveDraft(this.getDraft());
    } catch (error) {
      reportUnexpectedError(error);
      hasSaveFailed = true;
    }
    if (hasSaveFailed !== this.state.getValue().hasSaveFailed) this.updateState({ hasSaveFailed });
  }

  private updateState(changes: Partial<DocumentState>): void {
    this.state.setValue({ ...this.state.getValue(), ...changes });
  }
}
