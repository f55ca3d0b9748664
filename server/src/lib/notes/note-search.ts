import { getSearchableText, type SearchableNote } from "@lovesprig/core";

import { queryRow, queryRows, type Transaction } from "../../db";
import type { Context } from "../context";
import { runCoupleTransaction } from "../couple/couples";
import type { Member } from "../users/users";

/** Bounds the time for which the couple's row is locked. */
export const INDEX_BATCH_SIZE = 500;
/** Above the longest note of ordinary text. Normalisation can expand one character to 18. */
const MAX_INDEXED_LENGTH = 16_384;

const SELECT_IF_OUTDATED = "SELECT FROM couples WHERE id = $1 AND search_revision < revision";

const SELECT_CHANGES = `
  SELECT revision, texts, description, comment FROM notes
  WHERE couple_id = $1 AND revision > (SELECT search_revision FROM couples WHERE id = $1) AND deleted_at IS NULL
  ORDER BY revision LIMIT ${INDEX_BATCH_SIZE}`;

/** A null `$4` means that no change remains. */
const STORE_TEXTS = `
  WITH stored AS (
    INSERT INTO note_search_texts (couple_id, created_at, folded_text)
    SELECT $1, (SELECT created_at FROM notes WHERE couple_id = $1 AND revision = change.revision), folded_text
    FROM unnest($2::integer[], $3::text[]) change (revision, folded_text)
    ON CONFLICT (couple_id, created_at) DO UPDATE SET folded_text = excluded.folded_text
    WHERE note_search_texts.folded_text <> excluded.folded_text
  )
  UPDATE couples SET search_revision = coalesce($4, revision) WHERE id = $1`;

/** Resolves to whether changes may remain. */
async function indexBatch(transaction: Transaction, coupleId: string): Promise<boolean> {
  const notes = await queryRows<SearchableNote & { revision: number }>(transaction, SELECT_CHANGES, [coupleId]);
  const lastRevision = notes[INDEX_BATCH_SIZE - 1]?.revision;
  await queryRows(transaction, STORE_TEXTS, [
    coupleId,
    notes.map(({ revision }) => revision),
    notes.map((note) => getSearchableText(note).slice(0, MAX_INDEXED_LENGTH)),
    lastRevision,
  ]);
  return lastRevision !== undefined;
}

/**
 * Brings `note_search_texts` up to the couple's revision. It runs before a search, so sending a note costs nothing
 * more, and the notes that an earlier version stored need no migration.
 */
export async function updateSearchIndex(context: Context, member: Member): Promise<void> {
  const coupleId = member.couple.id;
  let isOutdated = (await queryRow(context.pool, SELECT_IF_OUTDATED, [coupleId])) !== null;
  while (isOutdated)
    isOutdated = await runCoupleTransaction(context, member, (transaction) => indexBatch(transaction, coupleId));
}
