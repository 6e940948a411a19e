import { use, useMemo, useState, type ReactElement } from 'react';
import { Animated, Platform, View, type ViewProps } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type ComposedGesture,
  type NativeGesture,
  type TapGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import { fingerDown, fingerUp } from '../../../services/lull';
import { DRIFT, HOLD_MS, Press, PRESSED_OPACITY, type TouchTarget } from './press';
import { ScrollGesture } from './shared-scroll';

/*
 * React Native has one responder, so its own buttons take one finger at a time, and on Android a
 * resting thumb takes every later touch. Gesture-handler gives each view the fingers that are on it.
 */

export interface TouchAreaProps extends Pick<ViewProps, 'style'> {
  target: TouchTarget;
  /** Renders a `TouchFace` with the same `target`. */
  children: ReactElement;
}

export interface TouchFaceProps extends ViewProps {
  target: TouchTarget;
  /** Given while a hold would do something, and offered to screen readers under this name. */
  holdLabel?: string;
}

/**
 * The gestures' callbacks. Written inline they would be compiled into worklets, and each would then
 * get its own copy of `press`.
 */
class Listener {
  private press: Press | undefined;

  constructor(
    private readonly target: TouchTarget,
    private readonly opacity: Animated.Value,
  ) {}

  readonly down = ({ absoluteX, absoluteY }: TapGestureHandlerEventPayload): void => {
    this.press = new Press({ x: absoluteX, y: absoluteY }, this.target.list);
    this.opacity.setValue(PRESSED_OPACITY);
    fingerDown();
  };

  readonly ended = (_: unknown, lifted: boolean): void => {
    if (lifted && this.press?.isTap) void this.target.onTap();
  };

  readonly over = (): void => {
    this.opacity.setValue(1);
    fingerUp();
  };

  readonly stayed = (): void => {
    if (this.press?.hold()) this.target.onHold?.();
  };
}

function gesturesFor(
  target: TouchTarget,
  opacity: Animated.Value,
  scroll: NativeGesture | undefined,
): ComposedGesture {
  const listener = new Listener(target, opacity);
  const beside = scroll ? [scroll] : [];
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(HOLD_MS)
    .maxDistance(DRIFT)
    .shouldCancelWhenOutside(false)
    .simultaneousWithExternalGesture(...beside)
    .withTestId(`tap-${target.testID}`)
    .onBegin(listener.down)
    .onEnd(listener.ended)
    .onFinalize(listener.over);
  if (!target.onHold) return Gesture.Simultaneous(tap);
  const hold = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(HOLD_MS)
    .maxDistance(DRIFT)
    .shouldCancelWhenOutside(false)
    .simultaneousWithExternalGesture(...beside)
    .withTestId(`hold-${target.testID}`)
    .onStart(listener.stayed);
  return Gesture.Simultaneous(tap, hold);
}

/** Holds the gestures. It is separate from `TouchFace`, so a mark does not rebuild them. */
export function TouchArea({ target, style, children }: TouchAreaProps): ReactElement {
  const scroll = use(ScrollGesture);
  const [opacity] = useState(() => new Animated.Value(1));
  const gestures = useMemo(() => gesturesFor(target, opacity, scroll), [target, opacity, scroll]);
  return (
    <GestureDetector gesture={gestures}>
      <Animated.View collapsable={false} style={[style, { opacity }]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

/** VoiceOver would read this out as an action called "activate". */
const ACTIVATE = Platform.OS === 'ios' ? [] : [{ name: 'activate' }];

/** What is seen and read out, and what a screen reader or a keyboard works. */
export function TouchFace({ target, holdLabel, ...view }: TouchFaceProps): ReactElement {
  const { testID, onTap, onHold } = target;
  const tap = (): void => void onTap();
  return (
    <View
      accessible
      testID={testID}
      accessibilityActions={[
        ...ACTIVATE,
        ...(holdLabel ? [{ name: 'hold', label: holdLabel }] : []),
      ]}
      onAccessibilityTap={tap}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'hold' ? onHold?.() : tap()
      }
      {...(Platform.OS === 'android' && { focusable: true, onClick: tap })}
      {...view}
    />
  );
}

/** Only the browser has anything to set up. */
export function useFingers(): void {}
