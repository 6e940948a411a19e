import {
  atOnce,
  byUrgency,
  CORRECTIONS_SHOWN_MS,
  flagChanges,
  isHigher,
  levelOf,
  readDay,
  ridesIn,
  toInstant,
  type ChildExcerpt,
  type CorrectionLine,
  type Days,
  type Excerpt,
  type Fleet,
  type SchoolDay,
  type StoredFlag,
  type WantedFlag,
} from '@school-transport/rules';
import { uniq } from 'es-toolkit';
import { busFacts, dayFacts, excerptOf } from './school-facts';
import type { FakeBus, FakeFlag, FakeSchool, FakeState } from './state';
import { clockedSchool, fleetOf } from './views';

export interface Evaluation {
  fleet: Fleet;
  /** The whole school's, with its open flags most urgent first. */
  excerpt: ChildExcerpt;
  /** The recent corrections, which Today shows. */
  corrections: CorrectionLine[];
}

export function storedFlag({ school, dayLevel, ...flag }: FakeFlag): StoredFlag {
  return flag;
}

function openFlags(state: FakeState, school: FakeSchool): FakeFlag[] {
  return state.flags.filter((flag) => flag.school === school && !flag.closed);
}

function opened(state: FakeState, flag: WantedFlag): FakeFlag {
  const { school, number: busNumber, helpRequests } = state.buses.get(flag.busId) as FakeBus;
  const help = helpRequests.find(({ id }) => flag.kind === 'need_help' && flag.key.endsWith(id));
  const caller = help && {
    driverName: help.driverName ?? null,
    driverPhone: help.driverPhone ?? null,
  };
  const stamp = {
    id: state.newId(),
    openedAt: toInstant(state.now()),
    acknowledged: null,
    closed: null,
  };
  return { ...flag, ...stamp, school, busNumber, caller, dayLevel: flag.level };
}

function storeFlags(state: FakeState, school: FakeSchool, { facts, flags }: SchoolDay): void {
  const open = openFlags(state, school).filter(({ date }) => date === facts.date);
  const changes = flagChanges(open, flags);
  for (const flag of open) {
    const why = changes.closed.find(({ id }) => id === flag.id)?.why;
    if (why) flag.closed = { at: toInstant(facts.now), by: null, why };
    flag.dayLevel = changes.releveled.find(({ id }) => id === flag.id)?.dayLevel ?? flag.dayLevel;
  }
  state.flags.push(...changes.opened.map((flag) => opened(state, flag)));
}

function settleLevels(open: FakeFlag[], excerpt: Excerpt): void {
  const boardings = ridesIn(excerpt).filter(({ standing }) => standing.boarding);
  for (const flag of open) {
    const isSince = boardings.some(
      ({ childId, run }) => childId && childId === flag.childId && run.date > flag.date,
    );
    const level = levelOf(flag.dayLevel, isSince);
    if (isHigher(level, flag.level)) flag.acknowledged = null;
    flag.level = level;
  }
}

/** Brings a school's flags up to date by the rules that the server uses, reading every day anew. */
export function evaluate(state: FakeState, school: FakeSchool): Evaluation {
  const excerpt = excerptOf(state, school);
  const { today, trips, lines } = excerpt;
  const buses = fleetOf(state, school);
  const helped = buses
    .flatMap(({ helpRequests }) => helpRequests)
    .map(({ receivedAt }) => clockedSchool(school, Date.parse(receivedAt)).today);
  const held = buses.flatMap(({ phones }) => [...phones.values()].flatMap((it) => it.held));
  const past = [...trips, ...lines, ...held, ...openFlags(state, school)].map(({ date }) => date);
  const dates = uniq([today, ...past, ...helped]).filter((date) => date <= today);
  const read = dates.map((date) => atOnce(readDay(dayFacts(state, school, excerpt, date))));
  for (const day of read) storeFlags(state, school, day);
  settleLevels(openFlags(state, school), excerpt);
  const open = openFlags(state, school)
    .map(storedFlag)
    .sort((a, b) => byUrgency(a, b) || (a.key < b.key ? -1 : 1));
  return {
    fleet: {
      school: clockedSchool(school, state.now()),
      days: read.filter(({ facts, isOver }) => facts.date === today || !isOver) as unknown as Days,
      buses: buses.map(busFacts),
      flagCounts: open.map(({ busId, level, kind }) => ({ busId, level, kind, count: 1 })),
    },
    excerpt: { ...excerpt, open },
    corrections: lines.filter(({ at }) => state.now() - Date.parse(at) < CORRECTIONS_SHOWN_MS),
  };
}
