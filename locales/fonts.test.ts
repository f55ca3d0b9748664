import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect, it } from "vitest";

import { loadMessages } from "@/test/support/messages";

import { LANGUAGES } from "./index";

const FONT_DIRECTORY = path.join(import.meta.dirname, "../assets/fonts");
/** These scripts and their punctuation come from the system's fonts. */
const SYSTEM_FONT_PATTERN = /[\p{Script=Han}\p{Script=Hangul}\u3000-\u30FF\uFF00-\uFFEF]/u;

/** Reads the character ranges of a TrueType font from its `cmap` subtable of format 4. */
function readCharacterRanges(font: Buffer): { start: number; end: number }[] {
  const tableOffset = font.readUInt32BE(font.indexOf("cmap") + 8);
  const subtableOffset = Array.from(
    { length: font.readUInt16BE(tableOffset + 2) },
    (_, index) => tableOffset + font.readUInt32BE(tableOffset + 8 + 8 * index),
  ).find((offset) => font.readUInt16BE(offset) === 4)!;
  const arrayByteLength = font.readUInt16BE(subtableOffset + 6);
  return Array.from({ length: arrayByteLength / 2 }, (_, index) => ({
    start: font.readUInt16BE(subtableOffset + 16 + arrayByteLength + 2 * index),
    end: font.readUInt16BE(subtableOffset + 14 + 2 * index),
  }));
}

const characters = new Set(LANGUAGES.flatMap((language) => [...loadMessages(language).values()]).join(""));

it.each(readdirSync(FONT_DIRECTORY).filter((name) => name.endsWith(".ttf")))(
  "%s has a glyph for every Latin letter and symbol in the catalogues",
  (fileName) => {
    const ranges = readCharacterRanges(readFileSync(path.join(FONT_DIRECTORY, fileName)));
    const missingCharacters = [...characters].filter((character) => {
      const codePoint = character.codePointAt(0)!;
      return (
        !SYSTEM_FONT_PATTERN.test(character) && !ranges.some(({ start, end }) => start <= codePoint && codePoint <= end)
      );
    });
    expect(missingCharacters).toEqual([]);
  },
);
