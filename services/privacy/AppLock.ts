import { MINUTE_MS, SECOND_MS } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import { Store, type Unsubscribe } from "@/services/async/Store";
import type { ServiceContext } from "@/services/context/service-context";
import type { AuthenticationResult } from "@/services/platform";

/** How long a system screen that the app opened can stay in front without a new authentication. */
const SYSTEM_SCREEN_GRACE_MS = 2 * MINUTE_MS;
/** Android's passcode screen can report its result before the app is in the foreground again. */
const RESULT_GRACE_MS = 3 * SECOND_MS;

/** Decides whether the interface is locked. Sync, the outbox and the widgets never consult it. */
export class AppLock {
  readonly isLocked = new Store(false);
  private isOwnerPresent = false;
  private isPromptDue = true;
  private isSystemScreenOpen = false;
  private pendingAuthentication: Promise<AuthenticationResult> | null = null;
  /** A return to the foreground within this period needs no authentication. */
  private gracePeriod: { startMs: number; endMs: number } | null = null;
  private readonly subscriptions: Unsubscribe[];

  constructor(private readonly context: Pick<ServiceContext, "platform" | "preferences" | "session">) {
    const { lifecycle } = context.platform;
    this.subscriptions = [
      ...[context.preferences, context.session].map((store) =>
        store.subscribe(() => this.setOwnerPresent(this.isOwnerPresent)),
      ),
      lifecycle.subscribe(() => (lifecycle.isForeground() ? this.handleForeground() : this.handleBackground())),
    ];
  }

  /** Both directions need the owner. A device without a passcode can only turn the lock off. */
  async setEnabled(isEnabled: boolean): Promise<AuthenticationResult> {
    const result = await this.authenticateOwner(isEnabled ? t("privacy.enablePrompt") : t("privacy.disablePrompt"));
    if (result === "granted" || (result === "unavailable" && !isEnabled))
      await this.context.preferences.updateFields({ isAppLockEnabled: isEnabled });
    return result;
  }

  async unlockApp(): Promise<void> {
    await this.authenticateOwner(t("privacy.unlockPrompt"));
  }

  /** Prompts once for each visit, so that a cancelled prompt does not reopen itself. */
  async promptIfDue(): Promise<void> {
    if (this.isPromptDue && this.isLocked.getValue()) await this.unlockApp();
  }

  /** For a `task` that opens a picker or a permission prompt, which Android reports as leaving the app. */
  async runWithSystemScreen<Result>(task: () => Promise<Result>): Promise<Result> {
    this.isSystemScreenOpen = true;
    try {
      return await task();
    } finally {
      this.isSystemScreenOpen = false;
    }
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private authenticateOwner(promptMessage: string): Promise<AuthenticationResult> {
    const { deviceLock, lifecycle } = this.context.platform;
    this.isPromptDue = false;
    if (this.pendingAuthentication) return this.pendingAuthentication;
    const authentication = deviceLock
      .authenticateOwner(promptMessage)
      .then((result) => {
        // Removing the device passcode needs that passcode, so `unavailable` also proves the owner's consent.
        if (result === "refused") return result;
        if (lifecycle.isForeground()) this.setOwnerPresent(true);
        else this.startGracePeriod(RESULT_GRACE_MS);
        return result;
      })
      .finally(() => {
        if (this.pendingAuthentication === authentication) this.pendingAuthentication = null;
      });
    this.pendingAuthentication = authentication;
    return authentication;
  }

  private handleBackground(): void {
    const { hasExternalSystemScreens } = this.context.platform.deviceLock;
    if (this.isOwnerPresent && this.isSystemScreenOpen && hasExternalSystemScreens)
      this.startGracePeriod(SYSTEM_SCREEN_GRACE_MS);
    this.isPromptDue = this.pendingAuthentication === null;
    this.setOwnerPresent(false);
  }

  private handleForeground(): void {
    const { gracePeriod } = this;
    const nowMs = this.context.platform.clock.getNow().getTime();
    this.gracePeriod = null;
    // The prompt of an earlier visit may never settle, and must not block the next one.
    this.pendingAuthentication = null;
    if (gracePeriod && nowMs >= gracePeriod.startMs && nowMs <= gracePeriod.endMs) this.setOwnerPresent(true);
  }

  private startGracePeriod(durationMs: number): void {
    const startMs = this.context.platform.clock.getNow().getTime();
    this.gracePeriod = { startMs, endMs: startMs + durationMs };
  }

  private setOwnerPresent(isOwnerPresent: boolean): void {
    this.isOwnerPresent = isOwnerPresent;
    const { preferences, session } = this.context;
    this.isLocked.setValue(!isOwnerPresent && preferences.getValue().isAppLockEnabled && session.getValue() !== null);
  }
}
