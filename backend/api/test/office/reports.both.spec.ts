import { HOUR_MS } from '@school-transport/rules';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runTrip } from '../fleet/support';
import { OFFICE_KEY, useApi } from '../support';

const api = useApi();

const DAY = '2026-03-02';
const RANGE = `from=${DAY}&to=${DAY}`;

async function schoolWith(names: string[]) {
  const school = await api.seed.school();
  const bus = await api.seed.bus(school.id, names, { number: '10', routeName: '=HYPERLINK("x")' });
  const ask = (path: string) => api.get(`/office/schools/${school.code}/${path}`, OFFICE_KEY);
  return { school, bus, ask, read: async (path: string) => (await ask(path).expect(200)).body };
}

describe('the reports', () => {
  it('count who boarded, with guests and without undone marks or cancelled trips', async () => {
    const { school, bus, read, ask } = await schoolWith(['Asha', 'Ben', 'Cy']);
    const second = await api.seed.bus(school.id, 1, { number: '9' });
    const trip = await runTrip(api, bus.id, 'to_school');
    await trip.mark(bus.students[0]);
    await trip.undo(await trip.mark(bus.students[1]));
    await trip.guest('Noor Aziz');
    await trip.end(true);
    await (await runTrip(api, bus.id, 'from_school')).cancel();
    await (await runTrip(api, second.id, 'to_school')).end(false);
    await runTrip(api, second.id, 'from_school');
    await runTrip(api, (await schoolWith(['Elsewhere'])).bus.id, 'to_school');

    expect(await read(`reports/riders?${RANGE}`)).toMatchObject([
      { date: DAY, bus: '9', seats: 40, to_school: 0, from_school: 0 },
      { date: DAY, bus: '10', seats: 40, to_school: 2, from_school: null },
    ]);
    expect(await read(`reports/bus-checks?${RANGE}`)).toMatchObject([
      { bus: '9', direction: 'to_school', result: 'not_checked' },
      { bus: '9', direction: 'from_school', result: 'not_ended' },
      { bus: '10', result: 'checked', checked_at: expect.stringContaining(DAY) },
    ]);
    expect((await ask(`reports/riders?${RANGE}&format=csv`)).text).toContain(
      `${DAY},10,"'=HYPERLINK(""x"")",40,2,\r\n`,
    );
    expect((await ask(`register/csv?${RANGE}`)).text).toMatch(/date,direction,bus.*,Asha,/s);
    expect(await read('reports/riders?from=2026-03-03&to=2026-03-31')).toEqual([]);
    await ask('reports/riders?from=2025-03-01&to=2026-03-02').expect(400);
  });

  it('give each flag its answer, and do not pass a check that came too late', async () => {
    const { school, bus, read } = await schoolWith(['Asha Rao']);
    const { sessionId, email } = await api.seed.transporter([school.id]);
    const trip = await runTrip(api, bus.id, 'from_school');
    await trip.mark(bus.students[0]);
    api.clock.advance(3 * HOUR_MS);
    await trip.end(true);
    const token = api.seed.accessToken(sessionId);
    const open = (await api.get(`/schools/${school.id}/flags`, token).expect(200)).body.flags;
    const answers = { child_not_dropped: 'confirmed_safe', no_bus_check: 'bus_searched' };
    for (const [kind, finding] of Object.entries(answers)) {
      const flagId = open.find((flag: { kind: string }) => flag.kind === kind).id;
      const answer = { id: randomUUID(), flagId, finding, note: `About ${kind}` };
      await api.post(`/buses/${bus.id}/resolutions`, answer, token).expect(204);
    }

    expect(await read(`reports/bus-checks?${RANGE}`)).toMatchObject([
      { result: 'did_not_count', answer: 'bus_searched' },
    ]);
    const rows = await read(`reports/flags?${RANGE}`);
    expect(rows).toContainEqual(
      expect.objectContaining({
        level: 'act_now',
        child: 'Asha Rao',
        answer: 'confirmed_safe',
        closed_by: email,
        note: 'About child_not_dropped',
      }),
    );
    expect(rows).toContainEqual(expect.objectContaining({ child: '', note: 'About no_bus_check' }));
  });
});

it("a paper list has the bus's present riders, each way", async () => {
  const { bus, read } = await schoolWith(['Ben', 'Asha', 'Left']);
  await api.seed.changeRides(bus.students[2]!.id, () => null);

  expect(await read('paper-lists?number=10')).toMatchObject([
    { bus: '10', direction: 'to_school', riders: [{ name: 'Asha' }, { name: 'Ben' }] },
    { bus: '10', direction: 'from_school' },
  ]);
  expect(await read('paper-lists?number=11')).toEqual([]);
});
