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
  if (queryButton("Get started")) await pressButton("Sign in");
  await fillFields(CREDENTIALS);
  await pressButton("Sign in");
}

describe("signing in", () => {
  it("reports empty fields without a request", async () => {
    const { server } = await renderSignedOut();
    await pressButton("Sign in");
    await expectText("Welcome back");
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
    await expectText("Get started");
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
    await submitCredentials();
    await expectText("Sign-in failed, try again in 15 minutes");
  });
});

describe("the server address", () => {
  it("is requested first when the build has no default", async () => {
    await renderSignedOut((platform) => (platform.defaultServerUrl = null));
    await pressButton("Sign in");
    expect(screen.queryByLabelText("Username")).toBeNull();
    await fillFields({ "Server address": " Lovesprig.example/ " });
    await pressButton("Connect");
    await submitCredentials();
    await expectText("Pair with your partner");
  });

  it("changes only to an HTTPS address where a server answers", async () => {
    const { server, device } = await renderSignedOut((platform) => (platform.defaultServerUrl = "https://old.example"));
    await pressButton("Server settings");
    expect(screen.getByLabelText("Server address")).toHaveDisplayValue("https://old.example");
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
    await pressButton("Sign in");
    await expectText("Server: lovesprig.example");
  });
});

describe("creating an account", () => {
  it("keeps the form after a taken username, and asks before discarding it", async () => {
    const { server } = await renderSignedOut();
    server.database.findOrCreateUser("mia");
    await pressButton("Get started");
    await fillFields({ Username: "MIA", "Your name": "Mia", Password: "any-password" });
    await pressButton("Create account");
    await expectText("That username is taken");
    await pressButton("Back");
    await pressButton("Keep editing");
    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Mia");
    await pressButton("Back");
    await pressButton("Discard");
    await expectText("Get started");
  });

  it("suggests a username from the name, and another when that one is taken", async () => {
    const { server } = await renderSignedOut();
    server.database.findOrCreateUser("mia");
    await pressButton("Get started");
    await fillFields({ "Your name": "Mía", Password: "any-password" });
    expect(screen.getByLabelText("Username")).toHaveDisplayValue("mia");
    await pressButton("Create account");
    await expectText("“mia” is taken. How about this one?");
    await pressButton("Create account");
    await expectText(/^Signed in as mia\d{3}$/);
  });

  it("links to the server's terms and privacy policy", async () => {
    const { server, device } = await renderSignedOut();
    for (const name of ["Get started", "Terms of use", "Privacy policy"]) await pressButton(name);
    expect(device.platform.state.openedWebPages).toEqual([`${server.url}/terms`, `${server.url}/privacy`]);
  });

  it("defers the recovery key: sign-out warns, and Home asks across restarts until it is confirmed", async () => {
    const {
      server: { database },
      device,
    } = await renderSignedOut();
    await pressButton("Get started");
    await fillFields({ "Your name": "Mia", ...CREDENTIALS });
    await pressButton("Create account");
    await expectText("Pair with your partner");
    await pressButton("Sign out");
    await expectText(/^You haven’t saved your recovery key/);
    await pressButton("Save the key first");
    await expectText("Save your recovery key");
    await pressButton("Back");
    database.createCouple(database.findOrCreateUser("mia"), database.findOrCreateUser("noah"));
    await expectText("Mia & Noah");
    const groups = device.services.session.getValue()!.unconfirmedRecoveryKey!.split("-");

    screen.unmount();
    await device.restartApp();
    await renderApp(device);
    await pressButton("Save your recovery key");
    for (const group of groups) await expectText(group);
    await pressButton("Share");
    expect(device.platform.state.sharedItems).toEqual([
      { text: `Lovesprig\nUsername: mia\nRecovery key: ${groups.join("-")}` },
    ]);
    await pressButton("I’ve saved it");
    await expectText("Turn on notifications");
    expect(queryButton("Save your recovery key")).toBeNull();
    expect([...device.platform.secureStorage.items.values()].join()).not.toContain(groups.join("-"));
  });
});

it("absorbs a second tap on Home's prompt for over 500 ms, so that it cannot dismiss the recovery key", async () => {
  const { device } = await createPairedDevice();
  await device.services.account.replaceRecoveryKey("any-password");
  await renderApp(device);
  await pressButton("Save your recovery key", { nativeEvent: { pageX: 100, pageY: 400 } });
  await advanceTimers(500);
  expect(queryButton("I’ve saved it")).toBeOnTheScreen();
  expect(screen.getByTestId("input-blocker")).toHaveStyle({ left: 72, top: 372, width: 56, height: 56 });
  await advanceTimers(650);
  expect(screen.queryByTestId("input-blocker")).toBeNull();
});
