import { schoolDay } from '@school-transport/rules';
import type { Today } from '@school-transport/types';
import { Card, Notice, space, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { strings } from '../../../strings/english';
import { ChangeButton } from '../correcting/ChangeButton';

const words = strings.transporter.today.noBuses;

interface NoBusesTodayProps {
  today: Today;
  readOnly: boolean;
}

/** Asks "No buses today?" when none has started, in place of a flag for each bus. */
export function NoBusesToday({ today, readOnly }: NoBusesTodayProps): ReactElement | null {
  const { noBusesToday, school, serverTime } = today;
  if (noBusesToday === 'confirmed') return <Notice tone="neutral" message={words.confirmed} />;
  if (noBusesToday !== 'ask') return null;
  const date = schoolDay(serverTime, school.utcOffsetMinutes);
  return (
    <Card style={styles.card}>
      <Text variant="heading">{words.question}</Text>
      <Text ink="quiet">{words.help}</Text>
      <ChangeButton
        key={date}
        variant="secondary"
        label={words.confirm}
        disabled={readOnly}
        send={(api, id) => api.noBuses(school.id, { id, date })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
