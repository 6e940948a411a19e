import { Card, space, Text } from '@school-transport/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface TitledProps {
  title: string;
  about?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

function Heading({ title, about, actions, level }: TitledProps & { level: 1 | 2 }): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text variant={level === 1 ? 'display' : 'title'} role="heading" aria-level={level}>
          {title}
        </Text>
        {about ? <Text ink="quiet">{about}</Text> : null}
      </View>
      {actions && <Row>{actions}</Row>}
    </View>
  );
}

/** One of the sidebar's destinations. */
export function Section({ children, ...heading }: TitledProps): ReactElement {
  return (
    <View style={styles.section}>
      <Heading {...heading} level={1} />
      {children}
    </View>
  );
}

export function Panel({ children, ...heading }: TitledProps): ReactElement {
  return (
    <Card>
      <Heading {...heading} level={2} />
      {children}
    </Card>
  );
}

/** Buttons side by side, or with `fill` fields that share the width. Both wrap. */
export function Row({ children, fill }: { children: ReactNode; fill?: boolean }): ReactElement {
  if (!fill) return <View style={styles.row}>{children}</View>;
  return (
    <div
      style={{
        display: 'grid',
        gap: space.md,
        gridTemplateColumns: 'repeat(auto-fit, minmax(160px, 1fr))',
      }}
    >
      {children}
    </div>
  );
}

export function Stack({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: space.lg },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 240, gap: space.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.sm,
  },
  stack: { gap: space.md },
});
