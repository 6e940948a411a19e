import type { Correction } from '@school-transport/types';
import { Card, space, Text } from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayName } from '../../../services/school-time';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { AskingButton } from '../correcting/ChangeDialog';
import { ButtonPair } from '../shared/ButtonPair';
import { timeOf, type Calendar } from '../shared/calendar';
import { Captions } from '../shared/Captions';
import { runLine } from '../shared/status-words';

const { flags: words, correcting, rides } = strings.transporter;

interface CorrectionProps {
  correction: Correction;
  calendar: Calendar;
}

/** How something was answered or corrected, by whom and when. `about` says of what. */
export function CorrectionLines({
  correction: { finding, flag, by, at, note },
  calendar,
  about = [],
}: CorrectionProps & { about?: string[] }): ReactElement {
  const flagLine = finding === 'reopened' ? words.reopenedFlag : words.resolvedFlag;
  return (
    <View accessible>
      <Text variant="label">{words.whatHappened[finding]}</Text>
      <Captions
        lines={[
          flag && flagLine(words.kinds[flag].title),
          ...about,
          words.byAt(by, timeOf(at, calendar)),
        ]}
      />
      <Captions ink="text" lines={[note && words.note(note)]} />
    </View>
  );
}

export const CorrectionCard = memo(function CorrectionCard({
  readOnly,
  ...props
}: CorrectionProps & { readOnly: boolean }): ReactElement {
  const { correction, calendar } = props;
  const names = correction.children.map(({ name, was }) =>
    was ? words.was(name, rides.status(was)) : name,
  );
  const { id: resolutionId, busId, tripId, finding, childCount } = correction;
  if (childCount > names.length) names.push(words.andMore(childCount - names.length));
  const bus = strings.common.busName(correction.busNumber);
  const run =
    finding === 'no_buses' ? dayName(correction.date) : dotted(bus, runLine(correction, calendar));
  return (
    <Card testID="correction" style={styles.card}>
      <CorrectionLines {...props} about={[run, names.join(', ')]} />
      {correction.reopenable && (
        <ButtonPair>
          <AskingButton
            label={correcting.reopen}
            title={correcting.reopenQuestion(bus)}
            message={correcting.reopenWarning(words.whatHappened[finding])}
            confirm={correcting.reopenConfirm}
            disabled={readOnly}
            send={(today, id) => today.reopen(busId, { id, resolutionId, tripId })}
          />
        </ButtonPair>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: space.sm, paddingVertical: space.md } });
