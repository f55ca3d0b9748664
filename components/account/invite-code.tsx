import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useClock } from "@/hooks/use-clock";
import { useIsOnline } from "@/hooks/use-device-state";
import { useInvite } from "@/hooks/use-invite";
import { useServices } from "@/hooks/use-services";
import { useStore } from "@/hooks/use-store";
import { formatInvitation } from "@/services/account/shared-messages";
import { getErrorMessage } from "@/services/api/error-messages";
import { formatUpcomingInstant } from "@/services/format-time";

import { CodeBox, CodePlaceholder } from "./code-box";

export function InviteCode(): ReactNode {
  const { platform, session } = useServices();
  const serverUrl = useStore(session)?.serverUrl ?? null;
  const clockReading = useClock();
  const isOnline = useIsOnline();
  const { invite, error, isFetching, reloadInvite } = useInvite();

  if (invite)
    return (
      <CodeBox
        label="Your code"
        segments={[...invite.code]}
        caption={`Expires ${formatUpcomingInstant(new Date(invite.expiresAt), clockReading)}`}
        copiedText={invite.code}
        sharedText={formatInvitation(invite.code, serverUrl === platform.defaultServerUrl ? null : serverUrl)}
      />
    );
  return (
    <CodePlaceholder>
      {error ? (
        <>
          <Icon name="cloud-offline" size={28} />
          <Text role="alert" align="center">
            {isOnline ? getErrorMessage(error) : "You’re offline. Your code will appear when you reconnect."}
          </Text>
          {isOnline && <Button label="Try again" isCompact isLoading={isFetching} onPress={reloadInvite} />}
        </>
      ) : (
        <Spinner size="large" label="Getting your code" />
      )}
    </CodePlaceholder>
  );
}
