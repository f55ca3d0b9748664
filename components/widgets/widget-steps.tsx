import type { ReactNode } from "react";
import { Platform } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { ListRow, RowGroup } from "@/components/ui/list-row";

type Step = { icon: IconName; title: string; detail: string };

const FIRST_STEP: Step = { icon: "finger-print", title: "Touch and hold", detail: "An empty spot on your home screen" };

const IOS_STEPS: Step[] = [
  FIRST_STEP,
  { icon: "add", title: "Tap Edit, then Add Widget", detail: "Or tap + in the top corner" },
  { icon: "search", title: "Search for Lovesprig", detail: "Pick a widget and tap Add Widget" },
];

const ANDROID_STEPS: Step[] = [
  FIRST_STEP,
  { icon: "grid", title: "Tap Widgets", detail: "Then find Lovesprig in the list" },
  { icon: "move", title: "Drag a widget into place", detail: "Hold it again to make it bigger" },
];

type WidgetStepsProps = { title: string };

/** How to add a widget through this platform's widget picker. */
export function WidgetSteps({ title }: WidgetStepsProps): ReactNode {
  return (
    <RowGroup title={title}>
      {(Platform.OS === "android" ? ANDROID_STEPS : IOS_STEPS).map((step, index) => (
        <ListRow key={step.title} {...step} title={`${index + 1}. ${step.title}`} />
      ))}
    </RowGroup>
  );
}
