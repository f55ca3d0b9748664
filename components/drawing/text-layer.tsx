import { NOTE_ASPECT_RATIO, type NoteText } from "@lovesprig/core";
import type { ReactNode } from "react";
import { StyleSheet, Text, View, type ViewStyle } from "react-native";

import { getTextBackgroundColor } from "@/constants/brush";
import { FONTS } from "@/constants/theme";

// Text is laid out at this one size and then scaled, so that lines break alike on every surface.
const LAYOUT_WIDTH = 384;
const LAYOUT_HEIGHT = LAYOUT_WIDTH / NOTE_ASPECT_RATIO;
const MAX_BOX_WIDTH = LAYOUT_WIDTH - 16;
/** A frame centres one text. A phone truncates text to its frame, so an oversized text needs room to be measured. */
const FRAME_HEIGHT = 4 * LAYOUT_HEIGHT;

// At a text scale of 1.
const FONT_SIZE = 36;
const LINE_HEIGHT = 43;
const WRAP_WIDTH = 330;
const BOX_PADDING = 4;
const BACKGROUND_RADIUS = 14;

/** Handwritten glyphs overhang their advance width, and Android clips text to that width whatever its padding. */
function padLines(text: string): string {
  return text.replace(/^.+$/gm, "\u00A0$&\u00A0");
}

/** The font leans right, so equal padding would look uneven. */
function getBackgroundStyle(inkColor: string, scale: number): ViewStyle {
  return {
    paddingRight: 2.5 * BOX_PADDING * scale,
    borderRadius: BACKGROUND_RADIUS * scale,
    backgroundColor: getTextBackgroundColor(inkColor),
  };
}

export type TextLayerProps = {
  texts: readonly NoteText[];
  width: number;
  hasTextBackgrounds: boolean;
  opacity?: number;
  /** `size` is a fraction of the note's width and height. */
  onTextLayout?: (index: number, size: { width: number; height: number }) => void;
};

export function TextLayer({ texts, width, hasTextBackgrounds, opacity, onTextLayout }: TextLayerProps): ReactNode {
  const left = (width - LAYOUT_WIDTH) / 2;
  const transform = [{ scale: width / LAYOUT_WIDTH }];
  return (
    <View style={[styles.layer, { left, top: left / NOTE_ASPECT_RATIO, opacity, transform }]}>
      {texts.map(({ text, x, y, scale, color }, index) => (
        <View
          key={index}
          style={[styles.frame, { left: (x - 0.5) * LAYOUT_WIDTH, top: y * LAYOUT_HEIGHT - FRAME_HEIGHT / 2 }]}
        >
          <View
            onLayout={
              onTextLayout &&
              (({ nativeEvent: { layout } }) =>
                onTextLayout(index, { width: layout.width / LAYOUT_WIDTH, height: layout.height / LAYOUT_HEIGHT }))
            }
            style={[
              { maxWidth: Math.min(MAX_BOX_WIDTH, WRAP_WIDTH * scale), padding: BOX_PADDING * scale },
              hasTextBackgrounds && getBackgroundStyle(color, scale),
            ]}
          >
            <Text
              allowFontScaling={false}
              textBreakStrategy="simple"
              style={[styles.text, { color, fontSize: FONT_SIZE * scale, lineHeight: LINE_HEIGHT * scale }]}
            >
              {padLines(text)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", width: LAYOUT_WIDTH, height: LAYOUT_HEIGHT },
  frame: {
    position: "absolute",
    width: LAYOUT_WIDTH,
    height: FRAME_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { fontFamily: FONTS.handwriting, textAlign: "center", includeFontPadding: false, userSelect: "none" },
});
