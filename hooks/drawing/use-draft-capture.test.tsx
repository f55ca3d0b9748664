import { act, renderHook } from "@testing-library/react-native";

import { useIsScreenVisible } from "@/hooks/device/use-is-screen-visible";
import { NoteEditor } from "@/services/editor/NoteEditor";
import { createDraft, createPairedDevice, RENDER_BYTES } from "@/test/support/test-device";

import { CaptureNoteContext } from "./use-capture-note";
import { EARLY_CAPTURE_DELAY_MS, useDraftCapture } from "./use-draft-capture";

jest.mock("@/hooks/device/use-is-screen-visible");

const waitForPause = () => act(() => jest.advanceTimersByTimeAsync(EARLY_CAPTURE_DELAY_MS));

async function renderCapture() {
  jest.useFakeTimers();
  jest.mocked(useIsScreenVisible).mockReturnValue(true);
  const { device, server } = await createPairedDevice();
  await device.getScope().drafts.saveDraft(createDraft());
  const editor = await NoteEditor.openDraft("drawing", device.getScope());
  const captureNote = jest.fn().mockResolvedValue(RENDER_BYTES);
  const { result, rerender } = renderHook(() => useDraftCapture(editor), {
    wrapper: ({ children }) => <CaptureNoteContext value={captureNote}>{children}</CaptureNoteContext>,
  });
  return { server, editor, captureNote, rerender, captureDraft: () => result.current(editor.document.getDraft()) };
}

it("reuses the capture of a pause, and uploads nothing before Send", async () => {
  const { server, captureNote, captureDraft } = await renderCapture();
  await waitForPause();
  expect(captureNote).toHaveBeenCalledTimes(1);

  expect(await captureDraft()).toEqual({ render: RENDER_BYTES, overlay: null });
  expect(captureNote).toHaveBeenCalledTimes(1);
  expect(server.countRequests("POST /media")).toBe(0);
});

it.each([{ strokes: [] }, { texts: [] }])(
  "cancels that capture, and captures again, after the edit %j",
  async (changes) => {
    const { editor, captureNote, captureDraft } = await renderCapture();
    await waitForPause();
    act(() => editor.document.applyEdit(changes));
    await captureDraft();
    expect(captureNote.mock.calls).toMatchObject([[{ signal: { aborted: true } }], [{ content: changes }]]);
  },
);

it("captures again when the early capture failed", async () => {
  const { captureNote, captureDraft } = await renderCapture();
  captureNote.mockRejectedValueOnce(new Error("Failed to capture view snapshot"));
  await waitForPause();
  expect((await captureDraft()).render).toBe(RENDER_BYTES);
});

it("captures again once the screen has been hidden, because a hidden view can capture as blank", async () => {
  const { captureNote, captureDraft, rerender } = await renderCapture();
  await waitForPause();
  jest.mocked(useIsScreenVisible).mockReturnValue(false);
  rerender(undefined);
  await captureDraft();
  expect(captureNote).toHaveBeenCalledTimes(2);
});
