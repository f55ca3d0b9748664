import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import type { AccountDialogProps } from "@/components/forms/destructive-dialog";
import { Button } from "@/components/ui/button";
import { Dialog, DialogActions } from "@/components/ui/dialog";
import { useArchiveExport } from "@/hooks/export/use-archive-export";

import { ExportControl } from "./export-control";

export function ExportDialog({ onClose }: AccountDialogProps): ReactNode {
  const archiveExport = useArchiveExport();
  return (
    <Dialog icon="archive" title={t("export.exportYourNotes")} message={t("export.explanation")} onClose={onClose}>
      <DialogActions>
        <ExportControl {...archiveExport} label={t("export.export")} />
        <Button label={t("common.close")} variant="text" onPress={onClose} />
      </DialogActions>
    </Dialog>
  );
}
