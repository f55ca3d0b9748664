import { useEffect, useEffectEvent } from "react";

/** Runs `onTimeout` once `delayMs` has elapsed. A null `delayMs` cancels the timer. */
export function useTimeout(onTimeout: () => void, delayMs: number | null): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (delayMs === null) return;
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
}
