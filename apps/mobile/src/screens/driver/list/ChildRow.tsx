import type { Direction, Student } from '@school-transport/types';
import {
  Icon,
  radii,
  sizes,
  space,
  Text,
  themedStyles,
  useLargeText,
  useTheme,
} from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { timeOfDay } from '../../../services/school-time';
import { strings } from '../../../strings';
import { joined, tagOf } from '../child-words';
import { dutyAt, holdUndoes, isMarking, type Step } from '../step';
import { holdChild, tapChild } from '../taps/row-taps';
import { useBoard } from '../use-board';
import { DELIVERY_LOOKS, REMOVED_LOOK, rowLook, type RowLook } from './row-look';
import { TapOrHold } from './TapOrHold';
import type { ListMotion } from './touch-guard';

const words = strings.driver.row;

interface ChildRowProps {
  student: Student;
  underStop: boolean;
  step: Step;
  direction: Direction;
  motion: ListMotion;
}

/**
 * It follows its own child on the board, so a tap renders no other row. The list reuses it for
 * other children, so it keeps no state.
 */
export const ChildRow = memo(function ChildRow({
  student,
  underStop,
  step,
  direction,
  motion,
}: ChildRowProps): ReactElement {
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
  const status =
    onTrip &&
    joined(
      at ? `${look.word} ${timeOfDay(at, offset)}` : look.word,
      child?.corrected && words.corrected,
      !underStop && !tone && stopName,
    );
  const delivery = onTrip ? child && DELIVERY_LOOKS[child.delivery] : undefined;
  const toggle = child && isMarking(step) ? { step, status: child.status } : undefined;
  const checked = toggle !== undefined && dutyAt(toggle.step, toggle.status) === 'done';
  const undoes = toggle && holdUndoes(toggle.step, toggle.status);
  const tag = tagOf(student);

  return (
    <TapOrHold
      {...(isMarking(step) ? { role: 'checkbox', 'aria-checked': checked } : { role: 'button' })}
      aria-label={[name, tag, status, delivery?.word, note].filter(Boolean).join(', ')}
      testID={`child-${id}`}
      motion={motion}
      onTap={() => void tapChild(student, step)}
      onHold={() => void holdChild(student, step)}
      holdLabel={toggle && (undoes ? words.undo : words.explain)}
      tapIsHarmless={checked}
      style={({ pressed }) => [styles.row, tone && styles[tone], pressed && styles.pressed]}
    >
      <Icon
        name={onTrip ? look.icon : 'child'}
        ink={tone ?? 'quiet'}
        solid={tone === 'done'}
        size={32}
      />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="large" ink={tone ?? 'text'} style={styles.grow}>
            {name}
          </Text>
          <Text variant="compact" ink={tone ?? 'quiet'} style={styles.tag}>
            {tag}
          </Text>
        </View>
        {status ? <StatusLine look={look} status={status} delivery={delivery} /> : null}
        {note ? <RosterNote note={note} /> : null}
      </View>
    </TapOrHold>
  );
});

interface StatusLineProps {
  look: RowLook;
  status: string;
  delivery?: RowLook;
}

/** Always one line, so that marking a child never changes the height of a row. */
function StatusLine({ look, status, delivery }: StatusLineProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme().colors;
  const crowded = useLargeText() && delivery;
  return (
    <View style={styles.line}>
      <Text variant="compact" ink={look.tone ?? 'quiet'} numberOfLines={1} style={styles.grow}>
        {crowded ? look.word : status}
      </Text>
      {delivery?.tone && (
        <View style={[styles.delivery, { backgroundColor: tones[delivery.tone].fill }]}>
          <Icon name={delivery.icon} ink={delivery.tone} size={16} />
          <Text variant="compact" ink={delivery.tone} numberOfLines={1}>
            {delivery.word}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Never cut short: it may say who must meet the child. */
function RosterNote({ note }: { note: string }): ReactElement {
  return (
    <Text variant="compact" ink="warning" style={useStyles().note}>
      {note}
    </Text>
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
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1, minWidth: 0 },
  tag: { maxWidth: '40%', textAlign: 'right' },
  delivery: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
  },
  note: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: space.sm,
    overflow: 'hidden',
    backgroundColor: tones.warning.fill,
  },
}));
