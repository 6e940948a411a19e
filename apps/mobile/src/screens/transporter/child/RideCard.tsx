import { useNavigation } from '@react-navigation/native';
import type { ChildRef, PastRide } from '@school-transport/types';
import { Badge, Button, Card, radii, space, Text, themedStyles } from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { AskingButton } from '../correcting/ChangeDialog';
import { CorrectionLines } from '../flags/CorrectionLines';
import { ButtonPair } from '../shared/ButtonPair';
import { timeOf, type Calendar } from '../shared/calendar';
import { Captions } from '../shared/Captions';
import { rideLine, rideStatus } from '../shared/status-words';

const { rides: words, flags, correcting } = strings.transporter;

/** What was tapped, by whom, and what became of it. */
function eventsOf({ records, refused }: PastRide, calendar: Calendar): string[] {
  return [
    ...records.map(({ kind, at, by, fate, corrected, metBy }) =>
      dotted(
        words.record(kind, at ? timeOf(at, calendar) : undefined),
        // Only a tap has a time, and a counted late mark is still its driver's tap.
        at && words.markedBy(by),
        metBy && words.metBy(metBy),
        corrected && words.byTransporter,
        words.fates[fate],
      ),
    ),
    ...refused.map(({ tapped, at, reason }) => words.refused(tapped, timeOf(at, calendar), reason)),
  ];
}

interface RideCardProps {
  ride: PastRide;
  child: ChildRef;
  schoolId: string;
  calendar: Calendar;
  readOnly: boolean;
}

export const RideCard = memo(function RideCard({
  ride,
  child,
  schoolId,
  calendar,
  readOnly,
}: RideCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { busId, tripId, riderId: guestId, guestName, driverName } = ride;
  const { id: childId, name } = child;
  // The heading above gives the day, so its times go without it.
  const onTheDay = { ...calendar, today: ride.date, utcOffsetMinutes: ride.utcOffsetMinutes };
  const button = { small: true, variant: 'secondary', disabled: readOnly } as const;
  return (
    <Card testID="ride" style={styles.card}>
      <Text variant="strong">{rideLine(ride)}</Text>
      <Badge {...rideStatus(ride, tripId ? onTheDay : calendar)} />
      <View>
        <Captions
          lines={[
            !child.guest && guestName && words.asGuest(guestName),
            driverName && words.driver(driverName),
            ...eventsOf(ride, onTheDay),
          ]}
        />
      </View>
      {ride.corrections.map((correction) => (
        <View key={correction.id} style={styles.correction}>
          <CorrectionLines correction={correction} calendar={calendar} />
        </View>
      ))}
      <ButtonPair>
        {ride.choices.length > 0 && (
          <Button
            {...button}
            label={words.history.correct}
            onPress={() => navigation.navigate('Correct', { schoolId, childId, name, ride })}
          />
        )}
        {tripId && child.guest && (
          <Button
            {...button}
            label={flags.match(name)}
            onPress={() =>
              navigation.navigate('MatchGuest', { schoolId, busId, tripId, guestId, name })
            }
          />
        )}
        {tripId && !child.guest && guestName && (
          <AskingButton
            label={correcting.unmatch}
            title={correcting.unmatchQuestion(guestName)}
            message={correcting.unmatchWarning}
            confirm={correcting.unmatchConfirm}
            disabled={readOnly}
            send={(today, id) => today.matchGuest(busId, { id, tripId, guestId, childId: null })}
          />
        )}
      </ButtonPair>
    </Card>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { gap: space.sm, paddingVertical: space.md },
  correction: { padding: space.sm, borderRadius: radii.control, backgroundColor: colors.ground },
}));
