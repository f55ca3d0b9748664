import type { CreateNoteRequest, ScheduledNote } from "@lovesprig/core";

import { callApi, prepareNote, type Caller, type TestMember } from "./api-requests";

export async function postScheduledNote(
  sender: TestMember,
  deliverAt: string,
  overrides?: Partial<CreateNoteRequest>,
): Promise<ScheduledNote> {
  return (await callApi(sender, "POST /notes/scheduled", await prepareNote(sender, { ...overrides, deliverAt }))).note;
}

export async function listNoteIds(caller: Caller, route: "GET /notes" | "GET /notes/scheduled"): Promise<string[]> {
  return (await callApi(caller, route)).notes.map(({ id }: ScheduledNote) => id);
}
