import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/ui/use-announcement";

import { Icon } from "./icon";
import { Text } from "./text";

type ErrorMessageProps = { message: string };

export function ErrorMessage({ message }: ErrorMessageProps): ReactNode {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="label" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  message: { flexShrink: 1 },
});
