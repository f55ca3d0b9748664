import { FREE_WIDGET_STYLE, instantSchema, widgetStyleSchema } from "@lovesprig/core";
import { z } from "zod";

import type { WidgetSnapshot } from "@/services/platform";

export const widgetSnapshotSchema: z.ZodType<WidgetSnapshot> = z.object({
  accountState: z.enum(["signedOut", "unpaired", "paired"]),
  style: widgetStyleSchema,
  senderName: z.string().nullable(),
  noteId: z.string().nullable(),
  latestImagePath: z.string().nullable(),
  receivedAt: instantSchema.nullable(),
  nextMilestoneTitle: z.string().nullable(),
  milestoneDate: z.iso.date().nullable(),
  daysCount: z.number().nullable(),
});

export const SIGNED_OUT_SNAPSHOT: WidgetSnapshot = {
  accountState: "signedOut",
  style: FREE_WIDGET_STYLE,
  senderName: null,
  noteId: null,
  latestImagePath: null,
  receivedAt: null,
  nextMilestoneTitle: null,
  milestoneDate: null,
  daysCount: null,
};
