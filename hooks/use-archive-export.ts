import { useEffect, useMemo } from "react";

import { ArchiveExport, type ExportState } from "@/services/account/ArchiveExport";

import { useCouple } from "./use-couple";
import { useServices } from "./use-services";
import { useStore } from "./use-store";

export type ArchiveExportControls = {
  state: ExportState;
  shareArchive: () => Promise<void>;
  cancelDownload: () => void;
};

/** Unmounting cancels the download. */
export function useArchiveExport(): ArchiveExportControls {
  const services = useServices();
  const { cacheFiles } = useCouple().storage;
  const archiveExport = useMemo(() => new ArchiveExport(services, cacheFiles), [services, cacheFiles]);
  useEffect(() => () => archiveExport.cancelDownload(), [archiveExport]);
  return {
    state: useStore(archiveExport.state),
    shareArchive: () => archiveExport.shareArchive(),
    cancelDownload: () => archiveExport.cancelDownload(),
  };
}
