import { canonicalizeCode, formatRecoveryKey } from "@lovesprig/core";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { AccountCard } from "@/components/account/account-card";
import { AccountLayout } from "@/components/account/account-layout";
import { CodeBox } from "@/components/account/code-box";
import { ScreenEmblem } from "@/components/account/screen-emblem";
import { Button } from "@/components/ui/button";
import { ErrorMessage } from "@/components/ui/error-message";
import { Text } from "@/components/ui/text";
import { useResource } from "@/hooks/use-resource";
import { useServices } from "@/hooks/use-services";
import { formatRecoveryMessage } from "@/services/account/shared-messages";
import { getErrorMessage } from "@/services/api/error-messages";

import type { StackScreenProps } from "./navigation/routes";

export function RecoveryKeyScreen({ navigation }: StackScreenProps<"RecoveryKey">): ReactNode {
  const { account, session } = useServices();
  const username = useResource("profile")?.user.username ?? null;
  // Read once, so that the key stays visible during the closing transition.
  const [recoveryKey] = useState(() =>
    formatRecoveryKey(canonicalizeCode(session.getValue()?.unconfirmedRecoveryKey ?? "")),
  );
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => account.confirmRecoveryKey(),
    onSuccess: () => navigation.canGoBack() && navigation.goBack(),
  });
  return (
    <AccountLayout
      artwork={<ScreenEmblem icon="key" />}
      title="Save your recovery key"
      message="If you ever forget your password, this key is the only way back in."
    >
      <AccountCard>
        <CodeBox
          label="Your recovery key"
          segments={recoveryKey.split("-")}
          copiedText={recoveryKey}
          sharedText={formatRecoveryMessage(recoveryKey, username)}
        />
        <Text variant="caption" color="textMuted" align="center">
          Keep it somewhere private, like a password manager. It won’t be shown again.
        </Text>
        {error && <ErrorMessage message={getErrorMessage(error)} />}
        <Button label="I’ve saved it" isLoading={isPending} onPress={mutate} />
      </AccountCard>
    </AccountLayout>
  );
}
