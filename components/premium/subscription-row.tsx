import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/list-row";
import { useCouple } from "@/hooks/couple/use-couple";
import { useClock } from "@/hooks/device/use-clock";
import { useIsPaymentPending, usePayingPartner, useSubscription } from "@/hooks/premium/use-subscription";
import { formatSubscriptionTerm } from "@/services/premium/expiry-labels";

export function SubscriptionRow(): ReactNode {
  const navigation = useNavigation();
  const { hasPremium, couple } = useCouple();
  const { timeZone } = useClock();
  const payingPartner = usePayingPartner();
  const isPaymentPending = useIsPaymentPending();
  const subscription = useSubscription().data;

  function getDetail(): string {
    if (!hasPremium) return isPaymentPending ? t("premium.waitingForYourPayment") : t("premium.getPremiumBoth");
    if (subscription) return t("premium.premiumTerm", { term: formatSubscriptionTerm(subscription, timeZone) });
    if (couple.partnerSubscription?.willRenew === false)
      return t("premium.premiumTerm", { term: formatSubscriptionTerm(couple.partnerSubscription, timeZone) });
    return payingPartner
      ? t("premium.premiumThanksToPartner", { partnerName: payingPartner.displayName })
      : t("premium.premium");
  }

  return (
    <ListRow
      icon="sparkles"
      title={t("premium.subscription")}
      detail={getDetail()}
      onPress={() => navigation.navigate("Paywall")}
    />
  );
}
