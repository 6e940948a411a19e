import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Android and browsers read out an `aria-live` region. iOS has none, so VoiceOver is told. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message || Platform.OS !== 'ios') return;
    // Without the queue, each message cuts off whatever VoiceOver is still saying.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
