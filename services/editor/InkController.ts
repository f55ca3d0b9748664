import {
  countPoints,
  eraseStrokes,
  getStrokesByteLength,
  MAX_STROKES_BYTES,
  type NoteKind,
  type Point,
  type Stroke,
  type StrokeTool,
} from "@lovesprig/core";

import { BRUSH_WIDTHS_PX, ERASER_RADIUS_PX, ERASER_TRAIL_COLOR } from "@/constants/brush";
import { NOTE_BACKGROUNDS } from "@/constants/note-backgrounds";
import { Store } from "@/services/async/Store";

import type { DraftDocument } from "./DraftDocument";
import { getRemainingPointCount } from "./drawing-capacity";
import { GestureTrace } from "./GestureTrace";

/** More ink is too slow to redraw on every frame of an eraser gesture. A photo allows more, as nothing can mask its ink. */
const MAX_LIVE_ERASE_POINT_COUNT_BY_KIND: Record<NoteKind, number> = { drawing: 1500, photo: 5000 };

/** `widthPx` is the pen's width without zoom; the other tools derive theirs from it. */
export type InkTool = { strokeTool: StrokeTool; color: string; widthPx: number; isEraser: boolean };
/** `timeMs` defaults to the time of the call. Only a stylus has a `pressure`, from 0 to 1. */
export type SampleDynamics = { timeMs?: number; pressure?: number };
export type ActivePathStyle = Omit<Stroke, "points">;

type InkGesture = { trace: GestureTrace; commitEdit: () => void };

/** Turns touches into brush and eraser edits. */
export class InkController {
  readonly tool: Store<InkTool>;
  /** SVG path data of the gesture in progress. It changes with every point, so React must not subscribe to it. */
  readonly activePath = new Store<string | null>(null);
  readonly eraserPosition = new Store<Point | null>(null);
  readonly finishedGestureCount = new Store(0);
  /** The strokes to draw in place of the draft's during an eraser gesture. */
  readonly previewStrokes = new Store<Stroke[] | null>(null);
  /** Tools keep their size on the screen, so they draw finer when this is above 1. */
  readonly zoomFactor = new Store(1);
  private gesture: InkGesture | null = null;

  constructor(
    private readonly document: DraftDocument,
    color: string,
  ) {
    this.tool = new Store<InkTool>({ strokeTool: "pen", color, widthPx: BRUSH_WIDTHS_PX.Medium, isEraser: false });
  }

  updateTool(changes: Partial<InkTool>): void {
    this.finishGesture();
    this.tool.setValue({ ...this.tool.getValue(), ...changes });
  }

  getActivePathStyle(): ActivePathStyle {
    const { color, widthPx, isEraser } = this.tool.getValue();
    const { kind, backgroundStyle } = this.document.getDraft();
    const eraserColor = kind === "photo" ? ERASER_TRAIL_COLOR : NOTE_BACKGROUNDS[backgroundStyle].paperColor;
    return isEraser ? { color: eraserColor, width: 2 * ERASER_RADIUS_PX } : { color, width: widthPx };
  }

  /** With `ignoresTap`, a brush gesture that does not move leaves no dot. */
  beginGesture(sample: Point, ignoresTap = false, dynamics?: SampleDynamics): void {
    this.finishGesture();
    if (this.document.state.getValue().isLocked) return;
    this.gesture = this.tool.getValue().isEraser ? this.createEraserGesture() : this.createBrushGesture(ignoresTap);
    this.extendGesture(sample, dynamics);
  }

  extendGesture(sample: Point, _dynamics?: SampleDynamics): void {
    this.gesture?.trace.addSample(sample);
  }

  finishGesture(): void {
    this.gesture?.commitEdit();
    this.cancelGesture();
  }

  /** Ends the gesture without an edit. */
  cancelGesture(): void {
    if (!this.gesture) return;
    this.gesture = null;
    this.document.finishGesture();
    this.activePath.setValue(null);
    this.eraserPosition.setValue(null);
    this.finishedGestureCount.setValue(this.finishedGestureCount.getValue() + 1);
  }

  private createBrushGesture(ignoresTap: boolean): InkGesture {
    const style = this.getActivePathStyle();
    const hasInk = (): boolean => trace.pointCount > (ignoresTap ? 1 : 0);
    const trace: GestureTrace = new GestureTrace(getRemainingPointCount(this.document.getDraft().strokes), () => {
      if (hasInk()) this.activePath.setValue(trace.getPath());
    });
    const commitEdit = (): void => {
      const newStrokes = trace.listLines().map((points) => ({ ...style, points }));
      if (hasInk()) this.applyStrokes([...this.document.getDraft().strokes, ...newStrokes], trace);
    };
    return { trace, commitEdit };
  }

  /** With much ink, the active path covers the erased area until the gesture ends. */
  private createEraserGesture(): InkGesture {
    const draft = this.document.getDraft();
    let { strokes } = draft;
    const isDeferred = countPoints(strokes) > MAX_LIVE_ERASE_POINT_COUNT_BY_KIND[draft.kind];
    const commitEdit = (): void => this.applyStrokes(strokes, trace);
    const trace: GestureTrace = new GestureTrace(Infinity, (start, end) => {
      strokes = eraseStrokes(strokes, { start, end, radiusPx: ERASER_RADIUS_PX });
      this.eraserPosition.setValue(end);
      if (isDeferred) this.activePath.setValue(trace.getPath());
      else commitEdit();
    });
    return { trace, commitEdit };
  }

  private applyStrokes(strokes: Stroke[], trace: GestureTrace): void {
    if (strokes === this.document.getDraft().strokes || getStrokesByteLength(strokes) > MAX_STROKES_BYTES) return;
    this.document.applyEdit({ strokes }, trace);
  }
}
