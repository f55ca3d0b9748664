import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/list-row";
import { useClock } from "@/hooks/use-clock";
import { useCouple } from "@/hooks/use-couple";
import { usePayingPartner, useSubscription } from "@/hooks/use-subscription";
import { formatSubscriptionTerm } from "@/services/account/expiry-labels";

export function SubscriptionRow(): ReactNode {
  const navigation = useNavigation();
  const { hasPremium } = useCouple();
  const { timeZone } = useClock();
  const payingPartner = usePayingPartner();
  const subscription = useSubscription().data;

  function getDetail(): string {
    if (!hasPremium) return "Get Premium for both of you";
    if (subscription) return `Premium · ${formatSubscriptionTerm(subscription, timeZone)}`;
    return payingPartner ? `Premium, thanks to ${payingPartner.displayName}` : "Premium";
  }

  return (
    <ListRow icon="sparkles" title="Subscription" detail={getDetail()} onPress={() => navigation.navigate("Paywall")} />
  );
}
