-- Up Migration

-- A StreakHistory of @lovesprig/core. It is not part of `plant`, which an instance of version 1.0 replaces whole.
ALTER TABLE couples ADD streak_history jsonb NOT NULL DEFAULT '{"segments": [], "bestDayCount": 0}';

WITH zones AS MATERIALIZED (
  SELECT DISTINCT ON (lower(name)) name FROM pg_timezone_names
), members AS MATERIALIZED (
  -- A zone that PostgreSQL lacks counts as the one whose days end last.
  SELECT users.id, users.couple_id, coalesce(zones.name, 'Etc/GMT+12') AS time_zone,
    couples.plant -> 'activityByMemberId' -> users.id::text AS activity
  FROM users JOIN couples ON couples.id = users.couple_id LEFT JOIN zones ON lower(zones.name) = lower(users.time_zone)
), streaks AS (
  SELECT couple_id, array_agg(time_zone) AS time_zones,
    max((activity #>> '{streak,dayCount}')::integer) AS day_count,
    max((activity #>> '{streak,lastDate}')::date) AS covered_date,
    max(((activity ->> 'lastSentAt')::timestamptz AT TIME ZONE time_zone)::date) AS last_date
  FROM members GROUP BY couple_id
), note_dates AS (
  SELECT DISTINCT members.couple_id, members.id, (notes.created_at AT TIME ZONE time_zone)::date AS date
  FROM members JOIN notes USING (couple_id)
), best_streaks AS (
  -- Consecutive dates have the same difference from their rank.
  SELECT couple_id, max(day_count) AS day_count FROM (
    SELECT couple_id, count(*) AS day_count
    FROM (SELECT *, date - (row_number() OVER (PARTITION BY id ORDER BY date))::integer AS origin FROM note_dates) ranked
    GROUP BY couple_id, id, origin
  ) runs GROUP BY couple_id
)
UPDATE couples SET streak_history = jsonb_build_object(
  'bestDayCount', greatest(streaks.day_count, best_streaks.day_count),
  'segments', jsonb_build_array(jsonb_build_object(
    'dayCount', streaks.day_count,
    'startedAt', '1970-01-01T00:00:00.000Z',
    'lastDate', to_char(last_date, 'YYYY-MM-DD'),
    'coveredDate', to_char(covered_date, 'YYYY-MM-DD'),
    'expiresAt', (
      SELECT to_char(max((covered_date + 2)::timestamp AT TIME ZONE time_zone) AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
      FROM unnest(time_zones) time_zone
    )
  ))
)
FROM streaks LEFT JOIN best_streaks USING (couple_id)
WHERE couples.id = streaks.couple_id AND streaks.day_count IS NOT NULL;

-- Down Migration

ALTER TABLE couples DROP streak_history;
