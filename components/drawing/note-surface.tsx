import { NOTE_ASPECT_RATIO, splitNoteLayers, type VisibleContent } from "@lovesprig/core";
import { Image, type ImageProps } from "expo-image";
import { Fragment, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";

import { getPaperColor, getPaperRuling } from "@/constants/note-backgrounds";

import { PaperRuling } from "./paper-ruling";
import { StickerLayer } from "./sticker-layer";
import { MergedStrokeLayer, StrokeLayer } from "./stroke-layer";
import { TextLayer, type TextLayerProps } from "./text-layer";

type NoteSurfaceProps = {
  content: VisibleContent;
  width: number;
  photoUri?: string | null;
  /** For strokes that never change, which then mount faster. */
  isStatic?: boolean;
  /** Applies to the texts and stickers that are not copied. */
  textOpacity?: number;
  typedTextIndex?: number;
  /** Layers directly above the strokes. */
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
  isStatic,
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
        {splitNoteLayers(content).map(({ copyDepth, strokes }, index) => {
          const layerProps = { copyDepth, width, opacity: copyDepth === 0 ? textOpacity : 1 };
          return (
            <Fragment key={copyDepth}>
              {isStatic ? <MergedStrokeLayer strokes={strokes} /> : <StrokeLayer strokes={strokes} />}
              {copyDepth === 0 && children}
              {index === 0 && ruling && <PaperRuling {...ruling} />}
              <StickerLayer {...layerProps} stickers={content.stickers} />
              <TextLayer
                {...layerProps}
                texts={content.texts}
                hasTextBackgrounds={content.kind === "photo"}
                typedTextIndex={typedTextIndex}
                onTextLayout={onTextLayout}
              />
            </Fragment>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ surface: { overflow: "hidden", pointerEvents: "none" } });
