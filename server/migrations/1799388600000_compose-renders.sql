-- Up Migration

-- Both are set for a render that has no file, and is composed of these two uploads of the same note.
-- An instance of version 1.0.0 answers 503 for such a key, so it never serves a partial picture.
ALTER TABLE media ADD COLUMN photo_key text, ADD COLUMN overlay_key text;

-- Down Migration

ALTER TABLE media DROP COLUMN photo_key, DROP COLUMN overlay_key;
