import { isBlank, MIN_TEXT_SCALE, type NoteText } from "@lovesprig/core";

import type { PendingInput } from "@/services/drafts/DraftStore";

import type { EditorDocument } from "./editor-document";
import {
  clampPosition,
  estimateMaxTextScale,
  findFreePosition,
  getInitialTextScale,
  TEXT_CENTERS_BY_KIND,
} from "./element-placement";
import type { ElementController } from "./ElementController";
import { getInputSchema } from "./input-schemas";

/** Edits the draft's pending input: a text or the description. Every keystroke is saved, and only `submitInput` applies it. */
export class InputController {
  constructor(
    private readonly document: EditorDocument,
    private readonly elements: ElementController,
    private readonly getInkColor: () => string,
  ) {}

  openInput(target: PendingInput["target"]): void {
    this.document.amendDraft({ pendingInput: { target, value: this.getConfirmedValue(target) } });
  }

  /** Whether `closeInput` would discard typed text. */
  isDirty(): boolean {
    const input = this.document.getDraft().pendingInput;
    return input !== undefined && !isBlank(input.value) && input.value !== this.getConfirmedValue(input.target);
  }

  updateInput(changes: Partial<Omit<PendingInput, "target">>): void {
    const { pendingInput } = this.document.getDraft();
    if (pendingInput) this.document.amendDraft({ pendingInput: { ...pendingInput, ...changes } });
  }

  /** Returns the text that `submitInput` would put on the note, or null when none is being typed. */
  getPendingText(): NoteText | null {
    const { pendingInput, texts, kind } = this.document.getDraft();
    if (typeof pendingInput?.target !== "number") return null;
    const { target: index, value, color, fontId } = pendingInput;
    const ref = { field: "texts", index } as const;
    const size = this.elements.getSize(ref);
    const text: NoteText = texts[index] ?? {
      text: "",
      ...findFreePosition(TEXT_CENTERS_BY_KIND[kind], size, this.elements.listBoxes()),
      scale: getInitialTextScale(kind, value),
      color: this.getInkColor(),
    };
    const lengthLimit = value.length > text.text.length ? estimateMaxTextScale(value) : Infinity;
    return {
      ...text,
      ...clampPosition({ ...text, size }),
      ...(color && { color }),
      ...(fontId && { fontId }),
      text: value,
      scale: Math.max(MIN_TEXT_SCALE, Math.min(text.scale, lengthLimit, this.elements.getMaxScale(ref))),
    };
  }

  /** A blank input removes its text. Any other invalid input stays open. */
  submitInput(): void {
    const { pendingInput, texts } = this.document.getDraft();
    if (!pendingInput) return;
    const { target, value } = pendingInput;
    const { success, data: text } = getInputSchema(target).safeParse(value);
    if (!success && !isBlank(value)) return;
    const pendingText = this.getPendingText();
    this.closeInput();
    if (target === "description") return this.document.amendDraft({ description: text || null });

    const ref = { field: "texts", index: target } as const;
    if (!pendingText || !success) {
      if (target < texts.length) this.elements.deleteElement(ref);
      return;
    }
    if (target < texts.length) {
      this.elements.updateElement(ref, { ...pendingText, text });
      this.elements.selectElement(ref, false);
    } else this.elements.addText({ ...pendingText, text });
    this.elements.fitMeasuredText(target);
  }

  closeInput(): void {
    this.document.amendDraft({ pendingInput: undefined });
  }

  private getConfirmedValue(target: PendingInput["target"]): string {
    const { texts, description } = this.document.getDraft();
    return (target === "description" ? description : texts[target]?.text) ?? "";
  }
}
