import { DAY_MS, MINUTE_MS } from '@school-transport/rules';
import { describe, expect, it } from 'vitest';
import { transporterSchools } from '../../src/infra/database/schema';
import { MONDAY_MORNING, useApi } from '../support';
import { editChild, managedSchool, runTrip } from './support';

const api = useApi();

async function childOnBus() {
  const school = await managedSchool(api);
  const bus = await api.seed.bus(school.id, ['Asha Rao'], { number: '7' });
  const found = async () => (await school.find('asha')).children[0]!;
  return { school, bus, child: bus.students[0], found };
}

describe('Find a child', () => {
  it.each([
    ['JOSE', ['José Peña']],
    ['pena  jos', ['José Peña']],
    ['Peña, José', ['José Peña']],
    ['peñ', ['Ana Pena', 'José Peña']],
    ['小明', ['王小明']],
    ['王', ['王小明']],
    ['jose rao', []],
    ['%%', []],
    ['a_', []],
    [',,', []],
  ])('answers "%s" with %j', async (q, names) => {
    const school = await managedSchool(api);
    await api.seed.bus(school.id, ['José Peña', 'Ana Pena', 'Asha Rao', '王小明']);

    expect((await school.find(q)).children.map(({ name }) => name)).toEqual(names);
  });

  it('searches the listed children of every linked school, and no others', async () => {
    const { school } = await childOnBus();
    const [second, unlinked] = [await api.seed.school(), await api.seed.school()];
    const { transporterId } = school;
    await api.database.db.insert(transporterSchools).values({ transporterId, schoolId: second.id });
    const bus = await api.seed.bus(second.id, ['Asha Shah', 'Asha Left'], { number: '9' });
    await editChild(api, bus.students[1], { active: false });
    await api.seed.bus(unlinked.id, ['Asha Other']);

    const place = { stopName: 'Stop 1', ride: null };
    expect((await school.find('asha')).children).toMatchObject([
      { ...place, name: 'Asha Rao', school: { id: school.id }, bus: { number: '7' } },
      { ...place, name: 'Asha Shah', school: { id: second.id }, bus: { number: '9' } },
    ]);
  });

  it('finds a child who was taken off the roster while they are on a bus or flagged', async () => {
    const school = await managedSchool(api);
    const bus = await api.seed.bus(school.id, ['Asha Home', 'Asha Left']);
    const trip = await runTrip(api, bus.id, 'from_school');
    for (const child of bus.students) {
      await trip.mark(child);
      await editChild(api, child, { active: false });
    }
    await trip.mark(bus.students[0], 'dropped');
    const found = async () => (await school.find('asha')).children;
    expect(await found()).toMatchObject([
      { ride: { status: 'dropped' } },
      { ride: { status: 'on_bus' } },
    ]);

    await trip.end();
    api.clock.advance(20 * DAY_MS);
    expect(await found()).toMatchObject([
      {
        name: 'Asha Left',
        onRoster: false,
        ride: { status: 'not_dropped', flag: 'child_not_dropped' },
      },
    ]);
  });

  it('says when it has cut the list short', async () => {
    const school = await managedSchool(api);
    await api.seed.bus(school.id, 50);
    expect((await school.find('child')).more).toBe(false);

    await api.seed.bus(school.id, 1);
    expect(await school.find('child')).toMatchObject({ children: { length: 50 }, more: true });
  });

  it('gives the last standing mark, with its own time and the bus it was made on', async () => {
    const { school, bus, child, found } = await childOnBus();
    const monday = await runTrip(api, bus.id, 'from_school');
    await monday.mark(child);
    await monday.mark(child, 'dropped');
    await monday.end();
    api.clock.advance(22 * DAY_MS);
    const newBus = await api.seed.bus(school.id, 0, { number: '8' });
    await editChild(api, child, { busId: newBus.id });
    const weeksLater = await runTrip(api, newBus.id, 'from_school');
    await weeksLater.undo(await weeksLater.mark(child));

    expect(await found()).toMatchObject({
      bus: { number: '8' },
      ride: { boardedAt: MONDAY_MORNING, status: 'dropped', busNumber: '7' },
    });
    await weeksLater.mark(child);
    expect((await found()).ride).toMatchObject({ status: 'on_bus', busNumber: '8' });
  });

  it("puts a drop after its boarding, even if the phone's clock was set back", async () => {
    const { bus, child, found } = await childOnBus();
    const trip = await runTrip(api, bus.id, 'from_school');
    api.clock.advance(5 * MINUTE_MS);
    await trip.mark(child);
    await trip.mark(child, 'dropped', MONDAY_MORNING);

    expect((await found()).whereabouts).toMatchObject({ place: 'dropped', level: null });
  });
});
