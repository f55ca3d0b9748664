import { act, screen } from "@testing-library/react-native";

import { renderApp } from "@/test/support/render-app";
import { expectText, pressButton, queryButton } from "@/test/support/screen-actions";
import { createPairedDevice, type TestDevice } from "@/test/support/test-device";

const PREMIUM_UNTIL = "2027-03-01T20:00:00.000Z";

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2027-02-14T12:00:00Z") }));

async function openPaywall(device: TestDevice) {
  await renderApp(device);
  await pressButton("Settings");
  await pressButton("Subscription");
}

it("reports a refused purchase, then shows the renewal date after a granted one", async () => {
  const { device } = await createPairedDevice(({ state }) => (state.purchaseResult = "refused"));
  await openPaywall(device);
  await expectText("$2.99 a month");
  await pressButton("Subscribe");
  await expectText(/didn’t go through/);
  device.platform.state.purchaseResult = "granted";
  await pressButton("Subscribe");
  await expectText("Renews on Mar 16, 2027");
  expect(queryButton("Subscribe")).toBeNull();
});

it("completes a pending purchase when the app returns from checkout", async () => {
  const { database, user, device } = await createPairedDevice(({ state }) => (state.purchaseResult = "pending"));
  await openPaywall(device);
  await pressButton("Subscribe");
  await expectText(/^Waiting for your payment/);
  act(() => device.platform.state.isForeground.setValue(false));
  database.setSubscription(user, PREMIUM_UNTIL);
  act(() => device.platform.state.isForeground.setValue(true));
  await expectText("You’re subscribed");
});

it("shows the local end date when the provider reports a cancellation", async () => {
  const { database, user, device } = await createPairedDevice(({ state }) => state.timeZone.setValue("Asia/Tokyo"));
  database.setSubscription(user, PREMIUM_UNTIL);
  await openPaywall(device);
  await expectText("Renews on Mar 2, 2027");
  database.setSubscription(user, PREMIUM_UNTIL, false);
  await expectText("Ends on Mar 2, 2027");
});

it("withdraws the offer as soon as the partner pays", async () => {
  const { database, partner, device } = await createPairedDevice();
  await openPaywall(device);
  await expectText("Subscribe");
  database.setSubscription(partner, PREMIUM_UNTIL);
  await expectText("You both have Premium, thanks to Noah.");
  expect(queryButton("Subscribe")).toBeNull();
  expect(screen.queryByText(/^Manage|^To change your subscription/)).toBeNull();
});

it("says when the server has no offer, and restores nothing from an ended subscription", async () => {
  const { database, user, device } = await createPairedDevice();
  database.offer = null;
  database.setSubscription(user, "2027-02-01T00:00:00.000Z");
  await openPaywall(device);
  await expectText("Premium isn’t sold on this server");
  expect(queryButton("Subscribe")).toBeNull();
  await pressButton("Restore purchases");
  await expectText("No subscription found for this account");
});

it("restores a subscription whose event did not reach the device", async () => {
  const { database, user, device } = await createPairedDevice();
  await openPaywall(device);
  await expectText("Subscribe");
  database.subscriptionsByUserId.set(user.id, { premiumUntil: PREMIUM_UNTIL, willRenew: false, manageUrl: null });
  await pressButton("Restore purchases");
  await expectText("Ends on Mar 1, 2027");
  expect(queryButton("Manage")).toBeNull();
  expect(device.getData().profile?.couple?.premiumUntil).toBe(PREMIUM_UNTIL);
});

it("loads the offer on reconnection, and blocks buying while offline", async () => {
  const { device } = await createPairedDevice();
  device.platform.state.isOnline.setValue(false);
  await openPaywall(device);
  await expectText("You’re offline");
  act(() => device.platform.state.isOnline.setValue(true));
  expect(await screen.findByRole("button", { name: "Subscribe" })).toBeEnabled();
  act(() => device.platform.state.isOnline.setValue(false));
  expect(queryButton("Subscribe")).toBeDisabled();
});

it("offers a retry when the offer cannot be loaded", async () => {
  const { server, device } = await createPairedDevice();
  const removeFault = server.addFault({ route: "GET /billing/status", errorCode: "UNAVAILABLE" });
  await openPaywall(device);
  await expectText("Couldn’t load Premium");
  removeFault();
  await pressButton("Try again");
  await expectText("$2.99 a month");
});

it("shows the end date and the offer when the paying partner has cancelled", async () => {
  const { database, partner, device } = await createPairedDevice();
  database.setSubscription(partner, PREMIUM_UNTIL, false);
  await openPaywall(device);
  await expectText("Ends on Mar 1, 2027");
  await pressButton("Subscribe");
  await expectText("You’re subscribed");
  expect(screen.queryByText(/subscribes too/)).toBeNull();
});

it("warns the partner whose subscription lasts longer that both pay", async () => {
  const { database, user, partner, device } = await createPairedDevice();
  database.setSubscription(partner, PREMIUM_UNTIL);
  database.setSubscription(user, "2028-01-01T00:00:00.000Z");
  await openPaywall(device);
  await expectText(/subscribes too/);
});

it("remembers a pending payment after the screen has closed", async () => {
  const { device } = await createPairedDevice(({ state }) => (state.purchaseResult = "pending"));
  await openPaywall(device);
  await pressButton("Subscribe");
  await pressButton("Close");
  await pressButton("Subscription");
  await expectText("Reopen checkout");
});
