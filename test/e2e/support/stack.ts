// The web export and the real server on a scratch database. It needs no test runner, so scripts use it too.
import { type CreateAccountRequest, type CreateNoteRequest, DAY_MS, type Note } from "@lovesprig/core";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { serveWebExport } from "./web-export";
import { DEV_ROUTES } from "../../../dev/dev-routes";
import { seedPremiumCouple } from "../../../dev/seed/premium-couple";
import { getSampleDrawing } from "../../../dev/seed/sample-drawings";
import { sendDrawing } from "../../../dev/seed/send-drawing";
import { startDevServer } from "../../../dev/server/dev-server";
import { OffsetClock } from "../../../dev/server/OffsetClock";
import {
  callApi,
  type Caller,
  createAccount,
  createCouple,
  TEST_PASSWORD,
  type TestMember,
} from "../../support/api-requests";
import { createScratchDatabase } from "../../support/scratch-database";

type AccountOverrides = Partial<CreateAccountRequest>;
type ClockListener = (clockOffsetMs: number) => Promise<void>;

/** `text` replaces the caption. `createdAt` and `ageMs` backdate the note; a couple's notes must be sent oldest first. */
export type NoteOverrides = Partial<CreateNoteRequest> & { text?: string; createdAt?: Date | string; ageMs?: number };
export type Stack = Awaited<ReturnType<typeof startStack>>;

/** `environment` overrides the server's variables. Call `buildWebExport` first. */
export async function startStack(environment: Record<string, string | undefined> = {}) {
  const [database, app, mediaDirectory] = await Promise.all([
    createScratchDatabase(),
    serveWebExport(),
    mkdtemp(path.join(tmpdir(), "lovesprig-media-")),
  ]);
  // A handler whose client has disconnected can still be writing a file after `server.stop`, so `rm` retries.
  const releaseResources = () =>
    Promise.all([database.drop(), app.stop(), rm(mediaDirectory, { recursive: true, force: true, maxRetries: 5 })]);
  const clock = new OffsetClock();
  const server = await startDevServer({
    clock,
    appOrigins: [app.origin],
    environment: {
      DATABASE_URL: database.url,
      PORT: "0",
      LOVESPRIG_MEDIA_DIRECTORY: mediaDirectory,
      LOVESPRIG_RATE_LIMIT_MULTIPLIER: "1000",
      ...environment,
    },
  }).catch(async (error: unknown) => {
    await releaseResources();
    throw error;
  });

  const clockListeners = new Set<ClockListener>();
  let sentNoteCount = 0;

  async function advanceClock(durationMs: number): Promise<void> {
    clock.offsetMs += durationMs;
    await Promise.all([...clockListeners].map((listener) => listener(clock.offsetMs)));
  }

  return {
    ...server,
    appOrigin: app.origin,
    clock,
    clockListeners,
    /** Moves the clocks of the server and of every open phone. */
    advanceClock,
    /** Like `advanceClock`, to an instant. Time keeps running from there. */
    setClock: (instant: Date | string) => advanceClock(new Date(instant).getTime() - clock.getNow().getTime()),
    createAccount: (overrides?: AccountOverrides) => createAccount(server, overrides),
    /** Takes one set of overrides for both partners, or a pair. The display names default to Alex and Sam. */
    createCouple(overrides: AccountOverrides | [AccountOverrides, AccountOverrides] = {}) {
      const [first, second] = Array.isArray(overrides) ? overrides : [overrides, overrides];
      return createCouple(server, { displayName: "Alex", ...first }, { displayName: "Sam", ...second });
    },
    /** Sends the next sample drawing. The render shows any `strokes`, `texts` and `backgroundStyle` in the overrides. */
    sendNote(sender: TestMember, { text, createdAt, ageMs, ...overrides }: NoteOverrides = {}): Promise<Note> {
      const instant = createdAt ?? (ageMs === undefined ? undefined : clock.getNow().getTime() - ageMs);
      const sample = getSampleDrawing(sentNoteCount++);
      const texts = sample.texts.map((caption) => ({ ...caption, text: text ?? caption.text }));
      const content = { ...sample, texts, description: null, ...overrides };
      return sendDrawing(server.context, sender, content, instant === undefined ? undefined : new Date(instant));
    },
    seedPremiumCouple: () => seedPremiumCouple(server, TEST_PASSWORD),
    /** Starts a renewing subscription in the billing sandbox. */
    async purchasePremium(account: Caller, dayCount = 30) {
      const premiumUntil = new Date(clock.getNow().getTime() + dayCount * DAY_MS);
      await callApi(account, `PUT ${DEV_ROUTES.subscription}`, { premiumUntil, willRenew: true });
    },
    /** Returns the response body, and throws unless the status is 2xx. */
    callApi: (account: Caller, method: string, route: string, body?: unknown) =>
      callApi(account, `${method} ${route}`, body),
    /** Returns the rows. */
    runSql: async (text: string, values?: unknown[]) => (await server.context.pool.query(text, values)).rows,
    stop: () => server.stop().finally(releaseResources),
  };
}
