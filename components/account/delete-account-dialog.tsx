import type { ReactNode } from "react";

import { ManageSubscriptionButton } from "@/components/premium/manage-subscription-button";
import { useShowToast } from "@/components/ui/toast";
import { type ArchiveExportControls, useArchiveExport } from "@/hooks/use-archive-export";
import { useServices } from "@/hooks/use-services";
import { useSubscription } from "@/hooks/use-subscription";

import { Consequence, ConsequenceList } from "./consequence-list";
import { type AccountDialogProps, DestructiveDialog } from "./destructive-dialog";
import { ExportControl } from "./export-control";

type DeleteAccountDialogProps = AccountDialogProps & {
  /** Absent for an unpaired user, who has nothing to export. */
  archiveExport?: ArchiveExportControls;
};

export function DeleteAccountDialog({ archiveExport, onClose }: DeleteAccountDialogProps): ReactNode {
  const { account } = useServices();
  const showToast = useShowToast();
  const { data: subscription, isPending, isLoadingError } = useSubscription();
  return (
    <DestructiveDialog
      icon="trash"
      title="Delete your account?"
      confirmLabel="Delete account"
      isIrreversible
      isConfirmDisabled={isPending || archiveExport?.state.phase === "downloading"}
      runAction={() => account.deleteAccount().then(() => showToast("Your account was deleted"))}
      onClose={onClose}
    >
      <ConsequenceList>
        <Consequence
          icon="person-remove"
          text="Your account and every note you sent are erased right away, for good."
        />
        {archiveExport && (
          <Consequence
            icon="heart-dislike"
            text="Your pairing ends, and your partner also loses the notes, dates and plant that you share."
          />
        )}
        {subscription?.willRenew && (
          <Consequence icon="card" isWarning text="Your subscription keeps renewing unless you end it first." />
        )}
        {subscription?.willRenew === false && (
          <Consequence icon="sparkles" text="You lose the Premium time you have left." />
        )}
        {isLoadingError && (
          <Consequence icon="card" text="If you subscribe to Premium, cancel it first, or it keeps renewing." />
        )}
      </ConsequenceList>
      {subscription?.willRenew && <ManageSubscriptionButton subscription={subscription} label="End subscription" />}
      {archiveExport && <ExportControl {...archiveExport} label="Export notes first" variant="secondary" />}
    </DestructiveDialog>
  );
}

export function DeletePairedAccountDialog({ onClose }: AccountDialogProps): ReactNode {
  return <DeleteAccountDialog archiveExport={useArchiveExport()} onClose={onClose} />;
}
