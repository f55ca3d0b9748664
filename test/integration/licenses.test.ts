import { expect, it } from "vitest";

import { entries, texts } from "@/assets/licenses.json";
import { listLicenseNotices } from "@/dev/scripts/licenses";

it("lists the licence of every font and locked dependency, with its text", () => {
  expect(
    entries.map(({ name, license, textIndex }) => ({ name, license, text: texts[textIndex] })),
    "Run npx tsx dev/scripts/generate-licenses.ts",
  ).toEqual(listLicenseNotices().map(({ name, license }) => ({ name, license, text: expect.stringMatching(/\w/) })));
});
