import { ApiFailure, createApi } from '@school-transport/api-client';
import type { Action, ActionReply, Board } from '@school-transport/types';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import type { Driver } from '../../support/driver';
import { seedSchool } from '../../support/school';
import type { ServerAddress } from '../../support/server';

export const CHILDREN = 20;
export const BUSES = Array.from({ length: 6 }, (_, n) => ({
  number: `${n + 1}`,
  students: CHILDREN,
}));
const BETWEEN_TAPS_MS = 5;
const BEFORE_RETRY_MS = 100;
const NO_TRANSPORTER = { read: () => null, save() {}, onSessionEnded() {} };

/**
 * A driver who goes round the bus for ever, undoing each child's mark and marking them again. So a
 * lost batch gets a later one refused, and the bus's version counts the batches that took effect.
 */
export class BusyPhone {
  /** In order. */
  readonly acknowledged: string[] = [];
  /** The status of each reply that led to a retry; undefined where there was none. */
  readonly retried: (number | undefined)[] = [];
  private sent = 0;

  constructor(
    private readonly driver: Driver,
    private readonly start: Board,
    private readonly urls: string[],
  ) {}

  board(url = this.urls[0]!): Promise<Board> {
    return this.lineTo(url).board();
  }

  async markNext(abandoned: AbortSignal): Promise<void> {
    const at = new Date().toISOString();
    const studentId = this.start.students[this.acknowledged.length % CHILDREN]!.id;
    const markId = this.acknowledged.at(-CHILDREN);
    const mark: Action = { id: randomUUID(), type: 'mark', studentId, kind: 'boarded', at };
    const batch: Action[] = markId
      ? [{ id: randomUUID(), type: 'undo', markId, at }, mark]
      : [mark];
    const { results } = await this.send(batch, abandoned);
    expect(results).toMatchObject(batch.map(({ id }) => ({ id, outcome: 'applied' })));
    this.acknowledged.push(mark.id);
  }

  async expectAgreement(): Promise<void> {
    const board = await this.board();
    expect(standingMarks(board).sort()).toEqual(this.acknowledged.slice(-CHILDREN).sort());
    expect(board.version - this.start.version).toBe(this.acknowledged.length);
  }

  /** As the app does: the same batch again, until our server gives a definite answer. */
  private async send(batch: Action[], abandoned: AbortSignal): Promise<ActionReply> {
    const url = this.urls[this.sent++ % this.urls.length]!;
    try {
      return await this.lineTo(url).sendActions(this.start.trip!.id, batch);
    } catch (error) {
      if (!(error instanceof ApiFailure) || error.kind !== 'unreachable') throw error;
      this.retried.push(error.status);
      await pause(BEFORE_RETRY_MS, undefined, { signal: abandoned });
      return this.send(batch, abandoned);
    }
  }

  private lineTo(baseUrl: string) {
    return createApi({ baseUrl, credentials: NO_TRANSPORTER }).driver.forBus(
      this.driver.token,
      this.driver.busId,
    );
  }
}

export function standingMarks({ marks }: Board): string[] {
  return marks.filter(({ undone }) => !undone).map(({ id }) => id);
}

/** Several buses marking without a break, through the given instances in turn. */
export async function startMarking(...servers: [ServerAddress, ...ServerAddress[]]) {
  const school = await seedSchool(servers[0], { buses: BUSES });
  const urls = servers.map(({ url }) => url);
  const phones = await Promise.all(
    BUSES.map(async ({ number }) => {
      const driver = await school.drive(number);
      return new BusyPhone(driver, await driver.start('to_school'), urls);
    }),
  );

  let marking = true;
  const abandon = new AbortController();
  const events = new EventEmitter();
  const running = Promise.all(
    phones.map(async (phone) => {
      while (marking) {
        await phone.markNext(abandon.signal);
        events.emit('mark');
        await pause(BETWEEN_TAPS_MS);
      }
    }),
  );
  running.catch(() => undefined);
  onTestFinished(() => {
    marking = false;
    abandon.abort();
  });

  return {
    school,
    phones,
    retried: () => phones.flatMap((phone) => phone.retried),
    /** Resolves the moment that so many more marks are acknowledged, whichever phones sent them. */
    async acknowledgements(more: number): Promise<void> {
      const counting = async () => {
        while (more-- > 0) await once(events, 'mark');
      };
      await Promise.race([running, counting()]);
    },
    /** Waits until every phone has had so many more marks acknowledged. */
    async progress(more = 10): Promise<void> {
      const goals = phones.map(({ acknowledged }) => acknowledged.length + more);
      const reached = () => phones.every((phone, n) => phone.acknowledged.length >= goals[n]!);
      await Promise.race([running, expect.poll(reached).toBe(true)]);
    },
    /** Stops, and checks that no acknowledged mark is lost and none is doubled. */
    async finish(): Promise<void> {
      marking = false;
      await running;
      for (const phone of phones) await phone.expectAgreement();
      expect(this.retried()).not.toContain(500);
    },
  };
}
