import type { Student } from '@school-transport/types';
import { Caption, ListRow, Sheet, space } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasFailed, type TapResult } from '../../../services/trip-queue';
import { strings } from '../../../strings';
import { ChildNotes } from '../ChildNotes';
import { TapFailure } from '../taps/TapFailure';
import { closeChoices, useFeedback, type Failure } from '../taps/feedback.store';
import { recordChild } from '../taps/row-taps';

const { meeting: words, status } = strings.driver;

/** Stored in the register in English, whatever the driver's language. */
const SOMEONE_ELSE = 'Someone else';
const AN_ADULT = 'An adult';

/** Asks who met a child who must be met. The answer records the drop. */
export function MeetingSheet(): ReactElement | null {
  const student = useFeedback(({ meeting }) => meeting);
  return student && <WhoMet key={student.id} student={student} />;
}

function WhoMet({ student }: { student: Student }): ReactElement {
  const [failure, setFailure] = useState<Failure>();
  const named = student.metBy ?? [];
  const people = [
    ...named.map((name) => ({ title: name, metBy: name })),
    named.length > 0
      ? { title: words.someoneElse, metBy: SOMEONE_ELSE }
      : { title: words.anyAdult, metBy: AN_ADULT },
  ];

  async function finish(action: Promise<TapResult>): Promise<void> {
    const result = await action;
    if (!hasFailed(result)) closeChoices();
    else setFailure(result);
  }

  return (
    <Sheet flush title={words.title(student.name)} onClose={closeChoices}>
      <View style={styles.about}>
        <ChildNotes student={student} />
        <Caption>{words.nobody}</Caption>
        {failure && <TapFailure failure={failure} />}
      </View>
      {people.map(({ title, metBy }, index) => (
        <ListRow
          key={index}
          divided
          icon="adult"
          tone={index < named.length ? 'done' : 'neutral'}
          title={title}
          trailing={false}
          onPress={() => void finish(recordChild(student, 'dropped', metBy))}
        />
      ))}
      <ListRow
        divided
        icon="school"
        tone="info"
        title={status.returned}
        trailing={false}
        onPress={() => void finish(recordChild(student, 'returned'))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  about: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
