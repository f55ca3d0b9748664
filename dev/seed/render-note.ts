// Draws in Node what `NoteSurface` draws in the app.
import {
  formatStrokePath,
  type NoteContent,
  type NoteText,
  RENDER_HEIGHT_PX,
  RENDER_WIDTH_PX,
  type Stroke,
} from "@lovesprig/core";
import path from "node:path";
import sharp from "sharp";

import { NOTE_BACKGROUNDS } from "../../constants/note-backgrounds";

const FONT_FILE = path.resolve(__dirname, "../../assets/fonts/Caveat-Bold.ttf");
const FONT_SIZE_PX = 72;
const MAX_TEXT_WIDTH_PX = 720;
/** sharp crops text to its glyphs. An invisible tall glyph on each side makes the crop independent of the letters. */
const STRUT = '<span alpha="1" size="150%">|</span>';
/** From the centre of the app's text box to the centre of that crop, measured against Chromium at scale 1. */
const CROP_OFFSET_PX = { x: 11, y: -10 };

// On macOS, Pango defaults to Core Text, which ignores `fontfile`.
process.env.PANGOCAIRO_BACKEND ??= "fontconfig";

function formatStroke({ color, width, points }: Stroke): string {
  return `<path d="${formatStrokePath(points)}" stroke="${color}" stroke-width="${width}"/>`;
}

/** Text is rasterised separately, because only sharp's text input accepts a font file. */
async function formatText({ text, x, y, scale, color }: NoteText): Promise<string> {
  const escapedText = text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  const { data, info } = await sharp({
    text: {
      text: `${STRUT}<span foreground="${color}">${escapedText}</span>${STRUT}`,
      font: `Caveat Bold ${FONT_SIZE_PX * scale}`,
      fontfile: FONT_FILE,
      width: MAX_TEXT_WIDTH_PX,
      align: "centre",
      wrap: "word-char",
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const left = Math.round(x * RENDER_WIDTH_PX + CROP_OFFSET_PX.x * scale - info.width / 2);
  const top = Math.round(y * RENDER_HEIGHT_PX + CROP_OFFSET_PX.y * scale - info.height / 2);
  const uri = `data:image/png;base64,${data.toString("base64")}`;
  return `<image x="${left}" y="${top}" width="${info.width}" height="${info.height}" href="${uri}"/>`;
}

/** Returns the PNG render of a drawing. It omits the ruling of lined and dotted paper. */
export async function renderNote({ strokes, texts, backgroundStyle }: NoteContent): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${RENDER_WIDTH_PX}" height="${RENDER_HEIGHT_PX}">
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">${strokes.map(formatStroke).join("")}</g>
    ${(await Promise.all(texts.map(formatText))).join("")}
  </svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: NOTE_BACKGROUNDS[backgroundStyle].paperColor }).png().toBuffer();
}
