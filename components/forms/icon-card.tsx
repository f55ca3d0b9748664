import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";

type IconCardProps = { icon: IconName };

/** A card instead of `IconCircle`, whose tint is invisible on the gradient. */
export function IconCard({ icon }: IconCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={30} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: 64, height: 64, padding: 0, alignItems: "center", justifyContent: "center" },
});
