import { busKey, readBus } from '@school-transport/roster';
import type { Direction, RosterField } from '@school-transport/types';
import { optional } from './cells';
import { agree, disagreement, type Faults, type Given, type Place } from './faults';

/** A cell at fault is null, so that it is reported only once. */
export type BusCells = Record<'route' | 'run' | 'capacity', string | null>;

/** The way home may have a route and a run of its own, on rows of its own. */
type Fact = 'capacity' | `${'route' | 'run'} ${Direction}`;

/** Gathers what a bus's rows say of it. A fact may be given once or often, but never differently. */
export class BusDraft {
  readonly spellings = new Set<string>();
  readonly facts: Partial<Record<Fact, Given>> = {};
  mentionsCapacity = false;
  /** False for a bus that is only named as a ride home, whose rows give the route of another. */
  hasRow = false;
  /** Such as a dash, which gives way to any row's real route. */
  private noRoute = '';

  constructor(
    readonly number: string,
    /** The cell that first named it. */
    readonly place: Place,
    readonly column: RosterField,
  ) {}

  get routeName(): string {
    const route = this.facts['route to_school'] ?? this.facts['route from_school'];
    return route?.value ?? this.noRoute;
  }

  read(cells: BusCells, direction: Direction, place: Place, faults: Faults): void {
    const { number } = this;
    this.noRoute ||= cells.route ?? '';
    this.hasRow = true;
    for (const column of ['route', 'run'] as const) {
      const clash = this.learn(`${column} ${direction}`, cells[column], place);
      if (!clash) continue;
      const message = `Bus ${number} has two ${column}s: ${clash}. If it makes two runs, give each run its own bus number, such as ${number}A and ${number}B. If not, make them the same.`;
      faults.add(place, column, message, 'two_runs');
      break;
    }
    const clash = this.learn('capacity', cells.capacity, place);
    if (clash) faults.add(place, 'capacity', `Bus ${number} has two capacities: ${clash}.`);
    this.mentionsCapacity ||= cells.capacity !== '';
  }

  /** Answers with the disagreement, if there is one. */
  private learn(fact: Fact, value: string | null, place: Place): string | undefined {
    if (!value || value === this.facts[fact]?.value || !optional(value)) return undefined;
    const first = (this.facts[fact] ??= { value, place });
    // Where the route names the bus, it is spelt in as many ways.
    const isOwnName = (text: string): boolean =>
      busKey(readBus(text, new Set()).number) === busKey(this.number);
    const isSame = agree(first.value, value) || (isOwnName(first.value) && isOwnName(value));
    return isSame ? undefined : disagreement(value, first);
  }
}

/** The buses that a roster's rows name, each under the first of its spellings. */
export class Fleet {
  readonly byKey = new Map<string, BusDraft>();
  private readonly bySpelling = new Map<string, BusDraft>();

  busOf(number: string, place: Place, column: RosterField): BusDraft {
    const met = this.bySpelling.get(number);
    if (met) return met;
    const bus = this.byKey.get(busKey(number)) ?? new BusDraft(number, place, column);
    bus.spellings.add(number);
    this.byKey.set(busKey(number), bus);
    this.bySpelling.set(number, bus);
    return bus;
  }
}
