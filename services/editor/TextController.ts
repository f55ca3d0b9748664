import { clamp, MAX_NOTE_TEXT_COUNT, NOTE_ASPECT_RATIO, type NoteText } from "@lovesprig/core";

import { Store } from "@/services/async/Store";

import type { DraftDocument } from "./DraftDocument";
import {
  clampPosition,
  findFreeRow,
  fitText,
  INITIAL_SCALE_BY_KIND,
  RESIZE_SCALE_RANGE,
  type TextSize,
} from "./text-placement";

const UNMEASURED_SIZE: TextSize = { width: 0, height: 0 };
/** In note widths. Keeps the resize handle of a tiny text from being oversensitive. */
const MIN_RESIZE_DISTANCE = 0.15;

/** A finger's displacement since its gesture began, as a fraction of the note's width and height. */
export type Translation = { x: number; y: number };

type TextGesture = { index: number; initialText: NoteText; initialSize: TextSize; maxScale: number };

/** Selects, moves and resizes text boxes, and keeps them inside the note. */
export class TextController {
  readonly selectedIndex = new Store<number | null>(null);
  /** By text index, as last measured. */
  readonly sizes = new Store<readonly TextSize[]>([]);
  private gesture: TextGesture | null = null;

  constructor(private readonly document: DraftDocument) {}

  clearSelection(): void {
    this.finishGesture();
    this.selectedIndex.setValue(null);
  }

  canAddText(): boolean {
    return this.document.getDraft().texts.length < MAX_NOTE_TEXT_COUNT;
  }

  addText(text: string, color: string): void {
    const { kind, texts } = this.document.getDraft();
    const y = findFreeRow(kind, texts, this.sizes.getValue());
    const scale = INITIAL_SCALE_BY_KIND[kind];
    if (this.canAddText()) this.document.applyEdit({ texts: [...texts, { text, x: 0.5, y, scale, color }] });
  }

  updateText(index: number, changes: Partial<NoteText>, gesture?: TextGesture): void {
    const texts = this.getChangedTexts(index, changes);
    if (texts) this.document.applyEdit({ texts }, gesture);
  }

  deleteText(index: number): void {
    this.clearSelection();
    this.document.applyEdit({ texts: this.document.getDraft().texts.filter((_, textIndex) => textIndex !== index) });
  }

  /** Fitting is part of the edit that changed the size, so it adds no undo step. */
  reportSize(index: number, size: TextSize): void {
    const text = this.document.getDraft().texts[index];
    if (!text) return;
    this.sizes.setValue(Object.assign([...this.sizes.getValue()], { [index]: size }));
    const fittedText = fitText(text, size);
    if (this.gesture?.index === index && fittedText.scale < text.scale) this.gesture.maxScale = fittedText.scale;
    const texts = this.getChangedTexts(index, fittedText);
    if (texts) this.document.amendDraft({ texts });
  }

  beginGesture(index: number): void {
    const initialText = this.document.getDraft().texts[index];
    if (!initialText) return;
    const initialSize = this.sizes.getValue()[index] ?? UNMEASURED_SIZE;
    this.gesture = { index, initialText, initialSize, maxScale: RESIZE_SCALE_RANGE.maximum };
    this.selectedIndex.setValue(index);
  }

  moveText({ x, y }: Translation): void {
    if (!this.gesture) return;
    const { index, initialText, initialSize } = this.gesture;
    const movedText = { ...initialText, x: initialText.x + x, y: initialText.y + y };
    this.updateText(index, clampPosition(movedText, initialSize), this.gesture);
  }

  /** The translation is that of the bottom right corner. */
  resizeText({ x, y }: Translation): void {
    if (!this.gesture) return;
    const { width, height } = this.gesture.initialSize;
    const cornerDistance = Math.max(MIN_RESIZE_DISTANCE, (width + height / NOTE_ASPECT_RATIO) / 2);
    this.scaleText(1 + (x + y / NOTE_ASPECT_RATIO) / cornerDistance);
  }

  scaleText(factor: number): void {
    if (!this.gesture) return;
    const { index, initialText, maxScale } = this.gesture;
    const scale = clamp(initialText.scale * factor, RESIZE_SCALE_RANGE.minimum, maxScale);
    this.updateText(index, { scale }, this.gesture);
  }

  finishGesture(): void {
    if (!this.gesture) return;
    this.gesture = null;
    this.document.finishGesture();
  }

  /** Returns null when `changes` has no effect. */
  private getChangedTexts(index: number, changes: Partial<NoteText>): NoteText[] | null {
    const { texts } = this.document.getDraft();
    const changedTexts = texts.map((text, textIndex) => (textIndex === index ? { ...text, ...changes } : text));
    return JSON.stringify(changedTexts[index]) === JSON.stringify(texts[index]) ? null : changedTexts;
  }
}
