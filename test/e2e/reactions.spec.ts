import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { expectImageLoaded, getHistoryTiles, getOwnNoteStatus, getPartnerNote, openTab } from "./support/notes";

const getHeartSwitch = (page: Page) => page.getByRole("switch", { name: "Heart" });
const getReceivedHeart = (page: Page) => getOwnNoteStatus(page).getByRole("img", { name: "Hearted" });

test("the sender sees Seen and the heart live, on Home and in History", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const [sender, receiver] = [await openPhone({ account: alex }), await openPhone({ account: sam })];
  await openTab(receiver.page, "History");
  await server.sendNote(alex);
  await expectImageLoaded(getPartnerNote(receiver.page));
  await receiver.emitPush();
  await expect(getHistoryTiles(receiver.page)).toContainText("New");
  await expect(getOwnNoteStatus(sender.page)).toContainText("Sent");

  await openTab(receiver.page, "Home");
  await expect(getOwnNoteStatus(sender.page)).toContainText("Seen");
  await expect(getReceivedHeart(sender.page)).toBeHidden();
  await getHeartSwitch(receiver.page).click();
  await expect(getReceivedHeart(sender.page)).toBeVisible();

  await openTab(sender.page, "History");
  await expect(getHistoryTiles(sender.page)).toHaveAccessibleName(/Seen\. Hearted$/);
  await getPartnerNote(receiver.page).click();
  await getHeartSwitch(receiver.page).click();
  await expect(getHistoryTiles(sender.page)).toHaveAccessibleName(/Seen$/);
});

test("Seen and the heart survive being offline and a restart", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const sender = await openPhone({ account: alex });
  const receiver = await openPhone({ account: sam, isAppOpen: false });
  await server.sendNote(alex);
  await receiver.emitPush();
  await receiver.setAirplaneMode(true);
  await receiver.openApp();
  await expectImageLoaded(getPartnerNote(receiver.page));
  await getHeartSwitch(receiver.page).click();
  await expect(getHeartSwitch(receiver.page)).toBeChecked();

  await receiver.restartApp();
  await expect(getHeartSwitch(receiver.page)).toBeChecked();
  await openTab(receiver.page, "History");
  await expect(getHistoryTiles(receiver.page)).toHaveAccessibleName(/”\. Hearted$/);
  await expect(getOwnNoteStatus(sender.page)).toContainText("Sent");

  await receiver.setAirplaneMode(false);
  await expect(getOwnNoteStatus(sender.page)).toContainText("Seen");
  await expect(getReceivedHeart(sender.page)).toBeVisible();
});
