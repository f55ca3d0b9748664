import { STICKER_PACKS } from "@/constants/stickers";

import { getStickerName } from "./sticker-names";

it("gives each sticker a distinct name", () => {
  const names = STICKER_PACKS.flatMap(({ stickerIds }) => stickerIds.map(getStickerName));
  expect(new Set(names).size).toBe(40);
  expect(names.filter((name) => !/^[A-Z][a-z ]+$/.test(name))).toEqual([]);
});

it("gives a sticker from a newer app a generic name", () => {
  expect(getStickerName("unicorn")).toBe("Sticker");
});
