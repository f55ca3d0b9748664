import type { Decoration } from "@lovesprig/core";
import type { ComponentType } from "react";

import { Beehive, Butterflies, Cat, Nest, Swans } from "./animal-decorations";
import { Cottage, Fence, Mailbox, Picnic, PicnicBasket, Swing, Windmill } from "./built-decorations";
import { Mushrooms, Pond, SteppingStones, Tulips } from "./ground-decorations";
import type { Scenery } from "./scenery";
import { Balloon, Lanterns, Rainbow, RainbowThumbnail } from "./sky-decorations";

type DecorationLayout = {
  Artwork: ComponentType<Scenery>;
  /** The artwork's origin in the scene. */
  x: number;
  y: number;
  /** Drawn behind the hills. */
  isInSky?: boolean;
  /** Replaces `Artwork` outside the scene. */
  Thumbnail?: ComponentType<Scenery>;
  /** The square that a thumbnail shows, relative to the origin. */
  thumbnailViewBox: string;
};

/** From back to front. The plant covers the centre, and its name covers the middle of the bottom edge. */
export const DECORATION_LAYOUTS: Record<Decoration, DecorationLayout> = {
  rainbow: {
    Artwork: Rainbow,
    x: 180,
    y: 204,
    isInSky: true,
    Thumbnail: RainbowThumbnail,
    thumbnailViewBox: "-50 -62 100 100",
  },
  balloon: { Artwork: Balloon, x: 312, y: 114, isInSky: true, thumbnailViewBox: "-32 -60 64 64" },
  lanterns: { Artwork: Lanterns, x: 180, y: 0, isInSky: true, thumbnailViewBox: "44 -14 92 92" },
  cottage: { Artwork: Cottage, x: 50, y: 196, thumbnailViewBox: "-33 -58 66 66" },
  windmill: { Artwork: Windmill, x: 314, y: 200, thumbnailViewBox: "-35 -66 70 70" },
  fence: { Artwork: Fence, x: 180, y: 240, thumbnailViewBox: "66 -38 60 60" },
  swing: { Artwork: Swing, x: 50, y: 282, thumbnailViewBox: "-41 -76 82 82" },
  beehive: { Artwork: Beehive, x: 320, y: 278, thumbnailViewBox: "-30 -55 60 60" },
  mailbox: { Artwork: Mailbox, x: 263, y: 284, thumbnailViewBox: "-31 -57 62 62" },
  nest: { Artwork: Nest, x: 108, y: 286, thumbnailViewBox: "-23 -41 46 46" },
  steppingStones: { Artwork: SteppingStones, x: 180, y: 304, thumbnailViewBox: "-30 -11 60 60" },
  pond: { Artwork: Pond, x: 290, y: 314, thumbnailViewBox: "-60 -68 124 124" },
  swans: { Artwork: Swans, x: 288, y: 314, thumbnailViewBox: "-32 -46 64 64" },
  picnic: { Artwork: Picnic, x: 92, y: 314, Thumbnail: PicnicBasket, thumbnailViewBox: "-18 -31 36 36" },
  cat: { Artwork: Cat, x: 114, y: 322, thumbnailViewBox: "-24 -35 48 48" },
  tulips: { Artwork: Tulips, x: 32, y: 350, thumbnailViewBox: "-29 -52 58 58" },
  mushrooms: { Artwork: Mushrooms, x: 328, y: 351, thumbnailViewBox: "-25 -39 48 48" },
  butterflies: { Artwork: Butterflies, x: 264, y: 168, thumbnailViewBox: "-20 -20 40 40" },
};

export const DECORATIONS_BY_DEPTH = Object.keys(DECORATION_LAYOUTS) as Decoration[];
