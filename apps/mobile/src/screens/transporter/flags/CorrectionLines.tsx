import type { Correction } from '@school-transport/types';
import { Card, space, Text } from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';
import { ReopenButton } from '../correcting/ReopenButton';
import { ButtonPair } from '../shared/ButtonPair';
import { timeOf, type Calendar } from '../shared/calendar';
import { Captions } from '../shared/Captions';
import { runLine } from '../shared/status-words';

const { flags: words, rides } = strings.transporter;

interface CorrectionProps {
  correction: Correction;
  calendar: Calendar;
}

/** How something was resolved or corrected, by whom and when. `about` says of what. */
export function CorrectionLines({
  correction: { finding, flag, by, at, note },
  calendar,
  about = [],
}: CorrectionProps & { about?: string[] }): ReactElement {
  const flagLine = finding === 'reopened' ? words.reopenedFlag : words.resolvedFlag;
  return (
    <View accessible>
      <Text variant="label">{words.findings[finding]}</Text>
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
  const run = dotted(strings.common.busName(correction.busNumber), runLine(correction, calendar));
  return (
    <Card testID="correction" style={styles.card}>
      <CorrectionLines {...props} about={[run, names.join(', ')]} />
      {correction.reopenable && (
        <ButtonPair>
          <ReopenButton resolution={correction} disabled={readOnly} />
        </ButtonPair>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: space.sm, paddingVertical: space.md } });
