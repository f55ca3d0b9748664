// The bundler takes index.ios.ts or index.android.ts instead, so that neither platform evaluates the other's library.
import { Platform } from "react-native";

import type { Widgets } from "@/services/platform";

import type { WidgetDependencies, WidgetTaskServices } from "./widget-dependencies";

function throwUnsupportedPlatform(): never {
  throw new Error(`Native widgets need iOS or Android, but Platform.OS is "${Platform.OS}"`);
}

export const createNativeWidgets: (dependencies: WidgetDependencies) => Widgets = throwUnsupportedPlatform;

/** Must be called while the entry module is evaluated: Android starts the task without mounting the app. */
export const registerWidgetTask: (services: WidgetTaskServices) => void = throwUnsupportedPlatform;
