import { getCalendarDate, getMonthStart, type Instant } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import { formatCalendarDate } from "@/services/formatting/format-time";
import type { ListedNote } from "@/services/notes/note-list";

import { getDayStart } from "./history-periods";

export const HISTORY_COLUMN_COUNT = 3;

export type HistoryRow = { key: string } & (
  { type: "heading"; title: string } | { type: "notes"; notes: ListedNote[] }
);

type Section = { title: string; notes: ListedNote[] };

/** Converts time zones once per month, not once per note: `Intl` is slow on Hermes. */
function groupByMonth(notes: readonly ListedNote[], timeZone: string): Section[] {
  const sections: (Section & { start: Instant })[] = [];
  for (const note of notes) {
    const section = sections.at(-1);
    if (section && note.createdAt >= section.start) {
      section.notes.push(note);
      continue;
    }
    const firstDate = getMonthStart(getCalendarDate(new Date(note.createdAt), timeZone));
    sections.push({
      title: formatCalendarDate(firstDate, "monthAndYear"),
      start: getDayStart(firstDate, timeZone),
      notes: [note],
    });
  }
  return sections;
}

function listSectionRows({ title, notes }: Section): HistoryRow[] {
  const rows: HistoryRow[] = notes.length > 0 ? [{ key: title, type: "heading", title }] : [];
  for (let index = 0; index < notes.length; index += HISTORY_COLUMN_COUNT)
    rows.push({ key: `${title}/${index}`, type: "notes", notes: notes.slice(index, index + HISTORY_COLUMN_COUNT) });
  return rows;
}

/** Lays out `notes` (newest first) under an outbox heading, then one heading per calendar month in `timeZone`. */
export function listHistoryRows(notes: readonly ListedNote[], timeZone: string): HistoryRow[] {
  const outboxSection = { title: t("history.outbox"), notes: notes.filter(({ outboxEntry }) => outboxEntry) };
  const feedNotes = notes.filter(({ outboxEntry }) => !outboxEntry);
  return [outboxSection, ...groupByMonth(feedNotes, timeZone)].flatMap(listSectionRows);
}
