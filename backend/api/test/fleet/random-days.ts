import {
  childGroupSchema,
  explanationSchema,
  type Action,
  type Correction,
  type Flag,
} from '@school-transport/types';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import type { Backend } from '../contract/backends';
import { World } from '../contract/world';

const LISTS = [['Asha', 'Ben', 'Chen'], ['Dev', 'Eli', 'Fay'], ['Gus']];
const WAITS = [1, 20, 200, 500, 900, 1440, 4000];

const KINDS = {
  start: 4,
  end: 3,
  run: 3,
  board: 3,
  drop: 2,
  explain: 4,
  guest: 2,
  undo: 1,
  cancel: 1,
  resume: 1,
  wait: 3,
  move: 2,
  remove: 1,
  reopen: 2,
  resolve: 3,
  correct: 3,
  match: 3,
  void: 1,
  paperwork: 1,
};

/** Something that happens. Its numbers choose among whatever there is at that moment. */
export const stepArbitrary = fc.record({
  kind: fc.oneof(
    ...Object.entries(KINDS).map(([kind, weight]) => ({
      weight,
      arbitrary: fc.constant(kind as keyof typeof KINDS),
    })),
  ),
  a: fc.nat(839),
  b: fc.nat(839),
  c: fc.nat(839),
});
export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const pick = <Item>(items: readonly Item[], n: number) => items[n % items.length];

/** A school of three buses on one backend. Two with the same `prefix` make up the same ids. */
export async function playableSchool(backend: Backend, prefix: string) {
  const world = new World(backend);
  const school = await world.school({ name: 'Hill', code: prefix });
  const buses: {
    id: string;
    line: Awaited<ReturnType<World['driver']>>['line'];
    trip?: string;
    taps: string[];
  }[] = [];
  const children: { id: string; busId: string }[] = [];
  const labels = new Map([[school.id, 'school']]);
  for (const [index, names] of LISTS.entries()) {
    const bus = await world.bus(school, { number: `${index + 1}`, names });
    buses.push({ id: bus.id, line: (await world.driver(bus)).line, taps: [] });
    children.push(...bus.childIds.map((id) => ({ id, busId: bus.id })));
    labels.set(bus.id, `bus ${bus.number}`);
    bus.childIds.forEach((id, seat) => labels.set(id, names[seat]!));
  }
  const { api, keychain } = await world.transporter(school);
  const guests: { guestId: string; tripId: string; busId: string }[] = [];
  let made = 0;
  const newId = () => `${prefix}-0000-4000-8000-${String(++made).padStart(12, '0')}`;

  /** From then the server holds back a change of roster, which the fake's seeder does not. */
  async function isHomeTime() {
    const { running, ended } = (await api.today.read(school.id)).buses.from_school;
    return running.length + ended.length > 0;
  }

  async function play({ kind, a, b, c }: Step): Promise<unknown> {
    const bus = pick(buses, a)!;
    const { line, trip = '' } = bus;
    const own = children.filter(({ busId }) => busId === bus.id).map(({ id }) => id);
    const aboard = [...own, ...guests.filter((it) => it.tripId === trip).map((it) => it.guestId)];
    const some = aboard.filter((_, seat) => (b >> seat) % 4 !== 0);
    const child = pick(children, b)!;
    const send = (...actions: Action[]) => {
      const sent = actions.map((action) => ({ ...action, id: newId() }));
      bus.taps.push(...sent.map(({ id }) => id));
      return line.sendActions(bus.trip ?? '', sent);
    };
    const start = async () => {
      const direction = c % 2 ? 'to_school' : 'from_school';
      await line.startTrip(direction, { id: (bus.trip = newId()), at: world.at() });
    };
    const steps: Record<Step['kind'], () => unknown> = {
      start,
      end: () => line.endTrip(trip, b % 4 !== 0),
      async run() {
        await start();
        await send(...some.flatMap((id) => [world.mark(id), world.mark(id, 'dropped')]));
        await line.endTrip(bus.trip!, true);
      },
      board: () => send(...some.map((id) => world.mark(id))),
      drop: () => send(...some.map((id) => world.mark(id, 'dropped'))),
      explain: () =>
        send(world.explain(pick(aboard, b) ?? child.id, pick(explanationSchema.options, c)!)),
      async guest() {
        await send(world.guest(`Guest ${made}`));
        guests.push({ guestId: bus.taps.at(-1)!, tripId: trip, busId: bus.id });
      },
      undo: () => send(world.undo({ id: pick(bus.taps.slice(-3), b) ?? newId() })),
      cancel: () => line.cancelTrip(trip),
      resume: () => line.resumeTrip(trip),
      wait: () => undefined,
      async move() {
        if (!child.busId || child.busId === bus.id || (await isHomeTime())) return;
        await backend.moveChild(child.id, child.busId, bus.id);
        child.busId = bus.id;
      },
      async remove() {
        if (await isHomeTime()) return;
        if (child.busId) await backend.removeChild(child.id, child.busId);
        child.busId = '';
      },
      async reopen() {
        const { corrections } = await api.today.read(school.id);
        const it = pick(
          corrections.filter(({ reopenable }) => reopenable),
          a,
        );
        if (it) await api.today.reopen(it.busId, { ...it, id: newId(), resolutionId: it.id });
      },
      async resolve() {
        const flag = pick(inOrder((await api.today.read(school.id)).flags), a);
        const finding = flag && pick(flag.findings, c);
        if (!finding) return;
        const other = { otherBusId: pick(buses, b)!.id, dropped: b % 2 === 0 };
        await api.today.resolve(flag.busId, { id: newId(), flagId: flag.id, finding, ...other });
      },
      async correct() {
        const { days } = await api.today.history(school.id, child.id);
        const ride = pick(
          days.flatMap(({ rides }) => rides),
          a,
        );
        const status = ride && pick(ride.choices, c)?.status;
        if (status)
          await api.today.correct(ride.busId, { ...ride, id: newId(), was: ride.status, status });
      },
      void: () => api.today.voidTrip(bus.id, { id: newId(), tripId: bus.trip ?? newId() }),
      paperwork: () => api.today.closePaperwork(school.id, { id: newId(), openedBy: world.at() }),
      async match() {
        const guest = pick(guests, a);
        const childId = c % 4 ? child.id : null;
        if (guest) await api.today.matchGuest(guest.busId, { ...guest, id: newId(), childId });
      },
    };
    try {
      await steps[kind]();
      return 'done';
    } catch (error) {
      return (error as { code: string }).code;
    }
  }

  /** Flags that tie are listed by ids, which each backend makes up for itself. */
  function inOrder(flags: Flag[]) {
    const keyOf = ({ kind, date, busNumber, direction, tripId, children }: Flag) =>
      [kind, date, busNumber, direction, tripId, children[0]?.name].join();
    return sortBy(
      flags.map((flag) => ({ ...flag, key: keyOf(flag) })),
      ['key'],
    );
  }

  /** Without what each backend makes up for itself. */
  function comparable(value: unknown): unknown {
    const text = JSON.stringify(value, (key, item) => {
      if (key === 'flags') return inOrder(item).map(({ id, ...flag }) => flag);
      if (key === 'corrections')
        return item.map((it: Correction) =>
          it.finding === 'not_followed_up' ? it.childCount : it,
        );
      return ['sessionId', 'school', 'lastHeardAt', 'by', 'records'].includes(key)
        ? undefined
        : item;
    });
    return JSON.parse(text.replace(/[\da-f]{8}-[\da-f-]{27}/g, (id) => labels.get(id) ?? id));
  }

  return {
    schoolId: school.id,
    token: () => keychain.tokens!.accessToken,
    play,
    today: async () => comparable(await api.today.read(school.id)),
    async everythingElse({ a, b }: Step) {
      return comparable({
        buses: await api.fleet.buses(school.id),
        roster: await api.fleet.roster(pick(buses, a)!.id),
        names: await api.today.names(school.id, pick(childGroupSchema.options, b)!),
        history: await api.today.history(school.id, pick(children, b)!.id),
        found: await api.fleet.findChildren('a'),
      });
    },
  };
}

/** Every step takes a moment, so that no two things tie. */
export function minutesOf({ kind, a }: Step): number {
  return kind === 'wait' ? pick(WAITS, a)! : 1;
}
