import type { GateChild, GateList, Student } from '@school-transport/types';
import { hasBoarded } from '../child-state';
import { byName } from '../names';
import { hasLeftSchool, recordedOf, type Progress } from './progress';
import { rideOn, type Schedule } from './ride-on';

export type NamedSchedule = Schedule & Pick<Student, 'name' | 'classSection'>;

function atGate(child: NamedSchedule, progress: Progress): GateChild | [] {
  const { studentId: id, name, classSection } = child;
  const { today } = progress;
  const ride = rideOn(child, { date: today, direction: 'from_school', at: Infinity });
  const { stop } = ride;
  if (!stop || recordedOf(progress, id, 'from_school').length > 0) return [];
  const rodeIn = recordedOf(progress, id, 'to_school').some(({ status }) => hasBoarded(status));
  if (ride.reason?.kind === 'absent' && !rodeIn) return [];
  const planned = ride.reason?.kind === 'absent' ? null : ride.reason;
  return {
    id,
    name,
    classSection,
    busNumber: stop.busNumber,
    hasBusLeft: hasLeftSchool(progress, stop.busId),
    plan: planned && {
      id: planned.id,
      reason: planned.kind,
      isTodayOnly: planned.firstDay === planned.lastDay,
    },
  };
}

export function gateListOf(children: readonly NamedSchedule[], progress: Progress): GateList {
  const due = children.flatMap((child) => atGate(child, progress));
  return { today: progress.today, children: due.sort(byName) };
}
