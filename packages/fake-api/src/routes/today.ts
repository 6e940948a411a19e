import {
  correctionsShown,
  flagDetail,
  flagView,
  historyOf,
  leavesUnaccounted,
  levelCounts,
  namesOf,
  pageOf,
  ridesOfGroup,
  todayOf,
  toInstant,
} from '@school-transport/rules';
import {
  flagQuerySchema,
  FLAGS_PER_PAGE,
  groupQuerySchema,
  MOST_URGENT_NAMED,
  type ChildHistory,
  type FlagCounts,
  type FlagDetail,
  type FlagPage,
  type GroupNames,
  type Today,
} from '@school-transport/types';
import { linkedSchool, transporterSession, type Call, type Route } from '../access';
import { evaluate, storedFlag, type Evaluation } from '../evaluator';
import { refuse, valid } from '../refusal';
import type { FakeFlag } from '../state';

function namedSchool(call: Call): Evaluation {
  return evaluate(call.state, linkedSchool(call, call.ids[0]));
}

function namedFlag(call: Call): FakeFlag {
  const school = linkedSchool(call, call.ids[0]);
  return (
    call.state.flags.find((flag) => flag.school === school && flag.id === call.ids[1]) ??
    refuse('unknown_flag')
  );
}

function today(call: Call): Today {
  const { fleet, excerpt, corrections } = namedSchool(call);
  const missing = excerpt.open
    .filter(leavesUnaccounted)
    .map(({ childId, riderId }) => childId ?? riderId);
  return todayOf(fleet.school, fleet.days, {
    levels: levelCounts(fleet.flagCounts),
    unaccounted: new Set(missing).size,
    flags: excerpt.open.slice(0, FLAGS_PER_PAGE).map((flag) => flagView(flag, excerpt)),
    corrections: correctionsShown(corrections),
  });
}

function names(call: Call): GroupNames {
  const { fleet, excerpt } = namedSchool(call);
  const { group, offset = 0 } = valid(groupQuerySchema, call.input);
  return namesOf(ridesOfGroup(fleet.days, group), offset, excerpt.children, excerpt.open);
}

function history(call: Call): ChildHistory {
  const { fleet, excerpt } = namedSchool(call);
  const id = call.ids[1] ?? '';
  const guest = excerpt.children.has(id)
    ? undefined
    : excerpt.trips.flatMap(({ riders }) => riders).find((rider) => rider.id === id);
  return historyOf(fleet, excerpt, guest?.matchedTo ?? id) ?? refuse('unknown_child');
}

function flags(call: Call): FlagPage {
  const { excerpt } = namedSchool(call);
  const { level, busId, offset = 0 } = valid(flagQuerySchema, call.input ?? {});
  const all = excerpt.open.filter(
    (it) => it.level === (level ?? it.level) && it.busId === (busId ?? it.busId),
  );
  const page = all.slice(offset, offset + FLAGS_PER_PAGE).map((flag) => flagView(flag, excerpt));
  return pageOf(page, offset, all.length);
}

function flag(call: Call): FlagDetail {
  const { excerpt } = namedSchool(call);
  const shown = flagView(storedFlag(namedFlag(call)), excerpt);
  return flagDetail(
    shown,
    excerpt.trips.filter(
      ({ date, direction }) => date === shown.date && direction === shown.direction,
    ),
  );
}

function acknowledge(call: Call): void {
  const named = namedFlag(call);
  const troubleOf = ({ id, level, kind, busId, date, direction }: FakeFlag): string =>
    level === 'act_now' ? [kind, busId, date, direction].join() : id;
  const taken = { at: toInstant(call.state.now()), by: transporterSession(call).user.email };
  for (const each of named.closed ? [] : call.state.flags) {
    if (!each.closed && troubleOf(each) === troubleOf(named)) each.acknowledged ??= taken;
  }
}

function flagCounts(call: Call): FlagCounts {
  return transporterSession(call).user.schools.map((school) => {
    const { fleet, excerpt } = evaluate(call.state, school);
    const untaken = excerpt.open.filter(
      ({ level, acknowledged }) => level === 'act_now' && !acknowledged,
    );
    const urgent = untaken.slice(0, MOST_URGENT_NAMED).map((each) => flagView(each, excerpt));
    return {
      schoolId: school.id,
      levels: levelCounts(fleet.flagCounts),
      unacknowledged: untaken.length,
      urgent: urgent.map(({ id, kind, busNumber, children }) => ({
        id,
        kind,
        busNumber,
        name: children[0]?.name ?? null,
      })),
    };
  });
}

export const todayRoutes = {
  today: ['GET /schools/:id/today', today],
  groupNames: ['GET /schools/:id/today/names', names],
  history: ['GET /schools/:id/children/:id/history', history],
  flags: ['GET /schools/:id/flags', flags],
  flag: ['GET /schools/:id/flags/:id', flag],
  acknowledge: ['POST /schools/:id/flags/:id/acknowledge', acknowledge],
  flagCounts: ['GET /flag-counts', flagCounts],
} satisfies Record<string, Route>;
