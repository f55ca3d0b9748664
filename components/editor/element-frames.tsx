import { clamp, NOTE_ASPECT_RATIO } from "@lovesprig/core";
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

/** Returns the offset and length of a span around `center` that is kept within 0 to `limit`. */
function fitSpan(center: number, length: number, limit: number): [number, number] {
  const fittedLength = Math.min(length, limit);
  return [clamp(center - fittedLength / 2, 0, limit - fittedLength), fittedLength];
}

type ElementFramesProps = { editor: NoteEditor; noteWidth: number };

/** Outlines the selected text or sticker, and presents each one to a screen reader. Touches go to the note's gesture. */
export function ElementFrames({ editor, noteWidth }: ElementFramesProps): ReactNode {
  return useElementFrames(editor, noteWidth).map((frame) => (
    <Frame key={`${frame.field} ${frame.index}`} editor={editor} noteWidth={noteWidth} frame={frame} />
  ));
}

type FrameProps = ElementFramesProps & { frame: ElementFrame };

function Frame({ editor, noteWidth, frame }: FrameProps): ReactNode {
  const { field, index, center, size, rotationDegrees, isSelected } = frame;
  const { texts, stickers } = editor.document.getDraft();
  // An element can extend past the edge, where a screen reader could not focus it.
  const [left, width] = fitSpan(center.x, size.x, noteWidth);
  const [top, height] = fitSpan(center.y, size.y, noteWidth / NOTE_ASPECT_RATIO);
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
    <>
      <View
        accessible
        role="button"
        aria-label={label}
        aria-expanded={isSelected}
        accessibilityActions={[{ name: "activate" }, ...listMoveActions()]}
        onAccessibilityAction={runAction}
        style={[styles.target, { left, top, width, height }]}
      />
      {isSelected && (
        <View
          style={[
            styles.outline,
            { left: center.x - size.x / 2, top: center.y - size.y / 2, width: size.x, height: size.y },
            { transform: [{ rotate: `${rotationDegrees}deg` }] },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { position: "absolute" },
  outline: {
    position: "absolute",
    borderRadius: RADII.control,
    pointerEvents: "none",
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: SELECTION_COLOR,
  },
});
