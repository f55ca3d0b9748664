import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/ui/touchable";
import { SIZES } from "@/constants/theme";
import { playHaptic } from "@/hooks/ui/haptics";

type RadioOptionProps = { label: string; isChecked: boolean; onSelect: () => void; children: ReactNode };

/** One of the equally wide options in a row. `children` show whether it is checked. */
export function RadioOption({ label, isChecked, onSelect, children }: RadioOptionProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => {
        playHaptic("selection");
        onSelect();
      }}
      style={styles.option}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, minHeight: SIZES.touchTarget, alignItems: "center", justifyContent: "center" },
});
