import type { Page } from "@playwright/test";

import { getButton } from "./support/editor";
import { expect, test } from "./support/fixtures";
import { expectImageLoaded, getHistoryTiles, getPartnerNote, getViewedNote, openTab } from "./support/notes";

async function expectViewedNote(page: Page, text: string) {
  await expect(getViewedNote(page)).toHaveAccessibleName(new RegExp(`“${text}”`));
  await expect(getViewedNote(page)).toBeInViewport({ ratio: 1 });
}

async function swipeNote(page: Page, direction: "left" | "right") {
  const [startX, endX] = direction === "left" ? [330, 60] : [60, 330];
  await page.mouse.move(startX, 400);
  await page.mouse.down();
  await page.mouse.move(endX, 400, { steps: 8 });
  await page.mouse.up();
}

async function deleteViewedNote(page: Page) {
  await getButton(page, "Delete").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
}

test("swipes and buttons move between notes, and a new note keeps the position", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  for (const text of ["first", "second", "third"]) await server.sendNote(sam, { text });
  const { page } = await openPhone({ account: alex });
  await getPartnerNote(page).click();
  await expectViewedNote(page, "third");
  await expect(getButton(page, "Previous note")).toBeDisabled();
  await expect(getButton(page, "Delete")).toBeHidden();

  await server.sendNote(sam, { text: "fourth" });
  await expect(getButton(page, "Previous note")).toBeEnabled();
  await expectViewedNote(page, "third");
  await swipeNote(page, "left");
  await expectViewedNote(page, "second");
  await getButton(page, "Next note").click();
  await expectViewedNote(page, "first");
  await swipeNote(page, "left");
  await expectViewedNote(page, "first");
  await swipeNote(page, "right");
  await expectViewedNote(page, "second");
});

test("a deleted note leaves both histories, and Home shows the previous one", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  for (const text of ["first", "second", "third"]) await server.sendNote(alex, { text });
  const [sender, receiver] = [await openPhone({ account: alex }), await openPhone({ account: sam })];
  await expectImageLoaded(getPartnerNote(receiver.page, "third"));
  await openTab(sender.page, "History");
  await getHistoryTiles(sender.page, "third").click();

  await test.step("live", async () => {
    await deleteViewedNote(sender.page);
    await expectViewedNote(sender.page, "second");
    await expectImageLoaded(getPartnerNote(receiver.page, "second"));
  });

  await test.step("by catch-up", async () => {
    await receiver.setAirplaneMode(true);
    await deleteViewedNote(sender.page);
    await expectViewedNote(sender.page, "first");
    await expect(getPartnerNote(receiver.page, "second")).toBeVisible();
    await receiver.setAirplaneMode(false);
    await expectImageLoaded(getPartnerNote(receiver.page, "first"));
  });

  await getButton(sender.page, "Back").click();
  await openTab(receiver.page, "History");
  for (const { page } of [sender, receiver]) await expect(getHistoryTiles(page)).toHaveAccessibleName(/“first”/);
});

test("deleting offline says so and keeps the note", async ({ server, openPhone }) => {
  const [alex] = await server.createCouple();
  await server.sendNote(alex, { text: "kept" });
  const { page } = await openPhone({ account: alex, isAirplaneMode: true });
  await openTab(page, "History");
  await getHistoryTiles(page).click();
  await deleteViewedNote(page);
  await expect(page.getByRole("alert")).toContainText("Can’t reach Lovesprig");
  await getButton(page, "Cancel").click();
  await expectViewedNote(page, "kept");
});

test("both partners can share a note as its original image", async ({ server, openPhone }) => {
  const accounts = await server.createCouple();
  const { renderKey } = await server.sendNote(accounts[0]);
  const bytes = await server.callApi(accounts[0], "GET", `/media/${renderKey}`);
  for (const account of accounts) {
    const { page, listSharedItems } = await openPhone({ account });
    await openTab(page, "History");
    await getHistoryTiles(page).click();
    await getButton(page, "Share or save").click();
    await expect.poll(listSharedItems).toEqual([{ fileName: "Lovesprig note.png", mimeType: "image/png", bytes }]);
  }
});
