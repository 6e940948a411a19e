import { count, countDistinct, eq, isNull } from 'drizzle-orm';
import { afterEach, expect, it, vi } from 'vitest';
import { startDemo, type RunningDemo } from '../../src/cli/demo/demo';
import type { Mail } from '../../src/config/alert-settings';
import { Database } from '../../src/infra/database/database';
import { buses, flags, trips } from '../../src/infra/database/schema';
import { AlertPlanner } from '../../src/modules/alerts/alert-planner';
import { AlertSender } from '../../src/modules/alerts/alert-sender';
import { Evaluator } from '../../src/modules/flags/evaluator';
import { scratchFolder } from '../support';

let demo: RunningDemo | undefined;
afterEach(async () => {
  await demo?.close();
  vi.useRealTimers();
});

it('has a history, and a day that suits each hour at which it is run', async () => {
  const data = `${scratchFolder()}/demo`;
  const mails: Mail[] = [];
  const db = () => demo!.app.get(Database).db;

  /** Today's trips and the open flags, after a start at this local time. */
  async function runAt(time: string) {
    await demo?.close();
    vi.useFakeTimers({ toFake: ['Date'], now: new Date(time), shouldAdvanceTime: true });
    demo = await startDemo({ data, port: 0 }, (mail) => void mails.push(mail));
    const first = await look(time.slice(0, 10));
    await demo.filled;
    expect(await look(time.slice(0, 10))).toEqual(first);
    return first;
  }

  async function look(date: string) {
    await demo!.app.get(Evaluator).sweep();
    const today = await db()
      .selectDistinct({ direction: trips.direction, state: trips.state })
      .from(trips)
      .where(eq(trips.date, date));
    const open = await db().select().from(flags).where(isNull(flags.closedAt));
    return [
      today.map(({ direction, state }) => `${direction} ${state}`).sort(),
      open.map(({ level, kind }) => `${level} ${kind}`).sort(),
    ];
  }

  const guests = ['check guest_unmatched', 'paperwork guest_unmatched'];
  const withHelp = ['act_now need_help', ...guests];
  const mondayNight = await runAt('2027-01-11T00:02');
  expect(mondayNight).toEqual([['to_school in_progress'], withHelp]);
  const history = await db()
    .select({ bus: buses.number, days: countDistinct(trips.date), trips: count() })
    .from(trips)
    .innerJoin(buses, eq(buses.id, trips.busId))
    .groupBy(buses.number)
    .orderBy(buses.number);
  expect(history).toEqual(['1', '12', '2', '3'].map((bus) => ({ bus, days: 21, trips: 41 })));
  expect(await db().$count(flags)).toBe(3);
  await demo!.app.get(AlertPlanner).plan();
  await demo!.app.get(AlertSender).idle();
  expect(mails[0]).toMatchObject({
    subject: 'Act now: Greenfield Primary School, Bus 12',
    body: expect.stringContaining(`${demo!.url}/?school=`),
  });

  const goingHome = ['from_school in_progress', 'to_school completed'];
  expect(await runAt('2027-01-11T15:40')).toEqual([goingHome, withHelp]);
  expect(await runAt('2027-01-16T21:00')).toEqual([
    ['from_school completed', 'to_school completed'],
    ['act_now child_not_dropped', ...guests, 'paperwork guest_unmatched'],
  ]);
}, 300_000);
