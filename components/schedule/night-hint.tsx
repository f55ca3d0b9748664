import { SECOND_MS } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/banner";
import { REPLY_NOTICE_DURATION_MS } from "@/constants/notices";
import { SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useCanSchedule, usePartnerTime } from "@/hooks/schedule/use-schedule";
import { useTimeout } from "@/hooks/ui/use-timeout";
import { formatTimeOfDay } from "@/services/formatting/format-time";
import { isNight } from "@/services/schedule/delivery-times";

const DURATION_MS = 8 * SECOND_MS;
const MAX_WIDTH = 250;

type NightHintProps = { canSend: boolean; isReply: boolean };

/** Suggests "Send later" once, when the note can first be sent. It takes no touch, so drawing continues under it. */
export function NightHint({ canSend, isReply }: NightHintProps): ReactNode {
  const partnerName = useCouple().couple.partner.displayName;
  const partnerTime = usePartnerTime();
  const [hasExpired, setHasExpired] = useState(false);
  const [hasReplyNoticeEnded, setHasReplyNoticeEnded] = useState(false);
  const isDelayed = isReply && !hasReplyNoticeEnded;
  useTimeout(() => setHasReplyNoticeEnded(true), isDelayed ? REPLY_NOTICE_DURATION_MS : null);
  const isVisible = useCanSchedule() && canSend && !isDelayed && !hasExpired && isNight(partnerTime);
  useTimeout(() => setHasExpired(true), isVisible ? DURATION_MS : null);
  if (!isVisible) return null;
  const message = t("schedule.nightHint", { time: formatTimeOfDay(partnerTime), partnerName });
  return <Banner icon="moon" color="primary" message={message} style={styles.hint} />;
}

const styles = StyleSheet.create({
  hint: { position: "absolute", top: 0, right: SPACING.md, maxWidth: MAX_WIDTH, pointerEvents: "none" },
});
