import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useCouple } from "@/hooks/couple/use-couple";
import { useCelebration } from "@/hooks/milestones/use-celebration";

import { PromptRow } from "./prompt-row";

export function useCelebrationPrompt(): ReactNode {
  const navigation = useNavigation();
  const partnerName = useCouple().couple.partner.displayName;
  const celebration = useCelebration();
  if (!celebration) return null;
  const { label, cardId, dismissCelebration } = celebration;
  return (
    <PromptRow
      icon="sparkles"
      label={label}
      detail={t(`milestones.celebration.${cardId ? "sendCard" : "sendNote"}`, { partnerName })}
      onPress={() => navigation.navigate("Canvas", { cardId })}
      dismissal={{ label: t("milestones.celebration.dismiss"), onPress: dismissCelebration }}
    />
  );
}
