import { useNavigation } from '@react-navigation/native';
import type { ApiQuery } from '@school-transport/api-client';
import type { Today } from '@school-transport/types';
import {
  Card,
  Icon,
  Notice,
  radii,
  sizes,
  SkeletonList,
  space,
  Text,
  themedStyles,
  Touchable,
  useLargeText,
  useTheme,
  type Tone,
} from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { RouteParams } from '../../../routes';
import { failureMessage } from '../../../services/failure-message';
import { strings } from '../../../strings';
import { isCurrent, shownData } from '../shared/query-state';
import { useCalendar } from '../shared/use-calendar';
import { dayTitle } from './day-title';

const words = strings.transporter.today;

const GROUPS = ['rodeIn', 'onBus', 'dropped', 'explained'] as const;
const PROGRESS = ['notStarted', 'running', 'ended'] as const;

/** Did everyone get to school, and is every child home? Each number opens its names. */
export function TodayCard({ query }: { query: ApiQuery<Today> }): ReactElement {
  const styles = useStyles();
  const today = shownData(query);
  const calendar = useCalendar(today?.school.utcOffsetMinutes ?? 0, query.dataUpdatedAt);
  if (!today) {
    if (!query.error) return <SkeletonList label={words.loading} rows={1} />;
    const retry = { label: strings.common.tryAgain, onPress: () => void query.refetch() };
    return (
      <Notice
        tone="warning"
        title={words.notLoaded}
        message={failureMessage(query.error)}
        action={retry}
      />
    );
  }

  const { counts, direction } = today;
  const schoolId = today.school.id;
  // Green reads as "all is well", which a trip never ended or a bus not checked leaves in doubt.
  const calm = isCurrent(query) && today.flags.length === 0 ? 'done' : 'neutral';
  return (
    <Card flush testID="today" style={styles.card}>
      <View style={styles.top}>
        <Text variant="title" role="heading" aria-level={2}>
          {dayTitle(calendar)}
        </Text>
        <Unaccounted
          count={counts.unaccounted}
          tone={counts.unaccounted > 0 ? 'danger' : calm}
          schoolId={schoolId}
        />
      </View>
      <View style={styles.figures}>
        {GROUPS.map((group) => (
          <Figure key={group} count={counts[group]} schoolId={schoolId} group={group} />
        ))}
      </View>
      <Text variant="compact" style={styles.buses}>
        {words.buses[direction]}
      </Text>
      <View style={styles.figures}>
        {PROGRESS.map((progress) => (
          <Figure
            key={progress}
            count={today.buses[direction][progress].length}
            schoolId={schoolId}
            progress={progress}
          />
        ))}
      </View>
    </Card>
  );
}

// These two take plain values, so that a driver's mark renders only the number that it changes.

interface UnaccountedProps {
  count: number;
  tone: Tone;
  schoolId: string;
}

const Unaccounted = memo(function Unaccounted({
  count,
  tone,
  schoolId,
}: UnaccountedProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const backgroundColor = useTheme().colors.tones[tone].fill;
  const label = words.counted(count, words.groups.unaccounted.label);
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('TodayChildren', { schoolId, group: 'unaccounted' })}
      style={[styles.pill, { backgroundColor }]}
    >
      <Icon
        name={count > 0 ? 'warning' : tone === 'done' ? 'done' : 'clock'}
        ink={tone}
        size={20}
      />
      <Text variant="button" ink={tone}>
        {label}
      </Text>
    </Touchable>
  );
});

type FigureProps = { count: number } & RouteParams['TodayChildren' | 'TodayBuses'];

const Figure = memo(function Figure({ count, ...of }: FigureProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { label } = 'group' in of ? words.groups[of.group] : words.progress[of.progress];
  const open = (): void =>
    'group' in of
      ? navigation.navigate('TodayChildren', of)
      : navigation.navigate('TodayBuses', of);
  const largeText = useLargeText();
  return (
    <Touchable
      aria-label={words.counted(count, label)}
      onPress={open}
      style={[styles.figure, largeText && styles.wide]}
    >
      <Text variant="title" ink="brand" centered>
        {count}
      </Text>
      <Text variant="compact" ink="quiet" centered>
        {label}
      </Text>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { paddingTop: space.sm },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  pill: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radii.control,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs },
  buses: {
    paddingTop: space.xs,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  figure: { flexGrow: 1, flexBasis: '25%', minHeight: sizes.target },
  wide: { flexBasis: '50%' },
}));
