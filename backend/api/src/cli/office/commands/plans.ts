import { describePlan } from '@school-transport/rules';
import type { OfficePlan, OfficePlanRequest } from '@school-transport/types';
import { OfficeRefusal } from '../office-connection';
import { alignColumns } from '../terminal';
import { connect, show, type OfficeOptions } from './shared';

interface PlanOptions extends OfficeOptions {
  school: string;
  student?: string;
}

type NewPlan = PlanOptions &
  Omit<OfficePlanRequest, 'studentId' | 'days'> & { student: string; days?: string };

function describe(plan: OfficePlan): string {
  return `${plan.externalId} ${plan.studentName}: ${describePlan(plan)}`;
}

function warningLines(warnings: string[]): string[] {
  return warnings.map((warning) => `Warning: ${warning}`);
}

function withChoice(cause: unknown): never {
  if (!(cause instanceof OfficeRefusal) || cause.code !== 'plan_overlaps') throw cause;
  const choice =
    'Nothing was saved. Choose which stands on those days: --on-overlap new, or --on-overlap old.';
  throw new Error(`${cause.message}\n${choice}`, { cause });
}

export async function addPlan(options: NewPlan): Promise<void> {
  const { school, student: studentId, from, to, direction, reason, bus, stop, onOverlap } = options;
  const days = options.days
    ?.toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean) as OfficePlanRequest['days'];
  const request = { studentId, from, to, days, direction, reason, bus, stop, onOverlap };
  const { plan, warnings } = await connect(options).addPlan(school, request).catch(withChoice);
  show(options, { ...plan, warnings }, [
    `Planned for ${describe(plan)}.`,
    `Its id is ${plan.id}.`,
    ...warningLines(warnings),
  ]);
}

export async function listPlans(options: PlanOptions): Promise<void> {
  const { plans } = await connect(options).plans(options.school, options.student);
  const rows = plans.map((plan) => [
    plan.id,
    plan.externalId,
    plan.studentName,
    describePlan(plan),
    plan.madeBy,
  ]);
  const table = alignColumns([['Id', 'Student', 'Name', 'Plan', 'Made by'], ...rows]);
  show(options, plans, rows.length > 0 ? table : ['No plans for today or later.']);
}

export async function removePlan(id: string, options: PlanOptions): Promise<void> {
  const reply = await connect(options).endPlan(options.school, id);
  show(options, reply, ['The plan has ended. Past days keep it.', ...warningLines(reply.warnings)]);
}
