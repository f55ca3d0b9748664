import { Directory, File } from "expo-file-system";

import { createPairedDevice } from "@/test/support/test-device";
import type { Timeline } from "@/widgets/ios-timelines";

import { createNativeWidgets } from "./index";

const createMockWidget = () => ({ reload: jest.fn(), updateTimeline: jest.fn<void, [Timeline]>() });
const mockWidgets = { NoteWidget: createMockWidget(), DateWidget: createMockWidget() };

jest.mock("expo-widgets", () => ({
  widgetsDirectory: "file:///mock/document/group/ExpoWidgets/",
  createWidget: (name: keyof typeof mockWidgets) => mockWidgets[name],
}));
jest.mock("react-native-android-widget", () => {
  throw new Error("react-native-android-widget must not be evaluated on iOS");
});

const container = new Directory("file:///mock/document/group");
const credentialFile = new File(container, "Library/Caches/widget-credential.json");
const imageFile = new File(container, "ExpoWidgets/note.webp");
const entityTagFile = new File(container, "ExpoWidgets/note.etag");

beforeEach(() => {
  if (container.exists) container.delete();
  for (const path of ["", "ExpoWidgets", "Library", "Library/Caches"]) new Directory(container, path).create();
});

function getTimeline(name: keyof typeof mockWidgets) {
  return mockWidgets[name].updateTimeline.mock.lastCall![0];
}

function simulateExtensionDownload() {
  imageFile.write("a newer render");
  entityTagFile.write('"newer"');
}

async function createFixture() {
  const fixture = await createPairedDevice((platform) =>
    Object.assign(platform, { widgets: createNativeWidgets(platform) }),
  );
  const runSync = () => fixture.device.services.sync.runBackgroundSync();
  fixture.database.saveMilestone(fixture.partner, { title: "Wedding", date: "2020-06-01" });
  const note = fixture.database.createNote(fixture.partner);
  await runSync();
  return { ...fixture, note, runSync };
}

test("shares the image, its entity tag and a token other than the session's with the extension", async () => {
  const { server, device, note } = await createFixture();
  const { token, widgetToken } = device.services.session.getValue()!;
  expect(imageFile.textSync()).toBe(`render of ${note.id}`);
  expect(entityTagFile.textSync()).toBe(`"${note.id}"`);
  expect(JSON.parse(credentialFile.textSync())).toEqual({ url: `${server.url}/widget/note`, token: widgetToken });
  expect(widgetToken).not.toBe(token);
  expect(getTimeline("NoteWidget")[0]?.props.content).toEqual({
    type: "note",
    imageUri: imageFile.uri,
    senderName: "Noah",
  });
  expect(getTimeline("DateWidget")[365]?.props.content).toMatchObject({ type: "count", title: "Wedding" });
});

test("an unchanged sync reloads nothing, and a new note reloads only the note widget", async () => {
  const { database, partner, runSync } = await createFixture();
  jest.clearAllMocks();
  await runSync();
  expect(mockWidgets.NoteWidget.updateTimeline).not.toHaveBeenCalled();

  const note = database.createNote(partner);
  await runSync();
  expect(imageFile.textSync()).toBe(`render of ${note.id}`);
  expect(mockWidgets.NoteWidget.updateTimeline).toHaveBeenCalledTimes(1);
  expect(mockWidgets.NoteWidget.reload).not.toHaveBeenCalled();
  expect(mockWidgets.DateWidget.updateTimeline).not.toHaveBeenCalled();
});

test("a time zone change moves the midnights", async () => {
  const { device, runSync } = await createFixture();
  device.platform.state.timeZone.setValue("Africa/Lagos");
  await runSync();
  expect(getTimeline("DateWidget")[1]?.date.toISOString()).toMatch(/T23:00:00.000Z$/);
});

test("deleting the only note deletes the image and keeps the credential", async () => {
  const { database, partner, note, runSync } = await createFixture();
  database.deleteNote(partner, note.id);
  await runSync();
  expect([imageFile.exists, entityTagFile.exists, credentialFile.exists]).toEqual([false, false, true]);
});

test.each([
  ["download", simulateExtensionDownload, "a newer render"],
  ["deletion", () => [imageFile, entityTagFile].forEach((file) => file.delete()), false],
])("an offline start does not undo the extension's %s", async (_, simulateRefresh, expectedImage) => {
  const { device, runSync } = await createFixture();
  device.platform.state.isOnline.setValue(false);
  simulateRefresh();
  await device.restartApp();
  await runSync();
  expect(imageFile.exists && imageFile.textSync()).toBe(expectedImage);
});

test("a sync makes the extension revalidate an image that the app never saw", async () => {
  const { runSync } = await createFixture();
  simulateExtensionDownload();
  jest.clearAllMocks();
  await runSync();
  expect(mockWidgets.NoteWidget.reload).toHaveBeenCalled();
});

test("a sync restores a purged credential", async () => {
  const { runSync } = await createFixture();
  const expectedContent = credentialFile.textSync();
  credentialFile.delete();
  await runSync();
  expect(credentialFile.textSync()).toBe(expectedContent);
});

test.each([
  ["signOut", "Sign in"],
  ["deleteAccount", "Sign in"],
  ["dissolveCouple", "Pair up"],
] as const)("%s deletes every shared file, the credential first", async (operation, expectedTitle) => {
  const { device } = await createFixture();
  simulateExtensionDownload();
  const deletion = jest.spyOn(File.prototype, "delete");
  const { account, couple } = device.services;
  await (operation === "dissolveCouple" ? couple.dissolveCouple(device.getScope().coupleId) : account[operation]());
  await device.services.sync.applyEffects();

  expect((deletion.mock.contexts[0] as File).uri).toBe(credentialFile.uri);
  expect(new Directory(container, "ExpoWidgets").list()).toEqual([]);
  const entries = [...getTimeline("NoteWidget"), ...getTimeline("DateWidget")];
  expect(entries.map(({ props }) => props.content)).toMatchObject(Array(3).fill({ title: expectedTitle }));
  deletion.mockRestore();
});
