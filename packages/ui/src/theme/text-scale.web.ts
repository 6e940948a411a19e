import { useSyncExternalStore } from 'react';
import type { TextStyle } from 'react-native';
import type { Face } from './type-scale';

const DEFAULT_ROOT_SIZE = 16;

/** react-native-web ignores the user's text size, so sizes are given in rem. */
export function faceStyle({ font, size, line, maxScale, weight }: Face): TextStyle {
  const scaled = (points: number) =>
    `min(${points / DEFAULT_ROOT_SIZE}rem, ${points * maxScale}px)`;
  return {
    fontFamily: `${font}, system-ui, sans-serif`,
    fontSize: scaled(size),
    lineHeight: scaled(line),
    ...(weight && { fontWeight: weight, fontSynthesis: 'none' }),
  } as unknown as TextStyle;
}

// No event reports a change of the root font size, so an element 1rem wide is watched instead.
const probe = document.createElement('div');
probe.style.cssText = 'position:fixed;width:1rem;height:0;visibility:hidden';
document.body.append(probe);

const listeners = new Set<() => void>();
let scale = probe.offsetWidth / DEFAULT_ROOT_SIZE;

new ResizeObserver(() => {
  scale = probe.offsetWidth / DEFAULT_ROOT_SIZE;
  listeners.forEach((listener) => listener());
}).observe(probe);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useTextScale(): number {
  return useSyncExternalStore(subscribe, () => scale);
}
