import { useState } from 'react';
import { View } from 'react-native';

/**
 * Every animation is at its end at once. The real library has no UI thread to run on here, and
 * is the slowest of all to compile and load. The browser tests run it.
 */
export default { View, createAnimatedComponent: <T>(component: T) => component };

export function useSharedValue<T>(value: T) {
  return useState(() => ({ get: () => value, set: (next: T) => void (value = next) }))[0];
}

export const useAnimatedStyle = <T>(style: () => T) => style();
export const useReducedMotion = () => false;
export const withTiming = <T>(end: T) => end;
export const withRepeat = withTiming;

// For gesture-handler, which uses Reanimated wherever it finds it.
export const useEvent = () => undefined;
export const setGestureState = () => undefined;
