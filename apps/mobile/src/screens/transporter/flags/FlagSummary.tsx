import type { Flag } from '@school-transport/types';
import { Badge, space, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';
import { timeOf, type Calendar } from '../shared/calendar';
import { Captions } from '../shared/Captions';
import { runLine } from '../shared/status-words';
import { flagBadge } from './flag-words';

const { flags: words, rides } = strings.transporter;

/** What is wrong, what to do, and whom to phone. */
export function FlagSummary({ flag, calendar }: { flag: Flag; calendar: Calendar }): ReactElement {
  const since = words.since(timeOf(flag.since, { ...calendar, today: flag.date }));
  return (
    <View style={styles.summary}>
      <Badge {...flagBadge(flag)} />
      <Text variant="strong">{words.kinds[flag.kind].todo}</Text>
      <Captions
        lines={[
          dotted(strings.common.busName(flag.busNumber), runLine(flag, calendar), since),
          flag.driverName && rides.driver(flag.driverName),
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.xs } });
