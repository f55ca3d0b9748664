import { getDefaultInkColor, swapDefaultInk } from "@/constants/note-backgrounds";
import type { Unsubscribe } from "@/services/async/Store";
import { NoteEditor, type EditorDependencies } from "@/services/editor/NoteEditor";

import { findItemIndex } from "./canvas-content";
import type { CanvasReplica } from "./CanvasReplica";
import type { SharedDocument } from "./SharedDocument";

/** The editor of the shared canvas, whose content also changes without any command of this user. */
export class SharedEditor extends NoteEditor {
  override readonly isShared = true;

  constructor(
    private readonly sharedDocument: SharedDocument,
    private readonly replica: CanvasReplica,
    dependencies: EditorDependencies,
  ) {
    super(sharedDocument, null, dependencies);
  }

  /** Keeps the selection on its element, and the brush legible on the paper. */
  observeCanvas(): Unsubscribe {
    const { document, elements, ink } = this;
    let knownDraft = document.getDraft();
    const unsubscribe = document.state.subscribe(() => {
      const [previousDraft, draft] = [knownDraft, document.getDraft()];
      if (draft === previousDraft) return;
      knownDraft = draft;
      const selection = elements.selection.getValue();
      if (selection)
        elements.moveSelection(findItemIndex(draft[selection.field], previousDraft[selection.field][selection.index]));
      ink.tool.setValue(swapDefaultInk(ink.tool.getValue(), [previousDraft, draft].map(getDefaultInkColor)));
    });
    const stopObserving = this.sharedDocument.observeReplica();
    return () => {
      unsubscribe();
      stopObserving();
    };
  }

  override async discardDraft(): Promise<void> {
    this.finishInteraction();
    this.replica.clearElements();
  }

  protected override runCommand(command: () => void): void {
    this.finishInteraction();
    command();
  }
}
