import { useNavigation } from '@react-navigation/native';
import { isOverCapacity } from '@school-transport/rules';
import type { BusOverview } from '@school-transport/types';
import { Badge, Card, space } from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings';
import type { Calendar } from '../shared/calendar';
import { concernStatus, dotted, tripLine } from '../shared/status-words';
import { BusHeading } from './BusHeading';

const words = strings.transporter.busList;

interface BusRowProps {
  bus: BusOverview;
  calendar: Calendar;
}

export const BusRow = memo(function BusRow({ bus, calendar }: BusRowProps): ReactElement {
  const navigation = useNavigation();
  const { what, count, running } = tripLine(bus, calendar);
  return (
    <Card
      testID="bus-row"
      style={styles.card}
      onPress={() => navigation.navigate('BusDetail', { busId: bus.id, busNumber: bus.number })}
    >
      <BusHeading
        number={bus.number}
        routeName={bus.routeName}
        studentCount={bus.studentCount}
        capacity={bus.capacity}
        hasDriverCode={bus.hasDriverCode}
        flagged={bus.concerns.length > 0}
      />
      <View style={styles.badges}>
        <Badge label={dotted(what, count)} tone={running ? 'brand' : 'neutral'} />
        {bus.concerns.map((concern) => (
          <Badge
            key={concern.tripId + concern.kind}
            {...concernStatus(concern, bus.trip, calendar)}
          />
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
