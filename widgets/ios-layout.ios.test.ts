import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { createContext, runInContext } from "node:vm";

import { COLORS_BY_WIDGET_STYLE } from "@/constants/widget-styles";
import { findNodes, type LayoutNode, WIDGET_CASES } from "@/test/support/widget-cases";

import { renderIosWidget } from "./ios-layout";

const BUILD_TIMEOUT_MS = 600_000;
const LIBRARY_DIRECTORY = path.dirname(require.resolve("expo-widgets/package.json"));
const UI_DIRECTORY = path.dirname(require.resolve("@expo/ui/package.json"));
const IOS_16_ENVIRONMENT = { widgetFamily: "systemSmall", showsContainerBackground: true, timestamp: 1 };
const ENVIRONMENT = { ...IOS_16_ENVIRONMENT, widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 } };
const NOTE_PROPS = WIDGET_CASES[0]!.props;

const runtime = createContext({});

// The steps of the library's WidgetsJSRuntime.swift, on the bundle that its Xcode build phase produces.
beforeAll(() => {
  const bundlePath = path.join(LIBRARY_DIRECTORY, "bundle/build/ExpoWidgets.bundle");
  if (!existsSync(bundlePath)) {
    execFileSync(process.execPath, [path.join(LIBRARY_DIRECTORY, "scripts/build-bundle.mjs")], {
      env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    });
  }
  runInContext(readFileSync(bundlePath, "utf8"), runtime);
  runInContext(`globalThis.__expoWidgetLayout = (${renderIosWidget})`, runtime);
}, BUILD_TIMEOUT_MS);

function evaluateLayout(props: object, environment: object = ENVIRONMENT): LayoutNode {
  return JSON.parse(JSON.stringify(runtime.__expoWidgetRender(props, environment)));
}

function findModifier(node: LayoutNode, type: string) {
  return node.props.modifiers.find(({ $type }: { $type: string }) => $type === type);
}

function collectMatches(text: string, pattern: RegExp) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))];
}

test("Babel serialises the layout", () => {
  expect(typeof renderIosWidget).toBe("string");
});

test.each(WIDGET_CASES)("renders $name", ({ props, style, expectedTexts, expectedImageUris, expectedUrl }) => {
  const { backgroundTop, backgroundBottom, ...foregrounds } = COLORS_BY_WIDGET_STYLE[style];
  for (const widgetFamily of ["systemSmall", "systemMedium", "systemLarge"]) {
    const root = evaluateLayout(props, { ...ENVIRONMENT, widgetFamily });
    const texts = findNodes(root, "TextView");
    expect(texts.map((node) => node.props.text)).toEqual(expectedTexts);
    expect(findNodes(root, "ImageView").flatMap((node) => node.props.uiImage ?? [])).toEqual(expectedImageUris);
    expect(findModifier(root, "widgetURL").url).toBe(expectedUrl);
    expect(findModifier(root, "accessibilityLabel").label).toContain(expectedTexts[0]);
    expect(findModifier(root, "containerBackground").style.colors).toEqual([backgroundTop, backgroundBottom]);
    for (const text of texts)
      expect(Object.values(foregrounds)).toContain(findModifier(text, "foregroundStyle").style.color);
  }
});

test("renders a placeholder with a container background for empty props", () => {
  const root = evaluateLayout({});
  expect(findModifier(root, "containerBackground").container).toBe("widget");
  expect(findNodes(root, "ImageView")).toMatchObject([{ props: { systemName: "heart.fill" } }]);
});

test("shows the note uncropped, and in full colour on a tinted home screen", () => {
  const image = findNodes(evaluateLayout(NOTE_PROPS), "ImageView")[0]!;
  expect(findModifier(image, "resizable")).toBeDefined();
  expect(findModifier(image, "aspectRatio").contentMode).toBe("fit");
  expect(findModifier(image, "widgetAccentedRenderingMode").renderingMode).toBe("fullColor");
});

test("draws its own background on iOS 16", () => {
  expect(findModifier(evaluateLayout(NOTE_PROPS, IOS_16_ENVIRONMENT), "background").style.type).toBe("linearGradient");
});

test("uses the system text colour when the background is removed", () => {
  const root = evaluateLayout(NOTE_PROPS, { ...ENVIRONMENT, showsContainerBackground: false });
  expect(findModifier(findNodes(root, "TextView")[0]!, "foregroundStyle").style.hierarchical).toBe("primary");
});

test("uses only views and modifiers that the extension implements, since it ignores others silently", () => {
  const output = JSON.stringify([{}, ...WIDGET_CASES.map(({ props }) => props)].map((props) => evaluateLayout(props)));
  const viewSource = readFileSync(path.join(LIBRARY_DIRECTORY, "ios/Widgets/DynamicView.swift"), "utf8");
  const modifierSource = [
    path.join(LIBRARY_DIRECTORY, "ios/Widgets/WidgetModifiers.swift"),
    path.join(UI_DIRECTORY, "ios/Modifiers/ViewModifierRegistry.swift"),
    path.join(UI_DIRECTORY, "ios/Modifiers/View+ModifierArray.swift"),
  ]
    .map((filePath) => readFileSync(filePath, "utf8"))
    .join();
  const viewTypes = collectMatches(output, /"type":("[\w.]+"),"(?:key|props)"/g);
  const modifierTypes = collectMatches(output, /"\$type":("\w+")/g);
  expect(viewTypes).toContain('"TextView"');
  expect(modifierTypes).toContain('"widgetURL"');
  expect(viewTypes.filter((type) => !viewSource.includes(`case ${type}`))).toEqual([]);
  expect(modifierTypes.filter((type) => !modifierSource.includes(type!))).toEqual([]);
});
