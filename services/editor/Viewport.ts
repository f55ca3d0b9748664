import { clamp } from "@lovesprig/core";

import { Store } from "@/services/async/Store";

import type { PinchHandler } from "./TouchRecognizer";
import { addVectors, scaleVector, subtractVectors, toPoint, toVector, type Vector } from "./vector";
import { FULL_REGION } from "./visible-region";

const MAX_ZOOM_FACTOR = 4;
/** A pinch that ends with more of the note in view returns to the whole note. */
const SNAP_SIZE = 0.94;

/** The zoom and pan of the editor. */
export class Viewport {
  /** Changes with every move of a pinch, so React must not subscribe to it. */
  readonly region = new Store(FULL_REGION);
  /** The region to rasterise: the whole note during a pinch, which can reveal any part, and `region` otherwise. */
  readonly renderedRegion = new Store(FULL_REGION);

  /** Converts a position in the editor's frame to one on the note. */
  toNotePosition(position: Vector): Vector {
    const { left, top, size } = this.region.getValue();
    return addVectors(toVector([left, top]), scaleVector(position, size));
  }

  /** Keeps the point of the note that is under `focus` between the fingers. */
  beginPinch(focus: Vector): PinchHandler {
    const initialSize = this.region.getValue().size;
    const noteFocus = this.toNotePosition(focus);
    this.renderedRegion.setValue(FULL_REGION);
    return {
      move: ({ scaleFactor, translation }) => {
        const size = clamp(initialSize / scaleFactor, 1 / MAX_ZOOM_FACTOR, 1);
        const [left, top] = toPoint(subtractVectors(noteFocus, scaleVector(addVectors(focus, translation), size)));
        this.region.setValue({ left: clamp(left, 0, 1 - size), top: clamp(top, 0, 1 - size), size });
      },
      finish: () => {
        if (this.region.getValue().size > SNAP_SIZE) this.resetZoom();
        else this.renderedRegion.setValue(this.region.getValue());
      },
    };
  }

  resetZoom(): void {
    this.region.setValue(FULL_REGION);
    this.renderedRegion.setValue(FULL_REGION);
  }
}
