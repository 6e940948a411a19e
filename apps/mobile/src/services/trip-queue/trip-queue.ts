import type { BusClient } from '@school-transport/api-client';
import { claimOf, toInstant } from '@school-transport/rules';
import {
  typedNameSchema,
  type Board,
  type Direction,
  type Explanation,
  type MarkKind,
  type RecordKind,
} from '@school-transport/types';
import { Disk, type KeyValueStore } from './disk';
import { isAboutChild, isUnsent, isUnsentStart, type Entry } from './entry';
import type { Parts } from './exchange';
import { Journal, LINK_UP } from './journal';
import { pastKeeping, splitUnsent } from './queue';
import { Sender } from './sender';
import { ServerClock, type PhoneClocks } from './server-clock';
import {
  judgeChildTap,
  judgeTripTap,
  ownClaims,
  type ChildTap,
  type Scene,
  type TapResult,
  type TripResult,
  type TripTap,
  type Verdict,
} from './taps';
import { timeOrderedId } from './time-ordered-id';

/** A slow phone has shown a tap by now. */
export const DRAWING_MS = 50;

export interface Phone {
  storage: KeyValueStore;
  clocks: PhoneClocks;
  newId: () => string;
  /** How long a tap's request is held back, so that building it does not delay the marked row. */
  drawingMs: number;
  lull?: Parts['lull'];
}

/**
 * One bus's stored board, and the driver's taps on their way out. A tap is judged and stored on the
 * phone: it never rejects, and never waits for the network.
 */
export class TripQueue {
  readonly state: Journal['state'];
  private readonly disk: Disk;
  private readonly journal: Journal;
  private readonly clock: ServerClock;
  private readonly revocationListeners = new Set<() => void>();
  private sender: Sender | null = null;

  constructor(private readonly phone: Phone) {
    this.disk = new Disk(phone.storage);
    this.clock = new ServerClock(phone.clocks, (offset) => {
      this.journal.inTurn(() => this.disk.putClockOffset(offset)).catch(() => undefined);
    });
    this.journal = new Journal(this.disk, this.clock);
    this.state = this.journal.state;
  }

  /** Reads the disk. If that fails there is no board, and the next change reads again. */
  async load(): Promise<void> {
    await this.journal.inTurn(() => undefined).catch(() => undefined);
  }

  /** Begins after a scan. Rejects if the board cannot be stored. */
  async open(client: BusClient, board: Board): Promise<void> {
    const { journal } = this;
    this.sender?.stop();
    await journal.inTurn(async () => {
      this.clock.observe(board.serverTime, 0);
      await journal.startWith(board);
      // Only here is the time surely right; a wrong clock must not be able to expire a tap.
      const old = pastKeeping(journal.all, this.now()).filter(({ status }) => status !== 'expired');
      await journal.amend(old.filter(isUnsent), { status: 'expired' });
      await journal.remove(old.filter((entry) => !isUnsent(entry)));
      await journal.amend(journal.entries.filter(isUnsent), { status: 'before_scan' });
    });
    this.connect(client);
  }

  /** Goes on with the stored board and queue, without waiting for the network. */
  connect(client: BusClient): void {
    const { journal, clock, phone } = this;
    this.sender?.stop();
    journal.report(LINK_UP);
    this.sender = new Sender(client, { journal, clock, newId: phone.newId, lull: phone.lull }, () =>
      this.revocationListeners.forEach((listener) => listener()),
    );
    this.sync();
  }

  /** Wipes the roster and the driver's name. Unsent actions stay, for this bus's next scan. */
  async close(): Promise<void> {
    this.sender?.stop();
    this.sender = null;
    await this.journal.inTurn(() => this.journal.wipeNames());
  }

  onRevoked(listener: () => void): () => void {
    this.revocationListeners.add(listener);
    return () => this.revocationListeners.delete(listener);
  }

  /** The time by the server's clock. */
  now(): number {
    return this.clock.now();
  }

  /** Sends and fetches now. A hint may name the bus's `version`, which is often this phone's own. */
  sync(version?: number): void {
    this.sender?.sync(version);
  }

  setForeground(foreground: boolean): void {
    this.clock.setAwake(foreground);
    if (!foreground) return;
    this.journal.keepDay();
    this.sync();
  }

  /** It goes with every later tap. Text that is no name, such as a blank, forgets it. */
  setDriverName(text: string): Promise<void> {
    const driverName = typedNameSchema.safeParse(text).data ?? null;
    return this.journal
      .inTurn(() => {
        this.journal.report({ driverName });
        return this.disk.putDriverName(driverName);
      })
      .catch(() => undefined);
  }

  mark(studentId: string, kind: MarkKind): Promise<TapResult> {
    return this.tapChild({ type: 'mark', studentId, kind });
  }

  explain(studentId: string, explanation: Explanation): Promise<TapResult> {
    return this.tapChild({ type: 'explain', studentId, explanation });
  }

  /** A name that the server would not take is not stored, since it would spoil its whole batch. */
  async addGuest(text: string): Promise<TapResult> {
    const name = typedNameSchema.safeParse(text).data;
    return name ? this.tapChild({ type: 'guest', name }) : { outcome: 'not_stored' };
  }

  /** Takes back the child's record of that kind, or else the one that decides their state. */
  undo(studentId: string, kind?: RecordKind): Promise<TapResult> {
    return this.tapChild({ type: 'undo', studentId, kind });
  }

  start(direction: Direction): Promise<TripResult> {
    return this.tapTrip({ type: 'start', direction });
  }

  /** On a trip that has ended with no empty-bus check, it adds one. */
  end(busChecked: boolean): Promise<TripResult> {
    return this.tapTrip({ type: 'end', busChecked });
  }

  cancel(): Promise<TripResult> {
    return this.tapTrip({ type: 'cancel' });
  }

  resume(): Promise<TripResult> {
    return this.tapTrip({ type: 'resume' });
  }

  /** Puts the "Not saved" actions back in the queue, with their true times. */
  async sendNotSaved(): Promise<void> {
    const { journal } = this;
    await journal.inTurn(() => journal.release(splitUnsent(journal.entries).notSaved));
    this.sync();
  }

  /** Declines the actions from before the last scan, but for a Start that later taps need. */
  async discardBeforeScan(): Promise<void> {
    const { journal } = this;
    await journal.inTurn(async () => {
      const unsent = journal.entries.filter(isUnsent);
      const declined = unsent.filter(({ status }) => status === 'before_scan');
      const isNeeded = (start: Entry): boolean =>
        isUnsentStart(start) &&
        unsent.some(({ tripId, status }) => tripId === start.tripId && status !== 'before_scan');
      await journal.remove(declined.filter((entry) => !isNeeded(entry)));
      await journal.release(declined.filter(isNeeded));
    });
    this.sync();
  }

  /** Forgets refused or expired taps that the driver has been shown. */
  dismiss(entries: readonly Entry[]): Promise<void> {
    return this.journal.inTurn(() => this.journal.remove(entries.filter((it) => !isUnsent(it))));
  }

  dismissUnreadable(): Promise<void> {
    return this.journal.inTurn(() => this.journal.removeUnreadable());
  }

  private tapChild(tap: ChildTap): Promise<TapResult> {
    return this.enqueue(this.phone.newId(), (scene) => judgeChildTap(scene, tap));
  }

  private tapTrip(tap: TripTap): Promise<TripResult> {
    const id = timeOrderedId(this.now(), this.phone.newId());
    return this.enqueue(id, (scene) => judgeTripTap(scene, tap));
  }

  private async enqueue<Reason>(
    id: string,
    judge: (scene: Scene) => Verdict<Reason>,
  ): Promise<TapResult<Reason>> {
    const { journal } = this;
    // A tap belongs to the trip and the moment under the finger, however long its turn takes.
    const tripId = this.state.getState().board?.trip?.id;
    const at = toInstant(this.now());
    const result = await journal
      .inTurn(async (): Promise<TapResult<Reason>> => {
        journal.keepDay();
        const { replay, entries } = journal;
        const { board, driverName } = this.state.getState();
        if (!replay || !board) return { outcome: 'not_stored' };
        const shown = board.trip ? replay.runOf(board.trip.id) : undefined;
        const run = !tripId || replay.runOf(tripId) === shown ? shown : undefined;
        const stamp = { id, at, ...(driverName && { driverName }) };
        const scene = { replay, board, entries, run, stamp };
        const verdict = judge(scene);
        if ('outcome' in verdict) return verdict;
        await this.clearWayFor(await journal.append(verdict), scene);
        return { outcome: 'queued' };
      })
      .catch((): TapResult<Reason> => ({ outcome: 'not_stored' }));
    if (result.outcome === 'queued') setTimeout(() => this.sync(0), this.phone.drawingMs);
    return result;
  }

  private async clearWayFor(entry: Entry, scene: Scene): Promise<void> {
    const { journal } = this;
    if (!isAboutChild(entry)) {
      const { notSaved } = splitUnsent(journal.entries);
      if (notSaved.includes(entry)) await journal.release(notSaved);
    } else if (entry.action.type !== 'undo') {
      // The child is now this phone's to undo, whoever marked them before.
      const earlier = ownClaims(scene, claimOf(entry.action));
      await journal.remove(earlier.filter(({ status }) => status === 'duplicate'));
    }
  }
}
