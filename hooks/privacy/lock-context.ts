import { createContext, use } from "react";

export const AppLockContext = createContext(false);

/** A native modal would show above the lock screen, so it must hide while this is true. */
export function useIsAppLocked(): boolean {
  return use(AppLockContext);
}
