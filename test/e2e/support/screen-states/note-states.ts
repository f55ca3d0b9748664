import { DAY_MS, HOUR_MS } from "@lovesprig/core";

import { STORAGE_KEYS } from "../../../../services/storage/storage-keys";
import { TEST_PASSWORD } from "../../../support/api-requests";
import { getDialogButton, submitSignIn } from "../account";
import { getButton, sendDrawing } from "../editor";
import { createMilestone } from "../garden";
import { expectImageLoaded, expectTileLoaded, getHistoryTiles, getPartnerNote, getViewedNote, openTab } from "../notes";
import { failItemReads, ignoreStorageErrors, suspendRequests } from "./faults";
import type { StateGroup } from "./state-group";

const TAB_NAMES = ["Home", "History", "Garden", "Dates"] as const;

export const FIRST_SYNC_STATES: StateGroup = {
  name: "first sync",
  routeNames: ["Tabs", ...TAB_NAMES, "NoteViewer"],
  async visitStates({ server, user, partner, texts, openPhone, inspectState }) {
    const phone = await openPhone();
    const { page } = phone;
    const requests = await suspendRequests(page, /\/(notes|plant|milestones)\b/);
    await submitSignIn(page, texts.username, TEST_PASSWORD);
    for (const name of TAB_NAMES) {
      await openTab(page, name);
      await inspectState(`${name}, loading`, page.getByRole("tab", { name, selected: true }));
    }
    requests.failRequests();
    for (const name of TAB_NAMES) {
      await openTab(page, name);
      await inspectState(`${name}, failed`, "Try again");
    }
    await requests.restoreRequests();
    await phone.emitPush();

    await inspectState("Dates, empty", "Add a date");
    await openTab(page, "Garden");
    await inspectState("Garden, seed", "Name your plant");
    await openTab(page, "History");
    await inspectState("History, empty", "Draw a note");
    await openTab(page, "Home");
    await inspectState("Home, empty", "Draw", "No notes yet");
    await page.getByRole("button", { name: /^Turn on notifications/ }).click();

    await phone.closeApp();
    const { id } = await server.sendNote(partner);
    const latestNote = await server.sendNote(partner);
    await server.callApi(user, "PATCH", `/notes/${latestNote.id}`, { seen: true });
    await phone.emitPush();
    await phone.setAirplaneMode(true);
    await server.advanceClock(31 * DAY_MS);
    const { presentedNotifications } = await phone.getDeviceState();
    const bannerIndex = presentedNotifications.findIndex(({ url }) => url.endsWith(id));
    await phone.notificationBanners.nth(bannerIndex).getByRole("button").first().press("Enter");
    await inspectState("note, unavailable", "See Premium");
    await getButton(page, "Back").click();
    await openTab(page, "History");
    await inspectState("History, only locked notes", page.getByRole("button", { name: /^Premium/ }));
    await phone.updateSettings({ supportsInstantDelivery: true });
    await phone.restartApp();
    await page.getByRole("button", { name: /^Get notes instantly/ }).click();
    await inspectState("instant delivery", "Turn on");

    await failItemReads(phone, STORAGE_KEYS.preferences);
    await phone.restartApp();
    await inspectState("start-up, failed", "Try again", "Lovesprig couldn’t start");
    ignoreStorageErrors(phone);
  },
};

export const NOTES_STATES: StateGroup = {
  name: "notes",
  routeNames: ["Tabs", "Home", "History", "NoteViewer"],
  async visitStates({ server, user, partner, texts, openPhone, inspectState }) {
    for (const [index, dayCount] of [40, 20, 6, 3, 2].entries())
      await server.sendNote(index % 2 ? user : partner, { ageMs: dayCount * DAY_MS });
    const ownNote = await server.sendNote(user, { ageMs: 20 * HOUR_MS });
    await server.callApi(partner, "PATCH", `/notes/${ownNote.id}`, { seen: true, liked: true });
    await server.sendNote(partner, { description: texts.noteText, ageMs: 12 * HOUR_MS });
    await createMilestone(server, user, { title: texts.milestoneTitle, date: "1998-05-23" });
    const phone = await openPhone();
    const { page } = phone;
    // The first page claims to have a successor, which never loads.
    await page.route(/\/notes\?limit=\d+$/, async (route) =>
      route.fulfill({ json: { ...(await server.callApi(user, "GET", "/notes")), nextPageToken: "next" } }),
    );
    const pageRequests = await suspendRequests(page, /pageToken=/);
    await phone.signIn(user);

    await expectImageLoaded(getPartnerNote(page));
    await inspectState("Home, widget tip", "Draw");
    await getButton(page, "Dismiss widget tip").click();
    await page.getByRole("switch", { name: "Heart" }).click();
    await inspectState("Home", "Draw", page.getByRole("switch", { name: "Heart", checked: true }));

    await openTab(page, "History");
    await expectTileLoaded(getHistoryTiles(page).last());
    await inspectState("History", getHistoryTiles(page).last());
    pageRequests.failRequests();
    await page.getByRole("button", { name: /^Premium/ }).scrollIntoViewIfNeeded();
    await inspectState("History, paging failed", "Try again");
    await getHistoryTiles(page).first().click();
    await expectImageLoaded(getViewedNote(page));
    await inspectState("note, received", "Share or save");
    await getButton(page, "Next note").click();
    await inspectState("note, sent", "Delete");
    await getButton(page, "Delete").click();
    await inspectState("delete note", "Delete", "Delete this note?");

    await phone.restartApp();
    const mediaRequests = await suspendRequests(page, /\/media\//);
    // A visible Home would keep the previous note on top.
    await openTab(page, "History");
    await server.sendNote(partner, { text: "loading" });
    await inspectState("History, image loading", getHistoryTiles(page, "loading"));
    await openTab(page, "Home");
    await inspectState("Home, image loading", "Draw");
    mediaRequests.failRequests();
    await inspectState("Home, image failed", "Draw", "This note can’t be loaded right now");
  },
};

export const DELIVERY_STATES: StateGroup = {
  name: "delivery",
  routeNames: ["Tabs", "Home", "History", "NoteViewer"],
  async visitStates({ server, user, partner, texts, openPhone, inspectState }) {
    await server.sendNote(partner);
    await createMilestone(server, user, { title: texts.milestoneTitle, date: "2028-09-29", remindYearly: true });
    const { page, setAirplaneMode } = await openPhone({ account: user, isAirplaneMode: true });
    await getButton(page, "Dismiss widget tip").click();
    await sendDrawing(page);
    await inspectState("Home, offline", "Draw", "Queued");
    const posts = await suspendRequests(page, /\/notes$/);
    await setAirplaneMode(false);
    await inspectState("Home, slow upload", "Draw", page.getByRole("progressbar", { name: "Sending…" }));
    await setAirplaneMode(true);
    posts.failRequests();
    for (const color of ["Blue", "Green"]) await sendDrawing(page, { color });
    await inspectState("Home, several queued", "Show 1 more");
    await openTab(page, "History");
    await inspectState("History, offline", getHistoryTiles(page).first());

    await setAirplaneMode(false);
    await getHistoryTiles(page).nth(2).click();
    await inspectState("note, delayed", "Cancel", /^Can’t reach Lovesprig/);
    await getButton(page, "Back").click();
    await openTab(page, "Home");
    await inspectState("Home, delayed note", "Draw", /^Can’t reach Lovesprig/);
    await openTab(page, "History");
    await setAirplaneMode(true);
    await posts.restoreRequests();

    await server.runSql("UPDATE couples SET media_bytes = $1", [server.context.config.coupleQuotaBytes]);
    await setAirplaneMode(false);
    const failedTiles = getHistoryTiles(page).filter({ hasText: "Failed" });
    await inspectState("History, failed notes", failedTiles.nth(2));
    await failedTiles.first().click();
    await inspectState("note, failed", "Retry");
    await getButton(page, "Discard").click();
    await inspectState("discard note", "Discard", "Discard this note?");
    await getDialogButton(page, "Discard").click();
    await getButton(page, "Back").click();
    await openTab(page, "Home");
    await inspectState("Home, failed notes", getButton(page, "Retry").last());
  },
};
