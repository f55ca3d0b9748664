/** A sprig whose two leaves form a heart. `Logo` and the app icons are both drawn from it. */
export const LOGO_VIEW_SIZE = 100;

export const LOGO_COLORS = { rose: "#E2517F", litRose: "#F27FA3", green: "#3FA374", litGreen: "#68C492" } as const;

/** A shape with `strokeWidth` is a line with round caps; any other is filled. */
export type LogoShape = { part: keyof typeof LOGO_COLORS; path: string; strokeWidth?: number };

export const LOGO_SHAPES: readonly LogoShape[] = [
  { part: "green", path: "M50 69C50 78 49 87 42 94", strokeWidth: 4.6 },
  { part: "green", path: "M48 86C51 78 60 75 68 77C66 85 57 90 48 86Z" },
  { part: "green", path: "M50 73C70 62 93 52 93 29C93 18 88 10 79 6C60 7 48 21 48 42C48 54 48 64 50 73Z" },
  { part: "litGreen", path: "M50 73Q60 36 79 6C60 7 48 21 48 42C48 54 48 64 50 73Z" },
  { part: "rose", path: "M50 73C30 62 7 52 7 29C7 18 12 10 21 6C40 7 52 21 52 42C52 54 52 64 50 73Z" },
  { part: "litRose", path: "M50 73Q40 36 21 6C40 7 52 21 52 42C52 54 52 64 50 73Z" },
];
