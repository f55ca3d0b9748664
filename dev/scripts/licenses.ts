import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const REPOSITORY_DIRECTORY = path.join(__dirname, "../..");
const FONTS_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "assets/fonts");
export const LICENSES_PATH = path.join(REPOSITORY_DIRECTORY, "assets/licenses.json");

/** Dependencies of Expo and React Native that run only during a build. Their own dependencies are not followed. */
const BUILD_TOOL_PATTERN = new RegExp(
  `^(${[
    "@babel/(?!runtime$).*",
    "@types/.*",
    "@expo/(?!vector-icons$|ui$|log-box$|dom-webview$).*",
    "@react-native/(codegen|community-cli-plugin|gradle-plugin)",
    "(babel|jest|metro(?!-runtime$)).*",
    "ajv|commander|glob|hermes-compiler|sharp|tinyglobby|yargs|ws",
  ].join("|")})$`,
);

type LockedPackage = { license?: string; dependencies?: Record<string, string>; link?: boolean; resolved?: string };
type LicensedPackage = { name: string; license: string; location: string };
type LicenseNotice = { name: string; license: string; readText: () => string };
type LicenseList = { entries: { name: string; license: string; textIndex: number }[]; texts: string[] };

/** Removes horizontal rules and joins the lines of each paragraph, so that the text wraps at the screen's width. */
function readLicenseText(filePath: string): string {
  const paragraphs = readFileSync(filePath, "utf8")
    .replace(/^[-=]{3,}\s*?$/gm, "")
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, " ").trim()).join("\n\n");
}

/** Reads only the lock file and follows no optional dependency, so the result is the same on every platform. */
function listPackages(): LicensedPackage[] {
  const packages: Record<string, LockedPackage> = JSON.parse(
    readFileSync(path.join(REPOSITORY_DIRECTORY, "package-lock.json"), "utf8"),
  ).packages;
  const packagesByName = new Map<string, LicensedPackage>();

  function resolvePackage(directory: string, name: string): string {
    const location = path.posix.join(directory, "node_modules", name);
    return packages[location] || directory === "." ? location : resolvePackage(path.posix.dirname(directory), name);
  }

  // Iteration also visits the locations that it adds.
  const locations = new Set([""]);
  for (const parentLocation of locations)
    for (const name of Object.keys(packages[parentLocation]?.dependencies ?? {})) {
      if (BUILD_TOOL_PATTERN.test(name)) continue;
      const location = resolvePackage(parentLocation, name);
      const { link, resolved = "", license = "" } = packages[location] ?? {};
      locations.add(link ? resolved : location);
      if (!link && !packagesByName.has(name)) packagesByName.set(name, { name, license, location });
    }
  return [...packagesByName.values()].sort((a, b) => (a.name < b.name ? -1 : 1));
}

function readPackageText({ name, license, location }: LicensedPackage): string {
  const directory = path.join(REPOSITORY_DIRECTORY, location);
  const fileName = readdirSync(directory)
    .sort()
    .find((candidate) => /^licen[cs]e/i.test(candidate));
  return fileName
    ? readLicenseText(path.join(directory, fileName))
    : `${license}: https://www.npmjs.com/package/${name}`;
}

/** Lists the fonts and the npm packages that the app can contain. */
export function listLicenseNotices(): LicenseNotice[] {
  const fontNotices = readdirSync(FONTS_DIRECTORY)
    .filter((fileName) => fileName.endsWith("-OFL.txt"))
    .sort()
    .map((fileName) => ({
      name: fileName.replace("-OFL.txt", ""),
      license: "OFL-1.1",
      readText: () => readLicenseText(path.join(FONTS_DIRECTORY, fileName)),
    }));
  return [...fontNotices, ...listPackages().map((entry) => ({ ...entry, readText: () => readPackageText(entry) }))];
}

/** Identical texts are stored once. */
export function collectLicenses(): LicenseList {
  const notices = listLicenseNotices().map(({ name, license, readText }) => ({ name, license, text: readText() }));
  const texts = [...new Set(notices.map(({ text }) => text))];
  return { entries: notices.map(({ text, ...fields }) => ({ ...fields, textIndex: texts.indexOf(text) })), texts };
}
