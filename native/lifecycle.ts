import { AppState } from "react-native";

import { Store } from "@/services/async/Store";
import type { Lifecycle } from "@/services/platform";

export function createLifecycle(): Lifecycle {
  const isForeground = new Store(AppState.currentState === "active");
  AppState.addEventListener("change", (state) => {
    // iOS reports `inactive` under a permission prompt and during transitions in both directions.
    if (state !== "inactive") isForeground.setValue(state === "active");
  });
  return { isForeground: isForeground.getValue, subscribe: isForeground.subscribe };
}
