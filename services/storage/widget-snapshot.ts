import { FREE_WIDGET_STYLE, instantSchema, plantSchema, widgetStyleSchema } from "@lovesprig/core";
import { LANGUAGES } from "@lovesprig/locales";
import * as z from "zod";

import type { WidgetSnapshot } from "@/services/platform";

const noteFramingSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("drawing"), paperColor: z.string() }),
  z.object({ kind: z.literal("photo"), captionX: z.number(), captionY: z.number() }),
]);

export const widgetSnapshotSchema: z.ZodType<WidgetSnapshot> = z.object({
  accountState: z.enum(["signedOut", "unpaired", "paired"]),
  style: widgetStyleSchema,
  senderName: z.string().nullable(),
  noteId: z.string().nullable(),
  latestImagePath: z.string().nullable(),
  receivedAt: instantSchema.nullable(),
  noteFraming: noteFramingSchema.nullable().default(null),
  isNoteSeen: z.boolean().default(false),
  furtherNoteCount: z.number().default(0),
  isNoteHidden: z.boolean().default(false),
  chosenLanguage: z.enum(LANGUAGES).optional().catch(undefined),
  plant: plantSchema.nullable().default(null),
  nextMilestoneTitle: z.string().nullable(),
  milestoneDate: z.iso.date().nullable(),
  isYearlyCountdown: z.boolean().default(false),
  daysCount: z.number().nullable(),
});

export const SIGNED_OUT_SNAPSHOT: WidgetSnapshot = {
  accountState: "signedOut",
  style: FREE_WIDGET_STYLE,
  senderName: null,
  noteId: null,
  latestImagePath: null,
  receivedAt: null,
  noteFraming: null,
  isNoteSeen: false,
  furtherNoteCount: 0,
  isNoteHidden: false,
  plant: null,
  nextMilestoneTitle: null,
  milestoneDate: null,
  isYearlyCountdown: false,
  daysCount: null,
};
