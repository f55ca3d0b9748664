import type { BillingStatus } from "@lovesprig/core";
import { Linking } from "react-native";

import { createBilling } from "./billing";

const OFFER = { priceLabel: "$2.99 a month", checkoutUrl: "https://billing.example/checkout?user=1" };
const SUBSCRIPTION = {
  premiumUntil: "2027-07-01T00:00:00.000Z",
  willRenew: true,
  manageUrl: "https://billing.example/1",
};

function createTestBilling(status: Partial<BillingStatus>) {
  return createBilling(
    { getBillingStatus: async () => ({ offer: null, subscription: null, ...status }) },
    { getNow: () => new Date("2027-06-01T00:00:00Z") },
  );
}

beforeEach(() => jest.clearAllMocks());

it("opens the checkout page and leaves the purchase pending", async () => {
  const billing = createTestBilling({ offer: OFFER });
  expect(await billing.getOffer()).toEqual(OFFER);
  expect(await billing.purchaseSubscription()).toBe("pending");
  expect(Linking.openURL).toHaveBeenCalledWith(OFFER.checkoutUrl);
});

it("refuses a purchase when the server has no offer", async () => {
  expect(await createTestBilling({}).purchaseSubscription()).toBe("refused");
});

it.each(["http://billing.example", "tel:5550100"])("does not open the checkout URL %s", async (checkoutUrl) => {
  await expect(createTestBilling({ offer: { ...OFFER, checkoutUrl } }).purchaseSubscription()).rejects.toThrow("HTTPS");
  expect(Linking.openURL).not.toHaveBeenCalled();
});

it.each([
  ["an active", SUBSCRIPTION, true],
  ["a lapsed", { ...SUBSCRIPTION, premiumUntil: "2027-05-01T00:00:00.000Z" }, false],
  ["no", null, false],
])("reports %s subscription on restore", async (_state, subscription, isActive) => {
  const billing = createTestBilling({ subscription });
  expect(await billing.restorePurchases()).toBe(isActive);
  expect(await billing.getStatus()).toEqual(subscription);
});

it("opens the management page, and rejects when there is none", async () => {
  await createTestBilling({ subscription: SUBSCRIPTION }).manageSubscription();
  expect(Linking.openURL).toHaveBeenCalledWith(SUBSCRIPTION.manageUrl);
  await expect(createTestBilling({}).manageSubscription()).rejects.toThrow("HTTPS");
});
