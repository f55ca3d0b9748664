import { createPairedDevice } from "@/test/support/test-device";

beforeEach(() => jest.useFakeTimers());

function failReads(server) {
  server.addFault({ dropsRequest: true, matchesRequest: ({ method }) => method === "GET" });
}

it("stores the result of each write although every read fails", async () => {
  const { server, database, user, device } = await createPairedDevice();
  const { milestones, notes, plant, couple, sync } = device.services;
  const [olderNote, note] = [database.createNote(user), database.createNote(user)];
  const deletedMilestone = database.saveMilestone(user, { title: "Trip", date: "2027-06-01" });
  database.setSubscription(user, "2100-01-01T00:00:00.000Z");
  await sync.syncDevice();
  failReads(server);

  await milestones.createMilestone(device.platform.createUuid(), {
    title: "Kiss",
    date: "2026-10-24",
    remindYearly: false,
  });
  await milestones.deleteMilestone(deletedMilestone.id);
  await notes.deleteNote(note.id);
  await plant.renamePlant("Fern");
  await couple.setWidgetStyle("dark");
  await device.restartApp();
  expect(device.getData()).toMatchObject({
    milestones: [{ title: "Kiss" }],
    feed: { notes: [olderNote], ownLatestNote: olderNote },
    plant: { name: "Fern" },
    profile: { couple: { widgetStyle: "dark" } },
  });
});

it("opens a new couple although every read fails", async () => {
  const { server, database, user, partner, device } = await createPairedDevice();
  await device.services.couple.dissolveCouple(user.coupleId);
  database.invitesByCreator.set(partner, { code: "KB27AC", expiresAt: "2100-01-01T00:00:00.000Z" });
  failReads(server);
  await device.services.couple.joinCouple("KB27AC");
  expect(device.getScope().coupleId).toBe(user.coupleId);
  expect(device.getData()).toMatchObject({ plant: { health: 100 }, feed: { notes: [] }, milestones: [] });
});
