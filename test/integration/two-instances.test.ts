import { PUSH_PATH } from "@lovesprig/core";
import { afterAll, afterEach, expect, it } from "vitest";

import {
  callApi,
  createAccount,
  createMilestoneBody,
  createNoteText,
  createSession,
  createWidgetToken,
  getOutcome,
  openSocket,
  pairAccounts,
  prepareNote,
  registerPushToken,
  sendBillingEvent,
  sendNote,
  TEST_PASSWORD,
} from "@/test/support/test-server";

import { startCluster, TEST_OPTIONS } from "./support/cluster";

const REVOKED_CLOSE_CODE = 4401;

const cluster = await startCluster(2);
afterAll(cluster.stop);
afterEach(() => expect(cluster.listDefects()).toEqual([]));

/** Returns one unpaired account on each instance. */
function createAccounts() {
  return Promise.all(cluster.instances.map((instance) => createAccount(instance)));
}

function mapInstances(caller, action) {
  return Promise.all(cluster.instances.map(({ url }) => action({ ...caller, url })));
}

async function expectOutcomeOnBoth(expectedOutcome, caller, route, body?) {
  const outcomes = await mapInstances(caller, (instance) => getOutcome(instance, route, body));
  expect(outcomes, route).toEqual([expectedOutcome, expectedOutcome]);
}

it.for([0, 1])("delivers every event and push of instance %i on both instances", TEST_OPTIONS, async (index) => {
  const accounts = await createAccounts();
  if (index === 1) accounts.reverse();
  const sockets = await Promise.all(accounts.map((account) => openSocket(account)));
  const pushSockets = await Promise.all(
    accounts.map(async (account) => openSocket(await registerPushToken(account), PUSH_PATH)),
  );
  const milestone = createMilestoneBody();

  const [sender, recipient] = await pairAccounts(...accounts);
  const note = await sendNote(sender);
  // This note exceeds the NOTIFY payload limit.
  const largeNote = await sendNote(sender, { texts: Array(20).fill(createNoteText("愛".repeat(140))) });
  await callApi(recipient, `PATCH /notes/${note.id}`, { liked: true });
  await callApi(sender, `DELETE /notes/${note.id}`);
  await callApi(sender, "PUT /plant", { name: "Fern" });
  await callApi(sender, "POST /milestones", milestone);
  await callApi(sender, `PUT /milestones/${milestone.id}`, milestone);
  await callApi(sender, `DELETE /milestones/${milestone.id}`);
  await callApi(sender, "PATCH /me", { displayName: "Mia" });
  const occurredAt = new Date().toISOString();
  await sendBillingEvent(sender, {
    userId: sender.user.id,
    premiumUntil: "2999-01-01T00:00:00Z",
    willRenew: true,
    occurredAt,
  });
  await callApi(sender, "PATCH /couple", { widgetStyle: "dark" });
  await callApi(sender, "POST /unpair");

  for (const socket of sockets) {
    await socket.waitForFrame("couple.dissolved");
    expect(socket.frames).toMatchObject([
      { type: "ready" },
      { type: "couple.created" },
      { type: "note.created", note },
      { type: "plant.updated", plant: { lastNoteAt: note.createdAt } },
      { type: "note.created", note: largeNote },
      { type: "plant.updated", plant: { lastNoteAt: largeNote.createdAt } },
      { type: "note.updated", note: { ...note, liked: true, likedAt: expect.any(String) } },
      { type: "note.deleted", noteId: note.id },
      { type: "plant.updated", plant: { name: "Fern" } },
      ...Array(3).fill({ type: "milestones.updated" }),
      ...Array(3).fill({ type: "couple.updated" }),
      { type: "couple.dissolved" },
    ]);
  }
  // A socket's close follows all of its frames.
  for (const account of accounts) await callApi(account, "DELETE /auth/session");
  await Promise.all(pushSockets.map(({ closed }) => closed));
  expect(pushSockets.map(({ frames }) => frames.slice(1))).toEqual(
    [13, 13].map((count) => Array(count).fill({ type: "push" })),
  );
});

it.for(
  Object.entries({
    "sign-out": (account) => callApi(account, "DELETE /auth/session"),
    "account deletion": (account) => callApi(account, "DELETE /account"),
    "a password change": async (account) =>
      callApi(await createSession(account), "PUT /me/password", {
        currentPassword: TEST_PASSWORD,
        password: "new password",
      }),
    recovery: ({ url, user, recoveryKey }) =>
      callApi({ url }, "POST /auth/recovery", { username: user.username, recoveryKey, password: "new password" }),
  }),
)("revokes a session's three tokens on both instances after %s", TEST_OPTIONS, async ([, revokeSession]) => {
  const [member] = await pairAccounts(...(await createAccounts()));
  const [pushCaller, widgetCaller] = [await registerPushToken(member), await createWidgetToken(member)];
  const sockets = [
    ...(await mapInstances(member, (caller) => openSocket(caller))),
    ...(await mapInstances(pushCaller, (caller) => openSocket(caller, PUSH_PATH))),
  ];
  await expectOutcomeOnBoth("200", member, "GET /me");
  await expectOutcomeOnBoth("204", widgetCaller, "GET /widget/note");

  await revokeSession(member);

  await expectOutcomeOnBoth("401 UNAUTHORIZED", member, "GET /me");
  await expectOutcomeOnBoth("401 UNAUTHORIZED", widgetCaller, "GET /widget/note");
  for (const socket of sockets) expect(await socket.closed).toBe(REVOKED_CLOSE_CODE);
  await mapInstances(pushCaller, (caller) => expect(openSocket(caller, PUSH_PATH)).rejects.toThrow("401"));
});

it("ends access on both instances after unpairing, and keeps a new couple's events apart", TEST_OPTIONS, async () => {
  const [sender, formerPartner] = await pairAccounts(...(await createAccounts()));
  const [note, unsentNote] = [await sendNote(sender), await prepareNote(formerPartner)];
  const widgetCaller = await createWidgetToken(formerPartner);
  const socket = await openSocket(formerPartner);
  const routes = ["/notes", `/notes/${note.id}`, `/media/${note.renderKey}?width=768`].map((path) => `GET ${path}`);
  for (const route of routes) await expectOutcomeOnBoth("200", formerPartner, route);

  await callApi(sender, "POST /unpair");

  for (const route of routes) await expectOutcomeOnBoth("409 NOT_PAIRED", formerPartner, route);
  await expectOutcomeOnBoth("409 NOT_PAIRED", formerPartner, "POST /notes", unsentNote);
  const [newMember] = await pairAccounts(sender, await createAccount(formerPartner));
  await sendNote(newMember);
  await expectOutcomeOnBoth("204", widgetCaller, "GET /widget/note");
  await socket.waitForFrame("couple.dissolved");
  await callApi(formerPartner, "DELETE /auth/session");
  await socket.closed;
  expect(socket.frames.at(-1)).toEqual({ type: "couple.dissolved" });
});
