import { space } from '@school-transport/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Two footer buttons side by side, or stacked when their labels need the room. */
export function ButtonPair({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.pair}>{children}</View>;
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  member: { flexGrow: 1 },
});

export const inPair = styles.member;
