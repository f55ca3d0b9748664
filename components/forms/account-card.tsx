import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/card";
import { SPACING } from "@/constants/theme";

type AccountCardProps = { children: ReactNode };

export function AccountCard({ children }: AccountCardProps): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg } });
