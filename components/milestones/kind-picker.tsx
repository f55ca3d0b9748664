import { MILESTONE_KINDS, type MilestoneKind } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MAX_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { playHaptic } from "@/hooks/ui/haptics";
import { createStylesHook } from "@/hooks/ui/use-theme";

import { ICON_BY_KIND } from "./kind-icons";

type KindPickerProps = { value: MilestoneKind; disabled: boolean; onChange: (kind: MilestoneKind) => void };

export function KindPicker({ value, disabled, onChange }: KindPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t("milestones.kindOfDate")} style={styles.group}>
      {MILESTONE_KINDS.map((kind) => {
        const isChecked = kind === value;
        const color = isChecked ? "surface" : "primary";
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-label={t(`milestones.kind.${kind}`)}
            aria-checked={isChecked}
            disabled={disabled}
            onPress={() => {
              playHaptic("selection");
              onChange(kind);
            }}
            style={[styles.option, isChecked && styles.checkedOption]}
          >
            <Icon name={ICON_BY_KIND[kind]} size={18} color={color} />
            <Text variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
              {t(`milestones.kind.${kind}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  option: {
    flexGrow: 1,
    minWidth: "30%",
    alignItems: "center",
    padding: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceTint,
  },
  checkedOption: { backgroundColor: colors.primary },
}));
