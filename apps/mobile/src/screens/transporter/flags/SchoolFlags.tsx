import type { FlagCounts } from '@school-transport/types';
import { Badge, space } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { levelBadges } from './levels';

/** A school's open flags, if it has any, for its row in the School Picker. */
export function SchoolFlags({ counts }: { counts?: FlagCounts[number] }): ReactElement | null {
  const badges = counts ? levelBadges(counts.levels) : [];
  if (badges.length === 0) return null;
  return (
    <View style={styles.badges}>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
