import { API_LEVEL } from "@lovesprig/core";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";

import { countOutcomes, runBehindRowLock } from "@/test/support/concurrency";
import {
  callApi,
  createAccount,
  createAccountBody,
  createSession,
  createWidgetToken,
  findTablesContaining,
  getOutcome,
  openSocket,
  registerPushToken,
  sendRequest,
  startSecondInstance,
  startTestServer,
  TEST_PASSWORD,
} from "@/test/support/test-server";

const server = await startTestServer();
afterAll(server.stop);

const NEW_PASSWORD = "a new pássword";
const PASSWORD_CHANGE = { currentPassword: TEST_PASSWORD, password: NEW_PASSWORD };

function attemptSignIn({ user }, password) {
  return getOutcome(server, "POST /auth/session", { username: user.username, password });
}

function attemptRecovery({ user }, recoveryKey) {
  return getOutcome(server, "POST /auth/recovery", { username: user.username, recoveryKey, password: NEW_PASSWORD });
}

describe("account creation", () => {
  it("returns a session, the user and a recovery key", async () => {
    const fields = createAccountBody({ username: " Robin.B ", displayName: " Robin ", timeZone: "Asia/Tokyo" });
    const { status, body } = await sendRequest(server, "POST /auth/account", fields);

    expect(status).toBe(201);
    expect(body.recoveryKey).toMatch(/^[A-Z2-9]{4}(-[A-Z2-9]{4}){5}$/);
    expect(body.user).toEqual({
      id: expect.any(String),
      username: "robin.b",
      displayName: "Robin",
      timeZone: "Asia/Tokyo",
      coupleId: null,
      notifyNotes: true,
      notifyDates: true,
      notifyPlant: true,
      createdAt: expect.stringMatching(/^\d{4}-.+\.\d{3}Z$/),
    });
    expect(await callApi({ url: server.url, token: body.token }, "GET /me")).toEqual({
      user: body.user,
      apiLevel: API_LEVEL,
      couple: null,
      endedCoupleId: null,
    });
  });

  it("gives a username to one of several concurrent requests", async () => {
    const fields = createAccountBody();
    expect(await countOutcomes(4, () => getOutcome(server, "POST /auth/account", fields))).toEqual({
      201: 1,
      "409 USERNAME_TAKEN": 3,
    });
  });

  it.each([
    [{ username: "ab" }, "username: Violates the constraint lengthRange, minimum 3, maximum 30"],
    [{ username: "two words" }, "username: Violates the constraint usernameCharacters"],
    [{ password: "1234567" }, "password: Violates the constraint minLength, minimum 8"],
    [{ password: "x".repeat(129) }, "password: Violates the constraint maxLength, maximum 128"],
    [{ displayName: "x".repeat(31) }, "displayName: Violates the constraint maxLength, maximum 30"],
    [{ timeZone: "Mars/Olympus" }, "timeZone: Expected an IANA time zone name"],
  ])("names the field and limit that %o violates", async (fields, expectedMessage) => {
    const { body } = await sendRequest(server, "POST /auth/account", createAccountBody(fields));
    expect(body).toEqual({ code: "VALIDATION_FAILED", message: expect.stringContaining(expectedMessage) });
  });

  it("can be closed while existing users still sign in", async () => {
    const account = await createAccount(server);
    const closedServer = await startSecondInstance(server, { environment: { LOVESPRIG_REGISTRATION_OPEN: "false" } });
    onTestFinished(closedServer.stop);
    expect(await getOutcome(closedServer, "POST /auth/account", createAccountBody())).toBe("403 REGISTRATION_CLOSED");
    expect((await createSession({ ...account, url: closedServer.url })).user).toEqual(account.user);
  });

  it("stores only hashes of secrets", async () => {
    const account = await createAccount(server);
    const tokens = [account, await registerPushToken(account), await createWidgetToken(account)].map(
      ({ token }) => token,
    );
    for (const secret of [...tokens, TEST_PASSWORD, account.recoveryKey, account.recoveryKey.replaceAll("-", "")]) {
      expect(await findTablesContaining(server, secret)).toEqual([]);
    }
    expect(await findTablesContaining(server, "$argon2id$")).toEqual(["users"]);
  });
});

describe("sign-in", () => {
  it("ignores the case and surrounding spaces of the username", async () => {
    const { user } = await createAccount(server);
    expect(await attemptSignIn({ user: { username: ` ${user.username.toUpperCase()} ` } }, TEST_PASSWORD)).toBe("200");
  });

  it("answers a wrong password and an unknown username alike", async () => {
    const { user } = await createAccount(server);
    for (const username of [user.username, "nobody"]) {
      expect(await sendRequest(server, "POST /auth/session", { username, password: "wrong" })).toMatchObject({
        status: 401,
        body: { code: "SIGN_IN_FAILED", message: "Sign-in failed, try again" },
      });
    }
  });
});

describe("password change", () => {
  it("revokes every other session", async () => {
    const account = await createAccount(server);
    const otherSession = await createSession(account);
    const otherSocket = await openSocket(otherSession);

    expect(await getOutcome(account, "PUT /me/password", { ...PASSWORD_CHANGE, currentPassword: "wrong" })).toBe(
      "403 WRONG_PASSWORD",
    );
    expect(await getOutcome(account, "PUT /me/password", PASSWORD_CHANGE)).toBe("204");

    expect(await otherSocket.closed).toBe(4401);
    expect(await getOutcome(otherSession, "GET /me")).toBe("401 UNAUTHORIZED");
    expect(await getOutcome(account, "GET /me")).toBe("200");
    expect(await attemptSignIn(account, TEST_PASSWORD)).toBe("401 SIGN_IN_FAILED");
    expect(await attemptSignIn(account, NEW_PASSWORD.normalize("NFD"))).toBe("200");
  });

  it("defeats a sign-in that verified the old password just before", async () => {
    const account = await createAccount(server);
    const outcomes = await runBehindRowLock(server, "users", account.user.id, [
      () => getOutcome(account, "PUT /me/password", PASSWORD_CHANGE),
      () => attemptSignIn(account, TEST_PASSWORD),
    ]);
    expect(outcomes).toEqual(["204", "401 SIGN_IN_FAILED"]);
  });
});

describe("recovery", () => {
  it("sets the password, revokes every earlier session and keeps the key valid", async () => {
    const account = await createAccount(server);
    const typedKey = ` ${account.recoveryKey.toLowerCase().replaceAll("-", " ").replaceAll("o", "0")}\n`;

    expect(await attemptRecovery(account, "AAAA-AAAA")).toBe("401 SIGN_IN_FAILED");
    expect(await getOutcome(account, "GET /me")).toBe("200");
    expect(await attemptRecovery(account, typedKey)).toBe("200");

    expect(await getOutcome(account, "GET /me")).toBe("401 UNAUTHORIZED");
    expect(await attemptSignIn(account, NEW_PASSWORD)).toBe("200");
    expect(await attemptRecovery(account, account.recoveryKey)).toBe("200");
  });

  it("accepts only the newest key", async () => {
    const account = await createAccount(server);
    expect(await getOutcome(account, "POST /me/recovery-key", { password: "wrong" })).toBe("403 WRONG_PASSWORD");
    const { recoveryKey } = await callApi(account, "POST /me/recovery-key", { password: TEST_PASSWORD });
    expect(await attemptRecovery(account, account.recoveryKey)).toBe("401 SIGN_IN_FAILED");
    expect(await attemptRecovery(account, recoveryKey)).toBe("200");
  });
});

it("repeats a registration until the account is used, with a recovery key that works", async () => {
  const body = createAccountBody();
  const { user } = await createAccount(server, body);
  expect(await getOutcome(server, "POST /auth/account", { ...body, password: "another password" })).toBe(
    "409 USERNAME_TAKEN",
  );
  const account = await createAccount(server, body);
  expect((await callApi(account, "GET /me")).user).toEqual(user);
  expect(await getOutcome(server, "POST /auth/account", body)).toBe("409 USERNAME_TAKEN");
  expect(await getOutcome(server, "POST /auth/recovery", { ...body, recoveryKey: account.recoveryKey })).toBe("200");
});

it("repeats a password change in the session that made it", async () => {
  const account = await createAccount(server);
  const body = { currentPassword: TEST_PASSWORD, password: "a new password" };
  expect(await getOutcome(account, "PUT /me/password", { currentPassword: "wrong", password: TEST_PASSWORD })).toBe(
    "403 WRONG_PASSWORD",
  );
  await callApi(account, "PUT /me/password", body);
  expect(await getOutcome(account, "PUT /me/password", body)).toBe("204");
});

it("accepts the recovery key while wrong passwords are rate limited", async () => {
  const limitedServer = await startSecondInstance(server, { environment: { LOVESPRIG_RATE_LIMIT_MULTIPLIER: "1" } });
  onTestFinished(limitedServer.stop);
  const { user, recoveryKey } = await createAccount(server);
  const body = { username: user.username, password: "a forgotten password" };
  for (let attemptCount = 0; attemptCount < 10; attemptCount += 1)
    await getOutcome(limitedServer, "POST /auth/session", body);
  expect(await getOutcome(limitedServer, "POST /auth/session", body)).toBe("429 RATE_LIMITED");
  expect(await getOutcome(limitedServer, "POST /auth/recovery", { ...body, recoveryKey })).toBe("200");
});
