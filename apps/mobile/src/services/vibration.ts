import * as Haptics from 'expo-haptics';

/** One, two and three pulses, so that a driver can tell them apart without looking. */
const PATTERNS = {
  marked: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  undone: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  refused: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** A phone that cannot vibrate still shows the outcome, so a failure here is let pass. */
export function vibrate(outcome: keyof typeof PATTERNS): void {
  PATTERNS[outcome]().catch(() => undefined);
}
