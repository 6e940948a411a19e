import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';

/** Covers a second tap that comes down 400 ms after the first, and the time that it stays down. */
const DOUBLE_TAP_MS = 600;
/** How far from the first tap the second may land. Less than a row, so the next row stays live. */
const REACH = 48;

interface Spot {
  left: number;
  top: number;
}

let lastTouched: Spot | undefined;
let covered: Spot | undefined;
let uncovering: ReturnType<typeof setTimeout> | undefined;
const watchers = new Set<() => void>();

function cover(spot: Spot | undefined): void {
  covered = spot;
  watchers.forEach((watcher) => watcher());
}

function watch(watcher: () => void): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

function noteTouch({ nativeEvent }: GestureResponderEvent): boolean {
  lastTouched = { left: nativeEvent.pageX - REACH, top: nativeEvent.pageY - REACH };
  return false;
}

/**
 * Covers the spot that was last touched, so that the second tap of a double tap reaches nothing,
 * whatever the first has brought there. The rest of the screen takes taps at once.
 */
export function swallowSecondTap(): void {
  if (!lastTouched) return;
  cover(lastTouched);
  clearTimeout(uncovering);
  uncovering = setTimeout(() => {
    if (lastTouched === covered) lastTouched = undefined;
    cover(undefined);
  }, DOUBLE_TAP_MS);
}

/** Fills a window: the app's own, or that of a sheet or dialog. */
export function TapGuard({ children, ...rest }: Omit<ViewProps, 'style'>): ReactElement {
  return (
    <View style={styles.window} onStartShouldSetResponderCapture={noteTouch} {...rest}>
      {children}
      <Cover />
    </View>
  );
}

function Cover(): ReactElement | null {
  const spot = useSyncExternalStore(watch, () => covered);
  if (!spot) return null;
  // It draws nothing, so React Native would otherwise leave it out.
  return <View collapsable={false} testID="tap-cover" style={[styles.cover, spot]} />;
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  cover: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
