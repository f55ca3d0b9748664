import { type ReactNode, useContext } from "react";
import { StyleSheet } from "react-native";

import { NoticeCard } from "@/components/account/notice-card";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Spinner } from "@/components/ui/spinner";
import { SPACING } from "@/constants/theme";
import { useAccountQuery } from "@/hooks/use-account-query";
import { useClock } from "@/hooks/use-clock";
import { CoupleContext } from "@/hooks/use-couple";
import { useIsOnline } from "@/hooks/use-device-state";
import { useServices } from "@/hooks/use-services";
import { usePayingPartner, useSubscription } from "@/hooks/use-subscription";
import { formatSubscriptionTerm } from "@/services/account/expiry-labels";
import { getErrorMessage } from "@/services/api/error-messages";

import { ManageSubscriptionButton } from "./manage-subscription-button";
import { PurchasePanel } from "./purchase-panel";

/** Who pays for Premium, or the offer when nobody does. */
export function PremiumStatus(): ReactNode {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const { timeZone } = useClock();
  const payingPartner = usePayingPartner();
  const partnerSubscription = useContext(CoupleContext)?.couple.partnerSubscription;
  const subscription = useSubscription();
  const offer = useAccountQuery("offer", () => billing.getOffer());
  const error = subscription.error ?? offer.error;

  if (subscription.data)
    return (
      <NoticeCard
        icon="checkmark-circle"
        title={subscription.data.willRenew ? "You’re subscribed" : "You still have Premium"}
        message={formatSubscriptionTerm(subscription.data, timeZone)}
      >
        {subscription.data.willRenew && partnerSubscription?.willRenew && (
          <Banner icon="people" message="Your partner subscribes too. One subscription is enough for you both." />
        )}
        <ManageSubscriptionButton
          subscription={subscription.data}
          label={subscription.data.willRenew ? "Manage or cancel" : "Manage subscription"}
        />
      </NoticeCard>
    );
  if (payingPartner && partnerSubscription?.willRenew === false)
    return (
      <>
        <NoticeCard
          icon="heart"
          title={`Premium, thanks to ${payingPartner.displayName}`}
          message={formatSubscriptionTerm(partnerSubscription, timeZone)}
        />
        {offer.data && <PurchasePanel offer={offer.data} />}
      </>
    );
  if (payingPartner)
    return (
      <NoticeCard
        icon="heart"
        title="Your partner already pays"
        message={`You both have Premium, thanks to ${payingPartner.displayName}.`}
      />
    );
  if (subscription.data === null && offer.data !== undefined) return <PurchasePanel offer={offer.data} />;
  if (!error) return <Spinner size="large" label="Loading" style={styles.spinner} />;
  if (!isOnline)
    return (
      <NoticeCard
        icon="cloud-offline"
        title="You’re offline"
        message="Reconnect to subscribe or to see your subscription."
      />
    );
  return (
    <NoticeCard icon="cloud-offline" title="Couldn’t load Premium" message={getErrorMessage(error)}>
      <Button
        label="Try again"
        variant="secondary"
        onPress={() => Promise.all([subscription.refetch(), offer.refetch()])}
      />
    </NoticeCard>
  );
}

const styles = StyleSheet.create({ spinner: { padding: SPACING.xxl } });
