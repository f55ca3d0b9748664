import { DAY_MS } from "@lovesprig/core";
import { test as baseTest, expect, type Page } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { require as requireWithTsx } from "tsx/cjs/api";

import { collectConsoleProblems } from "./support/console-problems";
import { expectImageLoaded, getPartnerNote } from "./support/notes";
import { serveWebExport } from "./support/web-export";
import { DEV_ROUTES } from "../../dev/dev-routes";
import { createPreviewPageRouter } from "../../dev/server/preview-page";
import type { SeededServer } from "../../dev/server/seeded-server";
import { TEST_LOGIN_PASSWORD, UNPAIRED_LOGINS } from "../../dev/test-logins";
import { callApi, createNoteText } from "../support/api-requests";
import { postScheduledNote } from "../support/scheduled-notes";
import { createScratchDatabase } from "../support/scratch-database";

const OFFLINE_BANNER = "Offline — will send later";

/** Each call of `startPreview` restarts the server on the same database. */
const test = baseTest.extend<{ startPreview(): Promise<SeededServer> }>({
  startPreview: async ({ page }, provide) => {
    const { startPreviewServer }: typeof import("../../dev/server/preview-server") = requireWithTsx(
      "../../dev/server/preview-server",
      __filename,
    );
    const [database, app, pageRouter] = await Promise.all([
      createScratchDatabase(),
      serveWebExport(),
      createPreviewPageRouter(),
    ]);
    const consoleProblems = collectConsoleProblems(page, []);
    let server: SeededServer | undefined;
    await provide(async () => {
      await server?.stop();
      server = await startPreviewServer({
        databaseUrl: database.url,
        appUrl: app.origin,
        port: 0,
        phonePorts: [0, 0],
        pageRouter,
      });
      return server;
    });
    await page.close();
    await server?.stop();
    await Promise.all([database.drop(), app.stop()]);
    expect(consoleProblems).toEqual([]);
  },
});

test.use({ viewport: { width: 1366, height: 700 }, contextOptions: { reducedMotion: "reduce" } });

function getPhone(page: Page, name: "Left phone" | "Right phone") {
  const controls = page.getByRole("region", { name });
  return { controls, screen: controls.locator("iframe").contentFrame() };
}

async function signInOverApi({ url }: SeededServer, username: string) {
  const session = await callApi({ url }, "POST /auth/session", { username, password: TEST_LOGIN_PASSWORD });
  return { ...session, url, coupleId: session.user.coupleId };
}

async function countRows({ context }: SeededServer, table: "users" | "notes") {
  return (await context.pool.query(`SELECT FROM ${table}`)).rowCount;
}

test("each phone of the preview has its own session, storage and airplane mode", async ({ page, startPreview }) => {
  const server = await startPreview();
  await page.goto(server.url);
  const [left, right] = [getPhone(page, "Left phone"), getPhone(page, "Right phone")];
  for (const { controls } of [left, right]) await expect(controls).toBeInViewport({ ratio: 0.99 });

  await left.controls.getByRole("button", { name: "Sign in as Maya" }).click();
  await expectImageLoaded(getPartnerNote(left.screen, "on my way to you"));
  await expect(right.screen.getByRole("button", { name: "Get started" })).toBeVisible();
  await right.controls.getByRole("button", { name: "Sign in as Theo" }).click();
  await expectImageLoaded(getPartnerNote(right.screen, "Miso misses you"));

  await left.controls.getByRole("switch", { name: "Airplane mode" }).check();
  await expect(left.screen.getByText(OFFLINE_BANNER)).toBeVisible();
  await page.reload();
  await expect(left.controls.getByRole("switch", { name: "Airplane mode" })).toBeChecked();
  await expect(left.screen.getByText(OFFLINE_BANNER)).toBeVisible();
  await expectImageLoaded(getPartnerNote(left.screen, "on my way to you"));
  await expectImageLoaded(getPartnerNote(right.screen, "Miso misses you"));
  await expect(right.screen.getByText(OFFLINE_BANNER)).toBeHidden();

  await right.controls.getByRole("button", { name: "Close app" }).click();
  await expect(right.screen.getByTestId("date-widget")).toHaveAccessibleName(/100 days since/);
  const maya = await signInOverApi(server, "test-maya");
  const deliverAt = new Date(Date.now() + DAY_MS / 2).toISOString();
  await postScheduledNote(maya, deliverAt, { texts: [createNoteText("Good morning")] });
  await page.getByRole("button", { name: "+1 day" }).click();
  await expect(right.screen.getByTestId("date-widget")).toHaveAccessibleName(/101 days since/);
  expect(server.clock.offsetMs).toBe(DAY_MS);
  await right.controls.getByRole("button", { name: "Open app" }).click();
  await expect(getPartnerNote(right.screen, "Good morning")).toBeVisible();
});

test("one phone of the preview opens the other's invitation", async ({ page, startPreview }) => {
  await page.goto((await startPreview()).url);
  const phones = [getPhone(page, "Left phone"), getPhone(page, "Right phone")] as const;
  const [left, right] = phones;
  for (const [index, { controls, screen }] of phones.entries()) {
    await controls.getByRole("button", { name: `Sign in as ${UNPAIRED_LOGINS[index]!.displayName}` }).click();
    await expect(screen.getByRole("img", { name: "QR code of your invitation" })).toBeVisible();
  }
  await right.controls.getByRole("button", { name: "Open the other phone’s invitation" }).click();
  await right.screen.getByRole("button", { name: "Accept invitation" }).click();
  await expect(left.screen.getByText("No notes yet — send the first one")).toBeVisible();
});

test("a file that the app shares can be saved from the preview", async ({ page, startPreview }) => {
  await page.goto((await startPreview()).url);
  const { controls, screen } = getPhone(page, "Left phone");
  await controls.getByRole("button", { name: "Sign in as Maya" }).click();
  for (const name of [/^Settings$/, /^Export notes/, /^Export$/]) await screen.getByRole("button", { name }).click();

  const saveButton = controls.getByRole("button", { name: "Save" });
  await expect(saveButton).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent("download"), saveButton.click()]);
  expect(download.suggestedFilename()).toMatch(/\.zip$/);
  expect((await readFile(await download.path())).includes("index.html")).toBe(true);
});

test("a restart keeps the clock and the data, and changed test logins still sign in", async ({
  page,
  startPreview,
}) => {
  let server = await startPreview();
  await callApi(server, `POST ${DEV_ROUTES.clock}`, { durationMs: DAY_MS });
  await callApi(await signInOverApi(server, "test-theo"), "DELETE /account");
  const passwords = { currentPassword: TEST_LOGIN_PASSWORD, password: "another password" };
  await callApi(await signInOverApi(server, "test-maya"), "PUT /me/password", passwords);

  server = await startPreview();
  expect(server.clock.offsetMs).toBe(DAY_MS);
  expect(await countRows(server, "users")).toBe(3);
  await page.goto(server.url);
  for (const [phoneName, name] of [
    ["Left phone", "Sign in as Maya"],
    ["Right phone", "Sign in as Theo"],
  ] as const) {
    const button = getPhone(page, phoneName).controls.getByRole("button", { name });
    await button.click();
    await expect(button).toHaveAttribute("aria-pressed", "true");
  }
});

test("an interrupted seed is replaced, not duplicated", async ({ startPreview }) => {
  let server = await startPreview();
  const noteCount = await countRows(server, "notes");
  await server.context.pool.query(`UPDATE dev.state SET value = value || '{"isSeeded": false}'`);

  server = await startPreview();
  expect([await countRows(server, "users"), await countRows(server, "notes")]).toEqual([4, noteCount]);
  const maya = await signInOverApi(server, "test-maya");
  expect((await callApi(maya, "GET /plant")).plant).toMatchObject({ stage: "blooming", state: "healthy" });
  expect((await callApi(maya, "GET /notes")).lockedNoteCount).toBeGreaterThan(0);
});
