import { Injectable } from '@nestjs/common';
import { settle, toInstant } from '@school-transport/rules';
import type { Action, ActionReply } from '@school-transport/types';
import { DriverAccess } from '../../common/access/driver-access';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Secrets } from '../../common/secrets';
import { asId } from '../../common/validation';
import { Database } from '../../infra/database/database';
import { isLockTimeout } from '../../infra/database/failures';
import { grouped } from '../../infra/database/grouped';
import { Hints } from '../hints/hints';
import { toEntry, type LedgerEntry } from './ledger-entry';
import { readLedgers, type LedgerRequest, type StoredLedger } from './ledger-reader';
import { writeEntries } from './ledger-writer';
import type { AtBus } from './trips.service';

interface Batch extends LedgerRequest {
  busId: string;
  receivedAt: number;
}

interface Verdict {
  ledger: StoredLedger;
  reply: ActionReply;
  /** Absent when every action is a repeat. */
  entry?: LedgerEntry;
}

/** Takes a phone's taps: one read, the rule, and one write guarded by the bus's version. */
@Injectable()
export class ActionsService {
  private readonly read = grouped((batches: Batch[]) => readLedgers(this.database, batches));
  private readonly write = grouped((all: LedgerEntry[]) => writeEntries(this.database, all));

  constructor(
    private readonly database: Database,
    private readonly drivers: DriverAccess,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
    private readonly hints: Hints,
  ) {}

  async receive({ token, busId }: AtBus, tripId: string, actions: Action[]): Promise<ActionReply> {
    const tokenHash = this.secrets.hash(token);
    const batch = { tokenHash, busId, tripId: asId(tripId), actions, receivedAt: this.clock.now() };
    let verdict = this.judge(batch, await this.read(batch));
    if (verdict.entry && !(await this.store(verdict.entry))) verdict = await this.retry(batch);

    const { ledger, reply, entry } = verdict;
    if (entry) this.hints.busesChanged(ledger.schoolId, [ledger.busId]);
    else await this.drivers.noteHeard(ledger);
    return reply;
  }

  /** A lock that stopped the group is one bus's, so each of its batches is then tried alone. */
  private store(entry: LedgerEntry): Promise<boolean> {
    return this.write(entry).catch((error: unknown) => {
      if (isLockTimeout(error)) return false;
      throw error;
    });
  }

  /** The batch lost a race for its bus. Holding the bus's lock, it cannot lose again. */
  private retry(batch: Batch): Promise<Verdict> {
    return this.database.holding('bus', batch.busId, async (tx) => {
      const [ledger] = await readLedgers(tx, [batch]);
      const verdict = this.judge(batch, ledger);
      const [stored] = verdict.entry ? await writeEntries(tx, [verdict.entry]) : [true];
      if (!stored) throw new Error('A locked bus changed.');
      return verdict;
    });
  }

  private judge({ busId, actions, receivedAt }: Batch, read: StoredLedger | undefined): Verdict {
    const ledger = this.drivers.admit(read, busId);
    const { trip, riderIds, marks, earlier, version } = ledger;
    if (!trip) throw new ApiError('unknown_trip');
    const known = { trip, riderIds, marks, results: earlier.map(({ result }) => result) };
    const { results, decisions } = settle(known, actions, receivedAt);
    if (decisions.length === 0) return { ledger, reply: { results, version } };
    const entry = toEntry(ledger, trip.id, decisions, toInstant(receivedAt));
    return { ledger, entry, reply: { results, version: version + 1 } };
  }
}
