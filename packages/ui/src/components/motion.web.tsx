import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { durations, motion, space } from '../theme/metrics';
import type { PressDownProps } from './motion';

/* The same motions in CSS. Reanimated would be a quarter of all the script that a driver loads. */

const lessMotion = matchMedia('(prefers-reduced-motion: reduce)');

export function useReducedMotion(): boolean {
  return lessMotion.matches;
}

export function PressDown({ style, ...rest }: PressDownProps): ReactElement {
  const down = [styles.dimmed, !useReducedMotion() && styles.shrunk];
  return <Pressable style={({ pressed }) => [style, styles.eased, pressed && down]} {...rest} />;
}

export function Rise({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[style, !useReducedMotion() && styles.rise]} {...rest} />;
}

export function Pulse({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[style, !useReducedMotion() && styles.pulse]} {...rest} />;
}

/** React Native's types do not know the properties that react-native-web adds. */
const css = (style: object): ViewStyle => style;

const styles = StyleSheet.create({
  eased: css({
    transitionProperty: 'opacity, transform',
    transitionDuration: `${durations.press}ms`,
  }),
  dimmed: { opacity: 1 - motion.pressDim },
  shrunk: { transform: `scale(${1 - motion.pressShrink})` },
  rise: css({
    animationKeyframes: { from: { transform: `translateY(${space.xl}px)` } },
    animationDuration: `${durations.enter}ms`,
  }),
  pulse: css({
    animationKeyframes: { to: { opacity: motion.pulseOpacity } },
    animationDuration: `${durations.pulse}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  }),
});
