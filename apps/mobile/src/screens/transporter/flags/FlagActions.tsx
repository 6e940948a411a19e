import { useNavigation } from '@react-navigation/native';
import { useResolution } from '@school-transport/api-client';
import type { Flag } from '@school-transport/types';
import { Button, space, useToast } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings';
import { resolution, unsavedMessage, useRequestIds } from '../correcting/requests';
import { ButtonPair, inPair } from '../shared/ButtonPair';
import type { Calendar } from '../shared/calendar';

const words = strings.transporter.flags;

export interface FlagProps {
  flag: Flag;
  schoolId: string;
  calendar: Calendar;
  readOnly: boolean;
  /** The child whose own screen this is, and who need not be named. */
  childId?: string;
}

/** Resolve, and before it the usual answer to the flag, where it has one. */
export function FlagActions({
  flag,
  schoolId,
  calendar,
  readOnly,
  childId,
}: FlagProps): ReactElement {
  const navigation = useNavigation();
  const { busId, tripId } = flag;
  const guests = flag.kind === 'guest_unmatched' ? flag.children : [];
  const button = { small: true, disabled: readOnly, style: inPair };
  // A child's own screen does not show the other children's late marks.
  const countable = flag.findings.includes('counted') && (flag.byChild || !childId);
  return (
    <View style={styles.actions}>
      <ButtonPair>
        {countable && <CountButton flag={flag} readOnly={readOnly} />}
        {tripId &&
          guests.map(({ id: guestId, name }) => (
            <Button
              key={guestId}
              {...button}
              label={words.match(name)}
              onPress={() =>
                navigation.navigate('MatchGuest', { schoolId, busId, tripId, guestId, name })
              }
            />
          ))}
        <Button
          {...button}
          variant={countable || guests.length > 0 ? 'secondary' : 'primary'}
          label={words.resolve}
          onPress={() =>
            navigation.navigate('Resolve', { flag, utcOffsetMinutes: calendar.utcOffsetMinutes })
          }
        />
      </ButtonPair>
    </View>
  );
}

function CountButton({ flag, readOnly }: Pick<FlagProps, 'flag' | 'readOnly'>): ReactElement {
  const { mutateAsync, isPending } = useResolution(flag.busId);
  const { withId } = useRequestIds();
  const toast = useToast();

  // The outcome is a toast, since the flag may have left the screen by the time it is known.
  function count(): void {
    mutateAsync(withId(resolution(flag, 'counted', flag.children))).then(
      () => toast(words.counted),
      (error) => toast(unsavedMessage(error)),
    );
  }

  return (
    <Button
      small
      label={words.countLate}
      busy={isPending}
      disabled={readOnly}
      onPress={count}
      style={inPair}
    />
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: space.lg, paddingBottom: space.md, paddingTop: space.xs },
});
