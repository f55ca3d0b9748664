import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { ExportControl } from "@/components/export/export-control";
import { Consequence, ConsequenceList } from "@/components/forms/consequence-list";
import { DestructiveDialog, type AccountDialogProps } from "@/components/forms/destructive-dialog";
import { ManageSubscriptionButton } from "@/components/premium/manage-subscription-button";
import { useAccountCommands } from "@/hooks/account/use-account";
import { useArchiveExport, type ArchiveExportControls } from "@/hooks/export/use-archive-export";
import { useSubscription } from "@/hooks/premium/use-subscription";
import { useShowToast } from "@/hooks/ui/use-show-toast";

type DeleteAccountDialogProps = AccountDialogProps & {
  /** Absent for an unpaired user, who has nothing to export. */
  archiveExport?: ArchiveExportControls;
};

export function DeleteAccountDialog({ archiveExport, onClose }: DeleteAccountDialogProps): ReactNode {
  const account = useAccountCommands();
  const showToast = useShowToast();
  const { data: subscription, isPending, isLoadingError } = useSubscription();
  return (
    <DestructiveDialog
      icon="trash"
      title={t("account.deleteYourAccountQuestion")}
      confirmLabel={t("common.deleteAccount")}
      isIrreversible
      isConfirmDisabled={isPending || archiveExport?.state.phase === "downloading"}
      runAction={() => account.deleteAccount().then(() => showToast(t("account.yourAccountWasDeleted")))}
      onClose={onClose}
    >
      <ConsequenceList>
        <Consequence icon="person-remove" text={t("account.deletionErasesNotes")} />
        {archiveExport && <Consequence icon="heart-dislike" text={t("account.deletionEndsPairing")} />}
        {subscription?.willRenew && <Consequence icon="card" isWarning text={t("account.deletionKeepsRenewal")} />}
        {subscription?.willRenew === false && <Consequence icon="sparkles" text={t("account.deletionEndsPremium")} />}
        {isLoadingError && <Consequence icon="card" text={t("account.deletionSubscriptionUnknown")} />}
      </ConsequenceList>
      {subscription?.willRenew && (
        <ManageSubscriptionButton subscription={subscription} label={t("account.endSubscription")} />
      )}
      {archiveExport && <ExportControl {...archiveExport} label={t("export.exportNotesFirst")} variant="secondary" />}
    </DestructiveDialog>
  );
}

export function DeletePairedAccountDialog({ onClose }: AccountDialogProps): ReactNode {
  return <DeleteAccountDialog archiveExport={useArchiveExport()} onClose={onClose} />;
}
