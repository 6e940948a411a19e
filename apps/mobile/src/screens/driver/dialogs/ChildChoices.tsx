import { explanationsFor, fitsDirection } from '@school-transport/rules';
import {
  markKindSchema,
  type ChildStatus,
  type Direction,
  type RecordKind,
  type Student,
} from '@school-transport/types';
import { ListRow, Sheet, space, Text } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasFailed, type TapResult } from '../../../services/trip-queue';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';
import { tagOf } from '../child-words';
import { ChildNotes } from '../ChildNotes';
import { STATUS_LOOKS } from '../list/row-look';
import { dutyAt, isPlanned, KIND_BEHIND } from '../step';
import { TapFailure } from '../taps/TapFailure';
import { askWhoMet, closeChoices, useFeedback, type Failure } from '../taps/feedback.store';
import { needsMeeting, recordChild, undoChild } from '../taps/row-taps';
import { useBoard } from '../use-board';

const { choices: words, status: statusWords } = strings.driver;

/** The mark that the child is waiting for, and then what else a driver may say of them. */
function choicesFor(direction: Direction, status: ChildStatus, rodeIn: boolean): RecordKind[] {
  const marks = markKindSchema.options.filter((kind) => {
    const duty = dutyAt(kind, status);
    const open = duty === 'due' || (kind === 'boarded' && duty === 'excused');
    return open && fitsDirection(kind, direction);
  });
  // A child who came to school today is not absent.
  const reasons = explanationsFor(direction, status).filter((kind) => !rodeIn || kind !== 'absent');
  return [...marks, ...reasons];
}

/** Everything that can be said of one child, above whichever sheet named them. */
export function ChildChoices({ direction }: { direction: Direction }): ReactElement | null {
  const choosing = useFeedback((feedback) => feedback.choosing);
  return choosing && <ChoicesSheet key={choosing.student.id} {...choosing} direction={direction} />;
}

interface ChoicesSheetProps {
  student: Student;
  direction: Direction;
  failure?: Failure;
}

function ChoicesSheet({ student, direction, failure }: ChoicesSheetProps): ReactElement {
  const child = useBoard(({ view }) => view.children.get(student.id));
  const status = child?.status ?? 'not_marked';
  const planned = !!child && isPlanned(child);
  const rodeIn = useBoard(
    ({ board }) => direction === 'from_school' && board.rodeInIds.includes(student.id),
  );
  // Another phone's mark must not put a different choice under the finger. The rules refuse one
  // that no longer fits, and only then are the choices laid out again.
  const [seen, setSeen] = useState({ status, planned, rodeIn, failure });
  const undoKind = failure || seen.planned ? undefined : KIND_BEHIND[seen.status];

  async function finish(action: Promise<TapResult>): Promise<void> {
    const result = await action;
    if (!hasFailed(result)) return closeChoices();
    setSeen({ status, planned, rodeIn, failure: result });
  }

  function choose(kind: RecordKind): void {
    if (needsMeeting(student, kind)) askWhoMet(student);
    else void finish(recordChild(student, kind));
  }

  return (
    <Sheet flush title={student.name} onClose={closeChoices}>
      <View style={styles.about}>
        <Text variant="label" ink="quiet">
          {dotted(
            statusWords[status],
            planned && strings.driver.notes.planned,
            tagOf(student),
            student.stopName,
          )}
        </Text>
        <ChildNotes student={student} />
        {seen.failure && <TapFailure failure={seen.failure} />}
      </View>
      {choicesFor(direction, seen.status, seen.rodeIn).map((kind) => (
        <ListRow
          key={kind}
          divided
          icon={STATUS_LOOKS[kind].icon}
          tone={STATUS_LOOKS[kind].tone}
          title={statusWords[kind]}
          trailing={false}
          onPress={() => choose(kind)}
        />
      ))}
      {undoKind && (
        <ListRow
          divided
          icon="undo"
          tone="neutral"
          title={
            student.guest && undoKind === 'boarded'
              ? words.removeGuest
              : words.undo(statusWords[undoKind])
          }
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
