import { useNavigation } from '@react-navigation/native';
import type { FlagLevel, Today } from '@school-transport/types';
import {
  Badge,
  Card,
  IconButton,
  radii,
  space,
  Text,
  Touchable,
  useLargeText,
  useTheme,
  type Offer,
} from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings/english';
import { LEVEL_LOOKS, LEVELS } from '../flags/levels';
import type { Calendar } from '../shared/calendar';
import { dayTitle, type Status } from '../shared/status-words';

const { today: words, flags } = strings.transporter;

/** Green only for the server's all-clear, and only while the screen is live. */
function headline({ allClear, obstacles }: Today, live: boolean): Status {
  if (!live) return { label: words.notLive, tone: 'neutral', icon: 'offline' };
  if (allClear) return { label: words.allClear, tone: 'done', icon: 'done' };
  const [first = 'unknown'] = obstacles;
  const label = words.obstacles[first];
  return first === 'trips_running' || first === 'runs_to_come'
    ? { label, tone: 'brand', icon: 'clock' }
    : { label, tone: 'warning', icon: 'error' };
}

interface TodayLevelsProps {
  today: Today;
  live: boolean;
  calendar: Calendar;
  refresh: Required<Offer>;
}

/** Whether all is clear, and how many flags each level has. */
export function TodayLevels({ today, live, calendar, refresh }: TodayLevelsProps): ReactElement {
  return (
    <Card flush testID="today" style={styles.card}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text variant="title" role="heading" aria-level={2}>
            {dayTitle(calendar)}
          </Text>
          <Badge {...headline(today, live)} />
        </View>
        <IconButton {...refresh} ink="quiet" />
      </View>
      <View style={styles.levels}>
        {LEVELS.map((level) => (
          <Level key={level} level={level} count={today.levels[level]} schoolId={today.school.id} />
        ))}
      </View>
    </Card>
  );
}

interface LevelProps {
  level: FlagLevel;
  count: number;
  schoolId: string;
}

const Level = memo(function Level({ level, count, schoolId }: LevelProps): ReactElement {
  const navigation = useNavigation();
  const { tones, ground } = useTheme().colors;
  const tone = count > 0 ? LEVEL_LOOKS[level].tone : undefined;
  // Equal widths would break the longest name in two at large text.
  const flexBasis = useLargeText() ? 'auto' : 0;
  const name = flags.levels[level];
  return (
    <Touchable
      aria-label={words.counted(count, name)}
      onPress={() => navigation.navigate('Flags', { schoolId, level })}
      style={[styles.level, { flexBasis, backgroundColor: tone ? tones[tone].fill : ground }]}
    >
      <Text variant="display" ink={tone ?? 'quiet'} centered>
        {count}
      </Text>
      <Text variant="compact" ink={tone ?? 'quiet'} centered>
        {name}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.sm, paddingTop: space.xs, gap: space.xs },
  top: { flexDirection: 'row', alignItems: 'center' },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingStart: space.xs,
  },
  levels: { flexDirection: 'row', gap: space.xs },
  level: { flexGrow: 1, minWidth: '25%', padding: space.xs, borderRadius: radii.control },
});
