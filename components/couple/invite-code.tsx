import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { CodeBox, CodePlaceholder } from "@/components/forms/code-box";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { SIZES } from "@/constants/theme";
import { useInvite } from "@/hooks/couple/use-invite";
import { useClock } from "@/hooks/device/use-clock";
import { useIsOnline } from "@/hooks/device/use-device-state";
import { getErrorMessage } from "@/services/errors/error-messages";
import { formatUpcomingInstant } from "@/services/formatting/format-time";

import { QrCode } from "./qr-code";

const QR_CODE_SIZES = { regular: 148, compact: 124 };

export function InviteCode(): ReactNode {
  const clockReading = useClock();
  const isOnline = useIsOnline();
  const { invite, error, isFetching, reloadInvite } = useInvite();
  const qrCodeSize = QR_CODE_SIZES[useWindowDimensions().height < SIZES.shortWindowHeight ? "compact" : "regular"];

  if (invite)
    return (
      <CodeBox
        label={t("couple.yourCode")}
        segments={[...invite.code]}
        artwork={<QrCode content={invite.link} label={t("couple.qrCode")} size={qrCodeSize} />}
        caption={formatUpcomingInstant("couple.codeExpiry", new Date(invite.expiresAt), clockReading)}
        copiedText={invite.code}
        sharedText={invite.message}
      />
    );
  return (
    <CodePlaceholder artworkHeight={qrCodeSize}>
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
