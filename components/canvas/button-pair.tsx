import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/button";
import { SPACING } from "@/constants/theme";

type ButtonPairProps = { cancel: ButtonProps; confirm: ButtonProps };

/** Side by side, so that both fit above the keyboard on a small phone. They stack at large font sizes. */
export function ButtonPair({ cancel, confirm }: ButtonPairProps): ReactNode {
  return (
    <View style={styles.row}>
      <Button variant="secondary" {...cancel} style={styles.button} />
      <Button {...confirm} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: "45%" },
});
