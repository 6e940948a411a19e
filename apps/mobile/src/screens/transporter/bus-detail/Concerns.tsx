import { childrenConcerned } from '@school-transport/rules';
import type { Roster } from '@school-transport/types';
import { Badge, Notice } from '@school-transport/ui';
import type { ReactElement } from 'react';
import type { Calendar } from '../shared/calendar';
import { concernStatus } from '../shared/status-words';

interface ConcernsProps {
  roster: Roster;
  calendar: Calendar;
}

/** The bus's flags. One that is about children names them, so nobody has to search the list. */
export function Concerns({ roster: { bus, students }, calendar }: ConcernsProps): ReactElement[] {
  return bus.concerns.map((concern) => {
    const key = concern.tripId + concern.kind;
    const { label, ...look } = concernStatus(concern, bus.trip, calendar);
    const names = childrenConcerned(concern, students).map(({ name }) => name);
    return names.length > 0 ? (
      <Notice key={key} testID="concern" title={label} message={names.join(', ')} {...look} />
    ) : (
      <Badge key={key} label={label} {...look} />
    );
  });
}
