import {
  rescheduleNoteResponseSchema,
  SCHEDULE_API_LEVEL,
  scheduleNoteResponseSchema,
  scheduleSchema,
  type CreateNoteResponse,
  type Instant,
  type Note,
  type Schedule,
  type ScheduledNote,
  type ScheduleNoteRequest,
} from "@lovesprig/core";

import type { HttpClient } from "./HttpClient";

const OPTIONS = { apiLevel: SCHEDULE_API_LEVEL };

export class ScheduleApi {
  constructor(private readonly http: HttpClient) {}

  scheduleNote(json: ScheduleNoteRequest, signal?: AbortSignal): Promise<CreateNoteResponse> {
    return this.http.fetchJson(scheduleNoteResponseSchema, "POST", "/notes/scheduled", { ...OPTIONS, json, signal });
  }

  getSchedule(): Promise<Schedule> {
    return this.http.fetchJson(scheduleSchema, "GET", "/notes/scheduled", OPTIONS);
  }

  /** A `deliverAt` that has passed delivers the note now. */
  rescheduleNote(noteId: string, deliverAt: Instant): Promise<{ note: Note | ScheduledNote }> {
    return this.http.fetchJson(rescheduleNoteResponseSchema, "PATCH", `/notes/${noteId}`, {
      ...OPTIONS,
      json: { deliverAt },
    });
  }
}
