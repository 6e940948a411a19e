import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { DOUBLE_TAP_MS } from '../DoubleTapGuard';

const useShield = create(() => ({ raised: false }));
let lowering: ReturnType<typeof setTimeout> | undefined;

/** For a button that gives its place to the rows: a double tap on it must not mark a child. */
export function shieldRows(): void {
  useShield.setState({ raised: true });
  clearTimeout(lowering);
  lowering = setTimeout(() => useShield.setState({ raised: false }), DOUBLE_TAP_MS);
}

export function RowShield({ children }: { children: ReactNode }): ReactElement {
  const { raised } = useShield();
  // Were it flattened away when lowered, the list would get a new native parent at each change.
  return (
    <View collapsable={false} style={[styles.fill, raised && styles.inert]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, inert: { pointerEvents: 'none' } });
