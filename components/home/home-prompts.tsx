import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ConfirmDialog } from "@/components/ui/dialog";
import { Text } from "@/components/ui/text";
import { useCouple } from "@/hooks/couple/use-couple";
import { useIsScreenActive } from "@/hooks/device/use-is-screen-visible";
import { useInstantDelivery } from "@/hooks/notifications/use-instant-delivery";
import { useWidgetOffer } from "@/hooks/widgets/use-widget-setup";

import { useCelebrationPrompt } from "./celebration-prompt";
import { PromptRow } from "./prompt-row";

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

function useInstantDeliveryPrompt(): ReactNode {
  const { shouldAsk, setEnabled } = useInstantDelivery();
  const { partner } = useCouple().couple;
  // Home stays mounted below other screens, where a dialog would interrupt a drawing.
  if (!useIsScreenActive() || !shouldAsk) return null;
  return (
    <ConfirmDialog
      icon="flash"
      title={t("common.instantDelivery")}
      message={t("home.instantDeliveryMessage", { partnerName: partner.displayName })}
      confirmLabel={t("home.turnOn")}
      cancelLabel={t("home.noThanks")}
      onConfirm={() => setEnabled(true)}
      onClose={() => setEnabled(false)}
    >
      <Text variant="caption" color="textMuted" align="center">
        {t("home.instantDeliveryCaption")}
      </Text>
    </ConfirmDialog>
  );
}

/** Shows the first prompt that is due. Each hook returns its prompt, or null. */
export function HomePrompts(): ReactNode {
  const prompts = [useCelebrationPrompt(), useInstantDeliveryPrompt(), useWidgetPrompt()];
  return prompts.find(Boolean);
}
