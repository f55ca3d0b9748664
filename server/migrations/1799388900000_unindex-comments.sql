-- Up Migration

-- A removed comment must not stay in the index. The next search indexes the note again.
CREATE TRIGGER notes_comment_changed AFTER UPDATE OF comment ON notes
  FOR EACH ROW WHEN (OLD.comment IS NOT NULL AND OLD.comment IS DISTINCT FROM NEW.comment)
  EXECUTE FUNCTION delete_note_search_text();

-- Down Migration

DROP TRIGGER notes_comment_changed ON notes;
