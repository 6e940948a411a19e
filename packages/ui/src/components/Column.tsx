import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme/metrics';

/** Its children, one under another with a small gap. */
export function Column(view: Omit<ViewProps, 'style'>): ReactElement {
  return <View style={styles.column} {...view} />;
}

const styles = StyleSheet.create({ column: { gap: space.sm } });
