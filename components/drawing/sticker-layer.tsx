import { getCopyDepth, NOTE_ASPECT_RATIO, type NoteSticker, RENDER_WIDTH_PX } from "@lovesprig/core";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { StickerArtwork } from "@/components/stickers/sticker-artwork";
import { STICKER_SIZE_PX } from "@/constants/stickers";

type StickerLayerProps = { stickers: readonly NoteSticker[]; copyDepth: number; width: number; opacity?: number };

/** Draws the stickers of `copyDepth`. */
export const StickerLayer = memo(function StickerLayer({
  stickers,
  copyDepth,
  width,
  opacity,
}: StickerLayerProps): ReactNode {
  return stickers.map((sticker, index) => {
    if (getCopyDepth(sticker) !== copyDepth) return null;
    const { stickerId, x, y, scale, rotationDegrees } = sticker;
    const size = (scale * width * STICKER_SIZE_PX) / RENDER_WIDTH_PX;
    const position = { left: x * width - size / 2, top: (y * width) / NOTE_ASPECT_RATIO - size / 2 };
    return (
      <View
        key={index}
        style={[
          styles.sticker,
          position,
          { width: size, height: size, opacity, transform: [{ rotate: `${rotationDegrees}deg` }] },
        ]}
      >
        <StickerArtwork stickerId={stickerId} size={size} />
      </View>
    );
  });
});

const styles = StyleSheet.create({ sticker: { position: "absolute" } });
