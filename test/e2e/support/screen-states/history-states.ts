import { DAY_MS } from "@lovesprig/core";

import type { StateGroup } from "./state-group";
import { getButton } from "../editor";
import { getHistoryTiles, openTab } from "../notes";

const NOTE_AGES_DAYS = [365.1, 365, 200, 31, 3, 2, 1];

export const HISTORY_STATES: StateGroup = {
  name: "history",
  routeNames: ["Tabs", "History", "NoteViewer"],
  async visitStates({ server, user, partner, openPhone, inspectState }) {
    await server.runSql("UPDATE couples SET created_at = created_at - interval '400 days'");
    for (const [index, dayCount] of NOTE_AGES_DAYS.entries())
      await server.sendNote(index % 2 === 0 ? user : partner, { ageMs: dayCount * DAY_MS });
    const phone = await openPhone({ account: user });
    const { page } = phone;
    await openTab(page, "History");
    await getButton(page, "Jump to a month").click();
    await inspectState("months, free", "August 2031");
    await server.purchasePremium(user);
    await getButton(page, "March 2031").click();
    await inspectState("History, after a jump", "Newest", "September 2030");
    await getButton(page, "Newest").click();
    await inspectState("History, on this day", "On this day, 1 year ago");

    await getButton(page, "On this day, 1 year ago").click();
    await inspectState("a year ago", "Save to Photos");
    await phone.updateSettings({ deniedPhotoSources: ["gallery"] });
    await getButton(page, "Save to Photos").click();
    await inspectState("saving denied", "Open settings");
    await getButton(page, "Cancel").click();
    await getButton(page, "Back").click();

    await phone.setAirplaneMode(true);
    await page.getByRole("checkbox", { name: "Mine" }).click();
    await inspectState("History, filtered offline", getHistoryTiles(page).first(), "only notes saved on this phone");
    await phone.setAirplaneMode(false);
    await getButton(page, "Search notes").click();
    await page.getByRole("textbox").fill("zeppelin");
    await inspectState("History, no matches", "Show all notes");
  },
};
