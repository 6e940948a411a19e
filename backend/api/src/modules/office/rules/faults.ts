import { nameOfPlace } from '@school-transport/roster';
import {
  MAX_LISTED_FAULTS,
  type RosterField,
  type RosterPlace,
  type RosterProblem,
} from '@school-transport/types';

/** Where a row is in the office's file, and its `index` among the rows that were sent. */
export interface Place extends RosterPlace {
  index: number;
}

/** The first few of a list that a faulty roster could make very long. */
export function someOf(items: Iterable<string>, separator = ', '): string {
  const all = [...items];
  return all.slice(0, 5).join(separator) + (all.length > 5 ? ` and ${all.length - 5} more` : '');
}

/** A value, and the row that first gave it. */
export interface StatedValue {
  value: string;
  place: Place;
}

/** Whether two cells are the same text but for case, or the same number. */
export function agree(a: string, b: string): boolean {
  return a === b || a.toLowerCase() === b.toLowerCase() || Number(a) === Number(b);
}

export function disagreement(value: string, first: StatedValue): string {
  return `${value} here and ${first.value} on ${nameOfPlace(first.place)}`;
}

/** A roster's faults and warnings. Only the first few hundred are kept, and the rest counted. */
export class Faults {
  problemCount = 0;
  private readonly found: { index: number; problem: RosterProblem }[] = [];
  private readonly warned: string[] = [];
  private warningCount = 0;

  add(place: Place, column: RosterField, message: string, cause?: RosterProblem['cause']): void {
    const { index, ...where } = place;
    this.problemCount += 1;
    this.found.push({ index, problem: { ...where, column, message, cause } });
    if (this.found.length > 2 * MAX_LISTED_FAULTS) this.keepFirst();
  }

  warn(message: string): void {
    if (++this.warningCount <= MAX_LISTED_FAULTS) this.warned.push(message);
  }

  problems(): RosterProblem[] {
    this.keepFirst();
    return this.found.map(({ problem }) => problem);
  }

  warnings(): string[] {
    const more = this.warningCount - this.warned.length;
    return more > 0 ? [...this.warned, `There are ${more} more warnings.`] : this.warned;
  }

  private keepFirst(): void {
    this.found.sort((a, b) => a.index - b.index).splice(MAX_LISTED_FAULTS);
  }
}
