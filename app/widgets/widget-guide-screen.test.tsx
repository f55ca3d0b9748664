import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { renderApp } from "@/test/support/render-app";
import { createPairedDevice } from "@/test/support/test-device";

async function openGuide(requestPin?: jest.Mock) {
  const { device } = await createPairedDevice((platform) => Object.assign(platform.widgets, { requestPin }));
  await renderApp(device);
  fireEvent.press(await screen.findByText("Put notes on your home screen"));
  await screen.findByText("Add widgets");
}

test("lists the steps of this platform, and no pin request where there is none", async () => {
  await openGuide();
  expect(screen.getByText(Platform.OS === "ios" ? "2. Tap Edit, then Add Widget" : "2. Tap Widgets")).toBeOnTheScreen();
  expect(screen.queryByText("Add “Latest note”")).toBeNull();
});

test.each([
  ["refuses", jest.fn().mockResolvedValue(false)],
  ["fails", jest.fn().mockRejectedValue(new Error("The launcher is unavailable"))],
])("points to the steps when the launcher %s the pin request", async (_, requestPin) => {
  await openGuide(requestPin);
  fireEvent.press(screen.getByText("Add “Important date”"));
  expect(await screen.findByText(/Follow the steps below/)).toBeOnTheScreen();
  expect(requestPin).toHaveBeenCalledWith("date");
});
