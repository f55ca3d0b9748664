import Ionicons from "@expo/vector-icons/Ionicons";
import type { FontSource } from "expo-font";

import { NOTE_FONTS } from "./note-fonts";
import { FONTS } from "./theme";

export const FONT_ASSETS: Record<string, FontSource> = {
  ...Ionicons.font,
  [FONTS.regular]: require("../assets/fonts/Nunito-SemiBold.ttf"),
  [FONTS.bold]: require("../assets/fonts/Nunito-ExtraBold.ttf"),
  [FONTS.heavy]: require("../assets/fonts/Nunito-Black.ttf"),
  [FONTS.handwriting]: require("../assets/fonts/Caveat-Bold.ttf"),
  [NOTE_FONTS.script.fontFamily]: require("../assets/fonts/DancingScript-Bold.ttf"),
};
