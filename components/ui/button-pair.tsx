import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { Button, type ButtonProps } from "./button";

/** At a font scale of 1. */
const MIN_BUTTON_WIDTH = 90;

type ButtonPairProps = { cancel: ButtonProps; confirm: ButtonProps };

/** The buttons of a form in a dialog: side by side, to fit above the keyboard. They stack at large font sizes. */
export function ButtonPair({ cancel, confirm }: ButtonPairProps): ReactNode {
  const buttonStyle = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * useWindowDimensions().fontScale, flexShrink: 1 };
  return (
    <View style={styles.row}>
      <Button variant="secondary" {...cancel} style={buttonStyle} />
      <Button {...confirm} style={buttonStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
