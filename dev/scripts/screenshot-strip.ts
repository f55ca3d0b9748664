import sharp, { type Sharp } from "sharp";

import { COLORS_BY_SCHEME } from "../../constants/theme";
import { VIEWPORTS } from "../../test/e2e/support/phone";

const OUTPUT_WIDTH_PX = 2400;

// In the phone's points.
const { width: SCREEN_WIDTH, height: SCREEN_HEIGHT } = VIEWPORTS.regular;
const SCREEN_RADIUS = 48;
const BEZEL_WIDTH = 8;
const SCREEN_GAP = 44;
const MARGIN = 64;
/** Every second phone is lower by this much. */
const STAGGER = 44;

/** The frame adds a camera cut-out and a home indicator in the safe-area insets. */
function formatPhone(screenshot: Buffer, index: number): string {
  const { text: frameColor, outline } = COLORS_BY_SCHEME.light;
  const size = `width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}"`;
  const centerX = SCREEN_WIDTH / 2;
  return `<g transform="translate(${MARGIN + index * (SCREEN_WIDTH + SCREEN_GAP)} ${MARGIN + (index % 2) * STAGGER})">
    <rect ${size} rx="${SCREEN_RADIUS}" stroke="${frameColor}" stroke-width="${2 * BEZEL_WIDTH}"/>
    <image ${size} clip-path="url(#screen)" href="data:image/png;base64,${screenshot.toString("base64")}"/>
    <path d="M${centerX - 38} 26h76" stroke="${frameColor}" stroke-width="28" stroke-linecap="round"/>
    <path d="M${centerX - 64} ${SCREEN_HEIGHT - 11}h128" stroke="${outline}" stroke-width="5" stroke-linecap="round"/>
  </g>`;
}

/** Places PNG `screenshots` of the regular viewport side by side, each in a phone's frame. */
export async function composeStrip(screenshots: Buffer[]): Promise<Sharp> {
  const width = 2 * MARGIN + screenshots.length * (SCREEN_WIDTH + SCREEN_GAP) - SCREEN_GAP;
  const height = 2 * MARGIN + SCREEN_HEIGHT + STAGGER;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${2 * width}" height="${2 * height}" viewBox="0 0 ${width} ${height}">
    <clipPath id="screen"><rect width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}" rx="${SCREEN_RADIUS}"/></clipPath>
    <rect width="100%" height="100%" rx="${SCREEN_RADIUS}" fill="${COLORS_BY_SCHEME.light.surfaceTint}"/>
    ${screenshots.map(formatPhone).join("")}
  </svg>`;
  // Rasterised before resizing, because sharp's filter keeps text sharper than the SVG renderer's.
  const fullSizeImage = await sharp(Buffer.from(svg)).png().toBuffer();
  return sharp(fullSizeImage).resize(OUTPUT_WIDTH_PX).png({ palette: true, effort: 10, compressionLevel: 9 });
}
