import { createContext, useState, type ReactElement } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';
import { Gesture, GestureDetector, type NativeGesture } from 'react-native-gesture-handler';

/** The list's scroll gesture, which a row's gestures must be allowed to run alongside. */
export const ScrollGesture = createContext<NativeGesture | undefined>(undefined);

/**
 * Android's list takes a touch that drifts 8 dp, and gesture-handler then cancels every gesture,
 * unless the scroll is one of its own. As one, it scrolls as before and the others go on beside it.
 */
function SharedScroll(props: ScrollViewProps): ReactElement {
  // These are the settings of gesture-handler's own ScrollView.
  const [gesture] = useState(() =>
    Gesture.Native().disallowInterruption(true).shouldCancelWhenOutside(false).withTestId('scroll'),
  );
  return (
    <ScrollGesture value={gesture}>
      <GestureDetector gesture={gesture}>
        <ScrollView {...props} />
      </GestureDetector>
    </ScrollGesture>
  );
}

export const renderScroll =
  Platform.OS === 'android'
    ? (props: ScrollViewProps): ReactElement => <SharedScroll {...props} />
    : undefined;
