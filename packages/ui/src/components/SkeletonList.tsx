import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, space } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { Card } from './Card';
import { Pulse } from './motion';

interface SkeletonListProps {
  /** What screen readers hear in place of the shapes. */
  label: string;
  rows?: number;
}

/** Stands in for a list while it loads. */
export function SkeletonList({ label, rows = 4 }: SkeletonListProps): ReactElement {
  const styles = useStyles();
  return (
    <Pulse accessible role="progressbar" aria-label={label} style={styles.list}>
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.short]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </Pulse>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  tile: { width: 40, height: 40, borderRadius: radii.control, backgroundColor: colors.hairline },
  lines: { flex: 1, gap: space.sm },
  line: { width: '80%', height: 12, borderRadius: radii.pill, backgroundColor: colors.hairline },
  short: { width: '45%' },
}));
