import { DAY_MS, MAX_COMMENT_LENGTH, PUSH_PATH } from "@lovesprig/core";
import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, it } from "vitest";

import {
  callApi,
  createCouple,
  findTablesContaining,
  getOutcome,
  openSocket,
  prepareNote,
  registerPushToken,
  sendNote,
  startTestServer,
} from "@/test/support/test-server";
import { readZip } from "@/test/support/zip";

const server = await startTestServer();
afterAll(server.stop);

describe("replyToId", () => {
  it("accepts an original that is deleted or locked, and reveals neither", async () => {
    const [member, partner] = await createCouple(server);
    const [lockedNote, deletedNote] = [await sendNote(partner), await sendNote(partner), await sendNote(partner)];
    await callApi(partner, `DELETE /notes/${deletedNote.id}`);
    server.clock.advanceTime(31 * DAY_MS);

    for (const [{ id }, outcome] of [
      [lockedNote, "403 PREMIUM_REQUIRED"],
      [deletedNote, "404 NOT_FOUND"],
    ] as const) {
      const reply = await sendNote(member, { replyToId: id.toUpperCase() });
      expect(reply.replyToId).toBe(id);
      expect((await callApi(partner, "GET /notes")).notes[0]).toEqual(reply);
      expect(await getOutcome(member, `GET /notes/${id}`)).toBe(outcome);
    }
  });

  it("refuses an unknown id, the note's own and another couple's, and leaves the uploads unclaimed", async () => {
    const [[member], [stranger]] = [await createCouple(server), await createCouple(server)];
    const request = await prepareNote(member);
    for (const replyToId of [randomUUID(), request.id, (await sendNote(stranger)).id])
      expect(await getOutcome(member, "POST /notes", { ...request, replyToId })).toBe("404 NOT_FOUND");
    expect(await getOutcome(member, "POST /notes", { ...request, replyToId: "x" })).toBe("400 VALIDATION_FAILED");
    expect(await getOutcome(member, "POST /notes", { ...request, replyToId: null })).toBe("201");
  });
});

describe("comment", () => {
  it("is the recipient's, is cleaned and bounded, and survives an update that omits it", async () => {
    const [sender, recipient] = await createCouple(server);
    const route = `PATCH /notes/${(await sendNote(sender)).id}`;
    expect(await getOutcome(sender, route, { comment: "Mine" })).toBe("403 NOT_RECIPIENT");
    for (const comment of ["", " \n", "\u200b", "a\0", 1, "a".repeat(MAX_COMMENT_LENGTH + 1)])
      expect(await getOutcome(recipient, route, { comment })).toBe("400 VALIDATION_FAILED");
    expect(await getOutcome(recipient, route, { comment: "👩‍❤️‍👨".repeat(MAX_COMMENT_LENGTH) })).toBe("200");

    const { note } = await callApi(recipient, route, { comment: " So\nsweet " });
    expect(note.comment).toBe("So sweet");
    server.clock.advanceTime(1000);
    expect(await callApi(recipient, route, { comment: "So sweet" })).toEqual({ note });
    await callApi(recipient, route, { liked: true });
    expect((await callApi(sender, "GET /notes")).notes).toMatchObject([
      { comment: "So sweet", commentedAt: note.commentedAt },
    ]);
  });

  it("is pushed to the sender, as are its removal and a heart, but a seen mark is not", async () => {
    const [sender, recipient] = await createCouple(server);
    const route = `PATCH /notes/${(await sendNote(sender)).id}`;
    const socket = await openSocket(await registerPushToken(sender), PUSH_PATH);
    for (const body of [{ seen: true }, { comment: "Hi" }, { comment: null }, { liked: true }])
      await callApi(recipient, route, body);
    await callApi(sender, "DELETE /auth/session");
    await socket.closed;
    expect(socket.frames.slice(1)).toEqual(Array(3).fill({ type: "push" }));
  });

  it("is searchable while it exists, and is erased with its note", async () => {
    const [sender, recipient] = await createCouple(server);
    const { id } = await sendNote(sender);
    const countMatches = async () => (await callApi(sender, "GET /notes?searchText=CREME")).notes.length;
    for (const [comment, expectedCount] of [
      ["crème brûlée", 1],
      [null, 0],
      ["more creme", 1],
    ]) {
      await callApi(recipient, `PATCH /notes/${id}`, { comment });
      expect(await countMatches()).toBe(expectedCount);
    }
    await callApi(sender, `DELETE /notes/${id}`);
    expect(await findTablesContaining(server, "creme")).toEqual([]);
  });
});

it("exports comments as text, and links a reply only to an original that the album holds", async () => {
  const [member, partner] = await createCouple(server);
  const [original, deletedNote] = [await sendNote(member), await sendNote(member)];
  for (const { id } of [original, deletedNote]) await sendNote(partner, { replyToId: id });
  await callApi(member, `DELETE /notes/${deletedNote.id}`);
  await callApi(partner, `PATCH /notes/${original.id}`, { comment: "<b>wow</b>", liked: true });

  const files = await readZip(await callApi(member, "GET /export"));
  expect(JSON.parse(String(files["data.json"])).notes).toMatchObject([
    { comment: "<b>wow</b>" },
    { replyToId: original.id },
    { replyToId: deletedNote.id },
  ]);
  const album = String(files["index.html"]);
  for (const markup of [
    `id="note-${original.id}"`,
    `href="#note-${original.id}"`,
    "In reply to a deleted note",
    "wow",
    'aria-label="Hearted"',
  ])
    expect(album).toContain(markup);
  for (const markup of ["<b>", deletedNote.id]) expect(album).not.toContain(markup);
});
