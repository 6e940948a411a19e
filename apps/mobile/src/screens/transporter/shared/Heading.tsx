import { space, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Starts a section of a list or a form. */
export function Heading({ children }: { children: string }): ReactElement {
  return (
    <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.sm } });
