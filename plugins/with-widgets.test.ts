import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { SHARED_FILE_PATHS } from "@/native/widgets/SharedNoteFiles";

import { installAndroidProvider, installIosProviders } from "./with-widgets";

const SWIFT_SOURCE = "StaticConfiguration(kind: name, provider: WidgetsTimelineProvider(name: name))";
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
  for (const name of ["NoteWidget", "DateWidget"]) writeSource(`ExpoWidgetsTarget/${name}.swift`, generatedSource);
  installIosProviders(projectDirectory);
}

function runAndroidPlugin(superclass: string) {
  writeSource(`${JAVA_DIRECTORY}/DateWidget.java`, `public class DateWidget extends ${superclass} {}`);
  installAndroidProvider(projectDirectory, "app.example.widget");
}

test.each(["Note", "Date"])("wraps the generated provider of the iOS %s widget", (prefix) => {
  runIosPlugin(SWIFT_SOURCE);
  const source = readSource(`ExpoWidgetsTarget/${prefix}Widget.swift`);
  expect(source).toContain(`provider: ${prefix}TimelineProvider(base: WidgetsTimelineProvider(name: name)))`);
  expect(source).toContain(`struct ${prefix}TimelineProvider: TimelineProvider`);
});

test("the Swift provider and the app use the same files", () => {
  runIosPlugin(SWIFT_SOURCE);
  const { credential, image, entityTag } = SHARED_FILE_PATHS;
  for (const filePath of [path.posix.join("ExpoWidgets", credential), image, entityTag])
    expect(readSource("ExpoWidgetsTarget/NoteWidget.swift")).toContain(`appendingPathComponent("${filePath}")`);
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
  expect(() => runAndroidPlugin("AppWidgetProvider")).toThrow("DateWidget.java, but found 0");
});
