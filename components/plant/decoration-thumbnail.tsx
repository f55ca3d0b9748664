import type { Decoration } from "@lovesprig/core";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { useColors } from "@/hooks/ui/use-theme";

import { DECORATION_LAYOUTS } from "./artwork/decoration-layouts";
import { createScenery, createSilhouetteScenery } from "./artwork/scenery";

type DecorationThumbnailProps = { decoration: Decoration; size: number; isEarned: boolean };

/** Decorative. A silhouette until `isEarned`. */
export const DecorationThumbnail = memo(function DecorationThumbnail({
  decoration,
  size,
  isEarned,
}: DecorationThumbnailProps): ReactNode {
  const { outline } = useColors();
  const { Artwork, Thumbnail = Artwork, thumbnailViewBox } = DECORATION_LAYOUTS[decoration];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={thumbnailViewBox}>
        <Thumbnail {...(isEarned ? createScenery("summer", "day") : createSilhouetteScenery(outline))} />
      </Svg>
    </View>
  );
});
