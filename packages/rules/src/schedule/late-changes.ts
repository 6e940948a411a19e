import type { BusStop, LateChange, Plan } from '@school-transport/types';
import { pick } from 'es-toolkit';
import { boardingHome, hasLeftSchool, planForToday, tripOf, type Editor } from './progress';
import { isSameStop, rideOn, type PlannedRide, type Schedule } from './ride-on';

/** A new plan was meant for today. An import, or the end of a plan, may be meant for later days. */
export type ChangeKind = 'new_plan' | 'ended_plan' | 'import';

function busStop(stop: BusStop | null): BusStop | null {
  return stop && pick(stop, ['busId', 'busNumber', 'stopName', 'stopOrder']);
}

function rideHome(schedule: Schedule, { progress }: Editor): PlannedRide {
  return rideOn(schedule, { date: progress.today, direction: 'from_school', at: Infinity });
}

function keep(
  schedule: Schedule,
  editor: Editor,
  stop: BusStop | null,
  lateChange: LateChange | null,
): Plan[] {
  const kept = { kind: 'kept', direction: 'from_school', stop: busStop(stop), lateChange } as const;
  return [planForToday(schedule, editor, kept)];
}

function holdStop(before: Schedule, after: Schedule, editor: Editor, kind: ChangeKind): Plan[] {
  const { progress } = editor;
  const [was, wanted] = [rideHome(before, editor).stop, rideHome(after, editor).stop];
  const boarding = boardingHome(progress, after.studentId);
  const isOnWantedBus =
    boarding && boarding.busId === wanted?.busId && boarding.busId !== was?.busId;
  const isLate = boarding ? !isOnWantedBus : hasLeftSchool(progress, wanted?.busId);
  if (!isLate || (kind === 'import' && !was)) return [];

  const isOver = boarding ? boarding.status === 'dropped' : hasLeftSchool(progress, was?.busId);
  if (kind === 'new_plan' || !isOver) {
    const cause = boarding ? 'boarded' : 'bus_left';
    return keep(after, editor, was, { cause, wanted: busStop(wanted), reason: null });
  }
  // Nobody need be told, but a bus that has yet to end must not look for the child.
  const isHarmless =
    !wanted || tripOf(progress, wanted.busId, 'from_school')?.state === 'completed';
  return kind === 'import' && isHarmless ? [] : keep(after, editor, was, null);
}

function holdReason(before: Schedule, after: Schedule, editor: Editor): Plan[] {
  const { progress } = editor;
  const [was, { reason, stop }] = [rideHome(before, editor), rideHome(after, editor)];
  const boarding = boardingHome(progress, after.studentId);
  if (!reason) {
    // Ending a club does not take back today's. Ending a plan for today alone does.
    const isDone = !boarding && hasLeftSchool(progress, (stop ?? was.stop)?.busId);
    if (!was.reason || !isDone || was.reason.firstDay === was.reason.lastDay) return [];
    const todays = pick(was.reason, ['kind', 'direction', 'stop', 'madeBy', 'madeAt']);
    return [planForToday(after, editor, todays)];
  }
  const isNew = !before.plans.some(({ id }) => id === reason.id) && reason.kind !== 'absent';
  if (!isNew || !boarding) return [];
  if (boarding.status === 'dropped' && reason.lastDay !== progress.today) return [];
  return keep(after, editor, stop, { cause: 'boarded', wanted: null, reason: reason.kind });
}

/**
 * The plans that keep today's ride home as it was, if a change came after the child had boarded or
 * the new bus had left. One with `lateChange` raises a flag.
 */
export function holdLateChange(
  before: Schedule,
  after: Schedule,
  editor: Editor,
  kind: ChangeKind,
): Plan[] {
  const isMoved = !isSameStop(rideHome(before, editor).stop, rideHome(after, editor).stop);
  return [
    ...(isMoved ? holdStop(before, after, editor, kind) : []),
    ...holdReason(before, after, editor),
  ];
}
