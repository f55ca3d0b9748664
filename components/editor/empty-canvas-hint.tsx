import { CANVAS_API_LEVEL } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text, type TextProps } from "@/components/ui/text";
import { getContrastRatio } from "@/constants/color-contrast";
import { getDefaultInkColor, getPaperColor } from "@/constants/note-backgrounds";
import { FONTS, MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useStore } from "@/hooks/ui/use-store";
import { DRAWING_IDEA_COUNT, getDrawingIdea } from "@/services/cards/drawing-ideas";
import type { NoteEditor } from "@/services/editor/NoteEditor";

import { CanvasChip } from "./canvas-chip";

/** From this contrast with the paper, text keeps 4.5:1 at `MUTED_OPACITY`. */
const MIN_MUTED_CONTRAST_RATIO = 12;
const MUTED_OPACITY = 0.7;
/** In note widths. */
const IDEA_FONT_SIZE = 0.094;

type EmptyCanvasHintProps = {
  editor: NoteEditor;
  noteWidth: number;
  onOpenSheet: (sheetName: "cards" | "paper") => void;
};

/** A drawing idea and the ways to start. It disappears at the first touch. */
export function EmptyCanvasHint({ editor, noteWidth, onOpenSheet }: EmptyCanvasHintProps): ReactNode {
  const navigation = useNavigation();
  const {
    couple: { partner },
    apiLevel,
  } = useCouple();
  const { draft } = useStore(editor.document.state);
  const { strokeTool } = useStore(editor.ink.tool);
  const [ideaIndex, setIdeaIndex] = useState(() => Math.floor(Math.random() * DRAWING_IDEA_COUNT));
  if (useStore(editor.touches.isActive)) return null;

  const color = getDefaultInkColor(draft);
  const isMuted = getContrastRatio(color, getPaperColor(draft)) >= MIN_MUTED_CONTRAST_RATIO;
  const textProps = {
    align: "center",
    maxFontSizeMultiplier: MAX_FONT_SCALE.compact,
    style: [styles.text, { color }],
  } satisfies TextProps;
  const fontSize = IDEA_FONT_SIZE * noteWidth;
  return (
    <View style={styles.container}>
      {apiLevel >= CANVAS_API_LEVEL && (
        <View style={styles.actions}>
          <CanvasChip icon="people" label={t("together.title")} onPress={() => navigation.navigate("SharedCanvas")} />
        </View>
      )}
      <View style={[styles.texts, isMuted && { opacity: MUTED_OPACITY }]}>
        <View style={styles.idea}>
          <Text {...textProps} variant="label" numberOfLines={1}>
            {t("editor.ideaForPartner", { partnerName: partner.displayName })}
          </Text>
          <Text
            {...textProps}
            aria-live="polite"
            allowFontScaling={false}
            style={[textProps.style, { fontFamily: FONTS.handwriting, fontSize, lineHeight: 1.15 * fontSize }]}
          >
            {getDrawingIdea(ideaIndex)}
          </Text>
        </View>
        <Text {...textProps} variant="caption">
          {t(`editor.toolTip.${strokeTool}`)}
        </Text>
      </View>
      <View style={styles.actions}>
        {editor.supportsRichContent && (
          <CanvasChip icon="gift" label={t("editor.sheet.cards")} onPress={() => onOpenSheet("cards")} />
        )}
        <CanvasChip icon="color-palette" label={t("editor.sheet.paper")} onPress={() => onOpenSheet("paper")} />
        <CanvasChip
          icon="shuffle"
          label={t("editor.anotherIdea")}
          text={null}
          onPress={() => setIdeaIndex(ideaIndex + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    inset: 0,
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    pointerEvents: "box-none",
  },
  texts: { flex: 1, paddingHorizontal: SPACING.lg, pointerEvents: "none" },
  idea: { flex: 1, justifyContent: "center", gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  text: { userSelect: "none" },
  actions: { flexDirection: "row", justifyContent: "center", gap: 6, pointerEvents: "box-none" },
});
