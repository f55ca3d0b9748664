import { DAY_MS, HOUR_MS, REALTIME_PATH } from "@lovesprig/core";
import { expect, it, vi } from "vitest";

import { collectFrames, createCouple, describeContract, expectError, INSTANT, WAIT_OPTIONS } from "./contract-support";

const getTimeAfter = (durationMs: number) => new Date(Date.now() + durationMs).toISOString();

describeContract(() => {
  it("holds a scheduled note for its sender, reschedules it and sends it now", async () => {
    const { sender, recipient, createRequest } = await createCouple();
    const events = await collectFrames(REALTIME_PATH, sender.token);
    const request = { ...(await createRequest()), deliverAt: getTimeAfter(2 * DAY_MS) };
    const { note } = await sender.api.schedule.scheduleNote(request);
    expect(note).toMatchObject({ id: request.id, renderKey: request.renderKey, deliverAt: request.deliverAt });
    expect((await sender.api.schedule.scheduleNote({ ...request, deliverAt: getTimeAfter(0) })).note).toEqual(note);
    expect(await sender.api.schedule.getSchedule()).toEqual({ notes: [note] });
    expect(await recipient.api.schedule.getSchedule()).toEqual({ notes: [] });

    const deliverAt = getTimeAfter(HOUR_MS);
    await expectError(recipient.api.schedule.rescheduleNote(note.id, deliverAt), 404, "NOT_FOUND");
    expect(await sender.api.schedule.rescheduleNote(note.id, deliverAt)).toEqual({ note: { ...note, deliverAt } });
    expect(await recipient.api.schedule.getSchedule()).toEqual({ notes: [], nextDeliveryAt: deliverAt });

    const delivery = await sender.api.schedule.rescheduleNote(note.id, getTimeAfter(-HOUR_MS));
    expect(delivery.note).toEqual({ ...note, createdAt: INSTANT, deliverAt: undefined });
    expect((await recipient.api.notes.listNotes()).notes).toEqual([delivery.note]);
    await expectError(sender.api.schedule.rescheduleNote(note.id, deliverAt), 404, "NOT_FOUND");
    const expectedTypes = [
      "ready",
      "schedule.updated",
      "schedule.updated",
      "note.created",
      "plant.updated",
      "schedule.updated",
    ];
    await vi.waitFor(() => expect(events.map(({ type }) => type)).toEqual(expectedTypes), WAIT_OPTIONS);
  });

  it("cancels a scheduled note, also against a repeated post", async () => {
    const { sender, createRequest } = await createCouple();
    const request = { ...(await createRequest()), deliverAt: getTimeAfter(HOUR_MS) };
    await sender.api.schedule.scheduleNote(request);
    await sender.api.notes.cancelNote(request.id);
    expect((await sender.api.schedule.scheduleNote(request)).note).toEqual({ id: request.id, deletedAt: INSTANT });
    expect(await sender.api.schedule.getSchedule()).toEqual({ notes: [] });
  });
});
