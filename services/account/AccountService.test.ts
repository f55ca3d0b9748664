import { canonicalizeCode, MINUTE_MS, SECOND_MS, SOCKET_CLOSE_CODES } from "@lovesprig/core";

import { NetworkError } from "@/services/errors/errors";
import { openPushSocket } from "@/services/realtime/push-socket";
import { SIGNED_OUT_SNAPSHOT } from "@/services/storage/widget-snapshot";
import { InMemoryServer } from "@/test/fakes/InMemoryServer";
import { createDraft, createPairedDevice, TestDevice } from "@/test/support/test-device";

import { formatInvitation } from "./shared-messages";

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2027-06-01T12:00:00Z") }));

describe("signed out", () => {
  it("times out a slow sign-in after 10 s", async () => {
    const server = new InMemoryServer();
    server.addFault({ route: "POST /auth/session", delayMs: Infinity });
    const handleError = jest.fn();
    new TestDevice(server).signIn("mia").catch(handleError);
    await advanceTime(10 * SECOND_MS - 1);
    expect(handleError).not.toHaveBeenCalled();
    await advanceTime(1);
    expect(handleError).toHaveBeenCalledWith(expect.any(NetworkError));
  });

  it.each([
    [" Lovesprig.Example/ ", "changed"],
    ["HTTPS://lovesprig.example:443/health?x=1", "changed"],
    [formatInvitation({ code: "KB27AC", serverUrl: "https://lovesprig.example" }, true), "changed"],
    [formatInvitation({ code: "KB27AC", serverUrl: "https://lovesprig.example" }, false), "changed"],
    ["“lovesprig。example”. ", "changed"],
    ["http://lovesprig.example", "insecure"],
    ["other.example", "unreachable"],
    ["ftp://lovesprig.example", "invalid"],
    ["mia@lovesprig.example", "invalid"],
    ["my server", "invalid"],
    ["", "invalid"],
  ])("treats the server address %j as %s", async (input, expectedResult) => {
    const server = new InMemoryServer();
    const device = new TestDevice(server, (platform) => (platform.defaultServerUrl = null));
    expect(await device.services.account.changeServer(input)).toBe(expectedResult);
    await device.restartApp();
    expect(device.services.serverUrl.getValue()).toBe(expectedResult === "changed" ? server.url : null);
  });

  it("keeps a new account's recovery key across a restart until it is confirmed", async () => {
    const device = new TestDevice(new InMemoryServer());
    await device.services.account.createAccount({ username: "mia", password: "long-enough", displayName: "Mia" });
    await device.restartApp();
    const { unconfirmedRecoveryKey } = device.services.session.getValue();
    expect(canonicalizeCode(unconfirmedRecoveryKey)).toHaveLength(24);
    await device.services.account.confirmRecoveryKey();
    expect([...device.platform.secureStorage.items.values()].join()).not.toContain(unconfirmedRecoveryKey);
  });
});

describe("a device that holds a couple's data", () => {
  let server, database, user, partner, device, privateValues, unsentNoteId;

  /** Everything that the device stores or displays outside the app. */
  function serializeDevice() {
    const { storage, documentFiles, cacheFiles, notifications, state } = device.platform;
    const files = [...documentFiles.files, ...cacheFiles.files].map(([path, content]) => path + content.toString());
    const queries = device.services.queryClient
      .getQueryCache()
      .getAll()
      .map((query) => query.state.data);
    return JSON.stringify([
      [...storage.items],
      files,
      [...state.temporaryFiles.keys()],
      queries,
      [...notifications.scheduled],
      [...notifications.presentedIdentifiers],
      state.widgetSnapshots.at(-1),
    ]);
  }

  const listRemainingValues = () => privateValues.filter((value) => serializeDevice().includes(value));

  beforeEach(async () => {
    ({ server, database, user, partner, device } = await createPairedDevice());
    const note = database.createNote(partner, { description: "received text" });
    database.saveMilestone(partner, { title: "Wedding day", date: "2020-09-12", remindYearly: true });
    server.addFault({ route: "POST /notes", count: 1, errorCode: "QUOTA_EXCEEDED" });
    unsentNoteId = await device.sendNote({ description: "unsent text" });
    await device.getScope().drafts.saveDraft(createDraft({ description: "draft text" }));
    await advanceTime();
    device.platform.state.temporaryFiles.set("file:///picked.jpg", Uint8Array.of(1));
    privateValues = [
      "picked.jpg",
      note.id,
      partner.displayName,
      "received text",
      "Wedding day",
      "unsent text",
      "draft text",
    ];
    expect(listRemainingValues()).toEqual(privateValues);
  });

  it("is cleared by sign-out, which revokes the session", async () => {
    await device.services.account.signOut();
    await advanceTime();
    expect(listRemainingValues()).toEqual([]);
    expect(device.platform.secureStorage.items.size).toBe(0);
    expect(device.platform.state.widgetSnapshots.at(-1)).toEqual(SIGNED_OUT_SNAPSHOT);
    expect(device.platform.state).toMatchObject({
      widgetCredential: null,
      backgroundSettings: { isPeriodicSyncEnabled: false, pushAddress: null },
    });
    expect(database.sessionsByToken.size).toBe(0);
    expect(server.connections.size).toBe(0);
  });

  it("is cleared by an offline sign-out, and revokes the session at the next connection", async () => {
    device.platform.state.isOnline.setValue(false);
    await device.services.account.signOut();
    expect(listRemainingValues()).toEqual([]);
    await device.restartApp();
    expect(database.sessionsByToken.size).toBe(1);
    device.platform.state.isOnline.setValue(true);
    await advanceTime();
    expect(database.sessionsByToken.size).toBe(0);
    expect(device.platform.secureStorage.items.size).toBe(0);
  });

  it("keeps unsent notes when a session is revoked after an account deletion failed offline", async () => {
    device.platform.state.isOnline.setValue(false);
    await expect(device.services.account.deleteAccount()).rejects.toThrow(NetworkError);
    database.revokeSessions(user);
    device.platform.state.isOnline.setValue(true);
    await advanceTime();
    expect(listRemainingValues()).toEqual(["unsent text", "draft text"]);
  });

  it("has a notice after sign-in when the partner unpaired in between", async () => {
    await device.services.account.signOut();
    database.dissolveCouple(partner);
    await device.signIn(user.username);
    expect(device.services.preferences.getValue().hasDissolutionNotice).toBe(true);
  });

  it("ends a couple again that a restored database brings back", async () => {
    const { coupleId } = user;
    database.dissolveCouple(partner);
    await advanceTime();
    await device.services.account.signOut();
    user.coupleId = partner.coupleId = coupleId;
    database.endedCoupleIdByUser.clear();
    await device.signIn(user.username);
    expect(partner.coupleId).toBeNull();
    expect(listRemainingValues()).toEqual([]);
  });

  it("registers its tokens again when the server rejects its cursor", async () => {
    const session = database.sessionsByToken.get(device.services.session.getValue().token);
    session.pushToken = null;
    database.getCoupleRecord(user).revision = 0;
    await device.services.sync.runBackgroundSync();
    expect([...database.sessionsByToken.values()]).toMatchObject([{ pushToken: expect.any(String) }]);
    expect(server.countRequests("POST /me/widget-token")).toBe(2);
  });

  it.each([
    ["unpairs", () => database.dissolveCouple(user), []],
    [
      "recovers the account",
      () => {
        database.revokeSessions(user);
        for (const connection of server.connections) connection.disconnect(SOCKET_CLOSE_CODES.revoked);
      },
      ["unsent text", "draft text"],
    ],
  ])("follows at once, while closed, when the user %s on another phone", async (_action, runAction, expectedValues) => {
    const { platform } = device;
    platform.state.isForeground.setValue(false);
    const socket = openPushSocket(platform, platform.state.backgroundSettings.pushAddress, platform.emitPush);
    await advanceTime();
    runAction();
    await advanceTime();
    socket.close();
    expect(listRemainingValues()).toEqual(expectedValues);
  });

  it("drops responses that are in flight during sign-out", async () => {
    for (const route of ["GET /notes", "GET /media/:id"]) server.addFault({ route, delayMs: SECOND_MS });
    privateValues.push(database.createNote(partner).id);
    await advanceTime(500);
    await device.services.account.signOut();
    await advanceTime(MINUTE_MS);
    expect(listRemainingValues()).toEqual([]);
  });

  it("is cleared by account deletion", async () => {
    await device.services.account.deleteAccount();
    await advanceTime(MINUTE_MS);
    expect(listRemainingValues()).toEqual([]);
    expect(device.services.sessionEndReason.getValue()).toBeNull();
  });

  it.each([
    ["the next sync", ({ sync }) => sync.syncDevice()],
    ["a second attempt", ({ account }) => account.deleteAccount()],
  ])("is cleared by %s when the response to account deletion is lost", async (_description, runNextStep) => {
    server.addFault({ route: "DELETE /account", count: 1, dropsResponse: true });
    await expect(device.services.account.deleteAccount()).rejects.toThrow(NetworkError);
    await runNextStep(device.services);
    await advanceTime();
    expect(listRemainingValues()).toEqual([]);
    expect(device.services.session.getValue()).toBeNull();
  });

  it("is cleared by unpairing, without a notice", async () => {
    await device.services.couple.dissolveCouple(user.coupleId);
    await advanceTime();
    expect(listRemainingValues()).toEqual([]);
    expect(device.services.preferences.getValue().hasDissolutionNotice).toBe(false);
  });

  it("is cleared, with a notice, when it learns at its next start that the partner unpaired", async () => {
    device.platform.state.isForeground.setValue(false);
    database.dissolveCouple(partner);
    await device.restartApp();
    await device.services.sync.runBackgroundSync();
    expect(listRemainingValues()).toEqual([]);
    expect(device.services.preferences.getValue().hasDissolutionNotice).toBe(true);
  });

  describe("after a 401", () => {
    beforeEach(async () => {
      database.revokeSessions(user);
      for (const connection of server.connections) connection.disconnect(SOCKET_CLOSE_CODES.revoked);
      await advanceTime();
    });

    it("keeps only the outbox and the draft, for the same user's next sign-in", async () => {
      expect(device.services.session.getValue()).toBeNull();
      await device.restartApp();
      expect(listRemainingValues()).toEqual(["unsent text", "draft text"]);
      await device.signIn(user.username);
      await device.getScope().outbox.retryEntry(unsentNoteId);
      await advanceTime();
      expect(database.listNotes(user)[0].id).toBe(unsentNoteId);
      expect(await device.getScope().drafts.loadDraft("drawing")).toMatchObject({ description: "draft text" });
    });

    it("deletes those too when another user signs in", async () => {
      await device.signIn("alex");
      expect(listRemainingValues()).toEqual([]);
    });
  });
});
