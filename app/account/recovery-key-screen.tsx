import { canonicalizeCode, formatRecoveryKey } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { AccountCard } from "@/components/forms/account-card";
import { AccountLayout } from "@/components/forms/account-layout";
import { CodeBox } from "@/components/forms/code-box";
import { IconCard } from "@/components/forms/icon-card";
import { Button } from "@/components/ui/button";
import { ErrorMessage } from "@/components/ui/error-message";
import { BackButton } from "@/components/ui/header";
import { Text } from "@/components/ui/text";
import { useAccountCommands, useAccountState } from "@/hooks/account/use-account";
import type { StackScreenProps } from "@/hooks/navigation/routes";
import { useResource } from "@/hooks/sync/use-resource";
import { formatRecoveryMessage } from "@/services/account/shared-messages";
import { getErrorMessage } from "@/services/errors/error-messages";

export function RecoveryKeyScreen({ navigation }: StackScreenProps<"RecoveryKey">): ReactNode {
  const account = useAccountCommands();
  const { unconfirmedRecoveryKey } = useAccountState();
  const username = useResource("profile")?.user.username ?? null;
  // Read once, so that the key stays visible during the closing transition.
  const [recoveryKey] = useState(() => formatRecoveryKey(canonicalizeCode(unconfirmedRecoveryKey ?? "")));
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => account.confirmRecoveryKey(),
    onSuccess: () => navigation.canGoBack() && navigation.goBack(),
  });
  return (
    <AccountLayout
      artwork={<IconCard icon="key" />}
      title={t("account.saveYourRecoveryKey")}
      message={t("account.recoveryKeyPurpose")}
      navigationButton={<BackButton />}
    >
      <AccountCard>
        <CodeBox
          label={t("account.yourRecoveryKey")}
          segments={recoveryKey.split("-")}
          copiedText={recoveryKey}
          sharedText={formatRecoveryMessage(recoveryKey, username)}
        />
        <Text variant="caption" color="textMuted" align="center">
          {t("account.recoveryKeyAdvice")}
        </Text>
        {error && <ErrorMessage message={getErrorMessage(error)} />}
        <Button label={t("account.confirmKeySaved")} isLoading={isPending} onPress={mutate} />
      </AccountCard>
    </AccountLayout>
  );
}
