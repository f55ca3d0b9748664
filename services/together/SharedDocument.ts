import { findExceededLimit, measureElement, type CanvasUsage, type VisibleContent } from "@lovesprig/core";

import { Store, type Unsubscribe } from "@/services/async/Store";
import type { Draft } from "@/services/drafts/DraftStore";
import { MAX_UNDO_STEP_COUNT, type EditorDocument, type EditorDocumentState } from "@/services/editor/editor-document";

import {
  composeContent,
  findItemIndex,
  getElementId,
  listContentChanges,
  type ContentChanges,
  type VisibleElement,
} from "./canvas-content";
import type { CanvasReplica } from "./CanvasReplica";

/** A step holds the earlier contents of the elements that it changed, so undo never touches the partner's. */
interface DocumentState extends EditorDocumentState {
  undoStack: readonly ContentChanges[];
  redoStack: readonly ContentChanges[];
}

function measureContents(contents: ContentChanges): CanvasUsage[] {
  return [...contents.values()].flatMap((content) => (content ? [measureElement(content)] : []));
}

/** Presents the shared canvas to the editor as a draft, and turns its edits into operations. */
export class SharedDocument implements EditorDocument {
  readonly state: Store<DocumentState>;
  /** The element that the latest edit changed or added. */
  lastEditedId: string | undefined;

  /** The changes of an unfinished drag, which only this device shows. */
  private readonly gestureChanges = new Map<string, VisibleElement["content"] | undefined>();
  private partnerElementIds: ReadonlySet<string | undefined> = new Set();

  constructor(
    private readonly replica: CanvasReplica,
    private readonly createId: () => string,
  ) {
    this.state = new Store<DocumentState>({
      draft: { ...composeContent([]), description: null, photoPath: null },
      undoStack: [],
      redoStack: [],
      isLocked: false,
      hasSaveFailed: false,
    });
    this.refreshDraft();
  }

  observeReplica(): Unsubscribe {
    const { elements, hasSaveFailed, closureCount } = this.replica;
    const unsubscribers = [
      elements.subscribe(() => this.refreshDraft()),
      hasSaveFailed.subscribe(() => this.updateState({ hasSaveFailed: hasSaveFailed.getValue() })),
      closureCount.subscribe(() => this.updateState({ undoStack: [], redoStack: [] })),
    ];
    this.refreshDraft();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  getDraft(): Draft {
    return this.state.getValue().draft;
  }

  readonly isReadOnly = (item: object): boolean => this.partnerElementIds.has(getElementId(item));

  applyEdit(edit: Partial<VisibleContent>, gesture?: object): void {
    if (!gesture) this.finishGesture();
    for (const [id, content] of this.listChanges(edit)) this.gestureChanges.set(id, content);
    if (gesture) this.refreshDraft();
    else this.finishGesture();
  }

  finishGesture(): void {
    if (this.gestureChanges.size === 0) return;
    const changes = new Map(this.gestureChanges);
    this.gestureChanges.clear();
    const step = this.commitChanges(changes);
    if (!step) return this.refreshDraft();
    this.lastEditedId = [...changes.keys()].at(-1);
    this.updateState({
      undoStack: [...this.state.getValue().undoStack, step].slice(-MAX_UNDO_STEP_COUNT),
      redoStack: [],
    });
  }

  /** The description, the tool and typed text stay on this device. */
  amendDraft({ texts, ...fields }: Partial<Draft>): void {
    if (this.state.getValue().isLocked) return;
    this.updateState({ draft: { ...this.getDraft(), ...fields } });
    if (!texts) return;
    if (this.gestureChanges.size > 0) this.applyEdit({ texts }, this.gestureChanges);
    else this.commitChanges(this.listChanges({ texts }));
  }

  undoEdit(): void {
    this.revertStep("undoStack", "redoStack");
  }

  redoEdit(): void {
    this.revertStep("redoStack", "undoStack");
  }

  /** The canvas goes on after a Send, so the document is locked only while `consumeDraft` runs. */
  async closeDraft(consumeDraft: (draft: Draft) => Promise<unknown>): Promise<boolean> {
    this.finishGesture();
    const contents = this.getContents();
    if (this.state.getValue().isLocked || !this.checkLimits(contents, new Map())) return false;
    this.updateState({ isLocked: true });
    try {
      await consumeDraft({ ...this.getDraft(), canvasElementIds: [...contents.keys()] });
    } finally {
      this.updateState({ isLocked: false });
    }
    this.amendDraft({ description: null });
    return true;
  }

  private getContents(): ContentChanges {
    return new Map(this.replica.elements.getValue().map(({ id, content }) => [id, content]));
  }

  private listElements(): VisibleElement[] {
    return this.replica.elements.getValue().map((element) => {
      const content = this.gestureChanges.get(element.id);
      return content ? { ...element, content } : element;
    });
  }

  private listChanges(edit: Partial<VisibleContent>): ContentChanges {
    const { draft, isLocked } = this.state.getValue();
    return isLocked ? new Map() : listContentChanges(this.listElements(), draft, edit, this.createId);
  }

  private checkLimits(contents: ContentChanges, previousContents: ContentChanges): boolean {
    const isFull = findExceededLimit(measureContents(contents), measureContents(previousContents)) !== undefined;
    if (isFull) this.replica.problem.setValue("full");
    return !isFull;
  }

  /** Returns the step that reverts `changes`, or null if they do not fit on the canvas. */
  private commitChanges(changes: ContentChanges): ContentChanges | null {
    const contents = this.getContents();
    if (!this.checkLimits(new Map([...contents, ...changes]), contents)) return null;
    this.replica.setContents(changes);
    return new Map([...changes.keys()].map((id) => [id, contents.get(id)]));
  }

  private revertStep(source: "undoStack" | "redoStack", destination: "undoStack" | "redoStack"): void {
    this.finishGesture();
    const state = this.state.getValue();
    const step = state[source].at(-1);
    const inverseStep = step && !state.isLocked && this.commitChanges(step);
    if (inverseStep)
      this.updateState({ [source]: state[source].slice(0, -1), [destination]: [...state[destination], inverseStep] });
  }

  private refreshDraft(): void {
    const elements = this.listElements();
    const previousDraft = this.getDraft();
    const content = composeContent(elements, previousDraft);
    this.partnerElementIds = new Set(elements.filter(({ isOwn }) => !isOwn).map(({ id }) => id));
    if (Object.entries(content).every(([field, value]) => previousDraft[field as keyof Draft] === value)) return;

    const draft = { ...previousDraft, ...content };
    const { pendingInput } = draft;
    if (typeof pendingInput?.target === "number") {
      // Typed text whose element is gone becomes a new text.
      const index = findItemIndex(draft.texts, previousDraft.texts[pendingInput.target]);
      draft.pendingInput = { ...pendingInput, target: index ?? draft.texts.length };
    }
    this.updateState({ draft });
  }

  private updateState(changes: Partial<DocumentState>): void {
    this.state.setValue({ ...this.state.getValue(), ...changes });
  }
}
