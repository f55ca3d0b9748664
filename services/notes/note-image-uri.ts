import { CancellationError } from "@/services/api/errors";
import type { CoupleScope } from "@/services/couple/CoupleScopeManager";
import type { ImageVariant } from "@/services/couple/NoteImageCache";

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
