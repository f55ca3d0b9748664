import { MINUTE_MS } from "@lovesprig/core";
import { afterAll, describe, expect, it, onTestFinished, vi } from "vitest";

import { countOutcomes } from "@/test/support/concurrency";
import {
  createAccount,
  createAccountBody,
  createCouple,
  getOutcome,
  sendNote,
  sendRequest,
  startSecondInstance,
  startTestServer,
  TEST_PASSWORD,
  uploadMedia,
} from "@/test/support/test-server";

const setupServer = await startTestServer();
afterAll(setupServer.stop);
const server = await startSecondInstance(setupServer, {
  environment: { LOVESPRIG_RATE_LIMIT_MULTIPLIER: "1" },
});
afterAll(server.stop);

const LIMITED = "429 RATE_LIMITED";

function sendFromAddress(address, route, body, token?) {
  return getOutcome({ url: server.url, token }, route, body, { "x-forwarded-for": address });
}

function signInFromAddress(address, username, password) {
  return sendFromAddress(address, "POST /auth/session", { username, password });
}

/** Sets the count of every open window of the limit `name`. */
function setAttemptCount(name, count) {
  return server.context.pool.query("UPDATE rate_limits SET points = $2 WHERE starts_with(key, $1)", [
    `${name}:`,
    count,
  ]);
}

describe("failed credentials", () => {
  it("admits 10 of many parallel failures per username and address, until the window ends", async () => {
    const { username } = (await createAccount(setupServer)).user;

    const counts = await countOutcomes(25, () => signInFromAddress("192.0.2.1", username, "wrong"));

    expect(counts).toEqual({ "401 SIGN_IN_FAILED": 10, [LIMITED]: 15 });
    expect(await signInFromAddress("192.0.2.1", username.toUpperCase(), TEST_PASSWORD)).toBe(LIMITED);
    expect(await signInFromAddress("192.0.2.99", username, TEST_PASSWORD)).toBe("200");
    await server.context.pool.query("UPDATE rate_limits SET expire = expire - $1", [15 * MINUTE_MS]);
    expect(await signInFromAddress("192.0.2.1", username, TEST_PASSWORD)).toBe("200");
  });

  it("counts failures on every credential route, and neither counts nor resets on a success", async () => {
    const {
      user: { username },
      token,
    } = await createAccount(setupServer);
    const body = { username, recoveryKey: "wrong", currentPassword: "wrong", password: "wrong password" };
    for (const route of ["POST /auth/session", "PUT /me/password", "POST /me/recovery-key"]) {
      await countOutcomes(3, () => sendFromAddress("192.0.2.3", route, body, token));
      expect(await signInFromAddress("192.0.2.3", username, TEST_PASSWORD)).toBe("200");
    }
    expect(await signInFromAddress("192.0.2.3", username, "wrong")).toBe("401 SIGN_IN_FAILED");
    expect(await signInFromAddress("192.0.2.3", username, "wrong")).toBe(LIMITED);
  });

  it.each(["203.0.113.8:PORT", "[2001:db8:7::1]:PORT", "::ffff:203.0.113.9:PORT", "client-PORT"])(
    "counts %s as one address, whatever its port",
    async (pattern) => {
      const counts = await countOutcomes(11, (index) =>
        signInFromAddress(pattern.replace("PORT", String(50_000 + index)), "nobody", "wrong"),
      );
      expect(counts).toEqual({ "401 SIGN_IN_FAILED": 10, [LIMITED]: 1 });
    },
  );

  it("ignores X-Forwarded-For when no proxy is trusted", async () => {
    const environment = { LOVESPRIG_RATE_LIMIT_MULTIPLIER: "0.1", LOVESPRIG_TRUSTED_PROXY_COUNT: "0" };
    const directServer = await startSecondInstance(setupServer, { environment });
    onTestFinished(directServer.stop);
    const credentials = { username: "nobody", password: "wrong" };

    const counts = await countOutcomes(2, (index) =>
      getOutcome(directServer, "POST /auth/session", credentials, { "x-forwarded-for": `198.51.100.${index}` }),
    );

    expect(counts).toEqual({ "401 SIGN_IN_FAILED": 1, [LIMITED]: 1 });
  });

  it("admits 100 failures per IPv6 /64 across usernames", async () => {
    await signInFromAddress("2001:db8::1", "first", "wrong");
    await setAttemptCount("credentialFailuresByAddress", 99);
    expect(await signInFromAddress("2001:db8::2", "second", "wrong")).toBe("401 SIGN_IN_FAILED");
    expect(await signInFromAddress("2001:db8::3", "third", "wrong")).toBe(LIMITED);
    expect(await signInFromAddress("2001:db8:0:1::3", "third", "wrong")).toBe("401 SIGN_IN_FAILED");
  });
});

it("admits 10 failed pairing codes per user and 30 per address", async () => {
  const counts = [];
  for (let index = 0; index < 4; index += 1) {
    const { token } = await createAccount(setupServer);
    counts.push(await countOutcomes(12, () => sendFromAddress("192.0.2.4", "POST /pair", { code: "AAAAAA" }, token)));
  }
  expect(counts).toEqual([...Array(3).fill({ "404 CODE_NOT_FOUND": 10, [LIMITED]: 2 }), { [LIMITED]: 12 }]);
});

it("admits 20 new accounts per address, whatever the client prepends to X-Forwarded-For", async () => {
  const counts = await countOutcomes(22, (index) =>
    sendFromAddress(`198.51.100.${index}, 192.0.2.5`, "POST /auth/account", createAccountBody()),
  );
  expect(counts).toEqual({ 201: 20, [LIMITED]: 2 });
});

it("admits 600 uploads and 5 exports per user, and says when to retry", async () => {
  const [member, partner] = (await createCouple(setupServer)).map((account) => ({ ...account, url: server.url }));
  await uploadMedia(member);
  await setAttemptCount("uploadsByUser", 599);
  await uploadMedia(member);
  await expect(uploadMedia(member)).rejects.toThrow(LIMITED);

  expect(await countOutcomes(6, () => getOutcome(member, "GET /export"))).toEqual({ 200: 5, [LIMITED]: 1 });
  const retryAfterSeconds = Number((await sendRequest(member, "GET /export")).headers.get("retry-after"));
  expect(retryAfterSeconds).toBeGreaterThan(3000);
  expect(retryAfterSeconds).toBeLessThanOrEqual(3600);
  expect(await getOutcome(partner, "GET /export")).toBe("200");
});

it("does not count exports that an outage fails", async () => {
  const [member] = (await createCouple(setupServer)).map((account) => ({ ...account, url: server.url }));
  await sendNote(member);
  const readFile = vi.spyOn(server.context.mediaStore, "readFile").mockRejectedValue(new Error("EIO"));

  for (let index = 0; index < 6; index += 1) expect(await getOutcome(member, "GET /export")).toBe("503 UNAVAILABLE");

  readFile.mockRestore();
  expect(await getOutcome(member, "GET /export")).toBe("200");
});
