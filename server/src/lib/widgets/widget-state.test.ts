import { widgetStateResponseSchema } from "@lovesprig/core";
import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { afterAll, expect, it } from "vitest";

import { createDrawingPng } from "@/test/support/images";
import {
  callApi,
  createCouple,
  createWidgetToken,
  getOutcome,
  sendNote,
  sendRequest,
  startTestServer,
  uploadMedia,
} from "@/test/support/test-server";

const server = await startTestServer();
afterAll(server.stop);

async function createFixture() {
  const [partner, user] = await createCouple(server);
  const widget = await createWidgetToken(user);
  const getState = async (query = "") =>
    widgetStateResponseSchema.parse(await callApi(widget, `GET /widget/state${query}`)).state;
  return { partner, user, widget, getState };
}

it("gives the partner's name and latest note, and the plant that the note watered", async () => {
  const { partner, user, widget, getState } = await createFixture();
  expect(await getState()).toMatchObject({ widgetStyle: "classic", note: null, furtherNoteCount: 0, milestone: null });

  await callApi(partner, "PATCH /me", { displayName: "Noor" });
  const { id } = await sendNote(partner);
  await sendNote(user);
  expect(await getState()).toMatchObject({
    partnerName: "Noor",
    note: { id },
    plant: { growthPoints: 40, streakDays: 1 },
  });
  expect((await sendRequest(widget, "GET /widget/state")).headers.get("cache-control")).toContain("no-store");
});

it("counts the partner's further notes that are neither seen nor deleted", async () => {
  const { partner, user, getState } = await createFixture();
  const [seenNote, deletedNote] = [await sendNote(partner), await sendNote(partner)];
  for (const sender of [partner, user, partner]) await sendNote(sender);
  expect((await getState())?.furtherNoteCount).toBe(3);

  await callApi(user, `PATCH /notes/${seenNote.id}`, { seen: true });
  await callApi(partner, `DELETE /notes/${deletedNote.id}`);
  expect((await getState())?.furtherNoteCount).toBe(1);
});

it("gives the chosen milestone, and never one of another couple", async () => {
  const { partner, widget, getState } = await createFixture();
  const [stranger] = await createCouple(server);
  const [firstId, secondId, foreignId] = [randomUUID(), randomUUID(), randomUUID()];
  for (const [member, id] of [
    [partner, firstId],
    [partner, secondId],
    [stranger, foreignId],
  ] as const)
    await callApi(member, "POST /milestones", { id, title: "Trip", date: "2027-05-01", remindYearly: false });

  for (const id of [firstId, secondId]) expect((await getState(`?milestoneId=${id}`))?.milestone?.id).toBe(id);
  expect((await getState(`?milestoneId=${foreignId}`))?.milestone).toEqual((await getState())?.milestone);
  expect(await getOutcome(widget, "GET /widget/state?milestoneId=first")).toMatch(/^400/);
});

it("gives nothing of a former partner", async () => {
  const { partner, getState } = await createFixture();
  await sendNote(partner);
  await callApi(partner, "POST /unpair");
  expect(await getState()).toBeNull();
});

it("scales the note's image to a listed width", async () => {
  const { partner, widget } = await createFixture();
  await sendNote(partner, { renderKey: await uploadMedia(partner, await createDrawingPng()) });
  const { body } = await sendRequest(widget, "GET /widget/note?width=480");
  expect(await sharp(body).metadata()).toMatchObject({ format: "webp", width: 480, height: 600 });
  expect(await getOutcome(widget, "GET /widget/note?width=481")).toMatch(/^400/);
});
