import type { RosterRow } from '@school-transport/types';
import type { ListedBus } from './bus-draft';
import { busKey, cleanRow, NO_RIDE, optional, tidy, type CleanRow } from './cells';
import type { Findings } from './findings';
import { MAYBE_BUS, OTHER_TRANSPORT, SOME_BUS } from './words';

const BUS_FIELDS = ['bus', 'am_bus', 'pm_bus'] as const;
const ZERO = /^\D*[0０][^1-9]*$/;

function isNamed(text: string): boolean {
  return /\p{L}/u.test(optional(text)) && (MAYBE_BUS.test(text) || !OTHER_TRANSPORT.test(text));
}

/** Whether a row says of its bus what only a real one has. */
function describesABus(row: CleanRow, written: string): boolean {
  const isOnARoute = isNamed(row.stop) || Number(row.stop_order) > 0 || row.name === '';
  if (!isOnARoute || Number(row.capacity) > 0) return isOnARoute;
  return !SOME_BUS.test(written) && (isNamed(row.route) || /^bus|bus$/i.test(written));
}

/**
 * "0", "Taxi" or "Hostel Bus" is a bus in one office, and means no ride in another. It is a bus if
 * the school has it or the rows describe it, unless they describe "Walker" just as fully.
 */
export class DoubtfulBuses {
  private readonly keys: Set<string>;

  constructor(rows: readonly RosterRow[], current: readonly ListedBus[], findings: Findings) {
    const known = current.map(({ number }) => number).filter((number) => MAYBE_BUS.test(number));
    const described = new Map<string, string>();
    let describesWalkers = false;
    for (const given of rows) {
      const written = tidy(String(given.bus ?? '') || String(given.am_bus ?? ''));
      if (![ZERO, MAYBE_BUS, OTHER_TRANSPORT].some((words) => words.test(written))) continue;
      const row = cleanRow(given);
      const bus = row.bus || row.am_bus;
      if (!describesABus(row, written)) continue;
      if (MAYBE_BUS.test(bus)) described.set(busKey(bus), bus);
      else if (Number(row.capacity) > 0 || isNamed(row.route)) {
        describesWalkers ||= OTHER_TRANSPORT.test(written);
      }
    }
    this.keys = new Set(describesWalkers ? [] : known.map(busKey));
    for (const [key, bus] of describesWalkers ? [] : described) {
      if (this.keys.has(key)) continue;
      this.keys.add(key);
      findings.warn(`"${bus}" was read as a bus. If it means no ride, write "none" for it.`);
    }
  }

  /** Settles a row's doubtful cells, and answers with those that say "a bus" but not which. */
  settle(row: CleanRow): (typeof BUS_FIELDS)[number][] {
    return BUS_FIELDS.filter((field) => {
      const text = row[field];
      if (text === '') return false;
      if (!MAYBE_BUS.test(text)) return SOME_BUS.test(text);
      if (this.keys.has(busKey(text))) return false;
      if (SOME_BUS.test(text)) return true;
      row[field] = NO_RIDE;
      return false;
    });
  }
}
