import { getCalendarDate } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useClock } from "@/hooks/device/use-clock";
import { useColors } from "@/hooks/ui/use-theme";
import { formatCalendarDate } from "@/services/formatting/format-time";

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
        <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {t("couple.summaryTitle", { partnerName: couple.partner.displayName })}
        </Text>
        <Text variant="caption" color="textMuted">
          {t("couple.pairedSinceDate", {
            date: formatCalendarDate(getCalendarDate(new Date(couple.createdAt), timeZone)),
          })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md, overflow: "hidden" },
  texts: { flex: 1 },
});
