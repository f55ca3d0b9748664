import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/list-row";
import { useClock } from "@/hooks/use-clock";
import { useCouple } from "@/hooks/use-couple";
import { useIsPaymentPending, usePayingPartner, useSubscription } from "@/hooks/use-subscription";
import { formatSubscriptionTerm } from "@/services/account/expiry-labels";

export function SubscriptionRow(): ReactNode {
  const navigation = useNavigation();
  const { hasPremium, couple } = useCouple();
  const { timeZone } = useClock();
  const payingPartner = usePayingPartner();
  const isPaymentPending = useIsPaymentPending();
  const subscription = useSubscription().data;

  function getDetail(): string {
    if (!hasPremium) return isPaymentPending ? "Waiting for your payment" : "Get Premium for both of you";
    if (subscription) return `Premium · ${formatSubscriptionTerm(subscription, timeZone)}`;
    if (couple.partnerSubscription?.willRenew === false)
      return `Premium · ${formatSubscriptionTerm(couple.partnerSubscription, timeZone)}`;
    return payingPartner ? `Premium, thanks to ${payingPartner.displayName}` : "Premium";
  }

  return (
    <ListRow icon="sparkles" title="Subscription" detail={getDetail()} onPress={() => navigation.navigate("Paywall")} />
  );
}
