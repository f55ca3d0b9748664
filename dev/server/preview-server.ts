import { DAY_MS } from "@lovesprig/core";
import { json, Router } from "express";
import * as z from "zod";

import { loadDevState, updateDevState } from "./dev-schema";
import { LOOPBACK_HOST, startPortForwarder } from "./port-forwarder";
import { type SeededServer, startSeededServer } from "./seeded-server";
import { createNotFoundError } from "../../server/src/errors";
import { parseInput } from "../../server/src/lib/validation";
import { DEV_ROUTES, type PreviewState } from "../dev-routes";
import { restoreTestAccount } from "../seed/test-accounts";
import { PREMIUM_LOGINS, TEST_LOGINS } from "../test-logins";

const advanceClockSchema = z.object({
  durationMs: z
    .int()
    .positive()
    .max(366 * DAY_MS),
});

export type PreviewOptions = {
  databaseUrl: string;
  /** Serves the web build of the dev entry. */
  appUrl: string;
  /** Serves the page and the API. */
  port: number;
  phonePorts: number[];
  pageRouter: Router;
};

function createControlRouter(server: SeededServer, phoneOrigins: string[]): Router {
  const { clock, context } = server;
  // The password is read each time, because `npm run dev:phone` can replace it while the preview runs.
  async function loadState(): Promise<PreviewState> {
    const { testLoginPassword } = await loadDevState(context.pool);
    return { phoneOrigins, clockOffsetMs: clock.offsetMs, testLoginPassword };
  }
  return Router()
    .get(DEV_ROUTES.preview, async (_request, response) => void response.json(await loadState()))
    .post(DEV_ROUTES.clock, json(), async (request, response) => {
      clock.offsetMs += parseInput(advanceClockSchema, request.body).durationMs;
      await updateDevState(context.pool, { clockOffsetMs: clock.offsetMs });
      response.json(await loadState());
    })
    .post(DEV_ROUTES.testLogin, json(), async (request, response) => {
      const login = TEST_LOGINS.find(({ username }) => username === request.body?.username);
      if (!login) throw createNotFoundError("test login", "username");
      if (PREMIUM_LOGINS.some((premiumLogin) => premiumLogin === login)) await server.ensurePremiumCouple();
      const state = await loadState();
      await restoreTestAccount(server, login, state.testLoginPassword);
      response.json(state);
    });
}

/** Starts the seeded server with the preview page at its root, and one origin per phone, all on loopback. */
export async function startPreviewServer({
  databaseUrl,
  appUrl,
  port,
  phonePorts,
  pageRouter,
}: PreviewOptions): Promise<SeededServer> {
  const forwarders = await Promise.all(phonePorts.map((phonePort) => startPortForwarder(phonePort, appUrl)));
  const appOrigins = forwarders.map(({ origin }) => origin);
  const server = await startSeededServer({ databaseUrl, host: LOOPBACK_HOST, port, appOrigins });
  server.router.use(pageRouter, createControlRouter(server, appOrigins));
  return {
    ...server,
    stop: () => {
      for (const forwarder of forwarders) forwarder.stop();
      return server.stop();
    },
  };
}
