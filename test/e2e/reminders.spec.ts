import { DAY_MS, HOUR_MS } from "@lovesprig/core";

import { getButton } from "./support/editor";
import { expect, test } from "./support/fixtures";
import { createMilestone, updatePlant } from "./support/garden";
import type { Phone } from "./support/phone";

const ANNIVERSARY = { title: "First kiss", date: "2024-02-03", remindYearly: true };

// February 1 at 21:00 in Tokyo. A new plant becomes thirsty 61 hours later, after both reminders of `ANNIVERSARY`.
test.beforeEach(({ server }) => server.setClock(new Date("2027-02-01T12:00:00Z")));

async function listScheduledChannels(phone: Phone) {
  const { scheduledNotifications } = await phone.getDeviceState();
  return [...new Set(scheduledNotifications.map(({ channel }) => channel))];
}

async function expectSelectedTab({ page }: Phone, name: string) {
  await expect(page.getByRole("tab", { name, selected: true })).toBeVisible();
}

test("a yearly date reminds at 09:00 local time the day before and on the day, and a tap opens its card", async ({
  server,
  openPhone,
}) => {
  const [alex, sam] = await server.createCouple([{ timeZone: "Asia/Tokyo" }, { timeZone: "UTC" }]);
  await createMilestone(server, sam, ANNIVERSARY);
  await createMilestone(server, sam, { ...ANNIVERSARY, title: "No reminder", remindYearly: false });
  const phone = await openPhone({ account: alex, isAppOpen: false });
  const partnerPhone = await openPhone({ account: sam, isAppOpen: false });

  await server.advanceClock(12 * HOUR_MS);
  await expect(phone.notificationBanners).toHaveText([/First kiss.*3 years tomorrow/]);
  await expect(partnerPhone.notificationBanners).toHaveCount(0);
  await phone.notificationBanners.click();
  await expect(phone.page.getByText("Happy anniversary").first()).toBeVisible();
  await phone.closeApp();

  await server.advanceClock(DAY_MS);
  await expect(phone.notificationBanners).toHaveText([/First kiss.*3 years today/]);
  await expect(partnerPhone.notificationBanners).toHaveText([/First kiss.*3 years tomorrow/]);
});

test("the plant reminds when it becomes thirsty, and a tap opens Garden", async ({ server, openPhone }) => {
  const [alex] = await server.createCouple();
  await updatePlant(server, { name: "Fern" });
  const phone = await openPhone({ account: alex, isAppOpen: false });

  await server.advanceClock(61 * HOUR_MS);
  await expect(phone.notificationBanners).toHaveText([/Fern may be thirsty/]);
  await phone.notificationBanners.click();
  await expectSelectedTab(phone, "Garden");
  await expect(phone.page.getByText("Health 39 of 100")).toBeVisible();
});

test("each partner gets only the reminders that they left switched on", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple({ timeZone: "UTC" });
  await createMilestone(server, sam, ANNIVERSARY);
  const phone = await openPhone({ account: alex });
  const partnerPhone = await openPhone({ account: sam });
  for (const [device, switchName, remainingChannel] of [
    [phone, "Anniversaries", "plant"],
    [partnerPhone, "Plant reminders", "dates"],
  ] as const) {
    await getButton(device.page, "Settings").click();
    await device.page.getByRole("switch", { name: switchName }).click();
    await expect.poll(() => listScheduledChannels(device)).toEqual([remainingChannel]);
    await device.closeApp();
  }

  await server.advanceClock(61 * HOUR_MS);
  await expect(phone.notificationBanners).toHaveText([/Your plant may be thirsty/]);
  await expect(partnerPhone.notificationBanners).toHaveText([/First kiss/, /First kiss/]);
});
