import {
  isInactive,
  isTotal,
  LEFT_OUT,
  nameOfPlace,
  readDays,
  readDirection,
} from '@school-transport/roster';
import {
  MAX_RIDES_PER_CHILD,
  type Days,
  type RosterField,
  type RosterRow,
  type SkippedRow,
} from '@school-transport/types';
import { memoize } from 'es-toolkit';
import type { CleanRow } from './cells';
import { agree, Faults, type Place } from './faults';
import { Fleet } from './fleet';
import { legsOf } from './legs';
import { PERSON_FIELDS, type Person } from './roster';
import { RowCleaner } from './row-cleaner';
import type { RideDraft } from './stops';
import { minutesOf } from './time-of-day';

/** The direction and days that a row covers, whether or not it gives a bus for them. */
interface Coverage extends Days {
  way: NonNullable<ReturnType<typeof readDirection>>;
  place: Place;
  hasBus: boolean;
}

/** What a child's rows say. */
export interface ChildDraft extends Person {
  place: Place;
  /** One for each of the child's rows. Empty for a row that is only kept to be reported as skipped. */
  covered: Coverage[];
  rides: RideDraft[];
  /** Why the child is skipped, if they have no ride. */
  reason: SkippedRow['reason'];
}

function overlap(a: Coverage, b: Coverage): boolean {
  const endsBefore = ({ lastDay }: Days, { firstDay }: Days): boolean =>
    lastDay !== null && firstDay !== null && lastDay < firstDay;
  const shareDay = a.weekdays?.some((day) => b.weekdays?.includes(day) ?? true) ?? true;
  const shareWay = a.way === b.way || a.way === 'both' || b.way === 'both';
  return shareWay && shareDay && !endsBefore(a, b) && !endsBefore(b, a);
}

function reasonToSkip(row: CleanRow, { bus }: RosterRow): SkippedRow['reason'] | undefined {
  const { student_id, name, status, stop, route } = row;
  if (status === 'total' || isTotal(student_id, name, [row.class, `${bus ?? ''}`, route, stop])) {
    return 'total';
  }
  if (status === LEFT_OUT) return 'left_out';
  return status && isInactive(status) ? 'inactive' : undefined;
}

/** Takes a roster a row at a time, so that a server can do other work in between. */
export class RosterChecker {
  readonly faults = new Faults();
  readonly fleet = new Fleet();
  readonly drafts: ChildDraft[] = [];
  private readonly draftOfId = new Map<string, ChildDraft>();
  private readonly cleaner: RowCleaner;
  private readonly daysIn = memoize((text: string) => readDays(text) ?? null);
  private readonly wayIn = memoize((text: string) => readDirection(text) ?? 'both');
  private rowsRead = 0;

  /** `rows` are only skimmed here, for the names of their buses. Pass each to `read` afterwards. */
  constructor(rows: readonly RosterRow[], buses: readonly string[]) {
    this.cleaner = new RowCleaner(rows, buses);
  }

  read(given: RosterRow): void {
    const index = ++this.rowsRead;
    const { line = index, sheet } = given;
    const place = sheet ? { index, line, sheet } : { index, line };
    const { row, faulty, saysNoRide } = this.cleaner.clean(given);
    const isChild = row.student_id !== '' || row.name !== '' || row.class !== '';
    const skipped = reasonToSkip(row, given);
    if (skipped) {
      if (isChild || skipped === 'total') this.draft(row, place).reason = skipped;
      return;
    }
    const way = this.wayIn(row.direction);
    const legs = legsOf(row, way);
    const [firstDay, lastDay] = [row.start_date || null, row.end_date || null];
    const weekdays = this.daysIn(row.days);
    // A child with no ride is not stored, so a bad cell such as #N/A on their row does not matter.
    if (legs.length > 0 || way !== 'both') {
      for (const [field, fault] of faulty) this.faults.add(place, field, ...fault);
    }
    if (faulty.length === 0 && firstDay && lastDay && lastDay < firstDay && legs.length > 0) {
      this.faults.add(place, 'end_date', `The last day, ${lastDay}, is before the first.`);
    }
    const coverage = { way, place, hasBus: legs.length > 0, firstDay, lastDay, weekdays };
    const child = isChild ? this.childOf(row, coverage) : undefined;
    const cell = (field: RosterField): string | null =>
      faulty.some(([other]) => other === field) ? null : row[field];
    legs.forEach((leg) => {
      if (cell(leg.busColumn) === null) return;
      const bus = this.fleet.busOf(leg.bus, place);
      // The row's route and capacity are those of its first bus.
      if (leg === legs[0]) {
        const cells = { route: cell('route'), run: cell('run'), capacity: cell('capacity') };
        bus.read(cells, way === 'both' ? 'to_school' : way, place, this.faults);
      }
      const { direction, stopName, orderColumn, time } = leg;
      child?.rides.push({
        direction,
        bus: bus.number,
        stopName,
        stopOrder: 0,
        firstDay,
        lastDay,
        weekdays,
        place,
        orderColumn,
        minutes: time ? minutesOf(time, direction === 'from_school') : undefined,
        givenOrder: cell(orderColumn) ?? '',
      });
    });
    if (child && saysNoRide) child.reason = 'not_riding';
    if (!child || legs.length === 0) return;
    if (!row.student_id) this.faults.add(place, 'student_id', 'This child has no student id.');
    if (!row.name) this.faults.add(place, 'name', 'This child has no name.');
  }

  /** The child that a row is about: a new one, unless the row gives another of their rides. */
  private childOf(row: CleanRow, coverage: Coverage): ChildDraft {
    const { student_id: id } = row;
    const { place } = coverage;
    const child = id ? this.draftOfId.get(id) : undefined;
    if (!child) {
      const draft = this.draft(row, place, coverage);
      if (id) this.draftOfId.set(id, draft);
      return draft;
    }
    const isSameChild = agree(child.name, row.name) && child.covered.length < MAX_RIDES_PER_CHILD;
    const other = isSameChild
      ? child.covered.find((it) => overlap(it, coverage))
      : child.covered[0];
    if (other) {
      const isPlain = coverage.way === 'both' && !row.days;
      const message =
        isPlain || !isSameChild
          ? `The student id ${id} is used twice: here and on ${nameOfPlace(other.place)}.`
          : `This child has two rides for the same direction and day: here and on ${nameOfPlace(other.place)}.`;
      if (coverage.hasBus || other.hasBus) {
        this.faults.add(place, 'student_id', message, isPlain ? 'id_twice' : undefined);
      }
      return this.draft(row, place);
    }
    child.covered.push(coverage);
    for (const [field, property] of PERSON_FIELDS) {
      child[property] ||= row[field];
      if (field === 'class' || !row[field] || agree(row[field], child[property])) continue;
      const message = `This differs from ${nameOfPlace(child.place)}. Write both in one.`;
      this.faults.add(place, field, message);
    }
    return child;
  }

  private draft(row: CleanRow, place: Place, ...covered: Coverage[]): ChildDraft {
    const draft: ChildDraft = {
      place,
      covered,
      rides: [],
      reason: 'no_bus',
      studentId: row.student_id,
      name: row.name,
      classSection: row.class,
      driverNote: row.driver_note,
      guardianPhone: row.guardian_phone,
      medicalNote: row.medical_note,
      metBy: row.met_by,
    };
    this.drafts.push(draft);
    return draft;
  }
}
