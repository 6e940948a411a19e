import type { Student } from '@school-transport/types';
import { Badge, space, Text, themedStyles, type Tone } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface NameListProps {
  title: string;
  tone: Tone;
  students: readonly Student[];
}

/** Children who are not accounted for, or nothing if there are none. */
export function NameList({ title, tone, students }: NameListProps): ReactElement | null {
  const styles = useStyles();
  if (students.length === 0) return null;
  return (
    <View>
      <Badge label={`${title} (${students.length})`} tone={tone} icon="warning" />
      <View role="list" aria-label={title}>
        {students.map(({ id, name, classSection, stopName }, index) => (
          <View key={id} role="listitem" style={[styles.child, index > 0 && styles.divided]}>
            <Text variant="strong">{name}</Text>
            <Text variant="caption" ink="quiet">
              {[classSection, stopName].filter(Boolean).join(' · ')}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  child: { paddingVertical: space.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
