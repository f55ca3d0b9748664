import { BACKGROUND_STYLES, NOTE_ASPECT_RATIO, type BackgroundStyle } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PaperRuling } from "@/components/drawing/paper-ruling";
import { IconCircle } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { NOTE_BACKGROUNDS } from "@/constants/note-backgrounds";
import { MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { createStylesHook } from "@/hooks/ui/use-theme";

import { RadioOption } from "./radio-option";

/** A sample shows the corner of a note this wide, so that its ruling is large enough to see. */
const SAMPLE_NOTE_WIDTH = 170;

type BackgroundPickerProps = {
  value: BackgroundStyle;
  onChange: (value: BackgroundStyle) => void;
  onPremiumRequired: () => void;
};

export function BackgroundPicker({ value, onChange, onPremiumRequired }: BackgroundPickerProps): ReactNode {
  const styles = useStyles();
  const { hasPremium } = useCouple();
  return (
    <View style={styles.picker}>
      <Text variant="label" color="textMuted" role="heading">
        {t("editor.background")}
      </Text>
      <View role="radiogroup" aria-label={t("editor.background")} style={styles.row}>
        {BACKGROUND_STYLES.map((backgroundStyle) => {
          const name = t(`editor.paper.${backgroundStyle}`);
          const { isPremium, paperColor, ruling } = NOTE_BACKGROUNDS[backgroundStyle];
          const isChecked = backgroundStyle === value;
          const isLocked = isPremium && !hasPremium && !isChecked;
          return (
            <RadioOption
              key={backgroundStyle}
              label={isLocked ? t("editor.lockedOption", { name }) : name}
              isChecked={isChecked}
              onSelect={isLocked ? onPremiumRequired : () => onChange(backgroundStyle)}
            >
              <View style={[styles.sample, { backgroundColor: paperColor }, isChecked && styles.checkedSample]}>
                <View aria-hidden style={styles.ruling}>
                  {ruling && <PaperRuling {...ruling} />}
                </View>
                {(isChecked || isLocked) && <IconCircle name={isChecked ? "checkmark" : "lock-closed"} size={22} />}
              </View>
              <Text
                variant={isChecked ? "label" : "caption"}
                color={isChecked ? "primary" : "textMuted"}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
              >
                {name}
              </Text>
            </RadioOption>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  picker: { gap: SPACING.sm },
  row: { flexDirection: "row", gap: SPACING.xs },
  sample: {
    width: "100%",
    aspectRatio: NOTE_ASPECT_RATIO,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    marginBottom: SPACING.xs,
    padding: 2,
    overflow: "hidden",
    borderRadius: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  checkedSample: { borderWidth: 2.5, borderColor: colors.primary },
  ruling: { position: "absolute", left: 0, top: 0, width: SAMPLE_NOTE_WIDTH, aspectRatio: NOTE_ASPECT_RATIO },
}));
