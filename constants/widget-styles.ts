import type { PlantState, WidgetStyle } from "@lovesprig/core";

import type { ColorScheme } from "./theme";

/** The background is a vertical gradient. Every other colour is at least 4.5:1 on both of its ends. */
export type WidgetColors = Record<
  "backgroundTop" | "backgroundBottom" | "text" | "textMuted" | "accent" | PlantState,
  string
>;

const STATE_COLORS_ON_LIGHT = { healthy: "#24664C", thirsty: "#7F4F08", wilted: "#A5231C" };

export const COLORS_BY_WIDGET_STYLE: Record<WidgetStyle, WidgetColors> = {
  classic: {
    backgroundTop: "#FFEFEA",
    backgroundBottom: "#FCE0E8",
    text: "#3A2C33",
    textMuted: "#6F5E66",
    accent: "#B5365F",
    ...STATE_COLORS_ON_LIGHT,
  },
  dark: {
    backgroundTop: "#432833",
    backgroundBottom: "#1E171B",
    text: "#F7ECEF",
    textMuted: "#C2AFB7",
    accent: "#F29AB6",
    healthy: "#7FD0A8",
    thirsty: "#EBBB6B",
    wilted: "#FF9C94",
  },
  pastel: {
    backgroundTop: "#E6DCFF",
    backgroundBottom: "#D0F2E6",
    text: "#33295A",
    textMuted: "#595278",
    accent: "#6243B5",
    ...STATE_COLORS_ON_LIGHT,
  },
};

const DIMMED_CLASSIC_COLORS: WidgetColors = {
  backgroundTop: "#D9C2C2",
  backgroundBottom: "#D2B2BF",
  text: "#2E2128",
  textMuted: "#52424A",
  accent: "#862043",
  healthy: "#17503A",
  thirsty: "#643D04",
  wilted: "#881A14",
};

/** `badge` is translucent; `badgeText` is at least 4.5:1 on it, over a white note too. */
export const NOTE_OVERLAY_COLORS = { badge: "#24161DB3", badgeText: "#FFFFFF", dimming: "#1E0C1430" };

/** iOS draws a lock screen widget from its luminance alone. */
export const LOCK_SCREEN_COLORS: WidgetColors = {
  backgroundTop: "#00000000",
  backgroundBottom: "#00000000",
  text: "#FFFFFF",
  textMuted: "#E6E6E6",
  accent: "#FFFFFF",
  healthy: "#FFFFFF",
  thirsty: "#FFFFFF",
  wilted: "#FFFFFF",
};

/** The premium styles look the same in both schemes. */
export function isWidgetDimmed(style: WidgetStyle, scheme: ColorScheme): boolean {
  return style === "classic" && scheme === "dark";
}

export function getWidgetColors(style: WidgetStyle, scheme: ColorScheme): WidgetColors {
  return isWidgetDimmed(style, scheme) ? DIMMED_CLASSIC_COLORS : COLORS_BY_WIDGET_STYLE[style];
}

/** The gradients behind pictures of widgets. */
export const WALLPAPER_COLORS = {
  light: ["#F3B9CB", "#BFCAF0"],
  dark: ["#5C3755", "#2A3260"],
  lockScreen: ["#7A4470", "#3B4489"],
} as const;

export const SAMPLE_NOTE_COLORS = {
  paper: "#FFFCF2",
  ink: "#4A3540",
  pink: "#FFB8CB",
  blue: "#B5DAF5",
  heart: "#E5476F",
  blush: "#F2809F",
};
