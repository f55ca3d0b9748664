import { addCalendarDays, createStoredPlant, evaluatePlant, getCalendarDate, type Plant } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import { SAMPLE_NOTE_COLORS } from "@/constants/widget-styles";

import type { WidgetSource } from "./design-widget";

/** The in-app preview draws its sample artwork in place of this image. */
export const SAMPLE_NOTE_URI = "sample:note";

const SAMPLE_DAY_COUNT = 365;

function createSamplePlant(now: Date): Plant {
  return { ...evaluatePlant(createStoredPlant(now), now), stage: "blooming", health: 86, streakDays: 12 };
}

/** Fills in whatever `source` lacks, for pictures that advertise the widgets. */
export function addSampleContent(source: WidgetSource): WidgetSource {
  const { snapshot, imageUri, now, timeZone } = source;
  return {
    ...source,
    imageUri: imageUri ?? SAMPLE_NOTE_URI,
    snapshot: {
      ...snapshot,
      accountState: "paired",
      senderName: snapshot.senderName ?? t("widgets.sample.partnerName"),
      plant: snapshot.plant ?? createSamplePlant(now),
      ...(imageUri === null && { noteFraming: { kind: "drawing", paperColor: SAMPLE_NOTE_COLORS.paper } }),
      ...(snapshot.milestoneDate === null && {
        nextMilestoneTitle: t("widgets.sample.milestoneTitle"),
        milestoneDate: addCalendarDays(getCalendarDate(now, timeZone), -SAMPLE_DAY_COUNT),
      }),
    },
  };
}
