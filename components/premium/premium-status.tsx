import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { NoticeCard } from "@/components/forms/notice-card";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Spinner } from "@/components/ui/spinner";
import { SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/device/use-clock";
import { useIsOnline } from "@/hooks/device/use-device-state";
import { useOffer, usePartnerSubscription, usePayingPartner, useSubscription } from "@/hooks/premium/use-subscription";
import { getErrorMessage } from "@/services/errors/error-messages";
import { formatSubscriptionTerm } from "@/services/premium/expiry-labels";

import { ManageSubscriptionButton } from "./manage-subscription-button";
import { PurchasePanel } from "./purchase-panel";

/** Who pays for Premium, or the offer when nobody does. */
export function PremiumStatus(): ReactNode {
  const isOnline = useIsOnline();
  const { timeZone } = useClock();
  const payingPartner = usePayingPartner();
  const partnerSubscription = usePartnerSubscription();
  const subscription = useSubscription();
  const offer = useOffer();
  const error = subscription.error ?? offer.error;

  if (subscription.data)
    return (
      <NoticeCard
        icon="checkmark-circle"
        title={subscription.data.willRenew ? t("premium.youreSubscribed") : t("premium.youStillHavePremium")}
        message={formatSubscriptionTerm(subscription.data, timeZone)}
      >
        {subscription.data.willRenew && partnerSubscription?.willRenew && (
          <Banner icon="people" message={t("premium.duplicateSubscription")} />
        )}
        <ManageSubscriptionButton
          subscription={subscription.data}
          label={subscription.data.willRenew ? t("premium.manageOrCancel") : t("premium.manageSubscription")}
        />
      </NoticeCard>
    );
  if (payingPartner && partnerSubscription?.willRenew === false)
    return (
      <>
        <NoticeCard
          icon="heart"
          title={t("premium.premiumThanksToPartner", { partnerName: payingPartner.displayName })}
          message={formatSubscriptionTerm(partnerSubscription, timeZone)}
        />
        {offer.data && <PurchasePanel offer={offer.data} />}
      </>
    );
  if (payingPartner)
    return (
      <NoticeCard
        icon="heart"
        title={t("premium.yourPartnerAlreadyPays")}
        message={t("premium.partnerPaysMessage", { partnerName: payingPartner.displayName })}
      />
    );
  if (subscription.data === null && offer.data !== undefined) return <PurchasePanel offer={offer.data} />;
  if (!error) return <Spinner size="large" label={t("common.loading")} style={styles.spinner} />;
  if (!isOnline)
    return <NoticeCard icon="cloud-offline" title={t("premium.youreOffline")} message={t("premium.offlineMessage")} />;
  return (
    <NoticeCard icon="cloud-offline" title={t("premium.couldntLoadPremium")} message={getErrorMessage(error)}>
      <Button
        label={t("common.tryAgain")}
        variant="secondary"
        onPress={() => Promise.all([subscription.refetch(), offer.refetch()])}
      />
    </NoticeCard>
  );
}

const styles = StyleSheet.create({ spinner: { padding: SPACING.xxl } });
