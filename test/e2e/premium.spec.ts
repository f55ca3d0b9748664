import { DAY_MS } from "@lovesprig/core";

import { expectPairing, openSetting } from "./support/account";
import { getButton } from "./support/editor";
import { expect, type Stack, test } from "./support/fixtures";
import { getHistoryTiles, openTab } from "./support/notes";

async function createCoupleWithLockedNote(server: Stack) {
  const [alex, sam] = await server.createCouple();
  await server.sendNote(alex, { text: "old", ageMs: 40 * DAY_MS });
  await server.sendNote(alex, { text: "recent" });
  return [alex, sam] as const;
}

test("one partner's subscription unlocks the other's older notes", async ({ server, openPhone }) => {
  const [alex, sam] = await createCoupleWithLockedNote(server);
  const payer = await openPhone({ account: alex, purchaseResult: "refused" });
  const partner = await openPhone({ account: sam });
  await openTab(partner.page, "History");
  await openTab(payer.page, "History");
  await payer.page.getByRole("button", { name: /^Premium/ }).click();

  await getButton(payer.page, "Subscribe").click();
  await expect(payer.page.getByText("The purchase didn’t go through")).toBeVisible();
  await expect(getHistoryTiles(partner.page)).toHaveCount(1);

  await payer.updateSettings({ purchaseResult: "granted" });
  await getButton(payer.page, "Subscribe").click();
  await expect(payer.page.getByText(/^Renews on/)).toBeVisible();
  await expect(getHistoryTiles(partner.page, "old")).toBeVisible();

  await openTab(partner.page, "Home");
  await openSetting(partner.page, "Subscription");
  await expect(partner.page.getByText("You both have Premium, thanks to Alex.")).toBeVisible();
  await expect(getButton(partner.page, "Subscribe")).toBeHidden();
});

test("a cancelled subscription lasts until its end, and the lapse hides notes without deleting them", async ({
  server,
  openPhone,
}) => {
  const [alex, sam] = await createCoupleWithLockedNote(server);
  await server.purchasePremium(alex, 2);
  const payer = await openPhone({ account: alex });
  await openSetting(payer.page, "Subscription");
  await getButton(payer.page, "Manage or cancel").click();
  await expect(payer.page.getByText(/^Ends on/)).toBeVisible();
  const partner = await openPhone({ account: sam });
  await openTab(partner.page, "History");
  await expect(getHistoryTiles(partner.page)).toHaveCount(2);

  await server.advanceClock(3 * DAY_MS);
  await expect(getHistoryTiles(partner.page)).toHaveCount(1);
  await getButton(payer.page, "Subscribe").click();
  await expect(getHistoryTiles(partner.page, "old")).toBeVisible();
});

test("after unpairing, the payer manages the subscription from Pairing", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  await server.purchasePremium(alex);
  const { page } = await openPhone({ account: alex });
  await server.callApi(sam, "POST", "/unpair");
  await expectPairing(page);
  await getButton(page, "Subscription").click();
  await getButton(page, "Manage or cancel").click();
  await expect(page.getByText(/^Ends on/)).toBeVisible();
  expect(await server.callApi(alex, "GET", "/billing/status")).toMatchObject({ subscription: { willRenew: false } });
});
