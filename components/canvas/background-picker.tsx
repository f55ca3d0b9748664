import { BACKGROUND_STYLES, type BackgroundStyle, NOTE_ASPECT_RATIO } from "@lovesprig/core";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconCircle } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { NOTE_BACKGROUNDS } from "@/constants/note-backgrounds";
import { MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/use-couple";
import { createStylesHook } from "@/hooks/use-theme";

import { PaperRuling } from "./paper-ruling";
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
        Background
      </Text>
      <View role="radiogroup" aria-label="Background" style={styles.row}>
        {BACKGROUND_STYLES.map((backgroundStyle) => {
          const { name, isPremium, paperColor, ruling } = NOTE_BACKGROUNDS[backgroundStyle];
          const isChecked = backgroundStyle === value;
          const isLocked = isPremium && !hasPremium && !isChecked;
          return (
            <RadioOption
              key={backgroundStyle}
              label={isLocked ? `${name}, needs Premium` : name}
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
