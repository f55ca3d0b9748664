import { STREAK_GOALS, type Plant } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { MAX_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/device/use-clock";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { formatPastInstant } from "@/services/formatting/format-time";

import { getStreakAdvice } from "./plant-status";

type StatProps = { icon: IconName; label: string; value: string };

function Stat({ icon, label, value }: StatProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.stat}>
      <View style={styles.iconLabel}>
        <Icon name={icon} size={16} />
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      </View>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

type StreakCardProps = { plant: Plant };

export function StreakCard({ plant }: StreakCardProps): ReactNode {
  const styles = useStyles();
  const clock = useClock();
  const advice = getStreakAdvice(plant, clock);
  // A server of API level 1 sends no best streak.
  const reachedDayCount = Math.max(plant.bestStreakDays, plant.streakDays);
  return (
    <Card style={styles.card}>
      <View style={styles.stats}>
        <Stat icon="flame" label={t("plant.streak")} value={t("plant.streakDays", { count: plant.streakDays })} />
        {plant.bestStreakDays > 0 && (
          <Stat
            icon="trophy"
            label={t("plant.bestStreak")}
            value={t("plant.streakDays", { count: plant.bestStreakDays })}
          />
        )}
        <Stat
          icon="mail"
          label={t("plant.lastNote")}
          value={plant.lastNoteAt ? formatPastInstant(plant.lastNoteAt, clock) : t("plant.noneYet")}
        />
      </View>
      {advice !== null && (
        <Text variant="caption" color="textMuted">
          {advice}
        </Text>
      )}
      <View style={styles.goals}>
        {STREAK_GOALS.map((dayCount) => {
          const isReached = reachedDayCount >= dayCount;
          const color = isReached ? "primary" : "textMuted";
          return (
            <View
              key={dayCount}
              accessible
              role="img"
              aria-label={
                isReached ? t("plant.streakGoalReached", { dayCount }) : t("plant.streakGoalAhead", { dayCount })
              }
              style={[styles.goal, isReached && styles.reachedGoal]}
            >
              <Icon name={isReached ? "checkmark-circle" : "flame"} size={14} color={color} />
              <Text variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
                {dayCount}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.sm },
  stats: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.lg, rowGap: SPACING.sm },
  stat: { flexGrow: 1, maxWidth: "100%", gap: SPACING.xs },
  iconLabel: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  goals: { flexDirection: "row", gap: SPACING.sm },
  goal: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  reachedGoal: { backgroundColor: colors.surfaceTint },
}));
