import { readFileSync } from "node:fs";
import { expect, it } from "vitest";

import { collectLicenses, LICENSES_PATH } from "@/dev/scripts/licenses";

it("lists the licence of every current dependency and font", () => {
  expect(JSON.parse(readFileSync(LICENSES_PATH, "utf8")), "Run npx tsx dev/scripts/generate-licenses.ts").toEqual(
    collectLicenses(),
  );
});
