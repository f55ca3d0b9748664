import { API_LEVEL, PUSH_PATH } from "@lovesprig/core";
import { randomUUID } from "node:crypto";
import { expect, it, vi } from "vitest";

import {
  collectFrames,
  createAccount,
  createCouple,
  describeContract,
  expectError,
  INSTANT,
  setSubscription,
  WAIT_OPTIONS,
} from "./contract-support";

describeContract(() => {
  it("pairs two users and starts their plant", async () => {
    const { sender, recipient, couple, plant } = await createCouple();
    expect(couple).toEqual({
      id: expect.any(String),
      memberIds: expect.arrayContaining([sender.user.id, recipient.user.id]),
      partner: { id: recipient.user.id, displayName: "Mia", timeZone: "Asia/Tokyo", utcOffsetMinutes: 540 },
      premiumUntil: null,
      premiumPayerId: null,
      partnerSubscription: null,
      widgetStyle: "classic",
      status: "active",
      createdAt: INSTANT,
    });
    expect(plant).toEqual({
      name: null,
      health: 100,
      growthPoints: 0,
      stage: "seed",
      state: "healthy",
      streakDays: 0,
      streakExpiresAt: null,
      bestStreakDays: 0,
      potDesign: "classic",
      lastNoteAt: null,
      updatedAt: INSTANT,
    });
    expect(await sender.api.account.getProfile()).toEqual({
      user: { ...sender.user, coupleId: couple.id },
      couple,
      endedCoupleId: null,
      apiLevel: API_LEVEL,
    });
  });

  it("reports pairing and session errors", async () => {
    const { api } = await createAccount();
    await expectError(api.couple.redeemInvite((await api.couple.createInvite()).invite.code), 400, "SELF_PAIRING");
    await expectError(api.couple.redeemInvite("NOCODE2"), 404, "CODE_NOT_FOUND");
    await expectError(api.notes.listNotes(), 409, "NOT_PAIRED");
    await api.account.deleteSession();
    await expectError(api.account.getProfile(), 401, "UNAUTHORIZED");
  });

  it("needs premium for a widget style other than classic", async () => {
    const { sender } = await createCouple();
    await expectError(sender.api.couple.setWidgetStyle("dark"), 403, "PREMIUM_REQUIRED");
    expect((await sender.api.couple.setWidgetStyle("classic")).couple.widgetStyle).toBe("classic");
  });

  it("pushes a change of the widget style to the partner", async () => {
    const { sender, recipient } = await createCouple();
    await setSubscription(sender, 30);
    const pushToken = randomUUID();
    await recipient.api.account.setPushToken(pushToken);
    const pushes = await collectFrames(PUSH_PATH, pushToken);
    await sender.api.couple.setWidgetStyle("dark");
    await vi.waitFor(() => expect(pushes).toEqual([{ type: "ready" }, { type: "push" }]), WAIT_OPTIONS);
    expect((await recipient.api.account.getProfile()).couple.widgetStyle).toBe("dark");
  });
});
