import { isolateDirection, MAX_MILESTONE_COUNT } from "@lovesprig/core";

import type { StateGroup } from "./state-group";
import { getDialogButton } from "../account";
import { getButton } from "../editor";
import { createMilestone, getMilestone } from "../garden";
import { openTab } from "../notes";

export const DATES_STATES: StateGroup = {
  name: "dates",
  routeNames: ["Tabs", "Home", "Dates", "MilestoneForm"],
  async visitStates({ server, user, partner, texts: { milestoneTitle: title }, openPhone, inspectState }) {
    const { page, setAirplaneMode } = await openPhone({ account: user });
    await openTab(page, "Dates");
    await inspectState("Dates, suggestions", "Our next visit");
    for (const [kind, date] of [
      ["anniversary", "1998-05-23"],
      ["anniversary", "2028-09-17"],
      ["birthday", "2002-10-29"],
      ["countdown", "2031-12-24"],
      ["countdown", "2031-02-14"],
    ] as const)
      await createMilestone(server, partner, { title, kind, date, remindYearly: kind !== "countdown" });
    await inspectState("Dates", "New date", "Turns 29");
    await openTab(page, "Home");
    await inspectState("Home, celebrating", "Dismiss the celebration", "3 years today!");
    await openTab(page, "Dates");
    await getButton(page, `Options for ${isolateDirection(title)}`)
      .last()
      .click();
    await inspectState("date options", "Edit");
    await getDialogButton(page, "Delete").click();
    await inspectState("delete date", "Delete", "Delete this date?");
    await getDialogButton(page, "Cancel").click();

    await getButton(page, "New date").click();
    await inspectState("new date", "Save");
    await getButton(page, "Save").click();
    await page.getByRole("button", { name: /^Date: / }).click();
    await inspectState("new date, invalid", "Save", page.getByRole("alert"));
    await getButton(page, "Close").click();

    await getMilestone(page, title).first().click();
    await inspectState("edit date", "Save");
    for (const { id } of (await server.callApi(partner, "GET", "/milestones")).milestones)
      await server.callApi(partner, "DELETE", `/milestones/${id}`);
    await inspectState("edit date, deleted", "Save", "This date was just deleted");
    await setAirplaneMode(true);
    await getButton(page, "Save").click();
    await inspectState("edit date, offline", "Save", "You’re offline");

    await getButton(page, "Close").click();
    for (let index = 0; index < MAX_MILESTONE_COUNT; index += 1)
      await createMilestone(server, partner, { title, date: "1900-01-01" });
    await setAirplaneMode(false);
    await inspectState(
      "Dates, at the limit",
      getButton(page, `Options for ${isolateDirection(title)}`).first(),
      "You can keep up to",
    );
  },
};
