import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durations } from '../theme/metrics';

const ScalingPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Dims under the finger, and shrinks slightly unless the user has asked for less motion. */
export function Touchable({ style, ...rest }: TouchableProps): ReactElement {
  const shrink = useReducedMotion() ? 0 : 0.02;
  const depth = useSharedValue(0);
  const pressed = useAnimatedStyle(
    () => ({ opacity: 1 - depth.get() * 0.15, transform: [{ scale: 1 - depth.get() * shrink }] }),
    [depth, shrink],
  );
  const pressTo = (value: number) => depth.set(withTiming(value, { duration: durations.press }));
  return (
    <ScalingPressable
      role="button"
      onPressIn={() => pressTo(1)}
      onPressOut={() => pressTo(0)}
      style={[style, pressed]}
      {...rest}
    />
  );
}
