import { HOUR_MS, MAX_MILESTONE_COUNT } from "@lovesprig/core";
import type { Page } from "@playwright/test";

import { getButton } from "./support/editor";
import { expect, test } from "./support/fixtures";
import { createMilestone, getMilestone } from "./support/garden";
import { openTab } from "./support/notes";

// February 2 at 00:30 in Tokyo, and February 1 at 07:30 in Los Angeles.
test.beforeEach(({ server }) => server.setClock(new Date("2027-02-01T15:30:00Z")));

async function fillNewMilestone(page: Page, title: string, date: string) {
  await openTab(page, "Dates");
  await getButton(page, "New date").click();
  await page.getByLabel("Title").fill(title);
  await page.getByRole("button", { name: /^Date: / }).click();
  await page.getByLabel("Date picker").fill(date);
}

test("a date is added, edited and deleted, and the partner sees each change live", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple({ timeZone: "UTC" });
  const { page } = await openPhone({ account: alex });
  const { page: partnerPage } = await openPhone({ account: sam });
  await getButton(partnerPage, "Add a date").click();
  await expect(partnerPage.getByText("Add your first date")).toBeVisible();

  await fillNewMilestone(page, "First kiss", "2026-10-24");
  await expect(page.getByText("100 days since", { exact: true })).toBeVisible();
  await getButton(page, "Save").click();
  await expect(page.getByLabel("Title")).toBeHidden();
  await expect(getMilestone(page, "First kiss")).toContainText("100 days since");
  await expect(getMilestone(partnerPage, "First kiss")).toContainText("100 days since");

  await getMilestone(partnerPage, "First kiss").click();
  await partnerPage.getByLabel("Title").fill("<b>Our</b> day");
  await getButton(partnerPage, "Save").click();
  await expect(getMilestone(page, "<b>Our</b> day")).toContainText("100 days since");

  await getButton(page, "Options for <b>Our</b> day").click();
  await getButton(page, "Delete").click();
  await expect(page.getByText("Delete this date?")).toBeVisible();
  await expect(getMilestone(partnerPage, "<b>Our</b> day")).toBeVisible();
  await getButton(page, "Delete").click();
  await expect(page.getByText("Add your first date")).toBeVisible();
  await expect(partnerPage.getByText("Add your first date")).toBeVisible();
});

test("a date picked in Tokyo just after midnight is the same date in Los Angeles", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple([{ timeZone: "Asia/Tokyo" }, { timeZone: "America/Los_Angeles" }]);
  const { page } = await openPhone({ account: alex });
  const { page: partnerPage } = await openPhone({ account: sam });
  await fillNewMilestone(page, "Reunion", "2027-02-21");
  await getButton(page, "Save").click();

  await expect(getMilestone(page, "Reunion")).toContainText(/in 19 days.*Feb 21, 2027/);
  await openTab(partnerPage, "Dates");
  await expect(getMilestone(partnerPage, "Reunion")).toContainText(/in 20 days.*Feb 21, 2027/);
});

test("counts roll over at each partner's own midnight, also offline", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple([{ timeZone: "UTC" }, { timeZone: "America/Los_Angeles" }]);
  await createMilestone(server, alex, { title: "First kiss", date: "2026-10-24" });
  await createMilestone(server, alex, { title: "Reunion", date: "2027-02-02" });
  const { page } = await openPhone({ account: alex, isAirplaneMode: true });
  const { page: partnerPage } = await openPhone({ account: sam });
  await openTab(page, "Dates");
  await server.advanceClock(8 * HOUR_MS);
  await expect(getMilestone(page, "First kiss").getByText("100 days since", { exact: true })).toBeVisible();

  await server.advanceClock(HOUR_MS / 2);
  await expect(getMilestone(page, "First kiss")).toContainText("101 days since");
  await expect(getMilestone(page, "Reunion")).toContainText("Today");
  await expect(getMilestone(partnerPage, "Reunion")).toContainText("in 1 day");

  await server.advanceClock(8 * HOUR_MS);
  await expect(getMilestone(partnerPage, "Reunion")).toContainText("Today");
});

test("saving offline says so and keeps the form", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple({ timeZone: "UTC" });
  const phone = await openPhone({ account: alex, isAirplaneMode: true });
  const { page } = phone;
  const { page: partnerPage } = await openPhone({ account: sam });
  await fillNewMilestone(page, "Reunion", "2027-02-13");
  await getButton(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("You’re offline");
  await getButton(page, "Close").click();
  await getButton(page, "Keep editing").click();
  await expect(page.getByLabel("Title")).toHaveValue("Reunion");

  await phone.setAirplaneMode(false);
  await getButton(page, "Save").click();
  await expect(getMilestone(partnerPage, "Reunion")).toContainText("in 12 days");
});

test("the date chosen for the widget heads the list for that partner only, also after a restart", async ({
  server,
  openPhone,
}) => {
  const [alex, sam] = await server.createCouple();
  await createMilestone(server, alex, { title: "First kiss", date: "2026-10-24" });
  await createMilestone(server, alex, { title: "Moved in", date: "2026-12-01" });
  await createMilestone(server, sam, { title: "Reunion", date: "2027-02-13" });
  const phone = await openPhone({ account: alex });
  const { page } = phone;
  const { page: partnerPage } = await openPhone({ account: sam });
  await openTab(page, "Dates");
  await getButton(page, "Options for First kiss").click();
  await getButton(page, "Show on widget").click();
  await expect(getMilestone(page, "First kiss")).toContainText("On your widget");

  await phone.restartApp();
  await openTab(page, "Dates");
  await expect(getMilestone(page, "First kiss")).toContainText("On your widget");
  await openTab(partnerPage, "Dates");
  await expect(getMilestone(partnerPage, "Reunion")).toContainText("On your widget");
});

test("the limit on dates is explained on saving, and before the form opens once it is reached", async ({
  server,
  openPhone,
}) => {
  const [alex, sam] = await server.createCouple();
  for (let index = 1; index < MAX_MILESTONE_COUNT; index += 1)
    await createMilestone(server, sam, { title: `Day ${index}`, date: "2026-01-01" });
  const { page } = await openPhone({ account: alex });
  await fillNewMilestone(page, "Reunion", "2027-02-13");
  await createMilestone(server, sam, { title: "Last one", date: "2026-01-01" });
  await getButton(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("You can keep up to 200 dates");

  await getButton(page, "Close").click();
  await getButton(page, "Discard").click();
  await expect(getButton(page, "New date")).toBeDisabled();
  await expect(page.getByRole("status")).toContainText("You can keep up to 200 dates");
});
