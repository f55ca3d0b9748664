import { DAY_MS, MINUTE_MS } from "@lovesprig/core";
import { act, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { InMemoryServer } from "@/test/fakes/InMemoryServer";
import { renderApp } from "@/test/support/render-app";
import {
  acknowledgeConsequences,
  advanceTimers,
  expectText,
  pressButton,
  queryButton,
} from "@/test/support/screen-actions";
import { TestDevice } from "@/test/support/test-device";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const CODE_LABEL = "Your code: K O I 7 A B";

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2027-02-14T12:00:00Z") }));

async function createUnpairedDevice(remainingInviteMs = DAY_MS) {
  const server = new InMemoryServer();
  const { database } = server;
  const user = database.findOrCreateUser("mia");
  database.invitesByCreator.set(user, {
    code: "KOI7AB",
    expiresAt: new Date(Date.now() + remainingInviteMs).toISOString(),
  });
  return { server, database, user, device: await new TestDevice(server).signIn("mia") };
}

it("shows the code with its expiry, and copies and shares it", async () => {
  const { device } = await createUnpairedDevice();
  await renderApp(device);
  await expectText(/^Expires tomorrow at 12:00/);
  await pressButton("Copy");
  await expectText("Copied");
  expect(setStringAsync).toHaveBeenCalledWith("KOI7AB");
  await pressButton("Share");
  expect(device.platform.state.sharedItems).toEqual([
    { text: "Pair with me on Lovesprig! My code is KOI7AB\nTap to join: https://lovesprig.example/join#KOI7AB" },
  ]);
  expect(queryButton("Subscription")).toBeNull();
});

it("renews the code when it expires", async () => {
  const { database, user, device } = await createUnpairedDevice(MINUTE_MS);
  await renderApp(device);
  await screen.findByLabelText(CODE_LABEL);
  await advanceTimers(MINUTE_MS);
  const { code } = database.invitesByCreator.get(user)!;
  expect(code).not.toBe("KOI7AB");
  expect(await screen.findByLabelText(`Your code: ${[...code].join(" ")}`)).toBeOnTheScreen();
});

it("hides a code that expires offline, and loads the next on reconnection", async () => {
  const { device } = await createUnpairedDevice(MINUTE_MS);
  await renderApp(device);
  await screen.findByLabelText(CODE_LABEL);
  act(() => device.platform.state.isOnline.setValue(false));
  await advanceTimers(MINUTE_MS);
  await expectText(/^You’re offline/);
  expect(screen.queryByLabelText(CODE_LABEL)).toBeNull();
  act(() => device.platform.state.isOnline.setValue(true));
  await expectText(/^Expires tomorrow/);
});

it("offers a retry when the server refuses to create a code", async () => {
  const { server, device } = await createUnpairedDevice();
  const removeFault = server.addFault({ route: "POST /invites", errorCode: "UNAVAILABLE" });
  await renderApp(device);
  await expectText(/^Lovesprig is unavailable/);
  removeFault();
  await pressButton("Try again");
  expect(await screen.findByLabelText(CODE_LABEL)).toBeOnTheScreen();
});

it("lets an unpaired subscriber cancel, and then delete the account", async () => {
  const { database, user, device } = await createUnpairedDevice();
  database.setSubscription(user, "2027-03-01T12:00:00.000Z");
  await renderApp(device);
  await pressButton("Subscription");
  await pressButton("Manage or cancel");
  await expectText("Ends on Mar 1, 2027");
  await pressButton("Close");
  await pressButton("Delete account");
  await expectText("You lose the Premium time you have left.");
  expect(queryButton("Export")).toBeNull();
  await acknowledgeConsequences();
  await pressButton("Delete account");
  await expectText("Get started");
  expect(database.usersByUsername.has("mia")).toBe(false);
});
