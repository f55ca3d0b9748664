import type { Instant, VariantWidth } from "@lovesprig/core";

import { assertNoteUnlocked } from "./notes";
import { queryRow } from "../../db";
import { createNotFoundError } from "../../errors";
import type { Context } from "../context";
import { readOriginal } from "../media/files";
import { readVariant, VARIANT_CONTENT_TYPE } from "../media/variants";
import type { Member } from "../users/users";

type MediaRow = { coupleId: string; uploaderId: string; contentType: string } & (
  { noteId: null; noteCreatedAt: null } | { noteId: string; noteCreatedAt: Instant }
);

/** An upload is readable by its uploader until a note claims it, and then by whoever can read that note. */
export async function downloadMedia(
  context: Context,
  member: Member,
  key: string,
  width: VariantWidth | undefined,
): Promise<{ bytes: Buffer; contentType: string }> {
  const { pool, clock } = context;
  const media = await queryRow<MediaRow>(
    pool,
    `SELECT couple_id AS "coupleId", uploader_id AS "uploaderId", content_type AS "contentType", note_id AS "noteId",
       (SELECT created_at FROM notes WHERE id = media.note_id) AS "noteCreatedAt"
     FROM media WHERE key = $1`,
    [key],
  );
  if (media?.coupleId !== member.couple.id) throw createNotFoundError("image", "key");
  if (media.noteId !== null) {
    await assertNoteUnlocked(pool, member, { id: media.noteId, createdAt: media.noteCreatedAt }, clock.getNow());
  } else if (media.uploaderId !== member.user.id) {
    throw createNotFoundError("image", "key");
  }
  return width
    ? { bytes: await readVariant(context, key, width), contentType: VARIANT_CONTENT_TYPE }
    : { bytes: await readOriginal(context, key), contentType: media.contentType };
}
