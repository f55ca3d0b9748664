import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SIZES, SPACING } from "@/constants/theme";
import { playHaptic } from "@/hooks/ui/haptics";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type CheckboxProps = { label: string; value: boolean; disabled?: boolean; onChange: (value: boolean) => void };

export function Checkbox({ label, value, disabled, onChange }: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        playHaptic("selection");
        onChange(!value);
      }}
      style={styles.row}
    >
      <Icon name={value ? "checkbox" : "square-outline"} size={24} color={value ? "primary" : "textMuted"} />
      <Text variant="bodyBold" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { flex: 1 },
});
