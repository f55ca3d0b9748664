import { MAX_NOTE_TEXT_COUNT } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { memo, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { BRUSH_WIDTHS_PX, INK_COLORS, type InkName } from "@/constants/brush";
import { MAX_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useShowToast } from "@/hooks/ui/use-show-toast";
import { useStore } from "@/hooks/ui/use-store";
import { createStylesHook, useColors } from "@/hooks/ui/use-theme";
import type { NoteEditor } from "@/services/editor/NoteEditor";

import { RadioOption } from "./radio-option";

const COLUMN_COUNT = 6;
const INKS = Object.entries(INK_COLORS) as [InkName, string][];
const BRUSH_WIDTHS = Object.entries(BRUSH_WIDTHS_PX) as [keyof typeof BRUSH_WIDTHS_PX, number][];
const INK_ROWS = [INKS.slice(0, COLUMN_COUNT), INKS.slice(COLUMN_COUNT)];
/** On a shorter window, spacing would take height from the note. */
const MIN_TALL_WINDOW_HEIGHT = 780;

type ToolbarProps = { editor: NoteEditor };

export const Toolbar = memo(function Toolbar({ editor }: ToolbarProps): ReactNode {
  const styles = useStyles();
  const showToast = useShowToast();
  const tool = useStore(editor.ink.tool);
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;

  function addText(): void {
    if (editor.texts.canAddText()) editor.openInput(editor.document.getDraft().texts.length);
    else showToast(t("editor.textLimit", { maximum: MAX_NOTE_TEXT_COUNT }));
  }

  return (
    <Card style={[styles.card, isTall && styles.spacedCard]}>
      <View role="radiogroup" aria-label={t("editor.colour")}>
        {INK_ROWS.map((inks, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {inks.map(([name, color]) => (
              <RadioOption
                key={name}
                label={t(`editor.ink.${name}`)}
                isChecked={color === tool.color}
                onSelect={() => editor.selectColor(color)}
              >
                <View style={[styles.ring, color === tool.color && styles.checkedRing]}>
                  <View style={[styles.swatch, { backgroundColor: color }, isNeutral(color) && styles.neutralSwatch]} />
                </View>
              </RadioOption>
            ))}
          </View>
        ))}
      </View>
      {isTall && <View style={styles.separator} />}
      <View style={styles.row}>
        <View role="radiogroup" aria-label={t("editor.tool")} style={[styles.row, styles.tools]}>
          {BRUSH_WIDTHS.map(([name, widthPx]) => {
            const isChecked = !tool.isEraser && tool.widthPx === widthPx;
            return (
              <RadioOption
                key={name}
                label={t(`editor.brushWidth.${name}`)}
                isChecked={isChecked}
                onSelect={() => editor.selectTool({ widthPx, isEraser: false })}
              >
                <View style={[styles.ring, isChecked && styles.checkedTool]}>
                  <View style={[styles.widthDot, { padding: widthPx * 0.4 }]} />
                </View>
              </RadioOption>
            );
          })}
          <RadioOption
            label={t("editor.eraser")}
            isChecked={tool.isEraser}
            onSelect={() => editor.selectTool({ isEraser: true })}
          >
            <View style={[styles.ring, tool.isEraser && styles.checkedTool]}>
              <EraserIcon />
            </View>
          </RadioOption>
        </View>
        <Touchable aria-label={t("editor.addText")} onPress={addText} style={styles.textButton}>
          <Icon name="text" size={17} />
          <Text variant="label" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE.compact} style={styles.textLabel}>
            {t("editor.addText")}
          </Text>
        </Touchable>
      </View>
    </Card>
  );
});

/** Black and white each match the card in one scheme, so they need an outline. */
function isNeutral(color: string): boolean {
  return color === INK_COLORS.Black || color === INK_COLORS.White;
}

/** Ionicons has no eraser. */
function EraserIcon(): ReactNode {
  const { text } = useColors();
  const strokeProps = { stroke: text, strokeWidth: 1.8, strokeLinecap: "round", strokeLinejoin: "round" } as const;
  return (
    <Svg width={24} height={24} viewBox="0 0 24 24">
      <Path {...strokeProps} fill="none" d="M8 9.5l-4 4q-1.4 1.5 0 3L7.5 20H20M11.5 20l3.5-3.5" />
      <Path {...strokeProps} fill={text} d="M8 9.5l5-5q1.5-1.4 3 0l4 4q1.4 1.5 0 3l-5 5z" />
    </Svg>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: SPACING.xs },
  spacedCard: { padding: SPACING.sm, gap: SPACING.sm },
  row: { flexDirection: "row" },
  tools: { flex: 4 },
  separator: { height: 1, marginHorizontal: SPACING.sm, backgroundColor: colors.border },
  ring: { width: 40, height: 40, alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
  checkedRing: { borderWidth: 2.5, borderColor: colors.text },
  checkedTool: {
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surfaceTint,
  },
  swatch: { width: 30, height: 30, borderRadius: RADII.pill },
  neutralSwatch: { borderWidth: 1, borderColor: colors.outline },
  widthDot: { borderRadius: RADII.pill, backgroundColor: colors.text },
  textButton: {
    flex: 2,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceTint,
  },
  textLabel: { flexShrink: 1 },
}));
