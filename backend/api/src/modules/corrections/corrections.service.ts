import { Injectable } from '@nestjs/common';
import {
  applyResolution,
  correctRide,
  matchGuest,
  noAmendment,
  noBusesLine,
  notFollowedUp,
  reopenResolution,
  toInstant,
  voidTrip,
  type Author,
  type CorrectionRule,
  type CorrectionRuling,
} from '@school-transport/rules';
import type {
  ClosePaperwork,
  CorrectRide,
  Finding,
  MatchGuest,
  NoBuses,
  Reopening,
  Resolution,
  VoidTrip,
} from '@school-transport/types';
import { and, eq, lte } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { v7 as timeOrderedId } from 'uuid';
import type { TransporterCaller } from '../../common/access/caller';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database, type Queries } from '../../infra/database/database';
import { corrections, flags, trips } from '../../infra/database/schema';
import { lockBuses, raiseVersions } from '../boards/versions.repository';
import { schoolOfBus } from '../flags/days.repository';
import { Evaluator, type Evaluation } from '../flags/evaluator';
import { excerptOfBuses } from '../flags/excerpts.repository';
import { closeFlags } from '../flags/flag-writes.repository';
import { isOpenAt, readFlag, readFlags } from '../flags/flags.repository';
import { isStored } from '../flags/lines.repository';
import { Hints } from '../hints/hints';
import { addLines, amendTrip } from './amendments.repository';
import { takeBackExplanations } from './carry-over.repository';

export interface Sender {
  caller: TransporterCaller;
  busId: string;
}

interface Request {
  id: string;
  note?: string;
}

/** Locks the buses that it reads, and decides a correction. It may also close flags. */
type Decide = (tx: Queries, evaluation: Evaluation, author: Author) => Promise<CorrectionRuling>;

async function dateOfTrip({ db }: Queries, tripId: string): Promise<string | undefined> {
  return (await db.select({ date: trips.date }).from(trips).where(eq(trips.id, tripId)))[0]?.date;
}

function close(
  tx: Queries,
  open: { id: string }[],
  { now, by }: Author,
  why: Finding,
): Promise<unknown> {
  const ids = open.map(({ id }) => id);
  return closeFlags(tx, ids, { at: toInstant(now), by, why });
}

@Injectable()
export class CorrectionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly evaluator: Evaluator,
    private readonly hints: Hints,
  ) {}

  async resolve({ caller, busId: named }: Sender, request: Resolution): Promise<void> {
    const { schoolId, busId } = await schoolOfBus(this.database, named);
    await this.store(caller, schoolId, request, async (tx, { school, days: [today] }, author) => {
      const busIds = [
        busId,
        ...today.facts.buses.flatMap(({ id }) => (id === request.otherBusId ? id : [])),
      ];
      await lockBuses(tx, busIds);
      const flag = await readFlag(tx, schoolId, request.flagId);
      if (flag?.busId !== busId) return { refused: 'flag_changed' };
      const excerpt = await excerptOfBuses(tx, school, {
        busIds,
        date: flag.date,
        childIds: flag.childId ? [flag.childId] : [],
      });
      const ruling = applyResolution(excerpt, flag, request, author);
      await close(tx, [flag], author, request.finding);
      return ruling;
    });
  }

  reopen(sender: Sender, request: Reopening): Promise<void> {
    return this.storeOnBus(sender, reopenResolution, request, async (tx, schoolId) => {
      const isNamed = and(
        eq(corrections.schoolId, schoolId),
        eq(corrections.id, request.resolutionId),
      );
      return (
        await tx.db.select({ date: corrections.date }).from(corrections).where(isNamed).limit(1)
      )[0]?.date;
    });
  }

  correct(sender: Sender, request: CorrectRide): Promise<void> {
    return this.storeOnBus(sender, correctRide, request, async () => request.date, request.riderId);
  }

  match(sender: Sender, request: MatchGuest): Promise<void> {
    return this.storeOnBus(
      sender,
      matchGuest,
      request,
      (tx) => dateOfTrip(tx, request.tripId),
      request.childId,
    );
  }

  voidTrip(sender: Sender, request: VoidTrip): Promise<void> {
    return this.storeOnBus(sender, voidTrip, request, (tx) => dateOfTrip(tx, request.tripId));
  }

  closePaperwork(
    caller: TransporterCaller,
    schoolId: string,
    request: ClosePaperwork,
  ): Promise<void> {
    return this.store(caller, schoolId, request, async (tx, _evaluation, author) => {
      const open = await readFlags(
        tx,
        isOpenAt(schoolId, eq(flags.level, 'paperwork'), lte(flags.openedAt, request.openedBy)),
      );
      await lockBuses(tx, uniq(open.map(({ busId }) => busId)));
      await close(tx, open, author, 'not_followed_up');
      return { ...noAmendment(null), lines: open.map((flag) => notFollowedUp(flag, null, author)) };
    });
  }

  noBuses(caller: TransporterCaller, schoolId: string, request: NoBuses): Promise<void> {
    return this.store(caller, schoolId, request, async (tx, { days: [today] }, author) => {
      const line = noBusesLine(today, request.date, author);
      if (!line) return { refused: 'flag_changed' };
      await lockBuses(tx, [line.busId]);
      return { ...noAmendment(null), lines: [line] };
    });
  }

  private async storeOnBus<Asked extends Request>(
    { caller, busId: named }: Sender,
    rule: CorrectionRule<Asked>,
    request: Asked,
    dateOf: (tx: Queries, schoolId: string) => Promise<string | undefined>,
    childId?: string | null,
  ): Promise<void> {
    const { schoolId, ...bus } = await schoolOfBus(this.database, named);
    await this.store(caller, schoolId, request, async (tx, { school, days: [today] }, author) => {
      const busIds = [bus.busId];
      await lockBuses(tx, busIds);
      const date = (await dateOf(tx, schoolId)) ?? school.today;
      const excerpt = await excerptOfBuses(tx, school, {
        busIds,
        date,
        childIds: childId ? [childId] : [],
      });
      return rule({ ...excerpt, bus, day: today }, request, author);
    });
  }

  /** Decides and stores under one lock, so that no mark or colleague comes between the two. */
  private async store(
    { transporterId }: TransporterCaller,
    named: string,
    { id, note }: Request,
    decide: Decide,
  ): Promise<void> {
    const evaluation = await this.evaluator.evaluate(named);
    const schoolId = evaluation.school.id;
    const lines = await this.database.holding('school', schoolId, async (tx) => {
      await tx.keepToIndexes();
      if (await isStored(tx, schoolId, id)) return [];
      const now = this.clock.now();
      const ruling = await decide(tx, evaluation, {
        id,
        note,
        by: transporterId,
        now,
        newId: () => timeOrderedId(),
      });
      if ('refused' in ruling) throw new ApiError(ruling.refused);
      await raiseVersions(tx, uniq(ruling.lines.map(({ busId }) => busId)));
      await addLines(tx, { schoolId, transporterId }, ruling.lines);
      await amendTrip(tx, ruling, now);
      if (ruling.tripId && ruling.voidedAt) await takeBackExplanations(tx, ruling.tripId);
      return ruling.lines;
    });
    this.hints.busesChanged(
      schoolId,
      lines.map(({ busId }) => busId),
    );
    this.evaluator.evaluateSoon(schoolId, uniq(lines.map(({ date }) => date)));
  }
}
