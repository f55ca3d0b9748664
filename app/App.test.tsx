import { fireEvent, screen } from "@testing-library/react-native";

import { InMemoryServer } from "@/test/fakes/InMemoryServer";
import { renderApp } from "@/test/support/render-app";
import { createPairedDevice, TestDevice } from "@/test/support/test-device";

it("starts offline on the cached Home", async () => {
  const { device } = await createPairedDevice();
  device.platform.state.isOnline.setValue(false);
  await device.restartApp();
  await renderApp(device);
  expect(await screen.findByText("Offline — will send later")).toBeOnTheScreen();
});

it("offers a retry when the stored state cannot be read", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation();
  const device = new TestDevice(new InMemoryServer());
  jest.spyOn(device.platform.secureStorage, "getItem").mockRejectedValueOnce(new Error("The keychain is locked"));
  await renderApp(device);
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(await screen.findByText("Get started")).toBeOnTheScreen();
  warn.mockRestore();
});
