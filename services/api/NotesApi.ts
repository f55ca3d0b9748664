import {
  createNoteResponseSchema,
  getContentVersion,
  getOptionsApiLevel,
  latestNotesSchema,
  MAX_PAGE_SIZE,
  noteChangesSchema,
  notePageSchema,
  noteSchema,
  noteWithStrokesSchema,
  OVERLAY_API_LEVEL,
  REPLIES_API_LEVEL,
  type CreateNoteRequest,
  type CreateNoteResponse,
  type LatestNotes,
  type Note,
  type NoteChanges,
  type NoteFilter,
  type NotePage,
  type NoteReaction,
  type NoteWithStrokes,
} from "@lovesprig/core";
import * as z from "zod";

import { DOWNLOAD_OPTIONS, type HttpClient } from "./HttpClient";

/** A lower level reads a cancellation as a deletion, which misses a scheduled note and restores no shared canvas. */
const CANCELLATION_API_LEVEL = 2;

const fullNoteResponseSchema = z.object({ note: noteWithStrokesSchema });
const noteResponseSchema = z.object({ note: noteSchema });

export class NotesApi {
  constructor(private readonly http: HttpClient) {}

  createNote(json: CreateNoteRequest, signal?: AbortSignal): Promise<CreateNoteResponse> {
    return this.http.fetchJson(createNoteResponseSchema, "POST", "/notes", {
      json,
      signal,
      apiLevel: Math.max(getContentVersion(json), getOptionsApiLevel(json), json.overlayKey ? OVERLAY_API_LEVEL : 1),
    });
  }

  listNotes(pageToken?: string | null): Promise<NotePage> {
    return this.http.fetchJson(
      notePageSchema,
      "GET",
      `/notes?limit=${MAX_PAGE_SIZE}${pageToken ? `&pageToken=${pageToken}` : ""}`,
    );
  }

  listFilteredNotes(filter: NoteFilter, pageToken?: string, signal?: AbortSignal): Promise<NotePage> {
    const query = Object.entries({ ...filter, pageToken })
      .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
      .join("&");
    return this.http.fetchJson(notePageSchema, "GET", `/notes?${query}`, { signal, apiLevel: 2 });
  }

  listNoteChanges(syncCursor: string): Promise<NoteChanges> {
    return this.http.fetchJson(noteChangesSchema, "GET", `/notes?limit=${MAX_PAGE_SIZE}&since=${syncCursor}`);
  }

  getLatestNotes(): Promise<LatestNotes> {
    return this.http.fetchJson(latestNotesSchema, "GET", "/notes/latest");
  }

  getNote(noteId: string): Promise<{ note: NoteWithStrokes }> {
    return this.http.fetchJson(fullNoteResponseSchema, "GET", `/notes/${noteId}`, DOWNLOAD_OPTIONS);
  }

  updateNote(noteId: string, json: NoteReaction): Promise<{ note: Note }> {
    const apiLevel = json.comment === undefined ? 1 : REPLIES_API_LEVEL;
    return this.http.fetchJson(noteResponseSchema, "PATCH", `/notes/${noteId}`, { json, apiLevel });
  }

  deleteNote(noteId: string): Promise<void> {
    return this.http.sendRequest("DELETE", `/notes/${noteId}`);
  }

  /** Deletes the note, also if it arrives later. */
  cancelNote(noteId: string, serverApiLevel = CANCELLATION_API_LEVEL): Promise<void> {
    const apiLevel = Math.min(serverApiLevel, CANCELLATION_API_LEVEL);
    return this.http.sendRequest("DELETE", `/notes/${noteId}?cancel=true`, { apiLevel });
  }
}
