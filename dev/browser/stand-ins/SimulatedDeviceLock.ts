import { Store } from "@/services/async/Store";
import type { AuthenticationResult, DeviceLock } from "@/services/platform";

/** `AuthenticationPrompt` shows the pending prompt, and its buttons give the result. */
export class SimulatedDeviceLock implements DeviceLock {
  readonly hasExternalSystemScreens = false;
  readonly pendingPrompt = new Store<{ message: string; resolve: (result: AuthenticationResult) => void } | null>(null);

  authenticateOwner(message: string): Promise<AuthenticationResult> {
    return new Promise<AuthenticationResult>((resolve) => this.pendingPrompt.setValue({ message, resolve })).finally(
      () => this.pendingPrompt.setValue(null),
    );
  }

  /** The simulated phone has no app switcher. */
  async setSwitcherProtection(): Promise<void> {}
}
