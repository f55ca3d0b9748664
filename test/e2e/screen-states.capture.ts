import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";

import { test, VIEWPORTS } from "./support/fixtures";
import { visitStateGroup, STATE_GROUPS } from "./support/screen-states";

// `npm run screenshots:states` writes every screen state to contact sheets, for review by eye.

const OUTPUT_DIRECTORY = "screenshots";
const COLUMN_COUNT = 5;
const STATES_PER_SHEET = 10;

const VARIANTS = [
  ["regular", "light", "en"],
  ["regular", "dark", "en"],
  ["small", "light", "en"],
  ["small", "dark", "en"],
  ["small", "light", "de"],
  ["small", "dark", "ja"],
] as const;

for (const group of STATE_GROUPS)
  for (const [viewportName, colorScheme, language] of VARIANTS)
    test(`${group.name} ${viewportName} ${language === "en" ? colorScheme : language}`, async ({ server, openPhone }, {
      title,
    }) => {
      const images: Buffer[] = [];
      await visitStateGroup(group, {
        server,
        openPhone,
        phoneOptions: { viewport: VIEWPORTS[viewportName], colorScheme },
        language,
        checkState: async ({ page }) => void images.push(await page.screenshot()),
      });
      await mkdir(OUTPUT_DIRECTORY, { recursive: true });
      for (let sheetNumber = 1; images.length > 0; sheetNumber += 1) {
        const inputs = images.splice(0, STATES_PER_SHEET);
        const join = { across: Math.min(COLUMN_COUNT, inputs.length), shim: 8, background: "#808080" };
        const fileName = `${title.replace(/\W+/g, "-").toLowerCase()}-${sheetNumber}.png`;
        await (inputs.length > 1 ? sharp(inputs, { join }) : sharp(inputs[0])).toFile(
          path.join(OUTPUT_DIRECTORY, fileName),
        );
      }
    });
