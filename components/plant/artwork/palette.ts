import type { PlantState } from "@lovesprig/core";

export const ARTWORK_COLORS = {
  potLight: "#FFC3B0",
  pot: "#FBA593",
  potShade: "#EC847E",
  potDeep: "#D96C70",
  cream: "#FFF3E4",
  creamShade: "#F5D3BF",
  ink: "#4E2A35",
  blush: "#F2678A",
  heart: "#E8507F",
  white: "#FFFFFF",
  water: "#6CC3F0",
  gold: "#FFCF5C",
  goldShade: "#F2A93B",
  bark: "#A06B4B",
  barkShade: "#7E5039",
  seed: "#D9A066",
  seedShade: "#BC7F4B",
  lilac: "#B9A2F2",
  lilacShade: "#9A80DE",
} as const;

export type FoliagePalette = {
  /** From darkest to lightest. */
  tones: readonly [string, string, string, string, string];
  stem: string;
  petal: string;
  petalShade: string;
  fruit: string;
  soil: string;
};

export const PALETTE_BY_STATE: Record<PlantState, FoliagePalette> = {
  healthy: {
    tones: ["#27805C", "#369A69", "#52B679", "#7DCF89", "#BDEBAA"],
    stem: "#429F69",
    petal: "#FFB3CB",
    petalShade: "#F57FA6",
    fruit: "#F7608F",
    soil: "#6A4336",
  },
  thirsty: {
    tones: ["#75884A", "#8C9F55", "#A8B766", "#C4CC7F", "#E6E6AE"],
    stem: "#94A35A",
    petal: "#F6CDCF",
    petalShade: "#E3A3AE",
    fruit: "#E8939F",
    soil: "#96705A",
  },
  wilted: {
    tones: ["#7F5C39", "#987043", "#B28850", "#C9A266", "#E3C794"],
    stem: "#967849",
    petal: "#D3AA9D",
    petalShade: "#B5857E",
    fruit: "#AE716D",
    soil: "#B08F74",
  },
};
