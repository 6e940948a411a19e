import { hasCode, type BusClient } from '@school-transport/api-client';
import { MINUTE_MS } from '@school-transport/rules';
import { Exchange, isFailure, type Parts } from './exchange';
import type { Link } from './journal';
import { oneAtATime } from './one-at-a-time';
import { nextRequest, overdue } from './queue';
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
    this.exchange.heardOf = Math.max(this.exchange.heardOf, version);
    void this.sendThenFetch();
  }

  stop(): void {
    this.exchange.ended = true;
    clearTimeout(this.timer);
  }

  /** The two take turns apart, so a slow fetch never delays a tap. */
  private readonly sendThenFetch = oneAtATime(async () => {
    await this.sendWaiting();
    if (this.exchange.isBehind || this.isFailing) void this.refresh();
  });

  private get isFailing(): boolean {
    const { sendFailing, offline } = this.parts.journal.state.getState();
    return sendFailing || offline;
  }

  private async sendWaiting(): Promise<void> {
    const { journal, clock } = this.parts;
    const next = async (): Promise<ReturnType<typeof nextRequest>> => {
      journal.keepDay();
      await journal.amend(overdue(journal.entries, clock.now()), { status: 'held' });
      return nextRequest(journal.entries);
    };
    try {
      for (let request; (request = await this.exchange.change(next));) {
        await this.exchange.send(request);
      }
      this.report({ sendFailing: false });
    } catch (error) {
      this.noticeRevocation(error);
      this.report({ sendFailing: true });
    }
  }

  private async fetchBoard(): Promise<void> {
    const { exchange, parts } = this;
    if (exchange.ended) return;
    exchange.heardOf = 0;
    try {
      const now = parts.clock.phone.wall();
      if (Math.abs(now - this.readWholeAt) < WHOLE_READ_EVERY_MS) await exchange.poll();
      else await exchange.readBoard().then(() => (this.readWholeAt = now));
      this.report({ offline: false, boardRefusal: null });
      // The board may have shown that the server has lost something.
      if (!this.isFailing && nextRequest(parts.journal.entries)) this.sync(0);
    } catch (error) {
      this.noticeRevocation(error);
      const boardRefusal = isFailure(error, 'refused') ? error.message : null;
      this.report({ offline: boardRefusal === null, boardRefusal });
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

  private noticeRevocation(error: unknown): void {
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
