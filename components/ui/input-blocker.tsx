import { type ReactNode, useState } from "react";
import { type GestureResponderEvent, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useStore } from "@/hooks/ui/use-store";
import { useTimeout } from "@/hooks/ui/use-timeout";
import { Store } from "@/services/async/Store";

/** Longer than the platforms' double-tap intervals, because an impatient second tap is slower. */
const REPEAT_INTERVAL_MS = 650;
const REPEAT_RADIUS = 28;
const APPEARANCE_DELAY_MS = 500;

export type Tap = { pageX: number; pageY: number; timeMs: number };

let lastTap: Tap | null = null;
const blockedTap = new Store<Tap | null>(null);

/** An activation by a keyboard or a screen reader has no position, and gives null. */
export function recordTap(event?: GestureResponderEvent): Tap | null {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  lastTap = pageX && pageY ? { pageX, pageY, timeMs: performance.now() } : null;
  return lastTap;
}

/** Call it when the content at the position of `tap` changes. It has no effect once `REPEAT_INTERVAL_MS` has elapsed. */
export function blockRepeatedTap(tap: Tap | null = lastTap): void {
  if (tap && getRemainingMs(tap) > 0) blockedTap.setValue(tap);
}

function getRemainingMs({ timeMs }: Tap): number {
  return timeMs + REPEAT_INTERVAL_MS - performance.now();
}

type InputBlockerProps = { durationMs?: number; style?: StyleProp<ViewStyle> };

/** Absorbs the touches that were meant for what stood here before it mounted. */
export function InputBlocker({
  durationMs = APPEARANCE_DELAY_MS,
  style = StyleSheet.absoluteFill,
}: InputBlockerProps): ReactNode {
  const [timeoutMs, setTimeoutMs] = useState(durationMs > 0 ? durationMs : null);
  useTimeout(() => setTimeoutMs(null), timeoutMs);
  return timeoutMs !== null && <View testID="input-blocker" onStartShouldSetResponder={() => true} style={style} />;
}

/** Absorbs the second half of a double tap whose first half replaced its target. Each window needs one. */
export function RepeatedTapBlocker(): ReactNode {
  const tap = useStore(blockedTap);
  if (!tap) return null;
  const bounds = { left: tap.pageX - REPEAT_RADIUS, top: tap.pageY - REPEAT_RADIUS };
  return <InputBlocker key={tap.timeMs} durationMs={getRemainingMs(tap)} style={[styles.tapArea, bounds]} />;
}

const styles = StyleSheet.create({
  tapArea: { position: "absolute", width: 2 * REPEAT_RADIUS, height: 2 * REPEAT_RADIUS },
});
