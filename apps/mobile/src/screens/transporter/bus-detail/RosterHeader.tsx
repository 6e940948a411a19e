import type { Roster } from '@school-transport/types';
import { Card, HeroCard, space, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings';
import { otherDay, timeOf, type Calendar } from '../shared/calendar';
import { dotted, tripLine } from '../shared/status-words';
import { Concerns } from './Concerns';

const words = strings.transporter.busDetail;

function factsOf({ trip, lastHeardAt }: Roster['bus'], calendar: Calendar): string[] {
  const time = (at: string): string => timeOf(at, calendar);
  const heard = lastHeardAt ? words.lastHeard(time(lastHeardAt)) : words.neverHeard;
  if (!trip) return [heard];
  const { direction, boarded, total, startedAt, endedAt, busCheckedAt } = trip;
  return [
    direction === 'from_school' && words.boardedOf(boarded, total),
    dotted(words.started(time(startedAt)), endedAt ? words.ended(time(endedAt)) : undefined),
    busCheckedAt && words.busChecked(time(busCheckedAt)),
    heard,
  ].filter((fact) => typeof fact === 'string');
}

interface RosterHeaderProps {
  roster: Roster;
  calendar: Calendar;
}

/** Only a trip that is running now gets the hero card. */
export function RosterHeader({ roster, calendar }: RosterHeaderProps): ReactElement {
  const { bus, students } = roster;
  const { what, count, running } = tripLine(bus, calendar);
  const day = otherDay(bus.trip?.date ?? calendar.fetchedOn, calendar);
  const Surface = running ? HeroCard : Card;
  const ink = running ? 'onHero' : 'text';
  const quiet = running ? 'onHeroQuiet' : 'quiet';
  return (
    <View style={styles.summary}>
      <Concerns roster={roster} calendar={calendar} />
      <Surface style={styles.card}>
        <Text variant="label" ink={day ? 'warning' : quiet}>
          {day ? words.earlierDay(day) : words.today}
        </Text>
        <Text variant="title" ink={ink}>
          {what}
        </Text>
        {count && (
          <Text variant="display" ink={ink}>
            {count}
          </Text>
        )}
        {factsOf(bus, calendar).map((fact) => (
          <Text key={fact} variant="caption" ink={quiet}>
            {fact}
          </Text>
        ))}
      </Surface>
      <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
        {words.students(students.length)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  card: { gap: space.xs },
  heading: { marginTop: space.sm },
});
