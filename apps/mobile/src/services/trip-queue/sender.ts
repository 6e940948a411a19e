import { ApiFailure, type BusClient } from '@school-transport/api-client';
import type { Board } from '@school-transport/types';
import type { Journal, Link } from './journal';
import { oneAtATime } from './one-at-a-time';
import { HOLD_AFTER_MS, nextBatch, type Entry } from './queue';
import type { ServerClock } from './server-clock';

/** The slow poll that covers for lost hints. It is also how the server knows the phone is there. */
export const POLL_MS = 20_000;
const FIRST_RETRY_MS = 1000;

function isFailure(error: unknown, kind: ApiFailure['kind']): error is ApiFailure {
  return error instanceof ApiFailure && error.kind === kind;
}

/** One driver session's traffic: the queue goes out in order, and snapshots come in. */
export class Sender {
  /** Sends all that is waiting. A failure shows in the state, and the timer tries again. */
  readonly send = oneAtATime(() => this.sendWaiting());
  private readonly refresh = oneAtATime(() => this.fetchBoard());
  private timer: ReturnType<typeof setTimeout> | undefined;
  private retryMs = FIRST_RETRY_MS;
  private stopped = false;

  constructor(
    private readonly line: BusClient,
    private readonly journal: Journal,
    private readonly clock: ServerClock,
    private readonly onRevoked: () => void,
  ) {}

  /** Sends, then fetches. The two take turns apart, so a slow fetch never delays a tap. */
  readonly sync = oneAtATime(async () => {
    await this.send();
    void this.refresh();
  });

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  /** Makes a request that answers with a board, and takes that board. */
  async request(call: (line: BusClient) => Promise<Board>): Promise<void> {
    const board = await this.clock.setBy(() => this.call(call));
    await this.change(() => this.journal.take(board));
  }

  private async sendWaiting(): Promise<void> {
    try {
      for (let batch; (batch = await this.change(() => this.dueBatch()))?.[0];) {
        const answers = await this.deliver(batch[0].tripId, batch);
        await this.change(() => this.journal.amend(({ action }) => answers.get(action.id)));
      }
      this.report({ sendFailing: false });
    } catch {
      this.report({ sendFailing: true });
    }
  }

  private async dueBatch(): Promise<Entry[]> {
    const cutoff = this.clock.now() - HOLD_AFTER_MS;
    await this.journal.amend(({ status, queuedAt }) =>
      status === 'waiting' && queuedAt < cutoff ? { status: 'held' } : undefined,
    );
    return nextBatch(this.journal.entries);
  }

  /** Each action's answer, by id. Rejects if the batch is to be tried again. */
  private async deliver(tripId: string, batch: Entry[]): Promise<Map<string, Partial<Entry>>> {
    const actions = batch.map(({ action }) => action);
    try {
      const { results, version } = await this.call((line) => line.sendActions(tripId, actions));
      if (actions.some(({ id }, index) => results[index]?.id !== id)) {
        throw new Error('The reply is not for this batch.');
      }
      return new Map(
        results.map(({ id, outcome, reason }) => [id, { status: outcome, reason, version }]),
      );
    } catch (error) {
      if (!isFailure(error, 'refused')) throw error;
      return new Map(actions.map(({ id }) => [id, { status: 'refused', message: error.message }]));
    }
  }

  private async fetchBoard(): Promise<void> {
    if (this.stopped) return;
    try {
      await this.request((line) => line.board());
      this.report({ offline: false, boardRefusal: null });
    } catch (error) {
      const boardRefusal = isFailure(error, 'refused') ? error.message : null;
      this.report({ offline: boardRefusal === null, boardRefusal });
    }
    this.scheduleSync();
  }

  private scheduleSync(): void {
    clearTimeout(this.timer);
    if (this.stopped) return;
    const { sendFailing, offline } = this.journal.state.getState();
    const failing = sendFailing || offline;
    // The jitter keeps a city's phones from returning to a restarted server all at once.
    const delay = failing ? this.retryMs * (0.75 + Math.random() / 4) : POLL_MS;
    this.retryMs = failing ? Math.min(this.retryMs * 2, POLL_MS) : FIRST_RETRY_MS;
    this.timer = setTimeout(() => void this.sync(), delay);
  }

  private async call<T>(call: (line: BusClient) => Promise<T>): Promise<T> {
    try {
      return await call(this.line);
    } catch (error) {
      if (isFailure(error, 'unauthorized') && !this.stopped) {
        this.stop();
        this.onRevoked();
      }
      throw error;
    }
  }

  /** A reply that comes after this session has ended must not touch the next one's journal. */
  private change<T>(change: () => Promise<T>): Promise<T | undefined> {
    return this.journal.inTurn(() => (this.stopped ? undefined : change()));
  }

  private report(link: Partial<Link>): void {
    if (!this.stopped) this.journal.state.setState(link);
  }
}
