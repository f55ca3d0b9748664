// `npm run screenshots`: regenerates docs/images/screens.png from the app and the sample data.
import { type Browser, chromium, expect, type Page } from "@playwright/test";
import { mkdir } from "node:fs/promises";
import path from "node:path";

import { composeStrip } from "./screenshot-strip";
import { openDraft } from "../../bench/support/phones";
import { getLaunchOptions } from "../../test/e2e/support/chromium";
import { getButton } from "../../test/e2e/support/editor";
import { expectImageLoaded, getPartnerNote, openTab } from "../../test/e2e/support/notes";
import { openPhone, type PhoneOptions } from "../../test/e2e/support/phone";
import { type Stack, startStack } from "../../test/e2e/support/stack";
import { buildWebExport } from "../../test/e2e/support/web-export";
import { getSampleDrawing } from "../seed/sample-drawings";
import { seedDatabase } from "../seed/seed-database";
import { TEST_LOGIN_PASSWORD } from "../test-logins";

const OUTPUT_PATH = path.join(__dirname, "../../docs/images/screens.png");
/** In the machine's zone, which the sample accounts use. */
const CAPTURE_TIME = new Date(2027, 4, 21, 9, 41);
const CANVAS_SAMPLE_INDEX = 5;
const NIGHT_SAMPLE_INDEX = 8;
const VISIBLE_TILE_COUNT = 12;

async function openHome(browser: Browser, stack: Stack, options: PhoneOptions): Promise<Page> {
  const { page } = await openPhone(browser, stack, { ...options, deviceScaleFactor: 2 });
  // The sample couple's 100th day comes before the widget tip.
  await page.getByRole("button", { name: /^Dismiss/ }).click();
  await getButton(page, "Dismiss widget tip").click();
  await page.getByRole("switch", { name: "Heart" }).click();
  await expectImageLoaded(getPartnerNote(page));
  return page;
}

/** Waits until two consecutive screenshots are equal. */
async function captureScreen(page: Page, previousImage?: Buffer): Promise<Buffer> {
  const image = await page.screenshot();
  return previousImage?.equals(image) ? image : captureScreen(page, image);
}

async function captureScreens(browser: Browser, stack: Stack): Promise<Buffer[]> {
  await stack.setClock(CAPTURE_TIME);
  const [user, partner] = await seedDatabase(stack, stack.clock);
  const page = await openHome(browser, stack, { account: { ...user, password: TEST_LOGIN_PASSWORD } });
  const screens = [await captureScreen(page)];

  await openDraft({ page, member: user }, getSampleDrawing(CANVAS_SAMPLE_INDEX));
  screens.push(await captureScreen(page));
  await getButton(page, "Close").click();

  for (const tabName of ["History", "Garden", "Dates"] as const) {
    await openTab(page, tabName);
    if (tabName === "History")
      await expect(
        page
          .getByTestId("history-grid")
          .locator("img")
          .nth(VISIBLE_TILE_COUNT - 1),
      ).toBeVisible();
    screens.push(await captureScreen(page));
  }

  await stack.sendNote(user, getSampleDrawing(NIGHT_SAMPLE_INDEX));
  const account = { ...partner, password: TEST_LOGIN_PASSWORD };
  return [...screens, await captureScreen(await openHome(browser, stack, { account, colorScheme: "dark" }))];
}

async function generateScreenshots(): Promise<void> {
  await buildWebExport();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const stack = await startStack();
    const strip = await composeStrip(await captureScreens(browser, stack).finally(stack.stop));
    await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
    const { size } = await strip.toFile(OUTPUT_PATH);
    console.log(`Wrote ${path.relative(process.cwd(), OUTPUT_PATH)} (${Math.round(size / 1024)} KB)`);
  } finally {
    await browser.close();
  }
}

void generateScreenshots();
