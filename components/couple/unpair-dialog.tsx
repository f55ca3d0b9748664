import { DISSOLVED_RETENTION_DAYS } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { ExportControl } from "@/components/export/export-control";
import { Consequence, ConsequenceList } from "@/components/forms/consequence-list";
import { DestructiveDialog, type AccountDialogProps } from "@/components/forms/destructive-dialog";
import { useCouple, useCoupleCommands } from "@/hooks/couple/use-couple";
import { useArchiveExport } from "@/hooks/export/use-archive-export";
import { useSubscription } from "@/hooks/premium/use-subscription";

export function UnpairDialog({ onClose }: AccountDialogProps): ReactNode {
  const commands = useCoupleCommands();
  const { user, couple, hasPremium } = useCouple();
  const archiveExport = useArchiveExport();
  const subscription = useSubscription().data;
  const isSubscriber = Boolean(subscription) || couple.premiumPayerId === user.id;
  const subscriberText =
    subscription?.willRenew === false ? t("couple.unpairKeepsPremium") : t("couple.unpairKeepsSubscription");
  return (
    <DestructiveDialog
      icon="heart-dislike"
      title={t("couple.unpairFromPartnerQuestion", { partnerName: couple.partner.displayName })}
      confirmLabel={t("couple.unpair")}
      isIrreversible
      isConfirmDisabled={archiveExport.state.phase === "downloading"}
      runAction={() => commands.dissolveCouple(couple.id)}
      onClose={onClose}
    >
      <ConsequenceList>
        <Consequence icon="albums" text={t("couple.unpairLosesData")} />
        <Consequence icon="trash" text={t("couple.unpairRetention", { dayCount: DISSOLVED_RETENTION_DAYS })} />
        {hasPremium && (
          <Consequence icon="sparkles" text={isSubscriber ? subscriberText : t("couple.unpairPartnerKeepsPremium")} />
        )}
      </ConsequenceList>
      <ExportControl {...archiveExport} label={t("export.exportNotesFirst")} variant="secondary" />
    </DestructiveDialog>
  );
}
