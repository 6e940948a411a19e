import type { Board } from '@school-transport/types';
import { createStore } from 'zustand/vanilla';
import { viewOf, type BoardView } from './board-view';
import { NewerFormatError, type Disk, type Stored } from './disk';
import { absorbedBy, type Entry } from './queue';

export interface Link {
  /** The last attempt to send the queue got no answer. */
  sendFailing: boolean;
  /** The last attempt to fetch the board got no answer, so it may be out of date. */
  offline: boolean;
  /** The server's message, if it refused to give the board. */
  boardRefusal: string | null;
}

export interface TripQueueState extends Link {
  /** The last snapshot from the server. Rows and counts come from `view`, never from its marks. */
  board: Board | null;
  view: BoardView | null;
  /** How many stored taps could not be read back. */
  unreadable: number;
  /** A newer app wrote what is stored. It is left untouched, and nothing can be marked. */
  newerFormat: boolean;
}

export const LINK_UP: Link = { sendFailing: false, offline: false, boardRefusal: null };

/**
 * Keeps the snapshot and the queue, in memory and on disk. Changes are made inside `inTurn`.
 *
 * Only `append` must reach the disk. If a later write for an entry fails, a relaunch finds the entry
 * as it was and may send it once more, but never after a newer tap that took it for settled.
 */
export class Journal {
  readonly state = createStore<TripQueueState>(() => ({
    board: null,
    view: null,
    ...LINK_UP,
    unreadable: 0,
    newerFormat: false,
  }));

  private all: Entry[] = [];
  private unreadableKeys: string[] = [];
  private loaded = false;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly disk: Disk,
    private readonly onLoad: (stored: Stored) => void,
  ) {}

  get board(): Board | null {
    return this.state.getState().board;
  }

  /** The entries of the bus on the board, in order. Another bus's never leave the phone. */
  get entries(): Entry[] {
    return this.entriesOf(this.board);
  }

  /** Runs `change` after all earlier ones, and never before the stored queue has been read. */
  inTurn<T>(change: () => T | Promise<T>): Promise<T> {
    const turn = this.lastTurn.then(() => this.load()).then(change);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  /** Rejects, changing nothing, if the tap cannot be written. */
  async append(tap: Omit<Entry, 'seq'>): Promise<void> {
    const entry = { ...tap, seq: (this.all.at(-1)?.seq ?? 0) + 1 };
    await this.disk.addEntry(entry);
    this.all.push(entry);
    this.publish();
  }

  /** Applies the patch, if any, that `patchFor` gives for each entry of the board's bus. */
  async amend(patchFor: (entry: Entry) => Partial<Entry> | undefined): Promise<void> {
    const amended = new Map<Entry, Entry>();
    for (const entry of this.entries) {
      const patch = patchFor(entry);
      if (patch) amended.set(entry, { ...entry, ...patch });
    }
    if (amended.size === 0) return;
    this.all = this.all.map((entry) => amended.get(entry) ?? entry);
    this.publish();
    await this.disk.updateEntries([...amended.values()]);
  }

  async remove(entries: readonly Entry[]): Promise<void> {
    if (entries.length === 0) return;
    const gone = new Set(entries);
    this.all = this.all.filter((entry) => !gone.has(entry));
    this.publish();
    await this.disk.removeEntries(entries);
  }

  /** Forgets every bus's entries that were queued before `cutoff`. */
  removeBefore(cutoff: number): Promise<void> {
    return this.remove(this.all.filter(({ queuedAt }) => queuedAt < cutoff));
  }

  async removeUnreadable(): Promise<void> {
    await this.disk.removeKeys(this.unreadableKeys.splice(0));
    this.state.setState({ unreadable: 0 });
  }

  /** Shows a newly scanned bus. Rejects if its board cannot be stored. */
  async startWith(board: Board): Promise<void> {
    await this.disk.putBoard(board);
    this.publish(board);
    await this.remove(absorbedBy(board, this.entries));
  }

  /** Takes a snapshot unless the one in hand is newer. */
  async take(board: Board): Promise<void> {
    const shown = this.board;
    if (shown?.bus.id !== board.bus.id || board.version < shown.version) return;
    this.publish(board);
    // Entries go only once the snapshot that holds them is on disk, so a count never dips.
    await this.disk.putBoard(board).then(
      () => this.remove(absorbedBy(board, this.entries)),
      () => undefined,
    );
  }

  async wipeBoard(): Promise<void> {
    this.publish(null);
    await this.disk.removeBoard();
  }

  private async load(): Promise<void> {
    if (this.loaded) return;
    const stored = await this.disk.read().catch((error: unknown) => {
      this.state.setState({ newerFormat: error instanceof NewerFormatError });
      throw error;
    });
    this.loaded = true;
    this.all = stored.entries;
    this.unreadableKeys = stored.unreadableKeys;
    this.onLoad(stored);
    this.state.setState({ unreadable: stored.unreadableKeys.length });
    this.publish(stored.board);
  }

  private entriesOf(board: Board | null): Entry[] {
    return this.all.filter(({ busId }) => busId === board?.bus.id);
  }

  private publish(board: Board | null = this.board): void {
    this.state.setState({ board, view: board && viewOf(board, this.entriesOf(board)) });
  }
}
