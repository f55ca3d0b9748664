import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { ListRow, RowGroup } from "@/components/ui/list-row";

type Step = { icon: IconName; title: string; detail: string };

type WidgetStepsProps = { title: string };

/** How to add a widget through this platform's widget picker. */
export function WidgetSteps({ title }: WidgetStepsProps): ReactNode {
  const firstStep: Step = {
    icon: "finger-print",
    title: t("widgets.touchAndHold"),
    detail: t("widgets.touchAndHoldDetail"),
  };
  const iosSteps: Step[] = [
    firstStep,
    { icon: "add", title: t("widgets.tapEditThenAdd"), detail: t("widgets.orTapTopCorner") },
    { icon: "search", title: t("widgets.searchForLovesprig"), detail: t("widgets.pickWidgetTapAdd") },
  ];
  const androidSteps: Step[] = [
    firstStep,
    { icon: "grid", title: t("widgets.tapWidgets"), detail: t("widgets.thenFindLovesprigList") },
    { icon: "move", title: t("widgets.dragWidgetIntoPlace"), detail: t("widgets.holdAgainMakeBigger") },
  ];
  return (
    <RowGroup title={title}>
      {(Platform.OS === "android" ? androidSteps : iosSteps).map((step, index) => (
        <ListRow key={step.title} {...step} title={`${index + 1}. ${step.title}`} />
      ))}
    </RowGroup>
  );
}
