import { getCalendarDate, HOUR_MS } from "@lovesprig/core";
import fc from "fast-check";

import { formatCalendarDate } from "@/services/formatting/format-time";
import { listOutboxNotes } from "@/services/notes/note-list";
import { buildNote, buildOutboxEntry } from "@/test/support/note-fixtures";

import { type HistoryRow, listHistoryRows } from "./history-rows";

function summarizeRow(row: HistoryRow) {
  return row.type === "heading" ? row.title : row.notes.length;
}

describe("listHistoryRows", () => {
  it("has no rows without notes", () => {
    expect(listHistoryRows([], "UTC")).toEqual([]);
  });

  it("puts the outbox first, and three notes in a row", () => {
    const outboxNotes = listOutboxNotes([buildOutboxEntry({ queuedAt: "2026-12-01T00:00:00.000Z" })], [], "user");
    const feedNotes = ["2027-03-09", "2027-03-08", "2027-03-07", "2027-03-06", "2026-03-05"].map((date) =>
      buildNote({ createdAt: `${date}T12:00:00.000Z` }),
    );
    expect(listHistoryRows([...outboxNotes, ...feedNotes], "UTC").map(summarizeRow)).toEqual([
      ...["Outbox", 1],
      ...["March 2027", 3, 1],
      ...["March 2026", 1],
    ]);
  });

  it("lists every note once, in order, under the month of its local date", () => {
    const timeNearMonthStart = fc
      .tuple(fc.integer({ min: 0, max: 13 }), fc.integer({ min: -15 * HOUR_MS, max: 15 * HOUR_MS }))
      .map(([monthIndex, offsetMs]) => Date.UTC(2026, monthIndex) + offsetMs);
    const timeZones = fc.constantFrom("UTC", "America/Los_Angeles", "Asia/Kathmandu", "Pacific/Kiritimati");
    fc.assert(
      fc.property(fc.array(timeNearMonthStart, { maxLength: 30 }), timeZones, (times, timeZone) => {
        const notes = times
          .sort((left, right) => right - left)
          .map((time) => buildNote({ createdAt: new Date(time).toISOString() }));
        const rows = listHistoryRows(notes, timeZone);

        let title = "";
        const listedNotes = rows.flatMap((row) => {
          if (row.type === "notes") return row.notes.map(({ id }) => [id, title]);
          title = row.title;
          return [];
        });
        expect(listedNotes).toEqual(
          notes.map(({ id, createdAt }) => [
            id,
            formatCalendarDate(getCalendarDate(new Date(createdAt), timeZone), "monthAndYear"),
          ]),
        );
        expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
      }),
    );
  });
});
