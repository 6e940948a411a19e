import type { FlagCounts } from '@school-transport/types';
import { Badge, space } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';

const { flags: words, today } = strings.transporter;

/** A school's open flags, if it has any, for its row in the School Picker. */
export function SchoolFlags({ counts }: { counts?: FlagCounts[number] }): ReactElement | null {
  if (!counts?.flags) return null;
  const { flags, unaccounted } = counts;
  const missing = unaccounted > 0 && today.counted(unaccounted, today.groups.unaccounted.label);
  return (
    <View style={styles.place}>
      <Badge
        icon="warning"
        tone={missing ? 'danger' : 'warning'}
        label={dotted(words.count(flags), missing)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ place: { marginTop: space.xs } });
