import { MAX_MEDIA_BYTES, PUSH_PATH, REALTIME_PATH } from "@lovesprig/core";
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";

import { ApiClient } from "@/services/api/ApiClient";
import { getSocketAddress } from "@/services/api/server-url";
import { InMemoryServer } from "@/test/fakes/InMemoryServer";
import { createDrawingPng } from "@/test/support/images";
import { createNodeNetwork } from "@/test/support/node-network";
import { startTestServer } from "@/test/support/test-server";

const STROKES = [{ color: "#E5322D", width: 12, points: [[0.25, 0.5]] }];
const INSTANT = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);
const WAIT_OPTIONS = { timeout: 20_000 };

const IMPLEMENTATIONS = {
  "in-memory server": async () => ({ network: new InMemoryServer(), stop: () => {} }),
  "real server": async () => {
    const server = await startTestServer();
    return { network: createNodeNetwork(server.url), stop: server.stop };
  },
};

// The app's unit tests are valid only while the in-memory server behaves like the real one.
describe.each(Object.entries(IMPLEMENTATIONS))("the %s, through the app's API client", (_name, startImplementation) => {
  let network, stop, renderBytes;

  beforeAll(async () => {
    ({ network, stop } = await startImplementation());
    renderBytes = new Uint8Array(await createDrawingPng());
  });
  afterAll(() => stop());

  const createClient = (token) =>
    new ApiClient({ fetch: network.fetch, getEndpoint: () => ({ serverUrl: network.url, token }) });
  const expectError = (request, status, code) => expect(request).rejects.toMatchObject({ status, code });

  async function createAccount() {
    const request = {
      username: randomUUID().slice(0, 13),
      password: "contract-password",
      displayName: "Mia",
      timeZone: "Asia/Tokyo",
    };
    const { token, user } = await createClient(null).createAccount(request);
    return { api: createClient(token), token, user };
  }

  async function createCouple() {
    const [sender, recipient] = [await createAccount(), await createAccount()];
    const { couple, plant } = await sender.api.redeemInvite((await recipient.api.createInvite()).invite.code);
    const createRequest = async () => {
      const { key } = await sender.api.uploadMedia(renderBytes, "image/png");
      return {
        id: randomUUID(),
        coupleId: couple.id,
        kind: "drawing",
        strokes: STROKES,
        texts: [],
        imageKey: null,
        renderKey: key,
      };
    };
    const sendNote = async () => (await sender.api.createNote(await createRequest())).note;
    return { sender, recipient, couple, plant, createRequest, sendNote };
  }

  async function collectFrames(path, token) {
    const frames = [];
    const socket = network.openSocket(getSocketAddress(network.url, path, token), {
      onMessage: (data) => frames.push(JSON.parse(data)),
      onClose: () => {},
    });
    onTestFinished(() => socket.close());
    await vi.waitFor(() => expect(frames).toEqual([{ type: "ready" }]), WAIT_OPTIONS);
    return frames;
  }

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
      lastNoteAt: null,
      updatedAt: INSTANT,
    });
    expect(await sender.api.getProfile()).toEqual({
      user: { ...sender.user, coupleId: couple.id },
      couple,
      endedCoupleId: null,
    });
  });

  it("reports pairing and session errors", async () => {
    const { api } = await createAccount();
    await expectError(api.redeemInvite((await api.createInvite()).invite.code), 400, "SELF_PAIRING");
    await expectError(api.redeemInvite("NOCODE2"), 404, "CODE_NOT_FOUND");
    await expectError(api.listNotes(), 409, "NOT_PAIRED");
    await api.deleteSession();
    await expectError(api.getProfile(), 401, "UNAUTHORIZED");
  });

  it("stores a repeated note once, with one event and one push", async () => {
    const { sender, recipient, createRequest } = await createCouple();
    const pushToken = randomUUID();
    await recipient.api.setPushToken(pushToken);
    const [events, pushes] = [
      await collectFrames(REALTIME_PATH, recipient.token),
      await collectFrames(PUSH_PATH, pushToken),
    ];
    const { strokes, ...fields } = await createRequest();
    const response = await sender.api.createNote({ ...fields, strokes });
    expect(await sender.api.createNote({ ...fields, strokes })).toEqual(response);
    const { note, plant } = response;
    expect(note).toEqual({
      ...fields,
      senderId: sender.user.id,
      backgroundStyle: "plain",
      description: null,
      seenAt: null,
      liked: false,
      createdAt: INSTANT,
      deletedAt: null,
    });
    expect(plant).toMatchObject({ growthPoints: 20, streakDays: 1 });
    expect(await recipient.api.getLatestNotes()).toEqual({ ownNote: null, note });
    expect(await recipient.api.getNote(note.id)).toEqual({ note: { ...note, strokes } });
    expect(await recipient.api.downloadMedia(note.renderKey)).toEqual(renderBytes);

    // Frames are ordered, so a duplicate would precede those of the dissolution.
    await sender.api.dissolveCouple(fields.coupleId);
    await vi.waitFor(() => {
      expect(events.map(({ type }) => type)).toEqual(["ready", "note.created", "plant.updated", "couple.dissolved"]);
      expect(pushes).toEqual([{ type: "ready" }, { type: "push" }, { type: "push" }]);
    }, WAIT_OPTIONS);
  });

  it("reports the note errors that the outbox distinguishes", async () => {
    const { sender, recipient, createRequest } = await createCouple();
    const request = await createRequest();
    await expectError(sender.api.createNote({ ...request, coupleId: randomUUID() }), 409, "COUPLE_MISMATCH");
    await expectError(sender.api.createNote({ ...request, strokes: [] }), 400, "VALIDATION_FAILED");
    await sender.api.createNote(request);
    await expectError(sender.api.createNote({ ...request, id: randomUUID() }), 422, "MEDIA_NOT_FOUND");
    await expectError(recipient.api.createNote(request), 409, "NOTE_ID_CONFLICT");
    await expectError(
      sender.api.uploadMedia(new Uint8Array(MAX_MEDIA_BYTES + 1), "image/png"),
      413,
      "PAYLOAD_TOO_LARGE",
    );
  });

  it("catches up on reactions and deletions, oldest change first", async () => {
    const { sender, recipient, sendNote } = await createCouple();
    const [firstNote, secondNote] = [await sendNote(), await sendNote()];
    const { syncCursor, ...page } = await recipient.api.listNotes();
    expect(page).toEqual({ notes: [secondNote, firstNote], nextPageToken: null, lockedNoteCount: 0 });
    await expectError(sender.api.updateNote(secondNote.id, { liked: true }), 403, "NOT_RECIPIENT");
    await expectError(recipient.api.deleteNote(firstNote.id), 403, "NOT_SENDER");
    await recipient.api.updateNote(secondNote.id, { seen: true, liked: true });
    await sender.api.deleteNote(firstNote.id);

    const changes = await recipient.api.listNoteChanges(syncCursor);
    expect(changes.notes).toEqual([
      { ...secondNote, seenAt: INSTANT, liked: true },
      { id: firstNote.id, deletedAt: INSTANT },
    ]);
    expect(await recipient.api.listNoteChanges(changes.syncCursor)).toEqual({
      notes: [],
      syncCursor: changes.syncCursor,
      hasMore: false,
      historyStart: expect.any(String),
      lockedNoteCount: 0,
    });
    await expectError(recipient.api.getNote(firstNote.id), 404, "NOT_FOUND");
    await expectError((await createCouple()).sender.api.listNoteChanges(changes.syncCursor), 400, "VALIDATION_FAILED");
  });

  it("creates, updates and deletes a milestone idempotently", async () => {
    const { sender, recipient, couple } = await createCouple();
    const request = { id: randomUUID(), title: " First date ", date: "2024-02-29", remindYearly: true };
    await sender.api.createMilestone(request);
    await sender.api.createMilestone(request);
    await recipient.api.updateMilestone(request.id, { ...request, date: "2024-03-01" });
    expect((await sender.api.listMilestones()).milestones).toEqual([
      {
        ...request,
        title: "First date",
        date: "2024-03-01",
        coupleId: couple.id,
        createdBy: sender.user.id,
        createdAt: INSTANT,
      },
    ]);
    await sender.api.deleteMilestone(request.id);
    await sender.api.deleteMilestone(request.id);
    await expectError(sender.api.updateMilestone(request.id, request), 404, "NOT_FOUND");
  });

  it("needs premium for a widget style other than classic", async () => {
    const { sender } = await createCouple();
    await expectError(sender.api.setWidgetStyle("dark"), 403, "PREMIUM_REQUIRED");
    expect((await sender.api.setWidgetStyle("classic")).couple.widgetStyle).toBe("classic");
  });
});
