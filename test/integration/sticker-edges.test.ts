import sharp from "sharp";
import { expect, it } from "vitest";

import { STICKER_PACKS } from "@/constants/stickers";
import { formatStickerArtwork } from "@/dev/seed/format-sticker";

const SIZE_PX = 120;

it.each(STICKER_PACKS.flatMap(({ stickerIds }) => stickerIds))(
  "keeps the edge of %s inside its square",
  async (stickerId) => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-SIZE_PX} ${-SIZE_PX} ${2 * SIZE_PX} ${2 * SIZE_PX}">${formatStickerArtwork(stickerId, SIZE_PX)}</svg>`;
    const { info } = await sharp(Buffer.from(svg)).trim({ threshold: 1 }).toBuffer({ resolveWithObject: true });
    const [left, top] = [-info.trimOffsetLeft - SIZE_PX, -info.trimOffsetTop - SIZE_PX];
    const extentPx = Math.max(-left, -top, left + info.width, top + info.height);

    expect(extentPx).toBeLessThanOrEqual(SIZE_PX / 2);
    expect(extentPx).toBeGreaterThan(0.4 * SIZE_PX);
  },
);
