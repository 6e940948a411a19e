import { useDayChange } from '@school-transport/api-client';
import { correctRideSchema, type CorrectRide, type PastRide } from '@school-transport/types';
import { Badge, Card, Notice, Text } from '@school-transport/ui';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings/english';
import { useLiveHistory } from '../live/live-queries';
import { useCalendar } from '../shared/calendar';
import { Captions } from '../shared/Captions';
import { Freshness } from '../shared/Freshness';
import { isOutOfReach, shownData } from '../shared/query-state';
import { rideLine, rideStatus } from '../shared/status-words';
import { useAnswerForm } from './answer-form';
import { AnswerScreen } from './AnswerScreen';
import { correctionChoices } from './choices';
import { useRequestIds } from './requests';

const words = strings.transporter.correcting;

/** A ride that had no trip when it was opened may have one by now. */
function isSameRide(opened: PastRide, ride: PastRide): boolean {
  const same = (['busId', 'date', 'direction', 'riderId'] as const).every(
    (key) => ride[key] === opened[key],
  );
  return same && (opened.tripId === null || ride.tripId === opened.tripId);
}

export function CorrectScreen({ route }: ScreenProps<'Correct'>): ReactElement {
  const { schoolId, childId, name, ride: opened } = route.params;
  const query = useLiveHistory(schoolId, childId);
  const rides = shownData(query)?.days.flatMap((day) => day.rides);
  const ride = rides?.find((each) => isSameRide(opened, each)) ?? opened;
  const { date, direction, tripId, riderId, status: was } = ride;
  const calendar = useCalendar(ride, query);
  const { mutateAsync, isSuccess } = useDayChange((today, request: CorrectRide) =>
    today.correct(ride.busId, request),
  );
  const { withId, isAmong } = useRequestIds();

  const form = useAnswerForm(({ finding: status, note }) => {
    const request = { date, direction, tripId, riderId, was, status, note: note || undefined };
    return mutateAsync(correctRideSchema.parse(withId(request)));
  });

  // If the status changes meanwhile, the user must choose again.
  const { setValue } = form;
  useEffect(() => setValue('finding', null), [was, setValue]);

  return (
    <AnswerScreen
      title={words.correctTitle}
      subtitle={name}
      form={form}
      choices={correctionChoices(ride, { ...calendar, today: date })}
      saved={isSuccess || isAmong(ride.corrections)}
      offline={isOutOfReach(query)}
      pinned={
        <>
          <Freshness query={query} />
          {was !== opened.status && <Notice tone="warning" message={words.changed} />}
        </>
      }
    >
      <Card>
        <Text variant="strong">{rideLine(ride)}</Text>
        <Badge {...rideStatus(ride, calendar)} />
        <Captions lines={[words.originalKept]} />
      </Card>
    </AnswerScreen>
  );
}
