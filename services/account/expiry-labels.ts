import { getCalendarDate, type Subscription } from "@lovesprig/core";

import { formatCalendarDate } from "@/services/format-time";

export function formatSubscriptionTerm(
  { premiumUntil, willRenew }: Pick<Subscription, "premiumUntil" | "willRenew">,
  timeZone: string,
): string {
  return `${willRenew ? "Renews" : "Ends"} on ${formatCalendarDate(getCalendarDate(new Date(premiumUntil), timeZone))}`;
}
