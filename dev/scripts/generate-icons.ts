// Regenerates assets/images from the logo geometry: npx tsx dev/scripts/generate-icons.ts
import path from "node:path";
import sharp from "sharp";

import { LOGO_COLORS, LOGO_SHAPES, LOGO_VIEW_SIZE, type LogoShape } from "../../constants/logo-geometry";
import { COLORS_BY_SCHEME } from "../../constants/theme";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets/images");

/** `logoScale` is the logo's side as a fraction of the image's. */
type IconSpec = { name: string; sizePx: number; logoScale: number; variant: "opaque" | "transparent" | "silhouette" };

/** Keeps the logo inside Android's safe zone, a circle of 66/108 of the image's side. */
const ADAPTIVE_LOGO_SCALE = 0.52;

const ICONS: readonly IconSpec[] = [
  { name: "icon", sizePx: 1024, logoScale: 0.74, variant: "opaque" },
  { name: "adaptive-icon", sizePx: 1024, logoScale: ADAPTIVE_LOGO_SCALE, variant: "transparent" },
  { name: "monochrome-icon", sizePx: 1024, logoScale: ADAPTIVE_LOGO_SCALE, variant: "silhouette" },
  { name: "splash-icon", sizePx: 1024, logoScale: 0.88, variant: "transparent" },
  { name: "notification-icon", sizePx: 96, logoScale: 0.92, variant: "silhouette" },
];

/** The heart outweighs the stem, so the logo sits slightly below the geometric centre. */
const OPTICAL_OFFSET_Y = 3;

function renderShapes(getColor: (part: LogoShape["part"]) => string, logoScale: number): string {
  const margin = (LOGO_VIEW_SIZE * (1 - logoScale)) / 2;
  const shapes = LOGO_SHAPES.map(({ part, path: pathData, strokeWidth }) =>
    strokeWidth
      ? `<path d="${pathData}" fill="none" stroke="${getColor(part)}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`
      : `<path d="${pathData}" fill="${getColor(part)}"/>`,
  );
  return `<g transform="translate(${margin} ${margin}) scale(${logoScale}) translate(0 ${OPTICAL_OFFSET_Y})">${shapes.join("")}</g>`;
}

function renderContent({ variant, logoScale }: IconSpec): string {
  if (variant === "silhouette") {
    // Android uses only the alpha channel, so the lit half of each leaf is translucent.
    const mask = renderShapes((part) => (part.startsWith("lit") ? "silver" : "white"), logoScale);
    return `<mask id="logo">${mask}</mask><rect width="100%" height="100%" fill="white" mask="url(#logo)"/>`;
  }
  const logo = renderShapes((part) => LOGO_COLORS[part], logoScale);
  if (variant === "transparent") return logo;
  const { background, surfaceTint } = COLORS_BY_SCHEME.light;
  return `<linearGradient id="page" x2="0" y2="1"><stop stop-color="${background}"/><stop offset="1" stop-color="${surfaceTint}"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#page)"/>${logo}`;
}

async function writeIcon(icon: IconSpec): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${icon.sizePx}" height="${icon.sizePx}" viewBox="0 0 ${LOGO_VIEW_SIZE} ${LOGO_VIEW_SIZE}">${renderContent(icon)}</svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store rejects an icon that has an alpha channel.
  if (icon.variant === "opaque") image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, `${icon.name}.png`));
}

void Promise.all(ICONS.map(writeIcon));
