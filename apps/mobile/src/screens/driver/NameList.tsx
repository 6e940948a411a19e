import type { Student } from '@school-transport/types';
import {
  Badge,
  Caption,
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
import { dotted } from '../../strings/dotted';
import { tagOf } from './child-words';
import { ChildNotes } from './ChildNotes';

interface NameListProps {
  title: (count: number) => string;
  tone: Tone;
  students: readonly Student[];
  /** Makes each name a button. */
  onChoose?: (student: Student) => void;
}

/** Children to look for, or nothing if there are none. */
export function NameList({ title, tone, students, onChoose }: NameListProps): ReactElement | null {
  const styles = useStyles();
  if (students.length === 0) return null;
  const label = title(students.length);
  return (
    <View>
      <Badge label={label} tone={tone} icon="warning" />
      <View role="list" aria-label={label}>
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
      <Caption>{dotted(tagOf(student), student.stopName)}</Caption>
      <ChildNotes student={student} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  child: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs / 2,
  },
  name: { flex: 1 },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
