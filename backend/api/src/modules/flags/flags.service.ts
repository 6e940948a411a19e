import { Injectable } from '@nestjs/common';
import {
  flagDetail,
  flagView,
  levelCounts,
  pageOf,
  type StoredFlag,
} from '@school-transport/rules';
import {
  MOST_URGENT_NAMED,
  type ClockedSchool,
  type Flag,
  type FlagCounts,
  type FlagDetail,
  type FlagPage,
  type FlagQuery,
} from '@school-transport/types';
import { and, eq, isNull } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { asId } from '../../common/validation';
import { Database, type Queries } from '../../infra/database/database';
import { buses, flags, trips } from '../../infra/database/schema';
import { Hints } from '../hints/hints';
import { Evaluator } from './evaluator';
import { excerptOfFlags } from './excerpts.repository';
import {
  acknowledge,
  countFlags,
  countsByLevel,
  isOpenAt,
  pageOfFlags,
  readFlag,
} from './flags.repository';

export async function showFlags(
  tx: Queries,
  school: ClockedSchool,
  stored: StoredFlag[],
): Promise<Flag[]> {
  if (stored.length === 0) return [];
  const excerpt = await excerptOfFlags(tx, school, stored);
  return stored.map((flag) => flagView(flag, excerpt));
}

async function namedFlag(tx: Queries, schoolId: string, named: string): Promise<StoredFlag> {
  const id = asId(named);
  const flag = id && (await readFlag(tx, schoolId, id));
  if (!flag) throw new ApiError('unknown_flag');
  return flag;
}

@Injectable()
export class FlagsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly evaluator: Evaluator,
    private readonly hints: Hints,
  ) {}

  async list(schoolId: string, { level, busId, offset = 0 }: FlagQuery): Promise<FlagPage> {
    const { school } = await this.evaluator.evaluate(schoolId);
    const where = isOpenAt(
      schoolId,
      level && eq(flags.level, level),
      busId ? eq(flags.busId, busId) : undefined,
    );
    return this.database.snapshot(async (tx) =>
      pageOf(
        await showFlags(tx, school, await pageOfFlags(tx, where, offset)),
        offset,
        await countFlags(tx, where),
      ),
    );
  }

  async one(schoolId: string, id: string): Promise<FlagDetail> {
    const { school } = await this.evaluator.evaluate(schoolId);
    return this.database.snapshot(async (tx) => {
      const [flag] = (await showFlags(tx, school, [await namedFlag(tx, schoolId, id)])) as [Flag];
      const { busId, busNumber, state } = trips;
      const ofRun = await tx.db
        .select({ busId, busNumber, state })
        .from(trips)
        .innerJoin(buses, eq(buses.id, busId))
        .where(
          and(
            eq(buses.schoolId, schoolId),
            eq(trips.date, flag.date),
            eq(trips.direction, flag.direction),
          ),
        );
      return flagDetail(flag, ofRun);
    });
  }

  async counts(schoolIds: string[]): Promise<FlagCounts> {
    const counts: FlagCounts = [];
    for (const schoolId of schoolIds) {
      const { school } = await this.evaluator.evaluate(schoolId);
      const isUntaken = isOpenAt(
        schoolId,
        eq(flags.level, 'act_now'),
        isNull(flags.acknowledgedAt),
      );
      const ofSchool = await this.database.snapshot(async (tx) => {
        const urgent = await showFlags(
          tx,
          school,
          await pageOfFlags(tx, isUntaken, 0, MOST_URGENT_NAMED),
        );
        return {
          levels: levelCounts(await countsByLevel(tx, schoolId)),
          unacknowledged: await countFlags(tx, isUntaken),
          urgent: urgent.map(({ id, kind, busNumber, children }) => ({
            id,
            kind,
            busNumber,
            name: children[0]?.name ?? null,
          })),
        };
      });
      counts.push({ schoolId, ...ofSchool });
    }
    return counts;
  }

  /** "I'm on it". If two transporters say so, the first is shown. */
  async acknowledge(schoolId: string, id: string, transporterId: string): Promise<void> {
    const flag = await namedFlag(this.database, schoolId, id);
    if (flag.closed) return;
    await acknowledge(this.database, schoolId, flag, transporterId, this.clock.instant());
    this.hints.busesChanged(schoolId.toLowerCase(), [flag.busId]);
  }
}
