import { DAY_MS } from "@lovesprig/core";

import { addText, getButton, openCanvas } from "./support/editor";
import { expect, test } from "./support/fixtures";
import { expectImageLoaded, getPartnerNote } from "./support/notes";

test("a note scheduled offline arrives when the clock advances, with its sender offline again", async ({
  server,
  openPhone,
}) => {
  await server.setClock("2031-01-10T02:30:00Z");
  const [alex, sam] = await server.createCouple([{ timeZone: "America/New_York" }, { timeZone: "Europe/Berlin" }]);
  const [sender, receiver] = [await openPhone({ account: alex }), await openPhone({ account: sam })];
  await openCanvas(sender.page);
  await sender.updateSettings({ isAirplaneMode: true });
  await addText(sender.page, "Good morning");
  await getButton(sender.page, "Send later").click();
  await sender.page
    .getByRole("button", { name: /^Sam’s morning.*Today, 8:00\sAM for Sam.*Tomorrow, 2:00\sAM for you/ })
    .click();
  await sender.page.getByRole("button", { name: /^1 note scheduled.*Still on this phone/ }).click();
  await sender.updateSettings({ isAirplaneMode: false });
  await expect(sender.page.getByText("Arrives even if your phone is off")).toBeVisible();
  await sender.updateSettings({ isAirplaneMode: true });
  await expect(getPartnerNote(receiver.page)).toHaveCount(0);

  await server.advanceClock(DAY_MS);

  await expectImageLoaded(getPartnerNote(receiver.page, "Good morning"));
  await sender.updateSettings({ isAirplaneMode: false });
  await expect(sender.page.getByText("Nothing is waiting")).toBeVisible();
});
