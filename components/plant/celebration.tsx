import type { PlantStage, StreakGoal } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/card";
import { FadeInView } from "@/components/ui/fade-in-view";
import { IconCircle } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { SIZES, SPACING } from "@/constants/theme";
import type { GrowthEvent } from "@/hooks/plant/use-growth-event";
import { playHaptic } from "@/hooks/ui/haptics";
import { useAnnouncement } from "@/hooks/ui/use-announcement";

import { DECORATION_LAYOUTS } from "./artwork/decoration-layouts";
import { DecorationThumbnail } from "./decoration-thumbnail";

type CelebrationCardProps = { message: string; isAtBottom?: boolean; children: ReactNode };

function CelebrationCard({ message, isAtBottom, children }: CelebrationCardProps): ReactNode {
  useAnnouncement(message);
  useEffect(() => playHaptic("success"), [message]);
  return (
    <FadeInView style={[styles.overlay, isAtBottom ? styles.bottom : styles.top]}>
      <Card role="status" style={styles.card}>
        {children}
        <Text variant="bodyBold" style={styles.message}>
          {message}
        </Text>
      </Card>
    </FadeInView>
  );
}

type CelebrationProps = { stage: PlantStage; growthEvent: GrowthEvent | null; streakGoal: StreakGoal | null };

/** Names the current reward, if any, over a part of the scene that leaves the reward visible. */
export function Celebration({ stage, growthEvent, streakGoal }: CelebrationProps): ReactNode {
  if (streakGoal)
    return (
      <CelebrationCard message={t(`plant.streakCelebration.days${streakGoal}`)}>
        <IconCircle name="flame" size={SIZES.touchTarget} />
      </CelebrationCard>
    );
  if (growthEvent?.kind === "newStage")
    return (
      <CelebrationCard message={t("plant.newStage", { stage: t(`plant.stage.${stage}`) })}>
        <IconCircle name="flower" size={SIZES.touchTarget} />
      </CelebrationCard>
    );
  const newDecorations = growthEvent?.newDecorations ?? [];
  const decoration = newDecorations.at(-1);
  if (!decoration) return null;
  return (
    <CelebrationCard
      isAtBottom={DECORATION_LAYOUTS[decoration].isInSky}
      message={t("plant.newDecorations", {
        count: newDecorations.length,
        decoration: t(`plant.decoration.${decoration}`),
      })}
    >
      <DecorationThumbnail decoration={decoration} size={SIZES.touchTarget} isEarned />
    </CelebrationCard>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",

    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: "center",
    pointerEvents: "none",
  },
  top: { top: SPACING.sm },
  bottom: { bottom: SPACING.xxl },
  card: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
  message: { flexShrink: 1 },
});
