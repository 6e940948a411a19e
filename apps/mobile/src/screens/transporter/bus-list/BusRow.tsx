import { useNavigation } from '@react-navigation/native';
import { isOverCapacity } from '@school-transport/rules';
import type { BusOverview } from '@school-transport/types';
import { Badge, Card, ListRow, space } from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';
import { flagBeside } from '../flags/flag-words';
import type { Calendar } from '../shared/calendar';
import { busStatus } from '../shared/status-words';
import { BusHeading } from './BusHeading';

const words = strings.transporter.busList;

/** A flag lasts until it is resolved, so a bus that nobody looks after gathers many. */
const MOST_BADGES = 3;

interface BusRowProps {
  bus: BusOverview;
  calendar: Calendar;
}

function useOpening({ id, number }: BusOverview): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('BusDetail', { busId: id, busNumber: number });
}

export const BusRow = memo(function BusRow({ bus, calendar }: BusRowProps): ReactElement {
  const unshown = bus.flags.length - MOST_BADGES;
  return (
    <Card testID="bus-row" style={styles.card} onPress={useOpening(bus)}>
      <BusHeading
        number={bus.number}
        routeName={bus.routeName}
        studentCount={bus.studentCount}
        capacity={bus.capacity}
        hasDriverCode={bus.hasDriverCode}
        flagged={bus.flags.length > 0}
      />
      <View style={styles.badges}>
        <Badge {...busStatus(bus, calendar)} />
        {bus.flags.slice(0, MOST_BADGES).map((flag) => (
          <Badge key={flag.id} {...flagBeside(flag, bus.trip, calendar)} />
        ))}
        {unshown > 0 && <Badge icon="warning" tone="warning" label={words.moreFlags(unshown)} />}
        {isOverCapacity(bus) && <Badge icon="warning" tone="warning" label={words.overCapacity} />}
      </View>
    </Card>
  );
});

/** Heads a bus's flags. */
export const FlaggedBusRow = memo(function FlaggedBusRow({
  bus,
  calendar,
}: BusRowProps): ReactElement {
  return (
    <ListRow
      testID="flagged-bus"
      icon="bus"
      tone="warning"
      title={dotted(strings.common.busName(bus.number), bus.routeName)}
      subtitle={busStatus(bus, calendar).label}
      onPress={useOpening(bus)}
    />
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
