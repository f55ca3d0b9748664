import { getButton, sendDrawing } from "./support/editor";
import { expect, test, VIEWPORTS } from "./support/fixtures";
import {
  expectImageLoaded,
  expectTileLoaded,
  getHistoryTiles,
  getOwnNoteStatus,
  getPartnerNote,
  openTab,
} from "./support/notes";

const OFFLINE_MESSAGE = "Offline — will send later";

test("a note sent in airplane mode is queued, then sent and received once", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const [sender, receiver] = [await openPhone({ account: alex }), await openPhone({ account: sam })];
  await sender.setAirplaneMode(true);
  await sendDrawing(sender.page, { text: "hi" });
  await expect(sender.page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await expect(getOwnNoteStatus(sender.page)).toContainText("Queued");
  await expectImageLoaded(sender.page.getByTestId("own-note"));
  await expect(receiver.page.getByText("No notes yet — send the first one")).toBeVisible();
  await openTab(sender.page, "History");
  await expect(getHistoryTiles(sender.page)).toHaveText([/Queued/]);

  await sender.setAirplaneMode(false);
  await expectImageLoaded(getPartnerNote(receiver.page, "hi"));
  await expect(getHistoryTiles(sender.page)).toHaveText([/Sent|Seen/]);
  await expectTileLoaded(getHistoryTiles(sender.page));
  await openTab(sender.page, "Home");
  await expect(getOwnNoteStatus(sender.page)).toContainText(/Sent|Seen/);
  await expect(sender.page.getByText(OFFLINE_MESSAGE)).toHaveCount(0);
});

test("a cold start offline shows the partner's note with its image", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  await server.sendNote(sam, { text: "hi" });
  const phone = await openPhone({ account: alex });
  await expectImageLoaded(getPartnerNote(phone.page, "hi"));

  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await expect(phone.page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await expectImageLoaded(getPartnerNote(phone.page, "hi"));
});

test("the note is full-width and the prompt needs no scrolling; without one, everything fits", async ({
  server,
  openPhone,
}) => {
  const [alex, sam] = await server.createCouple();
  await server.sendNote(alex);
  await server.sendNote(sam);
  const { page, setAirplaneMode } = await openPhone({ account: alex, isAirplaneMode: true });
  for (const element of [
    page.getByText(OFFLINE_MESSAGE),
    getPartnerNote(page),
    getOwnNoteStatus(page),
    ...["Dismiss widget tip", "Draw", "Photo", "Settings"].map((name) => getButton(page, name)),
  ])
    await expect(element).toBeInViewport({ ratio: 1 });
  expect(await getPartnerNote(page).boundingBox()).toMatchObject({ x: 16, width: 358 });

  await setAirplaneMode(false);
  await page.setViewportSize(VIEWPORTS.small);
  for (const name of ["Reply", "Dismiss widget tip", "Draw"])
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
  await page.setViewportSize(VIEWPORTS.regular);
  await expect.poll(() => page.getByTestId("note-frame").boundingBox()).toMatchObject({ width: 358, height: 447.5 });
  await getButton(page, "Dismiss widget tip").click();
  await expect(page.getByRole("button", { name: /^Your plant/ })).toBeInViewport({ ratio: 1 });
});

test("a failed note gives its reason, and can be discarded or retried", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const [{ page }, receiver] = [await openPhone({ account: alex }), await openPhone({ account: sam })];
  await server.runSql("UPDATE couples SET media_bytes = $1", [server.context.config.coupleQuotaBytes]);
  await sendDrawing(page, { text: "retried" });
  await sendDrawing(page, { text: "discarded" });
  await expect(page.getByText("Your shared storage is full")).toHaveCount(2);

  await getButton(page, "Discard").first().click();
  await getButton(page, "Keep").click();
  await expect(getOwnNoteStatus(page)).toHaveCount(2);
  await getButton(page, "Discard").first().click();
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();
  await expect(getOwnNoteStatus(page)).toHaveText([/Failed/]);

  await server.runSql("UPDATE couples SET media_bytes = 0");
  await openTab(receiver.page, "History");
  await getButton(page, "Retry").click();
  await expect(getOwnNoteStatus(page)).toContainText("Sent");
  await expect(getHistoryTiles(receiver.page)).toHaveAccessibleName(/“retried”/);
});

test("the partner's local time follows their travel", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple({ timeZone: "Europe/Paris" });
  await server.setClock("2031-01-09T20:00:00Z");
  const [{ page }, partnerPhone] = [await openPhone({ account: alex }), await openPhone({ account: sam })];
  const partnerTime = page.getByText(/ for Sam$/);
  await expect(getButton(page, "Draw")).toBeVisible();
  await expect(partnerTime).toBeHidden();

  await partnerPhone.updateSettings({ timeZone: "Asia/Tokyo" });
  await expect(partnerTime).toHaveText(/^Fri 5:\d\d\sAM/);
  await partnerPhone.updateSettings({ timeZone: "America/New_York" });
  await expect(partnerTime).toHaveText(/^3:\d\d\sPM/);
  await partnerPhone.updateSettings({ timeZone: "Europe/Berlin" });
  await expect(partnerTime).toBeHidden();
});
