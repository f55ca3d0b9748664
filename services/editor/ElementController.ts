import {
  clamp,
  getCopyDepth,
  MAX_NOTE_STICKER_COUNT,
  MAX_NOTE_TEXT_COUNT,
  type NoteSticker,
  type NoteText,
  RENDER_WIDTH_PX,
  type VisibleContent,
} from "@lovesprig/core";

import { STICKER_SIZE_PX } from "@/constants/stickers";
import { Store } from "@/services/async/Store";

import type { EditorDocument } from "./editor-document";
import {
  clampPosition,
  containsPosition,
  type ElementBox,
  findFreePosition,
  fitText,
  normalizeRotation,
  type Placement,
  STICKER_CENTERS,
} from "./element-placement";
import type { PinchChange } from "./TouchRecognizer";
import { addVectors, getAngleDegrees, rotateVector, scaleVector, toPoint, type Vector } from "./vector";

/** In the stacking order within one copy depth, from the bottom. */
const ELEMENT_FIELDS = ["stickers", "texts"] as const;

/** `containedFraction` is how much of an element's size must stay on the note. */
const LIMITS_BY_FIELD = {
  stickers: { maxCount: MAX_NOTE_STICKER_COUNT, minScale: 0.3, maxScale: 3.2, containedFraction: 0.2 },
  texts: { maxCount: MAX_NOTE_TEXT_COUNT, minScale: 0.5, maxScale: 4, containedFraction: 1 },
};

const ZERO_VECTOR: Vector = { x: 0, y: 0 };
/** Keeps a touch target between the handles of the smallest element. */
const MIN_FRAME_SIZE: Vector = { x: 0.28, y: 0.2 };
const FRAME_PADDING = 0.025;

export type ElementField = (typeof ELEMENT_FIELDS)[number];
/** Identifies a text or a sticker of the draft. */
export type ElementRef = { field: ElementField; index: number };
/** `isExplicit` is false for an element that is selected only because it was just added or edited. */
type Selection = ElementRef & { isExplicit: boolean };

type ElementGesture = { ref: ElementRef; initialElement: Placement; initialSize: Vector; maxScale: number };

export function isSameElement(first: ElementRef | null, second: ElementRef | null): boolean {
  return first !== null && first.field === second?.field && first.index === second.index;
}

function getStickerSize(scale: number): Vector {
  const side = (scale * STICKER_SIZE_PX) / RENDER_WIDTH_PX;
  return { x: side, y: side };
}

function getFrameSize({ x, y }: Vector): Vector {
  return { x: Math.max(x + FRAME_PADDING, MIN_FRAME_SIZE.x), y: Math.max(y + FRAME_PADDING, MIN_FRAME_SIZE.y) };
}

/** Adds, selects, moves, resizes, rotates and deletes texts and stickers, and keeps them on the note. */
export class ElementController {
  readonly selection = new Store<Selection | null>(null);
  /** By text index, as last measured. */
  readonly textSizes = new Store<readonly Vector[]>([]);
  /** By text index: the scale at which its longest word fills a line. */
  readonly maxTextScales = new Store<readonly number[]>([]);
  private gesture: ElementGesture | null = null;

  constructor(
    private readonly document: EditorDocument,
    readonly canRotate: boolean,
  ) {}

  selectElement({ field, index }: ElementRef, isExplicit = true): void {
    if (this.getElement({ field, index })) this.selection.setValue({ field, index, isExplicit });
  }

  /** Follows the selected element to `index` after another author's change. Null means that it is gone. */
  moveSelection(index: number | null): void {
    const selection = this.selection.getValue();
    if (index === null) return this.clearSelection();
    if (!selection || selection.index === index) return;
    if (this.gesture) this.gesture.ref = { field: selection.field, index };
    this.selection.setValue({ ...selection, index });
  }

  clearSelection(): void {
    this.finishGesture();
    this.selection.setValue(null);
  }

  /** In stacking order, from the bottom. */
  listBoxes(): (ElementRef & ElementBox)[] {
    const draft = this.document.getDraft();
    const getDepth = ({ field, index }: ElementRef): number => getCopyDepth(draft[field][index]!);
    return ELEMENT_FIELDS.flatMap((field) =>
      draft[field].map(({ x, y, rotationDegrees }, index) => ({
        field,
        index,
        x,
        y,
        rotationDegrees,
        size: this.getSize({ field, index }),
      })),
    ).sort((first, second) => getDepth(second) - getDepth(first));
  }

  /** Returns the touch targets of `listBoxes`. */
  listFrames(): (ElementRef & ElementBox)[] {
    return this.listBoxes().map((box) => ({ ...box, size: getFrameSize(box.size) }));
  }

  /** Prefers the selected element, then the topmost one under `position`, then the topmost whose frame is. */
  findElement(position: Vector): ElementRef | null {
    const frames = this.listFrames();
    const selectedFrames = frames.filter((frame) => isSameElement(frame, this.selection.getValue()));
    const boxes = [...frames, ...this.listBoxes(), ...selectedFrames].reverse();
    return boxes.find((box) => this.getElement(box) && containsPosition(box, position)) ?? null;
  }

  getSize(ref: ElementRef): Vector {
    if (ref.field === "stickers") return getStickerSize(this.document.getDraft().stickers[ref.index]?.scale ?? 0);
    return this.textSizes.getValue()[ref.index] ?? ZERO_VECTOR;
  }

  getMaxScale({ field, index }: ElementRef): number {
    const wordLimit = field === "texts" ? this.maxTextScales.getValue()[index] : undefined;
    return Math.min(LIMITS_BY_FIELD[field].maxScale, wordLimit ?? Infinity);
  }

  canAddElement(field: ElementField): boolean {
    return this.document.getDraft()[field].length < LIMITS_BY_FIELD[field].maxCount;
  }

  addText(text: NoteText): void {
    this.addElement("texts", text);
  }

  addSticker(stickerId: string): void {
    const { kind, strokes } = this.document.getDraft();
    // The centre of a photo or a drawing is usually its subject.
    const isCenterFree = kind === "drawing" && strokes.length === 0;
    const position = findFreePosition(STICKER_CENTERS.slice(isCenterFree ? 0 : 1), getStickerSize(1), this.listBoxes());
    this.addElement("stickers", { stickerId, ...position, scale: 1, rotationDegrees: 0 });
  }

  updateElement(ref: ElementRef, changes: Partial<NoteText>, gesture?: ElementGesture): void {
    const edit = this.createEdit(ref, changes);
    if (edit) this.document.applyEdit(edit, gesture);
  }

  deleteElement({ field, index }: ElementRef): void {
    this.clearSelection();
    this.document.applyEdit({
      [field]: this.document.getDraft()[field].filter((_, otherIndex) => otherIndex !== index),
    });
  }

  reportTextSize(index: number, size: Vector): void {
    this.textSizes.setValue(Object.assign([...this.textSizes.getValue()], { [index]: size }));
    this.fitMeasuredText(index);
  }

  reportMaxTextScale(index: number, maxScale: number): void {
    this.maxTextScales.setValue(Object.assign([...this.maxTextScales.getValue()], { [index]: maxScale }));
    this.amendText(index, ({ scale }) => ({ scale: Math.min(scale, maxScale) }));
  }

  fitMeasuredText(index: number): void {
    this.amendText(index, (text) => fitText(text, this.getSize({ field: "texts", index })));
  }

  beginGesture(ref: ElementRef): void {
    const initialElement = this.getElement(ref);
    if (!initialElement) return;
    this.gesture = { ref, initialElement, initialSize: this.getSize(ref), maxScale: this.getMaxScale(ref) };
    if (!isSameElement(ref, this.selection.getValue())) this.selectElement(ref);
  }

  /** Each change is relative to the start of the gesture. */
  transformElement({ translation = ZERO_VECTOR, scaleFactor, rotationDegrees }: Partial<PinchChange>): void {
    if (!this.gesture) return;
    const { ref, initialElement, initialSize, maxScale } = this.gesture;
    const { minScale, containedFraction } = LIMITS_BY_FIELD[ref.field];
    const [deltaX, deltaY] = toPoint(translation);
    const placement: Placement = {
      x: initialElement.x + deltaX,
      y: initialElement.y + deltaY,
      scale: initialElement.scale,
    };
    if (scaleFactor !== undefined) placement.scale = clamp(initialElement.scale * scaleFactor, minScale, maxScale);
    if (rotationDegrees !== undefined && this.canRotate)
      placement.rotationDegrees = normalizeRotation((initialElement.rotationDegrees ?? 0) + rotationDegrees);
    // A resized text wraps anew, so only its next measurement can position it.
    const isMeasured = ref.field === "stickers" || scaleFactor === undefined;
    const size = scaleVector(isMeasured ? initialSize : this.getSize(ref), containedFraction);
    this.updateElement(
      ref,
      { ...placement, ...clampPosition({ ...initialElement, ...placement, size }) },
      this.gesture,
    );
  }

  /** `translation` is that of the frame's bottom right corner. */
  dragResizeHandle(translation: Vector): void {
    if (!this.gesture) return;
    const { x, y } = rotateVector(translation, -(this.gesture.initialElement.rotationDegrees ?? 0));
    const size = getFrameSize(this.gesture.initialSize);
    this.transformElement({ scaleFactor: 1 + (2 * (x + y)) / (size.x + size.y) });
  }

  /** `translation` is that of the frame's bottom left corner. */
  dragRotateHandle(translation: Vector): void {
    if (!this.gesture) return;
    const { x, y } = getFrameSize(this.gesture.initialSize);
    const corner = rotateVector({ x: -x / 2, y: y / 2 }, this.gesture.initialElement.rotationDegrees ?? 0);
    this.transformElement({ rotationDegrees: getAngleDegrees(corner, addVectors(corner, translation)) });
  }

  /** Applies `change` as one undo step. */
  stepElement(ref: ElementRef, change: Partial<PinchChange>): void {
    this.beginGesture(ref);
    this.transformElement(change);
    this.finishGesture();
  }

  finishGesture(): void {
    if (!this.gesture) return;
    this.gesture = null;
    this.document.finishGesture();
  }

  /** Returns undefined for an element that is missing or read-only. */
  private getElement({ field, index }: ElementRef): Placement | undefined {
    const element = this.document.getDraft()[field][index];
    return element && this.document.isReadOnly?.(element) ? undefined : element;
  }

  private addElement(field: ElementField, element: NoteText | NoteSticker): void {
    if (!this.canAddElement(field)) return;
    const elements = this.document.getDraft()[field];
    this.document.applyEdit({ [field]: [...elements, element] });
    this.selectElement({ field, index: elements.length }, false);
  }

  /** Fitting is part of the edit that made it necessary, so it adds no undo step. */
  private amendText(index: number, getChanges: (text: NoteText) => Partial<NoteText>): void {
    const { texts, pendingInput } = this.document.getDraft();
    const [text, ref] = [texts[index], { field: "texts", index } as const];
    // While a text is typed, the measurements are those of the unconfirmed input.
    if (!text || pendingInput?.target === index) return;
    const { scale = text.scale, ...changes } = getChanges(text);
    if (this.gesture && isSameElement(this.gesture.ref, ref) && scale < text.scale) this.gesture.maxScale = scale;
    const edit = this.createEdit(ref, { ...changes, scale });
    if (edit) this.document.amendDraft(edit);
  }

  /** Returns null when `changes` has no effect. */
  private createEdit(ref: ElementRef, changes: Partial<NoteText>): Partial<VisibleContent> | null {
    const element = this.getElement(ref);
    const changedElement = { ...element, ...changes };
    if (!element || JSON.stringify(changedElement) === JSON.stringify(element)) return null;
    const elements = this.document.getDraft()[ref.field];
    return { [ref.field]: elements.map((other, index) => (index === ref.index ? changedElement : other)) };
  }
}
