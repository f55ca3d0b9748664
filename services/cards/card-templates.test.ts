import { hasRequiredContent, noteContentSchema } from "@lovesprig/core";

import { NOTE_BACKGROUNDS } from "@/constants/note-backgrounds";
import { STICKER_PACKS } from "@/constants/stickers";

import { CARD_TEMPLATES, createCardContent } from "./card-templates";

const FREE_CARD_IDS = CARD_TEMPLATES.filter(({ isPremium }) => !isPremium).map(({ id }) => id);

it("offers four of its eight cards without Premium", () => {
  expect(CARD_TEMPLATES).toHaveLength(8);
  expect(FREE_CARD_IDS).toEqual(["birthday", "anniversary", "goodMorning", "sorry"]);
});

it.each(CARD_TEMPLATES)("creates $id as a drawing that is sent and stored unchanged", ({ id }) => {
  const content = createCardContent(id);
  expect(noteContentSchema.parse(JSON.parse(JSON.stringify(content)))).toEqual(content);
  expect(hasRequiredContent(content)).toBe(true);
  expect(JSON.stringify(content).length).toBeLessThan(24_000);
});

it.each(FREE_CARD_IDS)("uses no Premium sticker or paper in %s", (cardId) => {
  const freeStickerIds = STICKER_PACKS.flatMap(({ isPremium, stickerIds }) => (isPremium ? [] : stickerIds));
  const { stickers, backgroundStyle } = createCardContent(cardId);
  expect(freeStickerIds).toEqual(expect.arrayContaining(stickers.map(({ stickerId }) => stickerId)));
  expect(NOTE_BACKGROUNDS[backgroundStyle].isPremium).toBe(false);
});
