import {
  countGraphemes,
  DEFAULT_FONT_ID,
  FONT_IDS,
  isBlank,
  MAX_NOTE_TEXT_LENGTH,
  type NoteText,
} from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CollapsibleButton } from "@/components/ui/collapsible-button";
import { ConfirmDialog } from "@/components/ui/dialog";
import { Text } from "@/components/ui/text";
import { NOTE_FONTS } from "@/constants/note-fonts";
import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import { getValidationMessage } from "@/hooks/ui/form-resolver";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { getInputSchema } from "@/services/editor/input-schemas";
import type { NoteEditor } from "@/services/editor/NoteEditor";

import { InkPalette } from "./color-palette";
import { RadioOption } from "./radio-option";

const FONT_SAMPLE_SCALE = 0.62;
/** A shorter text has no counter. */
const MIN_COUNTED_LENGTH = 100;

type TypingControlProps = { editor: NoteEditor; text: NoteText };

/** The contents of the header while `text` is typed. */
export function TypingHeader({ editor: { input, supportsRichContent }, text }: TypingControlProps): ReactNode {
  const styles = useStyles();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  return (
    <>
      <CollapsibleButton
        collapsedIcon="close"
        label={t("common.cancel")}
        onPress={() => (input.isDirty() ? setIsConfirmingCancel(true) : input.closeInput())}
      />
      {supportsRichContent && (
        <View role="radiogroup" aria-label={t("editor.font")} style={styles.fonts}>
          {FONT_IDS.map((fontId) => {
            const { fontFamily, fontSize } = NOTE_FONTS[fontId];
            const isChecked = fontId === (text.fontId ?? DEFAULT_FONT_ID);
            return (
              <RadioOption
                key={fontId}
                label={t(`editor.fontName.${fontId}`)}
                isChecked={isChecked}
                onSelect={() => input.updateInput({ fontId })}
              >
                <View style={[styles.font, isChecked && styles.checkedFont]}>
                  <Text
                    align="center"
                    color={isChecked ? "primary" : "text"}
                    allowFontScaling={false}
                    style={[styles.fontSample, { fontFamily, fontSize: FONT_SAMPLE_SCALE * fontSize }]}
                  >
                    {t("editor.fontSample")}
                  </Text>
                </View>
              </RadioOption>
            );
          })}
        </View>
      )}
      <Button isCompact label={t("common.done")} onPress={() => input.submitInput()} />
      {isConfirmingCancel && (
        <ConfirmDialog
          isDestructive
          title={t("editor.discardWhatYouTypedQuestion")}
          confirmLabel={t("common.discard")}
          cancelLabel={t("common.keepEditing")}
          onConfirm={() => input.closeInput()}
          onClose={() => setIsConfirmingCancel(false)}
        />
      )}
    </>
  );
}

/** The error, the length and the colours of `text`, above the keyboard. */
export function TypingToolbar({ editor: { input }, text: { text, color } }: TypingControlProps): ReactNode {
  const styles = useStyles();
  // An animated inset would lay the note out again on every frame.
  const marginBottom = Math.max(0, useKeyboardState(({ height }) => height) - useSafeAreaInsets().bottom);
  const error = isBlank(text) ? undefined : getValidationMessage(getInputSchema(0), text);
  const length = countGraphemes(text.trim());
  const textProps = {
    variant: "label",
    color: error ? "danger" : "textMuted",
    maxFontSizeMultiplier: MAX_FONT_SCALE.compact,
  } as const;
  useAnnouncement(error ?? "");
  return (
    <Card style={[styles.card, { marginBottom }]}>
      {(error !== undefined || length >= MIN_COUNTED_LENGTH) && (
        <View style={styles.status}>
          {error !== undefined && (
            <Text {...textProps} role="alert" aria-live="polite" style={styles.error}>
              {error}
            </Text>
          )}
          <Text {...textProps}>{`${length}/${MAX_NOTE_TEXT_LENGTH}`}</Text>
        </View>
      )}
      <InkPalette value={color} onChange={(color) => input.updateInput({ color })} />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  fonts: { width: FONT_IDS.length * SIZES.touchTarget, flexDirection: "row" },
  font: { width: 42, height: 42, justifyContent: "center", borderRadius: RADII.control },
  checkedFont: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surfaceTint },
  fontSample: { lineHeight: 30 },
  card: { padding: 0, paddingHorizontal: SPACING.xs },
  status: { flexDirection: "row", justifyContent: "flex-end", paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
  error: { flex: 1 },
}));
