// Draws in Node what `StickerArtwork` draws in the app.
import { VIEW_SIZE } from "../../components/stickers/artwork/layers";
import { GRADIENT_VECTOR, GRADIENTS } from "../../components/stickers/artwork/palette";
import { getStickerLayers } from "../../components/stickers/sticker-layers";
import { isStickerId } from "../../constants/stickers";

/** Returns an SVG group of `sizePx` × `sizePx` that is centred on the origin. */
export function formatStickerArtwork(stickerId: string, sizePx: number): string {
  if (!isStickerId(stickerId)) return "";
  const { x1, y1, x2, y2 } = GRADIENT_VECTOR;
  const gradients = Object.entries(GRADIENTS).map(([name, colors]) => {
    const stops = colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`);
    return `<linearGradient id="${name}" x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}">${stops.join("")}</linearGradient>`;
  });
  const paths = getStickerLayers(stickerId).map(
    ({ path, gradient, fill = "none", stroke = "none", strokeWidth = 0, opacity = 1 }) =>
      `<path d="${path}" fill="${gradient ? `url(#${gradient})` : fill}" stroke="${stroke}" stroke-width="${strokeWidth}" opacity="${opacity}"/>`,
  );
  return `<g transform="scale(${sizePx / VIEW_SIZE})" stroke-linecap="round" stroke-linejoin="round">${gradients.join("")}${paths.join("")}</g>`;
}
