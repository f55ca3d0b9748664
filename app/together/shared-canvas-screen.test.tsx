import { act, screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { randomUUID } from "node:crypto";

import { layOutCapture, layOutNote, mockCapture } from "@/test/support/editor-actions";
import { renderApp } from "@/test/support/render-app";
import { expectText, pressButton, queryButton } from "@/test/support/screen-actions";
import { createDraft, createPairedDevice } from "@/test/support/test-device";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

/** Accepts the invitation of a partner who is present and has drawn a line. */
async function acceptInvitation() {
  const context = await createPairedDevice();
  const { device, database, partner } = context;
  const { canvas } = database.getCoupleRecord(partner);
  const elementId = randomUUID();
  await renderApp(device);
  await act(async () => {
    canvas.startVisit(partner);
    canvas.applyOperations(partner, [{ id: elementId, version: 1, content: { strokes: createDraft().strokes } }]);
    canvas.invitePartner(partner);
  });
  await pressButton("Noah invites you to draw together");
  await layOutNote();
  await screen.findByLabelText("Drawing area, 1 line");
  await expectText("Noah is here");
  return { ...context, canvas, elementId };
}

it("sends the partner's line as a joint note, and stays for another", async () => {
  const { device } = await acceptInvitation();
  expect(queryButton("Send later")).toBeNull();
  mockCapture(device);
  await pressButton("Send");
  await layOutCapture();
  await expectText("You sent it to Noah");
  await pressButton("Draw another");
  expect(screen.getByLabelText("Drawing area, 0 lines")).toBeOnTheScreen();
  expect(queryButton("Send")).not.toBeBusy();
  expect(device.getData().feed?.notes).toMatchObject([{ isJoint: true }]);
});

it("shows the piece that the partner sends", async () => {
  const { database, partner, elementId } = await acceptInvitation();
  await act(async () => void database.createNote(partner, { canvasElementIds: [elementId] }));
  await expectText("Noah sent it to you");
  await pressButton("Done");
  await expectText("Noah is on your shared canvas");
  expect(screen.getByRole("button", { name: /^Drawing by you both/ })).toBeOnTheScreen();
});

it("clears only after a confirmation", async () => {
  const { canvas } = await acceptInvitation();
  await pressButton("Note options");
  await pressButton("Clear the canvas");
  await expectText(/including what Noah drew/);
  expect(canvas.getChanges().elements).toHaveLength(1);
  await pressButton("Clear the canvas");
  await waitFor(() => expect(canvas.getChanges().elements).toEqual([]));
  await expectText("One canvas for two");
});

it("gives a haptic tap when the fingers meet", async () => {
  const { canvas, partner } = await acceptInvitation();
  const playImpact = jest.spyOn(Haptics, "impactAsync").mockClear();
  await act(async () => canvas.relayFrame(partner, { type: "heart", point: [500, 500] }));
  expect(playImpact).toHaveBeenCalledTimes(1);
});
