import * as Haptics from "expo-haptics";

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** A device without a haptic engine rejects, which is not an error. */
export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
