import { useEffect, useRef } from "react";
import type { GestureResponderEvent } from "react-native";

/** Longer than the platforms' double-tap intervals, because an impatient second tap is slower. */
const REPEAT_INTERVAL_MS = 650;
const REPEAT_DISTANCE = 24;

type Control = { mountedAtMs: number; isMounted: boolean };

let previousTap: { control: Control; timeMs: number; pageX: number; pageY: number } | null = null;

/**
 * Returns a predicate for a control's taps. It is false for the second half of a double tap whose first half went
 * to another control, which this one has replaced or was covered by.
 */
export function useTapFilter(): (event?: GestureResponderEvent) => boolean {
  const controlRef = useRef<Control>({ mountedAtMs: Infinity, isMounted: true });
  useEffect(() => {
    const control = Object.assign(controlRef.current, { mountedAtMs: performance.now(), isMounted: true });
    return () => void (control.isMounted = false);
  }, []);

  return (event) => {
    // An activation by a keyboard or a screen reader has no position.
    if (!event?.nativeEvent.pageX) return true;
    const { pageX, pageY } = event.nativeEvent;
    const control = controlRef.current;
    const timeMs = performance.now();
    const isRepeat =
      previousTap !== null &&
      timeMs - previousTap.timeMs < REPEAT_INTERVAL_MS &&
      Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < REPEAT_DISTANCE &&
      (control.mountedAtMs >= previousTap.timeMs || !previousTap.control.isMounted) &&
      control !== previousTap.control;
    if (!isRepeat) previousTap = { control, timeMs, pageX, pageY };
    return !isRepeat;
  };
}
