import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { createContext, runInContext } from "node:vm";

import {
  createLayout,
  findNodes,
  type LayoutNode,
  listElements,
  listTexts,
  listTextSpans,
  WIDGET_CASES,
  WIDGET_STATES,
} from "@/test/support/widget-cases";

import { renderIosWidget } from "./ios-layout";

const BUILD_TIMEOUT_MS = 600_000;
const LIBRARY_DIRECTORY = path.dirname(require.resolve("expo-widgets/package.json"));
const UI_DIRECTORY = path.dirname(require.resolve("@expo/ui/package.json"));
const IOS_16_ENVIRONMENT = { widgetFamily: "systemSmall", showsContainerBackground: true, timestamp: 1 };
const ENVIRONMENT = { ...IOS_16_ENVIRONMENT, widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 } };
const NOTE_PROPS = { light: createLayout("note") };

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
  return node.props.modifiers?.find(({ $type }: { $type: string }) => $type === type);
}

function collectMatches(text: string, pattern: RegExp) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))];
}

test("Babel serialises the layout", () => {
  expect(typeof renderIosWidget).toBe("string");
});

test.each(WIDGET_CASES.filter(({ family }) => family !== "accessoryInline"))(
  "draws all of $name",
  ({ layout, family }) => {
    const root = evaluateLayout(
      { light: layout, resourceDirectoryUri: "file:///appex/" },
      { ...ENVIRONMENT, widgetFamily: family },
    );
    expect(listTextSpans(layout)).toMatchObject(
      findNodes(root, "TextView").map((node) => ({
        text: node.props.text,
        color: findModifier(node, "foregroundStyle").style.color,
        size: findModifier(node, "font").size,
      })),
    );
    expect(findNodes(root, "ImageView").flatMap((node) => node.props.uiImage ?? [])).toEqual(
      listElements(layout, "note", "plant").map((element) =>
        "uri" in element ? element.uri : `file:///appex/${element.imageName}.webp`,
      ),
    );
    const linkUrls = findNodes(root, "LinkView").map(({ props }) => props.destination);
    expect([findModifier(root, "widgetURL").url, ...linkUrls]).toEqual(layout.areas.map(({ url }) => url));
    expect(
      findNodes(root, "ZStackView").flatMap((node) => findModifier(node, "accessibilityLabel")?.label ?? []),
    ).toEqual(layout.areas.map(({ accessibilityLabel }) => accessibilityLabel));
    expect(findModifier(root, "containerBackground").style.colors).toEqual(layout.background);
  },
);

test.each(WIDGET_CASES.filter(({ family }) => family === "accessoryInline"))(
  "$name is one label",
  ({ layout, family }) => {
    const root = evaluateLayout({ light: layout }, { ...ENVIRONMENT, widgetFamily: family });
    expect(root).toMatchObject({
      type: "LabelView",
      props: { title: listTexts(layout).join(), systemImage: expect.any(String) },
    });
  },
);

test("selects the layout of the system scheme", () => {
  const props = { ...NOTE_PROPS, dark: createLayout("note", {}, { scheme: "dark" }) };
  const root = evaluateLayout(props, { ...ENVIRONMENT, colorScheme: "dark" });
  expect(findModifier(root, "containerBackground").style.colors).toEqual(props.dark.background);
});

test("renders a placeholder with a container background for empty props", () => {
  const root = evaluateLayout({});
  expect(findModifier(root, "containerBackground").container).toBe("widget");
  expect(findNodes(root, "ImageView")).toMatchObject([{ props: { systemName: "heart.fill" } }]);
});

test("crops a photo by shifting it, without stretching it", () => {
  const image = findNodes(evaluateLayout({ light: createLayout("note", WIDGET_STATES.photo) }), "ImageView")[0]!;
  expect(findModifier(image, "frame")).toMatchObject({ width: 158, height: 197.5 });
  expect(findModifier(image, "offset")).toMatchObject({ x: 0, y: -39.5 });
});

test("a tinted home screen shows the note in full colour, with nothing above it", () => {
  const root = evaluateLayout(NOTE_PROPS, { ...ENVIRONMENT, widgetRenderingMode: "accented" });
  expect(findModifier(findNodes(root, "ImageView")[0]!, "widgetAccentedRenderingMode").renderingMode).toBe("fullColor");
  expect([...findNodes(root, "TextView"), ...findNodes(root, "RoundedRectangleView")]).toEqual([]);
});

test("draws its own background on iOS 16", () => {
  expect(findModifier(evaluateLayout(NOTE_PROPS, IOS_16_ENVIRONMENT), "background").style.type).toBe("linearGradient");
});

test("text is white when StandBy removes the background", () => {
  const root = evaluateLayout({ light: createLayout("date") }, { ...ENVIRONMENT, showsContainerBackground: false });
  expect(findModifier(findNodes(root, "TextView")[0]!, "foregroundStyle").style.color).toBe("#FFFFFF");
});

test("uses only views and modifiers that the extension implements, since it ignores others silently", () => {
  const output = JSON.stringify(
    [{}, ...WIDGET_CASES.map(({ layout }) => ({ light: layout }))].map((props) => evaluateLayout(props)),
  );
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
