import path from "node:path";
import { beforeAll, describe, expect, it } from "vitest";

import { IS_HERMES_AVAILABLE, runOnHermes } from "@/test/support/hermes";

import { stringifyCoreResults } from "./support/core-results";

/** The engines' `Math.hypot` and trigonometric functions may differ in the last bit. */
function parseResults(json: string) {
  return JSON.parse(json, (_key, value) => (typeof value === "number" ? Number(value.toPrecision(12)) : value));
}

if (!IS_HERMES_AVAILABLE)
  console.warn(`Skipping core on Hermes: hermes-engine-cli has no binary for ${process.platform} ${process.arch}`);

describe.runIf(IS_HERMES_AVAILABLE)("core on Hermes", () => {
  let hermesJson: string;
  beforeAll(async () => {
    hermesJson = await runOnHermes(path.join(import.meta.dirname, "support/print-core-results.ts"));
  });

  it.each(["text", "geometry", "schemas"])("gives Node's results for %s", (groupName) => {
    expect(parseResults(hermesJson)).toHaveProperty(groupName, parseResults(stringifyCoreResults())[groupName]);
  });
});
