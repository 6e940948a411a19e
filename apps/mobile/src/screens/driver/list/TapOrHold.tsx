import { useMemo, type ReactElement } from 'react';
import { Platform, Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { Gesture, GestureDetector, type NativeGesture } from 'react-native-gesture-handler';
import { DRIFT, type TouchGuard } from './touch-guard';

/*
 * The tap is React Native's, which a scroll cancels and which keyboards and screen readers can make.
 * The hold is gesture-handler's, which survives a drifting finger. They are two components because
 * a mark renders the tap's, and rendering the hold's would configure its native handler again.
 */

const HOLD_MS = 500;

/** VoiceOver taps the row itself, and would read this out as an action called "activate". */
const ACTIVATE = Platform.OS === 'ios' ? [] : [{ name: 'activate' }];

/** What a touch on one row may do. */
export interface RowTouch {
  testID: string;
  guard: TouchGuard;
  scroll?: NativeGesture;
  onTap: () => void;
  onHold: () => void;
}

interface HoldableProps {
  touch: RowTouch;
  /** Renders a `Tappable` with the same `touch`. */
  children: ReactElement;
}

export function Holdable({ touch, children }: HoldableProps): ReactElement {
  const longPress = useMemo(() => {
    const { testID, guard, scroll, onHold } = touch;
    const gesture = Gesture.LongPress()
      .runOnJS(true)
      .minDuration(HOLD_MS)
      .maxDistance(DRIFT)
      .shouldCancelWhenOutside(false)
      .withTestId(`hold-${testID}`)
      .onBegin(guard.begin)
      .onStart(() => guard.hold(onHold));
    return scroll ? gesture.simultaneousWithExternalGesture(scroll) : gesture;
  }, [touch]);
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      {children}
    </GestureDetector>
  );
}

interface TappableProps extends PressableProps {
  touch: RowTouch;
  /** Given while a hold would do something, and offered to screen readers under this name. */
  holdLabel?: string;
}

/**
 * A browser follows a touch with a round of mouse events, and only then with the click that is its
 * tap. Where there is no scroll for it to rule out, the lift is taken for the tap, as on a phone.
 */
function tapOnLift(event: GestureResponderEvent, { guard, onTap }: RowTouch): void {
  // A key's release comes as the browser's own event, which has no `nativeEvent`.
  const lift = event.nativeEvent as unknown as TouchEvent | undefined;
  if (lift?.type !== 'touchend' || lift.touches.length > 0 || !guard.isStill) return;
  event.preventDefault();
  // A browser that will not give up its click is left to make the tap.
  if (event.isDefaultPrevented()) guard.release(onTap);
}

/** React Native's own long press is wired too: only that stops it taking the release for a tap. */
export function Tappable({ touch, holdLabel, ...rest }: TappableProps): ReactElement {
  const { testID, guard, onTap, onHold } = touch;
  const inBrowser = Platform.OS === 'web' && {
    // As on a phone. By default the press is drawn 50 ms late, when a quick finger is lifting.
    delayPressIn: 0,
    // As on a phone, a tap leaves the focus where it is: in the search field, say.
    onMouseDown: (event: { preventDefault(): void }) => event.preventDefault(),
    // A browser turns the lifting finger into a click, on whichever choice the hold has put there.
    onTouchEnd: (event: GestureResponderEvent) =>
      guard.isSpent && event.cancelable && event.preventDefault(),
    onPressOut: (event: GestureResponderEvent) => tapOnLift(event, touch),
    // There are no accessibility actions, so the Delete key stands for the hold.
    onKeyDown: ({ key }: { key: string }) => key === 'Delete' && onHold(),
  };
  return (
    <Pressable
      testID={testID}
      delayLongPress={HOLD_MS}
      onPressIn={guard.begin}
      onPressMove={({ nativeEvent }) => guard.follow(nativeEvent)}
      onPress={() => guard.release(onTap)}
      onLongPress={() => guard.hold(onHold)}
      accessibilityActions={[
        ...ACTIVATE,
        ...(holdLabel ? [{ name: 'hold', label: holdLabel }] : []),
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'hold' ? onHold() : onTap()
      }
      {...inBrowser}
      {...rest}
    />
  );
}
