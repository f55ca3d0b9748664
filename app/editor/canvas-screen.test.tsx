import { API_LEVEL, getContentVersion } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Modal, PixelRatio, Platform } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Path } from "react-native-svg";
import { captureRef } from "react-native-view-shot";

import { NoteSurface } from "@/components/drawing/note-surface";
import { INK_COLORS } from "@/constants/brush";
import { NOTE_FONTS } from "@/constants/note-fonts";
import { createCardContent } from "@/services/cards/card-templates";
import { NoteEditor } from "@/services/editor/NoteEditor";
import { layOutCapture, layOutNote, mockCapture, NOTE_SIZE } from "@/test/support/editor-actions";
import { renderApp } from "@/test/support/render-app";
import { fillFields, pressButton } from "@/test/support/screen-actions";
import { createDraft, createPairedDevice } from "@/test/support/test-device";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

afterEach(() => {
  for (const method of [console.warn, PixelRatio.get]) if (jest.isMockFunction(method)) method.mockRestore();
});

async function openCanvas(savedDraft?) {
  const { device } = await createPairedDevice();
  const { drafts } = device.getScope();
  if (savedDraft) await drafts.saveDraft(savedDraft);
  mockCapture(device);
  await renderApp(device);
  await pressButton("Draw");
  await layOutNote();
  return { device, loadDraft: () => drafts.loadDraft("drawing") };
}

async function sendNote(device) {
  await pressButton("Send");
  await layOutCapture();
  await waitFor(() => expect(device.listNoteIds()).toHaveLength(1));
}

function emitInkEvent(callbackName, [x, y] = [0, 0]) {
  const changedTouches = [{ id: 0, x: x * NOTE_SIZE.width, y: y * NOTE_SIZE.height }];
  act(() => getByGestureTestId("ink").handlers[callbackName]({ changedTouches }));
}

function traceGesture(start, ...samples) {
  emitInkEvent("onTouchesDown", start);
  for (const sample of samples) emitInkEvent("onTouchesMove", sample);
  emitInkEvent("onFinalize");
}

it("renders nothing during a 2,000-point stroke over 200 others, and only that stroke afterwards", async () => {
  const strokes = Array.from({ length: 200 }, (_, index) => ({
    color: "#E5322D",
    width: 6,
    points: [[index / 200, 0]],
  }));
  const { loadDraft } = await openCanvas(createDraft({ strokes }));
  const surface = screen.UNSAFE_getByType(NoteSurface);
  const listProps = () => [surface, ...surface.findAllByType(Path)].map(({ props }) => props);
  const initialProps = new Set(listProps());
  const countRenders = () => listProps().filter((props) => !initialProps.has(props)).length;

  emitInkEvent("onTouchesDown");
  for (let index = 1; index < 2000; index++) emitInkEvent("onTouchesMove", [index / 2000, (index % 2) / 50]);
  expect(countRenders()).toBe(0);
  emitInkEvent("onFinalize");
  // The surface, the new stroke and the next active path.
  expect(countRenders()).toBe(3);
  expect((await loadDraft()).strokes.at(-1).points).toHaveLength(2000);
});

it("accepts 140 characters that end in a joined emoji, and refuses one more", async () => {
  const text = `${"a".repeat(139)}👩‍❤️‍👨`;
  const { device } = await openCanvas();
  await pressButton("Add text");
  await fillFields({ "Your words": `${text}a` });
  await pressButton("Done");
  await screen.findByText("Use at most 140 characters");
  await fillFields({ "Your words": text });
  await pressButton("Done");
  await screen.findByRole("button", { name: `Text: ${text}` });
  expect(within(screen.UNSAFE_getByType(NoteSurface)).getByText(text, { includeHiddenElements: true })).toHaveProp(
    "allowFontScaling",
    false,
  );
  await sendNote(device);
  expect(device.getData().feed.notes[0].texts).toMatchObject([{ text }]);
});

it("moves, resizes and rotates a text through accessibility actions", async () => {
  const { loadDraft } = await openCanvas(createDraft());
  const runAction = (label, actionName) =>
    fireEvent(screen.getByLabelText(label), "accessibilityAction", { nativeEvent: { actionName } });
  runAction("Text: hi", "moveUp");
  expect(screen.getByLabelText("Text size")).toHaveProp("accessibilityRole", "adjustable");
  runAction("Text size", "increment");
  runAction("Text rotation", "decrement");
  expect((await loadDraft()).texts).toMatchObject([{ x: 0.5, y: 0.4, scale: 1.25, rotationDegrees: -15 }]);
});

it.each([2, 2.75, 3])("captures 768×960 pixels at a pixel ratio of %d, and deletes the file", async (pixelRatio) => {
  jest.spyOn(PixelRatio, "get").mockReturnValue(pixelRatio);
  const { device } = await openCanvas(createDraft());
  await sendNote(device);
  const { width, height, format } = jest.mocked(captureRef).mock.calls[0][1];
  // UIKit multiplies the size by the screen's scale and rounds up.
  const toPixels = (length) => (Platform.OS === "ios" ? Math.ceil(length * pixelRatio) : length);
  expect([toPixels(width), toPixels(height), format]).toEqual([768, 960, "png"]);
  expect(device.platform.state.temporaryFiles.size).toBe(0);
});

it("keeps the note editable and sends it once after a failed capture", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { device, loadDraft } = await openCanvas(createDraft());
  jest.mocked(captureRef).mockRejectedValueOnce(new Error("Failed to capture view snapshot"));
  await pressButton("Send");
  await layOutCapture();
  await screen.findByText(/^Couldn’t send/);
  traceGesture([0.1, 0.9], [0.9, 0.9]);
  expect((await loadDraft()).strokes).toHaveLength(2);
  await sendNote(device);
  expect(await loadDraft()).toBeNull();
});

it("stays open when a link arrives during the capture", async () => {
  const { device } = await openCanvas(createDraft());
  await pressButton("Send");
  act(() => device.platform.emitLink("lovesprig://home"));
  expect(screen.getByRole("button", { name: "Send" })).toBeBusy();
  await layOutCapture();
  await waitFor(() => expect(device.listNoteIds()).toHaveLength(1));
  expect(screen.queryByTestId("note-area")).toBeNull();
});

it("restores typed text after a link closed the screen, and adds it on Done", async () => {
  const { device } = await openCanvas();
  await pressButton("Add text");
  await fillFields({ "Your words": "half a thought" });
  act(() => device.platform.emitLink("lovesprig://home"));
  await pressButton("Draw");
  await layOutNote();
  expect(await screen.findByLabelText("Your words")).toHaveDisplayValue("half a thought");
  await pressButton("Done");
  expect(screen.getByRole("button", { name: "Text: half a thought" })).toBeOnTheScreen();
});

it("types on the note in the chosen font and colour", async () => {
  const { loadDraft } = await openCanvas();
  await pressButton("Add text");
  expect(screen.getByLabelText("Your words")).toHaveProp("autoFocus", true);
  await fillFields({ "Your words": "hello" });
  for (const name of ["Script", "Purple"]) fireEvent.press(screen.getByRole("radio", { name }));
  expect(screen.getByLabelText("Your words")).toHaveStyle({ fontFamily: NOTE_FONTS.script.fontFamily });
  await pressButton("Done");
  expect((await loadDraft()).texts).toMatchObject([{ text: "hello", fontId: "script", color: INK_COLORS.Purple }]);
});

it("warns before sending or scheduling white ink on white paper", async () => {
  const { device } = await openCanvas();
  fireEvent.press(screen.getByRole("radio", { name: "White" }));
  traceGesture([0.1, 0.5], [0.9, 0.5]);
  await pressButton("Send later");
  expect(screen.getByText(t("editor.blankNoteMessage"))).toBeOnTheScreen();
  await pressButton("Close");
  await pressButton("Send");
  expect(screen.getByText("Send a blank note?")).toBeOnTheScreen();
  expect(device.listNoteIds()).toEqual([]);
  await sendNote(device);
});

it("adds a free sticker, and offers Premium for a locked one", async () => {
  const { loadDraft } = await openCanvas();
  await pressButton("Stickers");
  fireEvent.press(screen.getByLabelText("Happy heart"));
  expect(screen.getByLabelText("Sticker: Happy heart")).toBeExpanded();
  await pressButton("Stickers");
  fireEvent.press(screen.getByLabelText("Bunny, needs Premium"));
  await screen.findByRole("button", { name: /^Subscribe/ });
  expect((await loadDraft()).stickers).toMatchObject([{ stickerId: "heart" }]);
});

it("opens a linked card at once on an empty canvas, and after a question on a draft", async () => {
  const { device, loadDraft } = await openCanvas();
  const openCard = (cardId) => act(async () => device.platform.emitLink(`lovesprig://canvas/${cardId}`));
  await openCard("unknown");
  expect(await loadDraft()).toBeNull();
  await openCard("birthday");
  expect(await loadDraft()).toMatchObject(createCardContent("birthday"));

  traceGesture([0.1, 0.9], [0.9, 0.9]);
  const draft = await loadDraft();
  await openCard("anniversary");
  await pressButton("Keep my draft");
  expect(await loadDraft()).toEqual(draft);
  await openCard("anniversary");
  await pressButton("Use the card");
  expect(await loadDraft()).toMatchObject(createCardContent("anniversary"));
  await pressButton("Undo");
  expect(await loadDraft()).toMatchObject(draft);
});

it("removes the reply link of a draft that a linked card replaces", async () => {
  const { device, loadDraft } = await openCanvas(createDraft({ replyToId: "0b9f1c52-6d0e-4c57-9a43-2f6f3f1d8e7a" }));
  await act(async () => device.platform.emitLink("lovesprig://canvas/birthday"));
  await pressButton("Use the card");
  expect(await loadDraft()).toMatchObject({ ...createCardContent("birthday"), replyToId: null });
});

it("hides what a level 1 server cannot store", async () => {
  const openDraft = NoteEditor.openDraft.bind(NoteEditor);
  jest.spyOn(NoteEditor, "openDraft").mockImplementationOnce((kind, dependencies) => {
    expect(dependencies.apiLevel).toBe(API_LEVEL);
    return openDraft(kind, { ...dependencies, apiLevel: 1 });
  });
  const { loadDraft } = await openCanvas();
  expect(screen.queryAllByLabelText(/^(Brush|Marker|Fill|Stickers|Cards)$/)).toEqual([]);
  await pressButton("Paper");
  expect(screen.queryByLabelText("Paper colour")).toBeNull();
  expect(screen.getAllByLabelText(/needs Premium/)).toHaveLength(4);
  await pressButton("Close");
  await pressButton("Add text");
  expect(screen.queryByLabelText("Font")).toBeNull();
  await fillFields({ "Your words": "hi" });
  await pressButton("Done");
  expect(screen.queryByLabelText("Text rotation")).toBeNull();
  traceGesture([0.1, 0.1], [0.9, 0.1]);
  expect(getContentVersion(await loadDraft())).toBe(1);
});

it("asks before Cancel discards typed text, and only then", async () => {
  const { loadDraft } = await openCanvas();
  await pressButton("Add text");
  await pressButton("Cancel");
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();

  await pressButton("Add text");
  await fillFields({ "Your words": "half a thought" });
  await pressButton("Cancel");
  await pressButton("Keep editing");
  expect(screen.getByLabelText("Your words")).toHaveDisplayValue("half a thought");
  await pressButton("Cancel");
  await pressButton("Discard");
  expect(await loadDraft()).toEqual(createDraft({ strokes: [], texts: [] }));
});

it("reports a failed save, and asks before closing", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { device } = await openCanvas();
  jest.spyOn(device.platform.documentFiles, "writeFile").mockRejectedValue(new Error("ENOSPC"));
  traceGesture([0.5, 0.5]);
  await screen.findByText(/^Couldn’t save your draft/);
  await pressButton("Close");
  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

it("leaves an unreadable draft alone, and opens it on a retry", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { device } = await openCanvas(createDraft());
  await pressButton("Close");
  jest.spyOn(device.platform.documentFiles, "readText").mockRejectedValueOnce(new Error("EIO"));
  await pressButton("Draw");
  await pressButton("Try again");
  await layOutNote();
  expect(screen.getByRole("button", { name: "Text: hi" })).toBeOnTheScreen();
});
