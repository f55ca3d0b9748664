import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";

type ScreenEmblemProps = { icon: IconName };

/** A card instead of `IconCircle`, whose tint is invisible on the gradient. */
export function ScreenEmblem({ icon }: ScreenEmblemProps): ReactNode {
  return (
    <Card style={styles.emblem}>
      <Icon name={icon} size={30} />
    </Card>
  );
}

const styles = StyleSheet.create({
  emblem: { width: 64, height: 64, padding: 0, alignItems: "center", justifyContent: "center" },
});
