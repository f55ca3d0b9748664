import { hash } from "@node-rs/argon2";
import { randomUUID } from "node:crypto";
import { expect, it, onTestFinished } from "vitest";

import { createReleasedDatabase } from "@/test/support/released-database";
import { callApi, sendNote, startTestServer } from "@/test/support/test-server";

const [SYDNEY_ID, LONDON_ID, COUPLE_ID] = [randomUUID(), randomUUID(), randomUUID()];
const LAST_NOTE_AT = "2027-01-17T09:00:00.000Z";
const RELEASED_PLANT = {
  name: "Fern",
  health: 80,
  updatedAt: LAST_NOTE_AT,
  growthPoints: 140,
  lastNoteAt: LAST_NOTE_AT,
  activityByMemberId: {
    [SYDNEY_ID]: { lastSentAt: LAST_NOTE_AT, streak: { dayCount: 7, lastDate: "2027-01-17" } },
    [LONDON_ID]: { lastSentAt: null, streak: { dayCount: 1, lastDate: "2027-01-17" } },
  },
};

it.each([
  ["europe/london", "2027-01-19T00:00:00.000Z"],
  // ICU knows this alias of Asia/Tokyo, and PostgreSQL's zone database does not.
  ["JST", "2027-01-19T12:00:00.000Z"],
])("continues the larger streak that version 1.0.0 stored, with a partner in %s", async (timeZone, streakExpiresAt) => {
  const passwordHash = await hash("it’s ours");
  const database = await createReleasedDatabase(`
    INSERT INTO users (id, username, password_hash, recovery_key_hash, display_name, time_zone, created_at) VALUES
      ('${SYDNEY_ID}', 'sydney', '${passwordHash}', '', 'Sydney', 'Australia/Sydney', now()),
      ('${LONDON_ID}', 'london', '${passwordHash}', '', 'London', '${timeZone}', now());
    INSERT INTO couples (id, inviter_id, invitee_id, invite_code, plant, created_at)
    VALUES ('${COUPLE_ID}', '${SYDNEY_ID}', '${LONDON_ID}', 'KB27AC', '${JSON.stringify(RELEASED_PLANT)}', now());
    UPDATE users SET couple_id = '${COUPLE_ID}'`);
  onTestFinished(database.drop);
  const server = await startTestServer({ environment: { DATABASE_URL: database.url } });
  onTestFinished(server.stop);
  server.clock.setNow("2027-01-18T18:00:00Z");
  const session = await callApi(server, "POST /auth/session", { username: "london", password: "it's ours" });
  const member = { ...session, url: server.url, coupleId: COUPLE_ID };

  expect((await callApi(member, "GET /plant")).plant).toMatchObject({
    name: "Fern",
    growthPoints: 140,
    streakDays: 7,
    bestStreakDays: 7,
    streakExpiresAt,
  });
  await sendNote(member);
  expect((await callApi(member, "GET /plant")).plant.streakDays).toBe(8);
});
