import { NativeModules } from "react-native";

import { findNodes, type LayoutNode } from "@/test/support/widget-cases";

/** Replaces only the native module of react-native-android-widget, so that the library's `buildWidgetTree` runs. */
export const androidLauncher = {
  size: { width: 160, height: 200, landscapeWidth: 300, landscapeHeight: 130 },
  treesByName: new Map<string, Record<"light" | "dark", LayoutNode>>(),
  requestPinWidget: jest.fn(),
  async getWidgetInfo(widgetName: string) {
    return [{ widgetName, widgetId: 1, ...this.size }];
  },
  drawWidgetById(trees: Record<"light" | "dark", LayoutNode>, widgetName: string) {
    this.treesByName.set(widgetName, trees);
  },
  /** Selects a child as the patched RNWidget.buildViews does. */
  getTree(widgetName: string, { isPortrait = true, isDark = false } = {}) {
    return this.treesByName.get(widgetName)![isDark ? "dark" : "light"].children![isPortrait ? 0 : 1]!;
  },
  listProps(widgetName: string, type: string) {
    return findNodes(this.getTree(widgetName), type).map(({ props }) => props);
  },
  listTexts(widgetName: string) {
    return this.listProps(widgetName, "TextWidget").map(({ text }) => text);
  },
  listImageUris(widgetName: string) {
    return this.listProps(widgetName, "ImageWidget").map(({ image }) => image.uri);
  },
};

/** The factory for `jest.mock("react-native-android-widget")`: the library reads its native module at import. */
export function loadWidgetLibrary() {
  NativeModules.AndroidWidget = androidLauncher;
  return jest.requireActual("react-native-android-widget");
}
