import { DAY_MS, HOUR_MS, listOn } from '@school-transport/rules';
import type { Board, OfficePlanRequest } from '@school-transport/types';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { plans, rides, students } from '../../src/infra/database/schema';
import { MONDAY_MORNING, useApi } from '../support';
import { child, namesOn, schoolWith } from './support';

const api = useApi();
const [MONDAY, TUESDAY, THURSDAY] = ['2026-03-02', '2026-03-03', '2026-03-05'];
const onFour = { bus: '4', route: 'Hill', capacity: 1, stop: 'Mill', stop_order: 3 };
const ROWS = [child(1, { name: 'Nora Vale' }), child(2), child(3, onFour)];

beforeEach(() => api.clock.set(MONDAY_MORNING));

async function twoBuses() {
  const school = await schoolWith(api, ROWS);
  const [seven, four] = [await school.phoneOn('7'), await school.phoneOn('4')];
  const [nora] = (await seven.board()).students.filter(({ name }) => name === 'Nora Vale');
  const plan = (fields: Partial<OfficePlanRequest>) =>
    school.office.addPlan(school.code, { studentId: '1', from: MONDAY, ...fields });
  const pass = (fields = {}) =>
    plan({ bus: '4', stop: 'mill', direction: 'from_school', ...fields });
  const lateChanges = async () =>
    (await api.database.db.select().from(plans).where(eq(plans.studentId, nora!.id))).flatMap(
      ({ lateChange }) => lateChange?.cause ?? [],
    );
  return { ...school, seven, four, nora: nora!, plan, pass, lateChanges };
}

const home = (board: Board, date: string) =>
  listOn(board, date, 'from_school').map(({ name, stopName, plan }) => [name, stopName, plan]);

describe('a pass for another bus', () => {
  it('reaches both drivers on its day, with her notes and never a number', async () => {
    const { seven, four, nora, pass } = await twoBuses();
    const notes = { medicalNote: 'Nut allergy', metBy: ['Gran'] };
    await api.database.db
      .update(students)
      .set({ ...notes, guardianPhone: '0113 496 0000' })
      .where(eq(students.id, nora.id));
    const { warnings } = await pass({ from: THURSDAY });
    expect(warnings).toEqual(['Bus 4 is over capacity on Thu 5 Mar: 2 children for 1 seats.']);

    const board = await four.board();
    expect(namesOn(board)).toEqual(['Child 3']);
    expect(home(board, TUESDAY)).toEqual([['Child 3', 'Mill', undefined]]);
    expect(home(await seven.board(), THURSDAY)).toContainEqual([
      'Nora Vale',
      'Gate',
      { toBus: '4' },
    ]);
    const visitor = {
      name: 'Nora Vale',
      stopName: 'Mill',
      stopOrder: 3,
      plan: { fromBus: '7' },
      ...notes,
    };
    expect(listOn(board, THURSDAY, 'from_school')[1]).toMatchObject(visitor);

    api.clock.advance(3 * DAY_MS + 8 * HOUR_MS);
    const started = await four.start('from_school');
    expect(started.students[1]).toMatchObject(visitor);
    expect(JSON.stringify([board, started])).not.toContain('0113');
  });

  it('shows her to that driver only within the week that the phone holds', async () => {
    const { four, pass, phoneOn } = await twoBuses();
    await pass({ from: '2026-03-09' });
    expect(JSON.stringify(await four.board())).not.toContain('Nora');
    api.clock.advance(DAY_MS);
    expect(JSON.stringify(await four.board())).toContain('Nora');

    const at = api.clock.instant(6 * DAY_MS + 8 * HOUR_MS);
    api.clock.advance(8 * DAY_MS);
    const { busId, token } = await phoneOn('4');
    const backdated = await api
      .post(`/buses/${busId}/trips`, { direction: 'from_school', at }, token)
      .expect(200);
    expect(backdated.text).not.toContain('Nora');
  });

  it('still lets a phone that missed its end board her, and says where she belongs', async () => {
    const { office, code, four, nora, pass } = await twoBuses();
    const { plan } = await pass();
    const { version: listVersion } = await four.board();
    api.clock.advance(HOUR_MS);
    await office.endPlan(code, plan.id);
    expect((await office.plans(code)).plans).toEqual([]);
    api.clock.advance(7 * HOUR_MS);

    const start = { direction: 'from_school', listVersion };
    const { body } = await api.post(`/buses/${four.busId}/trips`, start, four.token).expect(200);
    expect(body.students.find(({ id }) => id === nora.id).plan).toEqual({ toBus: '7' });
  });

  it('names an unknown bus or child, and is not a transporter’s to end', async () => {
    const { id, transporter, plan, pass } = await twoBuses();
    await expect(pass({ bus: '9' })).rejects.toThrow('no bus numbered 9');
    await expect(pass({ studentId: '77' })).rejects.toThrow('no child with the id 77');
    await expect(plan({})).rejects.toThrow('either a reason, or a bus');
    const made = await pass({ stop: 'Quay' });
    expect(made.warnings).toContain('Bus 4 does not usually stop at Quay. It is listed last.');
    expect(await pass({ id: made.plan.id, stop: 'Quay' })).toEqual(made);
    await api.delete(`/schools/${id}/plans/${made.plan.id}`, transporter.token).expect(403);
  });

  it('ends when that bus leaves the roster', async () => {
    const { seven, pass, load } = await twoBuses();
    await pass({ from: THURSDAY });
    await load(ROWS.slice(0, 2), { allowRemovals: true });
    expect(home(await seven.board(), THURSDAY)).toContainEqual(['Nora Vale', 'Gate', undefined]);
  });

  it('gives way then to the pass beneath it, on that driver’s phone too', async () => {
    const { pass, load, phoneOn } = await twoBuses();
    const onFive = child(4, { ...onFour, bus: '5' });
    await load([...ROWS, onFive]);
    const five = await phoneOn('5');
    await pass({ from: THURSDAY, bus: '5' });
    await pass({ from: THURSDAY, onOverlap: 'new' });
    expect(home(await five.board(), THURSDAY)).toHaveLength(1);
    await load([...ROWS.slice(0, 2), onFive], { allowRemovals: true });
    expect(home(await five.board(), THURSDAY)).toHaveLength(2);
  });

  it.each([
    ['takes her out of a club', { reason: 'staying', days: ['mon'] }, []],
    ['closes no flag', { reason: 'absent' }, ['Nora Vale']],
  ])('made after her own bus has left, %s', async (_what, planned, lookedFor) => {
    const { id, transporter, seven, four, nora, plan, pass } = await twoBuses();
    await plan(planned);
    await seven.start('to_school');
    await seven.send(seven.mark(nora));
    await seven.end();
    api.clock.advance(3 * 60_000);
    const [other] = (await seven.start('from_school')).students;
    await seven.send(seven.mark(other!), seven.mark(other!, 'dropped'));
    api.clock.advance(60_000);
    await pass({ onOverlap: 'new' });

    const { students } = await four.start('from_school');
    expect(students.find((it) => it.id === nora.id)!.plan).toEqual({ fromBus: '7' });
    const { body } = await api.get(`/schools/${id}/today`, transporter.token).expect(200);
    const missed = body.flags.filter(({ kind }) => kind === 'no_ride_home');
    expect(missed.flatMap(({ children }) => children.map(({ name }) => name))).toEqual(lookedFor);
  });
});

describe('a change to the ride home that comes too late', () => {
  it('moves nobody who has boarded, and holds from the next day', async () => {
    const { seven, four, nora, pass, lateChanges } = await twoBuses();
    await seven.start('from_school');
    await seven.send(seven.mark(nora));
    const { warnings } = await pass({ to: TUESDAY });
    expect(warnings[0]).toMatch(/already boarded/);

    expect(namesOn(await four.start('from_school'))).toEqual(['Child 3']);
    expect((await seven.board()).students.map(({ plan }) => plan)).toEqual([undefined, undefined]);
    expect(home(await four.board(), TUESDAY)).toHaveLength(2);
    expect(await lateChanges()).toEqual(['boarded']);
  });

  it('puts nobody on a bus that has left, also by an import', async () => {
    const { seven, four, load, lateChanges } = await twoBuses();
    const [own] = (await four.start('from_school')).students;
    await four.send(four.mark(own!), four.mark(own!, 'dropped'));
    await load([{ ...ROWS[0], ...onFour }, ...ROWS.slice(1)]);

    expect(namesOn(await four.board())).toEqual(['Child 3']);
    expect(namesOn(await seven.start('from_school'))).toEqual(['Child 2', 'Nora Vale']);
    expect(await lateChanges()).toEqual(['bus_left']);
  });

  it('troubles nobody when an import comes after she is home', async () => {
    const { seven, four, nora, load, lateChanges } = await twoBuses();
    await seven.start('from_school');
    await seven.send(seven.mark(nora), seven.mark(nora, 'dropped'));
    await load([{ ...ROWS[0], ...onFour }, ...ROWS.slice(1)]);

    expect(namesOn(await four.start('from_school'))).toEqual(['Child 3']);
    expect(await lateChanges()).toEqual([]);
  });
});

it('purges the rides and plans that are over, and erases a child’s all', async () => {
  const { office, code, four, nora, plan, pass, load } = await twoBuses();
  const { db } = api.database;
  const counts = () =>
    Promise.all([rides, plans].map((table) => db.$count(table, eq(table.studentId, nora.id))));
  await plan({ reason: 'absent' });
  await pass({ from: THURSDAY });
  await load([{ ...ROWS[0], stop: 'Pond', stop_order: 2 }, ...ROWS.slice(1)]);
  api.clock.advance(DAY_MS);
  expect(await counts()).toEqual([4, 2]);

  await office.purge(code, { before: TUESDAY, confirm: true });
  expect(await counts()).toEqual([2, 1]);
  const { version } = await four.board();
  await office.erase(code, { studentId: '1', confirm: true });
  expect(await counts()).toEqual([0, 0]);
  expect((await four.board()).version).toBeGreaterThan(version);
});
