import { suspendRequests } from "./faults";
import type { StateGroup } from "./state-group";
import { getDialogButton, getHeading, pressRow, submitForm } from "../account";
import { getButton } from "../editor";
import { createMilestone } from "../garden";

const BILLING_STATUS_PATTERN = /\/billing\/status$/;

export const SETTINGS_STATES: StateGroup = {
  name: "settings",
  routeNames: [
    "Settings",
    "DisplayName",
    "Language",
    "ChangePassword",
    "ReplaceRecoveryKey",
    "WidgetGuide",
    "WidgetStyle",
  ],
  async visitStates({ server, user, partner, texts, openPhone, inspectState }) {
    await server.sendNote(partner);
    await createMilestone(server, user, { title: texts.milestoneTitle, date: "2031-06-09" });
    const { page, updateSettings } = await openPhone({ account: user, supportsWidgetPinning: true });
    await getButton(page, "Settings").click();
    await inspectState("Settings", "Delete account");

    for (const [rowTitle, mainAction] of [
      ["Your name", "Save"],
      ["Change password", "Save password"],
      ["New recovery key", "Make a new key"],
      ["Add widgets", "Add “Latest note”"],
    ] as const) {
      await pressRow(page, rowTitle);
      await inspectState(rowTitle, mainAction);
      await getButton(page, "Back").click();
    }
    await pressRow(page, "Language");
    await inspectState("language", page.getByRole("radio", { name: "Português (Brasil)" }));
    await getButton(page, "Back").click();
    await pressRow(page, "Change password");
    await submitForm(page, {}, "Save password");
    await inspectState("Change password, invalid", "Save password", page.getByRole("alert"));
    await getButton(page, "Back").click();
    await pressRow(page, "Widget style");
    await inspectState("widget style", page.getByRole("radio", { name: "Pastel" }));
    await page.getByRole("radio", { name: "Pastel" }).click();
    await inspectState("widget style, locked", "Unlock with Premium");
    await getButton(page, "Back").click();

    await pressRow(page, "Export notes");
    await inspectState("export", "Export");
    const exportRequests = await suspendRequests(page, /\/export\b/);
    await getDialogButton(page, "Export").click();
    await inspectState("export, downloading", "Stop");
    exportRequests.failRequests();
    await inspectState("export, failed", "Export", page.getByRole("alert"));
    await exportRequests.restoreRequests();
    await getDialogButton(page, "Export").click();
    await inspectState("export, ready", "Share");
    await getDialogButton(page, "Close").click();

    await server.purchasePremium(user);
    for (const [rowTitle, expectedText] of [
      ["Sign out", "Sign out?"],
      ["Unpair", "Your subscription stays with you"],
      ["Delete account", "Your subscription keeps renewing"],
    ] as const) {
      await pressRow(page, rowTitle);
      await inspectState(rowTitle, rowTitle, expectedText);
      await getDialogButton(page, "Cancel").click();
    }
    await getHeading(page, "Notifications").scrollIntoViewIfNeeded();
    await updateSettings({ isAirplaneMode: true, isNotificationPermissionDenied: true, supportsInstantDelivery: true });
    await inspectState("Settings, offline", page.getByRole("button", { name: "Enable notifications" }));
    await page.getByRole("switch", { name: "New notes" }).click();
    // The toast is not awaited: on a slow machine it can expire first.
    await inspectState("toast", "Back");
  },
};

export const PAYWALL_STATES: StateGroup = {
  name: "paywall",
  routeNames: ["Paywall"],
  async visitStates({ server, user, partner, openPhone, inspectState }) {
    const { page, setAirplaneMode, updateSettings, emitPush } = await openPhone({ account: user });
    const requests = await suspendRequests(page, BILLING_STATUS_PATTERN);
    await getButton(page, "Settings").click();
    await pressRow(page, "Subscription");
    await inspectState("Paywall, loading", "Close");
    requests.failRequests();
    await inspectState("Paywall, failed", "Try again");
    await setAirplaneMode(true);
    await inspectState("Paywall, offline", "Close", "Reconnect to subscribe");
    await requests.restoreRequests();

    await page.route(BILLING_STATUS_PATTERN, (route) => route.fulfill({ json: { offer: null, subscription: null } }));
    await setAirplaneMode(false);
    await inspectState("Paywall, no offer", "Restore purchases", "Premium isn’t sold");
    await page.unroute(BILLING_STATUS_PATTERN);
    await emitPush();
    await inspectState("Paywall", "Subscribe");
    await setAirplaneMode(true);
    await inspectState("Paywall, offline with an offer", "Restore purchases", "Reconnect to subscribe");

    await updateSettings({ isAirplaneMode: false, purchaseResult: "refused" });
    await getButton(page, "Subscribe").click();
    await inspectState("Paywall, refused", "Subscribe", "The purchase didn’t go through");
    await updateSettings({ purchaseResult: "pending" });
    await getButton(page, "Subscribe").click();
    await inspectState("Paywall, pending", "Reopen checkout");

    await server.purchasePremium(partner, 60);
    await inspectState("Paywall, partner pays", "Close", "Your partner already pays");
    await server.purchasePremium(user, 30);
    await inspectState("Paywall, both pay", "Manage or cancel", "Your partner subscribes too");
    await server.purchasePremium(user, 90);
    await inspectState("Paywall, subscribed", "Manage or cancel", /^Renews on Dec/);
    await getButton(page, "Manage or cancel").click();
    await inspectState("Paywall, cancelled", "Manage subscription");
  },
};
