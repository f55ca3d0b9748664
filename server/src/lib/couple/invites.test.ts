import { DAY_MS, HOUR_MS } from "@lovesprig/core";
import { afterAll, beforeEach, expect, it } from "vitest";

import { countOutcomes, runBehindRowLock } from "@/test/support/concurrency";
import {
  callApi,
  createAccount,
  getOutcome,
  openSocket,
  sendNote,
  sendRequest,
  startTestServer,
} from "@/test/support/test-server";

const server = await startTestServer();
afterAll(server.stop);
beforeEach(() => server.clock.setNow("2027-01-15T12:00:00.000Z"));

async function createInviter(fields?) {
  const account = await createAccount(server, fields);
  return { ...account, code: (await callApi(account, "POST /invites")).invite.code };
}

const redeemCode = (account, code) => getOutcome(account, "POST /pair", { code });

it("returns the same invite for 24 hours, then a new one", async () => {
  const account = await createAccount(server);
  const { status, body } = await sendRequest(account, "POST /invites");
  expect(status).toBe(201);
  expect(body.invite).toEqual({ code: expect.stringMatching(/^[A-Z2-9]{6}$/), expiresAt: "2027-01-16T12:00:00.000Z" });

  server.clock.advanceTime(DAY_MS - 1);
  expect(await sendRequest(account, "POST /invites")).toMatchObject({ status: 200, body });
  server.clock.advanceTime(1);
  expect(await countOutcomes(3, () => getOutcome(account, "POST /invites"))).toEqual({ 201: 1, 200: 2 });
});

it("pairs two users, plants a seed and notifies a socket that was opened earlier", async () => {
  const inviter = await createInviter({ displayName: "Aiko", timeZone: "Asia/Tokyo" });
  const invitee = await createAccount(server);
  const socket = await openSocket(inviter);

  const { couple, plant } = await callApi(invitee, "POST /pair", { code: inviter.code });

  expect(couple).toEqual({
    id: (await callApi(inviter, "GET /me")).user.coupleId,
    memberIds: [inviter.user.id, invitee.user.id],
    partner: { id: inviter.user.id, displayName: "Aiko", timeZone: "Asia/Tokyo", utcOffsetMinutes: 540 },
    premiumUntil: null,
    premiumPayerId: null,
    partnerSubscription: null,
    widgetStyle: "classic",
    status: "active",
    createdAt: "2027-01-15T12:00:00.000Z",
  });
  expect(plant).toMatchObject({ stage: "seed", health: 100, growthPoints: 0, streakDays: 0 });
  expect(await callApi(invitee, "POST /pair", { code: inviter.code })).toEqual({ couple, plant });
  await sendNote({ ...invitee, coupleId: couple.id });
  await socket.waitForFrame("plant.updated");
  expect(socket.frames.map(({ type }) => type)).toEqual(["ready", "couple.created", "note.created", "plant.updated"]);
});

it("reads a code as people type it", async () => {
  const { code } = await createInviter();
  await server.context.pool.query("UPDATE invites SET code = 'KOI7AB' WHERE code = $1", [code]);
  expect(await redeemCode(await createAccount(server), " k01-7ab ")).toBe("200");
});

it("distinguishes an own, an expired and an unknown code", async () => {
  const [inviter, invitee] = await Promise.all([createInviter(), createAccount(server)]);
  const expectRefusal = (account, expected) =>
    expect(callApi(account, "POST /pair", { code: inviter.code })).rejects.toThrow(expected);

  await expectRefusal(inviter, "400 SELF_PAIRING: You cannot pair with yourself");
  server.clock.advanceTime(25 * HOUR_MS);
  await expectRefusal(invitee, "410 CODE_EXPIRED: Code expired");
  server.clock.advanceTime(30 * DAY_MS);
  await expectRefusal(invitee, "404 CODE_NOT_FOUND: Code not found");
});

it("voids the invites of both members, also after they unpair", async () => {
  const [inviter, invitee, thirdUser] = await Promise.all([createInviter(), createInviter(), createInviter()]);
  await redeemCode(invitee, inviter.code);
  expect(await redeemCode(inviter, thirdUser.code)).toBe("409 ALREADY_PAIRED");
  await callApi(inviter, "POST /unpair");
  for (const { code } of [inviter, invitee]) expect(await redeemCode(thirdUser, code)).toBe("404 CODE_NOT_FOUND");
  expect(await redeemCode(invitee, inviter.code)).toBe("404 CODE_NOT_FOUND");
});

it("makes one couple when twenty users redeem one code at once", async () => {
  const inviter = await createInviter();
  const accounts = await Promise.all(Array.from({ length: 20 }, () => createAccount(server)));

  const counts = await countOutcomes(20, (index) => redeemCode(accounts[index], inviter.code));

  expect(counts).toEqual({ 200: 1, "404 CODE_NOT_FOUND": 19 });
  const profiles = await Promise.all(accounts.map((account) => callApi(account, "GET /me")));
  expect(profiles.filter(({ couple }) => couple)).toHaveLength(1);
});

it("makes one couple when two users redeem each other's codes at once", async () => {
  const [first, second] = await Promise.all([createInviter(), createInviter()]);
  const outcomes = await runBehindRowLock(server, "users", first.user.id, [
    () => redeemCode(first, second.code),
    () => redeemCode(second, first.code),
  ]);
  expect(outcomes).toEqual(["200", "409 ALREADY_PAIRED"]);
});

it("dissolves a couple that forms while the inviter's account is being deleted", async () => {
  const [inviter, invitee] = await Promise.all([createInviter(), createAccount(server)]);
  const outcomes = await runBehindRowLock(server, "users", inviter.user.id, [
    () => redeemCode(invitee, inviter.code),
    () => getOutcome(inviter, "DELETE /account"),
  ]);
  expect(outcomes).toEqual(["200", "204"]);
  expect((await callApi(invitee, "GET /me")).couple).toBeNull();
});
