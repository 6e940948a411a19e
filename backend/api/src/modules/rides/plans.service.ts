import { Injectable } from '@nestjs/common';
import {
  addPlan,
  assignedStop,
  assignmentWarnings,
  comingPlans,
  daysOfPlan,
  endPlan,
  gateListOf,
  nextDayOf,
  NO_CHANGE,
  repeatedChange,
  searchKey,
  usualStops,
  type PlanChange,
  type Schedule,
} from '@school-transport/rules';
import type {
  AddedPlan,
  Bus,
  ChildPlans,
  GateList,
  OfficePlan,
  OfficePlanRequest,
  PlanRequest,
  PlanWarnings,
} from '@school-transport/types';
import { uniq } from 'es-toolkit';
import { v7 as timeOrderedId } from 'uuid';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { asId } from '../../common/validation';
import { Database } from '../../infra/database/database';
import { PlanWriter, unlessRefused, type PlanContext } from './plan-writer';
import * as stored from '../schedules/plans.repository';
import { readProgress } from './progress.repository';
import { schedulesOfBuses, schedulesOfChildren } from '../schedules/schedules.repository';
import { schoolToday } from '../schedules/school-today';

export interface Planner {
  schoolId: string;
  by: string;
  /** Only the office assigns a bus or a stop, or takes that back. */
  isOffice: boolean;
}

function busKey(number: string): string {
  return searchKey(number).replace(/^bus ?/, '');
}

function busNamed(fleet: Bus[], number: string): Bus {
  const bus =
    fleet.find((it) => it.number === number) ??
    fleet.find((it) => busKey(it.number) === busKey(number));
  if (!bus) throw new ApiError('unknown_bus', `This school has no bus numbered ${number}.`);
  return bus;
}

async function assign(
  { tx, schedules, editor, since }: PlanContext,
  request: OfficePlanRequest & { id: string },
  fleet: Bus[],
): Promise<PlanChange> {
  const schedule = schedules[0] as Schedule;
  const own = usualStops(
    schedule,
    unlessRefused(daysOfPlan(request, since.date)),
    request.direction,
    since.date,
  );
  const [number, ...more] = request.bus ? [request.bus] : uniq(own.map((it) => it.busNumber));
  if (!number || more.length > 0) {
    const cause = number ? 'The child rides more than one bus' : 'The child has no bus';
    throw new ApiError('invalid_request', `${cause} on those days. Name the bus.`);
  }
  const bus = busNamed(fleet, number);
  const ofBus = await schedulesOfBuses(tx, [bus.id], since);
  const stop = unlessRefused(assignedStop(bus, request.stop, own, ofBus));
  const { id, from, to, days, direction, onOverlap } = request;
  return unlessRefused(
    addPlan(schedule, { id, from, to, days, direction, onOverlap, stop }, editor),
  );
}

@Injectable()
export class PlansService {
  constructor(
    private readonly database: Database,
    private readonly writer: PlanWriter,
    private readonly clock: Clock,
  ) {}

  async ofChild(schoolId: string, childId: string): Promise<ChildPlans> {
    const id = await this.studentId(schoolId, 'id', childId);
    const since = await schoolToday(this.database, schoolId, this.clock.now());
    const [schedule] = (await schedulesOfChildren(this.database, [id], since)) as [Schedule];
    const progress = await readProgress(this.database, schoolId, since.date, [id]);
    const plans = comingPlans(schedule.plans, since.date);
    return { today: since.date, plans, nextDay: nextDayOf(schedule, progress) };
  }

  async ofSchool(schoolId: string, externalId?: string): Promise<OfficePlan[]> {
    const id = externalId && (await this.studentId(schoolId, 'externalId', externalId));
    const { date } = await schoolToday(this.database, schoolId, this.clock.now());
    return comingPlans(await stored.plansFrom(this.database, schoolId, date, id), date);
  }

  async gateList(schoolId: string): Promise<GateList> {
    const { date } = await schoolToday(this.database, schoolId, this.clock.now());
    const children = await stored.namedSchedules(this.database, schoolId, { date, at: 'infinity' });
    const ids = children.map(({ studentId }) => studentId);
    return gateListOf(children, await readProgress(this.database, schoolId, date, ids));
  }

  async addReason(planner: Planner, childId: string, request: PlanRequest): Promise<PlanWarnings> {
    const studentId = await this.studentId(planner.schoolId, 'id', childId);
    const warnings = await this.addOnce(
      planner,
      studentId,
      request.id,
      async ({ schedules, editor }) =>
        unlessRefused(addPlan(schedules[0] as Schedule, request, editor)),
    );
    return { warnings };
  }

  async addFromOffice(planner: Planner, request: OfficePlanRequest): Promise<AddedPlan> {
    const { schoolId } = planner;
    const { id = timeOrderedId(), reason } = request;
    const studentId = await this.studentId(schoolId, 'externalId', request.studentId);
    const { warnings } = reason
      ? await this.addReason(planner, studentId, { ...request, id, reason })
      : { warnings: await this.addRide(planner, studentId, { ...request, id }) };
    const plan = (await stored.findPlan(this.database, schoolId, id)) as OfficePlan;
    return { plan, warnings: [...warnings, ...(await this.busWarnings(schoolId, plan))] };
  }

  async end({ schoolId, by, isOffice }: Planner, planId: string): Promise<PlanWarnings> {
    const id = asId(planId);
    const plan = id && (await stored.findPlan(this.database, schoolId, id));
    if (!plan) throw new ApiError('unknown_plan');
    if (plan.kind === 'assigned' && !isOffice) {
      throw new ApiError('wrong_role', "Only the office can change a child's bus or stop.");
    }
    const edit = { schoolId, by, studentIds: [plan.studentId] };
    const warnings = await this.writer.write(edit, async ({ schedules: [schedule], editor }) =>
      schedule ? endPlan(schedule, id, editor) : NO_CHANGE,
    );
    return { warnings };
  }

  /** They are read from what is stored, so a repeated request gets them too. */
  private async busWarnings(schoolId: string, plan: OfficePlan): Promise<string[]> {
    const { database } = this;
    const fleet = await stored.activeBuses(database, schoolId);
    const bus = fleet.find(({ id }) => id === plan.stop?.busId);
    if (!bus) return [];
    const since = await schoolToday(database, schoolId, this.clock.now());
    const schedules = await schedulesOfBuses(database, [bus.id], since);
    return assignmentWarnings(plan, bus, schedules, since.date);
  }

  private async addRide(
    planner: Planner,
    studentId: string,
    request: OfficePlanRequest & { id: string },
  ): Promise<string[]> {
    const { schoolId } = planner;
    const named =
      request.bus && busNamed(await stored.activeBuses(this.database, schoolId), request.bus);
    const rule = async (context: PlanContext): Promise<PlanChange> =>
      assign(context, request, await stored.activeBuses(context.tx, schoolId));
    return this.addOnce(planner, studentId, request.id, rule, named ? named.id : undefined);
  }

  private addOnce(
    { schoolId, by }: Planner,
    studentId: string,
    planId: string,
    rule: (context: PlanContext) => Promise<PlanChange>,
    toBusId?: string,
  ): Promise<string[]> {
    return this.writer.write(
      { schoolId, by, studentIds: [studentId], toBusId },
      async (context) => {
        const { tx, schedules, since } = context;
        const earlier = await stored.findPlan(tx, schoolId, planId);
        if (earlier?.studentId === studentId) {
          return repeatedChange(schedules[0] as Schedule, earlier.madeAt, since.date);
        }
        if (await stored.isPlanStored(tx, planId)) throw new ApiError('conflict');
        if (!(await stored.findStudent(tx, schoolId, 'id', studentId))?.active) {
          throw new ApiError('unknown_child', 'This child is no longer on the roster.');
        }
        return rule(context);
      },
    );
  }

  private async studentId(
    schoolId: string,
    by: 'id' | 'externalId',
    given: string,
  ): Promise<string> {
    const value = by === 'id' ? asId(given) : given;
    const student = value && (await stored.findStudent(this.database, schoolId, by, value));
    if (student) return student.id;
    throw new ApiError(
      'unknown_child',
      by === 'id' ? undefined : `This school has no child with the id ${given}.`,
    );
  }
}
