import type { CountedTrip } from '@school-transport/types';
import { Card, HeroCard, space, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { timeOf, type Calendar } from '../shared/calendar';
import { Captions } from '../shared/Captions';
import { tripLine } from '../shared/status-words';

const { busDetail: words, rides } = strings.transporter;

function factsOf(trip: CountedTrip, calendar: Calendar): (string | false | null)[] {
  const time = (at: string): string => timeOf(at, calendar);
  const { startedAt, endedAt, busCheckedAt, driverName, notRiding, leftEarly } = trip;
  return [
    trip.direction === 'from_school' && words.boardedOf(trip.boarded, trip.total),
    dotted(
      notRiding > 0 && words.notRiding(notRiding),
      leftEarly > 0 && words.leftEarly(leftEarly),
    ),
    dotted(words.started(time(startedAt)), endedAt && words.ended(time(endedAt))),
    driverName && rides.driver(driverName),
    busCheckedAt && words.busChecked(time(busCheckedAt), trip.busCheckedBy),
  ];
}

interface TripCardProps {
  trip: CountedTrip | null;
  calendar: Calendar;
}

/** Only a trip that is running now gets the hero card. */
export function TripCard({ trip, calendar }: TripCardProps): ReactElement {
  const { what, count, running } = tripLine(trip, calendar);
  const Surface = running ? HeroCard : Card;
  const ink = running ? 'onHero' : 'text';
  return (
    <Surface testID="trip" style={styles.card}>
      <Text variant={count ? 'heading' : 'title'} ink={ink}>
        {what}
      </Text>
      {count && (
        <Text variant={running ? 'display' : 'title'} ink={ink}>
          {count}
        </Text>
      )}
      {trip && <Captions lines={factsOf(trip, calendar)} ink={running ? 'onHeroQuiet' : 'quiet'} />}
    </Surface>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs } });
