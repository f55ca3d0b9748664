import { getCopyDepth, NOTE_ASPECT_RATIO, type NoteText } from "@lovesprig/core";
import { memo, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { getTextBackgroundColor } from "@/constants/brush";
import type { Vector } from "@/services/editor/vector";

import { getBoxStyle, getGlyphStyle, LAYOUT_WIDTH, padLines } from "./text-layout";

const LAYOUT_HEIGHT = LAYOUT_WIDTH / NOTE_ASPECT_RATIO;
/** A frame centres one text. A phone truncates text to its frame, so an oversized text needs room to be measured. */
const FRAME_HEIGHT = 4 * LAYOUT_HEIGHT;
/** At a text scale of 1. */
const BACKGROUND_RADIUS = 14;

export type TextLayerProps = {
  texts: readonly NoteText[];
  /** Only the texts of this depth are drawn. */
  copyDepth: number;
  width: number;
  hasTextBackgrounds: boolean;
  opacity?: number;
  /** The text whose glyphs an input draws instead. It keeps its layout and its background. */
  typedTextIndex?: number;
  onTextLayout?: (index: number, size: Vector) => void;
};

export const TextLayer = memo(function TextLayer({
  texts,
  copyDepth,
  width,
  hasTextBackgrounds,
  opacity,
  typedTextIndex,
  onTextLayout,
}: TextLayerProps): ReactNode {
  const left = (width - LAYOUT_WIDTH) / 2;
  const transform = [{ scale: width / LAYOUT_WIDTH }];
  const entries = [...texts.entries()].filter(([, text]) => getCopyDepth(text) === copyDepth);
  return (
    <View style={[styles.layer, { left, top: left / NOTE_ASPECT_RATIO, transform }]}>
      {entries.map(([index, text]) => (
        <View
          key={index}
          style={[
            styles.frame,
            { left: (text.x - 0.5) * LAYOUT_WIDTH, top: text.y * LAYOUT_HEIGHT - FRAME_HEIGHT / 2 },
          ]}
        >
          <View
            onLayout={
              onTextLayout &&
              (({ nativeEvent: { layout } }) =>
                onTextLayout(index, { x: layout.width / LAYOUT_WIDTH, y: layout.height / LAYOUT_WIDTH }))
            }
            style={[
              getBoxStyle(text, hasTextBackgrounds),
              { opacity, transform: [{ rotate: `${text.rotationDegrees ?? 0}deg` }] },
              hasTextBackgrounds && {
                borderRadius: BACKGROUND_RADIUS * text.scale,
                backgroundColor: getTextBackgroundColor(text.color),
              },
            ]}
          >
            <Text
              allowFontScaling={false}
              textBreakStrategy="simple"
              style={[styles.text, getGlyphStyle(text), index === typedTextIndex && styles.hiddenText]}
            >
              {padLines(text.text)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: "absolute", width: LAYOUT_WIDTH, height: LAYOUT_HEIGHT },
  frame: {
    position: "absolute",
    width: LAYOUT_WIDTH,
    height: FRAME_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { userSelect: "none" },
  hiddenText: { opacity: 0 },
});
