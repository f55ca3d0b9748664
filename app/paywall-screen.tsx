import { FREE_HISTORY_DAYS } from "@lovesprig/core";
import type { ReactNode } from "react";

import { AccountLayout } from "@/components/account/account-layout";
import { PremiumArtwork } from "@/components/premium/premium-artwork";
import { PremiumStatus } from "@/components/premium/premium-status";
import { CloseButton } from "@/components/ui/header";
import { ListRow, RowGroup } from "@/components/ui/list-row";

export function PaywallScreen(): ReactNode {
  return (
    <AccountLayout
      artwork={<PremiumArtwork />}
      title="Lovesprig Premium"
      message="One subscription covers you both."
      navigationButton={<CloseButton />}
    >
      <RowGroup>
        <ListRow
          icon="albums"
          title="Your whole history"
          detail={`Every note, beyond the last ${FREE_HISTORY_DAYS} days`}
        />
        <ListRow icon="color-palette" title="Widget styles" detail="Dark and pastel, on both home screens" />
        <ListRow icon="brush" title="Note backgrounds" detail="Lined, dotted, pink and dark paper" />
      </RowGroup>
      <PremiumStatus />
    </AccountLayout>
  );
}
