-- Up Migration

CREATE INDEX notes_kind_idx ON notes (kind, couple_id, created_at);
CREATE INDEX notes_liked_idx ON notes (couple_id, created_at) WHERE liked;

-- The folded texts of each note. The server folds them, because the database's locale and encoding can be any.
-- Narrow rows keep a search from reading strokes.
CREATE TABLE note_search_texts (
  couple_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  folded_text text NOT NULL,
  PRIMARY KEY (couple_id, created_at),
  FOREIGN KEY (couple_id, created_at) REFERENCES notes (couple_id, created_at) ON DELETE CASCADE ON UPDATE CASCADE
);
-- note_search_texts reflects every change of the couple up to this revision.
ALTER TABLE couples ADD search_revision integer NOT NULL DEFAULT 0;

-- A trigger, so that a deletion by an instance of version 1.0.0 also removes the text.
CREATE FUNCTION delete_note_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM note_search_texts WHERE couple_id = NEW.couple_id AND created_at = NEW.created_at;
  RETURN NULL;
END $$;
CREATE TRIGGER notes_deleted AFTER UPDATE OF deleted_at ON notes
  FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION delete_note_search_text();

-- Down Migration

DROP FUNCTION delete_note_search_text CASCADE;
ALTER TABLE couples DROP search_revision;
DROP TABLE note_search_texts;
DROP INDEX notes_kind_idx, notes_liked_idx;
