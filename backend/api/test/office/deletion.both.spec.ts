import { DAY_MS } from '@school-transport/rules';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { corrections } from '../../src/infra/database/schema';
import { BoardChanges } from '../../src/modules/office/deletion/board-changes';
import { backUp, newFile } from '../backup/support';
import { answerEveryFlag } from '../fleet/support';
import { MONDAY_MORNING, OFFICE_KEY, useApi, type Phone } from '../support';
import { child, namesOn, schoolWith } from './support';

const api = useApi();
const [MONDAY, TUESDAY] = ['2026-03-02', '2026-03-03'];
beforeEach(() => api.clock.set(MONDAY_MORNING));

type School = Awaited<ReturnType<typeof schoolWith>>;

/** The tables that hold this text anywhere, and the export and a new backup if they do. */
async function holdersOf(text: string, school: School) {
  const tables = await api.database.runOnce<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const contents: Record<string, unknown> = {};
  for (const { name } of tables) contents[name] = await api.database.runOnce(`table "${name}"`);
  contents.export = await registerOf(school);
  const file = newFile();
  await backUp(api.settings, file);
  contents.backup = gunzipSync(readFileSync(file)).toString();
  const holds = (name: string) => new RegExp(text, 'i').test(JSON.stringify(contents[name]));
  return [...Object.keys(contents).filter(holds), ...filesHolding(text)];
}

function filesHolding(text: string) {
  if (api.settings.databaseUrl) return [];
  return readdirSync(api.settings.dataDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((file) => new RegExp(text, 'i').test(readFileSync(file, 'latin1')));
}

async function registerOf({ office, code }: School) {
  const rows = [];
  for await (const batch of await office.register(code, { from: MONDAY, to: TUESDAY })) {
    rows.push(...batch);
  }
  return rows;
}

function guest(name: string) {
  return { id: randomUUID(), type: 'guest', name, at: api.clock.instant() } as const;
}

async function asTransporter({ transporter }: School, phone: Phone, route: string, body: object) {
  const request = { id: randomUUID(), tripId: phone.tripId, ...body };
  const token = api.seed.accessToken(transporter.sessionId);
  expect(
    (await api.post(`/buses/${phone.busId}/${route}`, request, token)).body.error,
  ).toBeUndefined();
}

/** A Monday on which a child's name gets everywhere that it can. */
async function eventfulDay(first: string, last: string) {
  const name = `${first} ${last}`;
  const others = [child(2, { driver_note: `Sits with ${name}` }), child(3, { bus: 8 })];
  const school = await schoolWith(api, [child(1, { name: `${first} Oldname${last}` }), ...others]);
  const [seven, eight] = [await school.phoneOn('7'), await school.phoneOn('8')];
  const { students } = await seven.start();
  const [friend, own] = [students[0]!, students[1]!];
  const mistake = seven.mark(own);
  await seven.send(mistake, seven.undo(mistake), seven.mark(own), seven.mark(friend));
  await seven.end();
  const id = randomUUID();
  await asTransporter(school, seven, 'corrections', {
    ...{ id, date: MONDAY, direction: 'to_school', riderId: own.id },
    ...{ was: 'boarded', status: 'absent', note: `${first} and a friend stayed at home` },
  });
  // As if a flag had been resolved for both of them at once.
  const [line] = await api.database.db.select().from(corrections).where(eq(corrections.id, id));
  await api.database.db
    .insert(corrections)
    .values({ ...line!, line: 9, riderId: friend.id, childId: friend.id });
  await school.load([child(1, { name }), ...others]);

  await eight.start();
  const matched = guest(first);
  await eight.send(matched, guest(`${last}, ${first}`.toUpperCase()), eight.mark(own));
  await eight.end();
  await eight.send(guest(name));
  const match = { guestId: matched.id, childId: own.id, note: `This was ${name}` };
  await asTransporter(school, eight, 'guest-matches', match);
  const text = `Nobody met ${name} today.`;
  await api.post('/feedback', { text, category: name }, eight.token).expect(204);
  return { school, seven, eight, own, others };
}

describe('erasing a child', () => {
  it('says what would go, and then leaves their name and id nowhere', async () => {
    const { school, seven, own } = await eventfulDay('Xiomara', 'Quillon');
    const erase = (confirm?: boolean) =>
      school.office.erase(school.code, { studentId: '1', confirm });
    const preview = await erase();
    expect(preview).toMatchObject({ deleted: false, trips: 2, records: 6, corrections: 2 });
    expect(await holdersOf('Quillon', school)).toEqual(
      expect.arrayContaining([
        ...['actions', 'corrections', 'feedback', 'students', 'trip_riders', 'export', 'backup'],
      ]),
    );
    const before = await seven.board();

    expect(await erase(true)).toEqual({ ...preview, deleted: true });

    expect(await holdersOf(`Xiomara|Quillon|${own.id}`, school)).toEqual([]);
    await api.get(`/schools/${school.id}/today`, school.transporter.token).expect(200);
    const board = await seven.board();
    expect(board.version).toBeGreaterThan(before.version);
    expect([namesOn(board), board.marks.length]).toEqual([['Child 2'], 1]);
    expect((await registerOf(school)).map(({ name }) => name)).toEqual(
      expect.arrayContaining(['Child 2', 'Child 3', '[erased]']),
    );
    await expect(erase(true)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('takes a nickname out of a note on the guest that they were, and on others', async () => {
    const school = await schoolWith(api, [
      child(1, { name: 'Wilhelmina Roe' }),
      child(2, { bus: 8 }),
    ]);
    const [own] = (await (await school.phoneOn('7')).board()).students;
    const phone = await school.phoneOn('8');
    const [friend] = (await phone.start()).students;
    const billie = guest('Billie');
    await phone.send(billie, phone.mark(friend!));
    await phone.end();
    const id = randomUUID();
    await asTransporter(school, phone, 'corrections', {
      ...{ id, date: MONDAY, direction: 'to_school', riderId: friend!.id },
      ...{ was: 'boarded', status: 'absent', note: 'Billie, or Wilhelmina, and a friend' },
    });
    const [line] = await api.database.db.select().from(corrections).where(eq(corrections.id, id));
    await api.database.db
      .insert(corrections)
      .values({ ...line!, line: 9, riderId: billie.id, childId: null });
    await asTransporter(school, phone, 'guest-matches', { guestId: billie.id, childId: own!.id });
    await school.office.erase(school.code, { studentId: '1', confirm: true });
    expect(await holdersOf('Billie|Wilhelmina', school)).toEqual([]);
  });

  it('lists where part of the name remains, for a clerk to clear or leave', async () => {
    const note = { driver_note: 'Sits with Ottoline. EpiPen', met_by: 'Ottoline Frey; Gran' };
    const school = await schoolWith(api, [child(1, { name: 'Ottoline Frey' }), child(2, note)]);
    const phone = await school.phoneOn('7');
    await phone.start();
    await phone.send({ ...guest('ottoline'), driverName: 'Ottoline Frey' });
    await phone.end();
    await api.post('/feedback', { text: 'Mr Frey was rude.' }, phone.token).expect(204);

    const { possibleMentions } = await school.office.erase(school.code, {
      studentId: '1',
      confirm: true,
    });

    expect(possibleMentions.map(({ place, text }) => `${place}: ${text}`).sort()).toEqual([
      "a driver's name: Ottoline Frey",
      "a guest's name: ottoline",
      "another child's note: Sits with Ottoline. EpiPen",
      'feedback: Mr Frey was rude.',
      'who meets another child: Ottoline Frey',
    ]);
    const clear = possibleMentions.filter(({ place }) => place !== 'feedback').map(({ id }) => id);
    const { mentions } = await school.office.mentions(school.code, {
      name: 'Ottoline Frey',
      clear,
    });
    expect(mentions).toMatchObject([{ place: 'feedback' }]);
    expect(await holdersOf('Ottoline', school)).toEqual([]);
    expect(await school.roster()).toMatchObject([{ driver_note: 'Sits with [erased]. EpiPen' }]);
  });

  it('leaves a namesake, and the same id in another school', async () => {
    const rows = [child(1, { name: 'Sam Lee' }), child(2, { name: 'Sam Lee' })];
    const [school, other] = [await schoolWith(api, rows), await schoolWith(api, rows)];
    const phone = await school.phoneOn('7');
    await phone.send(...(await phone.start()).students.map((student) => phone.mark(student)));
    await phone.end();
    await school.office.erase(school.code, { studentId: '1', confirm: true });
    expect(await registerOf(school)).toMatchObject([{ student_id: '2', status: 'boarded' }]);
    expect([await school.roster(), await other.roster()]).toEqual([
      rows.slice(1),
      expect.arrayContaining(rows),
    ]);
  });

  it.each(['7', '8'])(
    'waits for a trip that has them, as a rider or a guest: Bus %s',
    async (bus) => {
      const school = await schoolWith(api, [child(1, { name: 'Ola Berg' }), child(2, { bus: 8 })]);
      const phone = await school.phoneOn(bus);
      await phone.start();
      if (bus === '8') await phone.send(guest('Ola Berg'));
      const [board, roster] = [await phone.board(), await school.roster()];
      const erase = () => school.office.erase(school.code, { studentId: '1', confirm: true });
      await expect(erase()).rejects.toThrow(`Bus ${bus} is running`);
      expect([(await phone.board()).students, await school.roster()]).toEqual([
        board.students,
        roster,
      ]);
      await phone.end();
      expect(await erase()).toMatchObject({ deleted: true });
    },
  );
});

describe('a purge', () => {
  it('takes the trips before its date, and the children who were only on them, once their flags are answered', async () => {
    const { school, seven, own, others } = await eventfulDay('Ysolde', 'Varnish');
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
    expect(await holdersOf(tripId, school)).toContain('trips');

    expect(await purge(TUESDAY, true)).toEqual({ ...preview, deleted: true });

    expect(await holdersOf(`Ysolde|Varnish|${own.id}|${tripId}`, school)).toEqual([]);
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
