import type { Subscription } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { ErrorMessage } from "@/components/ui/error-message";
import { Text } from "@/components/ui/text";
import { usePremiumCommands } from "@/hooks/premium/use-subscription";
import { getErrorMessage } from "@/services/errors/error-messages";

type ManageSubscriptionButtonProps = { subscription: Subscription; label: string };

export function ManageSubscriptionButton({ subscription, label }: ManageSubscriptionButtonProps): ReactNode {
  const premium = usePremiumCommands();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => premium.manageSubscription(),
  });
  if (!subscription.manageUrl)
    return (
      <Text variant="caption" color="textMuted">
        {t("premium.contactOperator")}
      </Text>
    );
  return (
    <>
      {error && <ErrorMessage message={getErrorMessage(error)} />}
      <Button label={label} icon="card" variant="secondary" isLoading={isPending} onPress={mutate} />
    </>
  );
}
