/** @jest-environment node */
import { PLANT_STAGES, PLANT_STATES, POT_DESIGNS } from "@lovesprig/core";
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { SHARED_DIRECTORY_PATH, SHARED_FILE_PATHS } from "@/native/widgets/SharedWidgetFiles";
import type { TimelineRequest } from "@/widgets/ios-timeline";
import { getPlantImageName } from "@/widgets/widget-layout";

import { installAndroidSources, installIosSources } from "./with-widgets";

const WIDGET_NAMES = ["NoteWidget", "PlantWidget", "DateWidget"];
const LIBRARY_DIRECTORY = path.dirname(require.resolve("expo-widgets/package.json"));
const SWIFT_SOURCE = "provider: WidgetsTimelineProvider(name: name)) { entry in WidgetsEntryView(entry: entry) }";
const JAVA_DIRECTORY = "app/src/main/java/app/example/widget";

let projectDirectory: string;
beforeEach(() => void (projectDirectory = mkdtempSync(path.join(tmpdir(), "lovesprig-plugin-"))));
afterEach(() => rmSync(projectDirectory, { recursive: true }));

function writeSource(relativePath: string, content: string) {
  const filePath = path.join(projectDirectory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

function readSource(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

function runIosPlugin(generatedSource: string) {
  for (const name of WIDGET_NAMES) writeSource(`ExpoWidgetsTarget/${name}.swift`, generatedSource);
  installIosSources(projectDirectory);
}

function runAndroidPlugin(superclass: string) {
  for (const name of WIDGET_NAMES)
    writeSource(`${JAVA_DIRECTORY}/${name}.java`, `public class ${name} extends ${superclass} {}`);
  installAndroidSources(projectDirectory, "app.example.widget");
}

test("gives every iOS widget the provider, which is defined once", () => {
  runIosPlugin(SWIFT_SOURCE);
  const sources = WIDGET_NAMES.map((name) => readSource(`ExpoWidgetsTarget/${name}.swift`));
  for (const source of sources)
    expect(source).toContain(
      "SnapshotTimelineProvider(name: name)) { entry in SnapshotEntryView(name: name, entry: entry) }",
    );
  expect(sources.filter((source) => source.includes("struct SnapshotTimelineProvider"))).toHaveLength(1);
});

test("the Swift provider agrees with the app on files, with the script on fields, and with the library on its key", () => {
  runIosPlugin(SWIFT_SOURCE);
  const source = readSource("ExpoWidgetsTarget/NoteWidget.swift");
  expect(source).toContain(`appendingPathComponent("${SHARED_DIRECTORY_PATH}"`);
  expect(new Set(source.match(/(?<=getUrl\(")[^"]+/g))).toEqual(new Set(Object.values(SHARED_FILE_PATHS)));
  expect(source.match(/(?<=^ +")\w+(?=": )/gm)).toEqual([
    "name",
    "family",
    "width",
    "height",
    "nowMs",
    "timeZone",
    "preferredLocales",
    "noteDirectoryUri",
    "resourceDirectoryUri",
    "snapshotJson",
    "responseJson",
    "entityTag",
  ] satisfies (keyof TimelineRequest)[]);
  expect(readFileSync(path.join(LIBRARY_DIRECTORY, "ios/WidgetObject.swift"), "utf8")).toContain(
    source.match(/"__expo_widgets.+?"/)![0],
  );
});

test("translates the iOS picker entries, keyed by the English literals", () => {
  runIosPlugin(SWIFT_SOURCE);
  expect(readSource("ExpoWidgetsTarget/Resources/de.lproj/Localizable.strings")).toContain(
    '"Your plant" = "Eure Pflanze";\n',
  );
});

test("both platforms get an image of every plant", () => {
  runIosPlugin(SWIFT_SOURCE);
  runAndroidPlugin("RNWidgetProvider");
  const fileNames = POT_DESIGNS.flatMap((potDesign) =>
    PLANT_STAGES.flatMap((stage) =>
      PLANT_STATES.map((state) => `${getPlantImageName({ potDesign, stage, state })}.webp`),
    ),
  );
  for (const directory of ["ExpoWidgetsTarget/Resources", "app/src/main/res/drawable-nodpi"])
    expect(fileNames.filter((fileName) => !existsSync(path.join(projectDirectory, directory, fileName)))).toEqual([]);
});

test.each([0, 2])("throws when the Swift anchor occurs %i times", (count) => {
  expect(() => runIosPlugin(SWIFT_SOURCE.repeat(count))).toThrow(`NoteWidget.swift, but found ${count}`);
});

test("gives the Android date widget its midnight alarm", () => {
  runAndroidPlugin("RNWidgetProvider");
  expect(readSource(`${JAVA_DIRECTORY}/DateWidget.java`)).toContain("DateWidget extends MidnightWidgetProvider");
  expect(readSource(`${JAVA_DIRECTORY}/MidnightWidgetProvider.java`)).toMatch(
    /^package app\.example\.widget;.*class MidnightWidgetProvider extends RNWidgetProvider/s,
  );
});

test("throws when the Java anchor is missing", () => {
  expect(() => runAndroidPlugin("AppWidgetProvider")).toThrow("NoteWidget.java, but found 0");
});
