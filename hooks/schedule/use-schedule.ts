import { SCHEDULE_API_LEVEL, type LocalTime } from "@lovesprig/core";
import { useMemo } from "react";

import { useCouple } from "@/hooks/couple/use-couple";
import { useCoupleScope } from "@/hooks/couple/use-couple-scope";
import { useClock } from "@/hooks/device/use-clock";
import { useServices } from "@/hooks/services/use-services";
import { useResource } from "@/hooks/sync/use-resource";
import { useStore } from "@/hooks/ui/use-store";
import { getZoneTime } from "@/services/schedule/delivery-times";
import type { ScheduleService } from "@/services/schedule/ScheduleService";
import { listWaitingNotes, type WaitingNote } from "@/services/schedule/waiting-notes";

/** The user's scheduled notes, soonest first. */
export function useWaitingNotes(): readonly WaitingNote[] {
  const userId = useCouple().user.id;
  const { outbox } = useCoupleScope();
  const entries = useStore(outbox.entries);
  const cancelledNoteIds = useStore(outbox.cancelledNoteIds);
  const scheduledNotes = useResource("schedule")?.notes;
  const feedNotes = useResource("feed")?.notes;
  return useMemo(
    () => listWaitingNotes({ userId, entries, cancelledNoteIds, scheduledNotes, feedNotes }),
    [userId, entries, cancelledNoteIds, scheduledNotes, feedNotes],
  );
}

export function useCanSchedule(): boolean {
  return useCouple().apiLevel >= SCHEDULE_API_LEVEL;
}

export function usePartnerTime(): LocalTime {
  return getZoneTime(useClock().now, useCouple().couple.partner);
}

export function useScheduleCommands(): Pick<ScheduleService, "rescheduleNote" | "sendNoteNow" | "cancelNote"> {
  return useServices().schedule;
}
