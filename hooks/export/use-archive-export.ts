import { useEffect, useMemo } from "react";

import { useCoupleScope } from "@/hooks/couple/use-couple-scope";
import { useServices } from "@/hooks/services/use-services";
import { runWithoutModals } from "@/hooks/ui/use-modal-presentation";
import { useStore } from "@/hooks/ui/use-store";
import { ArchiveExport, type ExportState } from "@/services/export/ArchiveExport";

export type ArchiveExportControls = {
  state: ExportState;
  shareArchive: () => Promise<void>;
  cancelDownload: () => void;
};

/** Unmounting cancels the download. */
export function useArchiveExport(): ArchiveExportControls {
  const services = useServices();
  const { cacheFiles } = useCoupleScope().storage;
  const archiveExport = useMemo(
    () =>
      new ArchiveExport(services, cacheFiles, (uri, mimeType) =>
        runWithoutModals(async () => {
          // The sheet would show above the lock screen. The dialog offers Share after unlocking.
          if (!services.appLock.isLocked.getValue()) await services.platform.sharing.shareFile(uri, mimeType);
        }),
      ),
    [services, cacheFiles],
  );
  useEffect(() => () => archiveExport.cancelDownload(), [archiveExport]);
  return {
    state: useStore(archiveExport.state),
    shareArchive: () => archiveExport.shareArchive(),
    cancelDownload: () => archiveExport.cancelDownload(),
  };
}
