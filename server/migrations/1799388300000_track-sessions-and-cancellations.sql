-- Up Migration

-- Null means created_at. Existing sessions count as used now, so that none expires because of this migration.
ALTER TABLE sessions ADD last_used_at timestamptz DEFAULT now(), ADD has_changed_password boolean NOT NULL DEFAULT false;
ALTER TABLE sessions ALTER last_used_at DROP DEFAULT;

-- Tells a phone why its token is refused. A row names no user, so it can outlive the account.
CREATE TABLE ended_sessions (
  token_hash text PRIMARY KEY,
  reason text NOT NULL,
  ended_at timestamptz NOT NULL
);

-- is_unused is true from registration until the account's first authenticated request.
ALTER TABLE users ADD is_unused boolean NOT NULL DEFAULT false, ADD ended_couple_id uuid;
UPDATE users SET ended_couple_id = ended.id
FROM (
  SELECT DISTINCT ON (member_id) member_id, id FROM couples, unnest(ARRAY[inviter_id, invitee_id]) member_id
  WHERE dissolved_at IS NOT NULL ORDER BY member_id, dissolved_at DESC
) ended
WHERE users.id = ended.member_id;

-- The most recent notes that were cancelled before they arrived, newest first.
ALTER TABLE couples ADD cancelled_note_ids uuid[] NOT NULL DEFAULT '{}';

-- Down Migration

ALTER TABLE couples DROP cancelled_note_ids;
ALTER TABLE users DROP is_unused, DROP ended_couple_id;
DROP TABLE ended_sessions;
ALTER TABLE sessions DROP last_used_at, DROP has_changed_password;
