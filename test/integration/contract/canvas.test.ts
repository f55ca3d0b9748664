import { CANVAS_SOCKET_PATH, MAX_NOTE_TEXT_COUNT } from "@lovesprig/core";
import { randomUUID } from "node:crypto";
import { expect, it, vi } from "vitest";

import { createNoteText } from "@/test/support/api-requests";

import { collectFrames, createCouple, describeContract, expectError, INSTANT, WAIT_OPTIONS } from "./contract-support";

const createOperation = (text) => ({ id: randomUUID(), version: 1, content: { texts: [createNoteText(text)] } });

async function createCanvas() {
  const context = await createCouple();
  return {
    ...context,
    sendOperations: ({ api }, ...operations) => api.canvas.sendOperations({ coupleId: context.couple.id, operations }),
    listTexts: async () =>
      (await context.recipient.api.canvas.getChanges(0)).elements.map(({ content }) => content.texts[0].text),
  };
}

describeContract(() => {
  it("keeps the first stacking position, and ignores repeated, older and foreign operations", async () => {
    const { sender, recipient, sendOperations, listTexts } = await createCanvas();
    const [first, second] = [createOperation("first"), createOperation("second")];
    const placement = { id: first.id, authorId: sender.user.id, stackIndex: 1, isClosed: false };
    expect(await sendOperations(sender, first)).toEqual({
      baseRevision: 0,
      revision: 1,
      elements: [{ ...placement, version: 1 }],
    });
    await sendOperations(recipient, second);
    await sendOperations(sender, { id: first.id, version: 2 });
    expect((await sendOperations(sender, first, { id: second.id, version: 9 })).elements).toEqual([]);
    expect(await recipient.api.canvas.getChanges(2)).toEqual({
      baseRevision: 2,
      revision: 3,
      elements: [{ ...placement, version: 2 }],
    });

    await sendOperations(sender, { ...first, version: 3 });
    expect(await listTexts()).toEqual(["first", "second"]);
    expect(await recipient.api.canvas.getChanges(99)).toMatchObject({ baseRevision: 0, revision: 4 });
  });

  it("refuses a whole request that exceeds a note's limit, and accepts one that makes room", async () => {
    const { sender, recipient, sendOperations, listTexts } = await createCanvas();
    const operations = Array.from({ length: MAX_NOTE_TEXT_COUNT - 1 }, () => createOperation("old"));
    await sendOperations(sender, ...operations);
    await expectError(sendOperations(recipient, createOperation("a"), createOperation("b")), 409, "CANVAS_FULL");
    await sendOperations(sender, createOperation("c"), createOperation("d"), { id: operations[0].id, version: 2 });
    expect((await listTexts()).slice(-3)).toEqual(["old", "c", "d"]);
  });

  it("makes one joint note of two Sends, keeps later elements, and restores a cancelled Send", async () => {
    const { sender, recipient, createRequest, sendOperations, listTexts } = await createCanvas();
    const [seen, unacknowledged, later] = ["seen", "unacknowledged", "later"].map(createOperation);
    await sendOperations(recipient, seen, later);
    const sendCanvas = async () =>
      sender.api.notes.createNote({ ...(await createRequest()), canvasElementIds: [seen.id, unacknowledged.id] });
    const [response, otherResponse] = await Promise.all([sendCanvas(), sendCanvas()]);
    await sendOperations(sender, unacknowledged);
    expect(response.note.isJoint).toBe(true);
    expect(otherResponse).toEqual(response);
    expect(await listTexts()).toEqual(["later"]);

    await sender.api.notes.cancelNote(response.note.id);
    expect(await listTexts()).toEqual(["seen", "later", "unacknowledged"]);
  });

  it("clears the named elements of either author for good", async () => {
    const { sender, recipient, sendOperations, listTexts } = await createCanvas();
    const [seen, later] = ["seen", "later"].map(createOperation);
    await sendOperations(recipient, seen, later);
    await sender.api.canvas.clearElements([seen.id]);
    await sendOperations(recipient, { ...seen, version: 2 });
    expect(await listTexts()).toEqual(["later"]);
  });

  it("reports an invitation and new elements until a visit, and sends changes to the visitor", async () => {
    const { sender, recipient, sendOperations } = await createCanvas();
    await sender.api.canvas.invitePartner();
    await sendOperations(sender, createOperation("first"));
    expect(await recipient.api.canvas.getStatus()).toEqual({
      isPartnerPresent: false,
      hasUnseenElements: true,
      invitedAt: INSTANT,
    });

    const frames = await collectFrames(CANVAS_SOCKET_PATH, recipient.token);
    await vi.waitUntil(async () => (await sender.api.canvas.getStatus()).isPartnerPresent, WAIT_OPTIONS);
    expect(await recipient.api.canvas.getStatus()).toEqual({
      isPartnerPresent: false,
      hasUnseenElements: false,
      invitedAt: null,
    });
    const operation = createOperation("second");
    await sendOperations(sender, operation);
    await vi.waitUntil(() => frames[1], WAIT_OPTIONS);
    expect(frames[1]).toMatchObject({ type: "changes", baseRevision: 1, revision: 2, elements: [operation] });
  });
});
