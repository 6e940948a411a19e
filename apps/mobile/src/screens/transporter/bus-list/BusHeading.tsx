import { isOverCapacity } from '@school-transport/rules';
import type { BusOverview } from '@school-transport/types';
import { Caption, IconTile, space, Text, useLargeText, type Tone } from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings/english';

const words = strings.transporter.busList;
const { busName } = strings.common;

type Shown = 'number' | 'routeName' | 'studentCount' | 'capacity' | 'hasDriverCode';
type BusHeadingProps = Pick<BusOverview, Shown> & { tone: Tone };

/** It takes plain values, so that a driver's mark renders only the badges beneath it. */
export const BusHeading = memo(function BusHeading({
  tone,
  ...bus
}: BusHeadingProps): ReactElement {
  const largeText = useLargeText();
  return (
    <View style={!largeText && styles.top}>
      {!largeText && <IconTile name="bus" tone={tone} />}
      <View style={!largeText && styles.names}>
        <Text variant="title">{busName(bus.number)}</Text>
        <Caption>{bus.routeName}</Caption>
      </View>
      <View style={!largeText && styles.seats}>
        <Text
          variant="heading"
          ink={isOverCapacity(bus) ? 'warning' : 'text'}
        >{`${bus.studentCount}/${bus.capacity}`}</Text>
        <Caption>{bus.hasDriverCode ? words.qrActive : words.qrNone}</Caption>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
  seats: { alignItems: 'flex-end' },
});
