import { useWindowDimensions } from "react-native";

/** Large text needs wider tiles from this font scale on. */
const TWO_COLUMN_FONT_SCALE = 1.15;

/** The width of one cell in a wrapping grid of captioned artwork. */
export function useTileWidth(): `${number}%` {
  return useWindowDimensions().fontScale < TWO_COLUMN_FONT_SCALE ? "33.3%" : "50%";
}
