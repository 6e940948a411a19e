import type { BusClient } from '@school-transport/api-client';
import { DAY_MS, toInstant } from '@school-transport/rules';
import {
  MAX_NAME_LENGTH,
  phoneNumberSchema,
  typedNameSchema,
  type Board,
  type Direction,
  type Explanation,
  type HeldReport,
  type MarkKind,
  type RecordKind,
} from '@school-transport/types';
import { parse as bytesOf, v7 as timeOrderedId } from 'uuid';
import { updateEarlierTaps, discardBeforeScan } from './clearing';
import { Disk, type KeyValueStore } from './disk';
import { isAccepted, isUnsent, type Entry } from './entry';
import type { Parts } from './exchange';
import { Journal, LINK_UP } from './journal';
import { splitUnsent } from './queue';
import type { Unlisted } from './replay';
import { Sender } from './sender';
import { ServerClock, type PhoneClocks } from './server-clock';
import {
  judgeChildTap,
  judgeTripTap,
  type ChildTap,
  type TapContext,
  type TapResult,
  type TripResult,
  type TripTap,
  type Judged,
} from './taps';
import { otherDirection } from './trip-view';
import { movedToDay } from './true-times';

/** How long a slow phone takes to draw a tap. */
export const DRAWING_MS = 50;

export interface Phone {
  storage: KeyValueStore;
  clocks: PhoneClocks;
  newId: () => string;
  /** How long a tap's request is held back, so that building it does not delay the marked row. */
  drawingMs: number;
  lull?: Parts['lull'];
  unlisted?: Unlisted;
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
    this.clock = new ServerClock(phone.clocks, {
      onSetting: (setting) => void this.quietly(() => this.disk.putClock(setting)),
      onContact: (contact) => void this.quietly(() => this.journal.settleTimes(contact)),
    });
    this.journal = new Journal(this.disk, this.clock, phone.unlisted);
    this.state = this.journal.state;
  }

  /** Reads the disk. If that fails there is no board, and the next change reads again. */
  load(): Promise<void> {
    return this.quietly(() => undefined);
  }

  /** Opens a bus after a scan. Rejects if the board cannot be stored. */
  async open(client: BusClient, board: Board): Promise<void> {
    const { journal } = this;
    this.sender?.stop();
    await journal.inTurn(async () => {
      this.clock.observe(board.serverTime, 0);
      await journal.startWith(board);
      await journal.remove(journal.all.filter((it) => isAccepted(it) && it.busId !== board.bus.id));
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

  /** The unsent taps of the open bus, for the call that ends its session. */
  held(): HeldReport {
    return this.journal.held();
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
    return this.quietly(() => {
      this.journal.report({ driverName });
      return this.disk.putDriverName(driverName);
    });
  }

  /** A blank forgets it. False, and nothing changes, for text that is no phone number. */
  async setDriverPhone(text: string): Promise<boolean> {
    const driverPhone = phoneNumberSchema.safeParse(text).data ?? null;
    if (!driverPhone && text.trim()) return false;
    await this.quietly(() => {
      this.journal.report({ driverPhone });
      return this.disk.putDriverPhone(driverPhone);
    });
    return true;
  }

  /** Sets today's date as the driver gives it, until the server next gives the time. */
  setToday(day: string): Promise<void> {
    const { journal, clock } = this;
    return this.quietly(() => {
      const today = journal.replay?.dayOf(clock.now());
      if (!today || today === day || !clock.doubt) return;
      clock.reset(Math.round((Date.parse(day) - Date.parse(today)) / DAY_MS) * DAY_MS);
      journal.keepDay();
    });
  }

  /** Answers the view's `dayQuestion`. */
  async answerDay(day: string): Promise<void> {
    const { journal } = this;
    await this.quietly(async () => {
      const { replay, entries } = journal;
      if (replay) await journal.put(movedToDay(entries, day, this.now(), (at) => replay.dayOf(at)));
    });
    this.sync();
  }

  /** A name for `metBy` that the server would not take is left out, so that the drop is kept. */
  mark(studentId: string, kind: MarkKind, drop: { metBy?: string } = {}): Promise<TapResult> {
    const metBy =
      drop.metBy && typedNameSchema.safeParse(drop.metBy.slice(0, MAX_NAME_LENGTH)).data;
    return this.tapChild({ type: 'mark', studentId, kind, ...(metBy && { metBy }) });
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

  /** The new direction is fixed at the tap, so a double tap does not switch back. */
  switchDirection(): Promise<TripResult> {
    const shown = this.state.getState().board?.trip?.direction ?? 'to_school';
    return this.tapTrip({ type: 'switch', direction: otherDirection(shown) });
  }

  stillDriving(): Promise<TripResult> {
    return this.tapTrip({ type: 'still_driving' });
  }

  needHelp(): Promise<TripResult> {
    return this.tapTrip({ type: 'help' });
  }

  /** Puts the "Not saved" actions back in the queue, with their true times. */
  async sendNotSaved(): Promise<void> {
    const { journal } = this;
    await journal.inTurn(() => journal.release(splitUnsent(journal.entries).notSaved));
    this.sync();
  }

  /** Declines the actions from before the last scan. */
  async discardBeforeScan(): Promise<void> {
    await this.journal.inTurn(() => discardBeforeScan(this.journal));
    this.sync();
  }

  /** Forgets refused taps, or another bus's unsent ones, that the driver has been shown. */
  dismiss(entries: readonly Entry[]): Promise<void> {
    const { journal } = this;
    const mayGo = (entry: Entry): boolean =>
      !isUnsent(entry) || entry.busId !== journal.snapshot?.bus.id;
    return journal.inTurn(() => journal.remove(entries.filter(mayGo)));
  }

  dismissUnreadable(): Promise<void> {
    return this.journal.inTurn(() => this.journal.removeUnreadable());
  }

  /** Ignores a failure. It is for changes that the next launch or reply would make again. */
  private async quietly(change: () => void | Promise<void>): Promise<void> {
    await this.journal.inTurn(change).catch(() => undefined);
  }

  private tapChild(tap: ChildTap): Promise<TapResult> {
    return this.enqueue(this.phone.newId(), (context) => judgeChildTap(context, tap));
  }

  private tapTrip(tap: TripTap): Promise<TripResult> {
    // Ids that rise with time keep a day's marks together in the server's indexes. Hermes has no
    // `crypto`, so uuid is given its random bytes.
    const id = timeOrderedId({ msecs: this.now(), random: bytesOf(this.phone.newId()) });
    return this.enqueue(id, (context) => judgeTripTap(context, tap));
  }

  private async enqueue<Reason>(
    id: string,
    judge: (context: TapContext) => Judged<Reason>,
  ): Promise<TapResult<Reason>> {
    const { journal } = this;
    // The trip and the time are taken now, since the tap may have to wait for its turn.
    const tripId = this.state.getState().board?.trip?.id;
    const at = toInstant(this.now());
    const { doubt } = this.clock;
    const result = await journal
      .inTurn(async (): Promise<TapResult<Reason>> => {
        journal.keepDay();
        const { replay, entries } = journal;
        const { board, driverName } = this.state.getState();
        if (!replay || !board) return { outcome: 'not_stored' };
        const shown = board.trip ? replay.find(board.trip.id) : undefined;
        const replayed = !tripId || replay.find(tripId) === shown ? shown : undefined;
        const stamp = { id, at, ...(driverName && { driverName }) };
        const context = { replay, board, entries, replayed, stamp };
        const judged = judge(context);
        if ('outcome' in judged) return judged;
        await updateEarlierTaps(journal, await journal.append({ ...judged, doubt }), context);
        return { outcome: 'queued' };
      })
      .catch((): TapResult<Reason> => ({ outcome: 'not_stored' }));
    if (result.outcome === 'queued') setTimeout(() => this.sync(0), this.phone.drawingMs);
    return result;
  }
}
