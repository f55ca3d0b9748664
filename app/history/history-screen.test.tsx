import { DAY_MS, MAX_PAGE_SIZE } from "@lovesprig/core";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "@/test/support/render-app";
import { expectText, fillFields, pressButton } from "@/test/support/screen-actions";
import { createPairedDevice } from "@/test/support/test-device";

describe("History", () => {
  it("counts the notes that were locked before their page was loaded", async () => {
    const { device, database, partner } = await createPairedDevice();
    const createdAt = new Date(Date.now() - 29 * DAY_MS).toISOString();
    const oldNote = database.createNote(partner, { createdAt });
    for (let count = 0; count < MAX_PAGE_SIZE; count += 1) database.createNote(partner);
    await device.services.sync.reloadFeed();
    expect(device.getData().feed).toMatchObject({ hasOlderNotes: true, lockedNoteCount: 0 });
    oldNote.createdAt = new Date(Date.now() - 31 * DAY_MS).toISOString();
    await renderApp(device);

    fireEvent.press(screen.getByLabelText(/^History/));
    const grid = await screen.findByTestId("history-grid");
    fireEvent(grid, "layout", { nativeEvent: { layout: { width: 390, height: 20_000 } } });
    fireEvent(grid, "contentSizeChange", 390, 20_000);
    expect(await screen.findByText("1 older note is kept safe")).toBeOnTheScreen();
  });
});

describe("History's filters", () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date("2026-01-01T12:00:00Z") }));

  /** The two notes of 2026 are beyond the cached window. */
  async function openHistory() {
    const context = await createPairedDevice();
    const { device, database, user, partner } = context;
    const createNote = (sender, description, date, liked = false) => {
      jest.setSystemTime(new Date(`${date}T12:00:00Z`));
      const note = { ...database.createNote(sender, { description }), liked };
      database.replaceNote(sender, note);
      return note;
    };
    const oldestNote = createNote(partner, "Old café", "2026-02-01", true);
    createNote(user, "Old picnic", "2026-03-15", true);
    for (let count = 0; count < MAX_PAGE_SIZE; count += 1) createNote(partner, null, "2026-10-10");
    createNote(user, "New cafe", "2027-02-01");
    database.setSubscription(user, "2030-01-01T00:00:00.000Z");
    await device.services.sync.reloadFeed();
    await renderApp(device);
    fireEvent.press(screen.getByLabelText(/^History/));
    return { ...context, oldestNote };
  }

  const toggleChip = async (name: string) => fireEvent.press(await screen.findByRole("checkbox", { name }));
  const expectTiles = (descriptions: string[]) =>
    waitFor(() =>
      expect(screen.queryAllByLabelText(/^Drawing from /).map(({ props }) => props.accessibilityLabel)).toEqual(
        descriptions.map((description) => expect.stringContaining(description)),
      ),
    );

  it("searches cached notes offline and says so, then adds older matches on reconnection", async () => {
    const { device } = await openHistory();
    await act(async () => device.platform.state.isOnline.setValue(false));
    await pressButton("Search notes");
    await fillFields({ "Search notes": "CAFE " });
    await expectText("Offline — only notes saved on this phone");
    await expectTiles(["New cafe"]);

    await act(async () => device.platform.state.isOnline.setValue(true));
    await expectTiles(["New cafe", "Old café"]);
    await toggleChip("Mine");
    await expectTiles(["New cafe"]);
    await toggleChip("Photos");
    await pressButton("Show all notes");
    await expectText("October 2026");
  });

  it("pages through the whole history on a server without filters", async () => {
    const { device, server } = await openHistory();
    server.jsonReplacer = (key, value) => (key === "apiLevel" ? undefined : value);
    await act(() => device.services.sync.syncDevice());
    await toggleChip("Hearted");
    await waitFor(() => expect(device.getData().feed.hasOlderNotes).toBe(false));
    await expectTiles(["Old picnic", "Old café"]);
  });

  it("drops an older match that the partner deletes", async () => {
    const { database, partner, oldestNote } = await openHistory();
    await toggleChip("Hearted");
    await expectTiles(["Old picnic", "Old café"]);
    database.deleteNote(partner, oldestNote.id);
    await expectTiles(["Old picnic"]);
  });

  it("pages through the matches in the viewer, and keeps a note open when its heart is removed", async () => {
    const { device, database, user, oldestNote } = await openHistory();
    await toggleChip("Hearted");
    await pressButton("Drawing from .*Old picnic");
    await pressButton("Delete");
    await pressButton("Delete");
    await expectText("Feb 1, 2026");
    await act(async () => fireEvent.press(screen.getByLabelText("Heart")));
    await waitFor(() => expect(database.getNoteRecord(user, oldestNote.id).note).toMatchObject({ liked: false }));
    await act(() => device.services.sync.syncDevice());
    await expectText("Feb 1, 2026");
    expect(device.getData().feed.notes).toHaveLength(MAX_PAGE_SIZE);

    await pressButton("Back");
    await expectText("No notes found");
  });

  it("jumps to a month without loading the notes in between, and back", async () => {
    const { device } = await openHistory();
    await pressButton("Jump to a month");
    await pressButton("February 2026");
    await expectTiles(["Old café"]);
    expect(device.getData().feed.notes).toHaveLength(MAX_PAGE_SIZE);
    await pressButton("Newest");
    await expectText("February 2027");
  });

  it("opens the note of a year ago, and saves it to Photos once", async () => {
    const { device } = await openHistory();
    const saveToPhotos = jest.spyOn(device.platform.sharing, "saveToPhotos").mockResolvedValueOnce(false);
    await pressButton("On this day, 1 year ago");
    await expectText("Feb 1, 2026");
    await pressButton("Save to Photos");
    await pressButton("Open settings");
    await pressButton("Save to Photos");
    await expectText("Saved to Photos");
    await pressButton("Save to Photos");
    expect(saveToPhotos).toHaveBeenCalledTimes(2);
  });
});
