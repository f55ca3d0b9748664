import { DISSOLVED_RETENTION_DAYS } from "@lovesprig/core";
import type { ReactNode } from "react";

import { useArchiveExport } from "@/hooks/use-archive-export";
import { useCouple } from "@/hooks/use-couple";
import { useServices } from "@/hooks/use-services";
import { useSubscription } from "@/hooks/use-subscription";

import { Consequence, ConsequenceList } from "./consequence-list";
import { type AccountDialogProps, DestructiveDialog } from "./destructive-dialog";
import { ExportControl } from "./export-control";

export function UnpairDialog({ onClose }: AccountDialogProps): ReactNode {
  const services = useServices();
  const { user, couple, hasPremium } = useCouple();
  const archiveExport = useArchiveExport();
  const subscription = useSubscription().data;
  const isSubscriber = Boolean(subscription) || couple.premiumPayerId === user.id;
  const subscriberText =
    subscription?.willRenew === false
      ? "Your Premium stays with you until it ends."
      : "Your subscription stays with you, and renews until you cancel it.";
  return (
    <DestructiveDialog
      icon="heart-dislike"
      title={`Unpair from ${couple.partner.displayName}?`}
      confirmLabel="Unpair"
      isIrreversible
      isConfirmDisabled={archiveExport.state.phase === "downloading"}
      runAction={() => services.couple.dissolveCouple(couple.id)}
      onClose={onClose}
    >
      <ConsequenceList>
        <Consequence
          icon="albums"
          text="You both lose your notes, dates and plant right away. Pairing again won’t bring them back."
        />
        <Consequence
          icon="trash"
          text={`After ${DISSOLVED_RETENTION_DAYS} days, they’re erased from the server for good.`}
        />
        {hasPremium && (
          <Consequence
            icon="sparkles"
            text={isSubscriber ? subscriberText : "Premium stays with your partner, who pays for it."}
          />
        )}
      </ConsequenceList>
      <ExportControl {...archiveExport} label="Export notes first" variant="secondary" />
    </DestructiveDialog>
  );
}
