import { InMemoryServer } from "@/test/fakes/InMemoryServer";
import { connectToServer, handleRequest, setAppState, setNetworkType } from "@/test/fakes/native";

import { createConnectivity, OFFLINE_PROBE_INTERVAL_MS } from "./connectivity";
import { fetchResponse } from "./fetch";
import { createLifecycle } from "./lifecycle";

const server = new InMemoryServer();

async function startConnectivity(serverUrl: string | null = server.url) {
  const connectivity = createConnectivity(fetchResponse, createLifecycle());
  if (serverUrl) connectivity.setServerUrl(serverUrl);
  await jest.advanceTimersByTimeAsync(0);
  return connectivity;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it("is offline only without any network, and notifies once per change", async () => {
  const connectivity = await startConnectivity();
  const states: boolean[] = [];
  connectivity.subscribe(() => states.push(connectivity.isOnline()));
  for (const type of ["unknown", "cellular", "none", "none", "wifi"] as const) setNetworkType(type);

  expect(states).toEqual([false, true]);
});

it("stays online and sends no probe while there is a network, even if the server is down", async () => {
  const connectivity = await startConnectivity();
  await jest.advanceTimersByTimeAsync(10 * OFFLINE_PROBE_INTERVAL_MS);

  expect(connectivity.isOnline()).toBe(true);
  expect(handleRequest).not.toHaveBeenCalled();
});

it("contacts no host before a server is set", async () => {
  const globalFetch = jest.fn(() => new Promise<never>(() => {}));
  globalThis.fetch = globalFetch;
  await startConnectivity(null);
  setNetworkType("none");
  await jest.advanceTimersByTimeAsync(OFFLINE_PROBE_INTERVAL_MS);

  expect(globalFetch).not.toHaveBeenCalled();
  expect(handleRequest).not.toHaveBeenCalled();
});

it("corrects a false offline report once the server answers, and then stops probing", async () => {
  const connectivity = await startConnectivity();
  setNetworkType("none");
  await jest.advanceTimersByTimeAsync(OFFLINE_PROBE_INTERVAL_MS);
  expect(connectivity.isOnline()).toBe(false);

  connectToServer(server);
  await jest.advanceTimersByTimeAsync(5 * OFFLINE_PROBE_INTERVAL_MS);
  expect(connectivity.isOnline()).toBe(true);
  expect(handleRequest).toHaveBeenCalledTimes(2);
});

it("checks an offline report at once on returning to the foreground", async () => {
  connectToServer(server);
  const connectivity = await startConnectivity();
  setAppState("background");
  setNetworkType("none");
  setAppState("active");
  await jest.advanceTimersByTimeAsync(0);

  expect(connectivity.isOnline()).toBe(true);
});
