import type { Direction } from '@school-transport/types';
import { Icon, space, Text, themedStyles, type IconName, type Tone } from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { strings } from '../../../strings';
import { countDuties, isMarking, type Step } from '../step';
import { useBoardAfterFrame, type OpenBoard } from '../use-board';
import { isInGroup, type Group } from './lines';

const { list: words, hero } = strings.driver;

const ICONS: Record<Group['kind'], IconName> = {
  stop: 'stop',
  guests: 'guest',
  all: 'child',
  aside: 'cancel',
};

interface GroupHeaderProps {
  group: Group;
  /** The children whose rows follow it. */
  seatedIds: readonly string[];
  step: Step;
  direction: Direction;
  /** The copy that sticks to the top of the list, which screen readers skip. */
  copy: boolean;
}

type Tallied = Pick<GroupHeaderProps, 'group' | 'step' | 'direction'> & { ids: readonly string[] };

function countOf(
  { group, ids, step, direction }: Tallied,
  { view }: OpenBoard,
): { count: string; tone?: Tone } {
  if (step === 'no_trip') return { count: hero.children(ids.length) };
  const lastStep = direction === 'to_school' ? 'boarded' : 'dropped';
  const children = ids.flatMap((id) => view.children.get(id) ?? []);
  const { due, done } = countDuties(isMarking(step) ? step : lastStep, children);
  if (group.kind === 'aside') {
    return due > 0
      ? { count: words.boardedSince(due), tone: 'warning' }
      : { count: hero.children(ids.length) };
  }
  const count = words.stopCount(done, done + due);
  if (due > 0) return { count };
  // After End, a stop with a child who never boarded is not shown as done.
  const unmarked = step === 'ended' ? countDuties('boarded', children).due : 0;
  return unmarked > 0 ? { count: hero.notMarked(unmarked) } : { count, tone: 'done' };
}

/** A stop's count covers all of its children, whichever of them the list is showing. */
export const GroupHeader = memo(function GroupHeader({
  seatedIds,
  copy,
  ...rest
}: GroupHeaderProps): ReactElement {
  const styles = useStyles();
  const { group } = rest;
  const students = useBoardAfterFrame(({ board }) => board.students);
  const ids =
    group.kind === 'aside'
      ? seatedIds
      : students.filter((student) => isInGroup(student, group)).map(({ id }) => id);
  const tallied = { ...rest, ids };
  const tone = useBoardAfterFrame((state) => countOf(tallied, state).tone);
  return (
    <View accessible aria-hidden={copy} role="heading" aria-level={2} style={styles.header}>
      <Icon name={tone === 'done' ? 'check' : ICONS[group.kind]} ink={tone ?? 'brand'} size={18} />
      <Text variant="compact" numberOfLines={1} style={styles.name}>
        {group.kind === 'stop' ? group.stopName : words.groups[group.kind]}
      </Text>
      <Count {...tallied} tone={tone} />
    </View>
  );
});

/** A component of its own, so that a tap renders only the count. */
function Count({ tone, ...tallied }: Tallied & { tone?: Tone }): ReactElement {
  return (
    <Text variant="compact" ink={tone ?? 'quiet'} numberOfLines={1}>
      {useBoardAfterFrame((state) => countOf(tallied, state).count)}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs - 1,
    paddingBottom: space.xs / 2,
    backgroundColor: colors.ground,
  },
  name: { flex: 1 },
}));
