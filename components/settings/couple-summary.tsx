import { getCalendarDate } from "@lovesprig/core";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Logo } from "@/components/logo";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/use-clock";
import { useCouple } from "@/hooks/use-couple";
import { useColors } from "@/hooks/use-theme";
import { formatCalendarDate } from "@/services/format-time";

export function CoupleSummary(): ReactNode {
  const { couple } = useCouple();
  const { timeZone } = useClock();
  const { surfaceTint, surface } = useColors();
  return (
    <Card accessible style={styles.card}>
      <LinearGradient colors={[surfaceTint, surface]} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />
      <View aria-hidden>
        <Logo size={56} />
      </View>
      <View style={styles.texts}>
        <Text
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >{`You & ${couple.partner.displayName}`}</Text>
        <Text variant="caption" color="textMuted">
          {`Paired since ${formatCalendarDate(getCalendarDate(new Date(couple.createdAt), timeZone))}`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md, overflow: "hidden" },
  texts: { flex: 1 },
});
