import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import {
  addDays,
  flagChanges,
  readDay,
  toInstant,
  type Days,
  type SchoolDay,
} from '@school-transport/rules';
import type { ClockedSchool } from '@school-transport/types';
import AsyncLock from 'async-lock';
import { uniq } from 'es-toolkit';
import { setTimeout as pause } from 'node:timers/promises';
import { Clock } from '../../common/clock';
import { clocked } from '../../common/clocked-school';
import { logFault } from '../../common/log';
import { repeat, type Repeating } from '../../common/repeat';
import { Database } from '../../infra/database/database';
import { grouped } from '../../infra/database/grouped';
import { Hints } from '../hints/hints';
import { DayReader } from './day-reader';
import { endCarryOver, markEvaluated, readSchool, schoolIds, staleDates } from './days.repository';
import {
  misleveled,
  openFlagsOn,
  settleLevels,
  storeChanges,
  type OpenByBus,
} from './flag-writes.repository';
import { datesWithHeldTaps } from './flags.repository';
import { inSlices } from './in-slices';

const SWEEP_EVERY_MS = 20_000;
const REST_TO_WORK = 3;
const LONGEST_REST_MS = 500;

/** A school as it is now, with its flags stored. */
export interface Evaluation {
  school: ClockedSchool;
  days: Days;
}

interface Ask {
  /** Days to look at, besides today and those with a stale trip. */
  dates?: string[];
  /** Also look for what changes with no trip: the turn of the day, phones' taps, buses' habits. */
  thorough?: boolean;
}

interface KeptDay {
  reader: DayReader;
  read?: SchoolDay;
  open?: OpenByBus;
}

interface KeptSchool {
  /** By date: today, any other day that is not over, and yesterday while it has flags. */
  days: Map<string, KeptDay>;
  /** Yesterday, once it has been found to be over with no flags. Sweeps then leave it alone. */
  cleared?: string;
}

interface Pass {
  school: ClockedSchool;
  now: number;
  thorough: boolean;
  carriedOverAt?: number;
  /** The flags that it finds were there before the upgrade. */
  carriedOver: boolean;
}

/**
 * Keeps the stored flags true to the records. Any number of instances may run it at once: each
 * change is harmless to repeat, and what an instance keeps in memory is checked at every use.
 */
@Injectable()
export class Evaluator implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly queues = new Map<string, (ask: Ask) => Promise<Evaluation>>();
  private readonly turns = new AsyncLock();
  private readonly soon = new Map<string, (dates: string[]) => Promise<void>>();
  private readonly kept = new Map<string, KeptSchool>();
  private readonly unawaited = new Set<Promise<unknown>>();
  private sweeps?: Repeating;
  private isClosing = false;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly hints: Hints,
  ) {}

  onApplicationBootstrap(): void {
    this.sweeps = repeat(SWEEP_EVERY_MS, () => this.sweep());
  }

  async onModuleDestroy(): Promise<void> {
    this.isClosing = true;
    await Promise.all([this.sweeps?.stop(), ...this.unawaited]);
  }

  /** The result includes whatever was committed before this call. Waiting callers share one. */
  evaluate(schoolId: string, ask: Ask = {}): Promise<Evaluation> {
    const id = schoolId.toLowerCase();
    const queue =
      this.queues.get(id) ??
      grouped(async (asks: Ask[]) => {
        const dates = asks.flatMap((each) => each.dates ?? []);
        const thorough = asks.some((each) => each.thorough);
        const evaluation = await this.turns.acquire(id, () =>
          this.evaluateSchool(id, dates, thorough),
        );
        return asks.map(() => evaluation);
      });
    this.queues.set(id, queue);
    return queue(ask);
  }

  /** Evaluates in the background, then rests, so that many Ends cause only a few evaluations. */
  evaluateSoon(schoolId: string, dates: string[] = []): void {
    if (this.isClosing) return;
    const queue =
      this.soon.get(schoolId) ??
      grouped(async (asked: string[][]) => {
        const started = performance.now();
        await this.evaluate(schoolId, { dates: asked.flat() });
        const took = performance.now() - started;
        if (!this.isClosing) await pause(Math.min(took * REST_TO_WORK, LONGEST_REST_MS));
        return asked.map(() => undefined);
      });
    this.soon.set(schoolId, queue);
    const done: Promise<unknown> = queue(dates)
      .catch(logFault)
      .finally(() => this.unawaited.delete(done));
    this.unawaited.add(done);
  }

  /** This instance evaluates none of these schools until `work` is done. */
  pausedFor(schoolIds: string[], work: () => Promise<void>): Promise<void> {
    return this.turns.acquire(schoolIds, work);
  }

  /** Every school. One that fails does not stop the rest. */
  async sweep(): Promise<void> {
    for (const id of await schoolIds(this.database)) {
      if (!this.isClosing) await this.evaluate(id, { thorough: true }).catch(logFault);
    }
  }

  private async evaluateSchool(
    schoolId: string,
    asked: string[],
    thorough: boolean,
  ): Promise<Evaluation> {
    const { database } = this;
    // It is put back only on success, so that nothing half read is kept.
    const kept = this.kept.get(schoolId) ?? { days: new Map<string, KeptDay>() };
    this.kept.delete(schoolId);
    const { school: stored, carryOver } = await readSchool(database, schoolId);
    const now = this.clock.now();
    const school = clocked(stored, now);
    const carriedOver = carryOver?.at === null;
    const carriedOverAt = carriedOver ? now : carryOver?.at ? Date.parse(carryOver.at) : undefined;
    const pass = { school, now, thorough, carriedOverAt, carriedOver };
    const yesterday = addDays(school.today, -1);
    const others = [...(await staleDates(database, schoolId, school.today)), ...asked];
    if (thorough || carriedOver) {
      if (kept.cleared !== yesterday) others.push(yesterday);
      others.push(...(await datesWithHeldTaps(database, schoolId)));
    }

    const days: SchoolDay[] = [];
    for (const date of uniq([school.today, ...others])) {
      const known = kept.days.get(date);
      const day =
        known?.reader.school.timezone === school.timezone
          ? known
          : { reader: new DayReader(stored, date) };
      const read = await this.evaluateDay(pass, day);
      if (date === school.today || !read.isOver) days.push(read);
      if (date >= yesterday || !read.isOver) kept.days.set(date, day);
      if (date === yesterday) kept.cleared = read.isOver && !read.flags[0] ? date : undefined;
    }
    for (const date of kept.days.keys()) {
      const isInUse = days.some(({ facts }) => facts.date === date);
      if (date === kept.cleared || (date < yesterday && !isInUse)) kept.days.delete(date);
    }
    this.kept.set(schoolId, kept);
    if (carriedOver) await endCarryOver(database, schoolId, toInstant(now));
    return { school, days: days as unknown as Days };
  }

  private async evaluateDay(pass: Pass, kept: KeptDay): Promise<SchoolDay> {
    const { database } = this;
    const {
      school: { id: schoolId, today },
      now,
      thorough,
      carriedOverAt,
      carriedOver,
    } = pass;
    await kept.reader.catchUp(database);
    const { facts, versions, open, earlier } = await database.snapshot(async (tx) => {
      await tx.keepToIndexes();
      const read = await kept.reader.read(tx, now, thorough);
      kept.open = await openFlagsOn(tx, schoolId, read.facts.date, kept.open);
      const open = [...kept.open.values()].flatMap(({ flags }) => flags);
      return { ...read, open, earlier: await misleveled(tx, schoolId, read.reread, today) };
    });
    const day = (kept.read = await inSlices(readDay({ ...facts, carriedOverAt }, kept.read)));
    const changes = flagChanges(open, day.flags);
    if (earlier.length > 0 || Object.values(changes).some((list) => list.length > 0)) {
      const at = toInstant(now);
      const busIds = await database.transaction(async (tx) => {
        await tx.keepToIndexes();
        return [
          ...(await storeChanges(tx, changes, { schoolId, today, at, carriedOver })),
          ...(await settleLevels(
            tx,
            earlier.map(({ id }) => id),
            today,
            at,
          )),
        ];
      });
      this.hints.busesChanged(schoolId, busIds);
    }
    const hasTrips = facts.buses.some(({ trips }) => trips.length > 0);
    if (day.isOver && hasTrips) await markEvaluated(database, versions, facts.date);
    return day;
  }
}
