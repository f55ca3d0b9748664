import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";

import { getMoveTranslation, listMoveActions } from "@/components/drawing/move-actions";
import { SELECTION_COLOR } from "@/constants/brush";
import { RADII } from "@/constants/theme";
import { type ElementFrame, useElementFrames } from "@/hooks/editor/use-element-frames";
import { getStickerName } from "@/services/cards/sticker-names";
import type { NoteEditor } from "@/services/editor/NoteEditor";
import { toVector } from "@/services/editor/vector";

const MOVE_STEP = 0.1;

type ElementFramesProps = { editor: NoteEditor; noteWidth: number };

/** Outlines the selected text or sticker, and presents each one to a screen reader. Touches go to the note's gesture. */
export function ElementFrames({ editor, noteWidth }: ElementFramesProps): ReactNode {
  return useElementFrames(editor, noteWidth).map((frame) => (
    <Frame key={`${frame.field} ${frame.index}`} editor={editor} frame={frame} />
  ));
}

type FrameProps = { editor: NoteEditor; frame: ElementFrame };

function Frame({ editor, frame }: FrameProps): ReactNode {
  const { field, index, center, size, rotationDegrees, isSelected } = frame;
  const { texts, stickers } = editor.document.getDraft();
  const label =
    field === "texts"
      ? t("editor.textLabel", { text: texts[index]!.text })
      : t("editor.stickerLabel", { name: getStickerName(stickers[index]!.stickerId) });

  function runAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const move = getMoveTranslation(actionName, MOVE_STEP);
    if (move) editor.elements.stepElement(frame, { translation: toVector([move.x, move.y]) });
    else if (isSelected && field === "texts") editor.openInput(index);
    else editor.elements.selectElement(frame);
  }

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      aria-expanded={isSelected}
      accessibilityActions={[{ name: "activate" }, ...listMoveActions()]}
      onAccessibilityAction={runAction}
      style={[
        styles.frame,
        { left: center.x - size.x / 2, top: center.y - size.y / 2, width: size.x, height: size.y },
        { transform: [{ rotate: `${rotationDegrees}deg` }] },
        isSelected && styles.selectedFrame,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", borderRadius: RADII.control },
  selectedFrame: { borderWidth: 1.5, borderStyle: "dashed", borderColor: SELECTION_COLOR },
});
