import { useLayoutEffect, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';

/** Covers a second tap that comes down 400 ms after the first, and the time that it stays down. */
const DOUBLE_TAP_MS = 600;
/** How far from the first tap the second may land. Less than a row, so the next row stays live. */
const REACH = 48;
/** A touch can change the screen this much later, if it waits for the server. */
const RECENT_MS = 16_000;

interface Spot {
  left: number;
  top: number;
}

let lastTouch: { spot: Spot; at: number } | undefined;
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

/** Swallows a second tap in JavaScript too, since it may land before the cover has been drawn. */
function claimsTouch({ nativeEvent }: GestureResponderEvent): boolean {
  return isSecondTap(nativeEvent.pageX, nativeEvent.pageY);
}

/** Whether a new touch is on the covered spot. Any other is noted, as the next spot to cover. */
export function isSecondTap(pageX: number, pageY: number): boolean {
  const spot = { left: pageX - REACH, top: pageY - REACH };
  if (covered && isWithinReach(spot, covered)) return true;
  lastTouch = { spot, at: Date.now() };
  return false;
}

function isWithinReach(one: Spot, other: Spot): boolean {
  return Math.abs(one.left - other.left) < REACH && Math.abs(one.top - other.top) < REACH;
}

/**
 * Covers the spot that was last touched, so that the second tap of a double tap reaches nothing,
 * whatever the first has brought there. The rest of the screen takes taps at once.
 */
export function swallowSecondTap(): void {
  if (!lastTouch || Date.now() - lastTouch.at > RECENT_MS) return;
  cover(lastTouch.spot);
  clearTimeout(uncovering);
  uncovering = setTimeout(() => cover(undefined), DOUBLE_TAP_MS);
}

/** For a screen, sheet or dialog: the guard runs from when it opens or closes, however late. */
export function useGuardedChange(): void {
  useLayoutEffect(() => {
    swallowSecondTap();
    return swallowSecondTap;
  }, []);
}

/** Fills a window: the app's own, or that of a sheet or dialog. */
export function TapGuard({ children, ...rest }: Omit<ViewProps, 'style'>): ReactElement {
  return (
    <View style={styles.window} onStartShouldSetResponderCapture={claimsTouch} {...rest}>
      {children}
      <Cover />
    </View>
  );
}

/** Blocks what handles touches natively: a field, a switch, and in a browser any click. */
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
