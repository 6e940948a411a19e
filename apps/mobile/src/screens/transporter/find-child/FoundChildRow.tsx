import type { FoundChild } from '@school-transport/types';
import type { ReactElement } from 'react';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { calendarOf } from '../shared/calendar';
import { Captions } from '../shared/Captions';
import { ChildCard } from '../shared/ChildCard';
import { listingLines, rideLine, rideStatus, whereaboutsStatus } from '../shared/status-words';

const { flags, rides } = strings.transporter;

interface FoundChildRowProps {
  child: FoundChild;
  now: number;
}

export function FoundChildRow({ child, now }: FoundChildRowProps): ReactElement {
  const { id, name, school, ride } = child;
  const calendar = calendarOf(school.utcOffsetMinutes, now, now);
  // Whereabouts are today's, so an earlier day's flag is shown by its ride.
  const flagged = ride?.flag && ride.date !== calendar.today;
  return (
    <ChildCard
      testID="found-child"
      child={{ schoolId: school.id, childId: id, name }}
      details={[
        dotted(child.classSection, school.name),
        ...(child.onRoster ? listingLines(child.listing) : [rides.offRoster]),
      ]}
      statuses={[
        whereaboutsStatus(child.whereabouts, calendar),
        ...(flagged ? [rideStatus(ride, calendar)] : []),
      ]}
    >
      {ride?.flag && <Captions lines={[rideLine(ride), flags.kinds[ride.flag].title]} />}
    </ChildCard>
  );
}
