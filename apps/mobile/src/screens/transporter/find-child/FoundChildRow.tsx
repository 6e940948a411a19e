import type { FoundChild } from '@school-transport/types';
import type { ReactElement } from 'react';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';
import { calendarOf } from '../shared/calendar';
import { Captions } from '../shared/Captions';
import { ChildCard } from '../shared/ChildCard';
import { listingLines, rideLine, rideStatus, type Status } from '../shared/status-words';

const { findChild, flags, rides } = strings.transporter;

const NOTHING: Status = { label: findChild.nothingRecorded, tone: 'neutral', icon: 'unmarked' };

interface FoundChildRowProps {
  child: FoundChild;
  now: number;
}

export function FoundChildRow({ child, now }: FoundChildRowProps): ReactElement {
  const { id, name, school, ride } = child;
  return (
    <ChildCard
      testID="found-child"
      child={{ schoolId: school.id, childId: id, name }}
      details={[
        dotted(child.classSection, school.name),
        ...(child.onRoster ? listingLines(child.listing) : [rides.offRoster]),
      ]}
      statuses={[ride ? rideStatus(ride, calendarOf(school.utcOffsetMinutes, now, now)) : NOTHING]}
    >
      {ride && <Captions lines={[rideLine(ride), ride.flag && flags.kinds[ride.flag].title]} />}
    </ChildCard>
  );
}
