import { Injectable } from '@nestjs/common';
import {
  changesOf,
  DAY_MS,
  isFlood,
  isLimited,
  settle,
  toInstant,
  type Settlement,
} from '@school-transport/rules';
import type { ActionBatch, ActionReply } from '@school-transport/types';
import type { DriverCaller } from '../../common/access/caller';
import { DriverAccess } from '../../common/access/driver-access';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { asId } from '../../common/validation';
import { Database, type Queries } from '../../infra/database/database';
import { isLockTimeout } from '../../infra/database/failures';
import { grouped } from '../../infra/database/grouped';
import { Hints } from '../hints/hints';
import { toEntry, toLedger } from './ledger-entry';
import {
  readLedgers,
  sentSince,
  writeEntries,
  type LedgerEntry,
  type LedgerRequest,
  type StoredLedger,
} from './ledger.repository';

interface Batch extends LedgerRequest {
  receivedAt: number;
  driverPhone?: string;
}

interface Answer {
  reply: ActionReply;
  /** Absent when every action is a repeat. */
  entry?: LedgerEntry;
}

async function settleWithinLimits(
  queries: Queries,
  { busId, actions, receivedAt }: Batch,
  stored: StoredLedger,
): Promise<Settlement> {
  const ledger = toLedger(stored);
  const whole = settle(ledger, actions, receivedAt);
  if (!isLimited(whole.decisions)) return whole;
  const sent = await sentSince(queries, busId, toInstant(receivedAt - DAY_MS), stored.trip.id);
  const isFlooded = isFlood({ ...sent, onTrip: sent.records + stored.logged }, whole);
  return isFlooded ? settle({ ...ledger, isFlooded }, actions, receivedAt) : whole;
}

async function judge(
  queries: Queries,
  batch: Batch,
  ledger: StoredLedger | null | undefined,
): Promise<Answer> {
  if (!ledger) throw new ApiError('unknown_trip');
  const settlement = await settleWithinLimits(queries, batch, ledger);
  const { results, decisions } = settlement;
  if (decisions.length === 0) return { reply: { results, version: ledger.version } };
  return {
    entry: toEntry(ledger, settlement, { ...batch, receivedAt: toInstant(batch.receivedAt) }),
    reply: { results, version: ledger.version + 1, changes: changesOf(settlement) },
  };
}

/** Takes a phone's taps: one read, the rule, and one write guarded by the bus's version. */
@Injectable()
export class ActionsService {
  private readonly read = grouped((batches: Batch[]) => readLedgers(this.database, batches));
  private readonly write = grouped((all: LedgerEntry[]) => writeEntries(this.database, all));

  constructor(
    private readonly database: Database,
    private readonly drivers: DriverAccess,
    private readonly clock: Clock,
    private readonly hints: Hints,
  ) {}

  async receive(driver: DriverCaller, tripId: string, request: ActionBatch): Promise<ActionReply> {
    const { busId, sessionId, schoolId } = driver;
    const batch = {
      busId,
      sessionId,
      tripId: asId(tripId),
      ...request,
      receivedAt: this.clock.now(),
    };
    const { reply, entry } =
      (await this.tryUnlocked(driver, batch)) ?? (await this.underLock(driver, batch));
    if (entry) this.hints.busesChanged(schoolId, [busId], reply.version);
    return reply;
  }

  /** Gives up if the bus changes at any time between the session's check and the write. */
  private async tryUnlocked(driver: DriverCaller, batch: Batch): Promise<Answer | undefined> {
    const ledger = await this.read(batch);
    if (ledger && ledger.version !== driver.version) return undefined;
    const answer = await judge(this.database, batch, ledger);
    return !answer.entry || (await this.store(answer.entry)) ? answer : undefined;
  }

  /** One bus's lock can time the whole group out. Each batch is then tried again by itself. */
  private store(entry: LedgerEntry): Promise<boolean> {
    return this.write(entry).catch((error: unknown) => {
      if (isLockTimeout(error)) return false;
      throw error;
    });
  }

  private underLock(driver: DriverCaller, batch: Batch): Promise<Answer> {
    return this.database.holding('bus', batch.busId, async (tx) => {
      await tx.keepToIndexes();
      await this.drivers.confirm(tx, driver);
      const [ledger] = await readLedgers(tx, [batch]);
      const answer = await judge(tx, batch, ledger);
      const [stored] = answer.entry ? await writeEntries(tx, [answer.entry]) : [true];
      if (!stored) throw new Error('A locked bus changed.');
      return answer;
    });
  }
}
