import type { NoteFilter } from "@lovesprig/core";
import { expect, it } from "vitest";

import { createCouple, describeContract } from "./contract-support";

describeContract(() => {
  it("filters notes, with any characters in the search text", async () => {
    const { sender, recipient, createRequest } = await createCouple();
    for (const description of ["Crème & 100% + #1?", "Other"])
      await sender.api.notes.createNote({ ...(await createRequest()), description });
    const [newer, older] = (await sender.api.notes.listNotes()).notes;
    await recipient.api.notes.updateNote(newer!.id, { liked: true });
    const listIds = async (filter: NoteFilter) =>
      (await sender.api.notes.listFilteredNotes(filter)).notes.map(({ id }) => id);

    expect(await listIds({ searchText: "CREME & 100% + #1?", kind: undefined })).toEqual([older!.id]);
    expect(await listIds({ liked: true, senderId: sender.user.id, kind: "drawing" })).toEqual([newer!.id]);
    expect(await listIds({ createdFrom: older!.createdAt, createdBefore: newer!.createdAt })).toEqual([older!.id]);
    expect(await listIds({ senderId: recipient.user.id })).toEqual([]);
  });
});
