import type { Student } from '@school-transport/types';
import {
  Badge,
  Icon,
  sizes,
  space,
  Text,
  themedStyles,
  Touchable,
  type Tone,
} from '@school-transport/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tagOf } from './child-words';
import { dotted } from '../../strings/dotted';

interface NameListProps {
  title: string;
  tone: Tone;
  students: readonly Student[];
  /** Makes each name a button. */
  onChoose?: (student: Student) => void;
}

/** Children who are not accounted for, or nothing if there are none. */
export function NameList({ title, tone, students, onChoose }: NameListProps): ReactElement | null {
  const styles = useStyles();
  if (students.length === 0) return null;
  return (
    <View>
      <Badge label={`${title} (${students.length})`} tone={tone} icon="warning" />
      <View role="list" aria-label={title}>
        {students.map((student, index) => (
          <View key={student.id} role="listitem" style={index > 0 && styles.divided}>
            {onChoose ? (
              <Touchable onPress={() => onChoose(student)} style={styles.child}>
                <Name student={student} />
                <Icon name="forward" ink="quiet" size={16} />
              </Touchable>
            ) : (
              <View style={styles.child}>
                <Name student={student} />
              </View>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

function Name({ student }: { student: Student }): ReactElement {
  return (
    <View style={useStyles().name}>
      <Text variant="strong">{student.name}</Text>
      <Text variant="caption" ink="quiet">
        {dotted(tagOf(student), student.stopName)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  child: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  name: { flex: 1 },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
