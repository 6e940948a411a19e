import {
  BUS_FIELDS,
  busKey,
  isAsMorning,
  NO_RIDE,
  readBus,
  twoBusesIn,
} from '@school-transport/roster';
import { ALL_ROSTER_FIELDS, type RosterField, type RosterRow } from '@school-transport/types';
import { faultIn, type Fault } from './cell-faults';
import { cleanCell, type CleanRow } from './cells';

const BLANK = Object.fromEntries(ALL_ROSTER_FIELDS.map((field) => [field, ''])) as CleanRow;

interface Cell {
  text: string;
  fault?: Fault | false;
  /** It says that no bus has been chosen yet. */
  isUndecided?: boolean;
}

export interface Cleaned {
  row: CleanRow;
  faulty: [RosterField, Fault][];
  saysNoRide: boolean;
}

/** Cleans and checks each cell. Most values come many times, and are worked on once. */
export class RowCleaner {
  private readonly cells = new Map(
    ALL_ROSTER_FIELDS.map((field) => [field, new Map<unknown, Cell>()]),
  );
  /** The keys of the names that are certainly buses, and of all the names in the bus columns. */
  private readonly known: Set<string>;
  private readonly named: Set<string>;

  /** `buses` are the names that are known to be buses, whatever else they could mean. */
  constructor(rows: readonly RosterRow[], buses: readonly string[]) {
    this.known = new Set(buses.map(busKey));
    const [named, seated] = [new Set<unknown>(), new Set<unknown>()];
    for (const row of rows) {
      for (const field of BUS_FIELDS) named.add(row[field]);
      if (row.capacity && row.stop) seated.add(row.am_bus || row.bus);
    }
    const read = (cells: Set<unknown>): ReturnType<typeof readBus>[] =>
      [...cells].filter(Boolean).map((cell) => readBus(cleanCell('bus', String(cell)), this.known));
    // A name such as "Taxi" is a bus if a row gives it seats and a stop.
    for (const { kind, number } of read(seated))
      if (kind === 'probably_none') this.known.add(busKey(number));
    this.named = new Set([...this.known, ...read(named).map(({ number }) => busKey(number))]);
  }

  clean(given: RosterRow): Cleaned {
    const cleaned: Cleaned = { row: { ...BLANK }, faulty: [], saysNoRide: false };
    for (const [field, cache] of this.cells) {
      const value = given[field] ?? '';
      if (value === '') continue;
      const cell = cache.get(value) ?? this.read(field, cleanCell(field, String(value)));
      if (field !== 'student_id' && field !== 'name') cache.set(value, cell);
      cleaned.row[field] = cell.text;
      if (cell.fault) cleaned.faulty.push([field, cell.fault]);
      cleaned.saysNoRide ||= cell.text === NO_RIDE && field.endsWith('bus') && !cell.isUndecided;
    }
    return cleaned;
  }

  private read(field: RosterField, text: string): Cell {
    const fault = text !== '' && faultIn(field, text);
    if (!text || !field.endsWith('bus') || (field === 'pm_bus' && isAsMorning(text))) {
      return { text, fault };
    }
    const { kind, number } = readBus(text, this.known);
    if (kind === 'unnamed') {
      const message = `"${text}" does not say which bus. Write the bus's number.`;
      return field === 'pm_bus' ? { text: 'same' } : { text, fault: [message] };
    }
    if (kind === 'undecided') return { text: NO_RIDE, isUndecided: true };
    if (fault) return { text, fault };
    if (kind === 'none' || kind === 'probably_none') return { text: NO_RIDE };
    const two = kind === 'unknown' && twoBusesIn(text, this.named);
    return { text: number, fault: two ? [two] : false };
  }
}
