import type { Today } from '@school-transport/types';
import { groupBy, range, sortBy } from 'es-toolkit';
import { expect, it } from 'vitest';
import { fakeBackend, realBackend } from '../../contract/backends';
import { World } from '../../contract/world';
import { TestClock, useApi } from '../../support';
import { inventDay } from './invent';
import { shown, stage } from './play';
import { arrivalOf, Dice, isSafe, placeAt, told, type Journey, type Story } from './story';

const DAYS = Number(process.env.REAL_DAYS ?? 80);
const FIRST_SEED = Number(process.env.REAL_DAYS_SEED ?? 1);
const server = process.env.REAL_DAYS_ON === 'server' && realBackend(useApi());
/** Thursday at 05:00, when every phone has found a signal. */
const AFTERWARDS = 3 * 1440 + 300;

class Broken extends Error {}

function insist(holds: boolean, promise: string, detail: unknown): void {
  if (!holds) throw new Broken(promise, { cause: detail });
}

const inDanger = ({ children }: Story, at: number) =>
  children.filter((child) => child.knownFrom <= at && !isSafe(child, at));

/** Whether a change of roster is too late for a bus is decided as it is made, by what has arrived. */
const isHeldBack = (flags: string[]) => flags.some((flag) => flag.includes('ride_changed'));

/** Each such child has a flag that names them, or one about the bus that they are on. */
function checkNobodyIsMissed(story: Story, { flags, allClear }: Today): void {
  for (const child of inDanger(story, AFTERWARDS)) {
    const bus = `${(placeAt(child, AFTERWARDS) as Journey).bus}`;
    const isSought = flags.some(
      ({ level, children, busNumber }) =>
        level !== 'paperwork' &&
        (children[0] ? children[0].name === child.name : busNumber === bus),
    );
    insist(isSought && !allClear, 'a child in danger is looked for', [child.name, shown(flags)]);
  }
}

/** With `signal` every tap arrives as it is made. A `busy` transporter answers as the day goes. */
async function play(story: Story, dice: Dice, way: 'signal' | 'outages' | 'busy', log: string[]) {
  const day = await stage(new World(server || fakeBackend(new TestClock())), story);
  const arrival = (tap: Story['taps'][number]) =>
    way === 'signal' ? tap.at : arrivalOf(story, tap);
  const glances = story.journeys.map(({ start }) => start + dice.pick([30, 56, 70, 120, 200]));

  async function glance(at: number) {
    if (way === 'busy') await day.answerFlags(dice, 0.7);
    else if (dice.chance(0.5)) await day.doChores();
    await day.catchUp();
    const isHeard =
      !day.hasWaitingSteps() &&
      story.taps.every((tap) => tap.at > at || arrival(tap) < at) &&
      story.slips.every(([from, until]) => at < from || at > until);
    if (!isHeard || !(await day.today()).allClear) return;
    const names = inDanger(story, at).map(({ name }) => name);
    insist(names.length === 0, 'all clear means that every child is safe', names);
  }

  try {
    const events = [
      ...story.taps.map((tap) => ({ at: arrival(tap), happen: () => day.send(tap) })),
      ...story.office.map((step) => ({ at: step.at, happen: () => day.catchUp(step) })),
      ...glances.map((at) => ({ at, happen: () => glance(at) })),
    ];
    for (const { at, happen } of sortBy(events, ['at'])) {
      day.goTo(at);
      await happen();
    }
    day.goTo(AFTERWARDS);
    await day.doChores();
    await day.catchUp();
    const today = await day.today();
    checkNobodyIsMissed(story, today);
    const flags = shown(today.flags);
    if (story.isComplete && (way === 'signal' || !isHeldBack(flags)))
      insist(today.allClear, 'a day with everything recorded is all clear', flags);

    await day.answerFlags(dice, 1);
    const answered = await day.today();
    checkNobodyIsMissed(story, answered);
    if (story.isEnded && story.children.every((child) => isSafe(child, AFTERWARDS)))
      insist(answered.allClear, 'true answers clear a safe day', shown(answered.flags));
    return flags;
  } finally {
    log.push(`With ${way}:`, ...day.account);
  }
}

async function faultOf(seed: number) {
  const story = inventDay(seed);
  const dice = new Dice(-seed);
  let log: string[] = [];
  try {
    const prompt = await play(story, dice, 'signal', log);
    const late = await play(story, dice, 'outages', (log = []));
    insist(
      isHeldBack([...prompt, ...late]) || prompt.join() === late.join(),
      'the order of arrival changes nothing',
      { prompt, late },
    );
    await play(story, dice, 'busy', (log = []));
    return [];
  } catch (error) {
    const { message, cause } = error as Error;
    const truth = story.children.map(
      ({ name, bus, places }) => `${name} of bus ${bus}: ${places.map(told).join(', ')}`,
    );
    const detail = error instanceof Broken ? JSON.stringify(cause) : String(error);
    return [{ seed, promise: message, lines: [detail, ...truth, ...log] }];
  }
}

it('tells the truth about random days, against a model of where each child really is', async () => {
  const faults = [];
  for (const seed of range(FIRST_SEED, FIRST_SEED + DAYS)) faults.push(...(await faultOf(seed)));

  // For each promise that was broken, the shortest day that broke it.
  const shortest = groupBy(sortBy(faults, [(it) => it.lines.length]), (it) => it.promise);
  const accounts = Object.entries(shortest).map(([promise, days]) => {
    const seeds = days.slice(0, 20).map(({ seed }) => seed);
    return [`Not so on ${days.length} days (${seeds}): ${promise}`, ...days[0]!.lines].join('\n');
  });
  if (accounts.length > 0) expect.fail(accounts.join('\n\n'));
}, 3_600_000);
