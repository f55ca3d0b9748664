import { setAppState } from "@/test/fakes/native";

import { createLifecycle } from "./lifecycle";

it.each(["background", "inactive", "unknown"] as const)("is not in the foreground when started as %s", (state) => {
  setAppState(state);
  expect(createLifecycle().isForeground()).toBe(false);
});

it("ignores the inactive state of a permission prompt and of transitions", () => {
  const lifecycle = createLifecycle();
  const changes: boolean[] = [];
  lifecycle.subscribe(() => changes.push(lifecycle.isForeground()));

  setAppState("inactive");
  setAppState("active");
  expect(changes).toEqual([]);

  for (const state of ["inactive", "background", "inactive"] as const) setAppState(state);
  expect(changes).toEqual([false]);
  setAppState("active");
  expect(changes).toEqual([false, true]);
});
