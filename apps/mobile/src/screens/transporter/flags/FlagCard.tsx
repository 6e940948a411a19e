import { useNavigation } from '@react-navigation/native';
import type { FlaggedChild } from '@school-transport/types';
import { Button, Card, ListRow, space } from '@school-transport/ui';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';
import type { Calendar } from '../shared/calendar';
import { Captions } from '../shared/Captions';
import { statusLine } from '../shared/status-words';
import { FlagActions, type FlagProps } from './FlagActions';
import { FlagSummary } from './FlagSummary';

const { flags: words, rides } = strings.transporter;

/** A bus that never started names all its riders, which would push the next flag out of sight. */
const NAMED_AT_FIRST = 5;

export const FlagCard = memo(function FlagCard(props: FlagProps): ReactElement {
  const { flag, schoolId, calendar, childId } = props;
  const [all, setAll] = useState(false);
  const children = childId ? [] : flag.children;
  const named = all ? children : children.slice(0, NAMED_AT_FIRST);
  return (
    <Card flush testID="flag">
      <View style={styles.summary}>
        <FlagSummary flag={flag} calendar={calendar} />
      </View>
      {named.map((child) => (
        <NamedChild key={child.id} child={child} schoolId={schoolId} calendar={calendar} />
      ))}
      {named.length < children.length && (
        <Button
          variant="quiet"
          small
          label={words.showAll(children.length)}
          onPress={() => setAll(true)}
        />
      )}
      {flag.findings.length > 0 && <FlagActions {...props} />}
    </Card>
  );
});

interface NamedChildProps {
  child: FlaggedChild;
  schoolId: string;
  calendar: Calendar;
}

function NamedChild({ child, schoolId, calendar }: NamedChildProps): ReactElement {
  const navigation = useNavigation();
  const { id: childId, name, tapped = [] } = child;
  const who = child.guest ? rides.guest : child.classSection;
  return (
    <ListRow
      divided
      title={name}
      subtitle={dotted(who, statusLine(child.status, child.at, calendar))}
      onPress={() => navigation.navigate('Child', { schoolId, childId, name })}
    >
      <Captions
        lines={[tapped.length > 0 && words.tapped(tapped.map((tap) => rides.taps[tap]).join(', '))]}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({ summary: { padding: space.lg, paddingVertical: space.md } });
