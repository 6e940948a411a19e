import type { ImportReport, RosterProblem, RosterRow } from '@school-transport/types';
import { BusDraft, type ListedBus, type Stop } from './bus-draft';
import { busKey, cleanRow, type CleanRow } from './cells';

export interface ListedChild extends Stop {
  /** The school's own id for the child. */
  studentId: string;
  name: string;
  classSection: string;
  /** The number of one of the roster's buses. */
  bus: string;
}

/** What a school's rows say. It may be used only when there are no problems. */
export interface CheckedRoster {
  buses: ListedBus[];
  children: ListedChild[];
  skipped: ImportReport['skipped'];
  warnings: string[];
  problems: RosterProblem[];
}

const CHILD_NEEDS = [
  ['student_id', 'This child has no student id.'],
  ['name', 'This child has no name.'],
  ['stop', 'This child has no stop.'],
] as const;

/** Takes a roster a row at a time, so that a server can do other work in between. */
export class RosterChecker {
  private readonly problems: RosterProblem[] = [];
  private readonly skipped: CheckedRoster['skipped'] = [];
  private readonly buses = new Map<string, BusDraft>();
  private readonly seats: { row: CleanRow; bus: string; stop: Stop }[] = [];
  private readonly rowOfId = new Map<string, CleanRow>();
  private stopWithoutBus?: number;
  private rowCount = 0;

  read(given: RosterRow): void {
    this.rowCount += 1;
    const [row, faults] = cleanRow(given, given.line ?? this.rowCount);
    const isChild = row.student_id !== '' || row.name !== '' || row.class !== '';
    this.claimId(row);
    if (row.bus === '') {
      // Nothing of such a row is stored, so a line of totals or a failed look-up is no fault.
      if (isChild) this.skip(row);
      return;
    }
    this.problems.push(...faults);
    const bus = row.bus === null ? null : this.busOf(row.bus, row.line);
    bus?.read(row);
    if (isChild) this.seat(row, bus);
  }

  finish(): CheckedRoster {
    const warnings: string[] = [];
    const buses = [...this.buses.values()].map((bus) => bus.finish(warnings));
    if (this.stopWithoutBus) {
      warnings.push(
        `Children with a stop but no bus were skipped, from line ${this.stopWithoutBus}. Every rider's row must name the bus.`,
      );
    }
    const children = this.seats.map(({ row, bus, stop }) => ({
      studentId: row.student_id ?? '',
      name: row.name ?? '',
      classSection: row.class ?? '',
      bus,
      stopName: stop.stopName,
      stopOrder: stop.stopOrder,
    }));
    const problems = this.problems.sort((a, b) => a.line - b.line);
    return { buses, children, skipped: this.skipped, warnings, problems };
  }

  private claimId(row: CleanRow): void {
    const { student_id: id, line } = row;
    if (!id) return;
    const first = this.rowOfId.get(id);
    if (!first) this.rowOfId.set(id, row);
    if (!first || (first.bus === '' && row.bus === '')) return;
    const message = `The student id ${id} is used twice: here and on line ${first.line}.`;
    this.problems.push({ line, column: 'student_id', message });
  }

  private skip({ line, student_id, name, stop }: CleanRow): void {
    this.skipped.push({ line, studentId: student_id ?? '', name: name ?? '' });
    if (name && stop) this.stopWithoutBus ??= line;
  }

  private busOf(number: string, line: number): BusDraft {
    const key = busKey(number);
    const bus = this.buses.get(key) ?? new BusDraft(number, line, this.problems);
    this.buses.set(key, bus);
    return bus;
  }

  private seat(row: CleanRow, bus: BusDraft | null): void {
    for (const [column, message] of CHILD_NEEDS) {
      if (row[column] === '') this.problems.push({ line: row.line, column, message });
    }
    if (bus && row.stop) this.seats.push({ row, bus: bus.number, stop: bus.seat(row, row.stop) });
  }
}

export function checkRoster(rows: Iterable<RosterRow>): CheckedRoster {
  const checker = new RosterChecker();
  for (const row of rows) checker.read(row);
  return checker.finish();
}
