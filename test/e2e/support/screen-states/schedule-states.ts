import { renderNote } from "../../../../dev/seed/render-note";
import { getSampleDrawing } from "../../../../dev/seed/sample-drawings";
import { createMilestoneBody, uploadMedia } from "../../../support/api-requests";
import { postScheduledNote } from "../../../support/scheduled-notes";
import { getDialogButton } from "../account";
import { drawStroke, getButton, openCanvas } from "../editor";
import { expectTileLoaded } from "../notes";
import type { StateGroup } from "./state-group";

export const SCHEDULE_STATES: StateGroup = {
  name: "schedule",
  routeNames: ["Tabs", "Home", "Canvas", "Scheduled"],
  async visitStates({ server, user, partner, texts, openPhone, inspectState }) {
    await server.setClock("2031-09-17T18:30:00Z");
    await server.sendNote(partner);
    await server.callApi(
      user,
      "POST",
      "/milestones",
      createMilestoneBody({ title: texts.milestoneTitle, date: "2024-11-02" }),
    );
    const content = getSampleDrawing(3);
    const renderKey = await uploadMedia(user, await renderNote(content));
    const { id } = await postScheduledNote(user, "2031-11-01T23:00:00Z", { ...content, renderKey });
    const phone = await openPhone({ account: user });
    const { page } = phone;
    const getRow = (name: RegExp) => page.getByRole("button", { name });

    await openCanvas(page);
    await drawStroke(page);
    await inspectState("canvas, partner's night", "Send later", /This can wait/);
    await getButton(page, "Send later").click();
    await inspectState("send later", getRow(/’s morning/));
    await getButton(page, "Pick a date and time").click();
    await inspectState("pick a time", "Schedule");
    await getRow(/^Date/).click();
    await page.getByLabel("Date picker").fill("2031-09-01");
    await inspectState("pick a time, past", "Schedule", /has passed/);
    await page.getByLabel("Date picker").fill("2031-09-18");
    await phone.updateSettings({ isAirplaneMode: true });
    await getButton(page, "Schedule").click();
    await getRow(/^2 notes scheduled/).click();
    const card = page.getByTestId("waiting-note").first();
    const getAction = (name: string | RegExp) => card.getByRole("button", { name });
    await inspectState("scheduled, offline", "Back", /Still on this phone/);
    await phone.updateSettings({ isAirplaneMode: false });
    await expectTileLoaded(page.getByTestId("waiting-note").last());
    await inspectState("scheduled", "Back", card.getByText(/phone is off/));
    await getButton(page, "Back").click();
    await inspectState("Home, scheduled", "Draw", /^Next:/);

    await getRow(/^2 notes scheduled/).click();
    await getAction(/^Drawing from you/).click();
    await inspectState("scheduled, preview", "Close");
    await getDialogButton(page, "Close").click();
    await getAction("Send now").click();
    await inspectState("send now", "Send now", "Send this note now?");
    await getDialogButton(page, "Keep it scheduled").click();
    await getAction("Cancel note").click();
    await inspectState("cancel scheduled note", "Cancel note", "Cancel this note?");
    await getDialogButton(page, "Cancel note").click();
    await server.callApi(user, "DELETE", `/notes/${id}`);
    await inspectState("scheduled, empty", "Draw", "Nothing is waiting");
  },
};
