import { ApiFailure, hasCode, type BusClient } from '@school-transport/api-client';
import {
  boardAfter,
  boardAsOf,
  isRestoredSince,
  listOn,
  schoolDay,
  withListed,
} from '@school-transport/rules';
import type { Board, TripWrite } from '@school-transport/types';
import {
  isAccepted,
  isHelp,
  isUnsentStart,
  type ChildEntry,
  type Entry,
  type TripEntry,
} from './entry';
import type { Journal } from './journal';
import type { Request } from './queue';
import { lostSince, spentDuplicates, tripsMissing } from './recovery';
import type { ServerClock } from './server-clock';

export interface Parts {
  journal: Journal;
  clock: ServerClock;
  newId(): string;
  /** Resolves once no tap is being made, so that taking in a reply does not delay one. */
  lull?: () => Promise<void>;
}

export function isFailure(error: unknown, kind: ApiFailure['kind']): error is ApiFailure {
  return error instanceof ApiFailure && error.kind === kind;
}

function requestFor(
  client: BusClient,
  { tripId, action }: TripEntry,
  write: TripWrite,
): Promise<Board> {
  const { id, at, driverName } = action;
  const tap = { ...write, at };
  switch (action.type) {
    case 'start':
      return client.startTrip(action.direction, {
        ...tap,
        id,
        listVersion: action.listVersion,
        driverName,
      });
    case 'end':
      return client.endTrip(tripId, action.busChecked, { ...tap, driverName });
    case 'cancel':
      return client.cancelTrip(tripId, tap);
    case 'resume':
      return client.resumeTrip(tripId, tap);
    case 'switch':
      return client.switchTrip(tripId, action.direction, tap);
    default:
      return client.stillDriving(tripId, tap);
  }
}

/** Keeps, on the new board, the children who were listed when an unsent Start was tapped. */
function keepingLists(earlier: Board, board: Board, entries: readonly Entry[]): Board {
  let kept = board;
  for (const { action, tripId } of entries.filter(isUnsentStart)) {
    if (action.type !== 'start') continue;
    const date = schoolDay(action.at, earlier.school.utcOffsetMinutes);
    const had =
      tripId === earlier.trip?.id ? earlier.students : listOn(earlier, date, action.direction);
    kept = { ...kept, lists: withListed(kept, date, action.direction, had) };
  }
  return kept;
}

/** Whether an entry that was sent to an unknown trip now follows a Start, or names another trip. */
function hasFoundItsTrip({ action, tripId }: Entry, entries: readonly Entry[]): boolean {
  return entries.some((entry) =>
    entry.action.id === action.id
      ? entry.tripId !== tripId
      : entry.tripId === tripId && isUnsentStart(entry),
  );
}

/**
 * One session's requests, each with what its reply does to the journal. A method rejects if the
 * server gave no definite answer, and is then safe to call again.
 */
export class Exchange {
  /** The highest version that the bus is known to have reached. Infinity forces a fetch. */
  knownVersion = 0;
  /** A reply that comes after the session has ended must not touch the next one's journal. */
  ended = false;
  /** Whether the last request to be answered said that the phone holds taps. */
  toldOfHeld = false;

  constructor(
    private readonly client: BusClient,
    private readonly parts: Parts,
  ) {}

  get isBehind(): boolean {
    return this.knownVersion > this.version;
  }

  async change<T>(change: (snapshot: Board) => Promise<T>): Promise<T | undefined> {
    const { journal, lull } = this.parts;
    if (lull) await lull();
    return journal.inTurn(() =>
      this.ended || !journal.snapshot ? undefined : change(journal.snapshot),
    );
  }

  async send(request: Request): Promise<void> {
    try {
      if (Array.isArray(request)) await this.sendBatch(request);
      else await (isHelp(request) ? this.sendHelp(request) : this.sendTripAction(request));
    } catch (error) {
      // The request stays unsent, and goes again behind whatever the server turns out to lack.
      if (hasCode(error, 'server_restored')) return this.readBoard();
      if (!isFailure(error, 'refused')) throw error;
      await this.takeRefusal(Array.isArray(request) ? request : [request], error);
    }
  }

  async readBoard(): Promise<void> {
    const { reached } = this;
    await this.adopt(
      await this.parts.clock.setBy(() => this.call((client) => client.board())),
      reached,
    );
  }

  /** Costs a few bytes if nothing has changed. */
  async poll(): Promise<void> {
    const { journal, clock } = this.parts;
    const { reached } = this;
    const reply = await clock.setBy(() => this.call((client) => client.boardSince(this.version)));
    if (!('unchanged' in reply)) return this.adopt(reply, reached);
    if (reply.version < reached) return this.readBoard();
    const isNewDay = await this.change(async (snapshot) => {
      // An own tap may have moved the snapshot on since the question was asked.
      const board = boardAsOf(snapshot, { ...reply, version: snapshot.version });
      if (board) await journal.take(board);
      return !board;
    });
    if (isNewDay) await this.readBoard();
  }

  /** Every request says which taps the phone holds, apart from those that it is `sending`. */
  private async call<T>(request: (client: BusClient) => Promise<T>, sending?: Entry[]): Promise<T> {
    const held = this.parts.journal.held(sending);
    const reply = await request(this.client.holding(held));
    this.toldOfHeld = held.length > 0;
    return reply;
  }

  private get write(): TripWrite {
    const { driverPhone } = this.parts.journal.state.getState();
    return { seenVersion: this.reached, driverPhone: driverPhone ?? undefined };
  }

  private get version(): number {
    return this.parts.journal.snapshot?.version ?? 0;
  }

  /** The highest version that a reply has given. A request made now cannot rightly get a lower. */
  private get reached(): number {
    const accepted = this.parts.journal.entries.filter(isAccepted);
    return accepted.reduce((most, { version = 0 }) => Math.max(most, version), this.version);
  }

  private async sendBatch(batch: ChildEntry[]): Promise<void> {
    const { journal } = this.parts;
    const tripId = batch[0]?.tripId ?? '';
    const actions = batch.map(({ action }) => action);
    const reply = await this.call(
      (client) => client.sendActions(tripId, actions, this.write),
      batch,
    );
    const { results, version } = reply;
    if (actions.some(({ id }, index) => results[index]?.id !== id)) {
      throw new Error('The reply is not for this batch.');
    }
    const answers = new Map(
      results.map((it) => [it.id, { status: it.outcome, reason: it.reason, version }]),
    );
    this.knownVersion = Math.max(this.knownVersion, version);
    await this.change(async (snapshot) => {
      await journal.replace(batch, (entry) => ({ ...entry, ...answers.get(entry.action.id) }));
      await journal.take(boardAfter(snapshot, tripId, reply) ?? snapshot);
    });
  }

  private async sendTripAction(entry: TripEntry): Promise<void> {
    const { journal, clock } = this.parts;
    const { reached, write } = this;
    const board = await clock.setBy(() =>
      this.call((client) => requestFor(client, entry, write), [entry]),
    );
    const { version } = board;
    await this.adopt(board, reached, () => journal.amend([entry], { status: 'applied', version }));
  }

  private async sendHelp(entry: TripEntry): Promise<void> {
    const { journal, clock } = this.parts;
    const { id, at, driverName } = entry.action;
    const { driverPhone } = this.write;
    const tripId = entry.tripId || undefined;
    await this.call((client) => client.askForHelp({ id, at, tripId, driverName, driverPhone }));
    await this.change(() => journal.amend([entry], { status: 'applied', queuedAt: clock.now() }));
  }

  private async takeRefusal(entries: Entry[], error: ApiFailure): Promise<void> {
    const { journal } = this.parts;
    if (hasCode(error, 'unknown_trip')) {
      await this.readBoard().catch((failure: unknown) => {
        if (!isFailure(failure, 'refused')) throw failure;
      });
      if (entries.some((entry) => hasFoundItsTrip(entry, journal.entries))) return;
    }
    const { code } = error;
    this.knownVersion = Infinity;
    await this.change(() => journal.amend(entries, { status: 'refused', code }));
  }

  /**
   * Stores a whole board, unless the stored one is newer. A board older than the version `reached`
   * before the request means that the server was restored from a backup.
   */
  private async adopt(board: Board, reached: number, first?: () => Promise<void>): Promise<void> {
    const { journal, newId } = this.parts;
    const wentBack = board.version < reached;
    const lostTripIds = await this.lostTrips(board);
    await this.change(async (snapshot) => {
      const isRestored = isRestoredSince(reached, board.version);
      if (isRestored || lostTripIds.size > 0) {
        await journal.remove(spentDuplicates(snapshot, journal.entries));
      }
      if (isRestored) await journal.release(journal.entries.filter(isAccepted));
      await first?.();
      if (board.version < snapshot.version && !wentBack) return journal.take(snapshot);
      await journal.prepend(lostSince(snapshot, board, lostTripIds, newId));
      await journal.take(keepingLists(snapshot, board, journal.entries));
    });
  }

  /** A trip missing from a board may be closed or lost. An empty batch finds out which. */
  private async lostTrips(board: Board): Promise<Set<string>> {
    const { snapshot, entries } = this.parts.journal;
    const lost = new Set<string>();
    for (const { id } of snapshot ? tripsMissing(snapshot, board, entries) : []) {
      await this.call((client) => client.sendActions(id, [])).catch((error: unknown) => {
        if (hasCode(error, 'unknown_trip')) lost.add(id);
        else if (!isFailure(error, 'refused')) throw error;
      });
    }
    return lost;
  }
}
