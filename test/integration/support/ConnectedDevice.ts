import type { NoteKind } from "@lovesprig/core";
import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import type { Network } from "@/test/fakes/fake-platform";
import { createNoteText, SMALL_IMAGE_SIZE, TEST_PASSWORD, type TestMember } from "@/test/support/api-requests";
import { createDrawingPng, createPhotoJpeg } from "@/test/support/images";
import { createNodeNetwork } from "@/test/support/node-network";
import { TestDevice } from "@/test/support/TestDevice";

import { waitFor } from "./cluster";

export const RENDER_PNG = await createDrawingPng(SMALL_IMAGE_SIZE);
export const PHOTO_JPEG = await createPhotoJpeg(SMALL_IMAGE_SIZE);

const CONGESTION_DELAY_MS = 250;

/** Delays the response to a read while a POST is in flight, so that a sync overlaps several sends, as on a slow link. */
function addCongestion(network: Network): Network {
  let pendingPostCount = 0;
  return {
    ...network,
    async fetch(url, request) {
      if (request.method === "POST") {
        pendingPostCount += 1;
        return network.fetch(url, request).finally(() => (pendingPostCount -= 1));
      }
      const response = await network.fetch(url, request);
      if (pendingPostCount > 0) await sleep(CONGESTION_DELAY_MS);
      return response;
    },
  };
}

/** Emits `request` with each route, and `outcome` with "POST /notes 201", "POST /notes failed" or "socket closed". */
function observeNetwork({ url, fetch, openSocket }: Network, events: EventEmitter): Network {
  return {
    url,
    fetch(requestUrl, request) {
      const route = `${request.method} ${new URL(requestUrl).pathname}`;
      events.emit("request", route);
      const response = fetch(requestUrl, request);
      response.then(
        ({ status }) => events.emit("outcome", `${route} ${status}`),
        () => events.emit("outcome", `${route} failed`),
      );
      return response;
    },
    openSocket: (address, { onMessage, onClose }) =>
      openSocket(address, {
        onMessage(data) {
          events.emit("outcome", `socket ${JSON.parse(data).type}`);
          onMessage(data);
        },
        onClose() {
          events.emit("outcome", "socket closed");
          onClose();
        },
      }),
  };
}

/** The app's services, connected to the real server at `member.url`. */
export class ConnectedDevice extends TestDevice {
  /** What the device has observed on the network, in order. */
  outcomes: string[] = [];

  constructor(
    readonly member: TestMember,
    private readonly events = new EventEmitter(),
  ) {
    super(observeNetwork(addCongestion(createNodeNetwork(member.url)), events), ({ state }) =>
      state.timeZone.setValue(member.user.timeZone),
    );
    events.on("outcome", (outcome) => this.outcomes.push(outcome));
  }

  async sendText(text: string, kind: NoteKind = "drawing") {
    const photoPath = kind === "photo" ? await this.getScope().drafts.savePhoto(new Uint8Array(PHOTO_JPEG)) : null;
    return this.sendNote({ kind, photoPath, texts: [createNoteText(text)] }, new Uint8Array(RENDER_PNG));
  }

  listDeliveryStates() {
    const entries = this.getScope().outbox.entries.getValue();
    return entries.map(({ deliveryState }) => deliveryState);
  }

  /** Resolves as the `count`th further request to `route` starts. */
  waitForRequest(route: string, count: number) {
    return new Promise<void>((resolve) => {
      const countRequest = (requestedRoute: string) => {
        if (requestedRoute !== route || --count > 0) return;
        this.events.off("request", countRequest);
        resolve();
      };
      this.events.on("request", countRequest);
    });
  }

  waitForOutcome(pattern: RegExp) {
    return waitFor(() => {
      if (!this.outcomes.some((outcome) => pattern.test(outcome))) throw new Error(`No outcome matches ${pattern}`);
    });
  }

  /** Leaves the app and returns to it, which reconnects and ends every backoff. Resolves after the resulting sync. */
  async reopenApp() {
    this.platform.state.isForeground.setValue(false);
    this.platform.state.isForeground.setValue(true);
    await this.services.sync.syncDevice([]);
  }

  /** Reopens the app whenever it is in backoff, until the outbox is empty. */
  drainOutbox() {
    return waitFor(async () => {
      const states = this.listDeliveryStates();
      const hasSyncFailed = this.services.sync.hasFailed.getValue();
      if (states.length === 0 && !hasSyncFailed) return;
      if (hasSyncFailed || (states.includes("queued") && !states.includes("uploading"))) await this.reopenApp();
      throw new Error(`The outbox holds [${states}], and hasSyncFailed is ${hasSyncFailed}`);
    });
  }
}

/** Resolves once the device is signed in, synchronised and subscribed. */
export async function connectDevice(member: TestMember) {
  const device = await new ConnectedDevice(member).signIn(member.user.username, TEST_PASSWORD);
  await device.waitForOutcome(/socket ready/);
  await device.services.sync.runBackgroundSync();
  return device;
}
