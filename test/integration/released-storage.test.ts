import { randomUUID } from "node:crypto";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, it, onTestFinished } from "vitest";

import { hashSecret } from "@/server/src/lib/security/secrets";
import { createDrawingPng } from "@/test/support/images";
import { createReleasedDatabase } from "@/test/support/released-database";
import { callApi, sendNote, startTestServer } from "@/test/support/test-server";

// The rows and the file below are what format version 1 wrote. Never update them: add a migration instead.
it("serves the database and media of format version 1, and continues them", async () => {
  const [userId, partnerId, coupleId, noteId, lockedNoteId, renderKey, token] = Array.from({ length: 7 }, () =>
    randomUUID(),
  );
  const strokes = [{ color: "#E5322D", width: 12, points: [[0.2, 0.4]] }];
  const texts = [{ text: "hi", x: 0.5, y: 0.5, scale: 1, color: "#222222" }];
  const createdAt = new Date().toISOString();
  const plant = {
    name: "Fern",
    health: 100,
    updatedAt: createdAt,
    growthPoints: 60,
    lastNoteAt: createdAt,
    activityByMemberId: {},
  };
  const render = await createDrawingPng();
  const database = await createReleasedDatabase(`
    INSERT INTO users (id, username, password_hash, recovery_key_hash, display_name, time_zone, created_at)
    SELECT id, id, '', '', 'Robin', 'UTC', now() FROM unnest('{${userId},${partnerId}}'::uuid[]) id;
    INSERT INTO sessions (token_hash, user_id, created_at) VALUES ('${hashSecret(token)}', '${userId}', now());
    INSERT INTO couples (id, inviter_id, invitee_id, invite_code, plant, revision, last_note_ordinal, created_at)
    VALUES ('${coupleId}', '${userId}', '${partnerId}', 'AAAAAA', '${JSON.stringify(plant)}', 3, 3, now());
    UPDATE users SET couple_id = '${coupleId}';
    INSERT INTO notes (id, couple_id, sender_id, revision, ordinal, tombstone_ordinal, created_at, deleted_at)
    VALUES (gen_random_uuid(), '${coupleId}', '${userId}', 1, 1, 1, '2020-01-01', '2020-01-01');
    INSERT INTO notes (id, couple_id, sender_id, revision, ordinal, created_at, kind, render_key, background_style,
                       strokes, texts)
    SELECT id::uuid, '${coupleId}', '${userId}', ordinal, ordinal, created_at::timestamptz, 'drawing', '${renderKey}',
      'lined', '${JSON.stringify(strokes)}', '${JSON.stringify(texts)}'
    FROM (VALUES ('${lockedNoteId}', 2, '2020-01-02'), ('${noteId}', 3, '${createdAt}')) note (id, ordinal, created_at);
    INSERT INTO media (key, couple_id, uploader_id, note_id, content_type, byte_size, created_at, write_started_at)
    VALUES ('${renderKey}', '${coupleId}', '${userId}', '${noteId}', 'image/png', ${render.length}, now(), now())`);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "lovesprig-media-"));
  onTestFinished(async () => void (await Promise.all([database.drop(), rm(mediaDirectory, { recursive: true })])));
  const filePath = path.join(mediaDirectory, renderKey.slice(0, 2), renderKey);
  await mkdir(path.dirname(filePath));
  await writeFile(filePath, render);
  const server = await startTestServer({
    environment: { DATABASE_URL: database.url, LOVESPRIG_MEDIA_DIRECTORY: mediaDirectory },
  });
  onTestFinished(() => server.stop());
  const caller = { url: server.url, token, coupleId };

  expect(await callApi(caller, "GET /notes")).toMatchObject({ notes: [{ id: noteId }], lockedNoteCount: 1 });
  expect((await callApi(caller, `GET /notes/${noteId}`)).note).toMatchObject({
    strokes,
    texts,
    backgroundStyle: "lined",
    contentVersion: 1,
  });
  expect(render.equals(await callApi(caller, `GET /media/${renderKey}`))).toBe(true);
  expect((await callApi(caller, "GET /plant")).plant).toMatchObject({ name: "Fern", growthPoints: 60 });

  await callApi(caller, `DELETE /notes/${lockedNoteId}`);
  await sendNote(caller);
  expect(await callApi(caller, "GET /notes")).toMatchObject({
    notes: [{ senderId: userId }, { id: noteId }],
    lockedNoteCount: 0,
  });
});
