import type { Direction, Student } from '@school-transport/types';
import { radii, sizes, space, themedStyles } from '@school-transport/ui';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { timeOfDay } from '../../../services/school-time';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';
import { tagOf } from '../child-words';
import { dutyAt, holdUndoes, isMarking, type Step } from '../step';
import { holdChild, tapChild } from '../taps/row-taps';
import { useBoard } from '../use-board';
import { DELIVERY_LOOKS, REMOVED_LOOK, rowLook } from './row-look';
import { NameLine, RosterNote, RowIcon, StatusLine } from './RowParts';
import { Holdable, Tappable, type RowTouch } from './TapOrHold';
import { TouchGuard, type ListMotion } from './touch-guard';

const words = strings.driver.row;

interface ChildRowProps {
  student: Student;
  underStop: boolean;
  step: Step;
  direction: Direction;
  motion: ListMotion;
  scroll: RowTouch['scroll'];
}

/** The list reuses a row for other children, so it keeps nothing about its child. */
export const ChildRow = memo(function ChildRow({
  motion,
  scroll,
  ...row
}: ChildRowProps): ReactElement {
  const { student, step } = row;
  const [guard] = useState(() => new TouchGuard(motion));
  const touch = useMemo(
    (): RowTouch => ({
      testID: `child-${student.id}`,
      guard,
      scroll,
      onTap: () => void tapChild(student, step),
      onHold: () => void holdChild(student, step),
    }),
    [student, step, guard, scroll],
  );
  return (
    <Holdable touch={touch}>
      <RowFace {...row} touch={touch} />
    </Holdable>
  );
});

type RowFaceProps = Omit<ChildRowProps, 'motion' | 'scroll'> & { touch: RowTouch };

/** It follows its own child on the board, so a tap renders no other row. */
function RowFace({ student, underStop, step, direction, touch }: RowFaceProps): ReactElement {
  const styles = useStyles();
  const { id, name, note, stopName } = student;
  const { child, expected, offset } = useBoard(({ board, view }) => ({
    child: view.children.get(id),
    expected: direction === 'from_school' && board.rodeInIds.includes(id),
    offset: board.school.utcOffsetMinutes,
  }));

  const onTrip = step !== 'no_trip';
  const look = child ? rowLook(child.status, step, expected) : REMOVED_LOOK;
  const tone = onTrip ? look.tone : undefined;
  const at = look.time && child?.[look.time];
  const time = at && timeOfDay(at, offset);
  const statusWith = (word: string): string =>
    dotted(
      time ? `${word} ${time}` : word,
      child?.corrected && words.corrected,
      !underStop && !tone && stopName,
    );
  const status = onTrip && statusWith(look.word);
  const delivery = onTrip ? child && DELIVERY_LOOKS[child.delivery] : undefined;
  const toggle = child && isMarking(step) ? { step, status: child.status } : undefined;
  const checked = toggle !== undefined && dutyAt(toggle.step, toggle.status) === 'done';
  const undoes = toggle && holdUndoes(toggle.step, toggle.status);
  const tag = tagOf(student);

  return (
    <Tappable
      {...(isMarking(step) ? { role: 'checkbox', 'aria-checked': checked } : { role: 'button' })}
      aria-label={[name, tag, status, delivery?.word, note].filter(Boolean).join(', ')}
      touch={touch}
      holdLabel={toggle && (undoes ? words.undo : words.explain)}
      style={({ pressed }) => [styles.row, tone && styles[tone], pressed && styles.pressed]}
    >
      <RowIcon icon={onTrip ? look.icon : 'child'} tone={tone} />
      <View style={styles.body}>
        <NameLine name={name} tag={tag} />
        {onTrip && <StatusLine childId={id} unsaved={!!delivery} {...{ look, statusWith }} />}
        {note ? <RosterNote note={note} /> : null}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ tones, ...colors }) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.sm,
    marginVertical: space.xs / 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  neutral: { backgroundColor: tones.neutral.fill },
  brand: { backgroundColor: tones.brand.fill },
  done: { backgroundColor: tones.done.fill },
  warning: { backgroundColor: tones.warning.fill },
  danger: { backgroundColor: tones.danger.fill },
  info: { backgroundColor: tones.info.fill },
  pressed: { borderColor: tones.brand.text, backgroundColor: tones.brand.fill },
  body: { flex: 1, minWidth: 0 },
}));
