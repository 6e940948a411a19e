import type { FlagCounts, School } from '@school-transport/types';
import { Badge, Card, ListRow, sizes } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';
import { SchoolFlags } from '../../transporter/flags/SchoolFlags';

interface SchoolListProps {
  schools: School[];
  onChoose: (school: School) => void;
  activeId?: string;
  flagCounts?: FlagCounts;
  /** Shows a few rows and scrolls the rest, to leave room for what follows. */
  compact?: boolean;
}

export function SchoolList({
  schools,
  onChoose,
  activeId,
  flagCounts,
  compact,
}: SchoolListProps): ReactElement {
  const rows = schools.map((school, index) => (
    <ListRow
      key={school.id}
      icon="school"
      title={school.name}
      subtitle={dotted(school.city, school.code)}
      divided={index > 0}
      onPress={() => onChoose(school)}
    >
      {school.id === activeId && (
        <Badge tone="done" icon="done" label={strings.entry.school.active} />
      )}
      <SchoolFlags counts={flagCounts?.find(({ schoolId }) => schoolId === school.id)} />
    </ListRow>
  ));
  return (
    <Card flush>
      {compact ? (
        <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={styles.few}>
          {rows}
        </ScrollView>
      ) : (
        rows
      )}
    </Card>
  );
}

// Part of a row shows that there are more.
const styles = StyleSheet.create({ few: { maxHeight: sizes.row * 3.5 } });
