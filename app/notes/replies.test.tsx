import { API_LEVEL, applyReaction, DAY_MS, type Note } from "@lovesprig/core";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { layOutCapture, layOutNote, mockCapture } from "@/test/support/editor-actions";
import { buildTexts } from "@/test/support/note-fixtures";
import { openNoteLink, reportImageEvent, reportLayout } from "@/test/support/note-screens";
import { renderApp } from "@/test/support/render-app";
import { expectText, fillFields, pressButton, queryButton } from "@/test/support/screen-actions";
import { createDraft, createPairedDevice } from "@/test/support/test-device";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

async function openReplySheet(fields = {}) {
  const context = await createPairedDevice();
  const { device, database, partner } = context;
  const note = database.createNote(partner, { ...buildTexts("original"), ...fields });
  await renderApp(device);
  await pressButton("Reply");
  const getStoredNote = () => database.getNoteRecord(partner, note.id).note as Note;
  return { ...context, note, getStoredNote, drafts: device.getScope().drafts };
}

async function openViewer(device, noteId: string) {
  await openNoteLink(device, noteId);
  reportLayout(await screen.findByTestId("note-pager"));
}

const pressEmoji = (name: string) => act(async () => fireEvent.press(screen.getByRole("radio", { name })));

describe("a comment", () => {
  it("shows at once offline, and is sent on reconnection", async () => {
    const { device, getStoredNote } = await openReplySheet();
    await act(async () => device.platform.state.isOnline.setValue(false));
    await fillFields({ Comment: " So sweet " });
    await pressEmoji("Kiss");
    expect(await screen.findByLabelText("Your comment: So sweet 😘")).toBeOnTheScreen();
    expect(getStoredNote().comment).toBeNull();

    await act(async () => device.platform.state.isOnline.setValue(true));
    await waitFor(() => expect(getStoredNote().comment).toBe("So sweet 😘"));
    await pressButton("Reply");
    await pressButton("Remove comment");
    await waitFor(() => expect(getStoredNote().comment).toBeNull());
  });

  it("keeps its text and its note when another note arrives or the sheet is closed by mistake", async () => {
    const { device, database, partner, getStoredNote } = await openReplySheet();
    await fillFields({ Comment: "Lovely" });
    database.createNote(partner);
    await act(() => device.services.sync.syncDevice());
    await pressButton("Close");
    await pressButton("Keep editing");
    await pressButton("Send comment");
    await waitFor(() => expect(getStoredNote().comment).toBe("Lovely"));
  });

  it("takes one tap in the full view, and a second tap changes nothing", async () => {
    const { device, database, partner } = await createPairedDevice();
    const { id } = database.createNote(partner);
    await renderApp(device);
    await openViewer(device, id);
    await pressEmoji("Hug");
    await pressEmoji("Hug");
    await act(() => device.services.sync.syncDevice());
    expect(database.listNotes(partner)).toMatchObject([{ comment: "🤗" }]);
    expect(screen.getByRole("radio", { name: "Hug" })).toBeChecked();
  });
});

describe("Draw on it", () => {
  it("sends a copy that is linked to its original, also one deleted meanwhile", async () => {
    const { device, database, partner, note } = await openReplySheet();
    mockCapture(device);
    await pressButton("Draw on it");
    await layOutNote();
    database.deleteNote(partner, note.id);
    await pressButton("Send");
    await layOutCapture();
    await waitFor(() =>
      expect(database.listNotes(partner)).toMatchObject([
        { replyToId: note.id, texts: [{ text: "original", copyDepth: 1 }] },
      ]),
    );
  });

  it.each([
    ["Keep my draft", "mine"],
    ["Replace it", "original"],
  ])("asks about a draft, and honours %s", async (answer, text) => {
    const { drafts, note } = await openReplySheet();
    await drafts.saveDraft(createDraft(buildTexts("mine")));
    await pressButton("Draw on it");
    await expectText("Replace your draft?");
    expect(await drafts.loadDraft("drawing")).toMatchObject({ texts: [{ text: "mine" }] });
    await pressButton(answer);
    const draft = await drafts.loadDraft("drawing");
    expect([draft?.texts[0]?.text, draft?.replyToId]).toEqual([text, text === "mine" ? undefined : note.id]);
  });

  it("resumes a draft that continues the same note", async () => {
    const { drafts, note } = await openReplySheet();
    const texts = [{ ...note.texts[0]!, copyDepth: 1 }, ...buildTexts("mine").texts];
    await drafts.saveDraft(createDraft({ texts, replyToId: note.id }));
    await pressButton("Draw on it");
    await expectText("Replying to Noah");
    expect(await drafts.loadDraft("drawing")).toMatchObject({ texts });
  });

  it("does not take the copy of another note for a draft to resume", async () => {
    const { drafts } = await openReplySheet();
    const texts = [{ ...buildTexts("other").texts[0]!, copyDepth: 1 }];
    await drafts.saveDraft(createDraft({ texts, replyToId: randomUUID() }));
    await pressButton("New drawing");
    await expectText("Replying to Noah");
    for (const name of ["Close", "Reply", "Draw on it"]) await pressButton(name);
    await expectText("Replace your draft?");
  });

  it("leaves no draft when the user adds nothing", async () => {
    const { drafts } = await openReplySheet();
    await pressButton("Draw on it");
    await expectText("Replying to Noah");
    await pressButton("Close");
    expect(await drafts.loadDraft("drawing")).toBeNull();
  });

  it("is disabled for a note of a newer version, which a new drawing can still answer", async () => {
    const { drafts, note } = await openReplySheet({ contentVersion: API_LEVEL + 1 });
    await expectText(/^Update Lovesprig to draw/);
    expect(queryButton("Draw on it")).toBeDisabled();
    await pressButton("New drawing");
    await expectText("Replying to Noah");
    expect(await drafts.loadDraft("drawing")).toMatchObject({ replyToId: note.id, strokes: [], texts: [] });
  });

  it("is absent for a photo, which a reply only links to", async () => {
    const { drafts, note } = await openReplySheet({ kind: "photo" });
    expect(queryButton("Draw on it")).toBeNull();
    await pressButton("New photo");
    await expectText("Replying to Noah");
    expect(await drafts.loadDraft("photo")).toMatchObject({ replyToId: note.id, photoPath: null });
  });
});

describe("a reply's original", () => {
  it("is named, until it is deleted", async () => {
    const { device, database, user, partner } = await createPairedDevice();
    const { id: replyToId } = database.createNote(user, { kind: "photo" });
    const reply = database.createNote(partner, { replyToId });
    await renderApp(device);
    await openViewer(device, reply.id);
    await expectText("Your photo");
    database.deleteNote(user, replyToId);
    await expectText("A deleted note");
    expect(within(queryButton("In reply to")!).queryByTestId("note-image", { includeHiddenElements: true })).toBeNull();
  });

  it("leads to Premium when it is older than 30 days", async () => {
    const { device, database, partner } = await createPairedDevice();
    const { id: replyToId } = database.createNote(partner, {
      createdAt: new Date(Date.now() - 31 * DAY_MS).toISOString(),
    });
    const reply = database.createNote(partner, { replyToId });
    await renderApp(device);
    await openViewer(device, reply.id);
    await pressButton("A note older than 30 days");
    await expectText("See Premium");
  });

  it("is dropped from the reply when the server does not know it", async () => {
    const { device, database, user } = await createPairedDevice();
    const draft = createDraft({ ...buildTexts("mine"), replyToId: randomUUID() });
    await device.getScope().outbox.enqueueNote(draft, { render: new Uint8Array(1), overlay: null });
    await device.getScope().outbox.flushEntries();
    await device.services.sync.runBackgroundSync();
    expect(database.listNotes(user)).toMatchObject([{ texts: [{ text: "mine" }], replyToId: null }]);
  });
});

it("offers only the heart on a server of API level 1", async () => {
  const { device, database, partner, server } = await createPairedDevice();
  server.jsonReplacer = (key, value) => (key === "apiLevel" ? undefined : value);
  database.createNote(partner);
  await device.services.sync.runBackgroundSync();
  await renderApp(device);
  expect(await screen.findByRole("switch", { name: "Heart" })).toBeOnTheScreen();
  expect(queryButton("Reply")).toBeNull();
});

describe("new notes", () => {
  it("are counted on Home and on History's tab, and Home steps through them", async () => {
    const { device, database, partner } = await createPairedDevice();
    for (const text of ["first", "second", "third"])
      database.createNote(partner, { kind: "photo", ...buildTexts(text) });
    await renderApp(device);
    expect(await screen.findByLabelText("History, 3 new notes")).toBeOnTheScreen();

    for (const [text, tabLabel, buttonName] of [
      ["third", "History, 2 new notes", "2 more new"],
      ["second", "History, 1 new note", "1 more new"],
      ["first", "History", "Back to latest"],
    ] as const) {
      await screen.findByLabelText(new RegExp(`“${text}”`));
      await reportImageEvent(screen.getByTestId("partner-note"), "load");
      expect(await screen.findByLabelText(tabLabel)).toBeOnTheScreen();
      await pressButton(buttonName);
    }
    expect(await screen.findByLabelText(/“third”/)).toBeOnTheScreen();
    expect(queryButton("Back to latest")).toBeNull();
    await waitFor(() => expect(database.listNotes(partner).filter(({ seenAt }) => !seenAt)).toEqual([]));
  });

  it("are announced on another screen, unless they arrived on Home", async () => {
    const { device, database, partner, server } = await createPairedDevice();
    await renderApp(device);
    database.createNote(partner);
    await screen.findByTestId("note-image");
    server.addFault({ route: "GET /media/:id", delayMs: 300 });
    await pressButton("Settings");
    expect(screen.queryByTestId("arrival-banner")).toBeNull();

    database.createNote(partner, { kind: "photo" });
    await within(await screen.findByTestId("arrival-banner")).findByTestId("note-image", {
      includeHiddenElements: true,
    });
    await pressButton("New photo from Noah");
    expect(await screen.findByTestId("note-pager")).toBeOnTheScreen();
    expect(server.countRequests("GET /media/:id")).toBe(2);
    expect(screen.queryByTestId("arrival-banner")).toBeNull();
  });
});

it("shows the user's own note on Home until the partner sends one, with their comment", async () => {
  const { device, database, user, partner } = await createPairedDevice();
  const note = database.createNote(user);
  await renderApp(device);
  await screen.findByTestId("own-note");
  database.replaceNote(partner, applyReaction(note, { comment: "Wow" }, new Date()));
  expect(await screen.findByLabelText("Comment from Noah: Wow")).toBeOnTheScreen();
  await expectText("Noah commented on your drawing");
});
