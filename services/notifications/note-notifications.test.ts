import { applyReaction, MINUTE_MS } from "@lovesprig/core";

import { parseAppLink } from "@/services/navigation/app-links";
import { openPushSocket } from "@/services/realtime/push-socket";
import { createPairedDevice, TestDevice } from "@/test/support/test-device";

let server, database, user, partner, device;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const setForeground = (isForeground, { platform } = device) => platform.state.isForeground.setValue(isForeground);

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, database, user, partner, device } = await createPairedDevice());
  await advanceTime();
});

describe("note notifications", () => {
  it("isolates a right-to-left name from its sentence", async () => {
    setForeground(false);
    partner.displayName = "ليلى";
    database.createNote(partner);
    await device.platform.emitPush();
    expect(device.platform.notifications.history[0].title).toBe("\u200e\u2068ليلى\u2069 sent you a note");
  });

  it("alerts once per note, however many paths report it, and groups them without their content", async () => {
    setForeground(false);
    const socket = openPushSocket(
      device.platform,
      device.platform.state.backgroundSettings.pushAddress,
      device.platform.emitPush,
    );
    const { id } = database.createNote(partner, { description: "secret" });
    await advanceTime();
    for (const fields of [{ kind: "photo" }, { replyToId: id }]) {
      database.createNote(partner, fields);
      await advanceTime();
    }

    await Promise.all([device.platform.emitPush(), device.services.sync.runBackgroundSync()]);
    await device.restartApp();
    await device.services.sync.runBackgroundSync();
    socket.close();

    const { history, presentedIdentifiers } = device.platform.notifications;
    expect(history.map(({ title, body, url, isSilent }) => [title, body, parseAppLink(url), isSilent])).toEqual([
      ["Noah sent you a note", "It’s a drawing. Tap to open it.", { target: "note", noteId: id }, undefined],
      ["Noah sent you 2 notes", "The latest is a photo. Tap to see them.", { target: "home" }, undefined],
      ["Noah sent you 3 notes", "The latest is a reply. Tap to see them.", { target: "home" }, undefined],
    ]);
    expect([...presentedIdentifiers]).toEqual([history[2].identifier]);
    expect(JSON.stringify(history)).not.toContain("secret");
  });

  it("raises none for notes that arrived in the foreground, or for the user's own", async () => {
    database.createNote(partner);
    await advanceTime();
    setForeground(false);
    database.createNote(user);
    await device.platform.emitPush();
    expect(device.listNoteIds()).toHaveLength(2);
    expect(device.platform.notifications.history).toEqual([]);
  });

  it("raises none for old notes on a new sign-in", async () => {
    database.createNote(partner);
    await device.services.account.signOut();
    setForeground(false);
    await device.signIn(user.username);
    expect(device.listNoteIds()).toHaveLength(1);
    expect(device.platform.notifications.history).toEqual([]);
  });

  it("raises one for the first note of a partner who joined while the app was closed", async () => {
    const inviterDevice = await new TestDevice(
      server,
      ({ notifications }) => (notifications.permission.isGranted = true),
    ).signIn("alex");
    setForeground(false, inviterDevice);
    const invitee = database.findOrCreateUser("sam");
    database.createCouple(database.findOrCreateUser("alex"), invitee);
    database.createNote(invitee);
    await inviterDevice.services.sync.runBackgroundSync();
    expect(inviterDevice.platform.notifications.history).toMatchObject([{ title: "Sam sent you a note" }]);
  });

  it("updates the widget without a notification when notifyNotes is off", async () => {
    user.notifyNotes = false;
    setForeground(false);
    const note = database.createNote(partner);
    await device.platform.emitPush();
    expect(device.platform.notifications.history).toEqual([]);
    expect(device.platform.state.widgetSnapshots.at(-1).noteId).toBe(note.id);
  });

  it("dismisses the notification of a deleted note", async () => {
    setForeground(false);
    const [keptNote, deletedNote] = [database.createNote(partner), database.createNote(partner)];
    await device.platform.emitPush();
    database.deleteNote(partner, deletedNote.id);
    await device.platform.emitPush();
    expect([...device.platform.notifications.presentedIdentifiers]).toEqual([`note:${keptNote.id}`]);
    expect(device.platform.notifications.history.at(-1).isSilent).toBe(true);
  });
});

describe("reaction notifications", () => {
  async function reactToNote({ id }, reaction) {
    await advanceTime(MINUTE_MS);
    database.replaceNote(partner, applyReaction(database.getNoteRecord(partner, id).note, reaction, new Date()));
    await device.platform.emitPush();
  }

  it("announces a first heart and each comment once, grouped and without the text", async () => {
    const [drawing, photo] = [database.createNote(user), database.createNote(user, { kind: "photo" })];
    setForeground(false);
    for (const reaction of [{ seen: true }, { liked: true }, { liked: false }, { liked: true }, { comment: "secret" }])
      await reactToNote(drawing, reaction);
    await reactToNote(photo, { liked: true });
    await device.restartApp();
    await device.services.sync.runBackgroundSync();

    const { history, presentedIdentifiers } = device.platform.notifications;
    expect(history.map(({ title, body, url }) => [title, body, parseAppLink(url).noteId])).toEqual([
      ["Noah hearted your drawing", "Tap to open it", drawing.id],
      ["Noah commented on your drawing", "Tap to open it", drawing.id],
      ["Noah hearted your photo", "And reacted to 1 more note", photo.id],
    ]);
    expect(presentedIdentifiers.size).toBe(1);
    setForeground(true);
    await advanceTime();
    expect(presentedIdentifiers.size).toBe(0);
  });

  it("raises none in the foreground, with notifyNotes off, or on a new sign-in", async () => {
    const note = database.createNote(user);
    await reactToNote(note, { comment: "one" });
    setForeground(false);
    user.notifyNotes = false;
    await reactToNote(note, { comment: "two" });
    user.notifyNotes = true;
    await device.platform.emitPush();
    await device.services.account.signOut();
    await device.signIn(user.username);
    expect(device.platform.notifications.history).toEqual([]);
  });
});

describe("push registration", () => {
  it("never prompts by itself; without permission, notes still arrive in the open app", async () => {
    const inviteeDevice = new TestDevice(server);
    await inviteeDevice.services.account.signIn({ username: "alex", password: "any-password" });
    const { notifications, state } = inviteeDevice.platform;
    const inviter = database.findOrCreateUser("sam");
    database.createCouple(inviter, database.findOrCreateUser("alex"));
    await advanceTime();
    const note = database.createNote(inviter);
    await advanceTime(MINUTE_MS);
    expect(notifications.promptCount).toBe(0);
    expect(state.backgroundSettings.pushAddress).toBeNull();
    expect(inviteeDevice.listNoteIds()).toEqual([note.id]);
  });

  it("follows a permission change in the system settings", async () => {
    const getServerToken = () => database.sessionsByToken.get(device.services.session.getValue().token).pushToken;
    device.platform.notifications.permission = { isGranted: false, canAskAgain: false };
    await device.services.sync.runBackgroundSync();
    expect(getServerToken()).toBeNull();
    device.platform.notifications.permission = { isGranted: true, canAskAgain: true };
    await device.services.sync.runBackgroundSync();
    expect(device.platform.state.backgroundSettings.pushAddress).toEqual({
      url: "wss://lovesprig.example/ws/push",
      token: getServerToken(),
    });
  });
});
