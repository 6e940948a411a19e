import {
  busesOf,
  childState,
  schoolDay,
  toInstant,
  type ChildProgress,
  type Editor,
  type NamedSchedule,
  type PlanChange,
  type PlanRefusal,
  type Progress,
} from '@school-transport/rules';
import { refuse } from './refusal';
import { publishRosterChange } from './riders';
import type { FakeSchool, FakeState } from './state';
import { fleetOf, childrenOf } from './views';

export function namedSchedules(state: FakeState, school: FakeSchool): NamedSchedule[] {
  return childrenOf(state, school).map(
    ({ studentId, rides, plans, student: { name, classSection } }) => ({
      studentId,
      rides,
      plans,
      name,
      classSection,
    }),
  );
}

export function progressOf(state: FakeState, school: FakeSchool): Progress {
  const today = schoolDay(state.now(), school.utcOffsetMinutes);
  const todays = fleetOf(state, school)
    .flatMap(({ trips }) => trips)
    .filter(({ trip }) => trip.date === today && trip.state !== 'void');
  const children = new Map<string, ChildProgress[]>();
  for (const { trip, riders, marks, matches } of todays) {
    for (const { id } of riders) {
      const { status } = childState(
        trip,
        marks.filter(({ studentId }) => studentId === id),
      );
      const childId = matches?.[id] ?? id;
      children.set(childId, [...(children.get(childId) ?? []), { ...trip, status }]);
    }
  }
  const trips = todays.map(({ trip, marks }) => ({
    ...trip,
    hasDrop: marks.some(({ kind, undone }) => kind === 'dropped' && !undone),
  }));
  return { today, trips, children };
}

export function editorOf(state: FakeState, school: FakeSchool, by: string): Editor {
  return {
    progress: progressOf(state, school),
    by,
    now: toInstant(state.now()),
    newId: () => state.newId(),
  };
}

/** Stores what a rule decided, and gives its warnings. */
export function storePlans(
  state: FakeState,
  { now, by }: Editor,
  change: PlanChange | PlanRefusal,
): string[] {
  if ('refused' in change) return refuse(change.refused, change.message);
  const busIds = new Set<string>();
  for (const child of state.children.values()) {
    const added = change.added.filter(({ studentId }) => studentId === child.studentId);
    const ended = child.plans.filter(({ id }) => change.endedIds.includes(id));
    if (added.length + ended.length === 0) continue;
    for (const plan of ended) Object.assign(plan, { endedAt: now, endedBy: by });
    child.plans.push(...added);
    for (const busId of busesOf(child)) busIds.add(busId);
  }
  for (const bus of state.buses.values()) if (busIds.has(bus.id)) publishRosterChange(state, bus);
  return change.warnings;
}
