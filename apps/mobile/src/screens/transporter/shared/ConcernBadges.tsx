import type { Concern } from '@school-transport/types';
import { Badge } from '@school-transport/ui';
import type { ReactElement } from 'react';
import type { Calendar } from './calendar';
import { concernStatus } from './status-words';

interface ConcernBadgesProps {
  concerns: Concern[];
  calendar: Calendar;
}

export function ConcernBadges({ concerns, calendar }: ConcernBadgesProps): ReactElement[] {
  return concerns.map((concern) => (
    <Badge key={concern.tripId + concern.kind} {...concernStatus(concern, calendar)} />
  ));
}
