import { DAY_MS } from "@lovesprig/core";

import { readZip } from "../support/zip";
import { getDialogButton, openSetting, submitForm } from "./support/account";
import { getButton } from "./support/editor";
import { expect, test } from "./support/fixtures";
import { VIEWPORTS } from "./support/phone";

test("a new name reaches the partner, and a switch is saved only while online", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const { page, setAirplaneMode, getDeviceState } = await openPhone({ account: alex });
  const partner = await openPhone({ account: sam });
  await getButton(partner.page, "Settings").click();

  await openSetting(page, "Your name");
  await submitForm(page, { "Your name": "あき <3" }, "Save");
  await expect(partner.page.getByText("You & あき <3")).toBeVisible();

  await page.getByRole("switch", { name: "Plant reminders" }).click();
  await expect.poll(async () => (await getDeviceState()).scheduledNotifications).toEqual([]);
  await setAirplaneMode(true);
  await page.getByRole("switch", { name: "New notes" }).click();
  await expect(page.getByText(/^Not saved/)).toBeVisible();
  await expect(page.getByRole("switch", { name: "New notes" })).toBeChecked();
  expect(await server.callApi(alex, "GET", "/me")).toMatchObject({ user: { notifyNotes: true, notifyPlant: false } });
});

test("a free user exports every note, locked ones included, to the share sheet", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  await server.sendNote(alex, { text: "a locked note", ageMs: 40 * DAY_MS });
  await server.sendNote(sam, { text: "a recent note" });
  const { page, listSharedItems } = await openPhone({ account: alex });

  await openSetting(page, "Export notes");
  await getDialogButton(page, "Export").click();
  await expect(page.getByRole("dialog")).toContainText(/Export ready[1-9]\d* KB/);
  await expect.poll(listSharedItems).toHaveLength(1);

  const [archive] = await listSharedItems();
  expect(archive!.fileName).toMatch(/^lovesprig-\d{4}-\d\d-\d\d\.zip$/);
  const files = await readZip(archive!.bytes!);
  expect(Object.keys(files).filter((path) => path.endsWith(".png"))).toHaveLength(2);
  expect(JSON.parse(String(files["data.json"])).notes).toHaveLength(2);
  expect(String(files["index.html"])).toContain("a locked note");
});

test("a dialog ignores a tap that arrives as it opens", async ({ server, openPhone }) => {
  const [alex] = await server.createCouple();
  const { page } = await openPhone({ account: alex, viewport: VIEWPORTS.small });
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Sign out" }).hover();
  await page.clock.pauseAt(Date.now() + 5000);
  await page.getByRole("button", { name: "Sign out" }).click();
  const confirmButton = page.locator("[aria-modal]").getByRole("button", { name: "Sign out" });
  await page.clock.runFor(150);
  await confirmButton.click({ force: true });
  await page.clock.runFor(1000);
  await page.clock.resume();
  await getDialogButton(page, "Cancel").click();
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});
