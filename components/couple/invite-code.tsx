import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { CodeBox, CodePlaceholder } from "@/components/forms/code-box";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useInvite } from "@/hooks/couple/use-invite";
import { useClock } from "@/hooks/device/use-clock";
import { useIsOnline } from "@/hooks/device/use-device-state";
import { formatInvitation } from "@/services/account/shared-messages";
import { getErrorMessage } from "@/services/errors/error-messages";
import { formatUpcomingInstant } from "@/services/formatting/format-time";

export function InviteCode(): ReactNode {
  const clockReading = useClock();
  const isOnline = useIsOnline();
  const { invite, customServerUrl, error, isFetching, reloadInvite } = useInvite();

  if (invite)
    return (
      <CodeBox
        label={t("couple.yourCode")}
        segments={[...invite.code]}
        caption={formatUpcomingInstant("couple.codeExpiry", new Date(invite.expiresAt), clockReading)}
        copiedText={invite.code}
        sharedText={formatInvitation(invite.code, customServerUrl)}
      />
    );
  return (
    <CodePlaceholder>
      {error ? (
        <>
          <Icon name="cloud-offline" size={28} />
          <Text role="alert" align="center">
            {isOnline ? getErrorMessage(error) : t("couple.inviteOffline")}
          </Text>
          {isOnline && <Button label={t("common.tryAgain")} isCompact isLoading={isFetching} onPress={reloadInvite} />}
        </>
      ) : (
        <Spinner size="large" label={t("couple.gettingYourCode")} />
      )}
    </CodePlaceholder>
  );
}
