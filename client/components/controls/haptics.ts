import * as Haptics from 'expo-haptics';

const HAPTICS = {
  selection: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  primaryAction: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export type HapticIntent = keyof typeof HAPTICS;

export function playHaptic(intent: HapticIntent): void {
  // A phone without a haptic engine rejects, and the action proceeds without feedback.
  HAPTICS[intent]().catch(() => undefined);
}
