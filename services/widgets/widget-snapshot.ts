import { FREE_WIDGET_STYLE } from "@lovesprig/core";

import type { WidgetSnapshot } from "@/services/platform";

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
