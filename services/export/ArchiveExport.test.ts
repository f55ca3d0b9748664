import { DAY_MS } from "@lovesprig/core";

import { createPairedDevice, type TestDevice } from "@/test/support/test-device";

import { ArchiveExport } from "./ArchiveExport";

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2027-02-14T12:00:00Z") }));

function createExport(device: TestDevice) {
  return new ArchiveExport(device.services, device.getScope().storage.cacheFiles, (uri, mimeType) =>
    device.platform.sharing.shareFile(uri, mimeType),
  );
}

function listArchiveNames(device: TestDevice) {
  return [...device.platform.cacheFiles.files.keys()].flatMap((path) => /[^/]+\.zip$/.exec(path) ?? []);
}

it("shares again without a second download, unless the system purged the file", async () => {
  const { server, device } = await createPairedDevice();
  const archiveExport = createExport(device);
  await archiveExport.shareArchive();
  await archiveExport.shareArchive();
  expect(archiveExport.state.getValue()).toEqual({ phase: "ready", receivedByteCount: 22 });
  expect(server.countRequests("GET /export")).toBe(1);
  device.platform.cacheFiles.files.clear();
  await archiveExport.shareArchive();
  expect(server.countRequests("GET /export")).toBe(2);
  expect(device.platform.state.sharedItems).toEqual(
    Array(3).fill({ uri: expect.stringMatching(/\/lovesprig-2027-02-14\.zip$/), mimeType: "application/zip" }),
  );
});

it("keeps only the newest archive, and none after sign-out", async () => {
  const { device } = await createPairedDevice();
  await createExport(device).shareArchive();
  jest.setSystemTime(Date.now() + DAY_MS);
  await createExport(device).shareArchive();
  expect(listArchiveNames(device)).toEqual(["lovesprig-2027-02-15.zip"]);
  await device.services.account.signOut();
  expect(listArchiveNames(device)).toEqual([]);
});

it("shares nothing and reports no error when cancelled", async () => {
  const { server, device } = await createPairedDevice();
  server.addFault({ route: "GET /export", delayMs: Infinity });
  const archiveExport = createExport(device);
  const completion = archiveExport.shareArchive();
  await jest.advanceTimersByTimeAsync(1);
  expect(archiveExport.state.getValue().phase).toBe("downloading");
  archiveExport.cancelDownload();
  await completion;
  expect(archiveExport.state.getValue()).toEqual({ phase: "idle" });
  expect(device.platform.state.sharedItems).toEqual([]);
});

it("reports a failed download, and succeeds on the next attempt", async () => {
  const { server, device } = await createPairedDevice();
  server.addFault({ route: "GET /export", errorCode: "RATE_LIMITED", count: 1 });
  const archiveExport = createExport(device);
  await archiveExport.shareArchive();
  expect(archiveExport.state.getValue()).toMatchObject({ phase: "failed", error: { status: 429 } });
  await archiveExport.shareArchive();
  expect(device.platform.state.sharedItems).toHaveLength(1);
});

it("downloads again once a note has arrived", async () => {
  const { server, database, partner, device } = await createPairedDevice();
  const archiveExport = createExport(device);
  await archiveExport.shareArchive();
  database.createNote(partner);
  await jest.advanceTimersByTimeAsync(0);
  await archiveExport.shareArchive();
  expect(server.countRequests("GET /export")).toBe(2);
});
