import { useNavigation } from '@react-navigation/native';
import { isOverCapacity } from '@school-transport/rules';
import type { BusOverview } from '@school-transport/types';
import { Badge, Card, IconTile, space, Text, useLargeText } from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings';
import type { Calendar } from '../shared/calendar';
import { concernStatus, dotted, tripLine } from '../shared/status-words';

const words = strings.transporter.busList;
const { busName } = strings.common;

interface BusRowProps {
  bus: BusOverview;
  calendar: Calendar;
}

export const BusRow = memo(function BusRow({ bus, calendar }: BusRowProps): ReactElement {
  const navigation = useNavigation();
  const largeText = useLargeText();
  const { what, count, running } = tripLine(bus, calendar);
  const overCapacity = isOverCapacity(bus);
  return (
    <Card
      testID="bus-row"
      style={styles.card}
      onPress={() => navigation.navigate('BusDetail', { busId: bus.id, busNumber: bus.number })}
    >
      <View style={!largeText && styles.top}>
        {!largeText && <IconTile name="bus" tone={bus.concerns.length > 0 ? 'warning' : 'brand'} />}
        <View style={!largeText && styles.names}>
          <Text variant="title">{busName(bus.number)}</Text>
          <Text variant="caption" ink="quiet">
            {bus.routeName}
          </Text>
        </View>
        <View style={!largeText && styles.seats}>
          <Text
            variant="heading"
            ink={overCapacity ? 'warning' : 'text'}
          >{`${bus.studentCount}/${bus.capacity}`}</Text>
          <Text variant="caption" ink="quiet">
            {bus.hasDriverCode ? words.qrActive : words.qrNone}
          </Text>
        </View>
      </View>
      <View style={styles.badges}>
        <Badge label={dotted(what, count)} tone={running ? 'brand' : 'neutral'} />
        {bus.concerns.map((concern) => (
          <Badge
            key={concern.tripId + concern.kind}
            {...concernStatus(concern, bus.trip, calendar)}
          />
        ))}
        {overCapacity && <Badge icon="warning" tone="warning" label={words.overCapacity} />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
  seats: { alignItems: 'flex-end' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
