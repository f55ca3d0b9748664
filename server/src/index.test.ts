import { afterAll, expect, it, onTestFinished, vi } from "vitest";

import { startServerCommand } from "@/test/support/commands";
import { WAIT_OPTIONS } from "@/test/support/concurrency";
import { getOutcome, startTestServer } from "@/test/support/test-server";

const server = await startTestServer();
afterAll(server.stop);

const { databaseUrl, mediaDirectory } = server.context.config;
const VARIABLES = { DATABASE_URL: databaseUrl, LOVESPRIG_MEDIA_DIRECTORY: mediaDirectory, PORT: "0" };

it("serves requests until SIGTERM, then exits cleanly", async () => {
  const { child, output, result } = startServerCommand("index.ts", [], VARIABLES);
  onTestFinished(() => void child.kill("SIGKILL"));
  const [url] = await vi.waitUntil(() => output.stdout.match(/http:[^"]+/), WAIT_OPTIONS);
  expect(await getOutcome({ url }, "GET /health")).toBe("200");

  child.kill("SIGTERM");

  expect(await result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining("Stopped") });
});

it.each([
  ["LOG_LEVEL", "verbose"],
  ["DATABASE_URL", databaseUrl.replace("lovesprig_test", "missing")],
  ["PORT", String(server.port)],
])("exits with one line that names an unusable %s", async (name, value) => {
  const { exitCode, stderr } = await startServerCommand("index.ts", [], { ...VARIABLES, [name]: value }).result;
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(new RegExp(`Lovesprig cannot start\\. .*${name}: .*\\n$`));
});
