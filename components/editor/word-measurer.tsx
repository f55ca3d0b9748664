import type { NoteText } from "@lovesprig/core";
import { memo, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { getGlyphStyle, getMaxUnbrokenScale, padLines, WRAP_WIDTH } from "@/components/drawing/text-layout";
import type { ElementController } from "@/services/editor/ElementController";

/** Small enough for a whole line to fit in the narrowest note. */
const MEASURED_SCALE = 0.5;
/** Covers the rounding of a measured width. */
const WIDTH_TOLERANCE = 1.5;
/** A phone measures only the lines that fit in the parent. */
const COLUMN_HEIGHT = 4000;

/** Puts each word on a line. A line can also break after a hyphen, an ideograph or a kana. */
function stackWords(text: string): string {
  return padLines(text)
    .replace(/ /g, "\n")
    .replace(/[-\u3040-\u9FFF]/g, "$&\n");
}

type WordMeasurerProps = { texts: readonly NoteText[]; elements: ElementController };

/** Invisible. Reports for each text the scale above which its longest word would break. */
export const WordMeasurer = memo(function WordMeasurer({ texts, elements }: WordMeasurerProps): ReactNode {
  return (
    <View aria-hidden style={styles.container}>
      {texts.map((text, index) => (
        <View key={index} style={styles.column}>
          <Text
            allowFontScaling={false}
            onLayout={({ nativeEvent: { layout } }) =>
              elements.reportMaxTextScale(
                index,
                getMaxUnbrokenScale(text, (layout.width + WIDTH_TOLERANCE) / MEASURED_SCALE),
              )
            }
            style={[styles.words, getGlyphStyle(text, MEASURED_SCALE)]}
          >
            {stackWords(text.text)}
          </Text>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: "absolute", inset: 0, opacity: 0, overflow: "hidden", pointerEvents: "none" },
  // Wider than a line, so that a word which breaks here still measures as too long for one.
  column: {
    position: "absolute",
    width: 1.15 * WRAP_WIDTH * MEASURED_SCALE,
    height: COLUMN_HEIGHT,
    alignItems: "flex-start",
  },
  words: { maxWidth: "100%" },
});
