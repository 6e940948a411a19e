import { useEffect, type ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { durations, motion, space } from '../theme/metrics';

export { useReducedMotion };

const ScalingPressable = Animated.createAnimatedComponent(Pressable);

export interface PressDownProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** Dims under the finger, and shrinks slightly unless the user has asked for less motion. */
export function PressDown({ style, ...rest }: PressDownProps): ReactElement {
  const dim = motion.pressDim;
  const shrink = useReducedMotion() ? 0 : motion.pressShrink;
  const depth = useSharedValue(0);
  const pressed = useAnimatedStyle(
    () => ({ opacity: 1 - depth.get() * dim, transform: [{ scale: 1 - depth.get() * shrink }] }),
    [depth, dim, shrink],
  );
  const pressTo = (value: number) => depth.set(withTiming(value, { duration: durations.press }));
  return (
    <ScalingPressable
      onPressIn={() => pressTo(1)}
      onPressOut={() => pressTo(0)}
      style={[style, pressed]}
      {...rest}
    />
  );
}

/** Eases up into place when it appears. Reanimated skips the motion if the user asks for less. */
export function Rise({ style, ...rest }: ViewProps): ReactElement {
  const drop = useSharedValue<number>(space.xl);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }), [drop]);
  useEffect(() => drop.set(withTiming(0, { duration: durations.enter })), [drop]);
  return <Animated.View style={[style, rising]} {...rest} />;
}

/** Fades out and in. Reanimated stills it under reduced motion. */
export function Pulse({ style, ...rest }: ViewProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  useEffect(() => {
    const fade = withTiming(motion.pulseOpacity, { duration: durations.pulse });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);
  return <Animated.View style={[style, pulse]} {...rest} />;
}
