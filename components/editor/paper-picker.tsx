import { BACKGROUND_STYLES, type BackgroundStyle, NOTE_ASPECT_RATIO } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PaperRuling } from "@/components/drawing/paper-ruling";
import { IconCircle } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { getPaperColor, getPaperRuling, NOTE_BACKGROUNDS, type Paper } from "@/constants/note-backgrounds";
import { MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { createStylesHook } from "@/hooks/ui/use-theme";

import { ShadePalette } from "./color-palette";
import { RadioOption } from "./radio-option";

/** A sample shows the corner of a note this wide, so that its ruling is large enough to see. */
const SAMPLE_NOTE_WIDTH = 180;
/** The other styles are only colours, which `backgroundColor` replaces. */
const PATTERN_STYLES: BackgroundStyle[] = ["plain", "lined", "dotted"];

type PaperPickerProps = {
  value: Paper;
  hasColors: boolean;
  onChange: (value: Paper) => void;
  onPremiumRequired: () => void;
};

export function PaperPicker({ value, hasColors, onChange, onPremiumRequired }: PaperPickerProps): ReactNode {
  const styles = useStyles();
  const { hasPremium } = useCouple();

  function selectColor(color: string): void {
    const backgroundStyle = PATTERN_STYLES.includes(value.backgroundStyle) ? value.backgroundStyle : "plain";
    onChange({
      backgroundStyle,
      backgroundColor: color === NOTE_BACKGROUNDS[backgroundStyle].paperColor ? null : color,
    });
  }

  return (
    <>
      <View role="radiogroup" aria-label={t("editor.background")} style={styles.row}>
        {(hasColors ? PATTERN_STYLES : BACKGROUND_STYLES).map((backgroundStyle) => {
          const name = t(`editor.paper.${backgroundStyle}`);
          const paper = { backgroundStyle, backgroundColor: hasColors ? value.backgroundColor : null };
          const ruling = getPaperRuling(paper);
          const isChecked = backgroundStyle === value.backgroundStyle;
          const isLocked = NOTE_BACKGROUNDS[backgroundStyle].isPremium && !hasPremium && !isChecked;
          return (
            <RadioOption
              key={backgroundStyle}
              label={isLocked ? t("editor.lockedOption", { name }) : name}
              isChecked={isChecked}
              onSelect={isLocked ? onPremiumRequired : () => onChange(paper)}
            >
              <View
                style={[styles.sample, { backgroundColor: getPaperColor(paper) }, isChecked && styles.checkedSample]}
              >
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
      {hasColors && (
        <ShadePalette label={t("editor.paperColour")} value={getPaperColor(value)} onChange={selectColor} />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", gap: SPACING.sm },
  sample: {
    width: "100%",
    height: 56,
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
