import type { Student } from '@school-transport/types';
import { space, Text, useTheme } from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { notesOf } from './child-words';

/** Goes wherever a child is listed, and is never cut short. */
export const ChildNotes = memo(function ChildNotes({
  student,
}: {
  student: Student;
}): ReactElement | null {
  const { tones } = useTheme().colors;
  const notes = notesOf(student);
  if (notes.length === 0) return null;
  return (
    <View style={styles.notes}>
      {notes.map(({ text, tone }, index) => (
        <Text
          key={index}
          variant="compact"
          ink={tone}
          style={[
            styles.note,
            { backgroundColor: tones[tone].fill, borderColor: tones[tone].text },
          ]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs / 2 },
  note: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    // The row behind it may have the same tint.
    borderWidth: 1,
    borderRadius: space.sm,
    overflow: 'hidden',
  },
});
