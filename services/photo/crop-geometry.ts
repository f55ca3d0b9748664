import { clamp, NOTE_ASPECT_RATIO, PHOTO_MAX_SIDE_PX } from "@lovesprig/core";

export const MAX_ZOOM = 4;

export type Size = { width: number; height: number };
export type CropRectangle = Size & { originX: number; originY: number };

/** At a `zoom` of 1 the photo just covers the frame. `x` and `y` are the offset of its centre, in frame widths. */
export type CropTransform = { zoom: number; x: number; y: number };

export const CENTERED_TRANSFORM: CropTransform = { zoom: 1, x: 0, y: 0 };

/** Returns the width in pixels of the largest 4:5 area of `photo`. */
export function getMaxCropWidth(photo: Size): number {
  "worklet";
  return Math.min(photo.width, photo.height * NOTE_ASPECT_RATIO);
}

/** Moves the photo by `x` and `y` frame widths, as far as it still covers the frame. */
export function panPhoto(transform: CropTransform, photo: Size, x: number, y: number): CropTransform {
  "worklet";
  const scale = transform.zoom / getMaxCropWidth(photo);
  const maxX = (photo.width * scale - 1) / 2;
  const maxY = (photo.height * scale - 1 / NOTE_ASPECT_RATIO) / 2;
  return { zoom: transform.zoom, x: clamp(transform.x + x, -maxX, maxX), y: clamp(transform.y + y, -maxY, maxY) };
}

/** Zooms around the point that is `focusX` and `focusY` frame widths from the frame's centre. */
export function zoomPhoto(
  transform: CropTransform,
  photo: Size,
  factor: number,
  focusX = 0,
  focusY = 0,
): CropTransform {
  "worklet";
  const zoom = clamp(transform.zoom * factor, 1, MAX_ZOOM);
  const growth = zoom / transform.zoom - 1;
  return panPhoto({ ...transform, zoom }, photo, (transform.x - focusX) * growth, (transform.y - focusY) * growth);
}

/** Returns the framed area in whole pixels. It never exceeds `photo`, which would throw on Android. */
export function getCropRectangle({ zoom, x, y }: CropTransform, photo: Size): CropRectangle {
  const frameWidthPx = getMaxCropWidth(photo) / zoom;
  const width = clamp(Math.round(frameWidthPx), 1, photo.width);
  const height = clamp(Math.round(width / NOTE_ASPECT_RATIO), 1, photo.height);
  const getOrigin = (maxOrigin: number, offset: number): number =>
    clamp(Math.round(maxOrigin / 2 - offset * frameWidthPx), 0, maxOrigin);
  return { originX: getOrigin(photo.width - width, x), originY: getOrigin(photo.height - height, y), width, height };
}

/**
 * Downscales to `PHOTO_MAX_SIDE_PX`, and never upscales. The size is exactly 4:5, because flattening would blend a
 * partly covered row with white.
 */
export function getOutputSize(size: Size): Size {
  const unitPx = Math.floor(Math.min(size.width / 4, size.height / 5, PHOTO_MAX_SIDE_PX / 5));
  return unitPx > 0 ? { width: 4 * unitPx, height: 5 * unitPx } : { width: size.width, height: size.height };
}
