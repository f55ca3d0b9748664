import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const ASSETS_DIRECTORY = path.join(createRequire(import.meta.url).resolve("#package"), "../../assets");

const ASSET_PATH_BY_NAME = {
  "logo.png": "images/splash-icon.png",
  "regular.ttf": "fonts/Nunito-SemiBold.ttf",
  "bold.ttf": "fonts/Nunito-ExtraBold.ttf",
};

/** Returns the app's logo and fonts by their public file name. */
export function loadPageAssets(): Map<string, Buffer> {
  return new Map(
    Object.entries(ASSET_PATH_BY_NAME).map(([name, assetPath]) => [
      name,
      readFileSync(path.join(ASSETS_DIRECTORY, assetPath)),
    ]),
  );
}
