/** Each gradient runs from the lit top left to the shaded bottom right. */
export const GRADIENTS = {
  rose: ["#FF93B3", "#F7608F", "#DE4375"],
  pink: ["#FFD3E0", "#FFB3CB", "#F58BAE"],
  red: ["#FF8A8A", "#F4566A", "#D63A58"],
  peach: ["#FFC3B0", "#FBA593", "#EC847E"],
  orange: ["#FFBC70", "#FA9A4B", "#E8763A"],
  gold: ["#FFE696", "#FFCF5C", "#F2A93B"],
  butter: ["#FFF3C2", "#FFE596", "#FBCD66"],
  cream: ["#FFF7EC", "#FDEBD8", "#F2CFB8"],
  biscuit: ["#F3CB98", "#E2AB70", "#C88B54"],
  cocoa: ["#B57F5C", "#96613F", "#764832"],
  lime: ["#E6F5B8", "#C8E993", "#9FD377"],
  apple: ["#BDEBAA", "#8FD68F", "#5DBB7C"],
  green: ["#8FD996", "#52B679", "#32925F"],
  mint: ["#C2F0DC", "#8FDDBE", "#5FC1A0"],
  ice: ["#F0F8FF", "#D6EAFA", "#B2CEEE"],
  blue: ["#A5DDFA", "#6CC3F0", "#4A9FDD"],
  lilac: ["#D8C9FB", "#B9A2F2", "#9A80DE"],
  slate: ["#7479A8", "#555988", "#3F4069"],
} as const;

export type GradientName = keyof typeof GRADIENTS;

/** In fractions of a shape's bounding box. */
export const GRADIENT_VECTOR = { x1: "0.15", y1: "0", x2: "0.85", y2: "1" } as const;

export const COLORS = {
  ink: "#4E2A35",
  white: "#FFFFFF",
  cream: "#FFF3E4",
  creamShade: "#E9BFA6",
  blush: "#F2678A",
  cheek: "#FA8AA5",
  rose: "#E8507F",
  berry: "#BF3563",
  pink: "#FFB3CB",
  peach: "#EC847E",
  orange: "#F58A3C",
  gold: "#FFCF5C",
  goldShade: "#F2A93B",
  biscuit: "#BC7F4B",
  cocoa: "#6A4336",
  stem: "#429F69",
  vein: "#BDEBAA",
  mint: "#6FCDAB",
  blue: "#6CC3F0",
  lilac: "#A88FE8",
} as const;
