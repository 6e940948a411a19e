import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durations } from '../theme/metrics';
import { swallowSecondTap } from './TapGuard';

const ScalingPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  /** For a button that is meant to be tapped in quick succession, such as a stepper's arrow. */
  repeatable?: boolean;
  children: ReactNode;
}

/**
 * Dims under the finger, and shrinks slightly unless the user has asked for less motion. As a
 * button it takes a double tap for one tap.
 */
export function Touchable({
  style,
  role = 'button',
  repeatable,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  const shrink = useReducedMotion() ? 0 : 0.02;
  const depth = useSharedValue(0);
  const pressed = useAnimatedStyle(
    () => ({ opacity: 1 - depth.get() * 0.15, transform: [{ scale: 1 - depth.get() * shrink }] }),
    [depth, shrink],
  );
  const pressTo = (value: number) => depth.set(withTiming(value, { duration: durations.press }));
  return (
    <ScalingPressable
      role={role}
      onPress={(event) => {
        if (role === 'button' && !repeatable) swallowSecondTap();
        onPress?.(event);
      }}
      onPressIn={() => pressTo(1)}
      onPressOut={() => pressTo(0)}
      style={[style, pressed]}
      {...rest}
    />
  );
}
