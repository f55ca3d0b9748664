import { DAY_MS, HOUR_MS } from "@lovesprig/core";
import type { Page } from "@playwright/test";

import { getButton, sendDrawing } from "./support/editor";
import { expect, test } from "./support/fixtures";
import { updatePlant } from "./support/garden";
import { openTab } from "./support/notes";

const MONDAY_NOON = new Date("2027-02-01T12:00:00Z");

test.beforeEach(({ server }) => server.setClock(MONDAY_NOON));

async function expectPlant(page: Page, description: string, health: number) {
  await expect(page.getByRole("img", { name: description })).toBeVisible();
  await expect(page.getByText(`Health ${health} of 100`)).toBeVisible();
}

/** The sway is infinite; the watering and the celebration are finite. Loading spinners are not counted. */
function countAnimations(page: Page) {
  return page.evaluate(() => {
    const animations = document
      .getAnimations()
      .filter((animation) => animation instanceof CSSAnimation)
      .filter(({ effect }) => !(effect as KeyframeEffect).target?.closest("[role=progressbar]"));
    const infinite = animations.filter(({ effect }) => effect?.getTiming().iterations === Infinity).length;
    return { infinite, finite: animations.length - infinite };
  });
}

test("a plant that decayed to thirsty is healthy again after a note, on both phones", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple({ timeZone: "UTC" });
  await updatePlant(server, { health: 45, updatedAt: new Date(MONDAY_NOON.getTime() - 10 * HOUR_MS).toISOString() });
  const { page } = await openPhone({ account: alex });
  const { page: partnerPage } = await openPhone({ account: sam });
  await openTab(partnerPage, "Garden");
  await expectPlant(partnerPage, "Seed, Thirsty", 35);
  await expect(getButton(page, "Your plant: Seed, Thirsty, health 35")).toBeVisible();

  await sendDrawing(page);

  await expectPlant(partnerPage, "Seed, Healthy", 50);
  await getButton(page, "Your plant: Seed, Healthy, health 50, 1-day streak").click();
  await expectPlant(page, "Seed, Healthy", 50);
  await expect(page.getByRole("group", { name: "Streak" })).toContainText("1 day");
  await expect(page.getByRole("group", { name: "Last note" })).toContainText(/Just now|min ago/);
});

test("a note takes 195 growth points to 205, and the sprout becomes young", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple({ timeZone: "UTC" });
  // Uses up the bonus for Alex's first note of the day.
  await server.sendNote(alex);
  await updatePlant(server, { growthPoints: 195 });
  const { page } = await openPhone({ account: alex });
  const { page: partnerPage } = await openPhone({ account: sam });
  await openTab(partnerPage, "Garden");
  await expectPlant(partnerPage, "Sprout, Healthy", 100);
  await expect(partnerPage.getByText(/^5 points to Young/)).toBeVisible();

  await sendDrawing(page);

  await expectPlant(partnerPage, "Young, Healthy", 100);
  await expect(partnerPage.getByText(/^295 points to Blooming/)).toBeVisible();
  await expect(getButton(page, "Your plant: Young, Healthy, health 100, 1-day streak")).toBeVisible();
});

test("the plant keeps decaying offline, wilts in its stage and is revived by a note", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple({ timeZone: "UTC" });
  await server.sendNote(sam);
  await updatePlant(server, { growthPoints: 600, updatedAt: MONDAY_NOON.toISOString() });
  const phone = await openPhone({ account: alex, isAirplaneMode: true });
  const { page } = phone;
  await openTab(page, "Garden");
  await expect(page.getByText("Gets thirsty on Thursday at 1:00 AM")).toBeVisible();

  await phone.advanceClock(61 * HOUR_MS);
  await expectPlant(page, "Blooming, Thirsty", 39);
  await expect(page.getByRole("group", { name: "Streak" })).toContainText("0 days");
  await phone.advanceClock(2 * DAY_MS);
  await expectPlant(page, "Blooming, Wilted", 0);

  await server.sendNote(sam);
  await phone.setAirplaneMode(false);
  await expectPlant(page, "Blooming, Thirsty", 15);
});

test("one partner names the plant and the other removes the name", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const phone = await openPhone({ account: alex, isAirplaneMode: true });
  const { page } = phone;
  const { page: partnerPage } = await openPhone({ account: sam });
  await openTab(page, "Garden");
  await openTab(partnerPage, "Garden");

  await getButton(page, "Name your plant").click();
  await page.getByLabel("Plant name").fill("  もみじ 🌱 ");
  await getButton(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("Check your connection");
  await phone.setAirplaneMode(false);
  await getButton(page, "Save").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(getButton(page, "Rename もみじ 🌱")).toBeVisible();

  await getButton(partnerPage, "Rename もみじ 🌱").click();
  await getButton(partnerPage, "Remove name").click();
  await expect(getButton(page, "Name your plant")).toBeVisible();
});

test("the plant sways only on the visible screen, and not under reduced motion", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const { page } = await openPhone({ account: alex, reducedMotion: "no-preference" });
  const { page: reducedMotionPage } = await openPhone({ account: sam });
  await openTab(page, "Garden");
  await expect.poll(() => countAnimations(page)).toEqual({ infinite: 1, finite: 0 });
  await openTab(page, "Dates");
  await expect.poll(() => countAnimations(page)).toEqual({ infinite: 0, finite: 0 });

  await openTab(reducedMotionPage, "Garden");
  await server.sendNote(alex);
  await expect(reducedMotionPage.getByText(/^30 points to Sprout/)).toBeVisible();
  expect(await countAnimations(reducedMotionPage)).toEqual({ infinite: 0, finite: 0 });
});
