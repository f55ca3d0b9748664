import type { Offer } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AccountCard } from "@/components/forms/account-card";
import { NoticeCard } from "@/components/forms/notice-card";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ErrorMessage } from "@/components/ui/error-message";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/hooks/device/use-device-state";
import { useIsPaymentPending, usePremiumCommands } from "@/hooks/premium/use-subscription";
import { playHaptic } from "@/hooks/ui/haptics";
import { useShowError } from "@/hooks/ui/use-show-error";
import { useShowToast } from "@/hooks/ui/use-show-toast";
import { getErrorMessage } from "@/services/errors/error-messages";

type OfferCardProps = { offer: Offer };

/** A pending purchase completes through a profile sync, which refetches the subscription and replaces this card. */
function OfferCard({ offer }: OfferCardProps): ReactNode {
  const premium = usePremiumCommands();
  const isPaymentPending = useIsPaymentPending();
  const isOnline = useIsOnline();
  const {
    mutate,
    data: result,
    error,
    isPending,
  } = useMutation({
    mutationFn: () => premium.purchaseSubscription(),
    onSuccess: (purchaseResult) => purchaseResult === "granted" && playHaptic("success"),
  });
  return (
    <AccountCard>
      <View>
        <Text variant="title" align="center">
          {offer.priceLabel}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t("premium.offerTerms")}
        </Text>
      </View>
      {!isOnline && <Banner icon="cloud-offline" message={t("premium.offlineBanner")} />}
      {isPaymentPending && <Banner icon="hourglass" message={t("premium.paymentPending")} />}
      {result === "refused" && <ErrorMessage message={t("premium.purchaseRefused")} />}
      {error && <ErrorMessage message={getErrorMessage(error)} />}
      {result === "granted" ? (
        <Banner icon="checkmark-circle" color="success" message={t("premium.purchaseGranted")} />
      ) : (
        <Button
          label={isPaymentPending ? t("premium.reopenCheckout") : t("premium.subscribe")}
          variant={isPaymentPending ? "secondary" : "primary"}
          isLoading={isPending}
          disabled={!isOnline}
          onPress={mutate}
        />
      )}
    </AccountCard>
  );
}

function RestoreButton(): ReactNode {
  const premium = usePremiumCommands();
  const showToast = useShowToast();
  const showError = useShowError();
  const { mutate, isPending } = useMutation({
    mutationFn: () => premium.restorePurchases(),
    onSuccess: (isRestored) => showToast(isRestored ? t("premium.premiumRestored") : t("premium.noSubscriptionFound")),
    onError: showError,
  });
  return <Button label={t("premium.restorePurchases")} variant="text" isLoading={isPending} onPress={mutate} />;
}

type PurchasePanelProps = { offer: Offer | null };

export function PurchasePanel({ offer }: PurchasePanelProps): ReactNode {
  return (
    <View>
      {offer ? (
        <OfferCard offer={offer} />
      ) : (
        <NoticeCard icon="gift" title={t("premium.noOfferTitle")} message={t("premium.noOfferMessage")} />
      )}
      <RestoreButton />
    </View>
  );
}
