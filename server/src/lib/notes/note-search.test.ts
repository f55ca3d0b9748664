import { DAY_MS } from "@lovesprig/core";
import { afterAll, expect, it } from "vitest";

import {
  callApi,
  createCouple,
  createNoteText,
  findTablesContaining,
  getOutcome,
  sendNote,
  startTestServer,
} from "@/test/support/test-server";

import { INDEX_BATCH_SIZE } from "./note-search";
import { grantPremium } from "../premium/billing";

const server = await startTestServer();
afterAll(server.stop);

const sendText = (sender, text, fields) => sendNote(sender, { texts: [createNoteText(text)], ...fields });
const getPage = (member, query) => callApi(member, `GET /notes?${new URLSearchParams(query)}`);
const listTexts = async (member, query) => (await getPage(member, query)).notes.map(({ texts }) => texts[0].text);

it("combines filters, and pages through their matches", async () => {
  const [member, partner] = await createCouple(server);
  const first = await sendText(partner, "Café one", { kind: "photo" });
  const second = await sendText(member, "two", { description: "a CAFE" });
  await sendText(partner, "three");
  await callApi(member, `PATCH /notes/${first.id}`, { liked: true });

  for (const [query, expectedTexts] of [
    [{ senderId: partner.user.id }, ["three", "Café one"]],
    [{ kind: "drawing" }, ["three", "two"]],
    [{ liked: true }, ["Café one"]],
    [{ createdBefore: second.createdAt }, ["Café one"]],
    [{ createdFrom: second.createdAt }, ["three", "two"]],
    [{ searchText: " cafè " }, ["two", "Café one"]],
    [{ searchText: "cafe", senderId: partner.user.id, kind: "photo", liked: true }, ["Café one"]],
    [{ searchText: " " }, ["three", "two", "Café one"]],
    ...["%", "t_o", "\\", "' OR 1=1 --", "color"].map((searchText) => [{ searchText }, []]),
  ])
    expect(await listTexts(member, query), JSON.stringify(query)).toEqual(expectedTexts);

  const { nextPageToken: pageToken } = await getPage(member, { searchText: "cafe", limit: 1 });
  expect(await getPage(member, { searchText: "cafe", limit: 1, pageToken })).toMatchObject({
    notes: [{ id: first.id }],
    nextPageToken: null,
  });
});

it("finds only the couple's own notes, within its history limit", async () => {
  const [member] = await createCouple(server);
  const [stranger] = await createCouple(server);
  await sendText(member, "old secret");
  server.clock.advanceTime(31 * DAY_MS);
  await sendText(member, "new secret");
  const query = { searchText: "secret", senderId: member.user.id, createdFrom: "2000-01-01T00:00:00Z" };

  expect(await listTexts(member, query)).toEqual(["new secret"]);
  expect(await listTexts(stranger, query)).toEqual([]);
  expect(await listTexts(stranger, { senderId: member.user.id })).toEqual([]);
  await grantPremium(server.context, member.user.username, 1);
  expect(await listTexts(member, query)).toEqual(["new secret", "old secret"]);
});

it("finds a note sent after a search, and keeps no text of a deleted one", async () => {
  const [member] = await createCouple(server);
  expect(await listTexts(member, { searchText: "zebra" })).toEqual([]);
  const note = await sendText(member, "ZÉBRA");
  expect(await listTexts(member, { searchText: "zebra" })).toEqual(["ZÉBRA"]);
  expect(await findTablesContaining(server, "zebra")).toEqual(["note_search_texts"]);

  await callApi(member, `DELETE /notes/${note.id}`);
  expect(await findTablesContaining(server, "zebra")).toEqual([]);
  expect(await listTexts(member, { searchText: "zebra" })).toEqual([]);
});

it.each([
  ["removes it", "quokka", (member, note) => callApi(member, `PATCH /notes/${note.id}`, { comment: null })],
  ["replaces it", "wombat", (member, note) => callApi(member, `PATCH /notes/${note.id}`, { comment: "Hi" })],
  ["deletes their account", "numbat", (member) => callApi(member, "DELETE /account")],
])("keeps no text of a comment after its author %s", async (_, comment, removeComment) => {
  const [member, partner] = await createCouple(server);
  const note = await sendText(partner, "hello");
  await callApi(member, `PATCH /notes/${note.id}`, { comment });
  expect(await listTexts(member, { searchText: comment })).toEqual(["hello"]);

  await removeComment(member, note);
  expect(await findTablesContaining(server, comment)).toEqual([]);
});

it("finds a note by its text and its new comment after the comment changes", async () => {
  const [member, partner] = await createCouple(server);
  const note = await sendText(partner, "hello");
  for (const comment of ["first", "second"]) {
    await callApi(member, `PATCH /notes/${note.id}`, { comment });
    for (const searchText of ["hello", comment]) expect(await listTexts(member, { searchText })).toEqual(["hello"]);
  }
});

it("indexes more than one batch while both partners search", async () => {
  const members = await createCouple(server);
  const note = await sendText(members[0], "copy");
  await server.context.pool.query(
    `WITH couple AS (UPDATE couples SET revision = $3, last_note_ordinal = $3 WHERE id = $2)
     INSERT INTO notes (id, couple_id, sender_id, revision, ordinal, kind, texts, render_key, background_style, strokes, created_at)
     SELECT gen_random_uuid(), couple_id, sender_id, copy, copy, kind, texts, render_key, background_style, strokes,
       created_at - copy * interval '1 second'
     FROM notes, generate_series(2, $3::integer) copy WHERE id = $1`,
    [note.id, note.coupleId, 2 * INDEX_BATCH_SIZE],
  );
  await sendText(members[0], "last");
  expect(await Promise.all(members.map((member) => listTexts(member, { searchText: "last" })))).toEqual([
    ["last"],
    ["last"],
  ]);
  const { rowCount } = await server.context.pool.query("SELECT FROM note_search_texts WHERE couple_id = $1", [
    note.coupleId,
  ]);
  expect(rowCount).toBe(2 * INDEX_BATCH_SIZE + 1);
});

it("refuses a malformed filter", async () => {
  const [member] = await createCouple(server);
  for (const query of [
    "senderId=me",
    "kind=video",
    "liked=false",
    "createdBefore=2027-01-01",
    "searchText=%00",
    "searchText=a&searchText=b",
    `searchText=${"a".repeat(141)}`,
    "since=0&liked=true",
  ])
    expect(await getOutcome(member, `GET /notes?${query}`), query).toBe("400 VALIDATION_FAILED");
});
