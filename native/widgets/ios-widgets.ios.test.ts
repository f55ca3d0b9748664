import { Directory, File } from "expo-file-system";

import { createPairedDevice } from "@/test/support/test-device";

import { createNativeWidgets } from "./index";

const mockReload = jest.fn();

jest.mock("expo-widgets", () => ({
  widgetsDirectory: "file:///mock/document/group/ExpoWidgets/",
  createWidget: (name: string) => ({ reload: () => mockReload(name) }),
}));
jest.mock("react-native-android-widget", () => {
  throw new Error("react-native-android-widget must not be evaluated on iOS");
});

const container = new Directory("file:///mock/document/group");
const getSharedFile = (path: string) => new File(container, "Library/Caches/Widgets", path);
const credentialFile = getSharedFile("credential.json");
const snapshotFile = getSharedFile("snapshot.json");
const responseFile = getSharedFile("response.json");
const imageFile = getSharedFile("note/image");
const copyFile = getSharedFile("note/480.png");
const entityTagFile = getSharedFile("note/etag");

beforeEach(() => {
  if (container.exists) container.delete();
  for (const path of ["", "ExpoWidgets", "Library", "Library/Caches"]) new Directory(container, path).create();
});

function readFile(file: File) {
  return file.exists ? file.textSync() : null;
}

function listFiles(directory = container): File[] {
  return directory.list().flatMap((entry) => (entry instanceof File ? entry : listFiles(entry)));
}

function simulateExtensionDownload() {
  for (const file of [responseFile, imageFile, copyFile, entityTagFile]) file.write("downloaded");
}

async function createFixture() {
  const fixture = await createPairedDevice((platform) =>
    Object.assign(platform, { widgets: createNativeWidgets(platform) }),
  );
  const runSync = () => fixture.device.services.sync.runBackgroundSync();
  fixture.database.saveMilestone(fixture.partner, { title: "Wedding", date: "2020-06-01" });
  const note = fixture.database.createNote(fixture.partner);
  await runSync();
  mockReload.mockClear();
  return { ...fixture, note, runSync };
}

test("shares the snapshot, the image, its entity tag and a token other than the session's", async () => {
  const { server, device, note } = await createFixture();
  const { token, widgetToken } = device.services.session.getValue()!;
  expect([imageFile, entityTagFile].map(readFile)).toEqual([`render of ${note.id}`, `"${note.id}"`]);
  expect(JSON.parse(snapshotFile.textSync())).toEqual(device.services.widgetSnapshot.getValue());
  expect(JSON.parse(credentialFile.textSync())).toEqual({
    noteUrl: `${server.url}/widget/note`,
    stateUrl: `${server.url}/widget/state`,
    token: widgetToken,
  });
  expect(widgetToken).not.toBe(token);
});

test("keeps every file out of backups, and deletes those of version 1.0.0", async () => {
  for (const path of ["ExpoWidgets/note.webp", "ExpoWidgets/note.etag", "Library/Caches/widget-credential.json"])
    new File(container, path).write("legacy");
  await createFixture();
  expect(listFiles().filter(({ uri }) => !uri.includes("/Library/Caches/Widgets/"))).toEqual([]);
});

test("an unchanged sync reloads nothing; a new note replaces the extension's files and reloads every widget", async () => {
  const { database, partner, runSync } = await createFixture();
  await runSync();
  expect(mockReload).not.toHaveBeenCalled();

  simulateExtensionDownload();
  const note = database.createNote(partner);
  await runSync();
  expect([imageFile, copyFile, responseFile].map(readFile)).toEqual([`render of ${note.id}`, null, null]);
  expect(new Set(mockReload.mock.calls.flat())).toEqual(new Set(["NoteWidget", "PlantWidget", "DateWidget"]));
});

test("deleting the only note deletes the image and keeps the credential", async () => {
  const { database, partner, note, runSync } = await createFixture();
  database.deleteNote(partner, note.id);
  await runSync();
  expect([imageFile.exists, entityTagFile.exists, credentialFile.exists]).toEqual([false, false, true]);
});

test.each([
  ["download", simulateExtensionDownload, "downloaded"],
  ["deletion", () => imageFile.parentDirectory.delete(), null],
])(
  "neither an offline start nor a local setting undoes the extension's %s",
  async (_, simulateRefresh, expectedContent) => {
    const { device, runSync } = await createFixture();
    device.platform.state.isOnline.setValue(false);
    simulateRefresh();
    await device.restartApp();
    await device.services.preferences.updateFields({ isWidgetNoteHidden: true, language: "en" });
    await runSync();
    expect([imageFile, responseFile].map(readFile)).toEqual([expectedContent, expectedContent]);
    expect(JSON.parse(snapshotFile.textSync()).isNoteHidden).toBe(true);
  },
);

test("a sync makes the extension revalidate an image that the app never saw", async () => {
  const { runSync } = await createFixture();
  simulateExtensionDownload();
  await runSync();
  expect(mockReload).toHaveBeenCalledWith("NoteWidget");
});

test("the next start restores purged files", async () => {
  const { device, runSync } = await createFixture();
  const files = [credentialFile, snapshotFile, imageFile, entityTagFile];
  const expectedContents = files.map(readFile);
  credentialFile.parentDirectory.delete();
  await device.restartApp();
  await runSync();
  expect(files.map(readFile)).toEqual(expectedContents);
});

test.each([
  ["signOut", "signedOut"],
  ["deleteAccount", "signedOut"],
  ["dissolveCouple", "unpaired"],
] as const)(
  "%s leaves nothing of the couple in any file, and deletes the credential first",
  async (operation, accountState) => {
    const { device, note } = await createFixture();
    simulateExtensionDownload();
    const deletion = jest.spyOn(File.prototype, "delete");
    const { account, couple } = device.services;
    await (operation === "dissolveCouple" ? couple.dissolveCouple(device.getScope().coupleId) : account[operation]());
    await device.services.sync.applyEffects();

    expect((deletion.mock.contexts[0] as File).uri).toBe(credentialFile.uri);
    for (const secret of ["downloaded", "Noah", "Wedding", "token", note.id])
      expect(listFiles().map(readFile).join()).not.toContain(secret);
    expect(JSON.parse(snapshotFile.textSync())).toMatchObject({ accountState });
    deletion.mockRestore();
  },
);
