import {
  clamp,
  createFill,
  getStrokesByteLength,
  MAX_STROKE_WIDTH_PX,
  MAX_STROKES_BYTES,
  MIN_STROKE_WIDTH_PX,
  type Point,
  type ShapeName,
  type Stroke,
  type StrokeStyle,
  type StrokeTool,
} from "@lovesprig/core";

import { BRUSH_WIDTHS_PX, ERASER_RADIUS_PX, ERASER_TRAIL_COLOR } from "@/constants/brush";
import { getPaperColor } from "@/constants/note-backgrounds";
import { getToolWidthPx } from "@/constants/tool-widths";
import { Store } from "@/services/async/Store";

import { getRemainingPointCount } from "./drawing-capacity";
import type { EditorDocument } from "./editor-document";
import { EraserGesture } from "./EraserGesture";
import type { InkGesture, SampleDynamics } from "./ink-gesture";
import { LineGesture } from "./LineGesture";

export type { SampleDynamics };
/** `widthPx` is the pen's width without zoom; the other tools derive theirs from it. */
export type InkTool = { strokeTool: StrokeTool; color: string; widthPx: number; isEraser: boolean };

/** Fills the area around `start` when the finger lifts. */
function createFillGesture(start: Point, color: string): InkGesture {
  return {
    addSample: () => undefined,
    editStrokes(strokes) {
      const fill = createFill(strokes, start, color);
      return fill && getRemainingPointCount([...strokes, fill]) > 0 ? [...strokes, fill] : strokes;
    },
  };
}

/** Turns touches into edits of the strokes. A gesture makes at most one edit, when it finishes. */
export class InkController {
  readonly tool: Store<InkTool>;
  /** SVG path data of the gesture in progress. It changes with every point, so React must not subscribe to it. */
  readonly activePath = new Store<string | null>(null);
  /** The shape that has replaced the line in progress. */
  readonly activeShapeName = new Store<ShapeName | null>(null);
  /** The latest sample of the gesture in progress. */
  readonly activeSample = new Store<Point | null>(null);
  readonly eraserPosition = new Store<Point | null>(null);
  readonly finishedGestureCount = new Store(0);
  /** The strokes to draw in place of the draft's during an eraser gesture. */
  readonly previewStrokes = new Store<Stroke[] | null>(null);
  /** Above 1, the tools are finer. */
  readonly zoomFactor = new Store(1);
  private gesture: InkGesture | null = null;

  constructor(
    private readonly document: EditorDocument,
    color: string,
  ) {
    this.tool = new Store<InkTool>({ strokeTool: "pen", color, widthPx: BRUSH_WIDTHS_PX.Medium, isEraser: false });
  }

  updateTool(changes: Partial<InkTool>): void {
    this.finishGesture();
    this.tool.setValue({ ...this.tool.getValue(), ...changes });
  }

  /** The eraser keeps its size on the screen. */
  getEraserRadiusPx(): number {
    return ERASER_RADIUS_PX / this.zoomFactor.getValue();
  }

  /** A line narrows with the square root of the zoom, so that it stays visible on the whole note. */
  getActivePathStyle(): StrokeStyle {
    const { strokeTool, color, widthPx, isEraser } = this.tool.getValue();
    const draft = this.document.getDraft();
    if (isEraser)
      return {
        color: draft.kind === "photo" ? ERASER_TRAIL_COLOR : getPaperColor(draft),
        width: 2 * this.getEraserRadiusPx(),
      };
    const zoomedWidthPx = getToolWidthPx(strokeTool, widthPx) / Math.sqrt(this.zoomFactor.getValue());
    const width = clamp(Math.round(zoomedWidthPx), MIN_STROKE_WIDTH_PX, MAX_STROKE_WIDTH_PX);
    return strokeTool === "pen" ? { color, width } : { color, width, tool: strokeTool };
  }

  /** With `ignoresTap`, a gesture that does not move leaves no dot and no fill. */
  beginGesture(sample: Point, ignoresTap = false, dynamics?: SampleDynamics): void {
    this.finishGesture();
    if (this.document.state.getValue().isLocked) return;
    this.gesture = this.createGesture(sample, ignoresTap);
    this.extendGesture(sample, dynamics);
  }

  extendGesture(sample: Point, dynamics: SampleDynamics = {}): void {
    if (!this.gesture) return;
    this.gesture.addSample(sample, dynamics);
    this.activeSample.setValue(sample);
  }

  finishGesture(): void {
    if (!this.gesture) return;
    const previousStrokes = this.document.getDraft().strokes;
    const strokes = this.gesture.editStrokes(previousStrokes);
    if (strokes !== previousStrokes && getStrokesByteLength(strokes) <= MAX_STROKES_BYTES)
      this.document.applyEdit({ strokes });
    this.cancelGesture();
  }

  /** Ends the gesture without an edit. */
  cancelGesture(): void {
    if (!this.gesture) return;
    this.gesture.stopTimers?.();
    this.gesture = null;
    this.activePath.setValue(null);
    this.activeShapeName.setValue(null);
    this.previewStrokes.setValue(null);
    this.eraserPosition.setValue(null);
    this.activeSample.setValue(null);
    this.finishedGestureCount.setValue(this.finishedGestureCount.getValue() + 1);
  }

  private createGesture(start: Point, ignoresTap: boolean): InkGesture | null {
    const { strokeTool, color, isEraser } = this.tool.getValue();
    const { kind, strokes } = this.document.getDraft();
    const options = {
      strokes,
      zoomFactor: this.zoomFactor.getValue(),
      onPathChange: (path: string) => this.activePath.setValue(path),
    };
    if (isEraser) {
      return new EraserGesture({
        ...options,
        kind,
        radiusPx: this.getEraserRadiusPx(),
        isProtected: this.document.isReadOnly,
        onMove: (position) => this.eraserPosition.setValue(position),
        onStrokesChange: (remainingStrokes) => this.previewStrokes.setValue(remainingStrokes),
      });
    }
    if (strokeTool === "fill") return ignoresTap ? null : createFillGesture(start, color);
    return new LineGesture({
      ...options,
      style: this.getActivePathStyle(),
      ignoresTap,
      onShapeChange: (shapeName) => this.activeShapeName.setValue(shapeName),
    });
  }
}
