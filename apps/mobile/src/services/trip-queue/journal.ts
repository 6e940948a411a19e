import type { Board } from '@school-transport/types';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { show, type BoardView, type ShownBoard } from './board-view';
import { NewerFormatError, type Disk } from './disk';
import { isUnsent, type Draft, type Entry, type Patch } from './entry';
import { absorbedBy } from './queue';
import { forgottenBy } from './recovery';
import { Replay } from './replay';
import type { ServerClock } from './server-clock';

export interface Link {
  /** The last attempt to send the queue got no answer. */
  sendFailing: boolean;
  /** The last attempt to fetch the board got no answer, so it may be out of date. */
  offline: boolean;
  /** The server's message, if it refused to give the board. */
  boardRefusal: string | null;
}

export interface TripQueueState extends Link {
  /** Both are the last snapshot from the server with the queue replayed on top. */
  board: ShownBoard | null;
  view: BoardView | null;
  driverName: string | null;
  /** How many unsent taps the phone holds, for any bus, also when none is open. */
  unsent: number;
  /** Taps of any bus that were never sent and are too old to keep, until the driver has been told. */
  expired: Entry[];
  /** How many stored taps could not be read back. */
  unreadable: number;
  /** A newer app wrote what is stored. It is left untouched, and nothing can be marked. */
  newerFormat: boolean;
}

export const LINK_UP: Link = { sendFailing: false, offline: false, boardRefusal: null };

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
    ...LINK_UP,
    unsent: 0,
    expired: [],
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
  ) {}

  get snapshot(): Board | null {
    return this.replay?.snapshot ?? null;
  }

  /** The entries of the bus on the board, in order. Another bus's never leave the phone. */
  get entries(): Entry[] {
    return this.entriesOf(this.snapshot);
  }

  /** Runs `change` after all earlier ones, and never before the stored queue has been read. */
  inTurn<T>(change: () => T | Promise<T>): Promise<T> {
    const turn = this.lastTurn.then(() => this.load()).then(change);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  /** Tells the screens, unless it is no news. */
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

  amend(entries: readonly Entry[], patch: Patch): Promise<void> {
    return this.replace(entries, (entry) => ({ ...entry, ...patch }));
  }

  /** Lets entries go by themselves again, with a fresh 30 minutes. */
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
    this.report({ driverName: null });
    this.rebuild(null);
    await this.replace(
      this.all.filter(({ action }) => action.driverName),
      (entry) => ({ ...entry, action: { ...entry.action, driverName: undefined } }) as Entry,
    );
    await this.disk.removeNames();
  }

  /** Shows the board afresh if the school's day has turned. */
  keepDay(): void {
    const shown = this.state.getState().board?.school.today;
    if (shown !== this.replay?.dayOf(this.clock.now())) this.publish();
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
    const { board, clockOffset, driverName, entries, unreadableKeys } = stored;
    this.loaded = true;
    this.all = entries;
    this.unreadableKeys = unreadableKeys;
    this.clock.restore(clockOffset, board?.serverTime);
    this.report({ driverName, unreadable: unreadableKeys.length });
    this.rebuild(board);
  }

  private entriesOf(snapshot: Board | null): Entry[] {
    return this.all.filter(({ busId }) => busId === snapshot?.bus.id);
  }

  private rebuild(snapshot = this.snapshot): void {
    this.replay = snapshot && new Replay(snapshot, this.entriesOf(snapshot));
    this.publish();
  }

  private publish(): void {
    const { replay, all } = this;
    const earlier = this.state.getState();
    const expired = all.filter(({ status }) => status === 'expired');
    this.report({
      ...(replay
        ? show(replay, this.entries, replay.dayOf(this.clock.now()), earlier)
        : { board: null, view: null }),
      unsent: all.filter(isUnsent).length,
      expired: shallow(earlier.expired, expired) ? earlier.expired : expired,
    });
  }
}
