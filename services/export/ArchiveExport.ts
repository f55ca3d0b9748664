import { getCalendarDate } from "@lovesprig/core";
import { getActiveLocale } from "@lovesprig/locales";

import { Store } from "@/services/async/Store";
import type { ServiceContext } from "@/services/context/service-context";
import type { FileStorage, Sharing } from "@/services/platform";

const EXPORT_DIRECTORY = "export";

export type ExportState =
  | { phase: "idle" }
  | { phase: "downloading" | "ready"; receivedByteCount: number }
  | { phase: "failed"; error: unknown };

/** `dataVersion` identifies the couple's data at the start of the download. */
type Archive = { path: string; receivedByteCount: number; dataVersion: string };

/** Downloads the couple's archive and passes it to the share sheet. At most one archive is kept in `files`. */
export class ArchiveExport {
  readonly state = new Store<ExportState>({ phase: "idle" });
  private archive: Archive | null = null;
  private controller: AbortController | null = null;

  constructor(
    private readonly context: Pick<ServiceContext, "api" | "platform" | "cache">,
    private readonly files: FileStorage,
    private readonly shareFile: Sharing["shareFile"],
  ) {}

  /**
   * Reuses a download that is still current, because the server limits exports per hour. The file is not deleted
   * afterwards: on Android the receiving app can read it after the share sheet has closed. Never rejects.
   */
  async shareArchive(): Promise<void> {
    if (this.controller) return;
    const { signal } = (this.controller = new AbortController());
    try {
      const isCurrent =
        this.archive?.dataVersion === this.getDataVersion() && (await this.files.getFileUri(this.archive.path));
      if (!this.archive || !isCurrent) this.archive = await this.downloadArchive(signal);
      const { path, receivedByteCount } = this.archive;
      const uri = await this.files.getFileUri(path);
      if (!uri) throw new Error(`The downloaded archive ${path} does not exist`);
      this.state.setValue({ phase: "ready", receivedByteCount });
      if (!signal.aborted) await this.shareFile(uri, "application/zip");
    } catch (error) {
      this.state.setValue(signal.aborted ? { phase: "idle" } : { phase: "failed", error });
    } finally {
      this.controller = null;
    }
  }

  cancelDownload(): void {
    this.controller?.abort();
  }

  private getDataVersion(): string {
    const { profile, feed, plant, milestones } = this.context.cache.getData();
    return JSON.stringify([profile, feed?.syncCursor, plant?.name, milestones, getActiveLocale().formatTag]);
  }

  private async downloadArchive(signal: AbortSignal): Promise<Archive> {
    const { api, platform } = this.context;
    const today = getCalendarDate(platform.clock.getNow(), platform.clock.getTimeZone());
    const archive = {
      path: `${EXPORT_DIRECTORY}/lovesprig-${today}.zip`,
      receivedByteCount: 0,
      dataVersion: this.getDataVersion(),
    };
    const onProgress = (receivedByteCount: number): void => {
      archive.receivedByteCount = receivedByteCount;
      this.state.setValue({ phase: "downloading", receivedByteCount });
    };
    onProgress(0);
    await this.files.deletePath(EXPORT_DIRECTORY);
    const target = api.getRequestTarget("/export");
    const headers = { ...target.headers, "Accept-Language": getActiveLocale().formatTag };
    await this.files.downloadFile(archive.path, { ...target, headers, signal, onProgress });
    return archive;
  }
}
