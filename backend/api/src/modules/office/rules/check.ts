import {
  ALL_ROSTER_FIELDS,
  type Direction,
  type RosterField,
  type RosterProblem,
  type RosterRow,
  type SkippedRow,
} from '@school-transport/types';
import type { ListedBus } from './bus-draft';
import { faultIn } from './cell-faults';
import { cleanRow, NO_RIDE, type CleanRow } from './cells';
import { childOf, defaultStopHome, seatOf, type ChildDraft, type ListedChild } from './child-draft';
import { DoubtfulBuses } from './doubtful-buses';
import { agree, Findings, nameOfPlace, type Place } from './findings';
import { FleetDraft, type Capacities } from './fleet-draft';
import { legsOf, type Leg } from './legs';
import { directionOf, INACTIVE, TOTAL_LABEL, TOTAL_WORD } from './words';

/** What a school's rows say. It may be used only when there are no problems. */
export interface CheckedRoster {
  buses: ListedBus[];
  children: ListedChild[];
  skipped: SkippedRow[];
  warnings: string[];
  /** The first of `problemCount`. */
  problems: RosterProblem[];
  problemCount: number;
}

const CHILD_NEEDS = [
  ['student_id', 'This child has no student id.'],
  ['name', 'This child has no name.'],
] as const;

function isTotal({ student_id: id, name, ...row }: CleanRow): boolean {
  if (TOTAL_LABEL.test(id)) return true;
  if (id && /\p{L}/u.test(name)) return name.length > 3 && TOTAL_LABEL.test(name);
  const labels = [name, row.class, row.route, row.stop, row.bus, row.capacity];
  return TOTAL_WORD.test(row.bus + row.am_bus) || labels.some((cell) => TOTAL_LABEL.test(cell));
}

/** Takes a roster a row at a time, so that a server can do other work in between. */
export class RosterChecker {
  private readonly findings = new Findings();
  private readonly fleet = new FleetDraft(this.findings);
  private readonly drafts: ChildDraft[] = [];
  private readonly draftOfId = new Map<string, ChildDraft>();
  private readonly doubtful: DoubtfulBuses;
  private turn = 0;

  /** `rows` are those that will be read, and are not kept. */
  constructor(
    rows: readonly RosterRow[],
    private readonly capacities: Capacities = {},
  ) {
    const current = capacities.known?.filter(({ active }) => active) ?? [];
    this.doubtful = new DoubtfulBuses(rows, current, this.findings);
  }

  read(given: RosterRow): void {
    const turn = ++this.turn;
    const { line = turn, sheet } = given;
    const place = sheet ? { turn, line, sheet } : { turn, line };
    const row = cleanRow(given);
    const isChild = row.student_id !== '' || row.name !== '' || row.class !== '';
    const passedOver = isTotal(row) ? 'total' : INACTIVE.test(row.status) && 'inactive';
    if (passedOver) {
      if (isChild || passedOver === 'total') this.draft(row, place, 'both').reason = passedOver;
      return;
    }
    const doubts = this.doubtful.settle(row, given);
    const covers = directionOf(row.direction) ?? 'both';
    const legs = legsOf(row, covers);
    // Nothing of a child with no ride is stored, so a failed look-up there is no fault.
    const faulty = legs.length > 0 || covers !== 'both' ? this.checkCells(row, place) : [];
    for (const [column, message] of doubts) {
      if (faulty.includes(column)) continue;
      this.findings.fault(place, column, message);
      faulty.push(column);
    }
    const child = isChild ? this.claim(row, place, covers, legs.length > 0) : undefined;
    legs.forEach((leg, index) => {
      if (faulty.includes(leg.busColumn)) return;
      const bus = this.fleet.busOf(leg.bus, place, leg.busColumn);
      const cell = (field: RosterField): string | null =>
        faulty.includes(field) ? null : row[field];
      if (index === 0) {
        const cells = { route: cell('route'), run: cell('run'), capacity: cell('capacity') };
        bus.read(cells, covers === 'both' ? 'to_school' : covers, place);
      }
      if (!child) return;
      const seat = seatOf(leg, bus.number, cell(leg.orderColumn) ?? '', place);
      bus.seats[leg.direction].push((child[leg.direction] = seat));
    });
    if (child) this.checkChild(child, row, place, legs);
  }

  finish(): CheckedRoster {
    const { findings } = this;
    this.drafts.forEach(defaultStopHome);
    const buses = this.fleet.finish(this.capacities);
    const children: ListedChild[] = [];
    const skipped: SkippedRow[] = [];
    for (const draft of this.drafts) {
      const { place, studentId, name, reason } = draft;
      if (draft.to_school || draft.from_school) children.push(childOf(draft));
      else skipped.push({ line: place.line, sheet: place.sheet, studentId, name, reason });
    }
    const stopless = children.filter((child) => !child.stopName && !child.pmStopName).length;
    if (stopless > 0) findings.warn(`Children with no stop: ${stopless} of ${children.length}.`);
    const { problemCount } = findings;
    const [warnings, problems] = [findings.warnings(), findings.problems()];
    return { buses, children, skipped, warnings, problems, problemCount };
  }

  /** Answers with the fields at fault. */
  private checkCells(row: CleanRow, place: Place): RosterField[] {
    return ALL_ROSTER_FIELDS.filter((field) => {
      const fault = row[field] && faultIn(field, row[field]);
      if (fault) this.findings.fault(place, field, ...fault);
      return fault;
    });
  }

  private checkChild(child: ChildDraft, row: CleanRow, place: Place, legs: Leg[]): void {
    if (legs.length === 0) {
      if ([row.bus, row.am_bus, row.pm_bus].includes(NO_RIDE)) child.reason = 'not_riding';
      return;
    }
    child.rides = true;
    for (const [column, message] of CHILD_NEEDS) {
      if (row[column] === '') this.findings.fault(place, column, message);
    }
  }

  /** The child that a row is about: a new one, unless the row gives their other direction. */
  private claim(
    row: CleanRow,
    place: Place,
    covers: Direction | 'both',
    rides: boolean,
  ): ChildDraft {
    const id = row.student_id;
    const first = id ? this.draftOfId.get(id) : undefined;
    if (!first) {
      const draft = this.draft(row, place, covers);
      if (id) this.draftOfId.set(id, draft);
      return draft;
    }
    const isOtherWay = covers !== 'both' && first.covers !== 'both' && covers !== first.covers;
    if (isOtherWay && agree(first.name, row.name)) return this.complete(first, row, place);
    if (rides || first.rides) {
      const message = `The student id ${id} is used twice: here and on ${nameOfPlace(first.place)}.`;
      this.findings.fault(place, 'student_id', message, covers === 'both' ? 'id_twice' : undefined);
    }
    return this.draft(row, place, covers);
  }

  private complete(child: ChildDraft, row: CleanRow, place: Place): ChildDraft {
    child.covers = 'both';
    child.classSection ||= row.class;
    child.driverNote ||= row.driver_note;
    if (row.driver_note && row.driver_note !== child.driverNote) {
      const message = `This child has another note on ${nameOfPlace(child.place)}. Write both in one.`;
      this.findings.fault(place, 'driver_note', message);
    }
    return child;
  }

  private draft(row: CleanRow, place: Place, covers: Direction | 'both'): ChildDraft {
    const draft: ChildDraft = {
      place,
      covers,
      studentId: row.student_id,
      name: row.name,
      classSection: row.class,
      driverNote: row.driver_note,
      rides: false,
      reason: 'no_bus',
      to_school: undefined,
      from_school: undefined,
    };
    this.drafts.push(draft);
    return draft;
  }
}

export function checkRoster(rows: readonly RosterRow[], capacities?: Capacities): CheckedRoster {
  const checker = new RosterChecker(rows, capacities);
  for (const row of rows) checker.read(row);
  return checker.finish();
}
