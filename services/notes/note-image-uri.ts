import type { CoupleScope } from "@/services/context/CoupleScopeManager";
import { CancellationError } from "@/services/errors/errors";
import type { ImageVariant, SharedImage } from "@/services/images/NoteImageCache";

import type { ListedNote } from "./note-list";

/** An outbox note has only its original render, whatever `variant` is. */
export async function getNoteImageUri(
  { images, outbox }: CoupleScope,
  note: ListedNote,
  variant: ImageVariant,
  signal?: AbortSignal,
): Promise<string> {
  if (!note.outboxEntry)
    return variant === "thumbnail" ? images.getThumbnailUri(note, signal) : images.getImageUri(note, variant);
  const uri = await outbox.getRenderUri(note.id);
  if (uri === null) throw new CancellationError(`Note ${note.id} is no longer in the outbox`);
  return uri;
}

export async function getSharedNoteImage(scope: CoupleScope, note: ListedNote): Promise<SharedImage> {
  if (!note.outboxEntry) return scope.images.getSharedImage(note);
  return { uri: await getNoteImageUri(scope, note, "original"), mimeType: "image/png" };
}
