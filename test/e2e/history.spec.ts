import { DAY_MS, MAX_PAGE_SIZE } from "@lovesprig/core";
import type { Locator, Page } from "@playwright/test";

import { createNoteText, sendNote } from "../support/api-requests";
import { getButton } from "./support/editor";
import { expect, test } from "./support/fixtures";
import {
  expectImageLoaded,
  expectTileLoaded,
  getHistoryTiles,
  getPartnerNote,
  getViewedNote,
  openTab,
} from "./support/notes";

async function scrollUntilVisible(page: Page, target: Locator) {
  await expect(async () => {
    await page.getByTestId("history-grid").evaluate((grid) => (grid.scrollTop = grid.scrollHeight));
    expect(await target.isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
}

test("notes are grouped by local month, and available offline", async ({ server, openPhone }) => {
  await server.setClock("2031-03-02T12:00:00Z");
  const [alex, sam] = await server.createCouple({ timeZone: "America/Los_Angeles" });
  await server.sendNote(alex, { text: "older", createdAt: "2031-03-01T05:00:00Z" });
  await server.sendNote(sam, { text: "newer" });
  const phone = await openPhone({ account: alex, isAirplaneMode: true });
  const { page } = phone;
  await phone.restartApp();
  await openTab(page, "History");

  await expect(page.getByTestId("history-grid").getByRole("heading")).toHaveText(["March 2031", "February 2031"]);
  await expect(getHistoryTiles(page)).toHaveText([/Sam/, /You.*Sent/]);
  await expectTileLoaded(getHistoryTiles(page, "older"));
  await getHistoryTiles(page, "older").click();
  await expectImageLoaded(getViewedNote(page));
});

test("paging resumes after reconnection, and mounts only nearby notes", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  for (let index = 0; index <= 2 * MAX_PAGE_SIZE; index += 1)
    await sendNote(sam, { texts: [createNoteText(`note ${index}`)] });
  // Notes of the last 30 days would be loaded in advance.
  await server.advanceClock(31 * DAY_MS);
  await server.purchasePremium(alex);
  const phone = await openPhone({ account: alex, isAirplaneMode: true });
  const { page } = phone;
  await openTab(page, "History");
  await scrollUntilVisible(page, page.getByText("Older notes can’t be loaded right now"));

  await phone.setAirplaneMode(false);
  await scrollUntilVisible(page, getHistoryTiles(page, "note 0"));
  await expect.poll(() => getHistoryTiles(page).count()).toBeLessThan(MAX_PAGE_SIZE);
});

test("the Premium banner counts notes older than 30 days, also as cached ones age", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  for (const dayCount of [45, 31, 29]) await server.sendNote(sam, { text: `${dayCount}`, ageMs: dayCount * DAY_MS });
  await server.sendNote(alex);
  const phone = await openPhone({ account: alex, isAirplaneMode: true });
  const { page } = phone;
  const banner = page.getByRole("button", { name: /^Premium/ });
  await openTab(page, "History");
  await expect(getHistoryTiles(page)).toHaveCount(2);
  await expect(banner).toContainText("2 older notes");

  await phone.advanceClock(2 * DAY_MS);
  await expect(getHistoryTiles(page)).toHaveCount(1);
  await expect(banner).toContainText("3 older notes");
  await expect(getPartnerNote(page, "29")).toBeAttached();

  await phone.setAirplaneMode(false);
  await banner.click();
  await expect(page.getByRole("heading", { name: "Lovesprig Premium" })).toBeVisible();
});

test("the premium sample couple celebrates a round day, and finds and saves a photo of last year", async ({
  server,
  openPhone,
}) => {
  test.slow();
  await server.setClock("2031-09-17T10:30:00Z");
  const [account] = await server.seedPremiumCouple();
  const phone = await openPhone({ account });
  const { page } = phone;
  await expect(page.getByText("The day we met: 1,000 days today!")).toBeVisible();
  await openTab(page, "History");
  await expect(getButton(page, "On this day, 1 year ago")).toBeVisible();

  await getButton(page, "Jump to a month").click();
  await getButton(page, "September 2030").click();
  await page.getByRole("checkbox", { name: "Photos" }).click();
  await expect(getHistoryTiles(page)).toHaveCount(8);
  await getButton(page, "Search notes").click();
  await page.getByRole("textbox").fill("CAFE with");
  await expect(getHistoryTiles(page)).toHaveCount(3);

  await getHistoryTiles(page, "Café with a view").last().click();
  await expectImageLoaded(getViewedNote(page));
  await getButton(page, "Save to Photos").dblclick();
  await expect(page.getByText("Saved to Photos")).toBeVisible();
  expect((await phone.getDeviceState()).systemRequests).toMatchObject([{ type: "saveToPhotos" }]);
});
