import { type ElementController, type ElementRef, isSameElement } from "./ElementController";
import type { InkController, InkTool } from "./InkController";
import type { DragHandler, TouchHandlers } from "./TouchRecognizer";
import { scaleVector, subtractVectors, toPoint, type Vector } from "./vector";
import type { Viewport } from "./Viewport";

type TouchTargets = {
  ink: InkController;
  elements: ElementController;
  viewport: Viewport;
  getPressure: () => number | undefined;
  editText: (index: number) => void;
};

/** The fill and the eraser act on the ink under an element, so a tap with them selects nothing. */
export function isLineTool({ isEraser, strokeTool }: InkTool): boolean {
  return !isEraser && strokeTool !== "fill";
}

/** A gesture that starts on the selected element transforms it. Any other draws or zooms, and a tap selects. */
export function createTouchHandlers({ ink, elements, viewport, getPressure, editText }: TouchTargets): TouchHandlers {
  function findSelectedElement(position: Vector): ElementRef | null {
    const element = elements.findElement(viewport.toNotePosition(position));
    return isSameElement(element, elements.selection.getValue()) ? element : null;
  }

  function toNoteTranslation(translation: Vector): Vector {
    return scaleVector(translation, viewport.region.getValue().size);
  }

  function beginElementDrag(element: ElementRef, origin: Vector): DragHandler {
    elements.beginGesture(element);
    return {
      move: (position, isTap) => {
        if (!isTap) elements.transformElement({ translation: toNoteTranslation(subtractVectors(position, origin)) });
      },
      finish: (isTap) => {
        elements.finishGesture();
        if (isTap && element.field === "texts") editText(element.index);
      },
      cancel: () => elements.finishGesture(),
    };
  }

  function beginInkDrag(origin: Vector): DragHandler {
    const notePosition = viewport.toNotePosition(origin);
    const element = isLineTool(ink.tool.getValue()) ? elements.findElement(notePosition) : null;
    const tapChangesSelection = element !== null || elements.selection.getValue() !== null;
    ink.beginGesture(toPoint(notePosition), tapChangesSelection, { pressure: getPressure() });
    return {
      move: (position, isTap) => {
        // The selection outlasts the tap slop, because a second finger may still make this a pinch on it.
        if (!isTap) elements.clearSelection();
        ink.extendGesture(toPoint(viewport.toNotePosition(position)), { pressure: getPressure() });
      },
      finish: (isTap) => {
        if (!isTap || !tapChangesSelection) return ink.finishGesture();
        ink.cancelGesture();
        if (element) elements.selectElement(element);
        else elements.clearSelection();
      },
      cancel: () => ink.cancelGesture(),
    };
  }

  return {
    beginDrag: (position) => {
      const element = findSelectedElement(position);
      return element ? beginElementDrag(element, position) : beginInkDrag(position);
    },
    beginPinch: (focus) => {
      const element = findSelectedElement(focus);
      if (!element) {
        elements.clearSelection();
        return viewport.beginPinch(focus);
      }
      elements.beginGesture(element);
      return {
        move: (change) => elements.transformElement({ ...change, translation: toNoteTranslation(change.translation) }),
        finish: () => elements.finishGesture(),
      };
    },
  };
}
