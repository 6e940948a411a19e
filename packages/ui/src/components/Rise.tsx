import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations, space } from '../theme/metrics';

/** Eases up into place when it appears. Reanimated skips the motion if the user asks for less. */
export function Rise({ style, ...rest }: ViewProps): ReactElement {
  const drop = useSharedValue<number>(space.xl);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }), [drop]);
  useEffect(() => drop.set(withTiming(0, { duration: durations.enter })), [drop]);
  return <Animated.View style={[style, rising]} {...rest} />;
}
