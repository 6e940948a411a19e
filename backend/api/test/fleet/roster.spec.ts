import { describe, expect, it } from 'vitest';
import { students } from '../../src/infra/database/schema';
import { MONDAY_MORNING, Phone, useApi } from '../support';
import { managedSchool, runTrip } from './support';

const api = useApi();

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
    expect(roster.students[4]).toMatchObject({ rides: [], stopName: 'Stop 2', refused: [] });
    expect(roster.bus).toEqual((await school.buses())[0]);
    expect(roster).toMatchObject({
      bus: { trip: null },
      school: { id: school.id, today: '2026-03-02', utcOffsetMinutes: 330 },
      serverTime: MONDAY_MORNING,
    });
  });

  it("gives with a flag the numbers of the driver and of the child's guardian", async () => {
    const { school, bus } = await busWith(['Asha']);
    await api.database.db.update(students).set({ guardianPhone: '555 0101' });
    const phone = await Phone.on(api, bus.id);
    await phone.start('from_school');
    await phone.send(phone.mark(bus.students[0]!));
    await phone.onTrip('end', { busChecked: true, driverPhone: '555 0102' }).expect(200);

    expect((await school.roster(bus.id)).flags).toMatchObject([
      { driverPhone: '555 0102', children: [{ guardianPhone: '555 0101' }] },
    ]);
  });

  it("does not name another school's child whose id a driver's phone sent", async () => {
    const { bus, entries } = await busWith(['Asha']);
    const elsewhere = await busWith(['Zoya']);
    await (await runTrip(api, bus.id, 'to_school')).mark(elsewhere.bus.students[0]);

    expect(await entries()).toMatchObject([{ name: 'Asha', refused: [] }]);
  });
});
