import { DAY_MS } from "@lovesprig/core";
import { act, screen, waitFor } from "@testing-library/react-native";

import { formatAppInvitationLink } from "@/services/account/invitation-links";
import { InMemoryServer } from "@/test/fakes/InMemoryServer";
import { renderApp } from "@/test/support/render-app";
import { expectText, fillFields, pressButton, queryButton } from "@/test/support/screen-actions";
import { createPairedDevice, TestDevice } from "@/test/support/test-device";

const CODE = "KOI7AB";
const DEFAULT_SERVER_URL = "https://default.example";

let server: InMemoryServer;
let device: TestDevice;

beforeEach(() => {
  jest.useFakeTimers();
  server = new InMemoryServer();
  const defaultServer = new InMemoryServer();
  const expiresAt = new Date(Date.now() + DAY_MS).toISOString();
  server.database.invitesByCreator.set(server.database.findOrCreateUser("noah"), { code: CODE, expiresAt });
  device = new TestDevice({
    url: DEFAULT_SERVER_URL,
    fetch: (url, request) =>
      url.startsWith(DEFAULT_SERVER_URL)
        ? defaultServer.fetch(url.replace(DEFAULT_SERVER_URL, defaultServer.url), request)
        : server.fetch(url, request),
    openSocket: () => ({ close: () => {} }),
  });
});

function openLink(code = CODE, serverUrl = server.url) {
  return act(async () => device.platform.emitLink(formatAppInvitationLink({ code, serverUrl })));
}

async function restartApp() {
  screen.unmount();
  await device.restartApp();
  await renderApp(device);
}

async function submitAccount() {
  await fillFields({ "Your name": "Mia", Password: "any-password" });
  await pressButton("Create account");
}

async function renderUnpaired() {
  await device.services.account.changeServer(server.url);
  await renderApp(await device.signIn("mia"));
}

it("contacts the link's server only after a confirmation that names it, and pairs after a restart and sign-up", async () => {
  await renderApp(device);
  await pressButton("Sign in");
  await openLink();
  await expectText("lovesprig.example");
  await restartApp();
  await expectText("lovesprig.example");
  expect(server.requestLog).toEqual([]);
  expect(device.services.serverUrl.getValue()).toBe(DEFAULT_SERVER_URL);

  await pressButton("Accept invitation");
  await submitAccount();
  await expectText("Mia & Noah");
  await waitFor(() => expect(device.services.receivedInvitation.getValue()).toBeNull());
  expect(screen.queryByText(/already paired/)).toBeNull();
});

it.each([
  ["http://lovesprig.example", /no secure address/],
  ["https://missing.example", /^Can’t reach that server/],
])("keeps its server when the link names %s, and can decline", async (serverUrl, expectedMessage) => {
  await renderApp(device);
  await openLink(CODE, serverUrl);
  await pressButton("Accept invitation");
  await expectText(expectedMessage);
  await pressButton("Not now");
  await expectText("Get started");
  expect(device.services.serverUrl.getValue()).toBe(DEFAULT_SERVER_URL);
});

it("asks a signed-in user first, explains a refused code, and retries a failed request", async () => {
  await renderUnpaired();
  await openLink("AAAAAA");
  await expectText("lovesprig.example");
  expect(server.countRequests("POST /pair")).toBe(0);
  await pressButton("Accept invitation");
  await expectText("Code not found");
  expect(queryButton("Try again")).toBeNull();

  server.addFault({ route: "POST /pair", errorCode: "UNAVAILABLE", count: 1 });
  await openLink();
  await pressButton("Accept invitation");
  await pressButton("Try again");
  await expectText("Mia & Noah");
});

it("signs out of another server only on request, for a pasted invitation too", async () => {
  await renderApp(await device.signIn("mia"));
  await fillFields({ "Partner’s code": `${server.url}/join#${CODE}` });
  await pressButton("Join");
  await expectText(/^Your account is on default.example/);
  expect(server.requestLog).toEqual([]);
  await pressButton("Sign out and accept");
  await pressButton("Continue");
  await pressButton("I already have an account");
  await expectText("Server: lovesprig.example");
  await fillFields({ Username: "mia", Password: "any-password" });
  await pressButton("Sign in");
  await expectText("Mia & Noah");
});

it("takes a typed code before the account, and checks its format", async () => {
  await device.services.account.changeServer(server.url);
  await renderApp(device);
  await pressButton("I have a code");
  await fillFields({ "Partner’s code": "KOI7" });
  await pressButton("Continue");
  await expectText("A code has 6 letters and digits");
  await fillFields({ "Partner’s code": " k01-7ab " });
  await pressButton("Continue");
  await submitAccount();
  await expectText("Mia & Noah");
});

it("forgets an accepted invitation after a day", async () => {
  await renderApp(device);
  await openLink();
  await pressButton("Accept invitation");
  await expectText("Create an account");
  act(() => device.platform.state.clockOffsetMs.setValue(DAY_MS));
  await restartApp();
  await expectText("Get started");
});

it("discards the invitation of a paired user", async () => {
  ({ device, server } = await createPairedDevice());
  await renderApp(device);
  await openLink();
  await expectText("You’re already paired with Noah");
  expect(device.services.receivedInvitation.getValue()).toBeNull();
  expect(server.countRequests("POST /pair")).toBe(0);
});

it.each([
  ["Turn on notifications", 1],
  ["Dismiss notification tip", 0],
])("offers notifications after pairing, until “%s” is pressed", async (buttonName, expectedPromptCount) => {
  await device.services.account.changeServer(server.url);
  await device.services.account.signIn({ username: "mia", password: "any-password" });
  await device.services.couple.joinCouple(CODE);
  await renderApp(device);
  await expectText("Know when a note arrives");
  expect(device.platform.notifications.promptCount).toBe(0);
  await pressButton(buttonName);
  await expectText("Put notes on your home screen");
  expect(device.platform.notifications.promptCount).toBe(expectedPromptCount);
  await waitFor(() => expect(device.services.session.getValue()!.pushToken !== null).toBe(expectedPromptCount > 0));
});
