import { DAY_MS, MAX_PAGE_SIZE, SECOND_MS } from "@lovesprig/core";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildTexts } from "@/test/support/note-fixtures";
import { openNoteLink, reportLayout } from "@/test/support/note-screens";
import { renderApp } from "@/test/support/render-app";
import { advanceTimers, expectText, pressButton } from "@/test/support/screen-actions";
import { createPairedDevice } from "@/test/support/test-device";

async function expectViewedNote(text: string) {
  reportLayout(await screen.findByTestId("note-pager"));
  expect(await screen.findByRole("img", { name: new RegExp(`“${text}”`) })).toBeOnTheScreen();
}

function getPastInstant(dayCount: number) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

describe("a link", () => {
  it.each(["its id", "a null id"])("with %s opens a note that the sync has not fetched", async (linkKind) => {
    const { device, database, partner, server } = await createPairedDevice();
    database.createNote(partner, buildTexts("cached"));
    await renderApp(device);
    await screen.findByLabelText(/“cached”/);
    for (const connection of server.connections) connection.isSilent = true;
    const note = database.createNote(partner, buildTexts("new"));

    await openNoteLink(device, linkKind === "its id" ? note.id : null);
    await expectViewedNote("new");
  });

  it("changes the note while the view is open", async () => {
    const { device, database, partner } = await createPairedDevice();
    database.createNote(partner, buildTexts("older"));
    const note = database.createNote(partner, buildTexts("newer"));
    await renderApp(device);
    await openNoteLink(device, note.id);
    await expectViewedNote("newer");
    fireEvent.press(screen.getByRole("button", { name: "Next note" }));
    await expectViewedNote("older");

    await openNoteLink(device, note.id);
    await expectViewedNote("newer");
  });

  it("loads the pages up to a note that is older than the feed", async () => {
    const { device, database, partner } = await createPairedDevice();
    const note = database.createNote(partner, buildTexts("oldest"));
    for (let count = 0; count < 2 * MAX_PAGE_SIZE; count += 1) database.createNote(partner);
    await device.services.sync.reloadFeed();
    expect(device.listNoteIds()).not.toContain(note.id);
    await renderApp(device);

    await openNoteLink(device, note.id);
    await expectViewedNote("oldest");
  });

  it("opens the partner's latest note at any age, and offers premium for an older one", async () => {
    const { device, database, partner } = await createPairedDevice();
    const lockedNote = database.createNote(partner, { createdAt: getPastInstant(50) });
    database.createNote(partner, { createdAt: getPastInstant(40), ...buildTexts("latest") });
    await renderApp(device);

    await openNoteLink(device, null);
    await expectViewedNote("latest");
    await openNoteLink(device, lockedNote.id);
    expect(await screen.findByRole("button", { name: "See Premium" })).toBeOnTheScreen();
  });

  it("says that it is offline, and on reconnection that the note was deleted", async () => {
    const { device, database, partner } = await createPairedDevice();
    const note = database.createNote(partner);
    database.deleteNote(partner, note.id);
    await device.services.sync.syncDevice();
    device.platform.state.isOnline.setValue(false);
    await renderApp(device);

    await openNoteLink(device, note.id);
    await screen.findByText("This note can’t be loaded right now");
    await act(async () => device.platform.state.isOnline.setValue(true));
    expect(await screen.findByText("This note was deleted")).toBeOnTheScreen();
  });
});

describe("the position", () => {
  it("survives arrivals and deletions, and shows no other note when the partner deletes this one", async () => {
    const { device, database, partner } = await createPairedDevice();
    const createNote = (text: string) => database.createNote(partner, buildTexts(text)).id;
    const [, secondId, thirdId] = [createNote("first"), createNote("second"), createNote("third")];
    await renderApp(device);
    await openNoteLink(device, secondId);
    await expectViewedNote("second");

    database.deleteNote(partner, thirdId);
    await waitFor(() => expect(screen.getByRole("button", { name: "Previous note" })).toBeDisabled());
    createNote("fourth");
    await waitFor(() => expect(screen.getByRole("button", { name: "Previous note" })).toBeEnabled());
    await expectViewedNote("second");

    database.deleteNote(partner, secondId);
    await expectText("This note was deleted");
    expect(screen.queryByTestId("note-pager")).toBeNull();
  });

  it("moves on from a note that the user cancels or deletes, at any age, and closes after the last", async () => {
    const { device, database, user, server } = await createPairedDevice();
    database.createNote(user, { createdAt: getPastInstant(31), ...buildTexts("old") });
    server.addFault({ route: "POST /media", errorCode: "UNAVAILABLE" });
    const noteId = await device.sendNote(buildTexts("queued"));
    await renderApp(device);
    await expectText(/^Lovesprig is unavailable/);
    await openNoteLink(device, noteId);
    await expectViewedNote("queued");
    await pressButton("Cancel");
    await pressButton("Discard");
    await expectViewedNote("old");
    await pressButton("Delete");
    await pressButton("Delete");
    await expectText("No notes yet — send the first one");
    expect(database.listNotes(user)).toEqual([]);
  });

  it("stays on an unsent note while it is delivered", async () => {
    const { device } = await createPairedDevice();
    device.platform.state.isOnline.setValue(false);
    const noteId = await device.sendNote(buildTexts("first"));
    await device.sendNote(buildTexts("second"));
    await renderApp(device);
    await openNoteLink(device, noteId);
    await expectViewedNote("first");
    expect(screen.queryByRole("button", { name: "Delete" })).not.toBeOnTheScreen();

    await act(async () => device.platform.state.isOnline.setValue(true));
    await screen.findByRole("button", { name: "Delete" });
    await expectViewedNote("first");
  });
});

it("reports a replay that the server does not answer within 10 s", async () => {
  jest.useFakeTimers();
  const { device, database, user, server } = await createPairedDevice();
  const note = database.createNote(user);
  server.addFault({ route: "GET /notes/:id", delayMs: Infinity });
  await renderApp(device);
  await openNoteLink(device, note.id);
  await pressButton("Replay");
  await advanceTimers(10 * SECOND_MS);
  expect(screen.getByText(/^Can’t reach Lovesprig/)).toBeOnTheScreen();
});
