import { expect, it } from "vitest";

import { createCouple, describeContract, setSubscription } from "./contract-support";

describeContract(() => {
  it("names the member whose subscription ends last as the payer", async () => {
    const { sender, recipient } = await createCouple();
    await setSubscription(recipient, 10);
    const premiumUntil = await setSubscription(sender, 20);
    for (const { api } of [sender, recipient])
      expect((await api.account.getProfile()).couple).toMatchObject({ premiumUntil, premiumPayerId: sender.user.id });
    expect((await sender.api.premium.getBillingStatus()).subscription).toMatchObject({ premiumUntil, willRenew: true });
  });

  it("reports an expired subscription as none", async () => {
    const { sender, recipient } = await createCouple();
    await setSubscription(sender, -1);
    expect((await sender.api.premium.getBillingStatus()).subscription).toBeNull();
    expect((await recipient.api.account.getProfile()).couple).toMatchObject({
      premiumUntil: null,
      premiumPayerId: null,
      partnerSubscription: null,
    });
  });
});
