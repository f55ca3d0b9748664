import {
  API_LEVEL,
  createEmptyContent,
  hasRequiredContent,
  type NoteContent,
  type NoteKind,
  type NoteOptions,
} from "@lovesprig/core";

import { INK_COLORS } from "@/constants/brush";
import { getDefaultInkColor, swapDefaultInk, type Paper } from "@/constants/note-backgrounds";
import { Store } from "@/services/async/Store";
import type { Draft, DraftStore, PendingInput } from "@/services/drafts/DraftStore";
import type { Outbox } from "@/services/outbox/Outbox";
import type { NoteCapture } from "@/services/outbox/outbox-entry";
import type { Bytes } from "@/services/platform";

import { DraftDocument } from "./DraftDocument";
import type { EditorDocument } from "./editor-document";
import { ElementController } from "./ElementController";
import { InkController, type InkTool } from "./InkController";
import { InputController } from "./InputController";
import { createTouchHandlers, isLineTool } from "./touch-handlers";
import { TouchRecognizer } from "./TouchRecognizer";
import { Viewport } from "./Viewport";

export type EditorDependencies = {
  drafts: DraftStore;
  outbox: Pick<Outbox, "enqueueNote">;
  /** The server's. */
  apiLevel?: number;
};

/** The commands of the Canvas and Photo screens, on one draft. */
export class NoteEditor {
  /** True on the shared canvas. */
  readonly isShared: boolean = false;
  readonly ink: InkController;
  readonly elements: ElementController;
  readonly input: InputController;
  readonly viewport = new Viewport();
  readonly touches: TouchRecognizer;
  /** Whether the server stores stroke tools, stickers, fonts, rotation and paper colours. */
  readonly supportsRichContent: boolean;
  /** Null for a drawing, and until a photo is chosen. */
  readonly photoUri: Store<string | null>;
  /** The undo stack right after `replaceContent`. Any later edit replaces it. */
  private templateUndoStack: unknown;

  /** Opens the saved draft of `kind`, or an empty one. */
  static async openDraft(kind: NoteKind, dependencies: EditorDependencies): Promise<NoteEditor> {
    const draft: Draft = (await dependencies.drafts.loadDraft(kind)) ?? {
      ...createEmptyContent(kind),
      photoPath: null,
    };
    const photoUri = draft.photoPath && (await dependencies.drafts.getPhotoUri(draft.photoPath));
    return new NoteEditor(new DraftDocument(draft, dependencies.drafts), photoUri, dependencies);
  }

  constructor(
    readonly document: EditorDocument,
    photoUri: string | null,
    private readonly dependencies: EditorDependencies,
  ) {
    const draft = document.getDraft();
    this.supportsRichContent = (dependencies.apiLevel ?? API_LEVEL) >= 2;
    this.photoUri = new Store(photoUri);
    this.ink = new InkController(document, draft.kind === "photo" ? INK_COLORS.White : getDefaultInkColor(draft));
    this.ink.updateTool({ ...draft.tool, ...(!this.supportsRichContent && { strokeTool: "pen" }) });
    this.elements = new ElementController(document, this.supportsRichContent);
    this.input = new InputController(document, this.elements, () => this.ink.tool.getValue().color);

    const { ink, elements, viewport } = this;
    const getPressure = (): number | undefined => this.touches.pressure.getValue();
    this.touches = new TouchRecognizer(
      createTouchHandlers({ ink, elements, viewport, getPressure, editText: (index) => this.openInput(index) }),
    );
    viewport.renderedRegion.subscribe(() => ink.zoomFactor.setValue(1 / viewport.renderedRegion.getValue().size));
  }

  /** Also recolours a text that the user tapped, but not one that is selected only because it was just written. */
  selectColor(color: string): void {
    const selection = this.elements.selection.getValue();
    if (selection?.field === "texts" && selection.isExplicit) this.elements.updateElement(selection, { color });
    else this.elements.clearSelection();
    this.updateTool({ color, isEraser: false });
  }

  selectTool(tool: Partial<InkTool>): void {
    this.elements.clearSelection();
    this.updateTool(tool);
  }

  selectWidth(widthPx: number): void {
    this.selectTool({ widthPx });
    this.restoreLineTool();
  }

  undoEdit(): void {
    this.runCommand(() => this.document.undoEdit());
  }

  redoEdit(): void {
    this.runCommand(() => this.document.redoEdit());
  }

  selectPaper(paper: Paper): void {
    this.runCommand(() => {
      const draft = this.document.getDraft();
      if (paper.backgroundStyle === draft.backgroundStyle && paper.backgroundColor === draft.backgroundColor) return;
      const inkColors = [draft, paper].map(getDefaultInkColor);
      this.document.applyEdit({
        ...paper,
        strokes: draft.strokes.map((stroke) => swapDefaultInk(stroke, inkColors)),
        texts: draft.texts.map((text) => swapDefaultInk(text, inkColors)),
      });
    });
  }

  addSticker(stickerId: string): void {
    this.prepareElementEdit();
    this.elements.addSticker(stickerId);
  }

  /** Whether `replaceContent` would remove anything that the user made. */
  hasOwnContent(): boolean {
    const { draft, undoStack } = this.document.state.getValue();
    return this.input.isDirty() || (hasRequiredContent(draft) && undoStack !== this.templateUndoStack);
  }

  /** Replaces the whole note with a template, as one undo step. */
  replaceContent({ description, ...content }: NoteContent): void {
    this.prepareElementEdit();
    this.runCommand(() => this.document.applyEdit(content));
    this.document.amendDraft({ description, pendingInput: undefined });
    this.templateUndoStack = this.document.state.getValue().undoStack;
  }

  /** Keeps the strokes and texts. A photo needs a text, so the input opens when there is none. */
  async replacePhoto(jpegBytes: Bytes): Promise<void> {
    const photoPath = await this.dependencies.drafts.savePhoto(jpegBytes);
    const photoUri = await this.dependencies.drafts.getPhotoUri(photoPath);
    this.document.amendDraft({ photoPath });
    this.photoUri.setValue(photoUri);
    const { texts, pendingInput } = this.document.getDraft();
    if (texts.length === 0 && !pendingInput) this.openInput(0);
  }

  openInput(target: PendingInput["target"]): void {
    this.prepareElementEdit();
    this.input.openInput(target);
  }

  /** Resolves to whether this call queued the note. If it rejects, the draft is intact and editable. */
  async sendNote(captureDraft: (draft: Draft) => Promise<NoteCapture>, options?: NoteOptions): Promise<boolean> {
    this.finishInteraction();
    if (!hasRequiredContent(this.document.getDraft())) return false;
    const { outbox } = this.dependencies;
    return this.document.closeDraft(async (draft) =>
      outbox.enqueueNote({ ...draft, ...options }, await captureDraft(draft)),
    );
  }

  async discardDraft(): Promise<void> {
    await this.document.closeDraft(({ kind }) => this.dependencies.drafts.deleteDraft(kind));
  }

  /** A second finger can press a button during a gesture. */
  finishInteraction(): void {
    this.ink.finishGesture();
    this.elements.clearSelection();
  }

  /** Saves the tool with the draft. */
  private updateTool(changes: Partial<InkTool>): void {
    const previousTool = this.ink.tool.getValue();
    this.ink.updateTool(changes);
    const tool = this.ink.tool.getValue();
    if (JSON.stringify(tool) !== JSON.stringify(previousTool)) this.document.amendDraft({ tool });
  }

  private restoreLineTool(): void {
    this.updateTool({ isEraser: false });
    if (!isLineTool(this.ink.tool.getValue())) this.updateTool({ strokeTool: "pen" });
  }

  /** Shows the whole note, with a tool that can select. */
  private prepareElementEdit(): void {
    this.finishInteraction();
    this.restoreLineTool();
    this.viewport.resetZoom();
  }

  /** Runs a `command` that may replace all content, and keeps the brush legible on the resulting background. */
  protected runCommand(command: () => void): void {
    this.finishInteraction();
    const previousDraft = this.document.getDraft();
    command();
    const inkColors = [previousDraft, this.document.getDraft()].map(getDefaultInkColor);
    this.updateTool(swapDefaultInk(this.ink.tool.getValue(), inkColors));
  }
}
