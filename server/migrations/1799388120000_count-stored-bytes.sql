-- Up Migration

-- The sum of notes.byte_size.
ALTER TABLE couples ADD COLUMN note_bytes bigint NOT NULL DEFAULT 0;
-- The size of the notes and uploads that the members left in earlier couples, until those are purged.
ALTER TABLE couples ADD COLUMN retained_bytes bigint NOT NULL DEFAULT 0;
-- The UTF-8 size of strokes, texts and description.
ALTER TABLE notes ADD COLUMN byte_size integer NOT NULL DEFAULT 0;

UPDATE notes
SET byte_size = octet_length(strokes::text) + octet_length(texts::text) + coalesce(octet_length(description), 0)
WHERE deleted_at IS NULL;

UPDATE couples SET
  note_bytes = (SELECT coalesce(sum(byte_size), 0) FROM notes WHERE couple_id = couples.id),
  retained_bytes = (
    SELECT coalesce(sum(byte_size), 0) FROM notes WHERE sender_id IN (inviter_id, invitee_id) AND couple_id <> couples.id
  ) + (
    SELECT coalesce(sum(byte_size), 0) FROM media WHERE uploader_id IN (inviter_id, invitee_id) AND couple_id <> couples.id
  )
WHERE dissolved_at IS NULL;

-- Down Migration

ALTER TABLE notes DROP COLUMN byte_size;
ALTER TABLE couples DROP COLUMN note_bytes, DROP COLUMN retained_bytes;
