import type { RosterField } from '@school-transport/types';
import { BusDraft, type ListedBus } from './bus-draft';
import { wrapsAnother } from './bus-names';
import { busKey } from './cells';
import { nameOfPlace, type Findings, type Place } from './findings';

/** Where the capacity comes from for a bus whose rows give none. */
export interface Capacities {
  /** The buses that the school has or had, which keep theirs. */
  known?: readonly (ListedBus & { active?: boolean })[];
  ofNewBuses?: number;
}

const LIKE_A_NUMBER = /^[\p{L} -]{0,6}\d+ ?\p{L}?$/u;

/** The buses that a roster's rows name. */
export class FleetDraft {
  private readonly drafts = new Map<string, BusDraft>();

  constructor(private readonly findings: Findings) {}

  busOf(number: string, place: Place, column: RosterField): BusDraft {
    const key = busKey(number);
    const bus = this.drafts.get(key) ?? new BusDraft(number, place, column, this.findings);
    this.drafts.set(key, bus);
    bus.spelt(number);
    return bus;
  }

  finish({ known = [], ofNewBuses }: Capacities): ListedBus[] {
    const capacities = new Map(known.map(({ number, capacity }) => [busKey(number), capacity]));
    const buses: ListedBus[] = [];
    const counts = [...this.drafts.values()].map(({ studentCount }) => studentCount);
    const sums = new Set(
      [...counts, counts.reduce((sum, count) => sum + count, 0)].filter(Boolean),
    );
    for (const [key, bus] of this.drafts) {
      const { number, place } = bus;
      const isGuessed = !bus.mentionsCapacity && !capacities.has(key);
      const isLabel =
        !LIKE_A_NUMBER.test(number) ||
        wrapsAnother(number, this.drafts) ||
        sums.has(Number(number));
      if (isGuessed && bus.studentCount === 0 && isLabel) {
        this.findings.warn(
          `"${number}" on ${nameOfPlace(place)} has no children and no capacity, so it was taken for a title or a total, and not a bus.`,
        );
      } else {
        buses.push(bus.finish(capacities.get(key) ?? ofNewBuses));
      }
    }
    return buses;
  }
}
