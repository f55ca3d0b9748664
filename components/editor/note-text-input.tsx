import { clamp, NOTE_ASPECT_RATIO } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, TextInput, View } from "react-native";

import type { VisibleRange } from "@/components/drawing/note-area";
import { getBoxStyle, getGlyphStyle, LAYOUT_WIDTH } from "@/components/drawing/text-layout";
import { getTextBackgroundColor, SELECTION_COLOR } from "@/constants/brush";
import { getContrastRatio } from "@/constants/color-contrast";
import { getPaperColor } from "@/constants/note-backgrounds";
import { RADII, SIZES } from "@/constants/theme";
import type { PendingText } from "@/hooks/editor/use-pending-text";
import { useAndroidBackButton } from "@/hooks/ui/use-android-back-button";
import type { NoteEditor } from "@/services/editor/NoteEditor";

const PLACEHOLDER_ALPHA_HEX = "99";
/** Below this contrast with the paper, the text has a background while it is typed. */
const MIN_CONTRAST_RATIO = 1.5;

type NoteTextInputProps = {
  editor: NoteEditor;
  pendingText: PendingText;
  noteWidth: number;
  visibleRange: VisibleRange;
};

/** A field that covers the visible part of its text. A tap beside it, or Android's back button, confirms it. */
export function NoteTextInput({
  editor: { document, input },
  pendingText: { text, size },
  noteWidth,
  visibleRange,
}: NoteTextInputProps): ReactNode {
  useAndroidBackButton(true, () => input.submitInput());
  const draft = document.getDraft();
  const isFaint = draft.kind === "drawing" && getContrastRatio(text.color, getPaperColor(draft)) < MIN_CONTRAST_RATIO;
  const layoutScale = noteWidth / LAYOUT_WIDTH;
  const { maxWidth, padding, paddingRight } = getBoxStyle(text, draft.kind === "photo");
  const [centerX, width, height] = [text.x * noteWidth, size.x * noteWidth, size.y * noteWidth];
  const top = (text.y * noteWidth) / NOTE_ASPECT_RATIO - height / 2;
  // The field is as wide as its text can become, so that a keystroke does not wrap before it is measured.
  const fieldWidth = Math.min(maxWidth * layoutScale, 2 * centerX, 2 * (noteWidth - centerX));
  const fieldTop = clamp(top, visibleRange.top, visibleRange.bottom - SIZES.touchTarget);
  const maxHeight = visibleRange.bottom - fieldTop;
  return (
    <>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => input.submitInput()}
        style={styles.backdrop}
      />
      <View
        style={[
          styles.outline,
          { left: centerX - width / 2, top, width, height },
          isFaint && { backgroundColor: getTextBackgroundColor(text.color) },
        ]}
      />
      <TextInput
        autoFocus
        multiline
        scrollEnabled={height > maxHeight}
        allowFontScaling={false}
        textBreakStrategy="simple"
        aria-label={t("editor.yourWords")}
        placeholder={t("editor.writeSomething")}
        placeholderTextColor={text.color + PLACEHOLDER_ALPHA_HEX}
        cursorColor={text.color}
        value={text.text}
        onChangeText={(value) => input.updateInput({ value })}
        style={[
          styles.field,
          getGlyphStyle(text, text.scale * layoutScale),
          { left: centerX - fieldWidth / 2, top: fieldTop, width: fieldWidth },
          { minHeight: clamp(height, SIZES.touchTarget, maxHeight), maxHeight },
          { padding: padding * layoutScale, paddingRight: paddingRight * layoutScale, paddingBottom: 0 },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The radius gives the view a background on Android. Without one, the ink gesture below also receives its touches.
  backdrop: { position: "absolute", inset: 0, borderRadius: RADII.card },
  outline: {
    position: "absolute",
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: SELECTION_COLOR,
    pointerEvents: "none",
  },
  field: { position: "absolute", overflow: "hidden", textAlignVertical: "top", outlineStyle: "solid", outlineWidth: 0 },
});
