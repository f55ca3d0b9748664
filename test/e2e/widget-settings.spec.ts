import type { Page } from "@playwright/test";

import { getButton } from "./support/editor";
import { expect, test } from "./support/fixtures";

const OFFER_LABEL = "Put notes on your home screen";
const TEXT_COLORS = { classic: "rgb(58, 44, 51)", dark: "rgb(247, 236, 239)", pastel: "rgb(51, 41, 90)" };

/** Applies to the style screen's preview and to the home screen, whichever is showing. */
async function expectWidgetStyle(page: Page, style: keyof typeof TEXT_COLORS) {
  for (const title of ["No notes yet", "No dates yet"]) {
    const texts = page.getByRole("img", { name: title }).getByText(title);
    await expect(texts.first()).toHaveCSS("color", TEXT_COLORS[style]);
  }
}

async function previewStyle(page: Page, name: string) {
  await getButton(page, "Settings").click();
  await page.getByRole("button", { name: "Widget style" }).click();
  await page.getByRole("radio", { name }).click();
}

test("a style change fails clearly offline, and then reaches the partner's closed app", async ({
  server,
  openPhone,
}) => {
  const [alex, sam] = await server.createCouple();
  await server.purchasePremium(sam);
  const { page, setAirplaneMode } = await openPhone({ account: alex });
  const partnerPhone = await openPhone({ account: sam, isAppOpen: false });
  await previewStyle(page, "Dark");
  await expectWidgetStyle(page, "dark");

  await setAirplaneMode(true);
  await getButton(page, "Use Dark").click();
  await expect(page.getByRole("alert")).toContainText("Check your connection");
  await expectWidgetStyle(partnerPhone.page, "classic");

  await setAirplaneMode(false);
  await getButton(page, "Use Dark").click();
  await expect(page.getByRole("radio", { name: "Dark, In use" })).toBeChecked();
  await expectWidgetStyle(partnerPhone.page, "dark");
  await expect(partnerPhone.notificationBanners).toHaveCount(0);
});

test("a free couple previews a premium style, subscribes and applies it", async ({ server, openPhone }) => {
  const [alex] = await server.createCouple();
  const { page, getDeviceState, closeApp } = await openPhone({ account: alex });
  await previewStyle(page, "Pastel, Needs Premium");
  await expectWidgetStyle(page, "pastel");
  expect((await getDeviceState()).widgetSnapshot.style).toBe("classic");

  await getButton(page, "Unlock with Premium").click();
  await getButton(page, "Subscribe").click();
  await expect(getButton(page, "Subscribe")).toBeHidden();
  await getButton(page, "Close").click();
  await getButton(page, "Use Pastel").click();
  await expect(getButton(page, "Pastel is in use")).toBeDisabled();
  await closeApp();
  await expectWidgetStyle(page, "pastel");
});

test("the guide is offered until it is opened, and requests every widget from the launcher", async ({
  server,
  openPhone,
}) => {
  const [alex, sam] = await server.createCouple();
  await server.sendNote(sam);
  const { page, getDeviceState, restartApp } = await openPhone({ account: alex, supportsWidgetPinning: true });
  await getButton(page, OFFER_LABEL).click();
  await expect(page.getByRole("img", { name: "Latest note from Sam" })).toBeVisible();
  await getButton(page, "Add “Latest note”").click();
  await getButton(page, "Add “Your plant”").click();
  await getButton(page, "Add “Important date”").click();
  await expect
    .poll(async () => (await getDeviceState()).systemRequests)
    .toEqual([
      { type: "pinWidget", kind: "note" },
      { type: "pinWidget", kind: "plant" },
      { type: "pinWidget", kind: "date" },
    ]);

  await restartApp();
  await expect(getButton(page, "Draw")).toBeVisible();
  await expect(getButton(page, OFFER_LABEL)).toBeHidden();
});

test("a dismissed offer does not return, and the guide stays in Settings", async ({ server, openPhone }) => {
  const [alex] = await server.createCouple();
  const { page, restartApp } = await openPhone({ account: alex });
  await getButton(page, "Dismiss widget tip").click();
  await expect(getButton(page, OFFER_LABEL)).toBeHidden();
  await restartApp();
  await expect(getButton(page, "Draw")).toBeVisible();
  await expect(getButton(page, OFFER_LABEL)).toBeHidden();

  await getButton(page, "Settings").click();
  await page.getByRole("button", { name: "Add widgets" }).click();
  await page.getByRole("button", { name: "Choose the date" }).click();
  await expect(page.getByRole("tab", { name: "Dates", selected: true })).toBeVisible();
});

for (const [answer, isInstantDeliveryEnabled] of [
  ["Turn on", true],
  ["No thanks", false],
] as const) {
  test(`Instant delivery is asked once when the answer is “${answer}”`, async ({ server, openPhone }) => {
    const [alex] = await server.createCouple();
    const { page, getDeviceState, restartApp } = await openPhone({ account: alex, supportsInstantDelivery: true });
    await page.getByRole("button", { name: /^Get notes instantly/ }).click();
    await page.getByRole("dialog", { name: "Instant delivery" }).getByRole("button", { name: answer }).click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect.poll(getDeviceState).toMatchObject({
      backgroundSettings: { isInstantDeliveryEnabled },
      systemRequests: isInstantDeliveryEnabled ? [{ type: "requestBatteryExemption" }] : [],
    });

    await restartApp();
    await getButton(page, "Settings").click();
    await expect(page.getByRole("switch", { name: "Instant delivery" })).toBeChecked({
      checked: isInstantDeliveryEnabled,
    });
  });
}

test("Instant delivery is not asked until notifications are allowed", async ({ server, openPhone }) => {
  const [alex] = await server.createCouple();
  const phone = await openPhone({ account: alex, supportsInstantDelivery: true, isNotificationPermissionDenied: true });
  await expect(getButton(phone.page, OFFER_LABEL)).toBeVisible();
  await expect(phone.page.getByText("Get notes instantly")).toBeHidden();
  await phone.updateSettings({ isNotificationPermissionDenied: false });
  await expect(phone.page.getByText("Get notes instantly")).toBeVisible();
});
