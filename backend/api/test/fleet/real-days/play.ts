import type { Action, Flag } from '@school-transport/types';
import { range, sortBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { World } from '../../contract/world';
import { MONDAY_MORNING } from '../../support';
import { clockTime, told, type Dice, type OfficeStep, type Story, type Tap } from './story';
import { trueAnswers } from './transporter';

const MONDAY = '2026-03-02';
const instant = (at: number) => Date.parse(MONDAY_MORNING) + Math.round((at - 450) * 60) * 1000;
const codeOf = (error: { code?: string }) => error.code ?? Promise.reject(error);

/** The story's school on a backend, with its phones and its transporter. */
export async function stage(world: World, story: Story) {
  let now = 0;
  const account: string[] = [];
  const goTo = (at: number) => world.backend.clock.set(instant((now = at)));
  const note = (line: string) => account.push(`${clockTime(now)} ${line}`);
  goTo(5 * 60);
  const school = await world.school();
  const ids = new Map<string, string>();
  const idOf = (key: string = randomUUID()) => ids.get(key) ?? ids.set(key, randomUUID()).get(key)!;
  const busIds: string[] = [];
  const lines = new Map<string, Awaited<ReturnType<World['driver']>>['line']>();
  for (const number of range(story.buses)) {
    const names = story.children.filter(({ bus }) => bus === number).map(({ name }) => name);
    const bus = await world.bus(school, { number: `${number}`, names });
    busIds.push(bus.id);
    names.forEach((name, seat) => ids.set(name, bus.childIds[seat]!));
    for (const phone of 'ab') lines.set(number + phone, (await world.driver(bus)).line);
  }
  const { api } = await world.transporter(school);
  const today = () => api.today.read(school.id);
  const history = (name: string) => api.today.history(school.id, idOf(name));

  function actionOf(tap: Tap, at: string): Action | undefined {
    const id = idOf(tap.key);
    if (tap.type === 'guest') return { id, at, type: 'guest', name: tap.child };
    if (tap.type === 'undo') return { id, at, type: 'undo', markId: idOf(tap.of) };
    if (tap.type !== 'say') return undefined;
    const studentId = idOf(tap.asGuest ?? tap.child);
    return tap.what === 'boarded' || tap.what === 'dropped'
      ? { id, at, type: 'mark', studentId, kind: tap.what }
      : { id, at, type: 'explain', studentId, explanation: tap.what };
  }

  async function call(tap: Tap): Promise<unknown> {
    const line = lines.get(tap.phone)!;
    const at = new Date(instant(tap.at)).toISOString();
    const id = idOf(tap.phone + tap.journey.direction);
    const wrongId = idOf(`${tap.phone} wrong`);
    if (tap.type === 'start') await line.startTrip(tap.journey.direction, { id, at });
    if (tap.type === 'wrong_start') await line.startTrip('from_school', { id: wrongId, at });
    if (tap.type === 'cancel') await line.cancelTrip(wrongId, { at });
    if (tap.type === 'resume') await line.resumeTrip(id, { at });
    if (tap.type === 'end') await line.endTrip(id, tap.checked, { at });
    const action = actionOf(tap, at);
    const result = action && (await line.sendActions(id, [action])).results[0]!;
    return result?.reason ?? result?.outcome ?? 'done';
  }

  /** False if it must wait for a tap that has not arrived. */
  async function tryStep(step: OfficeStep): Promise<boolean> {
    const [id, childId] = [randomUUID(), idOf(step.child)];
    const { backend } = world;
    if (step.type === 'plan') {
      ids.set(`plan ${step.child}`, id);
      await api.plans.add(school.id, childId, { id, reason: step.reason, from: MONDAY });
    } else if (step.type === 'end_plan') {
      await api.plans.end(school.id, idOf(`plan ${step.child}`));
    } else if (step.type === 'roster') {
      if (step.to === null) await backend.removeChild(childId, busIds[step.from]!);
      else await backend.moveChild(childId, busIds[step.from]!, busIds[step.to]!);
    } else if (step.type === 'breakdown') {
      const { bus, direction } = step.from;
      const move = { id, date: MONDAY, direction, childIds: [childId] };
      await api.plans.move(busIds[bus]!, { ...move, toBusId: busIds[step.to.bus]! });
    } else {
      const busId = busIds[step.journey.bus]!;
      const guest = story.taps.find(
        (tap) => tap.type === 'guest' && tap.child === step.child && tap.journey === step.journey,
      );
      const seen = await history(guest?.key ?? step.child).catch(() => undefined);
      const ride = seen?.days
        .flatMap(({ rides }) => rides)
        .find((it) => it.busId === busId && it.status === 'dropped');
      if (!ride) return false;
      const status = ride.tripState === 'completed' ? 'not_dropped' : 'on_bus';
      await api.today.correct(busId, { ...ride, id, was: 'dropped', status });
    }
    return true;
  }

  /** Counts late marks and matches guests, which is no judgement of where anyone is. */
  async function doChore({ id: flagId, kind, busId, tripId, children }: Flag): Promise<boolean> {
    const id = randomUUID();
    const child = story.children.find(({ name }) => name === children[0]?.name);
    if (kind === 'late_action') await api.today.resolve(busId, { id, flagId, finding: 'counted' });
    else if (kind !== 'guest_unmatched' || child?.bus === null) return false;
    else {
      const match = { tripId: tripId!, guestId: children[0]!.id, childId: idOf(child!.name) };
      await api.today.matchGuest(busId, { id, ...match });
    }
    note(`transporter sees to ${shown([{ kind, children } as Flag])}`);
    return true;
  }

  async function answer(flag: Flag, dice: Dice): Promise<boolean> {
    for (const { otherBus, ...said } of dice.shuffled(trueAnswers(story, flag, now))) {
      const request = { id: randomUUID(), flagId: flag.id, ...said, otherBusId: busIds[otherBus!] };
      const refusal = await api.today.resolve(flag.busId, request).catch(codeOf);
      note(`transporter on ${shown([flag])}: ${told({ ...said, otherBus, refusal })}`);
      if (!refusal) return true;
    }
    return false;
  }

  /** Reads Today again after each, as the screen does. */
  async function workThrough(handle: (flag: Flag) => Promise<boolean>): Promise<void> {
    const tried = new Set<string>();
    for (let flags = (await today()).flags; ;) {
      const flag = sortBy(flags, [(it) => shown([it]).join()]).find(({ id }) => !tried.has(id));
      if (!flag) return;
      if (tried.add(flag.id).size > 60) throw new Error('Each answer raises another flag.');
      if (await handle(flag)) flags = (await today()).flags;
    }
  }

  let waiting: OfficeStep[] = [];
  async function catchUp(...steps: OfficeStep[]): Promise<void> {
    const due = [...waiting, ...steps];
    waiting = [];
    for (const step of due) {
      if (await tryStep(step)) note(`office ${told(step)}`);
      else waiting.push(step);
    }
  }

  return {
    account,
    goTo,
    today,
    history,
    catchUp,
    hasWaitingSteps: () => waiting.length > 0,
    send: async (tap: Tap) => note(`${told(tap)} -> ${await call(tap).catch(codeOf)}`),
    doChores: () => workThrough(doChore),
    answerFlags: (dice: Dice, odds: number) =>
      workThrough(async (it) => dice.chance(odds) && ((await doChore(it)) || answer(it, dice))),
  };
}

export function shown(flags: Flag[]): string[] {
  return flags
    .map(({ level, kind, direction, busNumber, children }) =>
      told({ level, kind, direction, busNumber, who: children.map(({ name }) => name).join() }),
    )
    .sort();
}
