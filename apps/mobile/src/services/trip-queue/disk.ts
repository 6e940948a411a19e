import {
  boardSchema,
  phoneNumberSchema,
  typedNameSchema,
  type Board,
} from '@school-transport/types';
import { z } from 'zod';
import { entrySchema, type Entry } from './entry';
import { upgradeBoard, upgradeClock, upgradeEntry } from './formats';
import { clockSettingSchema, type ClockSetting } from './server-clock';

/** The part of AsyncStorage that the queue uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Raise this, and add a tested migration, whenever a stored shape changes. */
const STORED_FORMAT = 3;

// Every format uses the same keys, so that an older app sees what it must not touch.
const BOARD_KEY = 'register/board';
const CLOCK_KEY = 'register/clock-offset';
const NAME_KEY = 'register/driver-name';
const PHONE_KEY = 'register/driver-phone';
const ENTRY_PREFIX = 'register/entry/';

const envelopeSchema = z.object({ format: z.int(), value: z.unknown() });

const keyOf = ({ action }: Entry): string => ENTRY_PREFIX + action.id;

export class NewerFormatError extends Error {}

/** The value in a stored envelope, or null if it is missing or damaged. */
function unwrap<T>(
  json: string | null,
  schema: z.ZodType<T>,
  upgrade: (value: unknown, format: number) => unknown = (value) => value,
): T | null {
  if (json === null) return null;
  try {
    const { format, value } = envelopeSchema.parse(JSON.parse(json));
    if (format > STORED_FORMAT) throw new NewerFormatError();
    return schema.parse(format < STORED_FORMAT ? upgrade(value, format) : value);
  } catch (error) {
    if (error instanceof NewerFormatError) throw error;
    return null;
  }
}

export interface Stored {
  board: Board | null;
  clock: ClockSetting;
  driverName: string | null;
  driverPhone: string | null;
  /** In queue order. */
  entries: Entry[];
  unreadableKeys: string[];
}

/**
 * The queue's stored form. Each tap has a key of its own, so a tap costs one small write, and
 * neither a damaged value nor a write made after a failed read can take other taps with it.
 */
export class Disk {
  /** Changes to stored entries that have not been written yet, by key. Null removes one. */
  private readonly unwritten = new Map<string, Entry | null>();

  constructor(private readonly store: KeyValueStore) {}

  async read(): Promise<Stored> {
    const keys = (await this.store.getAllKeys()).filter((key) => key.startsWith(ENTRY_PREFIX));
    const [board, clock, driverName, driverPhone, entries] = await Promise.all([
      // The board can be fetched again. A tap cannot, so failing to read one fails the whole read.
      this.store.getItem(BOARD_KEY).catch(() => null),
      this.store.getItem(CLOCK_KEY),
      this.store.getItem(NAME_KEY),
      this.store.getItem(PHONE_KEY),
      Promise.all(
        keys.map(async (key) => unwrap(await this.store.getItem(key), entrySchema, upgradeEntry)),
      ),
    ]);
    return {
      board: unwrap(board, boardSchema, upgradeBoard),
      clock: unwrap(clock, clockSettingSchema, upgradeClock) ?? { offset: 0, resets: 0 },
      driverName: unwrap(driverName, typedNameSchema),
      driverPhone: unwrap(driverPhone, phoneNumberSchema),
      entries: entries.filter((entry) => entry !== null).sort((a, b) => a.seq - b.seq),
      unreadableKeys: keys.filter((_, index) => entries[index] === null),
    };
  }

  putBoard(board: Board): Promise<void> {
    return this.write([[BOARD_KEY, board]]);
  }

  putDriverName(name: string | null): Promise<void> {
    return this.write([[NAME_KEY, name]]);
  }

  putDriverPhone(number: string | null): Promise<void> {
    return this.write([[PHONE_KEY, number]]);
  }

  removeNames(): Promise<void> {
    return this.store.multiRemove([BOARD_KEY, NAME_KEY, PHONE_KEY]);
  }

  putClock(setting: ClockSetting): Promise<void> {
    return this.write([[CLOCK_KEY, setting]]);
  }

  /** Rejects unless the taps are stored, and with them every change made to the queue before. */
  async addEntries(entries: readonly Entry[]): Promise<void> {
    await this.catchUp();
    try {
      await this.write(entries.map((entry) => [keyOf(entry), entry]));
    } catch (error) {
      // iOS holds on to a value that it failed to write, and would store it with the next one.
      await this.removeEntries(entries);
      throw error;
    }
  }

  updateEntries(entries: readonly Entry[]): Promise<void> {
    return this.change(entries.map((entry) => [keyOf(entry), entry]));
  }

  removeEntries(entries: readonly Entry[]): Promise<void> {
    return this.removeKeys(entries.map(keyOf));
  }

  removeKeys(keys: string[]): Promise<void> {
    return this.change(keys.map((key) => [key, null]));
  }

  /** Never fails: what the store refuses now is tried again with the queue's next write. */
  private async change(changes: [string, Entry | null][]): Promise<void> {
    for (const [key, entry] of changes) this.unwritten.set(key, entry);
    await this.catchUp().catch(() => undefined);
  }

  private async catchUp(): Promise<void> {
    const changes = [...this.unwritten];
    const removed = changes.flatMap(([key, entry]) => (entry ? [] : key));
    if (removed.length > 0) await this.store.multiRemove(removed);
    await this.write(changes.filter(([, entry]) => entry));
    this.unwritten.clear();
  }

  private async write(pairs: [string, unknown][]): Promise<void> {
    if (pairs.length === 0) return;
    await this.store.multiSet(
      pairs.map(([key, value]) => [key, JSON.stringify({ format: STORED_FORMAT, value })]),
    );
  }
}
