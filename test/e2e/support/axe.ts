import type { Page } from "@playwright/test";
import type axe from "axe-core";
import { readFileSync } from "node:fs";

declare global {
  interface Window {
    axe?: typeof axe;
  }
}

const AXE_SOURCE = readFileSync(require.resolve("axe-core/axe.min.js"), "utf8");

/** Runs axe's default rules, or only those of `ruleIds`. Loading axe costs more than a run, so a page loads it once. */
export async function findViolations(page: Page, ruleIds?: string[]): Promise<axe.Result[]> {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE_SOURCE);
  const options: axe.RunOptions = { resultTypes: ["violations"], ...(ruleIds && { runOnly: ruleIds }) };
  return page.evaluate(async (runOptions) => (await window.axe!.run(runOptions)).violations, options);
}
