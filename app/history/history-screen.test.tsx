import { DAY_MS, MAX_PAGE_SIZE } from "@lovesprig/core";
import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "@/test/support/render-app";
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

    fireEvent.press(screen.getByLabelText("History"));
    fireEvent(await screen.findByTestId("history-grid"), "endReached");
    expect(await screen.findByText("1 older note is kept safe")).toBeOnTheScreen();
  });
});
