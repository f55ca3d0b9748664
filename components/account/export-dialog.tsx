import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Dialog, DialogActions } from "@/components/ui/dialog";
import { useArchiveExport } from "@/hooks/use-archive-export";

import type { AccountDialogProps } from "./destructive-dialog";
import { ExportControl } from "./export-control";

/** Stays open under the share sheet: on iOS, dismissing it would dismiss the sheet too. */
export function ExportDialog({ onClose }: AccountDialogProps): ReactNode {
  const archiveExport = useArchiveExport();
  return (
    <Dialog
      icon="archive"
      title="Export your notes"
      message="One ZIP file with every note you’ve sent each other, older ones too, your dates and an album that opens in any browser."
      onClose={onClose}
    >
      <DialogActions>
        <ExportControl {...archiveExport} label="Export" />
        <Button label="Close" variant="text" onPress={onClose} />
      </DialogActions>
    </Dialog>
  );
}
