import { useNavigation } from '@react-navigation/native';
import { childGroupSchema, type Today } from '@school-transport/types';
import { Card, sizes, space, Text, themedStyles, Touchable } from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { RouteParams } from '../../../routes';
import { strings } from '../../../strings/english';

const words = strings.transporter.today;

const PROGRESS = ['notStarted', 'running', 'ended'] as const;

/** How far the children and the buses have got. Each number opens its names. */
export function TodayFigures({ today }: { today: Today }): ReactElement {
  const styles = useStyles();
  const { counts, direction } = today;
  const schoolId = today.school.id;
  return (
    <Card flush testID="figures">
      <View style={styles.figures}>
        {childGroupSchema.options.map((group) => (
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

type FigureProps = { count: number } & RouteParams['TodayChildren' | 'TodayBuses'];

/** It takes plain values, so that a driver's mark renders only the number that it changes. */
const Figure = memo(function Figure({ count, ...of }: FigureProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { label } = 'group' in of ? words.groups[of.group] : words.progress[of.progress];
  const open = (): void =>
    'group' in of
      ? navigation.navigate('TodayChildren', of)
      : navigation.navigate('TodayBuses', of);
  return (
    <Touchable aria-label={words.counted(count, label)} onPress={open} style={styles.figure}>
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
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, padding: space.xs },
  buses: {
    paddingTop: space.xs,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  figure: { width: '33.3%', minHeight: sizes.target },
}));
