import type { Direction, Explanation, PlanReason } from '@school-transport/types';

/** Times are minutes from Monday's midnight. Nothing here, or in `invent.ts`, reads the rules. */
export type Place = 'home' | 'school' | 'with_adult' | 'with_nobody' | Journey;

/** What a bus really did in one direction. */
export interface Journey {
  bus: number;
  direction: Direction;
  start: number;
  phones: string[];
}

export interface RealRide {
  journey: Journey;
  from: number;
  until?: number;
  outcome?: 'boarded' | 'dropped' | 'returned' | 'transferred';
}

export interface RealChild {
  name: string;
  /** Null for a visitor. */
  bus: number | null;
  places: { from: number; place: Place }[];
  rides: RealRide[];
  /** Why they took no bus home. */
  reason?: PlanReason;
  /** When a driver first tapped a true boarding. Until then the app cannot know of them. */
  knownFrom: number;
}

export type Tap = { at: number; phone: string; journey: Journey; key?: string } & (
  | { type: 'start' | 'wrong_start' | 'cancel' | 'resume' }
  | { type: 'end'; checked: boolean }
  | { type: 'guest'; child: string }
  | { type: 'say'; child: string; what: 'boarded' | 'dropped' | Explanation; asGuest?: string }
  | { type: 'undo'; of: string }
);

export type OfficeStep = { at: number; child: string } & (
  | { type: 'plan'; reason: PlanReason }
  | { type: 'end_plan' }
  | { type: 'roster'; from: number; to: number | null }
  | { type: 'breakdown'; from: Journey; to: Journey }
  | { type: 'take_back_drop'; journey: Journey }
);

export interface Story {
  buses: number;
  children: RealChild[];
  journeys: Journey[];
  taps: Tap[];
  office: OfficeStep[];
  /** When each phone has no signal. */
  outages: Record<string, [from: number, until: number][]>;
  /** While a wrong tap stands. */
  slips: [from: number, until: number][];
  /** Everything was recorded, and nothing happened that only a transporter can answer. */
  isComplete: boolean;
  /** Every trip that was started was ended. */
  isEnded: boolean;
}

export function placeAt({ places }: RealChild, at: number): Place {
  return places.findLast(({ from }) => from <= at)?.place ?? 'home';
}

export function isSafe(child: RealChild, at: number): boolean {
  const place = placeAt(child, at);
  return typeof place === 'string' && place !== 'with_nobody';
}

export function isEmpty({ children }: Story, bus: number, at: number): boolean {
  return children.every((child) => (placeAt(child, at) as Journey).bus !== bus);
}

export function arrivalOf({ outages }: Story, { phone, at }: Pick<Tap, 'phone' | 'at'>): number {
  const inTurn = (time: number, [from, until]: number[]) =>
    time >= from! && time < until! ? until! : time;
  return (outages[phone] ?? []).reduce(inTurn, at);
}

/** A small seeded generator (mulberry32). */
export class Dice {
  constructor(private state: number) {}

  next(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  chance(odds: number): boolean {
    return this.next() < odds;
  }

  /** In whole seconds. */
  between(from: number, until: number): number {
    return Math.round((from + this.next() * (until - from)) * 60) / 60;
  }

  shuffled<Item>(items: Item[]): Item[] {
    const keyed = items.map((item) => ({ item, key: this.next() }));
    return keyed.sort((a, b) => a.key - b.key).map(({ item }) => item);
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.next() * items.length)]!;
  }
}

export function clockTime(at: number): string {
  const time = new Date(Math.round(at * 60) * 1000).toISOString().slice(11, 19);
  return at >= 1440 ? `${time}+${Math.floor(at / 1440)}` : time;
}

/** One line, for the account of a day that failed. */
export function told(thing: object): string {
  const words = (value: unknown): string => {
    if (typeof value !== 'object' || !value) return String(value);
    const { bus, direction } = value as Journey;
    return `${direction}:${bus}`;
  };
  return Object.entries(thing)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) =>
      typeof value === 'number' && ['at', 'from'].includes(name) && value > 9
        ? clockTime(value)
        : words(value),
    )
    .join(' ');
}
