import { expect, it, onTestFinished, vi } from "vitest";

import { startSeededServer } from "@/dev/server/seeded-server";
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from "@/dev/test-logins";
import { createScratchDatabase } from "@/test/support/scratch-database";
import { callApi, findTablesContaining, getOutcome, sendNote, startTestServer } from "@/test/support/test-server";

// Rendering the sample drawings would take most of the time.
vi.mock("@/dev/seed/send-drawing", () => ({ sendDrawing: (_context, sender) => sendNote(sender) }));

const OPTIONS = { host: "127.0.0.1", port: 0, appOrigins: [] };
const [{ username }] = TEST_LOGINS;

async function createDatabaseUrl() {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  return database.url;
}

async function startSharedServer(databaseUrl) {
  const server = await startSeededServer({ ...OPTIONS, databaseUrl, isShared: true });
  onTestFinished(server.stop);
  return server;
}

const attemptSignIn = (server, password) => getOutcome(server, "POST /auth/session", { username, password });

it("refuses the database of a release server, and leaves it unchanged", async () => {
  const releaseServer = await startTestServer();
  onTestFinished(releaseServer.stop);
  const { config, pool } = releaseServer.context;

  await expect(startSeededServer({ ...OPTIONS, databaseUrl: config.databaseUrl })).rejects.toThrow(
    "has tables that the dev server did not create",
  );

  expect(await findTablesContaining(releaseServer, username)).toEqual([]);
  expect((await pool.query("SELECT FROM pg_namespace WHERE nspname = 'dev'")).rowCount).toBe(0);
});

it("seeds a shared server with a password of its own, which it keeps", async () => {
  const databaseUrl = await createDatabaseUrl();
  const server = await startSharedServer(databaseUrl);

  expect(await attemptSignIn(server, TEST_LOGIN_PASSWORD)).toBe("401 SIGN_IN_FAILED");
  expect(await attemptSignIn(await startSharedServer(databaseUrl), server.testLoginPassword)).toBe("200");
});

it("ends the published password and its sessions when the preview's database is shared", async () => {
  const databaseUrl = await createDatabaseUrl();
  const preview = await startSeededServer({ ...OPTIONS, databaseUrl });
  onTestFinished(preview.stop);
  const { token } = await callApi(preview, "POST /auth/session", { username, password: TEST_LOGIN_PASSWORD });

  const server = await startSharedServer(databaseUrl);

  expect(await attemptSignIn(server, TEST_LOGIN_PASSWORD)).toBe("401 SIGN_IN_FAILED");
  expect(await getOutcome({ url: server.url, token }, "GET /me")).toBe("401 UNAUTHORIZED");
  expect(await attemptSignIn(server, server.testLoginPassword)).toBe("200");
});
