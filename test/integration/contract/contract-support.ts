import { DAY_MS } from "@lovesprig/core";
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, describe, expect, onTestFinished, vi } from "vitest";

import { ApiClient } from "@/services/api/ApiClient";
import { getSocketAddress } from "@/services/api/server-url";
import { InMemoryServer } from "@/test/fakes/InMemoryServer";
import { createDrawingPng } from "@/test/support/images";
import { createNodeNetwork } from "@/test/support/node-network";
import { sendBillingEvent, startTestServer } from "@/test/support/test-server";

const STROKES = [{ color: "#E5322D", width: 12, points: [[0.25, 0.5]] }];
export const INSTANT = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);
export const WAIT_OPTIONS = { timeout: 20_000 };

const IMPLEMENTATIONS = {
  "in-memory server": async () => {
    const network = new InMemoryServer();
    const { database } = network;
    return {
      network,
      stop: () => {},
      setSubscription: ({ username }, premiumUntil) =>
        database.setSubscription(database.findOrCreateUser(username), premiumUntil),
    };
  },
  "real server": async () => {
    const server = await startTestServer();
    return {
      network: createNodeNetwork(server.url),
      stop: server.stop,
      setSubscription: ({ id }, premiumUntil) =>
        sendBillingEvent(server, { userId: id, premiumUntil, willRenew: true, occurredAt: new Date().toISOString() }),
    };
  },
};

let implementation, network, renderBytes;

/** The app's unit tests are valid only while the in-memory server behaves like the real one, so each test runs on both. */
export function describeContract(defineTests: () => void) {
  describe.each(Object.entries(IMPLEMENTATIONS))(
    "the %s, through the app's API client",
    (_name, startImplementation) => {
      beforeAll(async () => {
        implementation = await startImplementation();
        network = implementation.network;
        renderBytes = new Uint8Array(await createDrawingPng());
      });
      afterAll(() => implementation.stop());
      defineTests();
    },
  );
}

export const getRenderBytes = () => renderBytes;

/** A negative `dayCount` gives an expired subscription. Resolves to its end. */
export async function setSubscription({ user }, dayCount: number) {
  const premiumUntil = new Date(Date.now() + dayCount * DAY_MS).toISOString();
  await implementation.setSubscription(user, premiumUntil);
  return premiumUntil;
}

export const createClient = (token) =>
  new ApiClient({ fetch: network.fetch, getEndpoint: () => ({ serverUrl: network.url, token }) });
export const expectError = (request, status, code) => expect(request).rejects.toMatchObject({ status, code });

export async function createAccount() {
  const request = {
    username: randomUUID().slice(0, 13),
    password: "contract-password",
    displayName: "Mia",
    timeZone: "Asia/Tokyo",
  };
  const { token, user, recoveryKey } = await createClient(null).account.createAccount(request);
  return { api: createClient(token), token, user, recoveryKey, password: request.password };
}

export async function createCouple() {
  const [sender, recipient] = [await createAccount(), await createAccount()];
  const { couple, plant } = await sender.api.couple.redeemInvite(
    (await recipient.api.couple.createInvite()).invite.code,
  );
  const createRequest = async () => {
    const { key } = await sender.api.media.uploadMedia(renderBytes, "image/png");
    return {
      id: randomUUID(),
      coupleId: couple.id,
      kind: "drawing",
      strokes: STROKES,
      texts: [],
      imageKey: null,
      renderKey: key,
    };
  };
  const sendNote = async () => (await sender.api.notes.createNote(await createRequest())).note;
  return { sender, recipient, couple, plant, createRequest, sendNote };
}

export async function collectFrames(path, token) {
  const frames = [];
  const socket = network.openSocket(getSocketAddress(network.url, path, token), {
    onMessage: (data) => frames.push(JSON.parse(data)),
    onClose: () => {},
  });
  onTestFinished(() => socket.close());
  await vi.waitFor(() => expect(frames).toEqual([{ type: "ready" }]), WAIT_OPTIONS);
  return frames;
}
