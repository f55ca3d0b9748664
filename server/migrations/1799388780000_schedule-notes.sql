-- Up Migration

-- A table of its own, so that no query of any version can show a waiting note to its recipient.
CREATE TABLE scheduled_notes (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Orders the notes that have the same time.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  deliver_at timestamptz NOT NULL,
  -- Equals deliver_at, unless a delivery has failed.
  attempt_at timestamptz NOT NULL,
  -- Counted in couples.note_bytes.
  byte_size integer NOT NULL,
  -- These media rows have a created_at of 'infinity', so the maintenance of version 1.0.0 does not expire them either.
  media_keys text[] NOT NULL,
  -- A Note of @lovesprig/core.
  note json NOT NULL,
  strokes json NOT NULL
);
CREATE INDEX ON scheduled_notes (attempt_at);
CREATE INDEX ON scheduled_notes (couple_id);
CREATE INDEX ON scheduled_notes (sender_id, deliver_at);

-- A trigger, so that unpairing on an instance of version 1.0.0 also deletes the notes. Their uploads expire at once.
CREATE FUNCTION delete_scheduled_notes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  WITH deleted AS (DELETE FROM scheduled_notes WHERE couple_id = NEW.id RETURNING media_keys)
  UPDATE media SET created_at = '-infinity' WHERE key = ANY(ARRAY(SELECT unnest(media_keys) FROM deleted));
  RETURN NULL;
END $$;
CREATE TRIGGER couples_dissolved AFTER UPDATE OF dissolved_at ON couples
  FOR EACH ROW WHEN (NEW.dissolved_at IS NOT NULL) EXECUTE FUNCTION delete_scheduled_notes();

-- Down Migration

UPDATE media SET created_at = '-infinity' WHERE created_at = 'infinity';
UPDATE couples SET note_bytes = note_bytes - totals.byte_size
FROM (SELECT couple_id, sum(byte_size) AS byte_size FROM scheduled_notes GROUP BY couple_id) totals
WHERE couples.id = totals.couple_id;
DROP FUNCTION delete_scheduled_notes CASCADE;
DROP TABLE scheduled_notes;
