import type { ReactElement } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';
import { Gesture, GestureDetector, type NativeGesture } from 'react-native-gesture-handler';

export interface SharedScroll {
  /** What a row's hold runs beside. */
  gesture: NativeGesture;
  render: (props: ScrollViewProps) => ReactElement;
}

/**
 * Android's list takes a touch that drifts 8 dp, and gesture-handler then cancels every gesture,
 * unless the scroll is one of its own. As one, it scrolls as before and a hold goes on beside it.
 */
export function sharedScroll(): SharedScroll | undefined {
  if (Platform.OS !== 'android') return undefined;
  // These are the settings of gesture-handler's own ScrollView.
  const gesture = Gesture.Native()
    .disallowInterruption(true)
    .shouldCancelWhenOutside(false)
    .withTestId('scroll');
  return {
    gesture,
    render: (props) => (
      <GestureDetector gesture={gesture}>
        <ScrollView {...props} />
      </GestureDetector>
    ),
  };
}
