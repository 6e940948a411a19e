import { DAY_MS, MINUTE_MS } from '@school-transport/rules';
import { describe, expect, it } from 'vitest';
import { MONDAY_MORNING, useApi } from '../support';
import { editChild, managedSchool, runTrip } from './support';

const api = useApi();
const UNMARKED = { boardedAt: null, droppedAt: null };

async function busWith(names: string[]) {
  const school = await managedSchool(api);
  const bus = await api.seed.bus(school.id, names);
  return { school, bus, entries: async () => (await school.roster(bus.id)).students };
}

describe('the roster', () => {
  it('lists the children by stop and then name, with no trip yet', async () => {
    const { school, bus } = await busWith(['Zoya', 'Émile', 'Dev', 'Farah', 'Asha']);
    const roster = await school.roster(bus.id.toUpperCase());

    expect(roster.students.map(({ name }) => name).join()).toBe('Dev,Émile,Farah,Zoya,Asha');
    expect(roster.students[4]).toMatchObject({ ...UNMARKED, stopName: 'Stop 2', refused: [] });
    expect(roster.bus).toEqual((await school.buses())[0]);
    expect(roster).toMatchObject({
      bus: { trip: null },
      school: { id: school.id, today: '2026-03-02', utcOffsetMinutes: 330 },
      serverTime: MONDAY_MORNING,
    });
  });

  it('gives the times of standing marks, and nothing for an undone one', async () => {
    const { bus, entries } = await busWith(['Asha', 'Ben', 'Cara']);
    const trip = await runTrip(api, bus.id, 'from_school');
    await trip.mark(bus.students[0]);
    await trip.mark(bus.students[1]);
    api.clock.advance(MINUTE_MS);
    await trip.mark(bus.students[0], 'dropped');
    await trip.undo(await trip.mark(bus.students[1], 'dropped'));
    await trip.undo(await trip.mark(bus.students[2]));

    expect(await entries()).toMatchObject([
      { boardedAt: MONDAY_MORNING, droppedAt: api.clock.instant() },
      { boardedAt: MONDAY_MORNING, droppedAt: null },
      UNMARKED,
    ]);
  });

  it("never passes an earlier trip's mark off as this one's", async () => {
    const { bus, entries } = await busWith(['Asha']);
    const morning = await runTrip(api, bus.id, 'to_school');
    await morning.mark(bus.students[0]);
    await morning.end();
    api.clock.advance(MINUTE_MS);
    const afternoon = await runTrip(api, bus.id, 'from_school');
    expect(await entries()).toMatchObject([UNMARKED]);

    await afternoon.mark(bus.students[0]);
    await afternoon.end();
    api.clock.advance(DAY_MS);
    expect(await entries()).toMatchObject([UNMARKED]);
  });

  it('keeps a moved rider, and does not count them as marked on their new bus', async () => {
    const { school, bus, entries } = await busWith(['Asha']);
    const newBus = await api.seed.bus(school.id, 0);
    await (await runTrip(api, newBus.id, 'to_school')).end();
    await (await runTrip(api, bus.id, 'to_school')).mark(bus.students[0]);
    await editChild(api, bus.students[0], { busId: newBus.id });

    expect(await entries()).toMatchObject([
      { name: 'Asha', onTrip: true, boardedAt: MONDAY_MORNING },
    ]);
    expect((await school.roster(newBus.id)).students).toMatchObject([
      { name: 'Asha', onTrip: false, ...UNMARKED },
    ]);
  });

  it("shows today's refused actions beside their child, as refused", async () => {
    const { bus, entries } = await busWith(['Asha', 'Ben']);
    const trip = await runTrip(api, bus.id, 'to_school');
    const markId = await trip.mark(bus.students[0]);
    await trip.mark(bus.students[0]);
    await trip.end();
    const lateUndo = await trip.undo(markId);
    const lateMark = await trip.mark(bus.students[1]);
    const late = { direction: 'to_school', reason: 'trip_ended', at: MONDAY_MORNING };

    expect(await entries()).toMatchObject([
      { boardedAt: MONDAY_MORNING, refused: [{ ...late, id: lateUndo, action: 'undo' }] },
      { boardedAt: null, refused: [{ ...late, id: lateMark, action: 'boarded' }] },
    ]);
  });

  it("does not name another school's child whose id a driver's phone sent", async () => {
    const { bus, entries } = await busWith(['Asha']);
    const elsewhere = await busWith(['Zoya']);
    await (await runTrip(api, bus.id, 'to_school')).mark(elsewhere.bus.students[0]);

    expect(await entries()).toMatchObject([{ name: 'Asha', refused: [] }]);
  });
});
