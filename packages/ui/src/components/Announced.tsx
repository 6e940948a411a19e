import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

interface AnnouncedProps extends ViewProps {
  /** Read out when it appears and whenever it changes. A browser reads the view's own text. */
  message: string | undefined;
}

const inBrowser = Platform.OS === 'web';

/**
 * A view with news for screen readers. Only browsers get a live region: iOS has none, and on
 * Android it is lost on a `Text` and on any view that React Native flattens.
 */
export function Announced({ message, ...view }: AnnouncedProps): ReactElement {
  useEffect(() => {
    if (!message || inBrowser) return;
    // Without the queue, each message cuts off whatever VoiceOver is still saying.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
  return <View aria-live={inBrowser ? 'polite' : undefined} {...view} />;
}
