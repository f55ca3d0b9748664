// Visits every screen, dialog and state of the app, and lets a spec check each one.
import type { Language } from "@lovesprig/locales";
import { expect, test, type Locator, type Page } from "@playwright/test";

import { PAIRING_STATES, PRIVACY_STATES, SIGNED_OUT_STATES } from "./account-states";
import { DATES_STATES } from "./dates-states";
import { CANVAS_STATES, PHOTO_STATES } from "./editor-states";
import { GARDEN_STATES } from "./garden-states";
import { HISTORY_STATES } from "./history-states";
import { DELIVERY_STATES, FIRST_SYNC_STATES, NOTES_STATES } from "./note-states";
import { REPLY_STATES } from "./reply-states";
import { SCHEDULE_STATES } from "./schedule-states";
import { PAYWALL_STATES, SETTINGS_STATES } from "./settings-states";
import type { StateGroup } from "./state-group";
import { TYPICAL_TEXTS, type SampleTexts } from "./texts";
import { TOGETHER_STATES } from "./together-states";
import { WIDGET_STATES } from "./widget-states";
import type { Phone, PhoneOptions, Stack } from "../fixtures";
import { translateQueries } from "../translate-queries";

export const STATE_GROUPS = [
  SIGNED_OUT_STATES,
  PAIRING_STATES,
  FIRST_SYNC_STATES,
  NOTES_STATES,
  DELIVERY_STATES,
  REPLY_STATES,
  CANVAS_STATES,
  PHOTO_STATES,
  SCHEDULE_STATES,
  TOGETHER_STATES,
  GARDEN_STATES,
  DATES_STATES,
  HISTORY_STATES,
  SETTINGS_STATES,
  PRIVACY_STATES,
  WIDGET_STATES,
  PAYWALL_STATES,
];

/** `root` is the open dialog, or the page's body when there is none. */
export type ScreenState = { name: string; page: Page; root: Locator; mainAction: Locator };

type VisitOptions = {
  server: Stack;
  openPhone(options?: PhoneOptions): Promise<Phone>;
  phoneOptions?: PhoneOptions;
  /** The phone's language. The groups name every control in English. */
  language?: Language;
  texts?: SampleTexts;
  checkState(state: ScreenState): Promise<void>;
};

/** Runs in the page. React Navigation passes each screen its `route`, but leaves the name out of the DOM. */
function listEnclosingRouteNames(element: Element): string[] {
  const routeNames = [];
  let fiber = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"))?.[1];
  for (; fiber; fiber = fiber.return)
    if (fiber.memoizedProps?.navigation && fiber.memoizedProps.route) routeNames.push(fiber.memoizedProps.route.name);
  return routeNames;
}

/** Runs in the page. Spinners never finish, so they are not awaited. */
export async function waitForTransitions(): Promise<void> {
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  const transitions = document.getAnimations().filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
  await Promise.allSettled(transitions.map(({ finished }) => finished));
}

export async function visitStateGroup(group: StateGroup, options: VisitOptions): Promise<void> {
  const { server, openPhone, phoneOptions, language = "en", texts = TYPICAL_TEXTS, checkState } = options;
  await server.setClock("2031-09-17T10:30:00Z");
  const [user, partner] = await server.createCouple([
    { username: texts.username, displayName: texts.userName, timeZone: "UTC" },
    { displayName: texts.partnerName, timeZone: "Asia/Tokyo" },
  ]);
  // A reminder's banner would cover the header when a group advances the clock.
  await server.callApi(user, "PATCH", "/me", { notifyPlant: false });
  const visitedRouteNames = new Set<string>();
  let page: Page;

  await group.visitStates({
    server,
    texts,
    user,
    partner,
    async openPhone(groupOptions) {
      const phone = await openPhone({ locale: language, ...phoneOptions, ...groupOptions });
      page = phone.page;
      if (language !== "en") translateQueries(page, language);
      return phone;
    },
    inspectState: (name, action, expectedContent) =>
      test.step(name, async () => {
        const root = page.locator("body, [aria-modal]").last();
        const mainAction =
          typeof action === "string" ? root.getByRole("button", { name: action, exact: true }) : action;
        if (expectedContent) {
          const isText = typeof expectedContent === "string" || expectedContent instanceof RegExp;
          const content = isText ? page.getByText(expectedContent) : expectedContent;
          await expect(content.filter({ visible: true }).first()).toBeVisible();
        }
        await expect(mainAction).toBeVisible();
        await page.evaluate(waitForTransitions);
        // react-native-web gives a modal its role in the render after the transition.
        await expect(page.locator("[aria-modal]:not([role=dialog])")).toHaveCount(0);
        for (const routeName of await mainAction.evaluate(listEnclosingRouteNames)) visitedRouteNames.add(routeName);
        await checkState({ name, page, root, mainAction });
      }),
  });
  expect(visitedRouteNames, "visited routes").toEqual(new Set(group.routeNames));
}
