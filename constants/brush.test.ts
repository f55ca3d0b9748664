import { BACKGROUND_STYLES } from "@lovesprig/core";

import { getTextBackgroundColor, SELECTION_COLOR } from "./brush";
import { INK_SHADES } from "./ink-shades";
import { getDefaultInkColor, getPaperColor } from "./note-backgrounds";

const parseHexColor = (color) => color.match(/\w\w/g).map((channel) => parseInt(channel, 16));

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each(Object.values(INK_SHADES).flat())("keeps %s text legible on a black and on a white photo", (inkColor) => {
  const [red, green, blue, alpha] = getTextBackgroundColor(inkColor)
    .match(/[\d.]+/g)
    .map(Number);
  for (const photoValue of [0, 255]) {
    const backgroundColor = [red, green, blue].map((value) => value * alpha + photoValue * (1 - alpha));
    expect(getContrastRatio(parseHexColor(inkColor), backgroundColor)).toBeGreaterThanOrEqual(3);
  }
});

it.each(BACKGROUND_STYLES)("keeps the default ink and the selection legible on %s paper", (backgroundStyle) => {
  const paper = { backgroundStyle, backgroundColor: null };
  const paperColor = parseHexColor(getPaperColor(paper));
  expect(getContrastRatio(parseHexColor(getDefaultInkColor(paper)), paperColor)).toBeGreaterThanOrEqual(7);
  expect(getContrastRatio(parseHexColor(SELECTION_COLOR), paperColor)).toBeGreaterThanOrEqual(3);
});
