import { createServices } from "@/services/create-services";
import { handleRequest } from "@/test/fakes/native";

import { createNativePlatform } from "./create-native-platform";

jest.mock("./widgets", () => ({ createNativeWidgets: () => ({ updateWidgets: async () => {} }) }));

afterEach(() => delete process.env.EXPO_PUBLIC_SERVER_URL);

it.each([
  ["https://notes.example/", "https://notes.example"],
  [" Notes.Example:8443/api ", "https://notes.example:8443/api"],
  ["HTTPS://notes.example:443", "https://notes.example"],
  ["http://notes.example", null],
  ["", null],
])("reads EXPO_PUBLIC_SERVER_URL %j as %j", (value, expectedUrl) => {
  process.env.EXPO_PUBLIC_SERVER_URL = value;
  expect(createNativePlatform().defaultServerUrl).toBe(expectedUrl);
});

it("refuses an HTTP server without contacting it", async () => {
  const services = createServices(createNativePlatform());
  expect(await services.account.changeServer("http://notes.example")).toBe("insecure");
  expect(handleRequest).not.toHaveBeenCalled();
  await services.stop();
});
