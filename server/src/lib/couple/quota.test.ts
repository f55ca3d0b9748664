import { DAY_MS } from "@lovesprig/core";
import { afterAll, expect, it } from "vitest";

import { countOutcomes } from "@/test/support/concurrency";
import { createPhotoJpeg } from "@/test/support/images";
import {
  callApi,
  completeMaintenance,
  createAccount,
  createCouple,
  getOutcome,
  pairAccounts,
  prepareNote,
  sendNote,
  startTestServer,
  uploadMedia,
} from "@/test/support/test-server";

const server = await startTestServer({ environment: { LOVESPRIG_COUPLE_QUOTA_BYTES: "250000" } });
afterAll(server.stop);

/** Takes 100,000 bytes, so two drawings fit. */
const DRAWING = { strokes: [{ color: "#E5322D", width: 12, points: Array(10_000).fill([0.5, 0.5]) }] };

it("counts strokes, also in parallel, accepts the repeat of a stored note, and frees space on deletion", async () => {
  const [sender] = await createCouple(server);
  const bodies = await Promise.all(Array.from({ length: 5 }, () => prepareNote(sender, DRAWING)));
  const postNotes = () => countOutcomes(bodies.length, (index) => getOutcome(sender, "POST /notes", bodies[index]));

  expect(await postNotes()).toEqual({ 201: 2, "403 QUOTA_EXCEEDED": 3 });
  const { notes } = await callApi(sender, "GET /notes");
  await callApi(sender, `DELETE /notes/${notes[0].id}`);

  expect(await postNotes()).toEqual({ 200: 2, 201: 1, "403 QUOTA_EXCEEDED": 2 });
});

it("counts a member's own notes and uploads in earlier couples until their purge", async () => {
  const [sender, partner] = await createCouple(server);
  await sendNote(sender, DRAWING);
  const photo = await createPhotoJpeg({ width: 320, height: 400 });
  for (let byteCount = 0; byteCount < 60_000; byteCount += photo.length) await uploadMedia(sender, photo, "image/jpeg");
  await callApi(sender, "POST /unpair");
  const [senderInNewCouple] = await pairAccounts(sender, await createAccount(server));
  const [partnerInNewCouple] = await pairAccounts(partner, await createAccount(server));

  await expect(sendNote(senderInNewCouple, DRAWING)).rejects.toThrow("403 QUOTA_EXCEEDED");
  await Promise.all([sendNote(partnerInNewCouple, DRAWING), sendNote(partnerInNewCouple, DRAWING)]);

  server.clock.advanceTime(30 * DAY_MS);
  await completeMaintenance(server);
  await Promise.all([sendNote(senderInNewCouple, DRAWING), sendNote(senderInNewCouple, DRAWING)]);
});
