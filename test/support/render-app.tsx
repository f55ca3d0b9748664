import { render, screen } from "@testing-library/react-native";

import { App } from "@/app/App";

import type { TestDevice } from "./test-device";

/** Renders the whole app on `device`, and resolves once its first screen shows. */
export async function renderApp(device: TestDevice) {
  render(<App services={device.services} />);
  await screen.findAllByRole("button");
}
