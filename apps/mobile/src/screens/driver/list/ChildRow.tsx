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
import { memo, useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { strings } from '../../../strings';
import { holdChild, tapChild } from '../alerts/tap-feedback';
import { timeOfDay } from '../../../services/school-time';
import { isMarking, type Stage } from '../stage';
import { useBoard } from '../use-board';
import { DELIVERY_LOOKS, rowLook, type RowLook } from './row-look';
import { TapOrHold } from './TapOrHold';
import type { ListMotion } from './touch-guard';

const words = strings.driver.row;

interface ChildRowProps extends Pick<Student, 'id' | 'name' | 'classSection'> {
  stage: Stage;
  direction: Direction;
  motion: ListMotion;
}

/** It follows its own child in the queue, so a tap renders no other row. */
export const ChildRow = memo(function ChildRow({
  id,
  name,
  classSection,
  stage,
  direction,
  motion,
}: ChildRowProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme().colors;
  const { look, delivery, offset } = useBoard(({ board, view }) => {
    const child = view.children.get(id);
    const offset = board.school.utcOffsetMinutes;
    if (!child || stage === 'no_trip') return { offset };
    return {
      offset,
      look: rowLook(child, stage, direction, board.rodeInIds.includes(id)),
      delivery: DELIVERY_LOOKS[child.delivery],
    };
  });
  const hold = useCallback(() => void holdChild({ id, name }, stage), [id, name, stage]);

  const done = look?.tone === 'done';
  const ink = look?.tone ?? 'text';
  const status = look && (look.at ? `${look.word} ${timeOfDay(look.at, offset)}` : look.word);
  const spoken = [name, classSection, status, delivery?.word];
  const tint = look?.tone && { backgroundColor: tones[look.tone].fill };
  return (
    <TapOrHold
      {...(isMarking(stage) ? { role: 'checkbox', 'aria-checked': done } : { role: 'button' })}
      aria-label={spoken.filter(Boolean).join(', ')}
      testID={`child-${id}`}
      motion={motion}
      onTap={() => void tapChild({ id, name }, stage)}
      onHold={hold}
      holdLabel={done && isMarking(stage) ? words.undo : undefined}
      style={({ pressed }) => [styles.row, tint, pressed && styles.pressed]}
    >
      <Icon name={look?.icon ?? 'child'} ink={look?.tone ?? 'quiet'} solid={done} size={32} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="large" ink={ink} style={styles.grow}>
            {name}
          </Text>
          <Text variant="compact" ink={look?.tone ?? 'quiet'} style={styles.classSection}>
            {classSection}
          </Text>
        </View>
        {look && <StatusLine look={look} status={status} delivery={delivery} />}
      </View>
    </TapOrHold>
  );
});

interface StatusLineProps {
  look: RowLook;
  status?: string;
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

const useStyles = themedStyles((colors) => ({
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
  pressed: { borderColor: colors.tones.brand.text, backgroundColor: colors.tones.brand.fill },
  body: { flex: 1, minWidth: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1, minWidth: 0 },
  classSection: { maxWidth: '35%', textAlign: 'right' },
  delivery: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
  },
}));
