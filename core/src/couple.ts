import * as z from "zod";

import { canonicalizeCode } from "./codes";
import { createRuleCheck } from "./input-rules";
import { plantSchema } from "./plant";
import { idSchema, instantSchema } from "./scalars";
import { createTextSchema } from "./text";

const MAX_ENTERED_CODE_LENGTH = 64;

export const WIDGET_STYLES = ["classic", "dark", "pastel"] as const;
export type WidgetStyle = (typeof WIDGET_STYLES)[number];
export const FREE_WIDGET_STYLE: WidgetStyle = "classic";

/** A style of a newer version shows as the free one. */
export const widgetStyleSchema = z.enum(WIDGET_STYLES).catch(FREE_WIDGET_STYLE);

export const coupleSchema = z.object({
  id: z.string(),
  memberIds: z.tuple([z.string(), z.string()]),
  partner: z.object({ id: z.string(), displayName: z.string(), timeZone: z.string(), utcOffsetMinutes: z.number() }),
  /** Null without premium. */
  premiumUntil: instantSchema.nullable(),
  premiumPayerId: z.string().nullable(),
  /** Null unless the partner has an active subscription. */
  partnerSubscription: z.object({ premiumUntil: instantSchema, willRenew: z.boolean() }).nullable().default(null),
  widgetStyle: widgetStyleSchema,
  status: z.enum(["active", "dissolved"]),
  createdAt: instantSchema,
});

export const inviteSchema = z.object({ code: z.string(), expiresAt: instantSchema });
export const pairResponseSchema = z.object({ couple: coupleSchema, plant: plantSchema });

export type Couple = z.infer<typeof coupleSchema>;
export type Partner = Couple["partner"];
export type Invite = z.infer<typeof inviteSchema>;
export type PairResponse = z.infer<typeof pairResponseSchema>;

/** A code of the wrong length is valid input: it results in `CODE_NOT_FOUND`. */
export const pairSchema = z.object({
  code: createTextSchema(MAX_ENTERED_CODE_LENGTH, z.string().overwrite(canonicalizeCode)).check(
    createRuleCheck("codeRequired", Boolean),
  ),
});

export const updateCoupleSchema = z.object({ widgetStyle: z.enum(WIDGET_STYLES) });

export const unpairSchema = z.object({ coupleId: idSchema.optional() });
