import { randomUUID } from "node:crypto";
import { pino } from "pino";
import { expect, it, onTestFinished } from "vitest";

import { createReleasedDatabase } from "@/test/support/released-database";

import { createPool, queryRows } from "./index";
import { applyMigrations } from "./migrate";

async function upgradeDatabase(dataSql) {
  const database = await createReleasedDatabase(dataSql);
  const pool = createPool(database.url);
  onTestFinished(() => pool.end().then(database.drop));
  await applyMigrations(database.url, pino({ level: "silent" }));
  return pool;
}

it("keeps the premium of version 1.0.0, and separates its grants from its purchases", async () => {
  const pool = await upgradeDatabase(`
    INSERT INTO users (id, username, password_hash, recovery_key_hash, display_name, time_zone, created_at,
                       premium_until, premium_will_renew, billing_occurred_at)
    SELECT gen_random_uuid(), name, '', '', name, 'UTC', now(), premium_until::timestamptz, will_renew, occurred_at::timestamptz
    FROM (VALUES
      ('cancelled', '2021-03-01T00:00:00.000Z', false, '2020-03-01T00:00:00.000Z'),
      ('free', NULL, false, NULL),
      ('future', '2021-03-01T00:00:00.000Z', true, '2200-01-01T00:00:00.000Z'),
      ('granted', '2021-03-01T10:20:30.456Z', false, '2020-03-01T10:20:30.456Z'),
      ('renewing', '2021-03-01T10:20:30.456Z', true, '2020-03-01T10:20:30.456Z')
    ) account (name, premium_until, will_renew, occurred_at)`);

  const rows = await queryRows(
    pool,
    "SELECT username, premium_until, granted_until, billing_occurred_at <= now() FROM users ORDER BY username",
  );

  expect(rows.map(Object.values)).toEqual([
    ["cancelled", "2021-03-01T00:00:00.000Z", null, true],
    ["free", null, null, null],
    ["future", "2021-03-01T00:00:00.000Z", null, true],
    ["granted", null, "2021-03-01T10:20:30.456Z", null],
    ["renewing", "2021-03-01T10:20:30.456Z", null, true],
  ]);
});

it("counts the notes of version 1.0.0, and what their senders left in dissolved couples", async () => {
  const [userId, partnerId, formerPartnerId, coupleId, formerCoupleId] = Array.from({ length: 5 }, () => randomUUID());
  const pool = await upgradeDatabase(`
    INSERT INTO users (id, username, password_hash, recovery_key_hash, display_name, time_zone, created_at)
    SELECT id, id, '', '', 'Robin', 'UTC', now() FROM unnest('{${userId},${partnerId},${formerPartnerId}}'::uuid[]) id;
    INSERT INTO couples (id, inviter_id, invitee_id, invite_code, plant, created_at, dissolved_at) VALUES
      ('${coupleId}', '${userId}', '${partnerId}', 'AAAAAA', '{}', now(), NULL),
      ('${formerCoupleId}', '${formerPartnerId}', '${userId}', 'BBBBBB', '{}', now(), now());
    INSERT INTO notes (id, couple_id, sender_id, revision, ordinal, created_at, kind, render_key, background_style,
                       strokes, texts, description)
    SELECT gen_random_uuid(), couple_id::uuid, sender_id::uuid, ordinal, ordinal, to_timestamp(ordinal), 'drawing', 'key',
      'plain', '[1]', '[]', 'é'
    FROM (VALUES
      (1, '${coupleId}', '${userId}'), (2, '${coupleId}', '${partnerId}'),
      (1, '${formerCoupleId}', '${userId}'), (2, '${formerCoupleId}', '${formerPartnerId}')
    ) note (ordinal, couple_id, sender_id);
    INSERT INTO media (key, couple_id, uploader_id, content_type, byte_size, created_at, write_started_at) VALUES
      ('own', '${formerCoupleId}', '${userId}', 'image/png', 100, now(), now()),
      ('other', '${formerCoupleId}', '${formerPartnerId}', 'image/png', 2000, now(), now())`);

  expect(await queryRows(pool, "SELECT note_bytes, retained_bytes FROM couples WHERE id = $1", [coupleId])).toEqual([
    { note_bytes: "14", retained_bytes: "107" },
  ]);
});

it("keeps the rate limit counters of version 1.0.0", async () => {
  const pool = await upgradeDatabase("INSERT INTO rate_limits (key, points) VALUES ('limit:subject', 7)");
  expect(await queryRows(pool, "SELECT key, points FROM rate_limits")).toEqual([{ key: "limit:subject", points: 7 }]);
});
