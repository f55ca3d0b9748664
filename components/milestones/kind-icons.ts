import type { MilestoneKind } from "@lovesprig/core";

import type { IconName } from "@/components/ui/icon";

export const ICON_BY_KIND: Record<MilestoneKind, IconName> = {
  anniversary: "heart",
  birthday: "gift",
  countdown: "hourglass",
};
