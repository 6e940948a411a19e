import { explanationsFor, fitsDirection } from '@school-transport/rules';
import {
  markKindSchema,
  type ChildStatus,
  type Direction,
  type RecordKind,
  type Student,
} from '@school-transport/types';
import { ListRow, Notice, Sheet, space, Text } from '@school-transport/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TapResult } from '../../../services/trip-queue';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';
import { tagOf } from '../child-words';
import { STATUS_LOOKS } from '../list/row-look';
import { dutyAt, KIND_BEHIND } from '../step';
import { closeChoices, useFeedback } from '../taps/feedback.store';
import { recordChild, refusalInFull, undoChild } from '../taps/row-taps';
import { useBoard } from '../use-board';

const { choices: words, status: statusWords } = strings.driver;

/** The mark that the child is waiting for, and then what else a driver may say of them. */
function choicesFor(direction: Direction, status: ChildStatus): RecordKind[] {
  const marks = markKindSchema.options.filter((kind) => {
    const duty = dutyAt(kind, status);
    const open = duty === 'due' || (kind === 'boarded' && duty === 'excused');
    return open && fitsDirection(kind, direction);
  });
  return [...marks, ...explanationsFor(direction, status)];
}

/** Everything that can be said of one child, above whichever sheet named them. */
export function ChildChoices({ direction }: { direction: Direction }): ReactElement | null {
  const choosing = useFeedback((feedback) => feedback.choosing);
  useEffect(() => closeChoices, []);
  return choosing && <ChoicesSheet key={choosing.student.id} {...choosing} direction={direction} />;
}

interface ChoicesSheetProps {
  student: Student;
  direction: Direction;
  refusal?: string;
}

function ChoicesSheet({ student, direction, refusal }: ChoicesSheetProps): ReactElement {
  const status = useBoard(({ view }) => view.children.get(student.id)?.status ?? 'not_marked');
  // Another phone's mark must not put a different choice under the finger. The rules refuse one
  // that no longer fits, and only then are the choices laid out again.
  const [seen, setSeen] = useState({ status, failure: refusal, undoable: !refusal });
  const undoKind = seen.undoable ? KIND_BEHIND[seen.status] : undefined;

  async function finish(action: Promise<TapResult>): Promise<void> {
    const result = await action;
    if (result.outcome === 'queued' || result.outcome === 'no_effect') return closeChoices();
    const failure =
      result.outcome === 'refused' ? refusalInFull(result.reason) : strings.driver.notStored;
    setSeen({ ...seen, status, failure });
  }

  return (
    <Sheet
      visible
      flush
      title={student.name}
      closeLabel={strings.common.close}
      onClose={closeChoices}
    >
      <View style={styles.about}>
        <Text variant="label" ink="quiet">
          {dotted(statusWords[status], tagOf(student), student.stopName)}
        </Text>
        {student.note ? <Notice tone="warning" icon="note" message={student.note} /> : null}
        {seen.failure && <Notice tone="danger" message={seen.failure} />}
      </View>
      {choicesFor(direction, seen.status).map((kind) => (
        <ListRow
          key={kind}
          divided
          icon={STATUS_LOOKS[kind].icon}
          tone={STATUS_LOOKS[kind].tone}
          title={statusWords[kind]}
          trailing={false}
          onPress={() => void finish(recordChild(student, kind))}
        />
      ))}
      {undoKind && (
        <ListRow
          divided
          icon="undo"
          tone="neutral"
          title={words.undo(statusWords[undoKind])}
          trailing={false}
          onPress={() => void finish(undoChild(student, undoKind))}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  about: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
