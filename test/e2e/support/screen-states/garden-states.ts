import { HOUR_MS, isolateDirection } from "@lovesprig/core";

import type { StateGroup } from "./state-group";
import { getDialogButton } from "../account";
import { getButton } from "../editor";
import { updatePlant } from "../garden";
import { openTab } from "../notes";

export const GARDEN_STATES: StateGroup = {
  name: "garden",
  routeNames: ["Tabs", "Garden"],
  async visitStates({ server, user, partner, texts, openPhone, inspectState }) {
    await server.sendNote(partner);
    await updatePlant(server, { growthPoints: 640 });
    const { page, setAirplaneMode } = await openPhone({ account: user, isAirplaneMode: true });
    const renameLabel = `Rename ${isolateDirection(texts.plantName)}`;
    await openTab(page, "Garden");
    await inspectState("Garden, offline", "Name your plant");
    await getButton(page, "Name your plant").click();
    await page.getByRole("textbox").fill(texts.plantName);
    await getDialogButton(page, "Save").click();
    await inspectState("plant name, offline", "Save", page.getByRole("alert"));
    await getDialogButton(page, "Cancel").click();
    await inspectState("discard plant name", "Keep editing");
    await getDialogButton(page, "Keep editing").click();
    await setAirplaneMode(false);
    await getDialogButton(page, "Save").click();

    await inspectState("Garden, healthy", renameLabel);
    await server.advanceClock(80 * HOUR_MS);
    await inspectState("Garden, thirsty", renameLabel, "Health 20 of 100");
    await server.advanceClock(28 * HOUR_MS);
    await inspectState("Garden, wilted", renameLabel, "Health 0 of 100");
    await getButton(page, renameLabel).click();
    await inspectState("rename plant", "Save");
  },
};
