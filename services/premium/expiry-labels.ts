import { getCalendarDate, type Subscription } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import { formatCalendarDate } from "@/services/formatting/format-time";

export function formatSubscriptionTerm(
  { premiumUntil, willRenew }: Pick<Subscription, "premiumUntil" | "willRenew">,
  timeZone: string,
): string {
  return t(willRenew ? "premium.renewsOn" : "premium.endsOn", {
    date: formatCalendarDate(getCalendarDate(new Date(premiumUntil), timeZone)),
  });
}
