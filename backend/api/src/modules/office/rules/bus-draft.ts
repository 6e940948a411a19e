import type { RosterField, RosterProblem } from '@school-transport/types';
import type { CleanRow } from './cells';

export interface ListedBus {
  number: string;
  routeName: string;
  capacity: number;
}

export interface Stop {
  stopName: string;
  stopOrder: number;
}

/** A fact about a bus, and the line that first gave it. */
interface Given {
  value: string;
  line: number;
}

/** Gathers what a bus's rows say of it. A fact may be given once or often, but never differently. */
export class BusDraft {
  private readonly spellings = new Set<string>();
  private readonly stops = new Map<string, { stop: Stop; order?: Given }>();
  private route?: Given;
  private capacity?: Given;
  private mentionsCapacity = false;
  private childCount = 0;

  constructor(
    readonly number: string,
    private readonly firstLine: number,
    private readonly problems: RosterProblem[],
  ) {}

  read(row: CleanRow): void {
    if (row.bus) this.spellings.add(row.bus);
    this.route = this.agree(this.route, row, 'route', 'routes');
    this.capacity = this.agree(this.capacity, row, 'capacity', 'capacities');
    this.mentionsCapacity ||= row.capacity !== '';
  }

  /** Puts a child at a stop. The stop's order is final once the bus is finished. */
  seat(row: CleanRow, stopName: string): Stop {
    const key = stopName.toLowerCase();
    const entry = this.stops.get(key) ?? { stop: { stopName, stopOrder: 0 } };
    entry.order = this.agree(entry.order, row, 'stop_order', `places for the stop ${stopName}`);
    this.stops.set(key, entry);
    this.childCount += 1;
    return entry.stop;
  }

  finish(warnings: string[]): ListedBus {
    const { number, childCount } = this;
    const capacity = Number(this.capacity?.value);
    if (!this.mentionsCapacity) {
      const message = `Bus ${number} has no capacity on any of its rows.`;
      this.problems.push({ line: this.firstLine, column: 'capacity', message });
    }
    if (childCount > capacity) {
      const seats = capacity === 1 ? '1 seat' : `${capacity} seats`;
      warnings.push(`Bus ${number} is over capacity: ${childCount} children for ${seats}.`);
    }
    if (this.spellings.size > 1) {
      warnings.push(`"${[...this.spellings].join('" and "')}" were read as one bus, ${number}.`);
    }
    this.orderStops(warnings);
    return { number, routeName: this.route?.value ?? '', capacity };
  }

  /** Stops without an order follow the others, as they first appear. */
  private orderStops(warnings: string[]): void {
    const entries = [...this.stops.values()];
    const unordered = entries.filter(({ order }) => !order).map(({ stop }) => stop);
    let last = 0;
    for (const { stop, order } of entries) {
      stop.stopOrder = Number(order?.value ?? 0);
      last = Math.max(last, stop.stopOrder);
    }
    for (const stop of unordered) stop.stopOrder = ++last;
    if (unordered.length > 0 && unordered.length < entries.length) {
      const names = unordered.map(({ stopName }) => stopName).join(', ');
      warnings.push(`Bus ${this.number}: put last for want of a stop order: ${names}.`);
    }
  }

  private agree(
    first: Given | undefined,
    row: CleanRow,
    column: RosterField,
    plural: string,
  ): Given | undefined {
    const value = row[column];
    if (!value) return first;
    if (!first) return { value, line: row.line };
    if (!sameFact(first.value, value)) {
      const message = `Bus ${this.number} has two ${plural}: ${value} here and ${first.value} on line ${first.line}.`;
      this.problems.push({ line: row.line, column, message });
    }
    return first;
  }
}

function sameFact(a: string, b: string): boolean {
  return a === b || a.toLowerCase() === b.toLowerCase() || Number(a) === Number(b);
}
