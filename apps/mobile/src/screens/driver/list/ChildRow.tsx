import type { Direction, Student } from '@school-transport/types';
import { Icon, radii, sizes, space, themedStyles } from '@school-transport/ui';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { timeOfDay } from '../../../services/school-time';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';
import { notesOf, tagOf } from '../child-words';
import { ChildNotes } from '../ChildNotes';
import { dutyAt, holdUndoes, isMarking, isPlanned, type Step } from '../step';
import { openChoices } from '../taps/feedback.store';
import { holdChild, tapChild } from '../taps/row-taps';
import type { ListMotion, TouchTarget } from '../touch/press';
import { TouchArea, TouchFace } from '../touch/TouchArea';
import { useBoard } from '../use-board';
import { deliveryLook, removedLook, rowLook } from './row-look';
import { NameLine, RowIcon, StatusLine } from './RowParts';

const words = strings.driver.row;

interface ChildRowProps {
  student: Student;
  underStop: boolean;
  step: Step;
  direction: Direction;
  list: ListMotion;
}

/** The list reuses a row for other children, so it keeps nothing about its child. */
export const ChildRow = memo(function ChildRow({ list, ...row }: ChildRowProps): ReactElement {
  const { student, step } = row;
  const target = useMemo(
    (): TouchTarget => ({
      testID: `child-${student.id}`,
      list,
      onTap: () => tapChild(student, step),
      onHold: () => void holdChild(student, step),
    }),
    [student, step, list],
  );
  return (
    <View style={useStyles().place}>
      <TouchArea target={target}>
        <RowFace {...row} target={target} />
      </TouchArea>
      {isMarking(step) && <ChoicesButton student={student} list={list} />}
    </View>
  );
});

/** In the same place on every row, whatever the step and the child's state. */
function ChoicesButton({ student, list }: Pick<ChildRowProps, 'student' | 'list'>): ReactElement {
  const styles = useStyles();
  const target = useMemo(
    (): TouchTarget => ({
      testID: `choices-${student.id}`,
      list,
      onTap: () => openChoices(student),
    }),
    [student, list],
  );
  return (
    <TouchArea target={target} style={styles.choices}>
      <TouchFace
        role="button"
        aria-label={words.choices(student.name)}
        target={target}
        style={styles.choicesFace}
      >
        <Icon name="menu" ink="quiet" />
      </TouchFace>
    </TouchArea>
  );
}

type RowFaceProps = Omit<ChildRowProps, 'list'> & { target: TouchTarget };

/** It follows its own child on the board, so a tap renders no other row. */
function RowFace({ student, underStop, step, direction, target }: RowFaceProps): ReactElement {
  const styles = useStyles();
  const { id, name, stopName } = student;
  const { child, expected, offset } = useBoard(({ board, view }) => ({
    child: view.children.get(id),
    expected: direction === 'from_school' && board.rodeInIds.includes(id),
    offset: board.school.utcOffsetMinutes,
  }));

  const onTrip = step !== 'no_trip';
  const marking = isMarking(step);
  const look = child ? rowLook(child.status, step, expected) : removedLook();
  const tone = onTrip ? look.tone : undefined;
  const planned = !!child && isPlanned(child);
  const at = look.time && child?.[look.time];
  const time = at && timeOfDay(at, offset);
  const statusWith = (word: string): string =>
    dotted(
      time ? words.statusAt(word, time) : word,
      planned && strings.driver.notes.planned,
      child?.corrected && words.corrected,
      !underStop && !tone && stopName,
    );
  const status = onTrip && statusWith(look.word);
  const delivery = onTrip ? deliveryLook(child?.delivery) : undefined;
  const checked = marking && !!child && dutyAt(step, child.status) === 'done';
  const undoes = marking && !!child && !planned && holdUndoes(step, child.status);
  const tag = tagOf(student);
  const notes = notesOf(student).map(({ text }) => text);

  return (
    <TouchFace
      {...(marking ? { role: 'checkbox', 'aria-checked': checked } : { role: 'button' })}
      aria-label={[name, tag, status, delivery?.word, ...notes].filter(Boolean).join(', ')}
      target={target}
      holdLabel={undoes ? words.undo : undefined}
      style={[styles.row, marking && styles.besideChoices, tone && styles[tone]]}
    >
      <RowIcon icon={onTrip ? look.icon : 'child'} tone={tone} />
      <View style={styles.body}>
        <NameLine name={name} tag={tag} />
        {onTrip && <StatusLine childId={id} unsaved={!!delivery} {...{ look, statusWith }} />}
        <ChildNotes student={student} />
      </View>
    </TouchFace>
  );
}

const useStyles = themedStyles(({ tones, ...colors }) => ({
  place: { marginHorizontal: space.sm, marginVertical: 1 },
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.sm,
    paddingEnd: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  besideChoices: { paddingEnd: sizes.target - 1 },
  choices: { position: 'absolute', top: 0, bottom: 0, end: 0, width: sizes.target },
  choicesFace: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  neutral: { backgroundColor: tones.neutral.fill },
  brand: { backgroundColor: tones.brand.fill },
  done: { backgroundColor: tones.done.fill },
  warning: { backgroundColor: tones.warning.fill },
  danger: { backgroundColor: tones.danger.fill },
  info: { backgroundColor: tones.info.fill },
  body: { flex: 1, minWidth: 0 },
}));
