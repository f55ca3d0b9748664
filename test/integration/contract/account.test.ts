import { API_LEVEL, healthSchema } from "@lovesprig/core";
import { expect, it } from "vitest";

import { createAccount, createClient, createCouple, describeContract, expectError } from "./contract-support";

describeContract(() => {
  const expectSessionEnd = (api, reason) =>
    expect(api.account.getProfile()).rejects.toMatchObject({ code: "UNAUTHORIZED", reason });

  it("reports its health and API level", async () => {
    const api = createClient(null);
    expect(await api.checkHealth()).toBe(true);
    expect(await api.fetchJson(healthSchema, "GET", "/health", { apiLevel: API_LEVEL })).toMatchObject({
      apiLevel: API_LEVEL,
    });
  });

  it("changes only the given fields of the user", async () => {
    const { api, user } = await createAccount();
    expect(await api.account.updateUser({ displayName: " Mimi ", notifyPlant: false })).toEqual({
      user: { ...user, displayName: "Mimi", notifyPlant: false },
    });
    await expectError(api.account.updateUser({ timeZone: "Mars/Olympus" }), 400, "VALIDATION_FAILED");
  });

  it("ends the other sessions on a password change", async () => {
    const { api, user, password } = await createAccount();
    const { token } = await createClient(null).account.createSession({ username: user.username, password });
    await api.account.changePassword({ currentPassword: password, password: "second-password" });
    await expectSessionEnd(createClient(token), "passwordChanged");
    expect((await api.account.getProfile()).user).toEqual(user);
  });

  it("recovers an account with a replaced key, and ends its sessions", async () => {
    const { api, user, password } = await createAccount();
    const { recoveryKey } = await api.account.replaceRecoveryKey(password);
    expect(recoveryKey).toMatch(/^(\w{4}-){5}\w{4}$/);
    const session = await createClient(null).account.recoverAccount({ username: user.username, recoveryKey, password });
    expect(session.user).toEqual(user);
    await expectSessionEnd(api, "passwordChanged");
  });

  it("lists the sessions, and ends one by its id", async () => {
    const { api, user, password } = await createAccount();
    const request = { username: user.username, password, deviceName: "Pixel 9" };
    const { token } = await createClient(null).account.createSession(request);
    const { sessions } = await api.account.listSessions();
    expect(sessions).toMatchObject([
      { deviceName: null, isCurrent: true },
      { deviceName: "Pixel 9", isCurrent: false },
    ]);
    await expectError((await createAccount()).api.account.revokeSession(sessions[1].id), 404, "NOT_FOUND");
    await api.account.revokeSession(sessions[1].id);
    await expectSessionEnd(createClient(token), "signedOut");
  });

  it("issues a widget token that is no session token", async () => {
    const { widgetToken } = await (await createAccount()).api.account.createWidgetToken();
    await expectSessionEnd(createClient(widgetToken), null);
  });

  it("ends the session and the couple of a deleted account", async () => {
    const { sender, recipient, couple } = await createCouple();
    await sender.api.account.deleteAccount();
    await expectSessionEnd(sender.api, "accountDeleted");
    expect(await recipient.api.account.getProfile()).toMatchObject({ couple: null, endedCoupleId: couple.id });
  });
});
