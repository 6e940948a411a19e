import type { ChildStatus, Direction, ErrorCode, Plan, TripState } from '@school-transport/types';
import { hasBoarded } from '../child-state';
import type { Schedule } from './ride-on';

export interface TripProgress {
  busId: string;
  direction: Direction;
  state: TripState;
  hasDrop: boolean;
}

/** What the drivers have recorded of one child on one of today's trips. */
export interface ChildProgress {
  busId: string;
  direction: Direction;
  status: ChildStatus;
}

/** How far a school's day has got. Cancelled trips are left out. */
export interface Progress {
  today: string;
  trips: TripProgress[];
  /** By student id. */
  children: ReadonlyMap<string, ChildProgress[]>;
}

/** Who is changing a schedule, and when. */
export interface Editor {
  progress: Progress;
  by: string;
  now: string;
  newId: () => string;
}

/** What to store, and what to tell the person who asked. */
export interface PlanChange {
  added: Plan[];
  endedIds: string[];
  warnings: string[];
}

export const NO_CHANGE: PlanChange = { added: [], endedIds: [], warnings: [] };

export interface PlanRefusal {
  refused: ErrorCode;
  message?: string;
}

export function tripOf(
  { trips }: Progress,
  busId: string | undefined,
  direction: Direction,
): TripProgress | undefined {
  return trips.find((trip) => trip.busId === busId && trip.direction === direction);
}

/** A bus is known to have left the school once it has dropped someone, or has ended. */
export function hasLeftSchool(progress: Progress, busId: string | undefined): boolean {
  const trip = tripOf(progress, busId, 'from_school');
  return trip !== undefined && (trip.hasDrop || trip.state === 'completed');
}

export function recordedOf(
  { children }: Progress,
  studentId: string,
  direction: Direction,
): ChildProgress[] {
  return (children.get(studentId) ?? []).filter(
    (it) => it.direction === direction && it.status !== 'not_marked',
  );
}

/** The bus home that has the child, or has had them. One that has handed them on does not count. */
export function boardingHome(progress: Progress, studentId: string): ChildProgress | undefined {
  return recordedOf(progress, studentId, 'from_school').find(
    ({ status }) => hasBoarded(status) && status !== 'transferred' && status !== 'returned',
  );
}

/** A plan for today alone that stands above the child's others. */
export function planForToday(
  { studentId, plans }: Schedule,
  { progress, by, now, newId }: Editor,
  fields: Pick<Plan, 'kind' | 'direction' | 'stop'> & Partial<Plan>,
): Plan {
  return {
    id: newId(),
    studentId,
    firstDay: progress.today,
    lastDay: progress.today,
    weekdays: null,
    lateChange: null,
    rank: Math.max(0, ...plans.map(({ rank }) => rank)) + 1,
    madeBy: by,
    madeAt: now,
    endedBy: null,
    endedAt: null,
    ...fields,
  };
}
