import type { WidgetStyle } from "@lovesprig/core";

/** The background is a vertical gradient. Every other colour is at least 4.5:1 on both of its ends. */
export type WidgetColors = Record<"backgroundTop" | "backgroundBottom" | "text" | "textMuted" | "accent", `#${string}`>;

/** A style looks the same in both system schemes, and therefore on both partners' phones. */
export const COLORS_BY_WIDGET_STYLE: Record<WidgetStyle, WidgetColors> = {
  classic: {
    backgroundTop: "#FFEFEA",
    backgroundBottom: "#FCE0E8",
    text: "#3A2C33",
    textMuted: "#6F5E66",
    accent: "#B5365F",
  },
  dark: {
    backgroundTop: "#432833",
    backgroundBottom: "#1E171B",
    text: "#F7ECEF",
    textMuted: "#C2AFB7",
    accent: "#F29AB6",
  },
  pastel: {
    backgroundTop: "#E6DCFF",
    backgroundBottom: "#D0F2E6",
    text: "#33295A",
    textMuted: "#595278",
    accent: "#6243B5",
  },
};
