import {
  MAX_MEDIA_SIDE_PX,
  MEDIA_CONTENT_TYPES,
  RENDER_HEIGHT_PX,
  RENDER_WIDTH_PX,
  THUMBNAIL_WIDTH_PX,
  type MediaContentType,
  type VariantWidth,
} from "@lovesprig/core";
import sharp, { type Metadata, type Sharp, type WebpOptions } from "sharp";

import { isJpeg, isPng, stripJpegMetadata, stripPngMetadata } from "./metadata";
import { ApiError } from "../../errors";

const UPRIGHT_ORIENTATION = 1;
const ROTATED_JPEG_QUALITY = 90;

const FORMAT_BY_CONTENT_TYPE = {
  "image/png": { hasSignature: isPng, stripMetadata: stripPngMetadata },
  "image/jpeg": { hasSignature: isJpeg, stripMetadata: stripJpegMetadata },
};

const THUMBNAIL_WEBP_OPTIONS: WebpOptions = { quality: 65, effort: 4 };
/** A larger variant is encoded while the recipient waits, so it trades compression for speed. */
const WEBP_OPTIONS: WebpOptions = { quality: 80, effort: 2 };
/** Encoding is the costliest step of a note. This saves over a third of it, for a file about a quarter larger. */
const FAST_WEBP_OPTIONS: WebpOptions = { quality: 75, effort: 0 };
/** The variant of an original below this size, such as a drawing, gains only a few kilobytes from fast encoding. */
const SMALL_ORIGINAL_BYTES = 128 * 1024;
const RENDER_SIZE = { width: RENDER_WIDTH_PX, height: RENDER_HEIGHT_PX };

/** An upload, or the photo and the transparent overlay of a composed render. */
export type ImageSource = { base: Buffer; overlay?: Buffer };

// Each image is processed once, so the libvips operation cache would only retain memory.
sharp.cache(false);
// Requests already run in parallel. With `MALLOC_ARENA_MAX` set, sharp would also use every core for each image.
sharp.concurrency(1);

/** An ICC profile starts with its own size, and has the signature "acsp" at offset 36. */
function hasColorProfile({ icc }: Metadata): boolean {
  return icc?.toString("latin1", 36, 40) === "acsp" && icc.readUInt32BE(0) === icc.length;
}

/** sharp converts a profiled 8-bit image to sRGB by itself, but leaves a 16-bit one in Display P3. */
function openAsSrgb(bytes: Buffer, { space, hasProfile }: Metadata): Sharp {
  const image = sharp(bytes);
  return space === "rgb16" && hasProfile ? image.withIccProfile("srgb", { attach: false }) : image;
}

async function normalizeImage(body: Buffer, contentType: MediaContentType): Promise<Buffer> {
  const metadata = await sharp(body, { limitInputPixels: false }).metadata();
  const { width, height, orientation = UPRIGHT_ORIENTATION } = metadata;
  if (Math.max(width, height) > MAX_MEDIA_SIDE_PX) {
    throw new ApiError(
      "PAYLOAD_TOO_LARGE",
      `body: Expected an image of at most ${MAX_MEDIA_SIDE_PX} px a side, received ${width}×${height}`,
    );
  }
  if (orientation !== UPRIGHT_ORIENTATION) {
    // sharp writes no metadata, and `force: false` keeps the input format.
    return openAsSrgb(body, metadata).autoOrient().jpeg({ quality: ROTATED_JPEG_QUALITY, force: false }).toBuffer();
  }
  const bytes = FORMAT_BY_CONTENT_TYPE[contentType].stripMetadata(body, hasColorProfile(metadata));
  // Both formats decode sequentially, so reading the last pixel decodes every row without retaining any.
  await sharp(bytes, { ignoreIcc: true })
    .extract({ left: width - 1, top: height - 1, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return bytes;
}

/** Decodes all of `body`, and returns it upright and without metadata. Only rotation re-encodes it. */
export async function sanitizeImage(
  body: Buffer,
  declaredType: string | null,
): Promise<{ bytes: Buffer; contentType: MediaContentType }> {
  const contentType = MEDIA_CONTENT_TYPES.find((type) => type === declaredType);
  // The signature is checked first, so that no other libvips decoder ever receives an upload.
  if (!contentType || !FORMAT_BY_CONTENT_TYPE[contentType].hasSignature(body)) {
    throw new ApiError(
      "INVALID_IMAGE",
      `body: Expected a PNG or JPEG signature that matches Content-Type ${declaredType}`,
    );
  }
  try {
    return { bytes: await normalizeImage(body, contentType), contentType };
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError("INVALID_IMAGE", `body: Cannot decode ${body.length} bytes as ${contentType}`);
  }
}

async function openUpload(bytes: Buffer): Promise<Sharp> {
  return openAsSrgb(bytes, await sharp(bytes).metadata());
}

/**
 * Draws the RGBA pixels of `overlay` onto the RGB pixels of `photo`. Most of an overlay is transparent and is skipped,
 * whereas sharp's `composite` converts every pixel to floating point, which takes 40 ms.
 */
function blendOverlay(photo: Buffer, overlay: Buffer): void {
  for (let pixelIndex = 0; pixelIndex < overlay.length / 4; pixelIndex += 1) {
    const opacity = overlay[pixelIndex * 4 + 3]! / 255;
    if (opacity === 0) continue;
    for (let channel = 0; channel < 3; channel += 1) {
      const offset = pixelIndex * 3 + channel;
      photo[offset] = Math.round(overlay[pixelIndex * 4 + channel]! * opacity + photo[offset]! * (1 - opacity));
    }
  }
}

/** Stretches both layers of a composed render to the size of a note, as the editor does. */
async function openSource({ base, overlay }: ImageSource): Promise<Sharp> {
  const image = await openUpload(base);
  if (!overlay) return image;
  const decodeLayer = (layer: Sharp): Promise<Buffer> =>
    layer
      .resize({ ...RENDER_SIZE, fit: "fill" })
      .raw()
      .toBuffer();
  const pixels = await decodeLayer(image);
  blendOverlay(pixels, await decodeLayer((await openUpload(overlay)).ensureAlpha()));
  return sharp(pixels, { raw: { ...RENDER_SIZE, channels: 3 } });
}

export async function encodeOriginal(source: ImageSource): Promise<Buffer> {
  return source.overlay ? (await openSource(source)).png({ adaptiveFiltering: true }).toBuffer() : source.base;
}

export async function encodeVariant(source: ImageSource, width: VariantWidth, isOverloaded = false): Promise<Buffer> {
  const isThumbnail = width === THUMBNAIL_WIDTH_PX;
  const isSmall = !source.overlay && source.base.length < SMALL_ORIGINAL_BYTES;
  const isFast = isOverloaded || (isSmall && !isThumbnail);
  return (await openSource(source))
    .resize({ width, withoutEnlargement: true })
    .webp({ ...(isThumbnail ? THUMBNAIL_WEBP_OPTIONS : WEBP_OPTIONS), ...(isFast && FAST_WEBP_OPTIONS) })
    .toBuffer();
}
