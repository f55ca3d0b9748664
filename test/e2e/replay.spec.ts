import type { Page } from "@playwright/test";

import { getButton } from "./support/editor";
import { expect, test } from "./support/fixtures";
import { expectImageLoaded, getOwnNoteStatus, getPartnerNote, getViewedNote, openTab } from "./support/notes";

/**
 * Records in the page what is displayed at each DOM change, so that a slow machine cannot miss a replay.
 * Each entry is "image" for a finished note, or the number of strokes that a replay has drawn.
 */
async function recordDisplayStates(page: Page) {
  const recording = await page.evaluateHandle(() => {
    const states: ("image" | number)[] = [];
    new MutationObserver(() => {
      for (const element of document.querySelectorAll("[data-testid=note-frame] img, [data-testid=note-replay]")) {
        const state = element.tagName === "IMG" ? "image" : element.querySelectorAll("path").length;
        if (element.checkVisibility({ opacityProperty: true }) && state !== states.at(-1)) states.push(state);
      }
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return states;
  });
  return async () => (await recording.jsonValue()).join(" ");
}

test("a new drawing draws itself once, and again on demand", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const sender = await openPhone({ account: alex });
  const { page } = await openPhone({ account: sam, reducedMotion: "no-preference" });
  // While Home is hidden, the strokes load without a timeout.
  await openTab(page, "History");
  const readFirstStates = await recordDisplayStates(page);
  const strokesResponse = page.waitForResponse(/\/notes\/[\da-f-]{36}$/);
  await server.sendNote(alex);
  await (await strokesResponse).finished();

  await openTab(page, "Home");
  await expect.poll(readFirstStates).toMatch(/^[01]( \d+)* image$/);
  await expect(getOwnNoteStatus(sender.page)).toContainText("Seen");

  const readLaterStates = await recordDisplayStates(page);
  await getPartnerNote(page).click();
  await expectImageLoaded(getViewedNote(page));
  expect(await readLaterStates()).toBe("image");
  await getButton(page, "Replay").click();
  await expect.poll(readLaterStates).toMatch(/^image [01]( \d+)* image$/);
});

for (const [condition, { reducedMotion, isAirplaneMode }] of [
  ["offline", { reducedMotion: "no-preference", isAirplaneMode: true }],
  ["under reduced motion", { reducedMotion: "reduce", isAirplaneMode: false }],
] as const) {
  test(`${condition}, a new drawing shows finished`, async ({ server, openPhone }) => {
    const [alex, sam] = await server.createCouple();
    const phone = await openPhone({ account: sam, isAppOpen: false, reducedMotion });
    await server.sendNote(alex);
    await phone.emitPush();
    await phone.setAirplaneMode(isAirplaneMode);
    const readStates = await recordDisplayStates(phone.page);
    await phone.openApp();
    await expectImageLoaded(getPartnerNote(phone.page));
    await expect.poll(readStates).toBe("image");
  });
}
