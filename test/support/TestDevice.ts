import { createServices, type Services } from "@/services/create-services";
import type { Draft } from "@/services/drafts/DraftStore";
import { createFakePlatform, type FakePlatform, type Network } from "@/test/fakes/fake-platform";

export const RENDER_BYTES = Uint8Array.of(1, 2, 3);

const runningServices = new Set<Services>();

export async function stopAllDevices() {
  for (const services of runningServices) await stopServices(services);
}

function startServices(platform: FakePlatform) {
  const services = createServices(platform);
  // Garbage collection timers would keep the test process alive.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  runningServices.add(services);
  return services;
}

function stopServices(services: Services) {
  runningServices.delete(services);
  return services.stop();
}

export function createDraft(overrides: Partial<Draft> = {}): Draft {
  return {
    kind: "drawing",
    strokes: [{ color: "#E5322D", width: 12, points: [[0.2, 0.2]] }],
    texts: [{ text: "hi", x: 0.5, y: 0.5, scale: 1, color: "#222222" }],
    backgroundStyle: "plain",
    backgroundColor: null,
    stickers: [],
    description: null,
    photoPath: null,
    ...overrides,
  };
}

/** The real services on a fake platform. They run until `stopAllDevices`. */
export class TestDevice {
  readonly platform: FakePlatform;
  services: Services;

  constructor(network: Network, configurePlatform?: (platform: FakePlatform) => void) {
    this.platform = createFakePlatform(network);
    configurePlatform?.(this.platform);
    this.services = startServices(this.platform);
  }

  /** Also answers the prompt for notification permission, which the app shows only after a tap. */
  async signIn(username: string, password = "any-password") {
    await this.platform.notifications.requestPermission();
    await this.services.account.signIn({ username, password });
    await this.services.sync.runBackgroundSync();
    return this;
  }

  /** Simulates process death: only what the platform stored survives. */
  async restartApp({ restoresState = true } = {}) {
    await stopServices(this.services);
    this.services = startServices(this.platform);
    if (restoresState) await this.services.restoreState();
  }

  getScope() {
    const scope = this.services.coupleScopes.getValue();
    if (!scope) throw new Error("The device has no open couple scope");
    return scope;
  }

  getData() {
    return this.services.cache.getData();
  }

  listNoteIds() {
    return this.getData().feed?.notes.map(({ id }) => id);
  }

  sendNote(overrides?: Partial<Draft>, renderBytes = RENDER_BYTES, overlay: typeof RENDER_BYTES | null = null) {
    return this.getScope().outbox.enqueueNote(createDraft(overrides), { render: renderBytes, overlay });
  }
}
