import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { expectPairing, getDialogButton, openSetting, submitInviteCode, submitSignIn } from "./support/account";
import { getButton, sendDrawing } from "./support/editor";
import { expect, type Phone, type Stack, test, TEST_PASSWORD } from "./support/fixtures";
import { getHistoryTiles, getPartnerNote, openTab } from "./support/notes";

const DISSOLUTION_NOTICE = "Your pairing has ended";

/** `markers` are strings that occur only in this couple's data. */
async function createCoupleWithData(server: Stack) {
  const [alex, sam] = await server.createCouple([{ displayName: "Alexandra" }, { displayName: "Samantha" }]);
  const notes = [
    await server.sendNote(alex, { text: "our secret" }),
    await server.sendNote(sam, { text: "our secret" }),
  ];
  await server.callApi(sam, "POST", "/milestones", {
    id: randomUUID(),
    title: "First kiss",
    date: "2024-05-04",
    remindYearly: true,
  });
  // The couple's id alone stays; after an underscore it names a storage scope.
  return { alex, sam, markers: ["our secret", "First kiss", `_${alex.coupleId}`, ...notes.map(({ id }) => id)] };
}

/** Returns every stored item and the path of every stored file. */
function readStorage(page: Page) {
  return page.evaluate(async () => {
    const awaitRequest = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const filePaths: IDBValidKey[] = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await awaitRequest(indexedDB.open(name!));
      filePaths.push(...(await awaitRequest(database.transaction("files").objectStore("files").getAllKeys())));
    }
    return { items: { ...localStorage }, filePaths };
  });
}

/** Returns the `markers` that occur in the app, in storage, on the widgets or in notifications. */
async function findMarkers({ page, getDeviceState }: Phone, markers: string[]) {
  const content = JSON.stringify([await page.content(), await readStorage(page), await getDeviceState()]);
  return markers.filter((marker) => content.includes(marker));
}

test("unpairing clears both phones at once, and nothing of it returns with a new partner", async ({
  server,
  openPhone,
}) => {
  const { alex, sam, markers } = await createCoupleWithData(server);
  const phone = await openPhone({ account: alex });
  const formerPartner = await openPhone({ account: sam });
  const { page } = phone;
  expect(await findMarkers(phone, [...markers, "Samantha"])).toEqual([...markers, "Samantha"]);
  expect(JSON.stringify((await phone.getDeviceState()).scheduledNotifications)).toContain("First kiss");

  await openSetting(page, "Unpair");
  await getDialogButton(page, "Export notes first").click();
  await expect(page.getByText("Export ready")).toBeVisible();
  await page.getByRole("checkbox").click();
  await getDialogButton(page, "Unpair").click();
  await expectPairing(page);
  await expect(formerPartner.page.getByText(DISSOLUTION_NOTICE)).toBeVisible();
  await expect(page.getByText(DISSOLUTION_NOTICE)).toBeHidden();
  await expect.poll(() => findMarkers(formerPartner, [...markers, "Alexandra"])).toEqual([]);

  const { invite } = await server.callApi(await server.createAccount({ displayName: "Robin" }), "POST", "/invites");
  await submitInviteCode(page, invite.code);
  await expect(page.getByText("No notes yet — send the first one")).toBeVisible();
  await openTab(page, "History");
  await openTab(page, "Dates");
  await expect(page.getByText("Add your first date")).toBeVisible();
  await expect.poll(() => findMarkers(phone, [...markers, "Samantha"])).toEqual([]);
  await phone.closeApp();
  await expect(phone.noteWidget).toBeVisible();
  await expect
    .poll(async () => (await phone.getDeviceState()).widgetSnapshot)
    .toMatchObject({ senderName: "Robin", latestImagePath: null, nextMilestoneTitle: null });
});

test("a phone that was offline during the unpairing learns of it on its next start", async ({ server, openPhone }) => {
  const { alex, sam, markers } = await createCoupleWithData(server);
  const phone = await openPhone({ account: sam, isAirplaneMode: true, isAppOpen: false });
  await server.callApi(alex, "POST", "/unpair");

  await phone.restartApp();
  await expect(getPartnerNote(phone.page, "our secret")).toBeVisible();
  await phone.setAirplaneMode(false);
  await expectPairing(phone.page);
  await expect.poll(() => findMarkers(phone, [...markers, "Alexandra"])).toEqual([]);
  await phone.restartApp();
  await expect(phone.page.getByText(DISSOLUTION_NOTICE)).toBeVisible();
});

test("signing out warns of an unsent note, works offline and clears the phone", async ({ server, openPhone }) => {
  const { alex, markers } = await createCoupleWithData(server);
  const phone = await openPhone({ account: alex, isAirplaneMode: true });
  const { page } = phone;
  await sendDrawing(page, { text: "never sent" });

  await openSetting(page, "Sign out");
  await expect(page.getByText("1 note hasn’t been sent yet and will be lost.")).toBeVisible();
  await getDialogButton(page, "Sign out").click();
  await expect(getButton(page, "Sign in")).toBeVisible();
  await expect.poll(() => findMarkers(phone, [...markers, "never sent", alex.user.id, "Samantha"])).toEqual([]);
  await expect.poll(async () => (await readStorage(page)).filePaths).toEqual([]);
  await expect
    .poll(phone.getDeviceState)
    .toMatchObject({ scheduledNotifications: [], widgetSnapshot: { accountState: "signedOut" } });

  await phone.setAirplaneMode(false);
  await submitSignIn(page, alex.user.username, TEST_PASSWORD);
  await openTab(page, "History");
  await expect(getHistoryTiles(page)).toHaveCount(2);
});

test("deleting an account erases its notes, clears the phone and tells the partner", async ({ server, openPhone }) => {
  const { alex, sam, markers } = await createCoupleWithData(server);
  await server.purchasePremium(alex);
  const phone = await openPhone({ account: alex });
  const partner = await openPhone({ account: sam });
  const { page } = phone;

  await openSetting(page, "Delete account");
  await getDialogButton(page, "End subscription").click();
  await expect(page.getByText("You lose the Premium time you have left.")).toBeVisible();
  await page.getByRole("checkbox").click();
  await getDialogButton(page, "Delete account").click();
  await expect(partner.page.getByText(DISSOLUTION_NOTICE)).toBeVisible();

  await submitSignIn(page, alex.user.username, TEST_PASSWORD);
  await expect(page.getByText("Sign-in failed, try again")).toBeVisible();
  await expect(page.getByText("You were signed out")).toBeHidden();
  await expect.poll(() => findMarkers(phone, [...markers, alex.user.id])).toEqual([]);
  expect(await server.runSql("SELECT id FROM users")).toEqual([{ id: sam.user.id }]);
  expect(await server.runSql("SELECT sender_id FROM notes")).toEqual([{ sender_id: sam.user.id }]);
});
