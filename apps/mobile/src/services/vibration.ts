import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

/** One, two and three pulses, so that a driver can tell them apart without looking. */
const HAPTICS = {
  marked: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  undone: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  refused: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

type Outcome = keyof typeof HAPTICS;

/** Milliseconds off and on in turn. Android's haptics are too short and faint for a moving bus. */
const ANDROID_PATTERNS: Record<Outcome, number[]> = {
  marked: [0, 100],
  undone: [0, 120, 100, 120],
  refused: [0, 200, 100, 200, 100, 200],
};

/** A phone that cannot vibrate still shows the outcome, so a failure here is let pass. */
export function vibrate(outcome: Outcome): void {
  if (Platform.OS === 'android') Vibration.vibrate(ANDROID_PATTERNS[outcome]);
  else HAPTICS[outcome]().catch(() => undefined);
}
