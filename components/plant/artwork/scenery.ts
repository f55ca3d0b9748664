import type { Season } from "@/services/plant/seasons";

import { ARTWORK_COLORS } from "./palette";

/** The side of the square scene, in its own units. */
export const SCENE_SIZE = 360;

export type DayPeriod = "dawn" | "day" | "dusk" | "night";

export const DAYLIGHT_COLORS = {
  ...ARTWORK_COLORS,
  wood: "#CF9A6C",
  straw: "#F5CF87",
  pink: "#FFB3CB",
  rose: "#F57FA6",
  leafLight: "#8AD592",
  leaf: "#52B679",
  leafShade: "#369A69",
  waterLight: "#B5E5FA",
  waterShade: "#52A9DE",
  stone: "#E6DEE2",
  stoneShade: "#B9AEBB",
  fur: "#FCC27F",
  furShade: "#E0934F",
};

const LAND_COLORS_BY_SEASON = {
  spring: {
    farHill: "#CDEBCF",
    middleHill: "#B9E4AE",
    lawn: "#A3DA98",
    lawnLight: "#B4E3A4",
    grass: "#7CC583",
    crown: "#FFCFDE",
    crownShade: "#F7AEC7",
    shrub: "#7FCB8E",
  },
  summer: {
    farHill: "#B2DFC0",
    middleHill: "#9AD69E",
    lawn: "#80C985",
    lawnLight: "#95D48F",
    grass: "#5BB273",
    crown: "#74C68A",
    crownShade: "#55AF78",
    shrub: "#5BB579",
  },
  autumn: {
    farHill: "#EDDDB4",
    middleHill: "#E2D08F",
    lawn: "#D2CC80",
    lawnLight: "#E2D992",
    grass: "#AFA556",
    crown: "#F7B15C",
    crownShade: "#E88C49",
    shrub: "#DB7F55",
  },
  winter: {
    farHill: "#CBDBF0",
    middleHill: "#D7E4F5",
    lawn: "#E6EFFA",
    lawnLight: "#F8FBFF",
    grass: "#C3D5EC",
    crown: "#FFFFFF",
    crownShade: "#6FA69A",
    shrub: "#7FB0A5",
  },
} satisfies Record<Season, Record<string, string>>;

/** Each tint multiplies the daylight colours. Decorations stay brighter than the land, so that they stand out. */
const TINTS_BY_PERIOD: Record<DayPeriod, { land: string; decorations: string }> = {
  dawn: { land: "#FFF5F8", decorations: "#FFF8F4" },
  day: { land: "#FFFFFF", decorations: "#FFFFFF" },
  dusk: { land: "#E8D4E2", decorations: "#FAE4E6" },
  night: { land: "#6A7DC6", decorations: "#CFC9EC" },
};

/** The blue night tint would turn autumn's yellows grey. */
const AUTUMN_NIGHT_LAND_TINT = "#8864D2";

type LandColors = (typeof LAND_COLORS_BY_SEASON)[Season];
export type SceneColors = Record<keyof typeof DAYLIGHT_COLORS | keyof LandColors, string>;

/** What every part of the scene is drawn with. `isLit` switches lamps and windows on. */
export type Scenery = { colors: SceneColors; season: Season; isLit: boolean };

export const LAMP_COLOR = "#FFE9A3";

function mapColors<Name extends string>(
  colors: Record<Name, string>,
  convertColor: (color: string) => string,
): Record<Name, string> {
  const entries = Object.entries<string>(colors).map(([name, color]) => [name, convertColor(color)]);
  return Object.fromEntries(entries) as Record<Name, string>;
}

/** Both arguments and the result are `#RRGGBB`. */
function multiplyColors(color: string, tint: string): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (value: string): number => parseInt(value.slice(offset, offset + 2), 16);
    return Math.round((readChannel(color) * readChannel(tint)) / 255)
      .toString(16)
      .padStart(2, "0");
  });
  return `#${channels.join("")}`;
}

export function createScenery(season: Season, period: DayPeriod): Scenery {
  const tints = TINTS_BY_PERIOD[period];
  const landTint = season === "autumn" && period === "night" ? AUTUMN_NIGHT_LAND_TINT : tints.land;
  return {
    season,
    isLit: period === "dusk" || period === "night",
    colors: {
      ...mapColors(DAYLIGHT_COLORS, (color) => multiplyColors(color, tints.decorations)),
      ...mapColors(LAND_COLORS_BY_SEASON[season], (color) => multiplyColors(color, landTint)),
    },
  };
}

/** Returns a scenery that draws every shape in `color`. */
export function createSilhouetteScenery(color: string): Scenery {
  const scenery = createScenery("summer", "day");
  return { ...scenery, colors: mapColors(scenery.colors, () => color) };
}
