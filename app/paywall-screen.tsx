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
        <ListRow icon="albums" title="Your whole history" detail={`Notes older than ${FREE_HISTORY_DAYS} days, too`} />
        <ListRow icon="color-palette" title="Widget styles" detail="Dark and pastel, on both phones" />
        <ListRow icon="brush" title="Note backgrounds" detail="Lined, dotted, pink and dark paper" />
      </RowGroup>
      <PremiumStatus />
    </AccountLayout>
  );
}
