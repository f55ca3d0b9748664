import { HOUR_MS, isolateDirection } from "@lovesprig/core";

import type { StateGroup } from "./state-group";
import { getDialogButton } from "../account";
import { getButton } from "../editor";
import { updatePlant } from "../garden";
import { openTab } from "../notes";

export const GARDEN_STATES: StateGroup = {
  name: "garden",
  routeNames: ["Tabs", "Garden", "Home"],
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
    await getDialogButton(page, "Cancel").click();

    await getButton(page, "Choose a pot").click();
    await inspectState("pots, without premium", "See Premium");
    await server.purchasePremium(partner);
    const kitten = page.getByRole("radio", { name: "Kitten", exact: true });
    await kitten.waitFor();
    await setAirplaneMode(true);
    await kitten.click();
    await inspectState("pots, offline", kitten, page.getByRole("alert"));
    await setAirplaneMode(false);
    await kitten.click();
    await kitten.waitFor({ state: "hidden" });

    await server.sendNote(user);
    await updatePlant(server, { growthPoints: 14_590, health: 100 });
    await server.sendNote(partner);
    await inspectState("Garden, new decorations", renameLabel, /in your garden/);
    await page.getByText(/in your garden/).waitFor({ state: "hidden" });
    await page.getByRole("img", { name: /^365 days/ }).scrollIntoViewIfNeeded();
    await inspectState("Garden, streak", "See all decorations", /^Safe until/);
    await getButton(page, "See all decorations").click();
    await inspectState("decorations", "Close");
    await getDialogButton(page, "Close").click();
    await openTab(page, "Home");
    await inspectState("Home, tree and streak", "Draw");
  },
};
