import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";

type LinkRowProps = { caption: string; children: ReactNode };

/** A caption above a centred, wrapping row of text buttons. */
export function LinkRow({ caption, children }: LinkRowProps): ReactNode {
  return (
    <View style={styles.container}>
      <Text variant="caption" color="textMuted" align="center">
        {caption}
      </Text>
      <View style={styles.links}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.xs },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
