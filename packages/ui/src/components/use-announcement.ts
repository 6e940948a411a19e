import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Android and browsers read out an `aria-live` region. iOS has none, so VoiceOver is told. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
