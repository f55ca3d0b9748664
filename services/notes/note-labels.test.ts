import { buildNote, buildOutboxEntry } from "@/test/support/note-fixtures";

import { formatNoteLabel, getNoteStatus } from "./note-labels";
import { listOutboxNotes } from "./note-list";

describe("formatNoteLabel", () => {
  it("names the kind, sender and time", () => {
    expect(formatNoteLabel(buildNote(), "Noah", "Just now")).toBe("Drawing from Noah, Just now");
  });

  it("names each kind of sticker once", () => {
    const stickers = ["cake", "heart", "cake"].map((stickerId) => ({
      stickerId,
      x: 0,
      y: 0,
      scale: 1,
      rotationDegrees: 0,
    }));
    expect(formatNoteLabel(buildNote({ stickers }), "Noah", "Just now")).toBe(
      "Drawing from Noah, Just now. Sticker: Birthday cake. Sticker: Happy heart",
    );
  });

  it("reads the texts from top to bottom, then the description", () => {
    const style = { x: 0.5, scale: 1, color: "#222222" };
    const texts = [
      { ...style, text: "you", y: 0.9 },
      { ...style, text: "miss", y: 0.1 },
    ];
    expect(formatNoteLabel(buildNote({ kind: "photo", texts, description: "A beach" }), "Noah", "5 min ago")).toBe(
      "Photo from Noah, 5 min ago. “miss”. “you”. A beach",
    );
  });
});

describe("getNoteStatus", () => {
  it("is the delivery state in the outbox, then sent, then seen", () => {
    const notes = [
      ...listOutboxNotes([buildOutboxEntry({ deliveryState: "uploading" })], [], "user"),
      buildNote(),
      buildNote({ seenAt: "2027-03-15T12:01:00.000Z" }),
    ];
    expect(notes.map(getNoteStatus)).toEqual(["uploading", "sent", "seen"]);
  });
});
