import { getCountedDate, type CalendarDate } from "@lovesprig/core";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { MAX_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useContentWidth } from "@/hooks/ui/use-content-width";
import { createStylesHook, useColors } from "@/hooks/ui/use-theme";
import { formatCalendarDate } from "@/services/formatting/format-time";
import { getDayCount } from "@/services/milestones/day-count";
import type { DisplayedMilestone } from "@/services/milestones/milestone-labels";

import { DayCountText } from "./day-count-text";
import { MilestoneCaptions } from "./milestone-captions";

type MilestoneHeroProps = {
  milestone: DisplayedMilestone;
  today: CalendarDate;
  badge?: { icon: IconName; label: string };
  titleLineCount?: number;
  children?: ReactNode;
};

export function MilestoneHero({ milestone, today, badge, titleLineCount, children }: MilestoneHeroProps): ReactNode {
  const styles = useStyles();
  const { surface, surfaceTint } = useColors();
  const countWidth = useContentWidth() - 2 * SPACING.lg;
  const countedDate = getCountedDate(milestone, today);
  return (
    <LinearGradient colors={[surfaceTint, surface]} start={{ x: 0.2, y: 0 }} end={{ x: 0.8, y: 1 }} style={styles.card}>
      {badge && (
        <View style={styles.badge}>
          <Icon name={badge.icon} size={14} />
          <Text variant="label" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
            {badge.label}
          </Text>
        </View>
      )}
      <Text
        variant="title"
        align="center"
        numberOfLines={titleLineCount}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      >
        {milestone.title}
      </Text>
      <DayCountText count={getDayCount(countedDate, today)} variant="display" align="center" maxWidth={countWidth} />
      <Text color="textMuted" align="center">
        {formatCalendarDate(countedDate, "full")}
      </Text>
      <MilestoneCaptions milestone={milestone} today={today} isInHero />
      {children}
    </LinearGradient>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: SPACING.lg, borderRadius: RADII.card, borderWidth: 1, borderColor: colors.border },
  badge: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, marginBottom: SPACING.lg },
}));
