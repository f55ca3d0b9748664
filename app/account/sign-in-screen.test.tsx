import { act, fireEvent, screen } from "@testing-library/react-native";

import type { FakePlatform } from "@/test/fakes/fake-platform";
import { type Fault, InMemoryServer } from "@/test/fakes/InMemoryServer";
import { renderApp } from "@/test/support/render-app";
import { advanceTimers, expectText, fillFields, pressButton, queryButton } from "@/test/support/screen-actions";
import { createPairedDevice, TestDevice } from "@/test/support/test-device";

const FAILURE_MESSAGE = "Sign-in failed, try again";
const CREDENTIALS = { Username: " Mia ", Password: "any-password" };

beforeEach(() => jest.useFakeTimers());

async function renderSignedOut(configurePlatform?: (platform: FakePlatform) => void) {
  const server = new InMemoryServer();
  const device = new TestDevice(server, configurePlatform);
  await renderApp(device);
  return { server, device };
}

async function submitCredentials() {
  await fillFields(CREDENTIALS);
  await pressButton("Sign in");
}

describe("signing in", () => {
  it("reports empty fields without a request", async () => {
    const { server } = await renderSignedOut();
    await pressButton("Sign in");
    await expectText("Enter your username");
    await expectText("Enter your password");
    expect(server.requestLog).toEqual([]);
  });

  it("times out after 10 s, and sends one request however often the return key is pressed", async () => {
    const { server } = await renderSignedOut();
    server.addFault({ delayMs: Infinity });
    await submitCredentials();
    await advanceTimers(9_900);
    await act(async () => fireEvent(screen.getByLabelText("Password"), "submitEditing"));
    expect(screen.getByRole("button", { name: "Sign in" })).toBeBusy();
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
    await advanceTimers(101);
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(server.requestLog).toEqual(["POST /auth/session"]);
  });

  it.each<[string, Fault]>([
    ["a wrong password", { errorCode: "SIGN_IN_FAILED" }],
    ["a refusing server", { errorCode: "UNAVAILABLE" }],
    ["a failed connection", { dropsResponse: true }],
  ])("shows the same message for %s, and succeeds on a retry without retyping", async (_name, fault) => {
    const { server } = await renderSignedOut();
    server.addFault({ ...fault, count: 1 });
    await submitCredentials();
    await expectText(FAILURE_MESSAGE);
    await pressButton("Sign in");
    await expectText("Signed in as mia");
  });

  it("offers to sign out when the profile cannot be loaded", async () => {
    const { server, device } = await renderSignedOut();
    server.addFault({ route: "GET /me", errorCode: "UNAVAILABLE" });
    await submitCredentials();
    await expectText("Can’t reach Lovesprig");
    await pressButton("Sign out");
    await pressButton("Sign out");
    await expectText("Create an account");
    expect(device.platform.secureStorage.items.size).toBe(0);
  });

  it.each([
    ["passwordChanged", "Your password was changed"],
    ["accountDeleted", "This account was deleted"],
  ])("explains, after a restart, a session that ended in the background as %s", async (reason, expectedText) => {
    const { database, user, device } = await createPairedDevice();
    database.revokeSessions(user, reason);
    await device.services.sync.runBackgroundSync();
    await device.restartApp();
    await renderApp(device);
    await expectText(expectedText);
  });

  it("gives the wait of a rate limit", async () => {
    const server = new InMemoryServer();
    server.addFault({ errorCode: "RATE_LIMITED", retryAfterSeconds: 841 });
    await renderApp(new TestDevice(server));
    await fillFields({ Username: "mia", Password: "password" });
    await pressButton("Sign in");
    await expectText("Sign-in failed, try again in 15 minutes");
  });
});

describe("the server address", () => {
  it("is requested first when the build has no default", async () => {
    await renderSignedOut((platform) => (platform.defaultServerUrl = null));
    expect(screen.queryByLabelText("Username")).toBeNull();
    await fillFields({ "Server address": " Lovesprig.example/ " });
    await pressButton("Connect");
    await submitCredentials();
    await expectText("Pair with your partner");
  });

  it("changes only to an HTTPS address where a server answers", async () => {
    const { server, device } = await renderSignedOut((platform) => (platform.defaultServerUrl = "https://old.example"));
    await expectText("Server: old.example");
    await pressButton("Change server");
    for (const [address, expectedMessage] of [
      ["not an address", /doesn’t look like a server address/],
      ["http://lovesprig.example", /starts with https/],
      ["other.example", /No Lovesprig server answered/],
    ] as const) {
      await fillFields({ "Server address": address });
      await pressButton("Connect");
      await expectText(expectedMessage);
      expect(device.services.serverUrl.getValue()).toBe("https://old.example");
    }
    await fillFields({ "Server address": server.url });
    await pressButton("Connect");
    await expectText("Server: lovesprig.example");
  });
});

describe("creating an account", () => {
  it("keeps the form after a taken username, and asks before discarding it", async () => {
    const { server } = await renderSignedOut();
    server.database.findOrCreateUser("mia");
    await fillFields({ Username: "mia" });
    await pressButton("Create an account");
    await fillFields({ "Your name": "Mia", Password: "any-password" });
    await pressButton("Create account");
    await expectText("That username is taken");
    await pressButton("Back");
    await pressButton("Keep editing");
    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Mia");
    await pressButton("Back");
    await pressButton("Discard");
    await expectText("Change server");
  });

  it("shows the recovery key in groups until it is confirmed, also after a restart", async () => {
    const { device } = await renderSignedOut();
    await pressButton("Create an account");
    await fillFields({ "Your name": "Mia", ...CREDENTIALS });
    await pressButton("Create account");
    await expectText("Save your recovery key");
    const groups = device.services.session.getValue()!.unconfirmedRecoveryKey!.split("-");

    screen.unmount();
    await device.restartApp();
    await renderApp(device);
    for (const group of groups) await expectText(group);
    await pressButton("Share");
    expect(device.platform.state.sharedItems).toEqual([
      { text: `Lovesprig\nUsername: mia\nRecovery key: ${groups.join("-")}` },
    ]);
    await pressButton("I’ve saved it");
    await expectText("Pair with your partner");
    expect([...device.platform.secureStorage.items.values()].join()).not.toContain(groups.join("-"));
  });
});

it("absorbs a second tap on Create account for over 500 ms, so that it cannot dismiss the recovery key", async () => {
  jest.useFakeTimers();
  await renderApp(new TestDevice(new InMemoryServer()));
  await pressButton("Create an account");
  await fillFields({ "Your name": "Mia", Username: "mia", Password: "long enough" });
  await pressButton("Create account", { nativeEvent: { pageX: 100, pageY: 400 } });
  await advanceTimers(500);
  expect(queryButton("I’ve saved it")).toBeOnTheScreen();
  expect(screen.getByTestId("input-blocker")).toHaveStyle({ left: 72, top: 372, width: 56, height: 56 });
  await advanceTimers(650);
  expect(screen.queryByTestId("input-blocker")).toBeNull();
});
