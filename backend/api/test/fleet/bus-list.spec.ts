import { DAY_MS, HOUR_MS } from '@school-transport/rules';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { buses } from '../../src/infra/database/schema';
import { useApi } from '../support';
import { editChild, managedSchool, runTrip } from './support';

const api = useApi();

async function oneBus(timezone?: string) {
  const school = await managedSchool(api, timezone);
  const bus = await api.seed.bus(school.id, 3);
  const row = async () => (await school.buses())[0]!;
  return { school, bus, row };
}

describe('the bus list', () => {
  it('gives each bus its count and QR status, with Bus 2 before Bus 10', async () => {
    const school = await managedSchool(api);
    expect(await school.buses()).toEqual([]);
    const ten = await api.seed.bus(school.id, 19, { number: '10' });
    await api.seed.bus(school.id, 0, { number: '2', capacity: 12 });
    await api.seed.bus((await api.seed.school()).id);
    await api.seed.driverCode(ten.id);
    await editChild(api, ten.students[0], { active: false });

    const idle = { trip: null, lastHeardAt: null, firstFlag: null, utcOffsetMinutes: 330 };
    expect(await school.buses()).toMatchObject([
      { ...idle, number: '2', capacity: 12, studentCount: 0, hasDriverCode: false },
      { ...idle, number: '10', capacity: 40, studentCount: 18, hasDriverCode: true },
    ]);
  });

  it("shows today's latest trip, and neither a cancelled one nor yesterday's", async () => {
    const { bus, row } = await oneBus();
    const morning = await runTrip(api, bus.id, 'to_school');
    await morning.end();
    api.clock.advance(HOUR_MS);
    await (await runTrip(api, bus.id, 'from_school')).cancel();
    expect(await row()).toMatchObject({ trip: { id: morning.id }, firstFlag: null });

    api.clock.set('2026-03-02T18:30:00Z');
    expect((await row()).trip).toBeNull();
  });

  it('keeps a bus that has left the roster in view only while it has a trip', async () => {
    const { school, bus } = await oneBus();
    const trip = await runTrip(api, bus.id, 'to_school');
    await api.database.db.update(buses).set({ active: false }).where(eq(buses.id, bus.id));
    expect(await school.buses()).toHaveLength(1);

    await trip.end();
    api.clock.advance(DAY_MS);
    expect(await school.buses()).toEqual([]);
  });
});
