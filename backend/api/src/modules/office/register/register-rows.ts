import {
  byBusNumber,
  byName,
  byStopThenName,
  childState,
  DAY_MS,
  isExplanation,
  MINUTE_MS,
  statedWithNoTrip,
} from '@school-transport/rules';
import {
  registerRowSchema,
  type ChildStatus,
  type Direction,
  type RegisterRow,
} from '@school-transport/types';
import { groupBy } from 'es-toolkit';
import { LocalTime } from './local-time';
import {
  describeCorrection,
  describeMark,
  describeRefusal,
  describeRiderPlan,
  listCell,
} from './register-cells';
import type {
  LineWithNoTrip,
  RecordedChild,
  RecordedRefusal,
  RecordedTrip,
} from './register.repository';

/** A mark that took longer than this to reach the server had waited on the phone. */
const LATE_AFTER_MS = MINUTE_MS;

/** The `status` column tells only what was marked. `explanation` tells the rest. */
const MARKED: Record<ChildStatus, 'not_marked' | 'boarded' | 'dropped'> = {
  not_marked: 'not_marked',
  absent: 'not_marked',
  collected: 'not_marked',
  staying: 'not_marked',
  other_bus: 'not_marked',
  on_bus: 'boarded',
  boarded: 'boarded',
  not_dropped: 'boarded',
  transferred: 'boarded',
  returned: 'boarded',
  dropped: 'dropped',
};

function statusCell(direction: Direction, status: ChildStatus): RegisterRow['status'] {
  const marked = MARKED[status];
  return marked === 'boarded' && direction === 'from_school' ? 'not_dropped' : marked;
}

/** Someone who gets a row. */
interface Subject {
  child: RecordedChild;
  isRider: boolean;
  refusals: RecordedRefusal[];
}

/** Every rider, then anyone else for whom a tap was refused. Ids that name nobody share one subject. */
function subjectsOf({ riders, refusals }: RecordedTrip): Subject[] {
  const subjects = new Map<string, Subject>();
  for (const child of riders.toSorted(byStopThenName)) {
    subjects.set(child.id, { child, isRider: true, refusals: [] });
  }
  const guests = new Map(
    refusals.flatMap((tap) => (tap.guestName ? [[tap.studentId, tap.guestName]] : [])),
  );
  for (const refusal of refusals) {
    const { studentId = '', externalId } = refusal;
    const name = refusal.name ?? guests.get(studentId) ?? '';
    const id = name || subjects.has(studentId) ? studentId : '';
    const guest = guests.has(studentId);
    const child = { id, externalId, name, guest, classSection: '', stopName: '', stopOrder: 0 };
    const subject: Subject = subjects.get(id) ?? { child, isRider: false, refusals: [] };
    subject.refusals.push(refusal);
    subjects.set(id, subject);
  }
  return [...subjects.values()];
}

function repeatedHourCell(times: Record<string, string | null>, local: LocalTime): string {
  return Object.entries(times)
    .flatMap(([column, at]) => {
      const offset = local.offsetIfRepeated(at);
      return offset ? `${column} ${offset}` : [];
    })
    .join(' | ');
}

/**
 * The rows of a trip, or of one student on it. A cancelled trip carried nobody, so it lists only
 * the children of whom something was tapped or recorded.
 */
export function registerRows(trip: RecordedTrip, studentId?: string): RegisterRow[] {
  const { date, direction, bus, route, state, timezone, startedAt, endedAt, busCheckedAt } = trip;
  const local = new LocalTime(timezone);
  const [started, ended, checked] = [
    local.of(startedAt),
    local.of(endedAt),
    local.of(busCheckedAt),
  ];
  const last = Date.parse(trip.marks.at(-1)?.markedAt ?? startedAt);
  const isNearChange = local.changesNear(Date.parse(startedAt), last + DAY_MS);
  const marksOf = groupBy(trip.marks, (mark) => mark.studentId);

  return subjectsOf(trip).flatMap(({ child, isRider, refusals }) => {
    const marks = marksOf[child.id] ?? [];
    if (studentId && studentId !== (child.guest ? child.matchedTo : child.id)) return [];
    if (state === 'void' && marks.length + refusals.length === 0) return [];
    const { status, boardedAt, droppedAt } = childState(trip, marks, child.plan);
    const standing = marks.filter(({ undone }) => !undone);
    const late = standing.filter(
      ({ untimed, receivedAt, markedAt }) =>
        !untimed && Date.parse(receivedAt) - Date.parse(markedAt) > LATE_AFTER_MS,
    );
    const undone = marks.filter((mark) => mark.undone && !mark.setAsideBy);
    const lines = trip.corrections.filter(({ riderId }) => !riderId || riderId === child.id);
    const isOnTrip = isRider && !(child.guest && status === 'not_marked');
    const times = { boarded_at: boardedAt, dropped_at: droppedAt, trip_started_at: startedAt };
    return {
      date,
      direction,
      bus,
      route,
      student_id: child.externalId ?? '',
      name: child.matchedName ?? child.name,
      class: child.classSection,
      stop: child.stopName,
      status: isOnTrip ? statusCell(direction, status) : 'not_on_trip',
      boarded_at: local.of(boardedAt),
      dropped_at: local.of(droppedAt),
      late: listCell(late, (mark) => `${mark.kind}, received ${local.of(mark.receivedAt)}`),
      undone: listCell(undone, (mark) => describeMark(mark, local)),
      refused: listCell(refusals, (tap) => describeRefusal(tap, local)),
      trip_state: state,
      trip_started_at: started,
      trip_ended_at: ended,
      bus_checked_at: checked,
      timezone,
      explanation: isExplanation(status) ? status : '',
      guest: child.guest ? (child.matchedName ? `yes, typed as ${child.name}` : 'yes') : '',
      marked_by: [...new Set(standing.flatMap(({ markedBy }) => markedBy ?? []))].join(' | '),
      bus_checked_by: trip.busCheckedBy ?? '',
      correction: listCell(lines, (line) => describeCorrection(line, marks, local)),
      repeated_hour: isNearChange
        ? repeatedHourCell(
            { ...times, trip_ended_at: endedAt, bus_checked_at: busCheckedAt },
            local,
          )
        : '',
      met_by: standing.find(({ kind }) => kind === 'dropped')?.metBy ?? '',
      plan: describeRiderPlan(child.plan),
    };
  });
}

const BLANK_ROW = Object.fromEntries(
  registerRowSchema.keyof().options.map((column) => [column, '']),
) as RegisterRow;

function byBusThenName(a: LineWithNoTrip, b: LineWithNoTrip): number {
  const child = (line: LineWithNoTrip) => ({ id: line.externalId, name: line.childName ?? '' });
  return (
    byBusNumber({ number: a.busNumber }, { number: b.busNumber }) || byName(child(a), child(b))
  );
}

/** A row for each child of whom a transporter recorded something on a run that had no trip. */
export function rowsWithNoTrip(lines: LineWithNoTrip[], timezone: string): RegisterRow[] {
  const local = new LocalTime(timezone);
  const stated = statedWithNoTrip(lines).sort((a, b) => byBusThenName(a.line, b.line));
  return stated.map(({ line, status, lines }) => ({
    ...BLANK_ROW,
    date: line.date,
    direction: line.direction,
    bus: line.busNumber,
    route: line.route,
    student_id: line.externalId,
    name: line.childName ?? '',
    class: line.classSection,
    status: statusCell(line.direction, status),
    timezone,
    explanation: isExplanation(status) ? status : '',
    correction: listCell(lines, (each) => describeCorrection(each, [], local)),
  }));
}
