import { readFile } from "node:fs/promises";
import { expect, it, onTestFinished } from "vitest";

import {
  createCouple,
  createWidgetToken,
  getOutcome,
  openSocket,
  registerPushToken,
  startSecondInstance,
  startTestServer,
} from "@/test/support/test-server";

it("ends every kind of token with the documented restore step, and none when an instance starts", async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const [member] = await createCouple(server);
  const [pushCaller, widgetCaller] = [await registerPushToken(member), await createWidgetToken(member)];
  const { url, stop } = await startSecondInstance(server);
  onTestFinished(stop);
  expect(await getOutcome({ ...member, url }, "GET /me")).toBe("200");
  const [, statement] = (await readFile("docs/deployment.md", "utf8")).match(/^pg_restore .*\npsql --command="(.*?)"/m);

  await server.context.pool.query(statement);

  expect(await getOutcome(member, "GET /me")).toBe("401 UNAUTHORIZED");
  expect(await getOutcome(widgetCaller, "GET /widget/note")).toBe("401 UNAUTHORIZED");
  await expect(openSocket(pushCaller, "/ws/push")).rejects.toThrow("401");
});
