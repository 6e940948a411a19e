import type { ChildHistory } from '@school-transport/types';
import { Badge, Card, Notice, space, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { strings } from '../../../strings/english';
import type { Calendar } from '../shared/calendar';
import { CallButton } from '../shared/CallButton';
import { whereaboutsStatus } from '../shared/status-words';

const { rides: words, flags } = strings.transporter;

interface WhereaboutsCardProps {
  history: ChildHistory;
  calendar: Calendar;
}

/** Where a child was last known to be, and what whoever looks for them needs. */
export function WhereaboutsCard({ history, calendar }: WhereaboutsCardProps): ReactElement {
  const { child, whereabouts } = history;
  return (
    <Card testID="whereabouts" style={styles.card}>
      <Text variant="heading" role="heading" aria-level={2}>
        {words.lastKnown}
      </Text>
      <Badge {...whereaboutsStatus(whereabouts, calendar)} />
      {child.medicalNote && (
        <Notice tone="warning" icon="note" title={words.medicalNote} message={child.medicalNote} />
      )}
      {history.flags.length === 0 && (
        <CallButton phone={child.guardianPhone} label={flags.callGuardian} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, padding: space.md } });
