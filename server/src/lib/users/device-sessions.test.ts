import { SESSION_IDLE_TTL_MS } from "@lovesprig/core";
import { afterAll, expect, it } from "vitest";

import {
  callApi,
  createAccount,
  createCouple,
  createSession,
  getOutcome,
  sendRequest,
  startTestServer,
  createWidgetToken,
  TEST_PASSWORD,
} from "@/test/support/test-server";

const server = await startTestServer();
afterAll(server.stop);

async function listSessions(caller) {
  return (await callApi(caller, "GET /me/sessions")).sessions;
}

it("lists the caller's sessions with the current one first, and names those that sent a device name", async () => {
  const account = await createAccount(server, { deviceName: " Pixel 9 " });
  const { username } = account.user;
  await callApi(server, "POST /auth/session", { username, password: TEST_PASSWORD, deviceName: "<b>iPhone</b>" });
  await createSession(account);

  const sessions = await listSessions(account);

  expect(sessions).toEqual(
    ["Pixel 9", null, "<b>iPhone</b>"].map((deviceName, index) => ({
      id: expect.any(String),
      deviceName,
      createdAt: expect.stringMatching(/Z$/),
      lastUsedAt: expect.stringMatching(/Z$/),
      isCurrent: index === 0,
    })),
  );
  expect(await getOutcome({ url: server.url, token: sessions[0].id }, "GET /me")).toBe("401 UNAUTHORIZED");
});

it("names the session of a recovery, and refuses a name that is too long", async () => {
  const { user, recoveryKey } = await createAccount(server);
  const body = { username: user.username, recoveryKey, password: TEST_PASSWORD };
  expect(await getOutcome(server, "POST /auth/recovery", { ...body, deviceName: "x".repeat(61) })).toBe(
    "400 VALIDATION_FAILED",
  );
  const { token } = await callApi(server, "POST /auth/recovery", { ...body, deviceName: "iPhone 15" });
  expect(await listSessions({ url: server.url, token })).toMatchObject([{ deviceName: "iPhone 15" }]);
});

it("omits an expired session that maintenance has not deleted yet", async () => {
  const account = await createSession(await createAccount(server, { deviceName: "Expired" }));
  await server.context.pool.query("UPDATE sessions SET last_used_at = $1 WHERE device_name = 'Expired'", [
    new Date(Date.now() - SESSION_IDLE_TTL_MS - 60_000),
  ]);
  expect(await listSessions(account)).toMatchObject([{ isCurrent: true }]);
});

it("ends one session with its widget token, and only for its own user", async () => {
  const [member, partner] = await createCouple(server);
  const otherPhone = await createSession(member);
  const widget = await createWidgetToken(otherPhone);
  const route = `DELETE /me/sessions/${(await listSessions(otherPhone))[0].id}`;

  expect(await getOutcome(partner, route)).toBe("404 NOT_FOUND");
  expect(await getOutcome(otherPhone, "GET /me")).toBe("200");
  expect(await getOutcome(member, route)).toBe("204");

  expect((await sendRequest(otherPhone, "GET /me")).body).toMatchObject({ code: "UNAUTHORIZED", reason: "signedOut" });
  expect(await getOutcome(widget, "GET /widget/note")).toBe("401 UNAUTHORIZED");
  expect(await getOutcome(member, route)).toBe("404 NOT_FOUND");
  expect(await listSessions(member)).toMatchObject([{ isCurrent: true }]);
});
