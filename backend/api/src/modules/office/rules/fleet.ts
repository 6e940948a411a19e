import { busKey, readBus } from '@school-transport/roster';
import type { Direction } from '@school-transport/types';
import { memoize } from 'es-toolkit';
import { optional } from './cells';
import { agree, disagreement, type Faults, type StatedValue, type Place } from './faults';

/** Null for a cell whose fault is already reported. */
export type BusCells = Record<'route' | 'run' | 'capacity', string | null>;

/** `run` is the roster's column of that name. Rows for the ride home may give their own. */
type Fact = 'capacity' | `${'route' | 'run'} ${Direction}`;

/** Gathers what a bus's rows say of it. A fact may be given once or often, but never differently. */
export class BusDraft {
  readonly spellings = new Set<string>();
  readonly facts: Partial<Record<Fact, StatedValue>> = {};
  mentionsCapacity = false;
  /** False for a bus that is only named as a bus home: those rows' routes are the morning bus's. */
  hasRow = false;
  /** A filler such as a dash, used only if no row gives a real route. */
  private noRoute = '';

  constructor(
    readonly number: string,
    /** The row that first named it. */
    readonly place: Place,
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

  /** Records the value, and returns how it differs from an earlier row's, if it does. */
  private learn(fact: Fact, value: string | null, place: Place): string | undefined {
    if (!value || value === this.facts[fact]?.value || !optional(value)) return undefined;
    const first = (this.facts[fact] ??= { value, place });
    // A route column that stands in for the bus may say "7" on one row and "Bus 07" on another.
    const isOwnName = (text: string): boolean =>
      busKey(readBus(text, new Set()).number) === busKey(this.number);
    const isSame = agree(first.value, value) || (isOwnName(first.value) && isOwnName(value));
    return isSame ? undefined : disagreement(value, first);
  }
}

/** The buses that a roster's rows name, each under the first of its spellings. */
export class Fleet {
  readonly byKey = new Map<string, BusDraft>();
  private readonly keyOf = memoize(busKey);

  busOf(number: string, place: Place): BusDraft {
    const key = this.keyOf(number);
    const bus = this.byKey.get(key) ?? new BusDraft(number, place);
    this.byKey.set(key, bus);
    bus.spellings.add(number);
    return bus;
  }
}
