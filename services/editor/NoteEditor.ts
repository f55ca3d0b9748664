import {
  createEmptyContent,
  hasRequiredContent,
  isBlank,
  type BackgroundStyle,
  type NoteKind,
  type Point,
} from "@lovesprig/core";

import { INK_COLORS } from "@/constants/brush";
import { NOTE_BACKGROUNDS } from "@/constants/note-backgrounds";
import { Store } from "@/services/async/Store";
import type { Draft, DraftStore, PendingInput } from "@/services/drafts/DraftStore";
import type { Outbox } from "@/services/outbox/Outbox";
import type { NoteCapture } from "@/services/outbox/outbox-entry";
import type { Bytes } from "@/services/platform";

import { DraftDocument } from "./DraftDocument";
import { InkController, type InkTool } from "./InkController";
import { getInputSchema } from "./input-schemas";
import { TextController } from "./TextController";

type EditorDependencies = { drafts: DraftStore; outbox: Pick<Outbox, "enqueueNote"> };

function getDefaultInkColor({ kind, backgroundStyle }: Draft): string {
  return kind === "photo" ? INK_COLORS.White : NOTE_BACKGROUNDS[backgroundStyle].defaultInkColor;
}

/** Exchanges the default inks of two backgrounds in `item`, so that black ink turns white on dark paper, and back. */
function swapDefaultInk<T extends { color: string }>(item: T, ...styles: [BackgroundStyle, BackgroundStyle]): T {
  const colors = styles.map((style) => NOTE_BACKGROUNDS[style].defaultInkColor);
  const otherColor = colors.includes(item.color) && colors.find((color) => color !== item.color);
  return otherColor ? { ...item, color: otherColor } : item;
}

/** The commands of the Canvas and Photo screens, on one draft. */
export class NoteEditor {
  readonly document: DraftDocument;
  readonly ink: InkController;
  readonly texts: TextController;
  /** Null for a drawing, and until a photo is chosen. */
  readonly photoUri: Store<string | null>;

  /** Opens the saved draft of `kind`, or an empty one. */
  static async openDraft(kind: NoteKind, dependencies: EditorDependencies): Promise<NoteEditor> {
    const draft: Draft = (await dependencies.drafts.loadDraft(kind)) ?? {
      ...createEmptyContent(kind),
      photoPath: null,
    };
    const photoUri = draft.photoPath && (await dependencies.drafts.getPhotoUri(draft.photoPath));
    return new NoteEditor(draft, photoUri, dependencies);
  }

  private constructor(
    draft: Draft,
    photoUri: string | null,
    private readonly dependencies: EditorDependencies,
  ) {
    this.document = new DraftDocument(draft, dependencies.drafts);
    this.ink = new InkController(this.document, getDefaultInkColor(draft));
    this.texts = new TextController(this.document);
    this.photoUri = new Store(photoUri);
  }

  /** Also recolours the selected text. */
  selectColor(color: string): void {
    this.ink.updateTool({ color, isEraser: false });
    const index = this.texts.selectedIndex.getValue();
    if (index !== null) this.texts.updateText(index, { color });
  }

  selectTool(tool: Partial<InkTool>): void {
    this.texts.clearSelection();
    this.ink.updateTool(tool);
  }

  /** While a text is selected, a tap only deselects it. */
  beginInkGesture(sample: Point): void {
    const hasSelection = this.texts.selectedIndex.getValue() !== null;
    this.texts.clearSelection();
    this.ink.beginGesture(sample, hasSelection);
  }

  undoEdit(): void {
    this.runCommand(() => this.document.undoEdit());
  }

  redoEdit(): void {
    this.runCommand(() => this.document.redoEdit());
  }

  selectBackground(backgroundStyle: BackgroundStyle): void {
    this.runCommand(() => {
      const { strokes, texts, backgroundStyle: previousStyle } = this.document.getDraft();
      if (backgroundStyle === previousStyle) return;
      this.document.applyEdit({
        backgroundStyle,
        strokes: strokes.map((stroke) => swapDefaultInk(stroke, previousStyle, backgroundStyle)),
        texts: texts.map((text) => swapDefaultInk(text, previousStyle, backgroundStyle)),
      });
    });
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
    this.ink.updateTool({ isEraser: false });
    this.document.amendDraft({ pendingInput: { target, value: this.getConfirmedText(target) } });
  }

  /** Whether `closeInput` would discard typed text. */
  isInputDirty(): boolean {
    const input = this.document.getDraft().pendingInput;
    return input !== undefined && !isBlank(input.value) && input.value !== this.getConfirmedText(input.target);
  }

  updateInput(value: string): void {
    const { pendingInput } = this.document.getDraft();
    if (pendingInput && pendingInput.value !== value)
      this.document.amendDraft({ pendingInput: { ...pendingInput, value } });
  }

  /** Has no effect while the input is invalid. */
  submitInput(): void {
    const { pendingInput, texts } = this.document.getDraft();
    if (!pendingInput) return;
    const { target, value } = pendingInput;
    const { success, data: text } = getInputSchema(target).safeParse(value);
    if (!success) return;
    if (target === "description") this.document.amendDraft({ description: text || null });
    else {
      if (target < texts.length) this.texts.updateText(target, { text });
      else this.texts.addText(text, this.ink.tool.getValue().color);
      this.texts.selectedIndex.setValue(target);
    }
    this.closeInput();
  }

  /** For the back button, which must not discard typed text. */
  dismissInput(): void {
    this.submitInput();
    const { pendingInput } = this.document.getDraft();
    if (pendingInput && isBlank(pendingInput.value)) this.closeInput();
  }

  closeInput(): void {
    this.document.amendDraft({ pendingInput: undefined });
  }

  /** Resolves to whether this call queued the note. If it rejects, the draft is intact and editable. */
  async sendNote(captureDraft: (draft: Draft) => Promise<NoteCapture>): Promise<boolean> {
    this.finishInteraction();
    if (!hasRequiredContent(this.document.getDraft())) return false;
    const { outbox } = this.dependencies;
    return this.document.closeDraft(async (draft) => outbox.enqueueNote(draft, await captureDraft(draft)));
  }

  async discardDraft(): Promise<void> {
    await this.document.closeDraft(({ kind }) => this.dependencies.drafts.deleteDraft(kind));
  }

  /** A second finger can press a button during a gesture. */
  finishInteraction(): void {
    this.ink.finishGesture();
    this.texts.clearSelection();
  }

  private getConfirmedText(target: PendingInput["target"]): string {
    const { texts, description } = this.document.getDraft();
    return (target === "description" ? description : texts[target]?.text) ?? "";
  }

  /** Runs a `command` that may replace all content, and keeps the brush legible on the resulting background. */
  private runCommand(command: () => void): void {
    this.finishInteraction();
    const previousStyle = this.document.getDraft().backgroundStyle;
    command();
    this.ink.updateTool(
      swapDefaultInk(this.ink.tool.getValue(), previousStyle, this.document.getDraft().backgroundStyle),
    );
  }
}
