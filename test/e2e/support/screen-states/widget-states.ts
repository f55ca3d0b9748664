import type { StateGroup } from "./state-group";
import { pressRow } from "../account";
import { getButton } from "../editor";

export const WIDGET_STATES: StateGroup = {
  name: "widgets",
  routeNames: ["WidgetGuide", "WidgetStyle"],
  async visitStates({ user, openPhone, inspectState }) {
    const { page } = await openPhone({ account: user });
    await getButton(page, "Settings").click();
    await pressRow(page, "Add widgets");
    await inspectState("widget guide, examples", "Back", /Shown with examples/);
    const styleRow = page.getByRole("button", { name: "Choose a style" });
    await styleRow.scrollIntoViewIfNeeded();
    await inspectState("widget guide, steps", styleRow, /never show a note/);
    await styleRow.click();
    await inspectState("widget style, empty", page.getByRole("radio", { name: "Classic" }));
  },
};
