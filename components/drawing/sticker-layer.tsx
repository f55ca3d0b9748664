import { NOTE_ASPECT_RATIO, type NoteSticker, RENDER_WIDTH_PX } from "@lovesprig/core";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { StickerArtwork } from "@/components/stickers/sticker-artwork";
import { STICKER_SIZE_PX } from "@/constants/stickers";

type StickerLayerProps = { stickers: readonly NoteSticker[]; width: number; opacity?: number };

export const StickerLayer = memo(function StickerLayer({ stickers, width, opacity }: StickerLayerProps): ReactNode {
  return stickers.map(({ stickerId, x, y, scale, rotationDegrees, isInherited }, index) => {
    const size = (scale * width * STICKER_SIZE_PX) / RENDER_WIDTH_PX;
    const position = { left: x * width - size / 2, top: (y * width) / NOTE_ASPECT_RATIO - size / 2 };
    return (
      <View
        key={index}
        style={[
          styles.sticker,
          position,
          {
            width: size,
            height: size,
            opacity: isInherited ? 1 : opacity,
            transform: [{ rotate: `${rotationDegrees}deg` }],
          },
        ]}
      >
        <StickerArtwork stickerId={stickerId} size={size} />
      </View>
    );
  });
});

const styles = StyleSheet.create({ sticker: { position: "absolute" } });
