// Regenerates assets/widgets from the app's own components: npx tsx dev/scripts/generate-widget-images.ts
import { chromium } from "@playwright/test";
import { build } from "esbuild";
import { mkdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";

import { FONTS } from "../../constants/theme";
import { getLaunchOptions } from "../../test/e2e/support/chromium";

const ASSET_DIRECTORY = path.join(__dirname, "../../assets");
const OUTPUT_DIRECTORY = path.join(ASSET_DIRECTORY, "widgets");
const PIXEL_RATIO = 3;

async function bundlePage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, "widget-image-page.tsx")],
    bundle: true,
    write: false,
    jsx: "automatic",
    loader: { ".js": "jsx" },
    alias: { "react-native": "react-native-web" },
    resolveExtensions: [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".js"],
    define: { __DEV__: "false", global: "globalThis", "process.env.NODE_ENV": '"production"', "process.env": "{}" },
  });
  return outputFiles.map(({ text }) => text).join("");
}

function formatFontFace(name: string): string {
  const data = readFileSync(path.join(ASSET_DIRECTORY, "fonts", `${name}.ttf`), "base64");
  return `@font-face { font-family: "${name}"; src: url(data:font/ttf;base64,${data}) }`;
}

async function generateImages(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({ deviceScaleFactor: PIXEL_RATIO, viewport: { width: 400, height: 400 } });
    await page.addStyleTag({
      content: `${Object.values(FONTS).map(formatFontFace).join("")} body > div { width: fit-content }`,
    });
    await page.addScriptTag({ content: await bundlePage() });
    const images = page.locator("body > [data-testid]");
    await images.first().waitFor();

    rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
    mkdirSync(path.join(OUTPUT_DIRECTORY, "plants"), { recursive: true });
    for (const image of await images.all()) {
      const filePath = path.join(OUTPUT_DIRECTORY, String(await image.getAttribute("data-testid")));
      await sharp(await image.screenshot({ omitBackground: true })).toFile(filePath);
    }
  } finally {
    await browser.close();
  }
}

void generateImages();
