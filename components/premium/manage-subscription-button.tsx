import type { Subscription } from "@lovesprig/core";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { ErrorMessage } from "@/components/ui/error-message";
import { Text } from "@/components/ui/text";
import { useServices } from "@/hooks/use-services";
import { useSyncedMutation } from "@/hooks/use-synced-mutation";
import { getErrorMessage } from "@/services/api/error-messages";

type ManageSubscriptionButtonProps = { subscription: Subscription; label: string };

export function ManageSubscriptionButton({ subscription, label }: ManageSubscriptionButtonProps): ReactNode {
  const { billing } = useServices();
  const { mutate, isPending, error } = useSyncedMutation(["profile"], () => billing.manageSubscription());
  if (!subscription.manageUrl)
    return (
      <Text variant="caption" color="textMuted">
        To change your subscription, contact whoever runs your Lovesprig server.
      </Text>
    );
  return (
    <>
      {error && <ErrorMessage message={getErrorMessage(error)} />}
      <Button label={label} icon="card" variant="secondary" isLoading={isPending} onPress={mutate} />
    </>
  );
}
