import { File } from "expo-file-system";

import type { Bytes, WidgetCredential } from "@/services/platform";

/** Relative to `widgetsDirectory`, a child of the App Group's container. NoteTimelineProvider.swift uses the first three. */
export const SHARED_FILE_PATHS = {
  // iOS creates this directory with the container and leaves it out of backups. Every sync restores a purged file.
  credential: "../Library/Caches/widget-credential.json",
  image: "note.webp",
  entityTag: "note.etag",
  publishedEntityTag: "published.etag",
} as const;

type SharedFile = keyof typeof SHARED_FILE_PATHS;

/** Equals the `ETag` of `GET /widget/note`, so that the extension does not download an image that the app stored. */
function getEntityTag(noteId: string | null): string | null {
  return noteId && `"${noteId}"`;
}

/** The App Group files that the app shares with the iOS widget extension. Both processes write the image. */
export class SharedNoteFiles {
  constructor(private readonly directoryUri: string) {}

  getImageUri(): string {
    return this.getFile("image").uri;
  }

  /** Whether `noteId` is the note that the app stored last, regardless of what the extension has stored since. */
  isPublished(noteId: string | null): boolean {
    return this.readText("publishedEntityTag") === getEntityTag(noteId);
  }

  hasExtensionChangedImage(): boolean {
    return this.readText("entityTag") !== this.readText("publishedEntityTag");
  }

  /** The tags are written last, so that either process replaces a partly written image. */
  publishImage(noteId: string | null, image: Bytes | null): void {
    const entityTag = image && getEntityTag(noteId);
    this.writeFile("entityTag", null);
    this.writeFile("image", image);
    this.writeFile("entityTag", entityTag);
    this.writeFile("publishedEntityTag", entityTag);
  }

  /** Returns whether the stored credential changed. */
  storeCredential(credential: WidgetCredential): boolean {
    const content = JSON.stringify(credential);
    if (content === this.readText("credential")) return false;
    this.writeFile("credential", content);
    return true;
  }

  /** The credential is deleted first: the extension discards a download when it finds the credential missing. */
  deleteFiles(): void {
    this.writeFile("credential", null);
    this.publishImage(null, null);
  }

  private getFile(name: SharedFile): File {
    return new File(this.directoryUri, SHARED_FILE_PATHS[name]);
  }

  private readText(name: SharedFile): string | null {
    const file = this.getFile(name);
    return file.exists ? file.textSync() : null;
  }

  /** A null `content` deletes the file. */
  private writeFile(name: SharedFile, content: string | Bytes | null): void {
    const file = this.getFile(name);
    if (content !== null) file.write(content);
    else if (file.exists) file.delete();
  }
}
