import type { RosterField } from '@school-transport/types';
import { BusDraft, type ListedBus } from './bus-draft';
import { busKey } from './cells';
import { nameOfPlace, someOf, type Findings, type Place } from './findings';

/** Where the capacity comes from for a bus whose rows give none. */
export interface Capacities {
  /** The buses that the school has or had, which keep theirs. */
  known?: readonly (ListedBus & { active?: boolean })[];
  ofNewBuses?: number;
}

const JOINS = /[/\\,;&+]|\b(?:and|or|then)\b/i;
const GAPS = /[\s/\\,;&+():>-]+/;
const ONE_WAY = /^(?:[ap]\.?m\.?|morning|afternoon|evening)$/i;
const FILLER = /^(?:and|or|then|bus|only|)$/i;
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
    const worded: string[] = [];
    for (const [key, bus] of this.drafts) {
      const { number, place } = bus;
      const isGuessed = !bus.mentionsCapacity && !capacities.has(key);
      if (isGuessed && bus.studentCount === 0 && !LIKE_A_NUMBER.test(number)) {
        this.findings.warn(
          `"${number}" on ${nameOfPlace(place)} has no children and no capacity, so it was taken for a title and not a bus.`,
        );
      } else if (this.namesOtherBuses(number)) {
        const message = `"${number}" is not one bus: it names others of this roster. Write one bus in a cell, and a different bus home in a column headed pm_bus.`;
        this.findings.fault(place, bus.column, message);
      } else {
        if (isGuessed && !/\d/.test(number)) worded.push(`"${number}"`);
        buses.push(bus.finish(capacities.get(key) ?? ofNewBuses));
      }
    }
    if (worded.length > 0 && worded.length * 2 <= buses.length) {
      this.findings.warn(
        `New buses with no number: ${someOf(worded)}. If that means that a child does not ride, write "none" for it.`,
      );
    }
    return buses;
  }

  /** "7/12", "7 and 15" or "7 (AM only)", where 7 is a bus. */
  private namesOtherBuses(number: string): boolean {
    const words = number.split(GAPS).filter((word) => !FILLER.test(word));
    const parts = words.filter((word) => !ONE_WAY.test(word));
    if (words.length < 2) return false;
    const isBus = (part: string): boolean => this.drafts.has(busKey(part));
    if (!parts.some(isBus)) return false;
    return parts.every((part) => isBus(part) || (JOINS.test(number) && /\d/.test(part)));
  }
}
