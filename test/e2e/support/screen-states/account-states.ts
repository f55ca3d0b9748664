import { suspendRequests } from "./faults";
import type { StateGroup } from "./state-group";
import { TEST_PASSWORD } from "../../../support/api-requests";
import {
  expectHome,
  getDialogButton,
  openSetting,
  pressRow,
  submitForm,
  submitInviteCode,
  submitSignIn,
} from "../account";
import { getButton } from "../editor";

export const SIGNED_OUT_STATES: StateGroup = {
  name: "sign-in",
  routeNames: [
    "Welcome",
    "SignIn",
    "ChangeServer",
    "RecoverAccount",
    "EnterCode",
    "CreateAccount",
    "Pairing",
    "Tabs",
    "Home",
    "RecoveryKey",
  ],
  async visitStates({ server, texts, openPhone, inspectState }) {
    const { page } = await openPhone();
    const openLink = (code: string, serverUrl = server.url) =>
      page.evaluate((url) => window.phoneControls.openLink(url), `lovesprig://join?code=${code}&server=${serverUrl}`);
    // Without a server in its URL, the phone is a build that has no default server.
    await page.goto(server.appOrigin);
    await inspectState("welcome", "Get started");
    await getButton(page, "Sign in").click();
    await submitForm(page, { "Server address": "not an address" }, "Connect");
    await inspectState("server address, invalid", "Connect", page.getByRole("alert"));
    await submitForm(page, { "Server address": server.url }, "Connect");

    await submitSignIn(page, texts.username, "wrong password");
    await inspectState("sign-in, refused", "Sign in", "Sign-in failed, try again");
    await getButton(page, "Forgot password").click();
    await submitForm(page, { "Recovery key": "ABCD" }, "Reset password");
    await inspectState("account recovery, invalid", "Reset password", page.getByRole("alert"));
    await getButton(page, "Back").click();
    await inspectState("discard changes", "Keep editing");
    await getDialogButton(page, "Discard").click();
    await getButton(page, "Back").click();

    await getButton(page, "I have a code").click();
    await inspectState("code entry", "Continue");
    await openLink("AAAAAA");
    await inspectState("invitation", "Accept invitation");
    await getButton(page, "Accept invitation").click();
    await inspectState("new account", "Create account");
    await submitForm(
      page,
      { "Your name": texts.userName, Username: texts.username, Password: TEST_PASSWORD },
      "Create account",
    );
    await inspectState("new account, refused", "Create account", "is taken");
    await submitForm(page, { Username: "robin" }, "Create account");
    await inspectState("invitation, refused", "Use another code", "Code not found");
    await getButton(page, "Sign out").click();
    await inspectState("sign-out, unsaved key", "Save the key first");
    await getDialogButton(page, "Cancel").click();
    await openLink("AAAAAA", "https://notes.example.com");
    await inspectState("invitation, other server", "Sign out and accept");
    await getButton(page, "Not now").click();
    await inspectState("first pairing", "Share");

    const inviter = await server.createAccount({ displayName: texts.partnerName });
    await openLink((await server.callApi(inviter, "POST", "/invites")).invite.code);
    await getButton(page, "Accept invitation").click();
    const keyPrompt = page.getByRole("button", { name: /^Save your recovery key/ });
    await inspectState("Home, after pairing", keyPrompt);
    await keyPrompt.click();
    await inspectState("recovery key", "I’ve saved it");
    await getButton(page, "I’ve saved it").click();
    await inspectState("Home, notification offer", page.getByRole("button", { name: /^Turn on notifications/ }));
  },
};

export const PRIVACY_STATES: StateGroup = {
  name: "privacy",
  routeNames: ["Settings", "Sessions", "Licenses"],
  async visitStates({ server, user, texts, openPhone, inspectState }) {
    await server.callApi(user, "POST", "/auth/session", {
      username: texts.username,
      password: TEST_PASSWORD,
      deviceName: "iPhone 15 Pro",
    });
    const { page, restartApp, setAirplaneMode } = await openPhone({ account: user });
    const requests = await suspendRequests(page, /\/me\/sessions$/);
    await openSetting(page, "Signed-in phones");
    await inspectState("phones, loading", "Back");
    requests.failRequests();
    await inspectState("phones, failed", "Try again");
    await setAirplaneMode(true);
    await inspectState("phones, offline", "Back", "The list will appear");
    await requests.restoreRequests();
    await setAirplaneMode(false);
    await inspectState("phones", page.getByRole("button", { name: /^iPhone/ }));
    await pressRow(page, "iPhone");
    await inspectState("phone sign-out", "Sign out");
    await getDialogButton(page, "Cancel").click();
    await getButton(page, "Back").click();

    await page.getByText("Version", { exact: true }).scrollIntoViewIfNeeded();
    await inspectState("about", "Open-source licences");
    await pressRow(page, "Open-source licences");
    await inspectState("licences", page.getByRole("button", { name: /^Nunito/ }));
    await pressRow(page, "Nunito");
    await inspectState("licence text", "Close");
    await getDialogButton(page, "Close").click();
    await getButton(page, "Back").click();

    const lockSwitch = page.getByRole("switch", { name: "App lock" });
    await lockSwitch.click();
    await getButton(page, "Touch the sensor").click();
    await inspectState("widget privacy offer", "Hide notes");
    await getDialogButton(page, "Hide notes").click();
    await inspectState("privacy settings", page.getByRole("button", { name: /^Signed-in phones/ }));
    await restartApp();
    await getButton(page, "Cancel").click();
    await inspectState("locked", "Unlock");
    await getButton(page, "Unlock").click();
    await getButton(page, "Touch the sensor").click();
    await expectHome(page);
  },
};

export const PAIRING_STATES: StateGroup = {
  name: "pairing",
  routeNames: ["ProfileLoading", "Pairing", "SignIn"],
  async visitStates({ server, user, partner, texts, openPhone, inspectState }) {
    await server.callApi(partner, "POST", "/unpair");
    const { page, setAirplaneMode, emitPush } = await openPhone();
    const inviteCode = page.getByRole("img", { name: /^Your code/ });
    const profileRequests = await suspendRequests(page, /\/me$/);
    const inviteRequests = await suspendRequests(page, /\/invites$/);
    await submitSignIn(page, texts.username, TEST_PASSWORD);
    await inspectState("profile, loading", "Sign out");
    profileRequests.failRequests();
    await inspectState("profile, failed", "Try again");
    await profileRequests.restoreRequests();
    await emitPush();

    await inspectState("pairing, loading", "Join");
    inviteRequests.failRequests();
    await inspectState("pairing, failed", "Try again");
    await setAirplaneMode(true);
    await inspectState("pairing, offline", "Join", "You’re offline");
    await inviteRequests.restoreRequests();
    await setAirplaneMode(false);
    await inspectState("pairing", "Share", inviteCode);
    await submitInviteCode(page, "AAAAAA");
    await inspectState("pairing, refused", "Join", "Code not found");
    await getButton(page, "Delete account").click();
    await inspectState("delete unpaired account", "Delete account", "Delete your account?");
    await getDialogButton(page, "Cancel").click();

    await server.purchasePremium(user);
    await submitInviteCode(page, (await server.callApi(partner, "POST", "/invites")).invite.code);
    await getButton(page, "Draw").waitFor();
    await server.callApi(partner, "POST", "/unpair");
    await inspectState("pairing, ended by the partner", "Join", getButton(page, "Subscription"));
    await server.callApi(user, "PUT", "/me/password", { currentPassword: TEST_PASSWORD, password: "a new password" });
    await inspectState("sign-in, session revoked", "Sign in", "Your password was changed");
  },
};
