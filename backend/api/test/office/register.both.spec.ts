import { DAY_MS, MINUTE_MS } from '@school-transport/rules';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { RECORDS } from '../../src/modules/office/register/register.repository';
import { useApi } from '../support';
import { child, children, schoolWith } from './support';

const api = useApi();
const MONDAY = '2026-03-02';

type School = Awaited<ReturnType<typeof schoolWith>>;

async function registerOf({ office, code }: School, from = MONDAY, to = from) {
  const rows = [];
  for await (const batch of await office.register(code, { from, to })) rows.push(...batch);
  return rows;
}

describe('the register', () => {
  it("has each child of a trip, with what happened and when in the school's time", async () => {
    const school = await schoolWith(api, children(5));
    const phone = await school.phoneOn('7');
    const [home, left, undone, late] = (await phone.start('from_school')).students;
    const slip = phone.mark(undone!);
    await phone.send(phone.mark(home!), phone.mark(left!), slip, phone.undo(slip));
    const queued = phone.mark(late!);
    api.clock.advance(20 * MINUTE_MS);
    await phone.send(queued, phone.mark(home!, 'dropped'));
    await phone.end(true);
    await phone.send(phone.mark(left!, 'dropped'));

    const [start, end] = [`${MONDAY} 07:30:00`, `${MONDAY} 07:50:00`];
    const rows = await registerOf(school);
    expect(rows[0]).toEqual({
      ...{ date: MONDAY, direction: 'from_school', bus: '7', route: 'Lake', student_id: '1' },
      ...{ name: 'Child 1', class: '3', stop: 'Gate', status: 'dropped', boarded_at: start },
      ...{ dropped_at: end, late: '', undone: '', refused: '', trip_state: 'completed' },
      ...{ trip_started_at: start, trip_ended_at: end, bus_checked_at: end },
      ...{ timezone: 'Asia/Kolkata', explanation: '', guest: '', marked_by: '' },
      ...{ bus_checked_by: '', correction: '', repeated_hour: '', met_by: '', plan: '' },
    });
    expect(rows.slice(1)).toMatchObject([
      { status: 'not_dropped', dropped_at: '', refused: `dropped ${end} (trip_ended)` },
      { status: 'not_marked', boarded_at: '', undone: `boarded ${start}` },
      { status: 'not_dropped', boarded_at: start, late: `boarded, received ${end}` },
      { status: 'not_marked', name: 'Child 5', boarded_at: '', undone: '', refused: '' },
    ]);
  });

  it('shows the bus and the stop as they were, also for a child who has left', async () => {
    const school = await schoolWith(api, children(2));
    const phone = await school.phoneOn('7');
    await phone.send(phone.mark((await phone.start()).students[0]!));
    await phone.end(false);
    const before = await registerOf(school);
    await school.load([child(1, { route: 'Hill', stop: 'Pond' })], { allowRemovals: true });
    expect(await registerOf(school)).toEqual(before);
    expect(before).toMatchObject([{ status: 'boarded', bus_checked_at: '' }, { name: 'Child 2' }]);
  });

  it('keeps to its days and its school, in order, across a change of clocks', async () => {
    const rows = [child(1, { bus: 10 }), child(2, { bus: 2 })];
    const school = await schoolWith(api, rows, 'Europe/London');
    const other = await schoolWith(api, children(1));
    const phones = [
      await school.phoneOn('10'),
      await school.phoneOn('2'),
      await other.phoneOn('7'),
    ];
    api.clock.set('2026-03-27T08:00:00Z');
    for (let day = 0; day < 4; day++, api.clock.advance(DAY_MS)) {
      for (const phone of phones) await phone.start().then(() => phone.end());
    }
    const register = await registerOf(school, '2026-03-28', '2026-03-29');
    expect(register.map(({ bus, trip_started_at }) => `${trip_started_at} ${bus}`)).toEqual([
      '2026-03-28 08:00:00 2',
      '2026-03-28 08:00:00 10',
      '2026-03-29 09:00:00 2',
      '2026-03-29 09:00:00 10',
    ]);
  });

  it("shows taps refused on a cancelled trip, naming no other school's child", async () => {
    const school = await schoolWith(api, [...children(2), child(3, { bus: 8 })]);
    const firstOn = async (place: School, bus: string) =>
      (await (await place.phoneOn(bus)).board()).students[0]!;
    const stranger = await firstOn(await schoolWith(api, children(1)), '7');
    const phone = await school.phoneOn('7');
    const { students } = await phone.start();
    await phone.send(phone.mark(await firstOn(school, '8')));
    api.clock.advance(MINUTE_MS);
    await phone.onTrip('cancel').expect(200);
    await phone.send(phone.mark(students[0]!), phone.mark(stranger));
    expect(await registerOf(school)).toMatchObject([
      { name: 'Child 1', trip_state: 'void', refused: expect.stringContaining('trip_cancelled') },
      { name: 'Child 3', status: 'not_on_trip' },
      { name: '', student_id: '', status: 'not_on_trip' },
    ]);
  });

  it.each([
    ['2026-02-30', '2026-03-01', 'YYYY-MM-DD'],
    ['02/03/2026', '2026-03-03', 'YYYY-MM-DD'],
    ['2026-03-02', '2026-03-01', 'before'],
  ])('refuses the days %s to %s', async (from, to, cause) => {
    await expect(registerOf(await schoolWith(api, []), from, to)).rejects.toThrow(cause);
  });

  it.each([0, 1])('fails when the database does after %i days', async (goodDays) => {
    const school = await schoolWith(api, children(1));
    const phone = await school.phoneOn('7');
    for (let day = 0; day < 2; day++, api.clock.advance(DAY_MS)) {
      await phone.start().then(() => phone.end());
    }
    const run = api.database.run.bind(api.database);
    let reads = 0;
    const spy = vi.spyOn(api.database, 'run').mockImplementation(async (statement, values) => {
      if (statement === RECORDS && reads++ === goodDays) throw new Error('Connection terminated');
      return run(statement, values);
    });
    onTestFinished(() => spy.mockRestore());
    await expect(registerOf(school, MONDAY, '2026-03-03')).rejects.toThrow(
      goodDays ? 'cut short' : 'cannot reach its database',
    );
  });
});
