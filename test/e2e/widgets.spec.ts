import { HOUR_MS, type Note, RENDER_WIDTH_PX } from "@lovesprig/core";
import { createHash, randomUUID } from "node:crypto";
import sharp from "sharp";

import { getColorDistance, type Rgb } from "../support/images";
import { getButton, sendPhoto } from "./support/editor";
import { expect, type Phone, type Stack, test, type TestMember } from "./support/fixtures";
import { expectImageLoaded, getPartnerNote, getViewedNote } from "./support/notes";

function addMilestone(server: Stack, member: TestMember, date: string) {
  return server.callApi(member, "POST", "/milestones", {
    id: randomUUID(),
    title: "First date",
    date,
    remindYearly: false,
  });
}

/** Compares the file that the widget displays with the server's image of `note`. */
async function expectWidgetNote(phone: Phone, { url, token }: TestMember, note: Note) {
  const response = await fetch(`${url}/media/${note.renderKey}?width=${RENDER_WIDTH_PX}`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const getDigest = (bytes: Uint8Array) => createHash("sha256").update(bytes).digest("hex");
  const expectedDigest = getDigest(new Uint8Array(await response.arrayBuffer()));
  const image = phone.noteWidget.locator("img");
  await expect(async () => {
    const bytes = await image.evaluate(async ({ src }: HTMLImageElement) => (await fetch(src)).bytes());
    expect(getDigest(bytes)).toBe(expectedDigest);
  }).toPass();
}

async function getColorShare(image: Buffer, color: Rgb) {
  const pixels = await sharp(image).removeAlpha().raw().toBuffer();
  let matchCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3)
    if (getColorDistance([...pixels.subarray(offset, offset + 3)], color) < 12) matchCount += 1;
  return matchCount / (pixels.length / 3);
}

test("a photo note reaches a closed app as a push and on the widget, with its overlay", async ({
  server,
  openPhone,
}) => {
  const [alex, sam] = await server.createCouple();
  const sender = await openPhone({ account: alex });
  const receiver = await openPhone({ account: sam, isAppOpen: false, deviceScaleFactor: 3 });
  await expect(receiver.noteWidget).toContainText("No notes yet");

  const photoColor: Rgb = [30, 90, 200];
  const buffer = await sharp({ create: { width: 800, height: 1000, channels: 3, background: `rgb(${photoColor})` } })
    .jpeg()
    .toBuffer();
  await sendPhoto(sender.page, { file: { buffer }, text: "Wish you were here" });

  await expect(receiver.notificationBanners).toHaveText([/Alex sent you a note/]);
  expect(JSON.stringify((await receiver.getDeviceState()).presentedNotifications)).not.toContain("Wish");
  await expect(receiver.noteWidget).toHaveAccessibleName("Latest note from Alex");
  await expect(async () => {
    const screenshot = await receiver.noteWidget.screenshot();
    expect(await getColorShare(screenshot, photoColor)).toBeGreaterThan(0.6);
    expect(await getColorShare(screenshot, [255, 255, 255])).toBeGreaterThan(0.002);
  }).toPass();

  await receiver.noteWidget.click();
  await expect(getViewedNote(receiver.page)).toHaveAccessibleName(/^Photo from Alex.*Wish you were here/);
});

test("new notes share one notification, and a tap leads to each of them after a cold start", async ({
  server,
  openPhone,
}) => {
  const [alex, sam] = await server.createCouple();
  const { id } = await server.sendNote(alex, { text: "before sign-in" });
  await server.callApi(sam, "PATCH", `/notes/${id}`, { seen: true });
  const phone = await openPhone({ account: sam, isAppOpen: false });
  await server.sendNote(alex, { text: "first" });
  await expectWidgetNote(phone, sam, await server.sendNote(alex, { text: "second" }));
  await phone.emitPush();
  await phone.page.reload();
  await phone.emitPush();
  await expect(phone.notificationBanners).toHaveText([/Alex sent you 2 notes/]);

  await phone.notificationBanners.click();
  await expectImageLoaded(getPartnerNote(phone.page, "second"));
  await phone.page.getByRole("button", { name: "1 more new" }).click();
  await expectImageLoaded(getPartnerNote(phone.page, "first"));
});

test("the date widget shows 100 days since, then 101 after midnight offline, and opens Dates", async ({
  server,
  openPhone,
}) => {
  await server.setClock("2031-04-11T23:00:00+09:00");
  const [alex, sam] = await server.createCouple({ timeZone: "Asia/Tokyo" });
  const phone = await openPhone({ account: sam, isAppOpen: false });
  await expect(phone.dateWidget).toContainText("Add your first date");
  await addMilestone(server, alex, "2031-01-01");
  await expect(phone.dateWidget).toHaveText(/^First date\s*100\s*days since$/);

  await phone.setAirplaneMode(true);
  await phone.advanceClock(HOUR_MS);
  await expect(phone.dateWidget).toHaveAccessibleName("First date, 101 days since");

  await phone.dateWidget.click();
  await expect(phone.page.getByRole("tab", { name: "Dates", selected: true })).toBeVisible();
});

test("a note deleted while offline gives way to the previous note, then to the empty state", async ({
  server,
  openPhone,
}) => {
  const [alex, sam] = await server.createCouple();
  const previousNote = await server.sendNote(alex);
  const latestNote = await server.sendNote(alex);
  const phone = await openPhone({ account: sam, isAppOpen: false });
  async function deleteWhileOffline({ id }: Note) {
    await phone.setAirplaneMode(true);
    await server.callApi(alex, "DELETE", `/notes/${id}`);
    await phone.setAirplaneMode(false);
  }

  await expectWidgetNote(phone, sam, latestNote);
  await deleteWhileOffline(latestNote);
  await expectWidgetNote(phone, sam, previousNote);
  await deleteWhileOffline(previousNote);
  await expect(phone.noteWidget).toContainText("No notes yet");
  await expect(phone.notificationBanners).toHaveCount(0);
});

test("with note notifications off, the widget still updates", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  await server.callApi(sam, "PATCH", "/me", { notifyNotes: false });
  const phone = await openPhone({ account: sam, isAppOpen: false });
  await expectWidgetNote(phone, sam, await server.sendNote(alex));
  await phone.emitPush();
  await expect(phone.notificationBanners).toHaveCount(0);
});

test("with notification permission denied, notes arrive in the open app and by the periodic sync", async ({
  server,
  openPhone,
}) => {
  const [alex, sam] = await server.createCouple();
  const phone = await openPhone({ account: sam, isNotificationPermissionDenied: true });
  await server.sendNote(alex, { text: "hi" });
  await expect(getPartnerNote(phone.page, "hi")).toBeVisible();

  await phone.closeApp();
  const note = await server.sendNote(alex);
  expect((await phone.getDeviceState()).backgroundSettings).toMatchObject({
    isPeriodicSyncEnabled: true,
    pushAddress: null,
  });
  await phone.emitPush();
  await expectWidgetNote(phone, sam, note);
  await expect(phone.notificationBanners).toHaveCount(0);
});

test("the partner's unpairing clears a closed app's widgets, and so does signing out", async ({
  server,
  openPhone,
}) => {
  const [alex, sam] = await server.createCouple();
  await addMilestone(server, alex, "2020-01-01");
  const phone = await openPhone({ account: sam, isAppOpen: false });
  await expectWidgetNote(phone, sam, await server.sendNote(alex));

  await server.callApi(alex, "POST", "/unpair");
  for (const widget of [phone.noteWidget, phone.dateWidget]) await expect(widget).toContainText("Pair up");
  await expect(phone.homeScreen).not.toContainText("Alex");

  await phone.noteWidget.click();
  await getButton(phone.page, "Sign out").click();
  await phone.page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await phone.closeApp();
  for (const widget of [phone.noteWidget, phone.dateWidget]) await expect(widget).toContainText("Sign in");
});

test("the plant widget decays offline and is watered by the partner, and Draw opens the canvas", async ({
  server,
  openPhone,
}) => {
  const [alex, sam] = await server.createCouple();
  const phone = await openPhone({ account: sam, isAppOpen: false });
  const plantWidget = phone.page.getByTestId("plant-widget");
  await expect(plantWidget).toHaveAccessibleName(/Healthy, health 100/);
  await phone.setAirplaneMode(true);
  await server.advanceClock(70 * HOUR_MS);
  await expect(plantWidget).toHaveAccessibleName(/Thirsty, health 30/);

  await phone.setAirplaneMode(false);
  await server.sendNote(alex);
  await server.sendNote(alex);
  await expect(plantWidget).toHaveAccessibleName(/Healthy, health 60, 1-day streak/);
  await expect(phone.noteWidget).toHaveAccessibleName("Latest note from Alex, 1 more new");

  await phone.page.getByRole("link", { name: "Draw a note" }).click();
  await expect(getButton(phone.page, "Send")).toBeDisabled();
});
