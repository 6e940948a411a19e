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
import type { Seat } from './stops';
import { minutesOf } from './time-of-day';

/** The rides that a row speaks for, whether or not it gives a bus for them. */
interface Scope extends Days {
  way: NonNullable<ReturnType<typeof readDirection>>;
  place: Place;
  hasBus: boolean;
}

/** What a child's rows say. */
export interface ChildDraft extends Person {
  place: Place;
  scopes: Scope[];
  seats: Seat[];
  /** Why the child is skipped, if they have no seat. */
  reason: SkippedRow['reason'];
}

const CHILD_NEEDS = [
  ['student_id', 'This child has no student id.'],
  ['name', 'This child has no name.'],
] as const;

function overlap(a: Scope, b: Scope): boolean {
  const endsBefore = ({ lastDay }: Days, { firstDay }: Days): boolean =>
    lastDay !== null && firstDay !== null && lastDay < firstDay;
  const shareDay = a.weekdays?.some((day) => b.weekdays?.includes(day) ?? true) ?? true;
  const shareWay = a.way === b.way || a.way === 'both' || b.way === 'both';
  return shareWay && shareDay && !endsBefore(a, b) && !endsBefore(b, a);
}

function reasonToPassOver(row: CleanRow, { bus }: RosterRow): SkippedRow['reason'] | undefined {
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
  private turn = 0;

  /** `rows` are those that will be read, and are not kept. */
  constructor(rows: readonly RosterRow[], buses: readonly string[]) {
    this.cleaner = new RowCleaner(rows, buses);
  }

  read(given: RosterRow): void {
    const turn = ++this.turn;
    const { line = turn, sheet } = given;
    const place = sheet ? { turn, line, sheet } : { turn, line };
    const { row, faulty, saysNoRide } = this.cleaner.clean(given);
    const isChild = row.student_id !== '' || row.name !== '' || row.class !== '';
    const passedOver = reasonToPassOver(row, given);
    if (passedOver) {
      if (isChild || passedOver === 'total') this.draft(row, place).reason = passedOver;
      return;
    }
    const way = this.wayIn(row.direction);
    const legs = legsOf(row, way);
    const [firstDay, lastDay] = [row.start_date || null, row.end_date || null];
    const weekdays = this.daysIn(row.days);
    // Nothing of a child with no ride is stored, so a failed look-up there is no fault.
    if (legs.length > 0 || way !== 'both') {
      for (const [field, fault] of faulty) this.faults.add(place, field, ...fault);
    }
    if (faulty.length === 0 && firstDay && lastDay && lastDay < firstDay && legs.length > 0) {
      this.faults.add(place, 'end_date', `The last day, ${lastDay}, is before the first.`);
    }
    const scope = { way, place, hasBus: legs.length > 0, firstDay, lastDay, weekdays };
    const child = isChild ? this.claim(row, scope) : undefined;
    const cell = (field: RosterField): string | null =>
      faulty.some(([other]) => other === field) ? null : row[field];
    legs.forEach((leg, index) => {
      if (cell(leg.busColumn) === null) return;
      const bus = this.fleet.busOf(leg.bus, place, leg.busColumn);
      if (index === 0) {
        const cells = { route: cell('route'), run: cell('run'), capacity: cell('capacity') };
        bus.read(cells, way === 'both' ? 'to_school' : way, place, this.faults);
      }
      const { direction, orderColumn, time } = leg;
      child?.seats.push({
        direction,
        bus: bus.number,
        stopName: leg.stop,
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
    for (const [column, message] of child && legs.length > 0 ? CHILD_NEEDS : []) {
      if (row[column] === '') this.faults.add(place, column, message);
    }
  }

  /** The child that a row is about: a new one, unless the row gives another of their rides. */
  private claim(row: CleanRow, scope: Scope): ChildDraft {
    const { student_id: id } = row;
    const { place } = scope;
    const child = id ? this.draftOfId.get(id) : undefined;
    if (!child) {
      const draft = this.draft(row, place, scope);
      if (id) this.draftOfId.set(id, draft);
      return draft;
    }
    const isSameChild = agree(child.name, row.name) && child.scopes.length < MAX_RIDES_PER_CHILD;
    const other = isSameChild ? child.scopes.find((it) => overlap(it, scope)) : child.scopes[0];
    if (other) {
      const isPlain = scope.way === 'both' && !row.days;
      const message =
        isPlain || !isSameChild
          ? `The student id ${id} is used twice: here and on ${nameOfPlace(other.place)}.`
          : `This child has two rides for the same direction and day: here and on ${nameOfPlace(other.place)}.`;
      if (scope.hasBus || other.hasBus) {
        this.faults.add(place, 'student_id', message, isPlain ? 'id_twice' : undefined);
      }
      return this.draft(row, place);
    }
    child.scopes.push(scope);
    for (const [field, property] of PERSON_FIELDS) {
      child[property] ||= row[field];
      if (field === 'class' || !row[field] || agree(row[field], child[property])) continue;
      this.faults.add(
        place,
        field,
        `This differs from ${nameOfPlace(child.place)}. Write both in one.`,
      );
    }
    return child;
  }

  private draft(row: CleanRow, place: Place, ...scopes: Scope[]): ChildDraft {
    const draft: ChildDraft = {
      place,
      scopes,
      seats: [],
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
