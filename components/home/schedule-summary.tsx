import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useCouple } from "@/hooks/couple/use-couple";
import { useClock } from "@/hooks/device/use-clock";
import { useWaitingNotes } from "@/hooks/schedule/use-schedule";
import { formatDeliveryTime } from "@/services/schedule/delivery-times";
import { getWaitingStatus } from "@/services/schedule/waiting-notes";

import { PromptRow } from "./prompt-row";

/** The statuses that replace the time of the next note, most urgent first. */
const REPORTED_STATUSES = ["failed", "queued", "uploading", "due"] as const;

/** Home's link to the notes that are waiting. */
export function ScheduleSummary(): ReactNode {
  const navigation = useNavigation();
  const clock = useClock();
  const { partner } = useCouple().couple;
  const notes = useWaitingNotes();
  if (!notes[0]) return null;
  const statuses = notes.map((note) => getWaitingStatus(note, clock.now));
  const status = REPORTED_STATUSES.find((candidate) => statuses.includes(candidate));
  const [time] = formatDeliveryTime(notes[0].deliverAt, partner, clock);
  const timeLabel = notes.length === 1 ? time : t("schedule.next", { time });
  return (
    <PromptRow
      icon={status === "failed" ? "alert-circle" : "time"}
      label={t("schedule.count", { count: notes.length })}
      detail={status ? t(`schedule.status.${status}`) : timeLabel}
      onPress={() => navigation.navigate("Scheduled")}
    />
  );
}
