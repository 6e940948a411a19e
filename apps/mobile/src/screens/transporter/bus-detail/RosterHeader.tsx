import type { BusOverview, Roster } from '@school-transport/types';
import { Button, Notice, space } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounced } from '../../../hooks/use-debounced';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';
import { BreakdownButton } from '../breakdown/BreakdownButton';
import { FlagCard } from '../flags/FlagCard';
import { otherDay, timeOf, type Calendar } from '../shared/calendar';
import { Captions } from '../shared/Captions';
import { QUICK_REPLY_MS } from '../shared/Freshness';
import { Heading } from '../shared/Heading';
import { busStatus } from '../shared/status-words';
import { TripCard } from './TripCard';

const { busDetail: words, flags: flagWords } = strings.transporter;

/** Flags last until they are resolved, and a pile of them would bury the trips and the names. */
const FLAGS_AT_FIRST = 3;

interface RosterHeaderProps {
  roster: Roster;
  /** The bus as the Bus List has it, if that is newer than the roster. */
  newer: BusOverview | undefined;
  calendar: Calendar;
  readOnly: boolean;
}

function newsOf(bus: BusOverview, calendar: Calendar): string {
  const { length } = bus.flags;
  return dotted(busStatus(bus, calendar).label, length > 0 && flagWords.count(length));
}

/** The bus's flags, and its trips with the latest first. */
export function RosterHeader({
  roster,
  newer,
  calendar,
  readOnly,
}: RosterHeaderProps): ReactElement {
  const { bus, trips, school } = roster;
  const latest = newer ?? bus;
  const news = newsOf(latest, calendar);
  const behind = news !== newsOf(bus, calendar);
  const staysBehind = useDebounced(behind, QUICK_REPLY_MS) && behind;
  const day = otherDay(calendar.fetchedOn, calendar);
  const [all, setAll] = useState(false);
  const flags = all ? latest.flags : latest.flags.slice(0, FLAGS_AT_FIRST);
  const heard = bus.lastHeardAt;
  return (
    <View style={styles.summary}>
      {staysBehind && (
        <Notice tone="warning" title={words.newerInList} message={words.olderBelow(news)} />
      )}
      {flags.map((flag) => (
        <FlagCard
          key={flag.id}
          flag={flag}
          schoolId={school.id}
          calendar={calendar}
          readOnly={readOnly}
        />
      ))}
      {flags.length < latest.flags.length && (
        <Button
          variant="secondary"
          icon="warning"
          label={flagWords.showAllFlags(latest.flags.length)}
          onPress={() => setAll(true)}
        />
      )}
      <Heading>{day ? words.earlierDay(day) : words.today}</Heading>
      {trips.length === 0 && <TripCard trip={null} flags={bus.flags} calendar={calendar} />}
      {[...trips].reverse().map((trip) => (
        <TripCard key={trip.id} trip={trip} flags={bus.flags} calendar={calendar} />
      ))}
      <BreakdownButton bus={bus} readOnly={readOnly} />
      <Captions lines={[heard ? words.lastHeard(timeOf(heard, calendar)) : words.neverHeard]} />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.sm } });
