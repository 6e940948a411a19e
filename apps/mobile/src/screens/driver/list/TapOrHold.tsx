import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TouchGuard, type ListMotion } from './touch-guard';

const HOLD_MS = 500;
/** How far a finger may wander during a long press on a moving bus. The default is 10. */
const DRIFT = 32;

interface TapOrHoldProps extends PressableProps {
  motion: ListMotion;
  onTap: () => void;
  /** Must keep its identity between renders. */
  onHold: () => void;
  /** Offers the hold to screen readers as an action of this name. */
  holdLabel?: string;
}

/**
 * The tap is React Native's, which a scroll cancels and which keyboards and screen readers can make.
 * The hold is gesture-handler's, which survives a drifting finger; a held key reaches it too.
 */
export function TapOrHold({
  motion,
  onTap,
  onHold,
  holdLabel,
  testID,
  ...rest
}: TapOrHoldProps): ReactElement {
  const [guard] = useState(() => new TouchGuard(motion));
  const longPress = useMemo(
    () =>
      Gesture.LongPress()
        .runOnJS(true)
        .minDuration(HOLD_MS)
        .maxDistance(DRIFT)
        .withTestId(`hold-${testID}`)
        .onBegin(guard.begin)
        .onStart(() => guard.hold(onHold)),
    [guard, onHold, testID],
  );
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <Pressable
        testID={testID}
        delayLongPress={HOLD_MS}
        onPressIn={guard.begin}
        onPress={() => guard.release(onTap)}
        onLongPress={() => guard.hold(onHold)}
        accessibilityActions={[
          { name: 'activate' },
          ...(holdLabel ? [{ name: 'undo', label: holdLabel }] : []),
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'undo' ? onHold() : onTap()
        }
        {...rest}
      />
    </GestureDetector>
  );
}
