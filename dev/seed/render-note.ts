// Draws in Node what `NoteSurface` draws in the app.
import {
  DEFAULT_FONT_ID,
  type FontId,
  type NoteContent,
  type NoteSticker,
  type NoteText,
  RENDER_HEIGHT_PX,
  RENDER_WIDTH_PX,
} from "@lovesprig/core";
import path from "node:path";
import sharp from "sharp";

import { formatStickerArtwork } from "./format-sticker";
import { formatStrokesSvg } from "./format-strokes";
import { getPaperColor } from "../../constants/note-backgrounds";
import { NOTE_FONTS } from "../../constants/note-fonts";
import { STICKER_SIZE_PX } from "../../constants/stickers";

const FONT_DIRECTORY = path.resolve(__dirname, "../../assets/fonts");
const PANGO_FONT_NAMES: Record<FontId, string> = {
  handwriting: "Caveat Bold",
  rounded: "Nunito Ultra-Bold",
  script: "Dancing Script Bold",
};
/** `NOTE_FONTS` has the sizes for a note of half the render's width. */
const FONT_SCALE = 2;
const MAX_TEXT_WIDTH_PX = 720;
/** sharp crops text to its glyphs. An invisible tall glyph on each side makes the crop independent of the letters. */
const STRUT = '<span alpha="1" size="150%">|</span>';
/** From the centre of the app's text box to the centre of that crop, measured against Chromium at scale 1. */
const HANDWRITING_OFFSET_PX = { x: 11, y: -10 };

// On macOS, Pango defaults to Core Text, which ignores `fontfile`.
process.env.PANGOCAIRO_BACKEND ??= "fontconfig";

function formatPlacement({ x, y, rotationDegrees = 0 }: NoteText | NoteSticker, element: string): string {
  return `<g transform="translate(${x * RENDER_WIDTH_PX} ${Math.round(y * RENDER_HEIGHT_PX)}) rotate(${rotationDegrees})">${element}</g>`;
}

function formatSticker(sticker: NoteSticker): string {
  return formatPlacement(sticker, formatStickerArtwork(sticker.stickerId, STICKER_SIZE_PX * sticker.scale));
}

/** Text is rasterised separately, because only sharp's text input accepts a font file. */
async function formatText(noteText: NoteText): Promise<string> {
  const { text, scale, color, fontId = DEFAULT_FONT_ID } = noteText;
  const { fontFamily, fontSize } = NOTE_FONTS[fontId];
  const escapedText = text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  const { data, info } = await sharp({
    text: {
      text: `${STRUT}<span foreground="${color}">${escapedText}</span>${STRUT}`,
      font: `${PANGO_FONT_NAMES[fontId]} ${fontSize * FONT_SCALE * scale}`,
      fontfile: path.join(FONT_DIRECTORY, `${fontFamily}.ttf`),
      width: MAX_TEXT_WIDTH_PX,
      align: "centre",
      wrap: "word-char",
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const offsetPx = fontId === "handwriting" ? HANDWRITING_OFFSET_PX : { x: 0, y: 0 };
  const left = Math.round(offsetPx.x * scale - info.width / 2);
  const top = Math.round(offsetPx.y * scale - info.height / 2);
  const uri = `data:image/png;base64,${data.toString("base64")}`;
  return formatPlacement(
    noteText,
    `<image x="${left}" y="${top}" width="${info.width}" height="${info.height}" href="${uri}"/>`,
  );
}

/** Returns the PNG render of a drawing. It omits the ruling of lined and dotted paper. */
export async function renderNote(content: NoteContent): Promise<Buffer> {
  const { strokes, stickers, texts } = content;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${RENDER_WIDTH_PX}" height="${RENDER_HEIGHT_PX}">
    ${formatStrokesSvg(strokes)}
    ${stickers.map(formatSticker).join("")}
    ${(await Promise.all(texts.map(formatText))).join("")}
  </svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: getPaperColor(content) })
    .png()
    .toBuffer();
}
