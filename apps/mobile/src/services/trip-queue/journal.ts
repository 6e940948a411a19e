import { schoolDay } from '@school-transport/rules';
import type { Board, HeldReport } from '@school-transport/types';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { show, type BoardView, type ShownBoard } from './board-view';
import { NewerFormatError, type Disk } from './disk';
import { isUnsent, type Draft, type Entry, type Patch } from './entry';
import { absorbedBy, heldReport } from './queue';
import { forgottenBy } from './recovery';
import { Replay, type Unlisted } from './replay';
import type { Contact, ServerClock } from './server-clock';
import { withTrueTimes } from './true-times';

export interface Link {
  /** The last attempt to send the queue got no answer. */
  sendFailing: boolean;
  /** The last attempt to fetch the board got no answer, so it may be out of date. */
  offline: boolean;
  /** The server's code, if it refused to give the board. */
  boardRefusal: string | null;
  /** The server will not take this app's requests. Taps stay in the queue. */
  updateRequired: boolean;
}

export interface TripQueueState extends Link {
  /** Both are the last snapshot from the server with the queue replayed on top. */
  board: ShownBoard | null;
  view: BoardView | null;
  driverName: string | null;
  driverPhone: string | null;
  /** The server has not been heard since the app was opened or woke, so the date may be wrong. */
  clockUnchecked: boolean;
  /** How many unsent taps the phone holds, for any bus, also when none is open. */
  unsent: number;
  /** The unsent taps of other buses. Each is kept until its bus is scanned or it is discarded. */
  otherBuses: Entry[];
  /** How many stored taps could not be read back. */
  unreadable: number;
  /** A newer app wrote what is stored. It is left untouched, and nothing can be marked. */
  newerFormat: boolean;
}

export const LINK_UP: Link = {
  sendFailing: false,
  offline: false,
  boardRefusal: null,
  updateRequired: false,
};

/**
 * Keeps the snapshot and the queue, in memory and on disk. Changes are made inside `inTurn`.
 *
 * Only a new entry must reach the disk. If a later write for it fails, a relaunch finds the entry
 * as it was and may send it once more, but never after a newer tap that took it for settled.
 */
export class Journal {
  readonly state = createStore<TripQueueState>(() => ({
    board: null,
    view: null,
    driverName: null,
    driverPhone: null,
    clockUnchecked: true,
    ...LINK_UP,
    unsent: 0,
    otherBuses: [],
    unreadable: 0,
    newerFormat: false,
  }));

  /** Every bus's entries, in order. */
  all: readonly Entry[] = [];
  replay: Replay | null = null;
  private unreadableKeys: string[] = [];
  private loaded = false;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly disk: Disk,
    private readonly clock: ServerClock,
    private readonly unlisted?: Unlisted,
  ) {}

  get snapshot(): Board | null {
    return this.replay?.snapshot ?? null;
  }

  /** The entries of the bus on the board, in order. Another bus's never leave the phone. */
  get entries(): Entry[] {
    return this.entriesOf(this.snapshot);
  }

  /** The unsent taps of the bus on the board, apart from those that are being sent. */
  held(sending: readonly Entry[] = []): HeldReport {
    const ids = new Set(sending.map(({ action }) => action.id));
    const rest = this.entries.filter(({ action }) => !ids.has(action.id));
    return heldReport(rest, (tripId) => this.replay?.find(tripId)?.trip);
  }

  /** Runs `change` after all earlier ones, and never before the stored queue has been read. */
  inTurn<T>(change: () => T | Promise<T>): Promise<T> {
    const turn = this.lastTurn.then(() => this.load()).then(change);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  /** Updates the state that the screens read, if anything has changed. */
  report(change: Partial<TripQueueState>): void {
    const state = this.state.getState();
    if (!shallow(state, { ...state, ...change })) this.state.setState(change);
  }

  /** Rejects, changing nothing, if the tap cannot be written. */
  async append(draft: Draft): Promise<Entry> {
    const entry = this.entryFor(draft, (this.all.at(-1)?.seq ?? 0) + 1);
    await this.disk.addEntries([entry]);
    this.all = [...this.all, entry];
    this.replay?.apply(entry);
    this.publish();
    return entry;
  }

  /** Puts taps ahead of all others. Rejects if they cannot be written. */
  async prepend(drafts: readonly Draft[]): Promise<void> {
    if (drafts.length === 0) return;
    const first = (this.all[0]?.seq ?? 0) - drafts.length;
    const added = drafts.map((draft, index) => this.entryFor(draft, first + index));
    await this.disk.addEntries(added);
    const ids = new Set(added.map(({ action }) => action.id));
    this.all = [...added, ...this.all.filter(({ action }) => !ids.has(action.id))];
    this.rebuild();
  }

  async replace(entries: readonly Entry[], by: (entry: Entry) => Entry): Promise<void> {
    if (entries.length === 0) return;
    const changed = new Map(entries.map((entry) => [entry.action.id, by]));
    this.all = this.all.map((entry) => changed.get(entry.action.id)?.(entry) ?? entry);
    this.rebuild();
    await this.disk.updateEntries(this.all.filter(({ action }) => changed.has(action.id)));
  }

  /** Puts each of these in the place of the entry with its id. */
  put(entries: readonly Entry[]): Promise<void> {
    const byId = new Map(entries.map((entry) => [entry.action.id, entry]));
    return this.replace(entries, (entry) => byId.get(entry.action.id) ?? entry);
  }

  /** Corrects the taps whose times were in doubt. */
  async settleTimes(contact: Contact): Promise<void> {
    const utcOffsetMinutes = this.snapshot?.school.utcOffsetMinutes ?? 0;
    await this.put(withTrueTimes(this.all, contact, (at) => schoolDay(at, utcOffsetMinutes)));
    this.publish();
  }

  amend(entries: readonly Entry[], patch: Patch): Promise<void> {
    return this.replace(entries, (entry) => ({ ...entry, ...patch }));
  }

  /** Makes entries `waiting` again, with a fresh 30 minutes. */
  release(entries: readonly Entry[]): Promise<void> {
    return this.amend(entries, { status: 'waiting', queuedAt: this.clock.now() });
  }

  async remove(entries: readonly Entry[]): Promise<void> {
    if (entries.length === 0) return;
    const gone = new Set(entries.map(({ action }) => action.id));
    this.all = this.all.filter(({ action }) => !gone.has(action.id));
    this.rebuild();
    await this.disk.removeEntries(entries);
  }

  async removeUnreadable(): Promise<void> {
    await this.disk.removeKeys(this.unreadableKeys.splice(0));
    this.report({ unreadable: 0 });
  }

  /** Shows a newly scanned bus. Rejects if its board cannot be stored. */
  async startWith(snapshot: Board): Promise<void> {
    await this.disk.putBoard(snapshot);
    await this.layOver(snapshot);
    await this.remove(absorbedBy(snapshot, this.entries));
  }

  async take(snapshot: Board): Promise<void> {
    await this.layOver(snapshot);
    // Entries go only once the snapshot that holds them is on disk, so a count never dips.
    await this.disk.putBoard(snapshot).then(
      () => this.remove(absorbedBy(snapshot, this.entries)),
      () => undefined,
    );
  }

  /** Takes every name off the phone but those of guests in the queue. */
  async wipeNames(): Promise<void> {
    this.report({ driverName: null, driverPhone: null });
    this.rebuild(null);
    await this.replace(
      this.all.filter(({ action }) => action.driverName),
      (entry) => ({ ...entry, action: { ...entry.action, driverName: undefined } }) as Entry,
    );
    await this.disk.removeNames();
  }

  /** Updates the board if time alone has changed it, as at midnight. */
  keepDay(): void {
    const { board, clockUnchecked } = this.state.getState();
    const now = this.clock.now();
    const isSame =
      board?.school.today === this.replay?.dayOf(now) &&
      board?.trip?.id === this.replay?.shownAt(now)?.trip.id &&
      clockUnchecked === !!this.clock.doubt;
    if (!isSame) this.publish();
  }

  /** Moves the queue onto a snapshot. The board changes once, so no row flickers. */
  private async layOver(snapshot: Board): Promise<void> {
    const before = new Set(this.all);
    this.all = this.all.map((entry) => {
      const tripId = snapshot.tripAliases[entry.tripId];
      return tripId && tripId !== entry.tripId ? { ...entry, tripId } : entry;
    });
    const forgotten = new Set(forgottenBy(snapshot, this.entriesOf(snapshot)));
    const again = { status: 'waiting', queuedAt: this.clock.now() } as const;
    this.all = this.all.map((entry) => (forgotten.has(entry) ? { ...entry, ...again } : entry));
    this.rebuild(snapshot);
    await this.disk.updateEntries(this.all.filter((entry) => !before.has(entry)));
  }

  private entryFor(draft: Draft, seq: number): Entry {
    const busId = this.snapshot?.bus.id ?? '';
    return { ...draft, seq, busId, queuedAt: this.clock.now(), status: 'waiting' };
  }

  private async load(): Promise<void> {
    if (this.loaded) return;
    const stored = await this.disk.read().catch((error: unknown) => {
      this.report({ newerFormat: error instanceof NewerFormatError });
      throw error;
    });
    const { board, clock, driverName, driverPhone, entries, unreadableKeys } = stored;
    this.loaded = true;
    this.all = entries;
    this.unreadableKeys = unreadableKeys;
    const heardAt = board ? Date.parse(board.serverTime) : 0;
    const lastTap = entries.filter(({ doubt }) => doubt && !doubt.days).at(-1);
    this.clock.restore(clock, heardAt, lastTap ? Date.parse(lastTap.action.at) : 0);
    this.report({ driverName, driverPhone, unreadable: unreadableKeys.length });
    this.rebuild(board);
  }

  private entriesOf(snapshot: Board | null): Entry[] {
    return this.all.filter(({ busId }) => busId === snapshot?.bus.id);
  }

  private rebuild(snapshot = this.snapshot): void {
    this.replay = snapshot && new Replay(snapshot, this.entriesOf(snapshot), this.unlisted);
    this.publish();
  }

  private publish(): void {
    const { replay, all } = this;
    const earlier = this.state.getState();
    const unsent = all.filter(isUnsent);
    const otherBuses = unsent.filter(({ busId }) => busId !== replay?.snapshot.bus.id);
    this.report({
      ...(replay
        ? show(replay, this.entries, this.clock.now(), earlier)
        : { board: null, view: null }),
      clockUnchecked: !!this.clock.doubt,
      unsent: unsent.length,
      otherBuses: shallow(earlier.otherBuses, otherBuses) ? earlier.otherBuses : otherBuses,
    });
  }
}
