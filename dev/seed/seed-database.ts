import { addCalendarDays, addCalendarYears, getCalendarDate, HOUR_MS, type MilestoneFields } from "@lovesprig/core";
import { randomUUID } from "node:crypto";

import { getSampleDrawing } from "./sample-drawings";
import { sendDrawing } from "./send-drawing";
import { createTestAccount, deleteTestAccounts } from "./test-accounts";
import type { RunningServer } from "../../server/src/server";
import { callApi, pairAccounts, type TestMember } from "../../test/support/api-requests";
import type { OffsetClock } from "../server/OffsetClock";
import { PAIRED_LOGINS, TEST_LOGIN_PASSWORD, UNPAIRED_LOGINS } from "../test-logins";

type Partners = [TestMember, TestMember];

function listAges(firstAgeHours: number, intervalHours: number, noteCount: number): number[] {
  return Array.from({ length: noteCount }, (_, index) => (firstAgeHours + index * intervalHours) * HOUR_MS);
}

/** Newest first, over two months. The recent notes leave the plant healthy, blooming and a few notes from a tree. */
const NOTE_AGES_MS = [...listAges(0.2, 7.13, 14), ...listAges(112.4, 22.3, 10), ...listAges(365.7, 46.6, 24)];
const COUPLE_AGE_MS = Math.max(...NOTE_AGES_MS) + HOUR_MS;
const LIKED_NOTE_INDEXES = [2, 5, 6, 11, 15, 20, 27, 38];

function listMilestones(today: string): MilestoneFields[] {
  return [
    { title: "We adopted Miso", date: addCalendarDays(today, -100), remindYearly: false },
    { title: "Our first date", date: addCalendarYears(addCalendarDays(today, 47), -3), remindYearly: true },
    { kind: "countdown", title: "Lisbon together", date: addCalendarDays(today, 12), remindYearly: false },
    {
      kind: "birthday",
      title: "Theo’s birthday",
      date: addCalendarYears(addCalendarDays(today, 83), -29),
      remindYearly: true,
    },
  ];
}

async function createPartners(server: RunningServer, clock: OffsetClock, password: string): Promise<Partners> {
  const { offsetMs } = clock;
  clock.offsetMs -= COUPLE_AGE_MS;
  try {
    const [inviter, invitee] = PAIRED_LOGINS;
    return await pairAccounts(
      await createTestAccount(server, inviter, password),
      await createTestAccount(server, invitee, password),
    );
  } finally {
    clock.offsetMs = offsetMs;
  }
}

/** Each partner's latest note stays unseen, so that it replays on the first visit. */
async function sendNotes({ context }: RunningServer, [first, second]: Partners): Promise<void> {
  const nowMs = context.clock.getNow().getTime();
  for (const [index, ageMs] of [...NOTE_AGES_MS.entries()].reverse()) {
    const [sender, recipient] = index % 2 === 0 ? [second, first] : [first, second];
    const note = await sendDrawing(context, sender, getSampleDrawing(index), new Date(nowMs - ageMs));
    if (index >= 2)
      await callApi(recipient, `PATCH /notes/${note.id}`, { seen: true, liked: LIKED_NOTE_INDEXES.includes(index) });
  }
}

/** Creates the test logins and returns the couple. It first removes what an interrupted run left. `clock` is the server's. */
export async function seedDatabase(
  server: RunningServer,
  clock: OffsetClock,
  password = TEST_LOGIN_PASSWORD,
): Promise<Partners> {
  await deleteTestAccounts(server, [...PAIRED_LOGINS, ...UNPAIRED_LOGINS]);
  for (const login of UNPAIRED_LOGINS) await createTestAccount(server, login, password);
  const partners = await createPartners(server, clock, password);
  const [author] = partners;
  await sendNotes(server, partners);
  await callApi(author, "PUT /plant", { name: "Basil" });
  for (const fields of listMilestones(getCalendarDate(clock.getNow(), author.user.timeZone)))
    await callApi(author, "POST /milestones", { id: randomUUID(), ...fields });
  return partners;
}
