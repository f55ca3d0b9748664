import "@/test/fakes/native";

import { waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createServices, type Services } from "@/services/create-services";
import { InMemoryServer } from "@/test/fakes/InMemoryServer";
import {
  backgroundActions,
  periodicTaskOptionsByName,
  runHeadlessTask,
  runPeriodicTask,
} from "@/test/fakes/native/background";
import { keychainItems, setAppState } from "@/test/fakes/native/device";
import { connectToServer, handleRequest } from "@/test/fakes/native/network";
import { presentedRequests, scheduledRequests } from "@/test/fakes/native/notifications";
import { createDraft, RENDER_BYTES, TestDevice } from "@/test/support/test-device";

import { createNativePlatform } from "./create-native-platform";
import type { NativePushService } from "./NativePushService";
import { registerApp } from "./register-app";

const mockUpdateWidgets = jest.fn();
jest.mock("./widgets", () => ({
  createNativeWidgets: () => ({ updateWidgets: mockUpdateWidgets }),
  registerWidgetTask: () => {},
}));
// No test here mounts a React tree.
jest.mock("@/app/App", () => ({}));

let server: InMemoryServer;
let partnerDevice: TestDevice;
let services: Services;

function startProcess() {
  services = createServices(createNativePlatform());
  registerApp(services);
}

async function killProcess() {
  await services.sync.applyEffects();
  await services.stop();
  services.queryClient.clear();
  (services.platform.push as NativePushService).setAddress(null);
  backgroundActions.activeOptions = null;
  setAppState("background");
}

function sendNote() {
  return services.coupleScopes.getValue()!.outbox.enqueueNote(createDraft(), { render: RENDER_BYTES, overlay: null });
}

async function sendPartnerNote() {
  const noteId = await partnerDevice.sendNote();
  await partnerDevice.services.sync.runBackgroundSync();
  return noteId;
}

async function queueNoteAndRestart() {
  const removeFault = server.addFault({ route: "POST /media", errorCode: "UNAVAILABLE" });
  const noteId = await sendNote();
  await services.sync.runBackgroundSync();
  await killProcess();
  removeFault();
  startProcess();
  return noteId;
}

async function listDeliveredNoteIds() {
  await partnerDevice.services.sync.syncDevice();
  return partnerDevice.listNoteIds();
}

beforeEach(async () => {
  server = new InMemoryServer();
  const { database } = server;
  database.createCouple(database.findOrCreateUser("mia"), database.findOrCreateUser("noah"));
  partnerDevice = await new TestDevice(server).signIn("noah");
  connectToServer(server);
  startProcess();
  await services.account.changeServer(server.url);
  await services.account.signIn({ username: "mia", password: "any-password" });
  await services.sync.runBackgroundSync();
});

afterEach(killProcess);

it("notifies once and updates the widget when the periodic task starts a closed app", async () => {
  await killProcess();
  const noteId = await sendPartnerNote();
  startProcess();

  expect(await runPeriodicTask()).toBe(true);
  expect([...presentedRequests.values()]).toMatchObject([
    { content: { title: "Noah sent you a note", data: { url: `lovesprig://notes/${noteId}` } } },
  ]);
  const [snapshot] = mockUpdateWidgets.mock.lastCall;
  expect(snapshot.noteId).toBe(noteId);
  expect(await services.platform.documentFiles.readBytes(snapshot.latestImagePath)).toEqual(RENDER_BYTES);

  presentedRequests.clear();
  await killProcess();
  startProcess();
  await runPeriodicTask();
  expect(presentedRequests.size).toBe(0);
});

it("reports a failed periodic task during an outage, and stays signed in and registered", async () => {
  await killProcess();
  server.addFault({ errorCode: "UNAVAILABLE" });
  startProcess();

  expect(await runPeriodicTask()).toBe(false);
  expect(services.session.getValue()).not.toBeNull();
  expect(periodicTaskOptionsByName.size).toBe(1);
});

it("delivers a note that an earlier process queued", async () => {
  const noteId = await queueNoteAndRestart();

  expect(await runPeriodicTask()).toBe(true);
  expect(await listDeliveredNoteIds()).toEqual([noteId]);
  expect(services.coupleScopes.getValue()?.outbox.entries.getValue()).toEqual([]);
});

it("retries in the same periodic task an upload that failed because the app was suspended", async () => {
  const { outbox } = services.coupleScopes.getValue()!;
  const forwardRequest = handleRequest.getMockImplementation()!;
  const rejectUpload = await new Promise<(error: Error) => void>((resolve) => {
    handleRequest.mockImplementation((url, init, body) =>
      url.endsWith("/media") ? new Promise((_resolve, reject) => resolve(reject)) : forwardRequest(url, init, body),
    );
    void sendNote();
  });
  setAppState("background");
  // The upload fails only once JavaScript runs again, during the task's first request.
  handleRequest.mockImplementation(forwardRequest).mockImplementationOnce(async (url, init, body) => {
    rejectUpload(new Error("The network connection was lost"));
    await outbox.flushEntries();
    return forwardRequest(url, init, body);
  });

  await runPeriodicTask();
  expect(server.countRequests("POST /notes")).toBe(1);
});

it("delivers each note once when the user opens the app and sends during a headless flush", async () => {
  const queuedNoteId = await queueNoteAndRestart();
  const forwardRequest = handleRequest.getMockImplementation()!;
  let sentNoteId: string | undefined;
  let hasBackgroundAssertion = false;
  handleRequest.mockImplementation(async (url, init, body) => {
    if (url.endsWith("/media") && !sentNoteId) {
      hasBackgroundAssertion = backgroundActions.activeOptions !== null;
      setAppState("active");
      sentNoteId = await sendNote();
    }
    return forwardRequest(url, init, body);
  });

  await runPeriodicTask();
  expect((await listDeliveredNoteIds())?.sort()).toEqual([queuedNoteId, sentNoteId].sort());
  expect(server.countRequests("POST /notes")).toBe(2);
  expect(hasBackgroundAssertion).toBe(true);
});

it("leaves no task, service, notification or credential after sign-out", async () => {
  await services.preferences.updateFields({ isInstantDeliveryEnabled: true });
  setAppState("background");
  await sendPartnerNote();
  await runPeriodicTask();
  const nativeCollections = [periodicTaskOptionsByName, presentedRequests, scheduledRequests, keychainItems];
  expect(nativeCollections.map(({ size }) => size)).toEqual([1, 1, 1, 1]);

  await services.account.signOut();
  await waitFor(() => expect(nativeCollections.map(({ size }) => size)).toEqual([0, 0, 0, 0]));
  expect(backgroundActions.activeOptions).toBeNull();
});

if (Platform.OS === "android") {
  describe.each([
    ["Android restarts the killed service", runHeadlessTask],
    ["the periodic task runs after a reboot", runPeriodicTask],
  ])("when %s", (_trigger, runHandler) => {
    it("catches up and resumes instant delivery", async () => {
      await services.preferences.updateFields({ isInstantDeliveryEnabled: true });
      await services.sync.applyEffects();
      await killProcess();
      const missedNoteId = await sendPartnerNote();
      startProcess();

      await runHandler("lovesprig-delivery50");
      expect([...presentedRequests.keys()]).toEqual([`note:${missedNoteId}`]);
      expect(backgroundActions.activeOptions).not.toBeNull();
      // Waits for the catch-up that the new connection started, so that only a push can report the next note.
      await services.sync.runBackgroundSync();

      const pushedNoteId = await sendPartnerNote();
      await waitFor(() => expect(presentedRequests.has(`note:${pushedNoteId}:2`)).toBe(true));
    });
  });
}
