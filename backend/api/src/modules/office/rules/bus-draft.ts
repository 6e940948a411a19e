import type { Direction, RosterField } from '@school-transport/types';
import { busKey, cleanBus, optional } from './cells';
import { agree, disagreement, someOf, type Findings, type Given, type Place } from './findings';
import { orderStops, type Seat } from './stops';

export interface ListedBus {
  number: string;
  routeName: string;
  capacity: number;
}

/** A cell at fault is null, so that it is reported only once. */
export type BusCells = Record<'route' | 'run' | 'capacity', string | null>;

/** The way home may have a route and a run of its own, on rows of its own. */
type Fact = 'capacity' | `${'route' | 'run'} ${Direction}`;

/** Gathers what a bus's rows say of it. A fact may be given once or often, but never differently. */
export class BusDraft {
  readonly seats: Record<Direction, Seat[]> = { to_school: [], from_school: [] };
  mentionsCapacity = false;
  /** Such as a dash, which gives way to any row's real route. */
  private noRoute = '';
  private otherSpellings?: Set<string>;
  private readonly facts: Partial<Record<Fact, Given>> = {};

  constructor(
    readonly number: string,
    /** The cell that first named it. */
    readonly place: Place,
    readonly column: RosterField,
    private readonly findings: Findings,
  ) {}

  get studentCount(): number {
    return Math.max(this.seats.to_school.length, this.seats.from_school.length);
  }

  spelt(number: string): void {
    if (number !== this.number) (this.otherSpellings ??= new Set()).add(number);
  }

  read(cells: BusCells, direction: Direction, place: Place): void {
    const { number, findings } = this;
    this.noRoute ||= cells.route ?? '';
    for (const column of ['route', 'run'] as const) {
      const clash = this.learn(`${column} ${direction}`, cells[column], place);
      if (!clash) continue;
      const message = `Bus ${number} has two ${column}s: ${clash}. If it makes two runs, give each run its own bus number, such as ${number}A and ${number}B. If not, make them the same.`;
      findings.fault(place, column, message, 'two_runs');
      break;
    }
    const clash = this.learn('capacity', cells.capacity, place);
    if (clash) findings.fault(place, 'capacity', `Bus ${number} has two capacities: ${clash}.`);
    this.mentionsCapacity ||= cells.capacity !== '';
  }

  /** `otherwise` is the capacity for a bus whose rows give none. */
  finish(otherwise?: number): ListedBus {
    const { number, studentCount, facts, findings, seats } = this;
    const capacity = Number(facts.capacity?.value ?? otherwise);
    if (!this.mentionsCapacity && !otherwise) {
      const message = `Bus ${number} is new, and has no capacity on any of its rows.`;
      findings.fault(this.place, 'capacity', message, 'no_capacity');
    }
    if (studentCount > capacity) {
      const room = capacity === 1 ? '1 seat' : `${capacity} seats`;
      findings.warn(`Bus ${number} is over capacity: ${studentCount} children for ${room}.`);
    }
    if (this.otherSpellings) {
      const spellings = [number, ...this.otherSpellings].map((text) => `"${text}"`);
      findings.warn(`${someOf(spellings, ' and ')} were read as one bus, ${number}.`);
    }
    orderStops(seats.from_school, findings, orderStops(seats.to_school, findings));
    const route = facts['route to_school'] ?? facts['route from_school'];
    return { number, routeName: route?.value ?? this.noRoute, capacity };
  }

  /** Answers with the disagreement, if there is one. */
  private learn(fact: Fact, value: string | null, place: Place): string | undefined {
    if (!value || !optional(value)) return undefined;
    const first = (this.facts[fact] ??= { value, place });
    // Where the route names the bus, it is spelt in as many ways.
    const isOwnName = (text: string): boolean => busKey(cleanBus(text)) === busKey(this.number);
    const isSame = agree(first.value, value) || (isOwnName(first.value) && isOwnName(value));
    return isSame ? undefined : disagreement(value, first);
  }
}
