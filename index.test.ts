import { render, screen } from "@testing-library/react-native";
import { createElement } from "react";
import { AppRegistry } from "react-native";

import { handleRequest, splashScreen } from "@/test/fakes/native";

jest.mock("@/native/widgets", () => ({
  createNativeWidgets: () => ({ updateWidgets: async () => {} }),
  registerWidgetTask: jest.fn(),
}));

const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
jest.requireActual("./index");

it("registers its handlers on load, and holds the splash screen until Sign-in shows", async () => {
  const { registerWidgetTask } = jest.requireMock("@/native/widgets");
  expect(registerWidgetTask).toHaveBeenCalledTimes(1);
  expect(jest.requireActual("expo-task-manager").isTaskDefined("lovesprig-periodic-sync")).toBe(true);
  expect(splashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(splashScreen.hide).not.toHaveBeenCalled();

  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === "main")!;
  render(createElement(getRootComponent()));
  expect(await screen.findAllByRole("button")).not.toHaveLength(0);
  expect(splashScreen.hide).toHaveBeenCalled();
  expect(handleRequest).not.toHaveBeenCalled();

  const [services] = registerWidgetTask.mock.lastCall;
  screen.unmount();
  await services.stop();
  services.queryClient.clear();
});
