import type {
  Bus,
  BusStop,
  Direction,
  MoveOptions,
  MoveRequest,
  MoveRun,
} from '@school-transport/types';
import { sortBy } from 'es-toolkit';
import { byBusNumber, byStopThenName } from '../names';
import type { NamedSchedule } from './gate-list';
import { EXTRA_STOP_ORDER } from './plans';
import {
  NO_CHANGE,
  planForToday,
  recordedOf,
  tripOf,
  type Editor,
  type PlanChange,
  type PlanRefusal,
  type Progress,
} from './progress';
import { rideOn } from './ride-on';
import type { SeatedBus } from './seats';

interface Movable {
  child: NamedSchedule;
  stop: BusStop;
  isAboard: boolean;
}

/** Those who are on the bus or still to board it, and whom nobody has moved already. */
function movable(
  children: readonly NamedSchedule[],
  busId: string,
  direction: Direction,
  progress: Progress,
): Movable[] {
  if (tripOf(progress, busId, direction)?.state === 'completed') return [];
  return children.flatMap((child) => {
    const ride = rideOn(child, { date: progress.today, direction, at: Infinity });
    const recorded = recordedOf(progress, child.studentId, direction);
    const here = recorded.find((it) => it.busId === busId)?.status;
    const isListed = ride.stop?.busId === busId;
    const isElsewhere = recorded.some(
      (it) => it.busId !== busId && ['boarded', 'dropped'].includes(it.status),
    );
    const rodeIn = recordedOf(progress, child.studentId, 'to_school').some(
      (it) => it.status === 'boarded',
    );
    const isExcused = ride.reason !== null && !(ride.reason.kind === 'absent' && rodeIn);
    const isAboard = here === 'on_bus';
    const isDue = here ? isAboard || here === 'transferred' : isListed && !isExcused;
    const isMoved = !isListed && ride.change?.kind === 'moved';
    const stop = ride.stop ?? child.rides.find((it) => it.busId === busId);
    return stop && isDue && !isMoved && !isElsewhere ? { child, stop, isAboard } : [];
  });
}

/** How many each bus expects. */
function loads(
  children: readonly NamedSchedule[],
  date: string,
  direction: Direction,
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const child of children) {
    const { stop, reason } = rideOn(child, { date, direction, at: Infinity });
    if (stop && !reason) counts.set(stop.busId, (counts.get(stop.busId) ?? 0) + 1);
  }
  return counts;
}

/** `usual` is the direction for the time of day. A running trip comes before it. */
export function moveOptionsOf(
  from: SeatedBus,
  school: { buses: readonly Bus[]; children: readonly NamedSchedule[] },
  progress: Progress,
  usual: Direction,
): MoveOptions {
  const { today } = progress;
  const runOf = (direction: Direction): MoveRun => {
    const taken = loads(school.children, today, direction);
    const children = movable(school.children, from.id, direction, progress)
      .map(
        ({
          child: { studentId: id, name, classSection },
          stop: { stopName, stopOrder },
          isAboard,
        }) => ({ id, name, classSection, stopName, stopOrder, isAboard }),
      )
      .sort(byStopThenName);
    const buses = school.buses
      .filter(({ id }) => id !== from.id)
      .map(({ id, number, routeName, capacity }): MoveRun['buses'][number] => {
        const state = tripOf(progress, id, direction)?.state;
        const isEmpty = state === 'completed';
        const freeSeats = capacity - (isEmpty ? 0 : (taken.get(id) ?? 0));
        return {
          id,
          number,
          routeName,
          freeSeats,
          state: state && state !== 'void' ? state : 'not_started',
        };
      })
      .sort(byBusNumber);
    return { direction, children, buses };
  };
  const runs = [runOf('to_school'), runOf('from_school')].filter((run) => run.children.length > 0);
  const place = ({ direction }: MoveRun): number =>
    tripOf(progress, from.id, direction) ? 0 : direction === usual ? 1 : 2;
  return { busNumber: from.number, today, runs: sortBy(runs, [place]) };
}

function notMovedWarnings(children: readonly NamedSchedule[]): string[] {
  const names = children
    .map(({ name }) => name)
    .sort()
    .join(', ');
  return names ? [`Not moved, since they are no longer due on this bus: ${names}.`] : [];
}

/**
 * One plan for each child. Those who have been dropped or moved since the screen was read are left
 * out, so that an emergency is not sent back to be done again.
 */
export function moveChildren(
  request: MoveRequest,
  buses: { from: SeatedBus; to: SeatedBus },
  children: readonly NamedSchedule[],
  editor: Editor,
): PlanChange | PlanRefusal {
  const { direction, childIds } = request;
  const { from, to } = buses;
  // The same request makes the same ids, which is how a repeat is known.
  const planIdOf = (studentId: string): string => request.id.slice(0, 19) + studentId.slice(19);
  const asked = children.filter(({ studentId }) => childIds.includes(studentId));
  const unmoved = asked.filter(
    ({ studentId, plans }) => !plans.some(({ id }) => id === planIdOf(studentId)),
  );
  if (unmoved.length < asked.length) return { ...NO_CHANGE, warnings: notMovedWarnings(unmoved) };
  if (from.id === to.id) return { refused: 'invalid_request', message: 'Choose another bus.' };
  const moving = movable(asked, from.id, direction, editor.progress);
  if (request.date !== editor.progress.today || moving.length === 0)
    return { refused: 'list_changed' };

  const added = moving.map(({ child, stop: { stopName, stopOrder } }) => {
    const stop = {
      busId: to.id,
      busNumber: to.number,
      stopName,
      stopOrder: EXTRA_STOP_ORDER + stopOrder,
    };
    return planForToday(child, editor, {
      id: planIdOf(child.studentId),
      kind: 'moved',
      direction,
      stop,
    });
  });
  const left = asked.filter(({ studentId }) => !added.some((it) => it.studentId === studentId));
  return { added, endedIds: [], warnings: notMovedWarnings(left) };
}
