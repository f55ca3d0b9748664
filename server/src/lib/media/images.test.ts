import fc from "fast-check";
import { crc32, deflateSync } from "node:zlib";
import sharp from "sharp";
import { expect, it } from "vitest";

import {
  createDrawingPng,
  createPhotoJpeg,
  createQuadrantJpeg,
  getColorDistance,
  QUADRANT_COLORS,
  readPixel,
} from "@/test/support/images";

import { encodeVariant, sanitizeImage } from "./images";

const SECRET = "51.5N 0.12W";
const PNG_HEADER_BYTES = 33;
const ORIENTATION_6_EXIF = Buffer.from("4d4d002a00000008000101120003000000010006000000000000", "hex");
const png = await createDrawingPng({ width: 160, height: 200 });
const jpeg = await createPhotoJpeg({ width: 160, height: 200 });
const progressiveJpeg = await sharp(jpeg).jpeg({ progressive: true }).toBuffer();

const sanitizeBytes = async (bytes, format) => (await sanitizeImage(bytes, `image/${format}`)).bytes;

function insertBytes(bytes, offset, ...parts) {
  return Buffer.concat([bytes.subarray(0, offset), ...parts.map((part) => Buffer.from(part)), bytes.subarray(offset)]);
}

function encodeInteger(value, byteCount) {
  return Buffer.from(value.toString(16).padStart(byteCount * 2, "0"), "hex");
}

function addJpegSegment(marker, payload, image = jpeg, offset = 2) {
  return insertBytes(image, offset, [0xff, marker], encodeInteger(payload.length + 2, 2), payload);
}

function createPngChunk(type, ...parts) {
  const content = Buffer.concat([type, ...parts].map((part) => Buffer.from(part)));
  return Buffer.concat([encodeInteger(content.length - 4, 4), content, encodeInteger(crc32(content), 4)]);
}

/** Inserts the chunk after the pixel data, where a header parser does not see it. */
function addPngChunk(type, ...parts) {
  return insertBytes(png, -12, createPngChunk(type, ...parts));
}

it.each([
  ["PNG", "png", png],
  ["palette PNG", "png", await sharp(png).png({ palette: true }).toBuffer()],
  ["interlaced 16-bit PNG", "png", await sharp(png).toColourspace("rgb16").png({ progressive: true }).toBuffer()],
  ["Display P3 PNG", "png", await sharp(png).withIccProfile("p3").toBuffer()],
  ["JFIF JPEG", "jpeg", addJpegSegment(0xe0, "JFIF\0\x01\x01\0\0\x01\0\x01\0\0")],
  ["progressive JPEG", "jpeg", progressiveJpeg],
  ["CMYK JPEG", "jpeg", await sharp(jpeg).toColourspace("cmyk").toBuffer()],
  ["Display P3 JPEG", "jpeg", await sharp(jpeg).withIccProfile("p3").toBuffer()],
])("keeps a clean %s byte-identical", async (_description, format, bytes) => {
  expect((await sanitizeBytes(bytes, format)).equals(bytes)).toBe(true);
});

it.each([
  ["XMP", addJpegSegment(0xe1, `http://ns.adobe.com/xap/1.0/\0${SECRET}`), jpeg],
  ["IPTC", addJpegSegment(0xed, `Photoshop 3.0\0${SECRET}`), jpeg],
  ["a comment", addJpegSegment(0xfe, SECRET), jpeg],
  ["a comment after the last scan", addJpegSegment(0xfe, SECRET, progressiveJpeg, -2), progressiveJpeg],
  ["a JFIF thumbnail", addJpegSegment(0xe0, `JFXX\0${SECRET}`), jpeg],
  ["a multi-picture index", addJpegSegment(0xe2, `MPF\0${SECRET}`), jpeg],
  ["a malformed colour profile", addJpegSegment(0xe2, `ICC_PROFILE\0\x01\x01${SECRET}`), jpeg],
  ["a vendor segment", addJpegSegment(0xe7, SECRET), jpeg],
  ["an appended image", Buffer.concat([jpeg, jpeg]), jpeg],
])("removes %s from a JPEG losslessly", async (_description, bytes, expected) => {
  expect((await sanitizeBytes(bytes, "jpeg")).equals(expected)).toBe(true);
});

it("keeps the colour transform of an Adobe segment with private data, and of a JFIF segment with a thumbnail", async () => {
  const cmykJpeg = await sharp(jpeg).toColourspace("cmyk").toBuffer();
  const adobeOffset = cmykJpeg.indexOf("Adobe");
  const extendedJpeg = insertBytes(cmykJpeg, adobeOffset + 12, SECRET.padEnd(19));
  extendedJpeg.writeUInt16BE(2 + 31, adobeOffset - 2);
  const jfifFields = "JFIF\0\x01\x01\0\0\x01\0\x01";

  expect(await sanitizeBytes(extendedJpeg, "jpeg")).toEqual(cmykJpeg);
  expect(await sanitizeBytes(addJpegSegment(0xe0, `${jfifFields}\x01\x01RGB`), "jpeg")).toEqual(
    addJpegSegment(0xe0, `${jfifFields}\0\0`),
  );
});

it.each([
  ["tEXt", addPngChunk("tEXt", `Location\0${SECRET}`)],
  ["zTXt", addPngChunk("zTXt", "Location\0\0", deflateSync(SECRET))],
  ["iTXt", addPngChunk("iTXt", `XML:com.adobe.xmp\0\0\0\0\0${SECRET}`)],
  ["eXIf", addPngChunk("eXIf", `MM\0*${SECRET}`)],
  ["a private chunk", addPngChunk("prVt", SECRET)],
  ["trailing bytes", insertBytes(png, png.length, SECRET)],
])("removes %s from a PNG losslessly", async (_description, bytes) => {
  expect((await sanitizeBytes(bytes, "png")).equals(png)).toBe(true);
});

it.each([1, 2, 3, 4, 5, 6, 7, 8])("stores EXIF orientation %i upright and without tags", async (orientation) => {
  const bytes = await sanitizeBytes(await createQuadrantJpeg({ width: 180, height: 120, orientation }), "jpeg");

  const { width, exif, format } = await sharp(bytes).metadata();
  expect({ width, exif, format }).toEqual({ width: orientation < 5 ? 180 : 120, exif: undefined, format: "jpeg" });
  expect(getColorDistance(await readPixel(bytes, 0.1, 0.1), QUADRANT_COLORS.topLeft)).toBeLessThan(8);
  expect(getColorDistance(await readPixel(bytes, 0.9, 0.1), QUADRANT_COLORS.topRight)).toBeLessThan(8);
});

it("keeps a rotated PNG a PNG", async () => {
  const bytes = await sanitizeBytes(await sharp(png).withMetadata({ orientation: 6 }).toBuffer(), "png");
  expect(await sharp(bytes).metadata()).toMatchObject({ format: "png", width: 200, height: 160 });
});

it.each(["srgb", "rgb16"])("preserves the colours of a Display P3 image (%s) when it re-encodes", async (space) => {
  const color = [229, 50, 45];
  const swatch = sharp(Buffer.from(color), { raw: { width: 1, height: 1, channels: 3 } }).resize(32, 32);
  const eightBitImage = await swatch.withIccProfile("p3").png().toBuffer();
  const openImage = () => sharp(eightBitImage).keepIccProfile().toColourspace(space);
  const image = await openImage().toBuffer();
  const rotatedImage = insertBytes(image, PNG_HEADER_BYTES, createPngChunk("eXIf", ORIENTATION_6_EXIF));
  expect(await sharp(rotatedImage).metadata()).toMatchObject({ space, hasProfile: true, orientation: 6 });

  for (const original of [image, await sanitizeBytes(rotatedImage, "png")]) {
    expect(
      getColorDistance(await readPixel(await encodeVariant({ base: original }, 768), 0.5, 0.5), color),
    ).toBeLessThan(5);
  }
});

it.each([
  ["png", png],
  ["jpeg", jpeg],
  ["jpeg", progressiveJpeg],
])("refuses a %s that is cut off anywhere (%#)", async (format, bytes) => {
  const property = fc.asyncProperty(fc.nat(bytes.length - 1), async (length) => {
    await expect(sanitizeBytes(bytes.subarray(0, length), format)).rejects.toMatchObject({ code: "INVALID_IMAGE" });
  });
  await fc.assert(property, { numRuns: 30 });
});

it.each([
  ["a JPEG whose scan ends early", "jpeg", Buffer.concat([jpeg.subarray(0, -200), jpeg.subarray(-2)])],
  ["a PNG with damaged pixel data", "png", Buffer.from(png).fill(0xff, png.length - 200, png.length - 100)],
  ["a JPEG declared as PNG", "png", jpeg],
  ["a WebP image", "webp", await sharp(png).webp().toBuffer()],
  ["an SVG document declared as PNG", "png", Buffer.from('<svg width="8" height="8"/>')],
])("refuses %s", async (_description, format, bytes) => {
  await expect(sanitizeBytes(bytes, format)).rejects.toMatchObject({ code: "INVALID_IMAGE" });
});

it("keeps the variants of typical notes small", async () => {
  const photoRender = await sharp(await createPhotoJpeg({ width: 768, height: 960 }))
    .png()
    .toBuffer();
  expect((await encodeVariant({ base: photoRender }, 768)).length).toBeLessThan(200_000);
  expect((await encodeVariant({ base: photoRender }, 320)).length).toBeLessThan(30_000);
  expect((await encodeVariant({ base: await createDrawingPng() }, 320)).length).toBeLessThan(8000);
});
