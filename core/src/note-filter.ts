import * as z from "zod";

import { MAX_NOTE_TEXT_LENGTH } from "./limits";
import { noteContentSchema, type ContentSummary } from "./note-content";
import { idSchema, instantSchema, type Instant } from "./scalars";
import { createTextSchema } from "./text";
import { foldTypedInput } from "./typed-input";

export const MAX_SEARCH_TEXT_LENGTH = MAX_NOTE_TEXT_LENGTH;

/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel marks. The marks of other scripts distinguish words. */
const ACCENT_PATTERN = /(?=\p{Mn})[\u0300-\u06ff\u1ab0-\u1aff\u1dc0-\u1dff]/gu;
/** Lowercase letters that Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = { ø: "o", ł: "l", đ: "d", ħ: "h", æ: "ae", œ: "oe", ς: "σ" };
const UNDECOMPOSED_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join("")}]`, "g");

/** A note must satisfy every field that is present. */
export const noteFilterSchema = z
  .object({
    senderId: idSchema,
    kind: noteContentSchema.shape.kind,
    liked: z.stringbool().pipe(z.literal(true)),
    /** Inclusive. */
    createdFrom: instantSchema,
    createdBefore: instantSchema,
    searchText: createTextSchema(MAX_SEARCH_TEXT_LENGTH),
  })
  .partial();
export type NoteFilter = z.infer<typeof noteFilterSchema>;

const FILTER_FIELD_NAMES = noteFilterSchema.keyof().options;

export type SearchableNote = Pick<ContentSummary, "texts" | "description"> & { comment: string | null };
type FilterableNote = SearchableNote &
  Pick<ContentSummary, "kind"> & { senderId: string; liked: boolean; createdAt: Instant };

export function isFilterEmpty(filter: NoteFilter): boolean {
  return FILTER_FIELD_NAMES.every((name) => filter[name] === undefined);
}

/** Removes the differences that a search ignores: case, accents, typographic variants and the amount of whitespace. */
export function foldSearchText(text: string): string {
  return foldTypedInput(text)
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize("NFD")
    .replace(ACCENT_PATTERN, "")
    .normalize("NFC")
    .replace(UNDECOMPOSED_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim();
}

/** One folded line for each field, so that no match spans two. The server stores the result. */
export function getSearchableText({ texts, description, comment }: SearchableNote): string {
  return [...texts.map(({ text }) => text), description ?? "", comment ?? ""].map(foldSearchText).join("\n");
}

const searchableTextByNote = new WeakMap<SearchableNote, string>();

function containsText(note: SearchableNote, foldedText: string): boolean {
  const searchableText = searchableTextByNote.get(note) ?? getSearchableText(note);
  searchableTextByNote.set(note, searchableText);
  return searchableText.includes(foldedText);
}

/** Applies `filter` on the device as `GET /notes` does on the server. */
export function createNoteMatcher(filter: NoteFilter): (note: FilterableNote) => boolean {
  const { senderId, kind, liked } = filter;
  const [start, end] = [filter.createdFrom, filter.createdBefore].map(
    (instant) => instant && new Date(instant).toISOString(),
  );
  const foldedText = foldSearchText(filter.searchText ?? "");
  return (note) =>
    (!senderId || note.senderId === senderId) &&
    (!kind || note.kind === kind) &&
    (!liked || note.liked) &&
    (!start || note.createdAt >= start) &&
    (!end || note.createdAt < end) &&
    (!foldedText || containsText(note, foldedText));
}
