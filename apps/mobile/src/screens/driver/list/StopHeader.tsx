import { tally } from '@school-transport/rules';
import type { Direction } from '@school-transport/types';
import { Icon, space, Text, themedStyles } from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { strings } from '../../../strings';
import { progress, type Stage } from '../stage';
import { useBoard } from '../use-board';
import { isSameStop, type Stop } from './stops';

interface StopHeaderProps extends Stop {
  stage: Stage;
  direction: Direction;
}

/** Its count covers all of the stop's children, whichever of them the list is showing. */
export const StopHeader = memo(function StopHeader({
  stage,
  direction,
  ...stop
}: StopHeaderProps): ReactElement {
  const styles = useStyles();
  const { count, complete } = useBoard(({ board, view }) => {
    const riders = board.students.filter((student) => isSameStop(student, stop));
    if (stage === 'no_trip') return { count: strings.driver.hero.children(riders.length) };
    const { done, of } = progress(
      stage,
      direction,
      tally(riders.flatMap(({ id }) => view.children.get(id) ?? [])),
    );
    return { count: strings.driver.list.stopCount(done, of), complete: of > 0 && done === of };
  });
  return (
    <View accessible role="heading" aria-level={2} style={styles.header}>
      <Icon name={complete ? 'check' : 'stop'} ink={complete ? 'done' : 'brand'} size={18} />
      <Text variant="compact" numberOfLines={1} style={styles.name}>
        {stop.stopName}
      </Text>
      <Text variant="compact" ink={complete ? 'done' : 'quiet'}>
        {count}
      </Text>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm - 2,
    backgroundColor: colors.ground,
  },
  name: { flex: 1 },
}));
