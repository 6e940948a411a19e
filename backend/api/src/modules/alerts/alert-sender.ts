import { Injectable } from '@nestjs/common';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@school-transport/rules';
import { alertChannelSchema } from '@school-transport/types';
import AsyncLock from 'async-lock';
import { Clock } from '../../common/clock';
import { log, logFault } from '../../common/log';
import { Settings } from '../../config/settings';
import { Database } from '../../infra/database/database';
import { deliver, SEND_TIMEOUT_MS } from './channels';
import * as stored from './outbox.repository';
import type { Queued } from './outbox.repository';

const LEASE_MS = SEND_TIMEOUT_MS + 10_000;
const MOST_MAILS_AT_ONCE = 10;
const FIRST_RETRY_MS = 5000;
const KEEP_TRYING_MS = 7 * DAY_MS;

function retryDelay({ attempts }: Queued, age: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), age < HOUR_MS ? MINUTE_MS : 10 * MINUTE_MS);
}

interface Sending {
  message: Queued;
  stop: AbortController;
  done: Promise<void>;
}

/**
 * Empties the outbox, outside any transaction. Each recipient gets one message at a time, so one
 * that is slow keeps no other waiting.
 */
@Injectable()
export class AlertSender {
  private readonly sending = new Map<string, Sending>();
  private readonly claiming = new AsyncLock({ maxPending: Infinity });
  private stopped = false;

  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  /** Begins to send all that is due, and does not wait for it. */
  sendDue(): Promise<void> {
    return this.claiming.acquire('outbox', async () => {
      for (let message; !this.stopped && (message = await this.claim());) this.begin(message);
    });
  }

  /** Resolves once nothing is being sent. */
  async idle(): Promise<void> {
    do {
      await Promise.all([...this.sending.values()].map(({ done }) => done));
      await this.sendDue();
      // A send that has just ended may still be waiting its turn to claim the next.
    } while (this.sending.size > 0 || this.claiming.isBusy());
  }

  /** What is cut short stays in the outbox. */
  async stop(): Promise<void> {
    this.stopped = true;
    await this.sendDue();
    for (const { stop } of this.sending.values()) stop.abort();
    await this.idle();
  }

  private claim(): Promise<Queued | undefined> {
    const mails = [...this.sending.values()].filter(({ message }) => message.channel === 'mail');
    const channels = alertChannelSchema.options.filter(
      (channel) =>
        this.settings[channel] && (channel !== 'mail' || mails.length < MOST_MAILS_AT_ONCE),
    );
    const lease = { now: this.clock.instant(), until: this.clock.instant(LEASE_MS) };
    return stored.claimNext(this.database, lease, { channels, notTo: [...this.sending.keys()] });
  }

  private begin(message: Queued): void {
    const stop = new AbortController();
    const done = this.send(message, stop)
      .catch(logFault)
      .then(() => {
        this.sending.delete(message.recipient);
        this.sendDue().catch(logFault);
      });
    this.sending.set(message.recipient, { message, stop, done });
  }

  private async send(message: Queued, stop: AbortController): Promise<void> {
    const { database, clock } = this;
    const { id, schoolId, channel, recipient, whileOpen } = message;
    const age = clock.now() - Date.parse(message.createdAt);
    if (age > KEEP_TRYING_MS || (whileOpen && !(await stored.isAnyOpen(database, whileOpen)))) {
      return stored.removeMessage(database, id);
    }
    const cause = await deliver(this.settings, message, clock.now(), stop);
    if (cause === null) await stored.removeMessage(database, id);
    else if (this.stopped) return stored.putOff(database, id, clock.instant());
    else {
      log.warn({ schoolId, channel, attempts: message.attempts }, 'an alert was not delivered');
      await stored.putOff(database, id, clock.instant(retryDelay(message, age)));
    }
    await stored.recordDelivery(database, schoolId, { channel, recipient, cause }, clock.instant());
  }
}
