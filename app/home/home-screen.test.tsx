import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildTexts } from "@/test/support/note-fixtures";
import { reportImageEvent, reportLayout } from "@/test/support/note-screens";
import { renderApp } from "@/test/support/render-app";
import { pressButton } from "@/test/support/screen-actions";
import { createPairedDevice } from "@/test/support/test-device";

const findPartnerNote = () => screen.findByTestId("partner-note");

describe("the partner's note", () => {
  it("becomes seen only when its image is displayed in the foreground", async () => {
    const { device, database, partner, server } = await createPairedDevice();
    database.createNote(partner, { kind: "photo" });
    device.platform.state.isForeground.setValue(false);
    await renderApp(device);
    await reportImageEvent(await findPartnerNote(), "load");
    await act(() => device.services.sync.syncDevice());
    expect(server.countRequests("PATCH /notes/:id")).toBe(0);

    await act(async () => device.platform.state.isForeground.setValue(true));
    await waitFor(() => expect(database.listNotes(partner)[0]?.seenAt).not.toBeNull());
  });

  it("is not seen while a dialog covers it", async () => {
    const { device, database, partner, server } = await createPairedDevice(
      (platform) => (platform.background.supportsInstantDelivery = true),
    );
    database.createNote(partner, { kind: "photo" });
    await renderApp(device);
    await pressButton("Get notes instantly");
    await reportImageEvent(await findPartnerNote(), "load");
    await act(() => device.services.sync.syncDevice());
    expect(server.countRequests("PATCH /notes/:id")).toBe(0);
    await pressButton("No thanks");
    await waitFor(() => expect(server.countRequests("PATCH /notes/:id")).toBe(1));
  });

  it("stays on screen until its successor has loaded", async () => {
    const { device, database, partner } = await createPairedDevice();
    database.createNote(partner, { kind: "photo", ...buildTexts("first") });
    await renderApp(device);
    await reportImageEvent(await findPartnerNote(), "load");
    const queryFirstNote = () => screen.queryByLabelText(/“first”/, { includeHiddenElements: true });

    database.createNote(partner, { kind: "photo", ...buildTexts("second") });
    await waitFor(() => {
      expect(screen.getByLabelText(/“second”/)).toBeOnTheScreen();
      expect(queryFirstNote()).toBeOnTheScreen();
    });
    await reportImageEvent(await findPartnerNote(), "load");
    await waitFor(() => expect(queryFirstNote()).not.toBeOnTheScreen());
  });

  it("is downloaded again after the system purged the cache directory", async () => {
    const { device, database, partner } = await createPairedDevice();
    const note = database.createNote(partner, { kind: "photo" });
    const fullUri = await device.getScope().images.getImageUri(note, "full");
    await renderApp(device);
    await act(() => device.services.sync.runBackgroundSync());

    device.platform.cacheFiles.files.clear();
    await reportImageEvent(await findPartnerNote(), "error");
    await waitFor(async () => expect(await device.getScope().images.getCachedImageUri(note.id, "full")).toBe(fullUri));
    expect(await reportImageEvent(await findPartnerNote(), "load")).toBe(fullUri);
  });

  it("explains a failed download, stays unseen, and loads on reconnection", async () => {
    const { device, database, partner, server } = await createPairedDevice();
    const removeFault = server.addFault({ route: "GET /media/:id", errorCode: "UNAVAILABLE" });
    database.createNote(partner, { kind: "photo" });
    await renderApp(device);
    await screen.findByText("This note can’t be loaded right now");
    await act(async () => device.platform.state.isOnline.setValue(false));
    await screen.findByText("This note will appear when you’re back online");
    expect(device.getScope().reactions.pendingReactions.getValue()).toEqual({});
    expect(database.listNotes(partner)[0]?.seenAt).toBeNull();

    removeFault();
    await act(async () => device.platform.state.isOnline.setValue(true));
    expect(await screen.findByTestId("note-image")).toBeOnTheScreen();
  });
});

describe("the first replay", () => {
  it("ends on a tap", async () => {
    const { device, database, partner } = await createPairedDevice();
    database.createNote(partner);
    // In the background the strokes load without a timeout.
    device.platform.state.isForeground.setValue(false);
    await renderApp(device);
    await reportImageEvent(await findPartnerNote(), "load");
    await waitFor(() => expect(device.services.queryClient.isFetching()).toBe(0));
    await act(async () => device.platform.state.isForeground.setValue(true));

    reportLayout(screen.getByTestId("note-frame"));
    expect(screen.getByTestId("note-replay")).toBeOnTheScreen();
    fireEvent.press(screen.getByRole("button", { name: "Skip replay" }));
    expect(screen.queryByTestId("note-replay")).not.toBeOnTheScreen();
    await waitFor(() => expect(database.listNotes(partner)[0]?.seenAt).not.toBeNull());
  });

  it("gives way to the finished note when the strokes are slow", async () => {
    const { device, database, partner, server } = await createPairedDevice();
    server.addFault({ route: "GET /notes/:id", delayMs: Infinity });
    database.createNote(partner);
    await renderApp(device);
    await findPartnerNote();
    await waitFor(() => expect(screen.queryByLabelText("Skip replay")).not.toBeOnTheScreen());
    expect(server.countRequests("GET /notes/:id")).toBe(1);
  });
});

describe("unsent notes", () => {
  it("collapse to two rows, and to one line once they are sent", async () => {
    const { device } = await createPairedDevice();
    device.platform.state.isOnline.setValue(false);
    for (let count = 0; count < 5; count += 1) await device.sendNote();
    await renderApp(device);
    expect(await screen.findAllByText("Queued")).toHaveLength(2);
    fireEvent.press(screen.getByRole("button", { name: "Show 3 more" }));
    expect(screen.getAllByText("Queued")).toHaveLength(5);

    await act(async () => device.platform.state.isOnline.setValue(true));
    await waitFor(() => expect(screen.getByTestId("own-note-status")).toHaveTextContent(/Sent/));
  });
});
