import { createEmptyContent, MAX_MEDIA_BYTES, pickContentSummary, PUSH_PATH, REALTIME_PATH } from "@lovesprig/core";
import { randomUUID } from "node:crypto";
import { expect, it, vi } from "vitest";

import {
  collectFrames,
  createCouple,
  describeContract,
  expectError,
  getRenderBytes,
  INSTANT,
  WAIT_OPTIONS,
} from "./contract-support";

describeContract(() => {
  it("stores a repeated note once, with one event and one push", async () => {
    const { sender, recipient, createRequest } = await createCouple();
    const pushToken = randomUUID();
    await recipient.api.account.setPushToken(pushToken);
    const [events, pushes] = [
      await collectFrames(REALTIME_PATH, recipient.token),
      await collectFrames(PUSH_PATH, pushToken),
    ];
    const { strokes, ...fields } = await createRequest();
    const response = await sender.api.notes.createNote({ ...fields, strokes });
    expect(await sender.api.notes.createNote({ ...fields, strokes })).toEqual(response);
    const { note, plant } = response;
    expect(note).toEqual({
      ...pickContentSummary(createEmptyContent("drawing")),
      contentVersion: 1,
      ...fields,
      senderId: sender.user.id,
      backgroundStyle: "plain",
      description: null,
      seenAt: null,
      liked: false,
      likedAt: null,
      comment: null,
      commentedAt: null,
      replyToId: null,
      isJoint: false,
      createdAt: INSTANT,
      deletedAt: null,
    });
    expect(plant).toMatchObject({ growthPoints: 20, streakDays: 1 });
    expect(await recipient.api.notes.getLatestNotes()).toEqual({ ownNote: null, note });
    expect(await recipient.api.notes.getNote(note.id)).toEqual({ note: { ...note, strokes } });
    expect(await recipient.api.media.downloadMedia(note.renderKey)).toEqual(getRenderBytes());

    // Frames are ordered, so a duplicate would precede those of the dissolution.
    await sender.api.couple.dissolveCouple(fields.coupleId);
    await vi.waitFor(() => {
      expect(events.map(({ type }) => type)).toEqual(["ready", "note.created", "plant.updated", "couple.dissolved"]);
      expect(pushes).toEqual([{ type: "ready" }, { type: "push" }, { type: "push" }]);
    }, WAIT_OPTIONS);
  });

  it("reports the note errors that the outbox distinguishes", async () => {
    const { sender, recipient, createRequest } = await createCouple();
    const request = await createRequest();
    await expectError(sender.api.notes.createNote({ ...request, coupleId: randomUUID() }), 409, "COUPLE_MISMATCH");
    await expectError(sender.api.notes.createNote({ ...request, strokes: [] }), 400, "VALIDATION_FAILED");
    await sender.api.notes.createNote(request);
    await expectError(sender.api.notes.createNote({ ...request, id: randomUUID() }), 422, "MEDIA_NOT_FOUND");
    await expectError(recipient.api.notes.createNote(request), 409, "NOTE_ID_CONFLICT");
    await expectError(
      sender.api.media.uploadMedia(new Uint8Array(MAX_MEDIA_BYTES + 1), "image/png"),
      413,
      "PAYLOAD_TOO_LARGE",
    );
  });

  it("catches up on reactions and deletions, oldest change first", async () => {
    const { sender, recipient, sendNote } = await createCouple();
    const [firstNote, secondNote] = [await sendNote(), await sendNote()];
    const { syncCursor, ...page } = await recipient.api.notes.listNotes();
    expect(page).toEqual({ notes: [secondNote, firstNote], nextPageToken: null, lockedNoteCount: 0 });
    await expectError(sender.api.notes.updateNote(secondNote.id, { liked: true }), 403, "NOT_RECIPIENT");
    await expectError(recipient.api.notes.deleteNote(firstNote.id), 403, "NOT_SENDER");
    await recipient.api.notes.updateNote(secondNote.id, { seen: true, liked: true });
    await sender.api.notes.deleteNote(firstNote.id);

    const changes = await recipient.api.notes.listNoteChanges(syncCursor);
    expect(changes.notes).toEqual([
      { ...secondNote, seenAt: INSTANT, liked: true, likedAt: INSTANT },
      { id: firstNote.id, deletedAt: INSTANT },
    ]);
    expect(await recipient.api.notes.listNoteChanges(changes.syncCursor)).toEqual({
      notes: [],
      syncCursor: changes.syncCursor,
      hasMore: false,
      historyStart: expect.any(String),
      lockedNoteCount: 0,
    });
    await expectError(recipient.api.notes.getNote(firstNote.id), 404, "NOT_FOUND");
    await expectError(
      (await createCouple()).sender.api.notes.listNoteChanges(changes.syncCursor),
      400,
      "VALIDATION_FAILED",
    );
  });

  it("links a reply to a note of the couple, also to a deleted one", async () => {
    const { sender, createRequest, sendNote } = await createCouple();
    const { id: replyToId } = await sendNote();
    await sender.api.notes.deleteNote(replyToId);
    const request = await createRequest();
    await expectError(sender.api.notes.createNote({ ...request, replyToId: randomUUID() }), 404, "NOT_FOUND");
    expect((await sender.api.notes.createNote({ ...request, replyToId })).note).toMatchObject({ replyToId });
  });

  it("sets and removes a comment", async () => {
    const { recipient, sendNote } = await createCouple();
    const note = await sendNote();
    for (const comment of ["So sweet", null])
      expect(await recipient.api.notes.updateNote(note.id, { comment })).toEqual({
        note: { ...note, comment, commentedAt: INSTANT },
      });
  });

  it("answers the post of a cancelled note with a tombstone", async () => {
    const { sender, recipient, createRequest } = await createCouple();
    const request = await createRequest();
    await sender.api.notes.cancelNote(request.id);
    expect((await sender.api.notes.createNote(request)).note).toEqual({ id: request.id, deletedAt: INSTANT });
    expect((await recipient.api.notes.listNotes()).notes).toEqual([]);
  });
});
