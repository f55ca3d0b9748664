import { useStore } from "@/hooks/ui/use-store";
import { type ElementRef, isSameElement } from "@/services/editor/ElementController";
import type { NoteEditor } from "@/services/editor/NoteEditor";
import { scaleVector, toVector, type Vector } from "@/services/editor/vector";

/** `center` and `size` are in points, in the editor's frame. */
export type ElementFrame = ElementRef & { center: Vector; size: Vector; rotationDegrees: number; isSelected: boolean };

/** Returns the touch target of each text and sticker at the current zoom, in stacking order. */
export function useElementFrames({ document, elements, viewport }: NoteEditor, noteWidth: number): ElementFrame[] {
  useStore(document.state);
  useStore(elements.textSizes);
  const selection = useStore(elements.selection);
  const region = useStore(viewport.renderedRegion);
  const zoomedWidth = noteWidth / region.size;
  return elements.listFrames().map(({ x, y, size, rotationDegrees = 0, ...ref }) => ({
    ...ref,
    center: scaleVector(toVector([x - region.left, y - region.top]), zoomedWidth),
    size: scaleVector(size, zoomedWidth),
    rotationDegrees,
    isSelected: isSameElement(ref, selection),
  }));
}
