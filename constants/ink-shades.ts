import { INK_COLORS } from "./brush";

/** Each family runs from light to dark, and a hue has its toolbar colour at index 3. */
export const INK_SHADES = {
  Pink: ["#FFF0F5", "#FFDFE9", "#FBB4D0", INK_COLORS.Pink, "#D44A86", "#8F2457"],
  Red: ["#FFE6E2", "#FFBDB4", "#F87A6E", INK_COLORS.Red, "#B01F28", "#701622"],
  Orange: ["#FFEEDD", "#FFD6AE", "#FDB26E", INK_COLORS.Orange, "#D5621A", "#933E12"],
  Yellow: ["#FFF9DF", "#FFF0B0", "#FDE077", INK_COLORS.Yellow, "#DDA217", "#9C6D0E"],
  Green: ["#E9F6DF", "#BFE5AC", "#72C172", INK_COLORS.Green, "#17673D", "#10432C"],
  Mint: ["#E8FAF3", "#C8F1E2", "#9EE4CB", INK_COLORS.Mint, "#2FA58C", "#176D64"],
  Sky: ["#E8F6FF", "#C8E8FD", "#97D2F8", INK_COLORS.Sky, "#2A8CCB", "#195C8C"],
  Blue: ["#E6ECFF", "#BCCCFA", "#7C9BEC", INK_COLORS.Blue, "#213F96", "#172554"],
  Purple: ["#F3EAFF", "#DCC7F8", "#B78FE8", INK_COLORS.Purple, "#5C3099", "#26213A"],
  Brown: ["#F8F0E5", "#E6D2B8", "#BE9872", INK_COLORS.Brown, "#643E29", "#3F271B"],
  Skin: ["#FFE3D1", "#F5C9A8", "#DFA878", "#BA7D50", "#8B5433", "#57331F"],
  Grey: [INK_COLORS.White, "#E6E3E5", "#BAB5B8", "#868084", "#4F494D", INK_COLORS.Black],
} as const;

export type ShadeFamily = keyof typeof INK_SHADES;
