import type { Offer } from "@lovesprig/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AccountCard } from "@/components/account/account-card";
import { NoticeCard } from "@/components/account/notice-card";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ErrorMessage } from "@/components/ui/error-message";
import { playHaptic } from "@/components/ui/haptics";
import { Text } from "@/components/ui/text";
import { useShowToast } from "@/components/ui/toast";
import { useIsOnline } from "@/hooks/use-device-state";
import { useServices } from "@/hooks/use-services";
import { useShowError } from "@/hooks/use-show-error";
import { useIsPaymentPending } from "@/hooks/use-subscription";
import { getErrorMessage } from "@/services/api/error-messages";

type OfferCardProps = { offer: Offer };

/** A pending purchase completes through a profile sync, which refetches the subscription and replaces this card. */
function OfferCard({ offer }: OfferCardProps): ReactNode {
  const { billing, sync, preferences, platform } = useServices();
  const isPaymentPending = useIsPaymentPending();
  const isOnline = useIsOnline();
  const {
    mutate,
    data: result,
    error,
    isPending,
  } = useMutation({
    mutationFn: () => billing.purchaseSubscription(),
    onSuccess: async (purchaseResult) => {
      await preferences.updateFields({
        checkoutStartedAt: purchaseResult === "pending" ? platform.clock.getNow().toISOString() : null,
      });
      if (purchaseResult === "granted") await sync.syncDevice().then(() => playHaptic("success"));
    },
  });
  return (
    <AccountCard>
      <View>
        <Text variant="title" align="center">
          {offer.priceLabel}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          For both of you. Renews until you cancel.
        </Text>
      </View>
      {!isOnline && <Banner icon="cloud-offline" message="You’re offline. Reconnect to subscribe." />}
      {isPaymentPending && (
        <Banner icon="hourglass" message="Waiting for your payment. Premium turns on as soon as it’s confirmed." />
      )}
      {result === "refused" && <ErrorMessage message="The purchase didn’t go through. Try again." />}
      {error && <ErrorMessage message={getErrorMessage(error)} />}
      {result === "granted" ? (
        <Banner icon="checkmark-circle" color="success" message="Thank you! Premium is turning on." />
      ) : (
        <Button
          label={isPaymentPending ? "Reopen checkout" : "Subscribe"}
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
  const { billing, sync } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const { mutate, isPending } = useMutation({
    mutationFn: () => billing.restorePurchases(),
    onSuccess: async (isRestored) => {
      await sync.syncDevice();
      showToast(isRestored ? "Premium restored" : "No subscription found for this account");
    },
    onError: showError,
  });
  return <Button label="Restore purchases" variant="text" isLoading={isPending} onPress={mutate} />;
}

type PurchasePanelProps = { offer: Offer | null };

export function PurchasePanel({ offer }: PurchasePanelProps): ReactNode {
  return (
    <View>
      {offer ? (
        <OfferCard offer={offer} />
      ) : (
        <NoticeCard
          icon="gift"
          title="Premium isn’t sold on this server"
          message="Whoever runs your Lovesprig server can turn it on for you."
        />
      )}
      <RestoreButton />
    </View>
  );
}
