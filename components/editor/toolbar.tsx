import { MAX_NOTE_STICKER_COUNT, MAX_NOTE_TEXT_COUNT, STROKE_TOOLS } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { memo, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { BRUSH_WIDTHS_PX } from "@/constants/brush";
import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import { useShowToast } from "@/hooks/ui/use-show-toast";
import { useStore } from "@/hooks/ui/use-store";
import { createStylesHook } from "@/hooks/ui/use-theme";
import type { NoteEditor } from "@/services/editor/NoteEditor";
import { isLineTool } from "@/services/editor/touch-handlers";

import { InkPalette } from "./color-palette";
import { RadioOption } from "./radio-option";
import { ColorWheelIcon, ToolIcon, type ToolName } from "./tool-icons";

const BRUSH_WIDTHS = Object.entries(BRUSH_WIDTHS_PX) as [keyof typeof BRUSH_WIDTHS_PX, number][];
/** On a shorter window, captions and spacing would take height from the note. */
const MIN_TALL_WINDOW_HEIGHT = 780;

type ToolbarProps = { editor: NoteEditor; onOpenSheet: (sheetName: "stickers" | "shades") => void };

export const Toolbar = memo(function Toolbar({ editor, onOpenSheet }: ToolbarProps): ReactNode {
  const styles = useStyles();
  const showToast = useShowToast();
  const tool = useStore(editor.ink.tool);
  const { height, fontScale } = useWindowDimensions();
  const isTall = height >= MIN_TALL_WINDOW_HEIGHT;
  const toolNames: ToolName[] = editor.supportsRichContent ? [...STROKE_TOOLS, "eraser"] : ["pen", "eraser"];
  const selectedToolName = tool.isEraser ? "eraser" : tool.strokeTool;

  function addText(): void {
    if (editor.elements.canAddElement("texts")) editor.openInput(editor.document.getDraft().texts.length);
    else showToast(t("editor.textLimit", { maximum: MAX_NOTE_TEXT_COUNT }));
  }

  function openStickers(): void {
    if (editor.elements.canAddElement("stickers")) onOpenSheet("stickers");
    else showToast(t("editor.stickerLimit", { maximum: MAX_NOTE_STICKER_COUNT }));
  }

  return (
    <Card style={[styles.card, isTall && styles.spacedCard]}>
      <View style={styles.row}>
        <View role="radiogroup" aria-label={t("editor.tool")} style={[styles.row, { flex: toolNames.length }]}>
          {toolNames.map((name) => {
            const [label, isChecked] = [t(`editor.toolName.${name}`), name === selectedToolName];
            return (
              <RadioOption
                key={name}
                label={label}
                isChecked={isChecked}
                onSelect={() =>
                  editor.selectTool(name === "eraser" ? { isEraser: true } : { strokeTool: name, isEraser: false })
                }
              >
                <ToolTile caption={isTall ? label : null} isChecked={isChecked}>
                  <ToolIcon name={name} color={isChecked ? "surface" : "text"} />
                </ToolTile>
              </RadioOption>
            );
          })}
        </View>
        {editor.supportsRichContent && (
          <Touchable aria-label={t("editor.sheet.stickers")} onPress={openStickers} style={styles.button}>
            <ToolTile caption={isTall ? t("editor.sheet.stickers") : null}>
              <Icon name="happy" size={24} color="text" />
            </ToolTile>
          </Touchable>
        )}
      </View>
      <View style={styles.row}>
        <View role="radiogroup" aria-label={t("editor.width")} style={[styles.row, { flex: BRUSH_WIDTHS.length }]}>
          {BRUSH_WIDTHS.map(([name, widthPx]) => {
            const isChecked = isLineTool(tool) && tool.widthPx === widthPx;
            return (
              <RadioOption
                key={name}
                label={t(`editor.brushWidth.${name}`)}
                isChecked={isChecked}
                onSelect={() => editor.selectWidth(widthPx)}
              >
                <View style={[styles.width, isChecked && styles.checkedWidth]}>
                  <View style={[styles.widthDot, { padding: widthPx * 0.4 }]} />
                </View>
              </RadioOption>
            );
          })}
        </View>
        <Touchable aria-label={t("editor.sheet.shades")} onPress={() => onOpenSheet("shades")} style={styles.button}>
          <ColorWheelIcon inkColor={tool.color} />
        </Touchable>
        <Touchable aria-label={t("editor.addText")} onPress={addText} style={styles.textButton}>
          <View style={styles.textTile}>
            {fontScale <= 1 && <Icon name="text" size={17} />}
            <Text
              variant="label"
              color="primary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
              style={styles.textLabel}
            >
              {t("editor.addText")}
            </Text>
          </View>
        </Touchable>
      </View>
      {isTall && <View style={styles.separator} />}
      <InkPalette value={tool.color} onChange={(color) => editor.selectColor(color)} />
    </Card>
  );
});

type ToolTileProps = { caption: string | null; isChecked?: boolean; children: ReactNode };

function ToolTile({ caption, isChecked, children }: ToolTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isChecked && styles.checkedTile]}>
      <View style={styles.tileIcon}>{children}</View>
      {caption !== null && (
        <Text
          variant="label"
          color={isChecked ? "surface" : "textMuted"}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.caption}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: SPACING.xs, paddingBottom: 2 },
  spacedCard: { padding: SPACING.sm, paddingBottom: SPACING.xs, gap: SPACING.xs },
  row: { flexDirection: "row" },
  separator: { height: 1, marginHorizontal: SPACING.xs, backgroundColor: colors.border },
  button: { flex: 1, minHeight: SIZES.touchTarget, alignItems: "center", justifyContent: "center" },
  tile: {
    width: "92%",
    minHeight: 38,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 5,
    borderRadius: RADII.control,
  },
  checkedTile: { backgroundColor: colors.primary },
  tileIcon: { height: 26, justifyContent: "center" },
  caption: { fontSize: 11, lineHeight: 14 },
  width: { width: 36, height: 36, alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
  checkedWidth: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surfaceTint },
  widthDot: { borderRadius: RADII.pill, backgroundColor: colors.text },
  textButton: { flex: 2 },
  textTile: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    marginVertical: 3,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceTint,
  },
  textLabel: { flexShrink: 1 },
}));
