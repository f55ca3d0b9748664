import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { SPACING } from "@/constants/theme";

import { Button, type ButtonProps } from "./button";
import { Card } from "./card";
import { IconCircle, type IconName } from "./icon";
import { Text } from "./text";

type EmptyStateProps = {
  /** The name of an icon, or an illustration. With an illustration, the card fills the free height of its parent. */
  icon: IconName | ReactElement;
  title: string;
  message?: string;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
};

export function EmptyState({ icon, title, message, action, style }: EmptyStateProps): ReactNode {
  return (
    <Card style={[styles.card, typeof icon !== "string" && styles.illustratedCard, style]}>
      {typeof icon === "string" ? <IconCircle name={icon} /> : icon}
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  illustratedCard: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.lg },
  action: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xl },
});
