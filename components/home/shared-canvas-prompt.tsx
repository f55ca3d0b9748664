import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useCouple } from "@/hooks/couple/use-couple";
import { useCanvasStatus } from "@/hooks/together/use-shared-canvas";

import { PromptRow } from "./prompt-row";

/** Home's link to the shared canvas, while the partner is there, has added something, or has sent an invitation. */
export function useSharedCanvasPrompt(): ReactNode {
  const navigation = useNavigation();
  const name = useCouple().couple.partner.displayName;
  const { isPartnerPresent, hasUnseenElements, invitedAt } = useCanvasStatus();
  if (!isPartnerPresent && !hasUnseenElements && invitedAt === null) return null;

  const absenceKey = hasUnseenElements ? "partnerAdded" : "invitation";
  return (
    <PromptRow
      icon="people"
      label={t(`together.${isPartnerPresent ? "partnerIsDrawing" : absenceKey}`, { name })}
      onPress={() => navigation.navigate("SharedCanvas")}
    />
  );
}
