import type { Subscription } from "@lovesprig/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { ErrorMessage } from "@/components/ui/error-message";
import { Text } from "@/components/ui/text";
import { useServices } from "@/hooks/use-services";
import { getErrorMessage } from "@/services/api/error-messages";

type ManageSubscriptionButtonProps = { subscription: Subscription; label: string };

export function ManageSubscriptionButton({ subscription, label }: ManageSubscriptionButtonProps): ReactNode {
  const { billing, sync } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => billing.manageSubscription().then(() => sync.syncDevice(["profile"])),
  });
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
