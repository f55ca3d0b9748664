import { Directory, File } from "expo-file-system";

import type { Bytes, WidgetCredential, WidgetSnapshot } from "@/services/platform";

/** In the App Group's container. iOS leaves it out of backups and may purge it; the app's next start restores it. */
export const SHARED_DIRECTORY_PATH = "Library/Caches/Widgets";

/** SnapshotTimelineProvider.swift uses the same paths. */
export const SHARED_FILE_PATHS = {
  credential: "credential.json",
  snapshot: "snapshot.json",
  /** The extension's latest response from `GET /widget/state`, which takes precedence over the snapshot. */
  response: "response.json",
  image: "note/image",
  entityTag: "note/etag",
} as const;

type SharedFile = keyof typeof SHARED_FILE_PATHS;

/** The fields that change without news from the server. */
const LOCAL_FIELDS: string[] = ["isNoteHidden", "chosenLanguage", "daysCount"] satisfies (keyof WidgetSnapshot)[];

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Writes `content` unless the file holds it already. Returns whether it wrote. */
function updateFile(file: File, content: string): boolean {
  if (file.exists && file.textSync() === content) return false;
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(content);
  return true;
}

/** The App Group files that the app shares with the iOS widget extension. Both processes write the image. */
export class SharedWidgetFiles {
  private readonly directory: Directory;

  /** `libraryDirectoryUri` is expo-widgets' `widgetsDirectory`, a child of the container. */
  constructor(private readonly libraryDirectoryUri: string) {
    this.directory = new Directory(libraryDirectoryUri, `../${SHARED_DIRECTORY_PATH}`);
  }

  /**
   * An app that starts offline repeats its old snapshot, which must not undo what
   * the extension has downloaded or deleted since, so each file is replaced only when the app's version of it changes.
   */
  async publishSnapshot(snapshot: WidgetSnapshot, readImage: (path: string) => Promise<Bytes | null>): Promise<void> {
    const { accountState, noteId, latestImagePath } = snapshot;
    if (accountState !== "paired") this.revokeAccess();
    const image = latestImagePath === null ? null : await readImage(latestImagePath);
    if (this.recordVersion("image", `${noteId} ${image !== null}`)) this.replaceImage(noteId, image);
    const serverFields = JSON.stringify(snapshot, (key, value: unknown) =>
      LOCAL_FIELDS.includes(key) ? undefined : value,
    );
    if (this.recordVersion("response", serverFields)) deleteEntry(this.getFile("response"));
    updateFile(this.getFile("snapshot"), JSON.stringify(snapshot));
  }

  /** Whether the extension has stored a note other than `noteId`, or has deleted that one. */
  hasOtherImage(noteId: string | null): boolean {
    const file = this.getFile("entityTag");
    return file.exists ? noteId === null || !file.textSync().includes(noteId) : noteId !== null;
  }

  /** Returns whether the stored credential changed. */
  storeCredential(credential: WidgetCredential): boolean {
    return updateFile(this.getFile("credential"), JSON.stringify(credential));
  }

  /** The credential is deleted first: the extension discards a download when it finds the credential missing. */
  revokeAccess(): void {
    deleteEntry(this.getFile("credential"));
    deleteEntry(this.getFile("response"));
    this.replaceImage(null, null);
  }

  /** Version 1.0.0 kept the image in a directory that backups include. */
  deleteLegacyFiles(): void {
    for (const path of ["../Library/Caches/widget-credential.json", "note.webp", "note.etag", "published.etag"])
      deleteEntry(new File(this.libraryDirectoryUri, path));
  }

  /** The directory also holds the extension's scaled copies. The tag is written last, and equals the server's `ETag`. */
  private replaceImage(noteId: string | null, image: Bytes | null): void {
    const imageFile = this.getFile("image");
    deleteEntry(imageFile.parentDirectory);
    if (!image) return;
    imageFile.parentDirectory.create({ intermediates: true, idempotent: true });
    imageFile.write(image);
    this.getFile("entityTag").write(`"${noteId}"`);
  }

  /** Returns whether `version` differs from the one recorded last for `name`. */
  private recordVersion(name: SharedFile, version: string): boolean {
    return updateFile(new File(this.directory, `${name}.published`), version);
  }

  private getFile(name: SharedFile): File {
    return new File(this.directory, SHARED_FILE_PATHS[name]);
  }
}
