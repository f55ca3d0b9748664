import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useWidgetOffer } from "@/hooks/widgets/use-widget-setup";

import { useCelebrationPrompt } from "./celebration-prompt";
import { PromptRow } from "./prompt-row";
import { useInstantDeliveryPrompt, useNotificationPrompt, useRecoveryKeyPrompt } from "./setup-prompts";
import { useSharedCanvasPrompt } from "./shared-canvas-prompt";

function useWidgetPrompt(): ReactNode {
  const navigation = useNavigation();
  const { hasSeenOffer, markOfferSeen } = useWidgetOffer();
  if (hasSeenOffer) return null;
  return (
    <PromptRow
      icon="grid"
      label={t("home.widgetOffer")}
      onPress={() => navigation.navigate("WidgetGuide")}
      dismissal={{ label: t("home.dismissWidgetTip"), onPress: markOfferSeen }}
    />
  );
}

/** Shows the first prompt that is due. Each hook returns its prompt, or null. */
export function HomePrompts(): ReactNode {
  const prompts = [
    useSharedCanvasPrompt(),
    useCelebrationPrompt(),
    useNotificationPrompt(),
    useRecoveryKeyPrompt(),
    useInstantDeliveryPrompt(),
    useWidgetPrompt(),
  ];
  return prompts.find(Boolean);
}
