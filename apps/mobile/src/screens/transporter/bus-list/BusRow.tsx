import { useNavigation } from '@react-navigation/native';
import { isOverCapacity } from '@school-transport/rules';
import type { BusOverview } from '@school-transport/types';
import { Badge, Card, space } from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings/english';
import { LEVEL_LOOKS, levelBadges, topLevel } from '../flags/levels';
import type { Calendar } from '../shared/calendar';
import { busStatus } from '../shared/status-words';
import { BusHeading } from './BusHeading';

const words = strings.transporter.busList;

interface BusRowProps {
  bus: BusOverview;
  calendar: Calendar;
}

export const BusRow = memo(function BusRow({ bus, calendar }: BusRowProps): ReactElement {
  const navigation = useNavigation();
  const level = topLevel(bus.levels);
  const open = (): void =>
    navigation.navigate('BusDetail', { busId: bus.id, busNumber: bus.number });
  return (
    <Card testID="bus-row" style={styles.card} onPress={open}>
      <BusHeading
        number={bus.number}
        routeName={bus.routeName}
        studentCount={bus.studentCount}
        capacity={bus.capacity}
        hasDriverCode={bus.hasDriverCode}
        tone={level && level !== 'paperwork' ? LEVEL_LOOKS[level].tone : 'brand'}
      />
      <View style={styles.badges}>
        <Badge {...busStatus(bus, calendar)} />
        {levelBadges(bus.levels).map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
        {isOverCapacity(bus) && <Badge icon="warning" tone="warning" label={words.overCapacity} />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
