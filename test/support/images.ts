import sharp from "sharp";

export type Rgb = [red: number, green: number, blue: number];

/** The colours of `createQuadrantJpeg`, as displayed. */
export const QUADRANT_COLORS = {
  topLeft: [220, 40, 40],
  topRight: [40, 180, 60],
  bottomLeft: [40, 70, 220],
  bottomRight: [240, 210, 40],
} satisfies Record<string, Rgb>;

export const CAMERA_MODEL = "Fixture Camera 9000";

/** The inverse of each EXIF orientation. sharp mirrors before it rotates. */
const INVERSE_TRANSFORMS = {
  1: { isMirrored: false, angle: 0 },
  2: { isMirrored: true, angle: 0 },
  3: { isMirrored: false, angle: 180 },
  4: { isMirrored: true, angle: 180 },
  5: { isMirrored: true, angle: 270 },
  6: { isMirrored: false, angle: 270 },
  7: { isMirrored: true, angle: 90 },
  8: { isMirrored: false, angle: 90 },
};

export type ExifOrientation = keyof typeof INVERSE_TRANSFORMS;

function rasterizeSvg(width: number, height: number, content: string) {
  const size = `width="${width}" height="${height}" viewBox="0 0 768 960" preserveAspectRatio="none"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`));
}

/** A heart on white, without metadata. */
export function createDrawingPng({ width = 768, height = 960, color = "#E5322D" } = {}): Promise<Buffer> {
  const heart = "M384 720C90 520 90 270 250 250c70-8 115 40 134 100 19-60 64-108 134-100 160 20 160 270-134 470z";
  const content = `<rect width="768" height="960" fill="white"/>
    <path d="${heart}" fill="none" stroke="${color}" stroke-width="12" stroke-linejoin="round"/>`;
  return rasterizeSvg(width, height, content).png().toBuffer();
}

/** A sunset over a meadow, with enough detail to compress like a photo, and without metadata. */
export function createPhotoJpeg({ width = 1280, height = 1600, quality = 80 } = {}): Promise<Buffer> {
  const flowers = Array.from({ length: 1500 }, (_, index) => {
    const [x, y] = [(index * index * 31 + index * 97) % 769, 660 + ((index * 7919) % 307)];
    return `<circle cx="${x}" cy="${y}" r="${1 + (index % 4)}" fill="hsl(${(index * 47) % 140},60%,55%)"/>`;
  });
  const content = `<linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#4C5FB0"/><stop offset=".45" stop-color="#F29AB6"/><stop offset=".7" stop-color="#FFD08A"/>
    </linearGradient>
    <rect width="768" height="960" fill="url(#sky)"/><circle cx="500" cy="540" r="90" fill="#FFF3C9"/>
    <path d="M0 620q200-110 400-20t368-20v380H0z" fill="#2B5443"/>${flowers.join("")}`;
  return rasterizeSvg(width, height, content).jpeg({ quality }).toBuffer();
}

/**
 * Displays as `QUADRANT_COLORS` once `orientation` is applied. `width` and `height` are the stored dimensions.
 * The EXIF data includes `CAMERA_MODEL` and a GPS position.
 */
export async function createQuadrantJpeg({
  width = 1800,
  height = 1200,
  orientation = 1 as ExifOrientation,
  quality = 80,
} = {}): Promise<Buffer> {
  const raw = { width: 2, height: 2, channels: 3 } as const;
  const { isMirrored, angle } = INVERSE_TRANSFORMS[orientation];
  const displayedPixels = Buffer.from(Object.values(QUADRANT_COLORS).flat());
  const storedPixels = await sharp(displayedPixels, { raw }).flop(isMirrored).rotate(angle).raw().toBuffer();
  return sharp(storedPixels, { raw })
    .resize(width, height, { fit: "fill", kernel: "nearest" })
    .withMetadata({ orientation })
    .withExif({
      IFD0: { Model: CAMERA_MODEL },
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1", GPSLongitudeRef: "W", GPSLongitude: "0/1 7/1 0/1" },
    })
    .jpeg({ quality })
    .toBuffer();
}

/** Returns the stored pixel at the normalised position, ignoring any EXIF orientation. */
export async function readPixel(image: Buffer, x: number, y: number): Promise<Rgb> {
  const { width, height } = await sharp(image).metadata();
  const region = { left: Math.round(x * (width - 1)), top: Math.round(y * (height - 1)), width: 1, height: 1 };
  return [...(await sharp(image).extract(region).removeAlpha().raw().toBuffer())] as Rgb;
}

/** Returns the largest difference of any channel. */
export function getColorDistance(left: readonly number[], right: readonly number[]): number {
  return Math.max(...left.map((value, index) => Math.abs(value - (right[index] ?? 0))));
}
