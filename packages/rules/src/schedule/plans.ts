import type { BusStop, Days, Direction, Plan, PlanDays, PlanReason } from '@school-transport/types';
import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { searchKey } from '../names';
import { addDays } from '../school-day';
import { firstSharedDay, firstWeekOf, WEEKDAYS } from './days';
import { holdLateChange, type ChangeKind } from './late-changes';
import { describeDay, describeLateChange, describePlan } from './plan-words';
import {
  boardingHome,
  hasLeftSchool,
  NO_CHANGE,
  planForToday,
  type Editor,
  type PlanChange,
  type PlanRefusal,
  type Progress,
} from './progress';
import { rideOn, type Schedule } from './ride-on';
import { servedStop, type SeatedBus } from './seats';

const MAX_PLANS_OF_CHILD = 100;
const MAX_DAYS_AHEAD = 730;

/** A stop that a bus does not usually make comes after those that it does. */
export const EXTRA_STOP_ORDER = 10_000;

export type PlanDraft = PlanDays & { id: string } & ({ reason: PlanReason } | { stop: BusStop });

function invalid(message: string): PlanRefusal {
  return { refused: 'invalid_request', message };
}

/** Days that are past are left out, since no plan changes them. */
export function daysOfPlan({ from, to, days }: PlanDays, today: string): Days | PlanRefusal {
  const lastDay = to ?? (days ? null : from);
  if (lastDay && lastDay < from) {
    return invalid(`The last day, ${lastDay}, is before the first day, ${from}.`);
  }
  if (lastDay && lastDay < today)
    return invalid(`${lastDay} is past. A plan is for today or later.`);
  if (from > addDays(today, MAX_DAYS_AHEAD)) return invalid(`${from} is over two years away.`);
  const weekdays = days ? WEEKDAYS.filter((day) => days.includes(day)) : null;
  const covered = { firstDay: from < today ? today : from, lastDay, weekdays };
  if (firstWeekOf(covered, today).length > 0) return covered;
  return invalid(`None of those weekdays falls between ${covered.firstDay} and ${lastDay}.`);
}

/** The plans that people made, of today and the days to come. */
export function comingPlans<Listed extends Plan>(
  plans: readonly Listed[],
  today: string,
): Listed[] {
  const coming = plans.filter(
    ({ kind, endedAt, lastDay }) => kind !== 'kept' && !endedAt && (lastDay ?? today) >= today,
  );
  return sortBy(coming, ['firstDay', 'madeAt', 'rank']);
}

/** The first day on which both plans speak of the same ride. */
export function firstOverlap(a: Plan, b: Plan, today: string): string | undefined {
  const sharesWay = !a.direction || !b.direction || a.direction === b.direction;
  return sharesWay ? firstSharedDay(a, b, today) : undefined;
}

/** The first day that a new plan can still change. */
export function nextDayOf(schedule: Schedule, progress: Progress): string {
  const { today } = progress;
  const { stop } = rideOn(schedule, { date: today, direction: 'from_school', at: Infinity });
  const isOver = boardingHome(progress, schedule.studentId) ?? hasLeftSchool(progress, stop?.busId);
  return isOver ? addDays(today, 1) : today;
}

/** Every bus whose board may show the child. */
export function busesOf({ rides, plans }: Schedule): string[] {
  return uniq([...rides, ...plans.flatMap(({ stop }) => stop ?? [])].map(({ busId }) => busId));
}

function lateWarnings(plans: readonly Plan[]): string[] {
  return plans.flatMap(({ lateChange }) => (lateChange ? describeLateChange(lateChange) : []));
}

/** A change that was made `at` is sent again. Its reply may have been lost, so it warns again. */
export function repeatedChange({ plans }: Schedule, at: string | null, today: string): PlanChange {
  const madeWithIt = plans.filter(({ madeAt, lastDay }) => madeAt === at && lastDay === today);
  return { ...NO_CHANGE, warnings: lateWarnings(madeWithIt) };
}

function changeOf(
  before: Schedule,
  plans: Plan[],
  editor: Editor,
  kind: ChangeKind,
): Omit<PlanChange, 'endedIds'> {
  const added = holdLateChange(before, { ...before, plans }, editor, kind);
  return { added, warnings: lateWarnings(added) };
}

export function addPlan(
  schedule: Schedule,
  draft: PlanDraft,
  editor: Editor,
): PlanChange | PlanRefusal {
  const { today } = editor.progress;
  const days = daysOfPlan(draft, today);
  if ('refused' in days) return days;
  const kind = 'reason' in draft ? draft.reason : 'assigned';
  const isAtSchool = kind === 'collected' || kind === 'staying';
  if (isAtSchool && draft.direction === 'to_school') {
    return invalid('Collected and Staying are for the ride home. For the morning, use Absent.');
  }
  const coming = comingPlans(schedule.plans, today);
  if (coming.length >= MAX_PLANS_OF_CHILD) {
    return invalid(`A child can have ${MAX_PLANS_OF_CHILD} plans. End some first.`);
  }

  const direction = isAtSchool ? 'from_school' : (draft.direction ?? null);
  const stop = 'stop' in draft ? draft.stop : null;
  const plan = planForToday(schedule, editor, { id: draft.id, kind, direction, stop, ...days });
  const overlapped = coming.filter((it) => it.kind !== 'moved' && firstOverlap(plan, it, today));
  if (overlapped.length > 0 && !draft.onOverlap) {
    const named = overlapped.map((it) => `"${describePlan(it)}" (${it.madeBy})`).join(' and ');
    const day = describeDay(
      overlapped.map((it) => firstOverlap(plan, it, today)).sort()[0] ?? today,
    );
    return { refused: 'plan_overlaps', message: `This overlaps ${named}, first on ${day}.` };
  }
  if (draft.onOverlap === 'old')
    plan.rank = Math.min(0, ...schedule.plans.map(({ rank }) => rank)) - 1;
  const { added, warnings } = changeOf(schedule, [...schedule.plans, plan], editor, 'new_plan');
  return { added: [plan, ...added], endedIds: [], warnings };
}

/** Ending a plan that is already over changes nothing. */
export function endPlan(schedule: Schedule, planId: string, editor: Editor): PlanChange {
  const { today } = editor.progress;
  if (!comingPlans(schedule.plans, today).some(({ id }) => id === planId)) {
    const endedAt = schedule.plans.find(({ id }) => id === planId)?.endedAt ?? null;
    return repeatedChange(schedule, endedAt, today);
  }
  const plans = schedule.plans.map((it) =>
    it.id === planId ? { ...it, endedAt: editor.now } : it,
  );
  return { ...changeOf(schedule, plans, editor, 'ended_plan'), endedIds: [planId] };
}

/** The buses and stops that the roster gives a child on a plan's days. */
export function usualStops(
  { rides }: Schedule,
  days: Days,
  direction: Direction | undefined,
  today: string,
): BusStop[] {
  return rides.filter(
    (ride) =>
      !ride.endedAt &&
      ride.direction === (direction ?? ride.direction) &&
      firstSharedDay(ride, days, today),
  );
}

/** Where the office's plan takes a child. With no stop named, it is the child's own. */
export function assignedStop(
  bus: SeatedBus,
  named: string | undefined,
  own: readonly BusStop[],
  ofBus: readonly Schedule[],
): BusStop | PlanRefusal {
  const names = named
    ? [named]
    : uniqBy(
        own.map(({ stopName }) => stopName),
        searchKey,
      );
  const [wanted] = names;
  if (!wanted) return invalid('The child has no stop of their own on those days. Name the stop.');
  if (names.length > 1) return invalid(`The child uses ${names.join(' and ')}. Name the stop.`);
  const stopName = servedStop(ofBus, bus.id, wanted)?.stopName ?? wanted;
  return { busId: bus.id, busNumber: bus.number, stopName, stopOrder: EXTRA_STOP_ORDER };
}
