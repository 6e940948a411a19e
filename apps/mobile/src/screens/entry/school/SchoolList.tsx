import type { School } from '@school-transport/types';
import { Badge, Card, sizes } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { strings } from '../../../strings';
import { SchoolRow } from './SchoolRow';

interface SchoolListProps {
  schools: School[];
  onChoose: (school: School) => void;
  activeId?: string;
  /** Shows a few rows and scrolls the rest, to leave room for what follows. */
  compact?: boolean;
}

export function SchoolList({
  schools,
  onChoose,
  activeId,
  compact,
}: SchoolListProps): ReactElement {
  const rows = schools.map((school, index) => (
    <SchoolRow key={school.id} school={school} divided={index > 0} onPress={() => onChoose(school)}>
      {school.id === activeId && (
        <Badge tone="done" icon="done" label={strings.entry.school.active} />
      )}
    </SchoolRow>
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
