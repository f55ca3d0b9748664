import { buildNote, buildOutboxEntry } from "@/test/support/note-fixtures";

import { countExpiredNotes, findReplacementNote, listOutboxNotes } from "./note-list";

describe("listOutboxNotes", () => {
  it("lists entries newest first, as the user's own notes", () => {
    const entries = [buildOutboxEntry({ id: "first" }), buildOutboxEntry({ id: "second", sequenceNumber: 2 })];
    expect(listOutboxNotes(entries, [], "user")).toMatchObject([
      { id: "second", senderId: "user" },
      { id: "first", senderId: "user" },
    ]);
  });

  it.each(["queued", "uploading", "sent", "failed"] as const)(
    "omits a %s entry that is in the feed",
    (deliveryState) => {
      const note = buildNote();
      expect(listOutboxNotes([buildOutboxEntry({ id: note.id, deliveryState })], [note], "user")).toEqual([]);
    },
  );
});

describe("countExpiredNotes", () => {
  const notes = ["2027-03-20T00:00:00.000Z", "2027-03-01T00:00:00.000Z"].map((createdAt) => buildNote({ createdAt }));

  it.each([
    ["2027-03-31T00:00:00.000Z", 0],
    ["2027-03-31T00:00:00.001Z", 1],
    ["2027-06-01T00:00:00.000Z", 2],
  ])("at %s is %i", (now, expectedCount) => {
    expect(countExpiredNotes(notes, new Date(now))).toBe(expectedCount);
  });

  it("is 0 for an empty feed", () => {
    expect(countExpiredNotes([], new Date())).toBe(0);
  });
});

describe("findReplacementNote", () => {
  // The outbox precedes the feed even when it is older.
  const entries = [1, 2].map((sequenceNumber) =>
    buildOutboxEntry({ sequenceNumber, queuedAt: "2027-01-01T00:00:00Z" }),
  );
  const feedNotes = [3, 2, 1].map((day) => buildNote({ createdAt: `2027-03-0${day}T00:00:00.000Z` }));
  const notes = [...listOutboxNotes(entries, feedNotes, "user"), ...feedNotes];

  it.each([...notes.keys()])("replaces the note at index %i with the next one, else the last", (index) => {
    const remainingNotes = notes.filter((note) => note !== notes[index]);
    expect(findReplacementNote(remainingNotes, notes[index]!)).toBe(notes[index + 1] ?? notes[index - 1]);
  });

  it("is undefined when no note remains", () => {
    expect(findReplacementNote([], buildNote())).toBeUndefined();
  });
});
