import type { BusClient } from '@school-transport/api-client';
import { toInstant } from '@school-transport/rules';
import type { Board, Direction, MarkKind } from '@school-transport/types';
import { Disk, type KeyValueStore } from './disk';
import { Journal, LINK_UP } from './journal';
import { KEEP_FOR_MS, isUnsent, splitUnsent } from './queue';
import { Sender } from './sender';
import { ServerClock, type PhoneClocks } from './server-clock';
import { judgeTap, ownMarks, type Tap, type TapResult } from './taps';

export interface Phone {
  storage: KeyValueStore;
  clocks: PhoneClocks;
  newId(): string;
}

/** The trip was not closed, because this phone still holds actions for it. */
export class UnsentActionsError extends Error {}

/** The driver's side of the queue: one bus's stored board, and the taps on their way out. */
export class TripQueue {
  readonly state: Journal['state'];
  private readonly journal: Journal;
  private readonly clock: ServerClock;
  private readonly revocationListeners = new Set<() => void>();
  private sender: Sender | null = null;

  constructor(private readonly phone: Phone) {
    const disk = new Disk(phone.storage);
    this.clock = new ServerClock(phone.clocks, (offset) => {
      this.journal.inTurn(() => disk.putClockOffset(offset)).catch(() => undefined);
    });
    this.journal = new Journal(disk, ({ clockOffset, board }) =>
      this.clock.restore(clockOffset, board?.serverTime),
    );
    this.state = this.journal.state;
  }

  /** Reads the disk. If that fails there is no board, and the next change reads again. */
  async load(): Promise<void> {
    await this.journal.inTurn(() => undefined).catch(() => undefined);
  }

  /** Begins after a scan. Rejects if the board cannot be stored. */
  async open(line: BusClient, board: Board): Promise<void> {
    this.sender?.stop();
    await this.journal.inTurn(async () => {
      this.clock.observe(board.serverTime, 0);
      // Only here is the time surely right; a wrong clock must not be able to expire a tap.
      await this.journal.removeBefore(this.now() - KEEP_FOR_MS);
      await this.journal.startWith(board);
      await this.journal.amend((entry) => (isUnsent(entry) ? { status: 'left' } : undefined));
    });
    this.resume(line);
  }

  /** Goes on with the stored board and queue, without waiting for the network. */
  resume(line: BusClient): void {
    this.sender?.stop();
    this.state.setState(LINK_UP);
    this.sender = new Sender(line, this.journal, this.clock, () =>
      this.revocationListeners.forEach((listener) => listener()),
    );
    this.sync();
  }

  /** Wipes the roster. Unsent actions stay, to be offered when this bus is scanned again. */
  async close(): Promise<void> {
    this.sender?.stop();
    this.sender = null;
    await this.journal.inTurn(() => this.journal.wipeBoard());
  }

  onRevoked(listener: () => void): () => void {
    this.revocationListeners.add(listener);
    return () => this.revocationListeners.delete(listener);
  }

  /** The time by the server's clock. */
  now(): number {
    return this.clock.now();
  }

  /** Sends and fetches now: for a hint, a regained connection or the driver's own retry. */
  sync(): void {
    void this.sender?.sync();
  }

  setForeground(foreground: boolean): void {
    this.clock.setAwake(foreground);
    if (foreground) this.sync();
  }

  mark(studentId: string, kind: MarkKind): Promise<TapResult> {
    return this.tap({ type: 'mark', studentId, kind });
  }

  undo(studentId: string, kind: MarkKind): Promise<TapResult> {
    return this.tap({ type: 'undo', studentId, kind });
  }

  /** Puts the "Not saved" actions back in the queue, with their true times. */
  async sendNotSaved(): Promise<void> {
    await this.journal.inTurn(() => {
      const notSaved = new Set(splitUnsent(this.journal.entries).notSaved);
      const queuedAt = this.now();
      return this.journal.amend((entry) =>
        notSaved.has(entry) ? { status: 'waiting', queuedAt } : undefined,
      );
    });
    this.sync();
  }

  /** Declines the actions from before the last scan. */
  async discardBeforeScan(): Promise<void> {
    await this.removeAll('left');
    this.sync();
  }

  dismissRefusals(): Promise<void> {
    return this.removeAll('refused');
  }

  dismissUnreadable(): Promise<void> {
    return this.journal.inTurn(() => this.journal.removeUnreadable());
  }

  startTrip(direction: Direction): Promise<void> {
    return this.changeTrip((line) => line.startTrip(direction));
  }

  endTrip(tripId: string, busChecked: boolean): Promise<void> {
    return this.closeTrip(tripId, (line) => line.endTrip(tripId, busChecked));
  }

  cancelTrip(tripId: string): Promise<void> {
    return this.closeTrip(tripId, (line) => line.cancelTrip(tripId));
  }

  private async tap(tap: Tap): Promise<TapResult> {
    // A tap belongs to the trip and the moment under the finger, however long its turn takes.
    const tripId = this.journal.board?.trip?.id;
    const tappedAt = this.now();
    const result = await this.journal
      .inTurn(() => this.enqueue(tap, tripId, tappedAt))
      .catch((): TapResult => ({ outcome: 'not_stored' }));
    // The marked row is drawn when this task ends, so the request is built in the next.
    if (result.outcome === 'queued') setTimeout(() => this.sync());
    return result;
  }

  private async enqueue(tap: Tap, tripId: string | undefined, at: number): Promise<TapResult> {
    const { board, entries } = this.journal;
    if (!board?.trip || board.trip.id !== (tripId ?? board.trip.id)) {
      return { outcome: 'refused', reason: 'trip_ended' };
    }
    const judged = judgeTap(board, entries, tap, { id: this.phone.newId(), at: toInstant(at) });
    if (!('action' in judged)) return judged;
    await this.journal.append({
      busId: board.bus.id,
      tripId: board.trip.id,
      studentId: tap.studentId,
      action: judged.action,
      queuedAt: at,
      status: 'waiting',
    });
    // The child is now this phone's to undo, whoever marked them before.
    const outdated = ownMarks(board, entries, tap).filter(({ status }) => status === 'duplicate');
    await this.journal.remove(outdated);
    return { outcome: 'queued' };
  }

  private removeAll(status: 'left' | 'refused'): Promise<void> {
    return this.journal.inTurn(() =>
      this.journal.remove(this.journal.entries.filter((entry) => entry.status === status)),
    );
  }

  private async closeTrip(
    tripId: string,
    call: (line: BusClient) => Promise<Board>,
  ): Promise<void> {
    await this.sender?.send();
    if (this.journal.entries.some((entry) => entry.tripId === tripId && isUnsent(entry))) {
      throw new UnsentActionsError();
    }
    await this.changeTrip(call);
  }

  private async changeTrip(call: (line: BusClient) => Promise<Board>): Promise<void> {
    try {
      await this.sender?.request(call);
    } catch (error) {
      // Another phone may have got there first, or only the reply may be lost.
      this.sync();
      throw error;
    }
  }
}
