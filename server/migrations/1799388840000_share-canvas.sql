-- Up Migration

ALTER TABLE notes ADD COLUMN is_joint boolean NOT NULL DEFAULT false;
-- Incremented by every change to an element.
ALTER TABLE couples ADD COLUMN canvas_revision bigint NOT NULL DEFAULT 0;

-- An element is on the canvas while it has content and is not closed.
CREATE TABLE canvas_elements (
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  id uuid NOT NULL,
  author_id uuid NOT NULL,
  version integer NOT NULL,
  stack_index bigint NOT NULL,
  revision bigint NOT NULL,
  is_closed boolean NOT NULL DEFAULT false,
  -- The note that closed the element. The content stays, so that a cancellation of the note can restore it.
  note_id uuid,
  -- The one key of content.
  field text,
  -- Counted in couples.note_bytes.
  byte_size integer NOT NULL DEFAULT 0,
  content json,
  PRIMARY KEY (couple_id, id)
);
CREATE INDEX ON canvas_elements (couple_id, revision);
CREATE INDEX canvas_elements_visible_idx ON canvas_elements (couple_id) WHERE content IS NOT NULL AND NOT is_closed;
CREATE INDEX ON canvas_elements (note_id) WHERE note_id IS NOT NULL;

CREATE TABLE canvas_members (
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  user_id uuid NOT NULL,
  seen_revision bigint NOT NULL,
  seen_at timestamptz NOT NULL,
  -- When this member last invited the other.
  invited_at timestamptz,
  PRIMARY KEY (couple_id, user_id)
);

-- One row per open socket. Its instance renews expires_at, so a crash ends the visit too.
CREATE UNLOGGED TABLE canvas_visits (
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (couple_id, user_id, id)
);

-- A trigger, so that unpairing on an instance of version 1.0.0 also deletes the canvas.
CREATE FUNCTION delete_shared_canvas() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM canvas_elements WHERE couple_id = NEW.id;
  DELETE FROM canvas_members WHERE couple_id = NEW.id;
  DELETE FROM canvas_visits WHERE couple_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER couples_dissolved_canvas AFTER UPDATE OF dissolved_at ON couples
  FOR EACH ROW WHEN (NEW.dissolved_at IS NOT NULL) EXECUTE FUNCTION delete_shared_canvas();

-- Down Migration

UPDATE couples SET note_bytes = note_bytes - totals.byte_size
FROM (SELECT couple_id, sum(byte_size) AS byte_size FROM canvas_elements GROUP BY couple_id) totals
WHERE couples.id = totals.couple_id;
DROP FUNCTION delete_shared_canvas CASCADE;
DROP TABLE canvas_visits, canvas_members, canvas_elements;
ALTER TABLE couples DROP COLUMN canvas_revision;
ALTER TABLE notes DROP COLUMN is_joint;
