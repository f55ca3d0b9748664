-- Up Migration

-- reply_to_id has no foreign key: a deleted note keeps its row, and a couple's rows are removed together.
ALTER TABLE notes ADD reply_to_id uuid, ADD comment text, ADD commented_at timestamptz, ADD liked_at timestamptz;
-- Makes a deletion fail on an instance that would leave the comment behind. No existing row can violate it.
ALTER TABLE notes ADD CONSTRAINT notes_comment_check CHECK (deleted_at IS NULL OR comment IS NULL) NOT VALID;

-- Down Migration

ALTER TABLE notes DROP reply_to_id, DROP comment, DROP commented_at, DROP liked_at;
