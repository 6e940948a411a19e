import { Card, space, Text } from '@school-transport/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      <Card flush>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
