import { suspendRequests } from "./faults";
import type { StateGroup } from "./state-group";
import { TEST_PASSWORD } from "../../../support/api-requests";
import { getDialogButton, submitForm, submitInviteCode, submitSignIn } from "../account";
import { getButton } from "../editor";

export const SIGNED_OUT_STATES: StateGroup = {
  name: "sign-in",
  routeNames: ["ServerSetup", "SignIn", "ChangeServer", "RecoverAccount", "CreateAccount", "RecoveryKey"],
  async visitStates({ server, texts, openPhone, inspectState }) {
    const { page } = await openPhone();
    // Without a server in its URL, the phone is a build that has no default server.
    await page.goto(server.appOrigin);
    await inspectState("server set-up", "Connect");
    await submitForm(page, { "Server address": "not an address" }, "Connect");
    await inspectState("server set-up, invalid", "Connect", page.getByRole("alert"));
    await submitForm(page, { "Server address": server.url }, "Connect");

    await inspectState("sign-in", "Sign in");
    await submitSignIn(page, texts.username, "wrong password");
    await inspectState("sign-in, refused", "Sign in", "Sign-in failed, try again");
    await getButton(page, "Change server").click();
    await inspectState("change server", "Connect");
    await getButton(page, "Back").click();

    await getButton(page, "Forgot password").click();
    await inspectState("account recovery", "Reset password");
    await submitForm(page, { "Recovery key": "ABCD" }, "Reset password");
    await inspectState("account recovery, invalid", "Reset password", page.getByRole("alert"));
    await getButton(page, "Back").click();
    await inspectState("discard changes", "Keep editing");
    await getDialogButton(page, "Discard").click();

    await getButton(page, "Create an account").click();
    await inspectState("new account", "Create account");
    await submitForm(page, { "Your name": texts.userName, Password: TEST_PASSWORD }, "Create account");
    await inspectState("new account, refused", "Create account", "That username is taken");
    await submitForm(page, { Username: "robin" }, "Create account");
    await inspectState("recovery key", "I’ve saved it");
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
