import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { Text } from "@/components/ui/text";
import { useAccountState } from "@/hooks/account/use-account";
import { formatServerAddress } from "@/services/account/invitation-links";

/** Names the server that a password goes to, unless it is the build's own. */
export function ServerCaption(): ReactNode {
  const { serverUrl, isDefaultServer } = useAccountState();
  if (!serverUrl || isDefaultServer) return null;
  return (
    <Text variant="caption" color="textMuted" align="center">
      {t("account.serverLabel", { address: formatServerAddress(serverUrl) })}
    </Text>
  );
}
