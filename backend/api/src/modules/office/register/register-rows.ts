import { byStopThenName, MINUTE_MS, toInstant } from '@school-transport/rules';
import type { RegisterRow } from '@school-transport/types';
import { utcOffsetMinutes } from '../../../common/school-clock';
import type {
  RecordedChild,
  RecordedMark,
  RecordedRefusal,
  RecordedTrip,
} from './register.queries';

/** A mark that took longer than this to reach the server had waited on the phone. */
const LATE_AFTER_MS = MINUTE_MS;

type LocalTime = (at: number | null | undefined) => string;

interface Entry {
  child: Pick<RecordedChild, 'externalId' | 'name' | 'classSection' | 'stopName'>;
  isRider: boolean;
  marks: RecordedMark[];
  refusals: RecordedRefusal[];
}

/** Every rider, then anyone else for whom a tap was refused. */
function entriesOf({ riders, marks, refusals }: RecordedTrip): Entry[] {
  const entries = new Map<string | null, Entry>();
  for (const child of riders.toSorted(byStopThenName)) {
    entries.set(child.id, { child, isRider: true, marks: [], refusals: [] });
  }
  for (const mark of marks.toSorted((a, b) => a.markedAt - b.markedAt)) {
    entries.get(mark.studentId)?.marks.push(mark);
  }
  for (const refusal of refusals) {
    const { studentId, externalId, name } = refusal;
    const child = {
      externalId: externalId ?? '',
      name: name ?? '',
      classSection: '',
      stopName: '',
    };
    const entry = entries.get(studentId) ?? { child, isRider: false, marks: [], refusals: [] };
    entry.refusals.push(refusal);
    entries.set(studentId, entry);
  }
  return [...entries.values()];
}

/** It claims no more than was recorded. */
function statusOf(
  { direction }: RecordedTrip,
  { isRider }: Entry,
  standing: RecordedMark[],
): RegisterRow['status'] {
  if (!isRider) return 'not_on_trip';
  if (standing.length === 0) return 'not_marked';
  if (direction === 'to_school') return 'boarded';
  return standing.some(({ kind }) => kind === 'dropped') ? 'dropped' : 'not_dropped';
}

function notes<Item>(items: Item[], describe: (item: Item) => string): string {
  return items.map(describe).join(' | ');
}

function localTimeIn(timezone: string): LocalTime {
  return (at) => {
    if (at == null) return '';
    const wall = toInstant(at + utcOffsetMinutes(timezone, at) * MINUTE_MS);
    return `${wall.slice(0, 10)} ${wall.slice(11, 19)}`;
  };
}

/** A cancelled trip carried nobody, so it lists only the children for whom something was tapped. */
export function registerRows(trip: RecordedTrip, timezone: string): RegisterRow[] {
  const local = localTimeIn(timezone);
  const [started, ended, checked] = [trip.startedAt, trip.endedAt, trip.busCheckedAt];
  const times = { started: local(started), ended: local(ended), checked: local(checked) };
  return entriesOf(trip)
    .filter(({ marks, refusals }) => trip.state !== 'void' || marks.length + refusals.length > 0)
    .map((entry) => {
      const { child, marks, refusals } = entry;
      const standing = marks.filter(({ undone }) => !undone);
      const late = standing.filter((mark) => mark.receivedAt - mark.markedAt > LATE_AFTER_MS);
      const undone = marks.filter((mark) => mark.undone);
      return {
        date: trip.date,
        direction: trip.direction,
        bus: trip.bus,
        route: trip.route,
        student_id: child.externalId,
        name: child.name,
        class: child.classSection,
        stop: child.stopName,
        status: statusOf(trip, entry, standing),
        boarded_at: local(standing.find(({ kind }) => kind === 'boarded')?.markedAt),
        dropped_at: local(standing.find(({ kind }) => kind === 'dropped')?.markedAt),
        late: notes(late, (mark) => `${mark.kind}, received ${local(mark.receivedAt)}`),
        undone: notes(undone, (mark) => `${mark.kind} ${local(mark.markedAt)}`),
        refused: notes(refusals, (tap) => `${tap.action} ${local(tap.tappedAt)} (${tap.reason})`),
        trip_state: trip.state,
        trip_started_at: times.started,
        trip_ended_at: times.ended,
        bus_checked_at: times.checked,
        timezone,
      };
    });
}
