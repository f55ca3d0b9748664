/** The side of a sticker's square at a scale of 1, in render pixels. */
export const STICKER_SIZE_PX = 240;

/** In picker order. Notes store the sticker ids, so a released id is never renamed or removed. */
export const STICKER_PACKS = [
  {
    id: "love",
    isPremium: false,
    stickerIds: [
      "heart",
      "heartPair",
      "loveLetter",
      "bouquet",
      "sprig",
      "sun",
      "moon",
      "rainbow",
      "rainCloud",
      "mendedHeart",
    ],
  },
  {
    id: "party",
    isPremium: false,
    stickerIds: ["cake", "balloons", "gift", "partyHat", "popper", "cheers", "ring", "crown", "star", "cupcake"],
  },
  {
    id: "animals",
    isPremium: true,
    stickerIds: ["bear", "bunny", "cat", "puppy", "penguin", "frog", "fox", "bee", "whale", "chick"],
  },
  {
    id: "treats",
    isPremium: true,
    stickerIds: [
      "coffee",
      "toast",
      "strawberry",
      "cherries",
      "avocado",
      "iceCream",
      "doughnut",
      "pizza",
      "bubbleTea",
      "popcorn",
    ],
  },
] as const;

export type StickerPack = (typeof STICKER_PACKS)[number];
export type StickerId = StickerPack["stickerIds"][number];

const STICKER_IDS = new Set<string>(STICKER_PACKS.flatMap(({ stickerIds }) => stickerIds));

/** A note from a newer app can hold an id that this one lacks. */
export function isStickerId(stickerId: string): stickerId is StickerId {
  return STICKER_IDS.has(stickerId);
}
