import { NOTE_ASPECT_RATIO } from "@lovesprig/core";

import type { NoteFraming } from "@/services/platform";

import type { Frame, Size } from "./widget-layout";

/** Launchers choose the radius; Android 12 allows up to this one. */
export const MAX_CORNER_RADIUS = 28;
/** The parts of a photo's width and height that a crop keeps. The letters of a caption at its initial size fit. */
const MIN_VISIBLE_FRACTION = { width: 0.8, height: 0.6 };

/** Returns the width of the largest centred note whose corners lie inside the widget's rounded corners. */
function getUncutWidth({ width, height }: Size): number {
  const getCornerDistance = (noteWidth: number): number =>
    Math.hypot(
      Math.max(0, MAX_CORNER_RADIUS - (width - noteWidth) / 2),
      Math.max(0, MAX_CORNER_RADIUS - (height - noteWidth / NOTE_ASPECT_RATIO) / 2),
    );
  let noteWidth = Math.floor(Math.min(width, height * NOTE_ASPECT_RATIO));
  while (getCornerDistance(noteWidth) > MAX_CORNER_RADIUS) noteWidth -= 1;
  return noteWidth;
}

function getCroppedWidth({ width, height }: Size): number {
  return Math.min(
    Math.max(width, height * NOTE_ASPECT_RATIO),
    width / MIN_VISIBLE_FRACTION.width,
    (height * NOTE_ASPECT_RATIO) / MIN_VISIBLE_FRACTION.height,
  );
}

/** Centres `focus`, a fraction of `imageLength`, as far as the image covers the widget. A shorter image is centred. */
function getOffset(length: number, imageLength: number, focus: number): number {
  if (imageLength <= length) return (length - imageLength) / 2;
  return Math.min(0, Math.max(length - imageLength, length / 2 - focus * imageLength));
}

/** Places the note's image in a widget: a photo is cropped around its caption, and anything else is whole. */
export function getImageFrame(framing: NoteFraming | null, size: Size): Frame {
  const photo = framing?.kind === "photo" ? framing : null;
  const width = photo ? getCroppedWidth(size) : getUncutWidth(size);
  const height = width / NOTE_ASPECT_RATIO;
  return {
    x: getOffset(size.width, width, photo?.captionX ?? 0.5),
    y: getOffset(size.height, height, photo?.captionY ?? 0.5),
    width,
    height,
  };
}
