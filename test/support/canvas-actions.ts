import type { Point } from "@lovesprig/core";

import type { NoteEditor } from "@/services/editor/NoteEditor";

import type { TestDevice } from "./TestDevice";

/** Opens and joins the shared canvas without a screen. */
export async function joinCanvas(device: TestDevice) {
  const session = await device.services.canvas.openSession();
  return { session, editor: session.editor, leaveCanvas: session.joinCanvas() };
}

/** Makes one straight gesture with the current tool. */
export function traceLine({ ink }: NoteEditor, start: Point, end: Point) {
  ink.beginGesture(start);
  ink.extendGesture(end);
  ink.finishGesture();
}
