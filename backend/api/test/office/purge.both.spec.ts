import { DAY_MS } from '@school-transport/rules';
import { describe, expect, it, vi } from 'vitest';
import { BoardChanges } from '../../src/modules/office/deletion/board-changes';
import { answerEveryFlag } from '../fleet/support';
import { MONDAY_MORNING, OFFICE_KEY, useApi } from '../support';
import { eventfulDay, holdersOf, MONDAY, registerOf, TUESDAY, type School } from './deletion';
import { child, schoolWith } from './support';

const api = useApi();

describe('a purge', () => {
  it('takes the trips before its date, and the children who were only on them, once their flags are answered', async () => {
    const { school, seven, own, others } = await eventfulDay(api, 'Ysolde', 'Varnish');
    const tripId = seven.tripId;
    await school.load(others, { allowRemovals: true });
    api.clock.advance(DAY_MS);
    const { students } = await seven.start();
    await seven.send(seven.mark(students[0]!));
    await seven.end();
    const purge = (before: string, confirm?: boolean) =>
      school.office.purge(school.code, { before, confirm });
    expect(await purge(MONDAY, true)).toMatchObject({ trips: 0, formerChildren: 0 });
    expect(await purge(TUESDAY, true)).toMatchObject({
      trips: 0,
      formerChildren: 0,
      flaggedDays: [MONDAY],
    });
    await answerEveryFlag(api, school.id, api.seed.accessToken(school.transporter.sessionId));
    const preview = await purge(TUESDAY);
    expect(preview).toMatchObject({ deleted: false, trips: 2, formerChildren: 1, flaggedDays: [] });
    expect(await holdersOf(api, tripId, school)).toContain('trips');

    expect(await purge(TUESDAY, true)).toEqual({ ...preview, deleted: true });

    expect(await holdersOf(api, `Ysolde|Varnish|${own.id}|${tripId}`, school)).toEqual([]);
    expect(await registerOf(school)).toMatchObject([{ date: TUESDAY, status: 'boarded' }]);
    expect(await school.roster()).toHaveLength(2);
  });

  it('refuses a date in the future', async () => {
    const { office, code } = await schoolWith(api, [child(1)]);
    await expect(office.purge(code, { before: TUESDAY })).rejects.toThrow('is in the future');
  });

  it('that is too long for one request is finished by the next, and counted whole', async () => {
    const school = await schoolWith(api, [child(1), child(2, { bus: 8 }), child(3, { bus: 9 })]);
    for (const phone of await Promise.all(['7', '8', '9'].map(school.phoneOn))) {
      await phone.start();
      await phone.end();
    }
    api.clock.advance(DAY_MS);
    const purge = { before: TUESDAY, confirm: true };
    const { change } = BoardChanges.prototype;
    const slow = vi.spyOn(BoardChanges.prototype, 'change');
    slow.mockImplementation(function (this: BoardChanges, ...step) {
      api.clock.advance(60_000);
      return change.apply(this, step);
    });
    const { body } = await api.post(`/office/schools/${school.code}/purge`, purge, OFFICE_KEY);
    const rest = await school.office.purge(school.code, purge);
    slow.mockRestore();
    expect([body, rest]).toMatchObject([
      { deleted: false, unfinished: true, trips: 3 },
      { deleted: true, unfinished: false, trips: 2 },
    ]);
    expect(await registerOf(school)).toEqual([]);
  });

  it("leaves a running trip, its leavers and another school's trips, and marks go on", async () => {
    const rows = [child(1), child(2, { bus: 8 })];
    const [school, other] = [await schoolWith(api, rows), await schoolWith(api, rows)];
    for (const phone of [await school.phoneOn('8'), await other.phoneOn('8')]) {
      for (let day = 30; day > 0; day -= 1) {
        api.clock.set(Date.parse(MONDAY_MORNING) - day * DAY_MS);
        await phone.start();
        await phone.end();
      }
    }
    api.clock.set(MONDAY_MORNING);
    const phone = await school.phoneOn('7');
    const { students } = await phone.start();
    await school.office.importRoster(school.code, { rows: rows.slice(1), allowRemovals: true });
    api.clock.advance(DAY_MS);

    const [purged, outcomes] = await Promise.all([
      school.office.purge(school.code, { before: TUESDAY, confirm: true }),
      phone.outcomes(phone.mark(students[0]!)),
    ]);

    expect([purged, outcomes]).toMatchObject([
      { trips: 30, runningTrips: 1, formerChildren: 0 },
      ['applied'],
    ]);
    const left = ({ office, code }: School) => office.purge(code, { before: TUESDAY });
    expect([(await left(school)).trips, (await left(other)).trips]).toEqual([0, 30]);
  });
});
