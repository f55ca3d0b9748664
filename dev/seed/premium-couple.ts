import { addCalendarDays, addCalendarYears, getCalendarDate, HOUR_MS, type MilestoneFields } from "@lovesprig/core";
import { randomUUID } from "node:crypto";

import { renderNote } from "./render-note";
import { getSampleDrawing } from "./sample-drawings";
import { createSamplePhotos, type SampleNote } from "./sample-photos";
import { sendDrawing } from "./send-drawing";
import { createTestAccount, deleteTestAccounts } from "./test-accounts";
import { queryRows } from "../../server/src/db";
import type { Context } from "../../server/src/lib/context";
import { grantPremium } from "../../server/src/lib/premium/billing";
import type { RunningServer } from "../../server/src/server";
import { callApi, pairAccounts, type TestMember } from "../../test/support/api-requests";
import { PREMIUM_LOGINS } from "../test-logins";

const NOTE_COUNT = 600;
/** Below a day, so the streak is unbroken and every day has a note for "On this day". */
const NOTE_INTERVAL_MS = 17.3 * HOUR_MS;
const DRAWING_COUNT = 29;
const PHOTO_INTERVAL = 13;
const HEART_INTERVAL = 5;
const PREMIUM_DAY_COUNT = 3650;

const INSERT_MEDIA = `
  WITH couple AS (UPDATE couples SET media_bytes = media_bytes + $5::integer WHERE id = $2)
  INSERT INTO media (key, couple_id, uploader_id, content_type, byte_size, created_at, write_started_at)
  VALUES ($1, $2, $3, $4, $5, $6, $6)`;

/** Each partner's latest note stays unseen. */
const ADD_REACTIONS = `
  UPDATE notes SET seen_at = created_at, liked = ordinal % ${HEART_INTERVAL} = 0
  WHERE couple_id = $1 AND ordinal <= ${NOTE_COUNT - 2}`;

function listMilestones(today: string): MilestoneFields[] {
  const getDate = (dayCount: number, yearCount = 0): string =>
    addCalendarYears(addCalendarDays(today, dayCount), yearCount);
  return [
    { kind: "anniversary", title: "The day we met", date: getDate(-1000), remindYearly: true },
    { kind: "birthday", title: "Kai’s birthday", date: getDate(1, -31), remindYearly: true },
    { kind: "birthday", title: "Inês’s birthday", date: getDate(142, -28), remindYearly: true },
    { kind: "countdown", title: "Our next visit", date: getDate(42), remindYearly: false },
    { kind: "countdown", title: "A week in Porto", date: getDate(-64), remindYearly: false },
  ];
}

/** Skips the validation of an upload, which would decode the same few images hundreds of times. */
async function storeImage(
  { pool, mediaStore, clock }: Context,
  { user, coupleId }: TestMember,
  bytes: Buffer,
  contentType: string,
): Promise<string> {
  const key = randomUUID();
  await queryRows(pool, INSERT_MEDIA, [key, coupleId, user.id, contentType, bytes.length, clock.getNow()]);
  await mediaStore.writeFile(key, bytes);
  return key;
}

async function sendNotes(context: Context, partners: TestMember[], startMs: number): Promise<void> {
  const photos = await createSamplePhotos();
  const drawings: SampleNote[] = [];
  for (let index = 0; index < DRAWING_COUNT; index += 1) {
    const content = getSampleDrawing(index);
    drawings.push({ content, render: await renderNote(content) });
  }
  for (let ordinal = 1; ordinal <= NOTE_COUNT; ordinal += 1) {
    const sender = partners[ordinal % partners.length]!;
    const samples = ordinal % PHOTO_INTERVAL === 0 ? photos : drawings;
    const { content, render, photo } = samples[ordinal % samples.length]!;
    const renderKey = await storeImage(context, sender, render, "image/png");
    const imageKey = photo ? await storeImage(context, sender, photo, "image/jpeg") : null;
    await sendDrawing(
      context,
      sender,
      { ...content, renderKey, imageKey },
      new Date(startMs + ordinal * NOTE_INTERVAL_MS),
    );
  }
}

/** Creates a premium couple with 14 months of notes. It first removes what an interrupted run left. */
export async function seedPremiumCouple(server: RunningServer, password: string): Promise<[TestMember, TestMember]> {
  const { context } = server;
  const now = context.clock.getNow();
  const startMs = now.getTime() - NOTE_COUNT * NOTE_INTERVAL_MS - HOUR_MS;
  const [inviter, invitee] = PREMIUM_LOGINS;
  await deleteTestAccounts(server, PREMIUM_LOGINS);
  const partners = await pairAccounts(
    await createTestAccount(server, inviter, password),
    await createTestAccount(server, invitee, password),
  );
  const [author] = partners;
  await queryRows(context.pool, "UPDATE couples SET created_at = $2 WHERE id = $1", [
    author.coupleId,
    new Date(startMs),
  ]);
  await sendNotes(context, partners, startMs);
  await queryRows(context.pool, ADD_REACTIONS, [author.coupleId]);
  // At this pace, health decays slightly faster than the notes restore it.
  await queryRows(context.pool, "UPDATE couples SET plant = plant || $2 WHERE id = $1", [
    author.coupleId,
    { health: 90 },
  ]);
  await grantPremium(context, inviter.username, PREMIUM_DAY_COUNT);
  await callApi(author, "PUT /plant", { name: "Olive", potDesign: "porcelain" });
  for (const fields of listMilestones(getCalendarDate(now, author.user.timeZone)))
    await callApi(author, "POST /milestones", { id: randomUUID(), ...fields });
  return partners;
}
