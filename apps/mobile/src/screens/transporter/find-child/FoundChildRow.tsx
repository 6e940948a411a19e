import { useNavigation } from '@react-navigation/native';
import type { FoundChild } from '@school-transport/types';
import { Badge, Card, ListRow, space, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { strings } from '../../../strings';
import { calendarOf } from '../shared/calendar';
import { dotted, lastEventStatus } from '../shared/status-words';

interface FoundChildRowProps {
  child: FoundChild;
  now: number;
}

export function FoundChildRow({ child, now }: FoundChildRowProps): ReactElement {
  const navigation = useNavigation();
  const { bus, school } = child;
  return (
    <Card flush>
      <ListRow
        title={child.name}
        subtitle={dotted(child.classSection, school.name)}
        onPress={() => navigation.navigate('BusDetail', { busId: bus.id, busNumber: bus.number })}
      >
        <Text variant="label" style={styles.ride}>
          {dotted(strings.common.busName(bus.number), child.stopName)}
        </Text>
        <Badge {...lastEventStatus(child, calendarOf(school.utcOffsetMinutes, now, now))} />
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ ride: { marginBottom: space.sm } });
