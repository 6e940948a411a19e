import { DAY_MS, HOUR_MS, MINUTE_MS } from '@school-transport/rules';
import { eq } from 'drizzle-orm';
import pg from 'pg';
import { describe, expect, it, vi } from 'vitest';
import { buses } from '../../src/infra/database/schema';
import { useApi } from '../support';
import { editChild, managedSchool, runTrip } from './support';

const api = useApi();
const READS_FLEET = /buses|trip|students|marks|actions|driver_codes/;

async function oneBus(timezone?: string) {
  const school = await managedSchool(api, timezone);
  const bus = await api.seed.bus(school.id, 3);
  const row = async () => (await school.buses())[0]!;
  const flags = async () => (await row()).flags.map(({ kind }) => kind);
  return { school, bus, row, flags };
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

    const idle = { trip: null, lastHeardAt: null, concerns: [], utcOffsetMinutes: 330 };
    expect(await school.buses()).toMatchObject([
      { ...idle, number: '2', capacity: 12, studentCount: 0, hasDriverCode: false },
      { ...idle, number: '10', capacity: 40, studentCount: 18, hasDriverCode: true },
    ]);
  });

  it("counts standing marks against the trip's riders, wherever they are moved", async () => {
    const { bus, row } = await oneBus();
    const trip = await runTrip(api, bus.id, 'from_school');
    await trip.mark(bus.students[0]);
    await trip.mark(bus.students[0], 'dropped');
    await trip.mark(bus.students[1]);
    await trip.undo(await trip.mark(bus.students[2]));
    await editChild(api, bus.students[1], { active: false });

    expect(await row()).toMatchObject({
      studentCount: 2,
      lastHeardAt: api.clock.instant(),
      trip: { id: trip.id, state: 'in_progress', total: 3, boarded: 2, dropped: 1 },
    });
  });

  it("shows today's latest trip, and neither a cancelled one nor yesterday's", async () => {
    const { bus, row } = await oneBus();
    const morning = await runTrip(api, bus.id, 'to_school');
    await morning.end();
    api.clock.advance(HOUR_MS);
    await (await runTrip(api, bus.id, 'from_school')).cancel();
    expect(await row()).toMatchObject({ trip: { id: morning.id }, concerns: [] });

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

  it('takes as many queries for 500 buses as for 3', async () => {
    const queriesFor = async (count: number) => {
      const school = await managedSchool(api);
      const usual = { schoolId: school.id, routeName: 'Ring Road', capacity: 40 };
      const rows = Array.from({ length: count }, (_, index) => ({ ...usual, number: `${index}` }));
      const made = await api.database.db.insert(buses).values(rows).returning();
      for (const { id } of made.slice(0, count / 100 + 1)) await runTrip(api, id, 'to_school');
      const query = vi.spyOn(pg.Client.prototype, 'query');
      expect(await school.buses()).toHaveLength(count);
      // Hints and new connections send statements of their own at any moment.
      const { length } = query.mock.calls.filter(([sent]) =>
        READS_FLEET.test(JSON.stringify(sent)),
      );
      query.mockRestore();
      return length;
    };

    const few = await queriesFor(3);
    expect(few).toBeGreaterThan(0);
    expect(await queriesFor(500)).toBe(few);
  });
});

describe('a bus needs attention', () => {
  it('when a trip from school ended with a child not dropped', async () => {
    const { bus, flags } = await oneBus();
    const trip = await runTrip(api, bus.id, 'from_school');
    await trip.mark(bus.students[0]);
    await trip.undo(await trip.mark(bus.students[0], 'dropped'));
    expect(await flags()).toEqual([]);

    await trip.end();
    expect(await flags()).toEqual(['child_not_dropped']);
  });

  it('when the empty-bus check was skipped, even once the next trip is running', async () => {
    const { bus, row } = await oneBus();
    const morning = await runTrip(api, bus.id, 'to_school');
    await morning.end(false);
    await runTrip(api, bus.id, 'from_school');

    expect((await row()).concerns).toEqual([
      { kind: 'no_bus_check', tripId: morning.id, direction: 'to_school', date: '2026-03-02' },
    ]);
  });

  it.each(['end', 'cancel'] as const)('when a mark came after the %s', async (close) => {
    const { bus, flags } = await oneBus();
    const trip = await runTrip(api, bus.id, 'from_school');
    await trip.mark(bus.students[0], 'dropped');
    await trip[close]();
    expect(await flags()).toEqual([]);

    await trip.mark(bus.students[0]);
    expect(await flags()).toEqual(['late_action']);
  });

  it('when its phone is silent for 10 minutes, and when a trip is left open', async () => {
    const { bus, flags } = await oneBus();
    const trip = await runTrip(api, bus.id, 'to_school');
    api.clock.advance(10 * MINUTE_MS);
    expect(await flags()).toEqual(['phone_silent']);

    api.clock.advance(3 * DAY_MS);
    await trip.mark(bus.students[0]);
    expect(await flags()).toEqual(['open_too_long']);
  });

  it('and never for the late action of a bus at another school', async () => {
    const [{ school }, other] = [await oneBus(), await oneBus()];
    const trip = await runTrip(api, other.bus.id, 'to_school');
    await trip.end();
    await trip.mark(other.bus.students[0]);

    expect(await other.flags()).toEqual(['late_action']);
    expect(await school.buses()).toMatchObject([{ trip: null, concerns: [] }]);
  });
});
