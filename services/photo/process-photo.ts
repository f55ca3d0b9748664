import { PHOTO_JPEG_QUALITY } from "@lovesprig/core";
import { ImageManipulator, type ImageManipulatorContext, type ImageRef, SaveFormat } from "expo-image-manipulator";

import type { Bytes, TemporaryFiles } from "@/services/platform";
import { consumeTemporaryFile } from "@/services/storage/temporary-files";

import { type CropTransform, getCropRectangle, getOutputSize, type Size } from "./crop-geometry";
import type { PickedPhoto } from "./pick-photo";

const CAMERA_MIME_TYPES = ["image/jpeg", "image/heic", "image/heif"];

/** The size is that of the upright image. */
export type MeasuredPhoto = PickedPhoto & Size;

/** Resolves to the image at `uri` on white, as a JPEG of `size`. */
export type FlattenImage = (uri: string, size: Size) => Promise<Bytes>;

/** Releases the bitmaps at once: a 48-megapixel photo takes about 200 MB, which the garbage collector does not see. */
async function renderImage<T>(
  context: ImageManipulatorContext,
  readImage: (image: ImageRef) => T,
): Promise<Awaited<T>> {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await readImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

/** Decodes the file, which applies its EXIF orientation. Rejects when it is not a readable image. */
export function measurePhoto(photo: PickedPhoto): Promise<MeasuredPhoto> {
  return renderImage(ImageManipulator.manipulate(photo.uri), ({ width, height }) => ({ ...photo, width, height }));
}

/** Resolves to the framed area as an upright JPEG. It is encoded from pixels, so no metadata of the file survives. */
export async function cropPhoto(
  photo: MeasuredPhoto,
  transform: CropTransform,
  files: TemporaryFiles,
  flattenImage: FlattenImage,
): Promise<Bytes> {
  const rectangle = getCropRectangle(transform, photo);
  const size = getOutputSize(rectangle);
  // Android's JPEG encoder turns transparent pixels black, and the manipulator cannot fill a background.
  const isOpaque = CAMERA_MIME_TYPES.includes(photo.mimeType ?? "");
  const { uri } = await renderImage(ImageManipulator.manipulate(photo.uri).crop(rectangle).resize(size), (image) =>
    image.saveAsync(isOpaque ? { format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY } : { format: SaveFormat.PNG }),
  );
  return consumeTemporaryFile(files, uri, () => (isOpaque ? files.readBytes(uri) : flattenImage(uri, size)));
}
