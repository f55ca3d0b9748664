import { z } from "zod";

import { canonicalizeCode } from "./codes";
import type { Plant } from "./plant";
import { idSchema, type Instant } from "./scalars";
import { createTextSchema } from "./text";

const MAX_ENTERED_CODE_LENGTH = 64;

export const WIDGET_STYLES = ["classic", "dark", "pastel"] as const;
export type WidgetStyle = (typeof WIDGET_STYLES)[number];
export const FREE_WIDGET_STYLE: WidgetStyle = "classic";

export type Partner = { id: string; displayName: string; timeZone: string; utcOffsetMinutes: number };

export type Couple = {
  id: string;
  memberIds: [string, string];
  partner: Partner;
  /** Null without premium. */
  premiumUntil: Instant | null;
  premiumPayerId: string | null;
  /** Null unless the partner has an active subscription. */
  partnerSubscription: { premiumUntil: Instant; willRenew: boolean } | null;
  widgetStyle: WidgetStyle;
  status: "active" | "dissolved";
  createdAt: Instant;
};

export type Invite = { code: string; expiresAt: Instant };
export type PairResponse = { couple: Couple; plant: Plant };

/** A code of the wrong length is valid input: it results in `CODE_NOT_FOUND`. */
export const pairSchema = z.object({
  code: createTextSchema(MAX_ENTERED_CODE_LENGTH, z.string().overwrite(canonicalizeCode)).min(
    1,
    "Enter your partner’s code",
  ),
});

export const updateCoupleSchema = z.object({ widgetStyle: z.enum(WIDGET_STYLES) });

export const unpairSchema = z.object({ coupleId: idSchema.optional() });
