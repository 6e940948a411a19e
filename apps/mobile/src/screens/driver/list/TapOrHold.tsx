import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TouchGuard, type ListMotion } from './touch-guard';

const HOLD_MS = 500;
/** How far a finger may wander during a long press on a moving bus. The default is 10. */
const DRIFT = 32;

/** VoiceOver taps the row itself, and would read this out as an action called "activate". */
const ACTIVATE = Platform.OS === 'ios' ? [] : [{ name: 'activate' }];

interface TapOrHoldProps extends PressableProps {
  motion: ListMotion;
  onTap: () => void;
  onHold: () => void;
  /** Given while a hold would do something, and offered to screen readers under this name. */
  holdLabel?: string;
  /** A tap would change nothing, so a short drag may safely be taken for one. */
  tapIsHarmless: boolean;
}

/**
 * The tap is React Native's, which a scroll cancels and which keyboards and screen readers can make.
 * The hold is gesture-handler's, which survives a drifting finger. React Native's own long press
 * is wired too, since having one is what stops it from reporting the release as a tap.
 */
export function TapOrHold({
  motion,
  onTap,
  onHold,
  holdLabel,
  tapIsHarmless,
  testID,
  ...rest
}: TapOrHoldProps): ReactElement {
  const [guard] = useState(() => new TouchGuard(motion));
  // Android's list takes any touch that drifts 8 dp, which cancels the hold. Only a row on which a
  // tap is harmless pins the list, so that on the others a short drag is a scroll and never a mark.
  const pins = Platform.OS === 'android' && tapIsHarmless;
  // The gesture reads these when it fires, so that a mark does not have to build it again.
  const latest = useRef({ pins, onHold });
  useLayoutEffect(() => {
    latest.current = { pins, onHold };
  });
  const longPress = useMemo(
    () =>
      Gesture.LongPress()
        .runOnJS(true)
        .minDuration(HOLD_MS)
        .maxDistance(DRIFT)
        .withTestId(`hold-${testID}`)
        .onBegin(() => {
          guard.begin();
          if (latest.current.pins) motion.pinSoon();
          else motion.unpin();
        })
        .onStart(() => guard.hold(latest.current.onHold))
        .onFinalize(motion.unpin),
    [guard, motion, testID],
  );
  const inBrowser = Platform.OS === 'web' && {
    // As on a phone, a tap leaves the focus where it is: in the search field, say.
    onMouseDown: (event: { preventDefault(): void }) => event.preventDefault(),
    // There are no accessibility actions, so the Delete key stands for the hold.
    onKeyDown: ({ key }: { key: string }) => key === 'Delete' && onHold(),
  };
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <Pressable
        testID={testID}
        delayLongPress={HOLD_MS}
        onPressIn={guard.begin}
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
    </GestureDetector>
  );
}
