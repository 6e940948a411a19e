import { childStates, listOn } from '@school-transport/rules';
import type { Board, PlanRequest } from '@school-transport/types';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { schoolDay } from './school-day';
import { expectRefusal, type World } from './world';

const [MONDAY, TUESDAY, FRIDAY] = ['2026-03-02', '2026-03-03', '2026-03-06'];

const statuses = (board: Board) =>
  [...childStates(board.trip!, board.students, board.marks).values()].map(({ status }) => status);

export function plansContract(world: World) {
  async function depot() {
    const made = await world.depot();
    const { api, email } = await world.transporter(made.school);
    const plan = async (childId: string, fields: Partial<PlanRequest>) => {
      const request = {
        id: randomUUID(),
        reason: 'absent',
        from: MONDAY,
        ...fields,
      } as PlanRequest;
      return { ...request, ...(await api.plans.add(made.school.id, childId, request)) };
    };
    const reasons = async (childId: string, date: string) => {
      const board = await made.line.board();
      const on = (way) => listOn(board, date, way).find(({ id }) => id === childId)!.plan?.reason;
      return [on('to_school'), on('from_school')];
    };
    return { ...made, plans: api.plans, email, plan, reasons };
  }

  it('puts a reason on the days and the rides that it names, once however often it is sent', async () => {
    const { school, asha, ben, plans, email, plan, reasons } = await depot();
    const ill = await plan(asha, { from: TUESDAY, to: FRIDAY });
    await plan(asha, ill);
    await plan(ben, { reason: 'collected', days: ['tue'] });

    expect(await reasons(asha, MONDAY)).toEqual([undefined, undefined]);
    expect(await reasons(asha, FRIDAY)).toEqual(['absent', 'absent']);
    expect(await reasons(ben, TUESDAY)).toEqual([undefined, 'collected']);
    expect((await plans.ofChild(school.id, asha)).plans).toMatchObject([
      { id: ill.id, kind: 'absent', lastDay: FRIDAY, madeBy: email, madeAt: world.at() },
    ]);
  });

  it('reaches a running trip, gives way to a tap, and can be ended', async () => {
    const { school, asha, ben, line, plans, plan } = await depot();
    const { send } = await world.start(line, 'to_school');
    await plan(asha, {});
    const mistake = await plan(ben, {});
    expect(statuses(await line.board())).toEqual(['absent', 'absent', 'not_marked']);

    await send(world.mark(asha));
    await plans.end(school.id, mistake.id);
    await plans.end(school.id, mistake.id);
    expect(statuses(await line.board())).toEqual(['on_bus', 'not_marked', 'not_marked']);
  });

  it('does not call a child absent from the ride home who rode in', async () => {
    const { asha, ben, line, plan } = await depot();
    for (const id of [asha, ben]) await plan(id, {});
    const { trip, send } = await world.start(line, 'to_school');
    await send(world.mark(asha));
    await line.endTrip(trip.id, true);
    world.wait(8 * 60);
    expect(statuses(await line.startTrip('from_school'))).toEqual([
      'not_marked',
      'absent',
      'not_marked',
    ]);
  });

  it('leaves a trip as it was at its End, though the End arrives after a plan', async () => {
    const { asha, line, plan } = await depot();
    const { trip } = await world.start(line, 'to_school');
    world.wait(10);
    await plan(asha, {});
    expect(statuses(await line.endTrip(trip.id, true, { at: world.at(-5) }))[0]).toBe('not_marked');
  });

  it('names a bad date or child, and asks which of two plans stands', async () => {
    const { asha, ben, plan, reasons } = await depot();
    const backwards = `The last day, ${TUESDAY}, is before the first day, ${FRIDAY}.`;
    await expectRefusal(plan(asha, { from: FRIDAY, to: TUESDAY }), 'invalid_request', backwards);
    await expectRefusal(plan((await world.depot()).asha, {}), 'unknown_child');

    for (const id of [asha, ben]) await plan(id, { reason: 'staying', days: ['tue'] });
    const cause = expect.stringMatching(/"Staying at school on Tuesdays .*first on Tue 3 Mar/);
    await expectRefusal(plan(asha, { to: FRIDAY }), 'plan_overlaps', cause);
    await plan(asha, { to: FRIDAY, onOverlap: 'new' });
    await plan(ben, { to: FRIDAY, onOverlap: 'old' });
    expect(await reasons(asha, TUESDAY)).toEqual(['absent', 'absent']);
    expect(await reasons(ben, TUESDAY)).toEqual(['absent', 'staying']);
  });

  it('lists at the gate those who are due home and have not boarded', async () => {
    const { school, asha, ben, chen, line, plans, plan } = await depot();
    await plan(chen, {});
    const { id } = await plan(ben, { reason: 'collected' });
    const gate = async () => (await plans.gateList(school.id)).children;
    expect(await gate()).toMatchObject([
      { name: 'Asha', busNumber: '7', plan: null },
      { name: 'Ben', hasBusLeft: false, plan: { id, reason: 'collected', isTodayOnly: true } },
    ]);

    const { send } = await world.start(line, 'from_school');
    await send(world.mark(asha));
    const late = await plan(asha, { reason: 'collected' });
    expect(late.warnings).toEqual([expect.stringContaining('already boarded')]);
    world.wait(1);
    expect((await plan(asha, { id: late.id, reason: 'collected' })).warnings).toEqual(
      late.warnings,
    );
    await send(world.mark(asha, 'dropped'));
    expect(await gate()).toMatchObject([{ name: 'Ben', hasBusLeft: true }]);
  });

  it('moves those who are still due after a breakdown, to a bus that can resume for them', async () => {
    const { school, bus, asha, ben, chen, line, plans } = await depot();
    const spare = await world.bus(school, { number: '4', names: ['Dev'] });
    const { line: rescuer } = await world.driver(spare);
    const { trip: ended } = await world.start(rescuer, 'from_school');
    await rescuer.endTrip(ended.id, true);
    const { send } = await world.start(line, 'from_school');
    await send(world.mark(asha), world.mark(ben), world.mark(ben, 'dropped'));

    const { today: date, runs } = await plans.moveOptions(bus.id);
    expect(runs[0]).toMatchObject({
      direction: 'from_school',
      children: [
        { id: asha, isAboard: true },
        { id: chen, isAboard: false },
      ],
      buses: [{ number: '4', state: 'completed' }],
    });
    const request = {
      id: randomUUID(),
      date,
      direction: runs[0]!.direction,
      toBusId: spare.id,
      childIds: [asha, ben, chen],
    };
    const { warnings } = await plans.move(bus.id, request);
    expect(warnings).toEqual([expect.stringContaining('Ben')]);
    expect(await plans.move(bus.id, request)).toEqual({ warnings });
    await expectRefusal(plans.move(bus.id, { ...request, id: randomUUID() }), 'list_changed');

    const broken = await line.board();
    expect(statuses(broken)).toEqual(['on_bus', 'dropped', 'other_bus']);
    expect(broken.students[0]!.plan).toEqual({ toBus: '4', moved: true });
    world.wait(45);
    const resumed = await rescuer.resumeTrip(ended.id);
    expect(resumed.students).toMatchObject([
      { name: 'Asha', stopName: 'Stop 1', plan: { fromBus: '7', moved: true } },
      { name: 'Chen' },
      { name: 'Dev' },
    ]);
    expect(listOn(resumed, TUESDAY, 'from_school')).toMatchObject([{ name: 'Dev' }]);
  });

  it('looks for a moved child who boards neither bus, and counts them on the bus that takes them', async () => {
    const { school, api, id, one, two, today } = await schoolDay(world);
    world.wait(8 * 60);
    const [broken, rescuer] = [await one.start('from_school'), await two.start('from_school')];
    await broken.board('Asha');
    const move = { id: randomUUID(), date: MONDAY, toBusId: two.id, childIds: one.childIds };
    await api.plans.move(one.id, { ...move, direction: 'from_school' });
    await broken.send(world.explain(id('Asha'), 'transferred'));
    await broken.end();
    world.wait(10);
    await rescuer.board('Asha', 'Ben', 'Dev', 'Eli');
    await rescuer.drop('Asha', 'Ben', 'Dev', 'Eli');
    await rescuer.end();

    const flagged = (await today()).flags.filter(({ children }) => children.length > 0);
    expect(flagged).toMatchObject([{ children: [{ name: 'Chen' }], busNumber: '2' }]);
    expect((await api.fleet.buses(school.id))[1]!.studentCount).toBe(5);
  });

  it('has the rescuer board a child who was planned absent and rode after all', async () => {
    const { school, bus, asha, line, plans, plan } = await depot();
    const spare = await world.bus(school, { number: '4', names: ['Dev'] });
    await plan(asha, {});
    await (await world.start(line, 'to_school')).send(world.mark(asha));
    const move = { id: randomUUID(), date: MONDAY, toBusId: spare.id, childIds: [asha] };
    await plans.move(bus.id, { ...move, direction: 'to_school' });

    const { line: rescuer } = await world.driver(spare);
    expect(statuses(await rescuer.startTrip('to_school'))).toEqual(['not_marked', 'not_marked']);
  });

  it('keeps looking for a child whom the bus left behind before it broke down', async () => {
    const { api, one, two, today } = await schoolDay(world);
    const morning = await one.start('to_school');
    await morning.board('Asha', 'Ben', 'Chen');
    await morning.end();
    world.wait(8 * 60);
    const broken = await one.start('from_school');
    await broken.board('Asha', 'Ben');
    await broken.drop('Asha');
    world.wait(5);
    const move = { id: randomUUID(), date: MONDAY, toBusId: two.id, childIds: one.childIds };
    await two.start('from_school');
    await api.plans.move(one.id, { ...move, direction: 'from_school' });

    const flagged = (await today()).flags.filter(({ kind }) => kind === 'no_ride_home');
    expect(flagged).toMatchObject([{ children: [{ name: 'Chen' }] }]);
  });

  it('flags a change that comes after the child has boarded', async () => {
    const { id, one, two, today } = await schoolDay(world);
    await (await one.start('from_school')).board('Asha');
    await world.backend.moveChild(id('Asha'), one.id, two.id);

    expect((await two.line.startTrip('from_school')).students).toHaveLength(2);
    expect((await today()).flags).toMatchObject([
      { kind: 'ride_changed', level: 'check', children: [{ name: 'Asha' }] },
    ]);
  });
}
