-- Up Migration

-- contentVersion and the content fields that have no column. Null for content version 1.
ALTER TABLE notes ADD COLUMN additional_content json;
-- Makes a deletion fail on an instance that would leave this content behind. No existing row can violate it.
ALTER TABLE notes ADD CONSTRAINT notes_additional_content_check
  CHECK (deleted_at IS NULL OR additional_content IS NULL) NOT VALID;

-- tombstone_ordinal is no longer maintained. Instances of version 1.0.0 still select it during a rolling upgrade.
ALTER TABLE notes DROP CONSTRAINT notes_check;

-- Down Migration

UPDATE notes SET tombstone_ordinal = ranked.ordinal
FROM (
  SELECT id, row_number() OVER (PARTITION BY couple_id ORDER BY created_at) AS ordinal
  FROM notes WHERE deleted_at IS NOT NULL
) ranked WHERE notes.id = ranked.id;
ALTER TABLE notes ADD CONSTRAINT notes_check CHECK ((deleted_at IS NULL) = (tombstone_ordinal IS NULL));
ALTER TABLE notes DROP COLUMN additional_content;
