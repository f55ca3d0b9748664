import type { Page } from "@playwright/test";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { findViolations } from "./support/axe";
import { expect, test } from "./support/fixtures";
import { findSmallTargets } from "./support/layout";
import { visitStateGroup, type ScreenState, STATE_GROUPS, waitForTransitions } from "./support/screen-states";
import { SIZES } from "../../constants/theme";

const NAVIGATION_DIRECTORY = path.join(__dirname, "../../app/navigation");

async function listNavigatorRouteNames() {
  const fileNames = await readdir(NAVIGATION_DIRECTORY);
  const sources = await Promise.all(fileNames.map((name) => readFile(path.join(NAVIGATION_DIRECTORY, name), "utf8")));
  return [...sources.join().matchAll(/<\w+\.Screen\s[^]*?\bname="(\w+)"/g)].map(([, routeName]) => routeName);
}

async function findSeriousViolations(page: Page, ruleIds?: string[]) {
  return (await findViolations(page, ruleIds))
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

async function setColorScheme(page: Page, colorScheme: "light" | "dark") {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(waitForTransitions);
}

async function checkState({ name, page, root }: ScreenState) {
  expect.soft(await root.evaluate(findSmallTargets, SIZES.touchTarget), `small targets in "${name}"`).toEqual([]);
  expect.soft(await findSeriousViolations(page), `axe violations in "${name}"`).toEqual([]);
  // The schemes differ only in their colours.
  await setColorScheme(page, "dark");
  expect.soft(await findSeriousViolations(page, ["color-contrast"]), `dark "${name}"`).toEqual([]);
  await setColorScheme(page, "light");
}

test("the state groups include every route of every navigator", async () => {
  const coveredRouteNames = STATE_GROUPS.flatMap(({ routeNames }) => routeNames);
  expect(new Set(coveredRouteNames)).toEqual(new Set(await listNavigatorRouteNames()));
});

for (const group of STATE_GROUPS)
  test(`${group.name}: no serious axe violation or small target in either scheme`, ({ server, openPhone }) =>
    visitStateGroup(group, { server, openPhone, checkState }));
