import type { RosterEntry } from '@school-transport/types';
import { memo, type ReactElement } from 'react';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { timeOf, type Calendar } from '../shared/calendar';
import { Captions } from '../shared/Captions';
import { ChildCard } from '../shared/ChildCard';
import { listingLines, type Status } from '../shared/status-words';

const words = strings.transporter.rides;

interface StudentRowProps {
  student: RosterEntry;
  statuses: Status[];
  schoolId: string;
  calendar: Calendar;
}

/** Both rides are spelt out only for a child who does not ride the same way in both directions. */
function detailsOf({
  guest,
  matchedTo,
  classSection,
  stopName,
  listing,
  onList,
}: RosterEntry): string[] {
  if (guest) return [dotted(words.guest, matchedTo && words.matchedTo(matchedTo.name))];
  const lines = listingLines(listing);
  return onList && lines.length === 1 ? [dotted(classSection, stopName)] : [classSection, ...lines];
}

function Row({ student, statuses, schoolId, calendar }: StudentRowProps): ReactElement {
  const refusals = student.refused.map((refused) => {
    const when = `${timeOf(refused.at, calendar)} (${strings.common.direction[refused.direction]})`;
    return words.refused(refused.action, when, refused.reason);
  });
  return (
    <ChildCard
      testID="student-row"
      child={{ schoolId, childId: student.matchedTo?.id ?? student.id, name: student.name }}
      details={detailsOf(student)}
      statuses={statuses}
    >
      <Captions lines={refusals} />
    </ChildCard>
  );
}

/** The statuses are made afresh with each reply, and another child's mark must not render this row. */
export const StudentRow = memo(
  Row,
  (a, b) =>
    a.student === b.student &&
    a.calendar === b.calendar &&
    JSON.stringify(a.statuses) === JSON.stringify(b.statuses),
);
