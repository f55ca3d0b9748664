import { PHOTO_JPEG_QUALITY } from "@lovesprig/core";
import { Image } from "expo-image";
import { ImageManipulator, type ImageManipulatorContext, type ImageRef, SaveFormat } from "expo-image-manipulator";

import { reportUnexpectedError } from "@/services/errors/errors";
import type { Bytes, TemporaryFiles } from "@/services/platform";
import { consumeTemporaryFile } from "@/services/storage/temporary-files";

import { type CropTransform, getCropRectangle, getOutputSize, type Size } from "./crop-geometry";
import type { PickedPhoto } from "./pick-photo";

const CAMERA_MIME_TYPES = ["image/jpeg", "image/heic", "image/heif"];
/** At most 64 MB of pixels. Android subsamples by powers of two, and this is just below a quarter of 200 megapixels' width. */
const MAX_DECODED_SIDE_PX = 4000;

/** The size is that of the upright image, after any reduction by the decoder. */
export type MeasuredPhoto = PickedPhoto & Size;

/** Resolves to the image at `uri` on white, as a JPEG of `size`. */
export type FlattenImage = (uri: string, size: Size) => Promise<Bytes>;

/**
 * The manipulator would decode `uri` at its full size, so expo-image decodes it. The bitmaps are released at once
 * instead of at the next garbage collection.
 */
async function renderImage<T>(
  uri: string,
  readImage: (image: ImageRef) => T,
  addOperations?: (context: ImageManipulatorContext, decodedSize: Size) => ImageManipulatorContext,
): Promise<Awaited<T>> {
  const source = await Image.loadAsync(uri, { maxWidth: MAX_DECODED_SIDE_PX, maxHeight: MAX_DECODED_SIDE_PX });
  // Android's manipulator rejects a decoded animation.
  const context = ImageManipulator.manipulate(source.isAnimated ? uri : source);
  let decodedImage: ImageRef | undefined;
  let editedImage: ImageRef | undefined;
  try {
    // `source` reports its size in points.
    decodedImage = await context.renderAsync();
    editedImage = await addOperations?.(context, decodedImage).renderAsync();
    return await readImage(editedImage ?? decodedImage);
  } finally {
    for (const sharedObject of [editedImage, decodedImage, context, source]) sharedObject?.release();
    // `loadAsync` always stores a copy in the library's disk cache, which the app does not otherwise use.
    Image.clearDiskCache().catch(reportUnexpectedError);
  }
}

/** Decodes the file, which applies its EXIF orientation. Rejects when it is not a readable image. */
export function measurePhoto(photo: PickedPhoto): Promise<MeasuredPhoto> {
  return renderImage(photo.uri, ({ width, height }) => ({ ...photo, width, height }));
}

/** Resolves to the framed area as an upright JPEG. It is encoded from pixels, so no metadata of the file survives. */
export async function cropPhoto(
  photo: MeasuredPhoto,
  transform: CropTransform,
  files: TemporaryFiles,
  flattenImage: FlattenImage,
): Promise<Bytes> {
  // Android's JPEG encoder turns transparent pixels black, and the manipulator cannot fill a background.
  const isOpaque = CAMERA_MIME_TYPES.includes(photo.mimeType ?? "");
  const { uri, width, height } = await renderImage(
    photo.uri,
    (image) =>
      image.saveAsync(
        isOpaque ? { format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY } : { format: SaveFormat.PNG },
      ),
    (context, decodedSize) => {
      const rectangle = getCropRectangle(transform, decodedSize);
      return context.crop(rectangle).resize(getOutputSize(rectangle));
    },
  );
  return consumeTemporaryFile(files, uri, () =>
    isOpaque ? files.readBytes(uri) : flattenImage(uri, { width, height }),
  );
}
