/** `unavailable` means that the device has no passcode. */
export type AuthenticationResult = "granted" | "refused" | "unavailable";

export interface DeviceLock {
  /** Whether a picker or a permission prompt moves the app to the background. */
  hasExternalSystemScreens: boolean;
  /**
   * Shows the system's prompt for biometrics or the device passcode. On Android, it can background the app, and if
   * the user leaves the app meanwhile, it may not settle before the next call.
   */
  authenticateOwner(promptMessage: string): Promise<AuthenticationResult>;
  /** Conceals the app's content in the app switcher. Call it again for each new window. */
  setSwitcherProtection(isEnabled: boolean): Promise<void>;
}
