import { afterAll, expect, it } from "vitest";

import {
  callApi,
  createAccount,
  createAccountBody,
  createCouple,
  createMilestoneBody,
  findTablesContaining,
  getOutcome,
  listMediaFiles,
  openSocket,
  pairAccounts,
  sendNote,
  startTestServer,
  uploadMedia,
} from "@/test/support/test-server";

const server = await startTestServer();
afterAll(server.stop);

it("removes the user with their notes and files from every couple, and dissolves the current one", async () => {
  const [firstMembership] = await createCouple(server);
  await sendNote(firstMembership);
  await callApi(firstMembership, "POST /unpair");
  const [member, partner] = await pairAccounts(firstMembership, await createAccount(server));
  const note = await sendNote(member, { kind: "photo", description: "to be erased" });
  await callApi(partner, `GET /media/${note.renderKey}?width=320`);
  await uploadMedia(member);
  await callApi(member, "POST /milestones", createMilestoneBody({ title: "to be erased" }));
  const partnerNote = await sendNote(partner);
  const [ownSocket, partnerSocket] = await Promise.all([openSocket(member), openSocket(partner)]);

  expect(await getOutcome(member, "DELETE /account")).toBe("204");

  expect(await listMediaFiles(server)).toEqual([partnerNote.renderKey]);
  for (const text of [member.user.id, member.user.username, "to be erased"]) {
    expect(await findTablesContaining(server, text)).toEqual([]);
  }
  expect(await ownSocket.closed).toBe(4401);
  await partnerSocket.waitForFrame("couple.dissolved");
  expect(await getOutcome(member, "GET /me")).toBe("401 UNAUTHORIZED");
  expect((await callApi(partner, "GET /me")).couple).toBeNull();
  expect(await getOutcome(server, "POST /auth/account", createAccountBody({ username: member.user.username }))).toBe(
    "201",
  );
});
