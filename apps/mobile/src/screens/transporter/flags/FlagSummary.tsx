import type { Flag, FlaggedChild } from '@school-transport/types';
import { Badge, space, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { timeOf, type Calendar } from '../shared/calendar';
import { Captions } from '../shared/Captions';
import { runLine } from '../shared/status-words';
import { flagBadge } from './levels';

const { flags: words, rides } = strings.transporter;

/** The child whom a flag is about, unless it is about a whole bus. */
export function childOf({ kind, children }: Flag): FlaggedChild | undefined {
  return kind === 'late_action' ? undefined : children[0];
}

export function subjectOf(flag: Flag): string {
  return childOf(flag)?.name ?? strings.common.busName(flag.busNumber);
}

function tapsOf({ tapped = [] }: FlaggedChild): string {
  return tapped.map((tap) => rides.taps[tap]).join(', ');
}

/** What is wrong, where and since when, and what to do. */
export function FlagSummary({ flag, calendar }: { flag: Flag; calendar: Calendar }): ReactElement {
  const since = words.since(timeOf(flag.since, { ...calendar, today: flag.date }));
  const child = childOf(flag);
  const badge = flagBadge(flag);
  const { acknowledged, closed } = flag;
  return (
    <View style={styles.summary}>
      <Badge {...badge} tone={closed ? 'neutral' : badge.tone} />
      <Captions
        lines={[
          dotted(strings.common.busName(flag.busNumber), runLine(flag, calendar), since),
          flag.driverName && rides.driver(flag.driverName),
          ...(child
            ? [tapsOf(child) && words.tapped(tapsOf(child))]
            : flag.children.map((each) => dotted(each.name, tapsOf(each)))),
        ]}
      />
      {!closed && <Text variant="strong">{words.kinds[flag.kind].advice}</Text>}
      {!closed && acknowledged && (
        <Badge
          tone="info"
          icon="account"
          label={words.heldBy(acknowledged.by, timeOf(acknowledged.at, calendar))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.xs } });
