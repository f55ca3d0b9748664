import { FREE_HISTORY_DAYS } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { AccountLayout } from "@/components/forms/account-layout";
import { PremiumArtwork } from "@/components/premium/premium-artwork";
import { PremiumStatus } from "@/components/premium/premium-status";
import { CloseButton } from "@/components/ui/header";
import { ListRow, RowGroup } from "@/components/ui/list-row";

export function PaywallScreen(): ReactNode {
  return (
    <AccountLayout
      artwork={<PremiumArtwork />}
      title={t("premium.lovesprigPremium")}
      message={t("premium.oneSubscriptionCoversBoth")}
      navigationButton={<CloseButton />}
    >
      <RowGroup>
        <ListRow
          icon="albums"
          title={t("premium.yourWholeHistory")}
          detail={t("premium.historyDetail", { dayCount: FREE_HISTORY_DAYS })}
        />
        <ListRow icon="color-palette" title={t("premium.widgetStyles")} detail={t("premium.widgetStylesDetail")} />
        <ListRow icon="brush" title={t("premium.noteBackgrounds")} detail={t("premium.backgroundsDetail")} />
        <ListRow icon="flower" title={t("premium.potDesigns")} detail={t("premium.potDesignsDetail")} />
      </RowGroup>
      <PremiumStatus />
    </AccountLayout>
  );
}
