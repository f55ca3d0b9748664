import type { Unsubscribe } from "@/services/async/Store";
import type { Notifications, PushService } from "@/services/platform";

/** A `PushService` that emits a push on demand. */
export class FakePushService implements PushService {
  private readonly listeners = new Set<() => Promise<unknown>>();

  constructor(private readonly notifications: Pick<Notifications, "requestPermission">) {}

  async registerDevice(): Promise<string | null> {
    return (await this.notifications.requestPermission()).isGranted ? crypto.randomUUID() : null;
  }

  onReceive(listener: () => Promise<unknown>): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Resolves once every listener has finished. */
  async emitPush(): Promise<void> {
    await Promise.all([...this.listeners].map((listener) => listener()));
  }
}
