import { useNavigation } from '@react-navigation/native';
import type { BusOverview, Roster } from '@school-transport/types';
import { Button, Column, Notice } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDebounced } from '../../../hooks/use-debounced';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { FlagCard } from '../flags/FlagCard';
import { childOf } from '../flags/FlagSummary';
import { flagTotal, levelBadges } from '../flags/levels';
import { otherDay, timeOf, type Calendar } from '../shared/calendar';
import { Captions } from '../shared/Captions';
import { QUICK_REPLY_MS } from '../shared/Freshness';
import { Heading } from '../shared/Heading';
import { busStatus } from '../shared/status-words';
import { TripCard } from './TripCard';
import { VoidButton } from './VoidButton';

const { busDetail: words, flags: flagWords } = strings.transporter;

/** More flags would push the trips and the children off the screen. */
const FLAGS_AT_FIRST = 3;

interface RosterHeaderProps {
  roster: Roster;
  /** The bus as the Bus List has it, if that is newer than the roster. */
  newer: BusOverview | undefined;
  calendar: Calendar;
  readOnly: boolean;
}

function newsOf(bus: BusOverview, calendar: Calendar): string {
  const levels = levelBadges(bus.levels).map(({ label }) => label);
  return dotted(busStatus(bus, calendar).label, ...levels);
}

/** The bus's flags, and its trips with the latest first. */
export function RosterHeader({
  roster,
  newer,
  calendar,
  readOnly,
}: RosterHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { bus, trips, school } = roster;
  const news = newsOf(newer ?? bus, calendar);
  const behind = news !== newsOf(bus, calendar);
  const staysBehind = useDebounced(behind, QUICK_REPLY_MS) && behind;
  const day = otherDay(calendar.fetchedOn, calendar);
  const flags = roster.flags.slice(0, FLAGS_AT_FIRST);
  const total = flagTotal(bus.levels);
  const heard = bus.lastHeardAt;
  return (
    <Column>
      {staysBehind && (
        <Notice tone="warning" title={words.newerInList} message={words.olderBelow(news)} />
      )}
      {flags.map((flag) => (
        <FlagCard
          key={flag.id}
          flag={flag}
          unnamed={!childOf(flag)}
          schoolId={school.id}
          calendar={calendar}
          readOnly={readOnly}
        />
      ))}
      {flags.length < total && (
        <Button
          variant="secondary"
          label={flagWords.showAllFlags(total)}
          onPress={() => navigation.navigate('Flags', { schoolId: school.id, busId: bus.id })}
        />
      )}
      <Heading>{day ? words.earlierDay(day) : words.today}</Heading>
      {trips.length === 0 && <TripCard trip={null} calendar={calendar} />}
      {[...trips].reverse().map((trip) => (
        <View key={trip.id}>
          <TripCard trip={trip} calendar={calendar} />
          <VoidButton bus={bus} trip={trip} disabled={readOnly} />
        </View>
      ))}
      <Button
        small
        variant="secondary"
        icon="switch"
        label={strings.plans.breakdown.button}
        disabled={readOnly}
        onPress={() => navigation.navigate('Breakdown', { busId: bus.id, busNumber: bus.number })}
      />
      <Captions lines={[heard ? words.lastHeard(timeOf(heard, calendar)) : words.neverHeard]} />
    </Column>
  );
}
