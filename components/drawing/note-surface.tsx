import { NOTE_ASPECT_RATIO, type VisibleContent } from "@lovesprig/core";
import { Image, type ImageProps } from "expo-image";
import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { getPaperColor, getPaperRuling } from "@/constants/note-backgrounds";

import { PaperRuling } from "./paper-ruling";
import { StickerLayer } from "./sticker-layer";
import { StrokeLayer } from "./stroke-layer";
import { TextLayer, type TextLayerProps } from "./text-layer";

type NoteSurfaceProps = {
  content: VisibleContent;
  width: number;
  photoUri?: string | null;
  /** Also applies to the stickers. */
  textOpacity?: number;
  typedTextIndex?: number;
  /** Layers above the strokes and below the ruling, the stickers and the texts. */
  children?: ReactNode;
  ref?: Ref<View>;
  /** The transparent view that holds everything above the paper and the photo. */
  overlayRef?: Ref<View>;
  onLayout?: () => void;
  onTextLayout?: TextLayerProps["onTextLayout"];
  onPhotoDisplay?: () => void;
  onPhotoError?: ImageProps["onError"];
};

/** Draws a 4:5 note for editing, replay and capture. The parent supplies round corners and the accessible name. */
export function NoteSurface({
  content,
  width,
  photoUri,
  textOpacity,
  typedTextIndex,
  children,
  overlayRef,
  onTextLayout,
  onPhotoDisplay,
  onPhotoError,
  ...viewProps
}: NoteSurfaceProps): ReactNode {
  const ruling = getPaperRuling(content);
  return (
    <View
      {...viewProps}
      aria-hidden
      collapsable={false}
      style={[styles.surface, { width, height: width / NOTE_ASPECT_RATIO, backgroundColor: getPaperColor(content) }]}
    >
      {photoUri ? (
        <Image
          source={photoUri}
          contentFit="fill"
          cachePolicy="none"
          loading="eager"
          onDisplay={onPhotoDisplay}
          onError={onPhotoError}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      <View ref={overlayRef} collapsable={false} style={StyleSheet.absoluteFill}>
        <StrokeLayer strokes={content.strokes} />
        {children}
        {ruling && <PaperRuling {...ruling} />}
        <StickerLayer stickers={content.stickers} width={width} opacity={textOpacity} />
        <TextLayer
          texts={content.texts}
          width={width}
          hasTextBackgrounds={content.kind === "photo"}
          opacity={textOpacity}
          typedTextIndex={typedTextIndex}
          onTextLayout={onTextLayout}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ surface: { overflow: "hidden", pointerEvents: "none" } });
