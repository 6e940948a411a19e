import type { BusOverview } from '@school-transport/types';
import { Badge } from '@school-transport/ui';
import type { ReactElement } from 'react';
import type { Calendar } from './calendar';
import { concernStatus } from './status-words';

interface ConcernBadgesProps {
  bus: BusOverview;
  calendar: Calendar;
}

export function ConcernBadges({ bus, calendar }: ConcernBadgesProps): ReactElement[] {
  return bus.concerns.map((concern) => (
    <Badge key={concern.tripId + concern.kind} {...concernStatus(concern, bus.trip, calendar)} />
  ));
}
