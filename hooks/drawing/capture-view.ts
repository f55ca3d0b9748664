import { PHOTO_JPEG_QUALITY } from "@lovesprig/core";
import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { Bytes, TemporaryFiles } from "@/services/platform";
import { consumeTemporaryFile } from "@/services/storage/temporary-files";

export type CaptureOutput = { widthPx: number; heightPx: number; format: "png" | "jpg" };

/** At a multiple of this width, the height of a 4:5 view is an integer too. */
const WIDTH_STEP = 4;

/** Returns the layout width at which a 4:5 view has at least `widthPx` physical pixels. */
export function getCaptureWidth(widthPx: number): number {
  const width = widthPx / PixelRatio.get();
  // In a browser, view-shot rounds each side up to whole CSS pixels, which would add a blank edge.
  return Platform.OS === "web" ? Math.ceil(width / WIDTH_STEP) * WIDTH_STEP : width;
}

/** Resolves to an image of exactly `widthPx` × `heightPx`. */
export async function captureView(
  view: View | null,
  { widthPx, heightPx, format }: CaptureOutput,
  files: TemporaryFiles,
): Promise<Bytes> {
  // view-shot takes the size in points on iOS, and in pixels elsewhere.
  const pixelsPerUnit = Platform.OS === "ios" ? PixelRatio.get() : 1;
  const uri = await captureRef(view, {
    width: widthPx / pixelsPerUnit,
    height: heightPx / pixelsPerUnit,
    format,
    quality: format === "jpg" ? PHOTO_JPEG_QUALITY : 1,
    result: Platform.OS === "web" ? "data-uri" : "tmpfile",
  });
  return consumeTemporaryFile(files, uri, () => files.readBytes(uri));
}
