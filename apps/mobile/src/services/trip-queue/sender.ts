import { hasCode, type BusClient } from '@school-transport/api-client';
import { MINUTE_MS } from '@school-transport/rules';
import { BatchSize } from './batch-size';
import { Exchange, isFailure, type Parts } from './exchange';
import type { Link } from './journal';
import { oneAtATime } from './one-at-a-time';
import { nextRequest, overdue, type Request } from './queue';
import { everyTap, spentDuplicates } from './recovery';

/** The slow poll that covers for lost hints. It is also how the server knows the phone is there. */
export const POLL_MS = 20_000;
/** Who rode in on another bus changes without this bus's version, so only a whole read brings it. */
const WHOLE_READ_EVERY_MS = 15 * MINUTE_MS;
const FIRST_RETRY_MS = 1000;

/** One driver session's traffic: the queue goes out in order, and snapshots come in. */
export class Sender {
  private readonly exchange: Exchange;
  private readonly refresh = oneAtATime(() => this.fetchBoard());
  private readonly batchSize = new BatchSize();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private retryMs = FIRST_RETRY_MS;
  private readWholeAt = -Infinity;

  constructor(
    client: BusClient,
    private readonly parts: Parts,
    private readonly onRevoked: () => void,
  ) {
    this.exchange = new Exchange(client, parts);
  }

  /** Sends what is waiting, then fetches the board unless it is known to be at `version` already. */
  sync(version = Infinity): void {
    this.exchange.knownVersion = Math.max(this.exchange.knownVersion, version);
    void this.sendThenFetch();
  }

  stop(): void {
    this.exchange.ended = true;
    clearTimeout(this.timer);
  }

  /** Fetching has its own turns, so a slow fetch never delays a tap. */
  private readonly sendThenFetch = oneAtATime(async () => {
    await this.sendWaiting();
    if (this.exchange.isBehind || this.isFailing || this.awaitsClock) void this.refresh();
  });

  /** Taps are waiting for the server's time, which the next board brings. */
  private get awaitsClock(): boolean {
    const { journal, clock } = this.parts;
    return (
      !!clock.doubt && journal.entries.some(({ status, doubt }) => status === 'waiting' && doubt)
    );
  }

  private get isFailing(): boolean {
    const { sendFailing, offline } = this.parts.journal.state.getState();
    return sendFailing || offline;
  }

  private async sendWaiting(): Promise<void> {
    const { journal, clock } = this.parts;
    const next = async (): Promise<Request | undefined> => {
      journal.keepDay();
      await journal.amend(overdue(journal.entries, clock.now()), { status: 'held' });
      return nextRequest(journal.entries, this.batchSize.most);
    };
    try {
      for (let request; (request = await this.exchange.change(next));) await this.send(request);
      if (!this.awaitsClock) this.report({ sendFailing: false });
    } catch (error) {
      this.noticeFailure(error);
      this.report({ sendFailing: true });
    }
  }

  private async send(request: Request): Promise<void> {
    if (!Array.isArray(request)) return this.exchange.send(request);
    const { steady } = this.parts.clock.phone;
    const sentAt = steady();
    let wasAnswered = false;
    try {
      await this.exchange.send(request);
      wasAnswered = true;
    } finally {
      this.batchSize.learn(request.length, steady() - sentAt, wasAnswered);
    }
  }

  private async fetchBoard(): Promise<void> {
    const { exchange, parts } = this;
    if (exchange.ended) return;
    exchange.knownVersion = 0;
    const wasInDoubt = !!parts.clock.doubt;
    try {
      const now = parts.clock.phone.wall();
      if (Math.abs(now - this.readWholeAt) < WHOLE_READ_EVERY_MS) await exchange.poll();
      else await exchange.readBoard().then(() => (this.readWholeAt = now));
      this.report({ offline: false, boardRefusal: null, updateRequired: false });
      if (wasInDoubt) this.report({ sendFailing: false });
      // The board may have shown the time, or that the server has lost something.
      if (!this.isFailing && nextRequest(parts.journal.entries, 1)) this.sync(0);
      // The server may have got this request's count of held taps after the taps, so tell it again.
      else if (exchange.toldOfHeld && parts.journal.held().length === 0) this.sync();
    } catch (error) {
      this.noticeFailure(error);
      const boardRefusal = isFailure(error, 'refused') ? (error.code ?? '') : null;
      this.report({ offline: boardRefusal === null, boardRefusal });
      if (this.awaitsClock) this.report({ sendFailing: true });
    }
    this.scheduleSync();
  }

  private scheduleSync(): void {
    clearTimeout(this.timer);
    if (this.exchange.ended) return;
    const failing = this.isFailing;
    // The jitter keeps a city's phones from returning to a restarted server all at once.
    const delay = failing ? this.retryMs * (0.75 + Math.random() / 4) : POLL_MS;
    this.retryMs = failing ? Math.min(this.retryMs * 2, POLL_MS) : FIRST_RETRY_MS;
    this.timer = setTimeout(() => this.sync(), delay);
  }

  private noticeFailure(error: unknown): void {
    if (hasCode(error, 'update_required')) this.report({ updateRequired: true });
    if (!isFailure(error, 'unauthorized') || this.exchange.ended) return;
    this.stop();
    if (hasCode(error, 'no_session')) this.keepTripsForNextScan();
    this.onRevoked();
  }

  /** A server that has no such session was restored to before the scan, and may lack the trips too. */
  private keepTripsForNextScan(): void {
    const { journal, newId } = this.parts;
    journal
      .inTurn(async () => {
        const { snapshot, entries } = journal;
        if (!snapshot) return;
        await journal.remove(spentDuplicates(snapshot, entries));
        await journal.prepend(everyTap(snapshot, newId));
      })
      .catch(() => undefined);
  }

  private report(link: Partial<Link>): void {
    if (!this.exchange.ended) this.parts.journal.report(link);
  }
}
